from dataclasses import dataclass
from typing import Literal, Protocol


@dataclass(frozen=True)
class PushMessage:
    device_token: str
    platform: Literal["android", "ios"]
    title: str
    body: str
    data: dict[str, str]


class PushDeliveryError(Exception):
    pass


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> None:
        """Raise `PushDeliveryError` if the push vendor does not accept the message."""
