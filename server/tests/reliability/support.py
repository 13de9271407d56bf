from email import message_from_bytes, policy

from sqlmodel import text

from sabat.accounts.models import Login
from sabat.accounts.tokens import create_token_pair


class SmsInbox:
    """An aiosmtpd handler that keeps the text of each message."""

    def __init__(self):
        self.texts = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.texts.append(message_from_bytes(envelope.content, policy=policy.default).get_content())
        return "250 OK"


async def create_tokens(factory, user):
    [login] = await factory.fetch_all(Login, Login.user_id == user.id)
    return create_token_pair(factory.runtime.settings, login, factory.now)


async def execute_sql(runtime, statement):
    async with runtime.database.begin() as session:
        await session.exec(text(statement))
