from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, PageParams, fetch_newest_first
from sabat.notifications.models import Notification
from sabat.notifications.preferences import build_alert_condition
from sabat.notifications.schemas import InboxSummary, NotificationOut
from sabat.runtime import Runtime

MAX_ALERT_COUNT = 5
RETENTION_PERIOD = timedelta(days=90)


async def list_notifications(session: AsyncSession, user_id: UUID, params: PageParams) -> Page[NotificationOut]:
    statement = select(Notification).where(Notification.user_id == user_id)
    rows, next_cursor = await fetch_newest_first(session, Notification, statement, params)
    return Page(items=[NotificationOut.model_validate(row) for row in rows], next_cursor=next_cursor)


async def build_summary(session: AsyncSession, user_id: UUID, now: datetime) -> InboxSummary:
    count_statement = select(func.count()).where(Notification.user_id == user_id, ~col(Notification.is_read))
    unread_count = (await session.exec(count_statement)).one()
    if unread_count == 0:
        return InboxSummary(unread_count=0, alerts=[])
    alerts = await session.exec(
        select(Notification)
        .where(Notification.user_id == user_id, build_alert_condition(now))
        .order_by(col(Notification.created_at).desc())
        .limit(MAX_ALERT_COUNT)
    )
    return InboxSummary(unread_count=unread_count, alerts=[NotificationOut.model_validate(row) for row in alerts])


async def mark_read(session: AsyncSession, user_id: UUID, notification_id: UUID) -> None:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError(f"Notification {notification_id} does not exist")
    notification.is_read = True


async def mark_all_read(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(update(Notification).filter_by(user_id=user_id, is_read=False).values(is_read=True))


async def delete_expired_notifications(runtime: Runtime) -> None:
    cutoff = runtime.clock.now() - RETENTION_PERIOD
    async with runtime.database.begin() as session:
        await session.exec(delete(Notification).where(col(Notification.created_at) < cutoff))
