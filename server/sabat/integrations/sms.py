import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from anyio import to_thread

from sabat.core.settings import SmtpSettings
from sabat.core.types import Locale

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class SmsMessage:
    """`text_en` is also the text for gateways that carry only ASCII."""

    phone: str
    locale: Locale
    text_ar: str
    text_en: str

    @property
    def text(self) -> str:
        return self.text_ar if self.locale is Locale.AR else self.text_en


class SmsDeliveryError(Exception):
    pass


class SmsSender(Protocol):
    async def send_sms(self, message: SmsMessage) -> None:
        """Raise `SmsDeliveryError` if the gateway does not accept the message."""


class SmtpSmsSender:
    """Sends SMS through a mail-to-SMS gateway."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_sms(self, message: SmsMessage) -> None:
        try:
            await to_thread.run_sync(self._send_email, self._build_email(message))
        except OSError as error:
            raise SmsDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None

    def _build_email(self, message: SmsMessage) -> EmailMessage:
        email = EmailMessage()
        email["From"] = self._settings.sender
        email["To"] = self._settings.recipient_template.format(
            e164=message.phone,
            international=message.phone.removeprefix("+"),
            national=message.phone.removeprefix("+2"),
        )
        email["Date"] = formatdate()
        email["Message-ID"] = make_msgid(domain=self._settings.sender.rpartition("@")[2])
        if self._settings.ascii_only:
            email.set_content(message.text_en.encode("ascii", errors="ignore").decode(), charset="us-ascii")
        else:
            email.set_content(message.text, cte="base64")
        return email

    def _send_email(self, email: EmailMessage) -> None:
        settings = self._settings
        with self._connect() as connection:
            if settings.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.username:
                connection.login(settings.username, settings.password.get_secret_value())
            connection.send_message(email)

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context())
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
