from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, delete, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.notifications.models import MutedCategory, Notification, NotificationCategory

MAX_ALERT_AGE = timedelta(minutes=10)


def build_alert_condition(now: datetime) -> ColumnElement[bool]:
    """Match the notifications that may interrupt the user, as a push or as a local notification."""
    is_muted = exists().where(
        col(MutedCategory.user_id) == Notification.user_id, col(MutedCategory.category) == Notification.category
    )
    return and_(~col(Notification.is_read), col(Notification.created_at) > now - MAX_ALERT_AGE, ~is_muted)


async def list_muted_categories(session: AsyncSession, user_id: UUID) -> list[NotificationCategory]:
    statement = select(col(MutedCategory.category)).where(MutedCategory.user_id == user_id)
    return sorted(await session.exec(statement))


async def set_category_muted(
    session: AsyncSession, user_id: UUID, category: NotificationCategory, *, is_muted: bool
) -> None:
    if is_muted:
        await session.exec(insert(MutedCategory).values(user_id=user_id, category=category).on_conflict_do_nothing())
    else:
        await session.exec(delete(MutedCategory).filter_by(user_id=user_id, category=category))
