"""Fixed-window rate limits, stored in PostgreSQL so that all API processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, SQLModel, case, col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.errors import RateLimitedError


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_windows"

    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta

    def build_key(self, subject: object) -> str:
        # Subjects include phone numbers and IP addresses, which are not stored as they are.
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: object, now: datetime) -> None:
    """Count one request by `subject`. The count is part of the transaction, so a rollback undoes it."""
    is_expired = col(RateLimitWindow.expires_at) <= now
    result = await session.exec(
        insert(RateLimitWindow)
        .values(key=limit.build_key(subject), request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(col(RateLimitWindow.request_count), col(RateLimitWindow.expires_at))
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_request_count:
        raise RateLimitedError(
            f"{limit.name} allows {limit.max_request_count} requests per {limit.window.total_seconds():.0f} s",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def release_rate_limit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    """Undo one committed `consume_rate_limit`."""
    await session.exec(
        update(RateLimitWindow)
        .where(col(RateLimitWindow.key) == limit.build_key(subject))
        .values(request_count=RateLimitWindow.request_count - 1)
    )


async def delete_expired_rate_limit_windows(session: AsyncSession, now: datetime) -> None:
    # A request can lock several windows, so waiting for one of them could deadlock.
    keys = select(RateLimitWindow.key).where(RateLimitWindow.expires_at <= now).with_for_update(skip_locked=True)
    await session.exec(delete(RateLimitWindow).where(col(RateLimitWindow.key).in_(keys)))
