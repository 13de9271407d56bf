"""Users and their logins."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import Login, User
from sabat.accounts.tokens import REFRESH_TOKEN_LIFETIME, TokenClaims
from sabat.core.errors import UnauthorizedError
from sabat.core.types import Locale

# A client that lost the response to a refresh can repeat the request for this long.
ROTATION_GRACE_PERIOD = timedelta(seconds=30)


async def get_or_create_user(session: AsyncSession, phone: str, locale: Locale, now: datetime) -> User:
    new_user = User(phone=phone, locale=locale, created_at=now)
    await session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    return (await session.exec(select(User).where(User.phone == phone))).one()


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the row against other writers, while other transactions can still insert rows that reference it."""
    return await session.get_one(User, user_id, with_for_update={"key_share": True}, populate_existing=True)


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User:
    """Call this before storing personal data: the lock excludes a concurrent deletion of the account."""
    user = await lock_user(session, user_id)
    if user.deleted:
        raise UnauthorizedError(f"User {user_id} is deleted")
    return user


def create_login(session: AsyncSession, user: User, now: datetime) -> Login:
    login = Login(user_id=user.id, rotated_at=now)
    session.add(login)
    return login


async def rotate_login(session: AsyncSession, claims: TokenClaims, now: datetime) -> Login | None:
    """Return the login for the next token pair, or None if it is revoked. Reuse of an old token revokes it."""
    login = await session.get(Login, claims.login_id, with_for_update=True)
    if login is None:
        return None
    if claims.generation == login.generation:
        login.generation += 1
        login.rotated_at = now
        return login
    if claims.generation == login.generation - 1 and now <= login.rotated_at + ROTATION_GRACE_PERIOD:
        return login
    await session.delete(login)
    return None


async def revoke_login(session: AsyncSession, login_id: UUID) -> None:
    await session.exec(delete(Login).where(col(Login.id) == login_id))


async def delete_expired_logins(session: AsyncSession, now: datetime) -> None:
    await session.exec(delete(Login).where(col(Login.rotated_at) < now - REFRESH_TOKEN_LIFETIME))
