from sqlmodel import text

from sabat.accounts.models import Login
from sabat.accounts.tokens import create_token_pair


async def create_tokens(factory, user):
    [login] = await factory.fetch_all(Login, Login.user_id == user.id)
    return create_token_pair(factory.runtime.settings, login, factory.now)


async def execute_sql(runtime, statement):
    async with runtime.database.begin() as session:
        await session.exec(text(statement))
