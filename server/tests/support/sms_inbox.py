from email import message_from_bytes, policy


class SmsInbox:
    """An aiosmtpd handler that keeps the recipient and the text of each message."""

    def __init__(self):
        self.recipients = []
        self.texts = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.recipients.extend(envelope.rcpt_tos)
        self.texts.append(message_from_bytes(envelope.content, policy=policy.default).get_content().strip())
        return "250 OK"
