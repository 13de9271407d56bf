from dataclasses import dataclass, field

import structlog

from sabat.integrations.push import PushMessage
from sabat.integrations.sms import SmsDeliveryError, SmsMessage

logger = structlog.get_logger()


@dataclass
class FakeSmsSender:
    """Logs and keeps each message."""

    messages: list[SmsMessage] = field(default_factory=list)
    is_available: bool = True

    async def send_sms(self, message: SmsMessage) -> None:
        if not self.is_available:
            raise SmsDeliveryError("FakeSmsSender.is_available is False")
        self.messages.append(message)
        logger.info("sms", phone=message.phone, text=message.text_en)


@dataclass
class FakePushSender:
    messages: list[PushMessage] = field(default_factory=list)

    async def send_push(self, message: PushMessage) -> None:
        self.messages.append(message)
