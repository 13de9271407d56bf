import pytest

from sabat.core.settings import SmtpSettings
from sabat.core.types import Locale
from sabat.integrations.sms import SmsDeliveryError, SmsMessage, SmtpSmsSender

MESSAGE = SmsMessage("+201001234567", Locale.AR, "الكود 123456", "Code 123456")


def create_sender(port, **values):
    defaults = {"sender": "sabat@example.com", "recipient_template": "{e164}@sms.example.com", "security": "none"}
    return SmtpSmsSender(SmtpSettings(host="127.0.0.1", port=port, **defaults | values))


@pytest.mark.parametrize(
    ("placeholder", "expected_local_part"),
    [("{e164}", "+201001234567"), ("{international}", "201001234567"), ("{national}", "01001234567")],
)
async def test_recipient_follows_the_template(smtp_server, sms_inbox, placeholder, expected_local_part):
    await create_sender(smtp_server.port, recipient_template=f"{placeholder}@sms.example.com").send_sms(MESSAGE)

    assert sms_inbox.recipients == [f"{expected_local_part}@sms.example.com"]


@pytest.mark.parametrize(("ascii_only", "expected_body"), [(False, "الكود 123456"), (True, "Code 123456")])
async def test_body_is_arabic_unless_the_gateway_carries_only_ascii(smtp_server, sms_inbox, ascii_only, expected_body):
    await create_sender(smtp_server.port, ascii_only=ascii_only).send_sms(MESSAGE)

    assert sms_inbox.texts == [expected_body]


async def test_server_without_starttls_is_refused(smtp_server):
    with pytest.raises(SmsDeliveryError):
        await create_sender(smtp_server.port, security="starttls").send_sms(MESSAGE)
