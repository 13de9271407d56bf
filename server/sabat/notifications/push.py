"""Sends each notification to its user's devices at most once. The inbox holds it whether or not a push arrives."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import Login, User
from sabat.core.types import Locale
from sabat.integrations.push import PushDeliveryError, PushMessage, PushSender
from sabat.notifications.models import DevicePlatform, DeviceToken, Notification
from sabat.notifications.preferences import build_alert_condition
from sabat.runtime import Runtime

logger = structlog.get_logger()

BATCH_SIZE = 100


async def save_device_token(session: AsyncSession, login_id: UUID, token: str, platform: DevicePlatform) -> None:
    """Replace the login's token. A token that another login holds moves to this one, as after an offline sign-out."""
    await session.exec(delete(DeviceToken).where(col(DeviceToken.login_id) == login_id))
    values = {"login_id": login_id, "platform": platform}
    await session.exec(
        insert(DeviceToken).values(token=token, **values).on_conflict_do_update(index_elements=["token"], set_=values)
    )


async def send_pending_pushes(runtime: Runtime) -> None:
    while True:
        async with runtime.database.begin() as session:
            notification_ids = await claim_pending_notifications(session)
            if not notification_ids:
                return
            if runtime.push_sender is None:
                continue
            messages = await list_push_messages(session, notification_ids, runtime.clock.now())
        await asyncio.gather(*(deliver_push(runtime.push_sender, message) for message in messages))


async def claim_pending_notifications(session: AsyncSession) -> Sequence[UUID]:
    statement = select(col(Notification.id)).where(Notification.is_push_pending).order_by(col(Notification.created_at))
    notification_ids = (await session.exec(statement.limit(BATCH_SIZE).with_for_update(skip_locked=True))).all()
    if notification_ids:
        is_claimed = col(Notification.id).in_(notification_ids)
        await session.exec(update(Notification).where(is_claimed).values(is_push_pending=False))
    return notification_ids


async def list_push_messages(
    session: AsyncSession, notification_ids: Sequence[UUID], now: datetime
) -> list[PushMessage]:
    rows = await session.exec(
        select(Notification, DeviceToken, col(User.locale))
        .select_from(Notification)
        .join(User)
        .join(Login)
        .join(DeviceToken)
        .where(col(Notification.id).in_(notification_ids), build_alert_condition(now))
    )
    return [build_push_message(notification, device, locale) for notification, device, locale in rows]


def build_push_message(notification: Notification, device: DeviceToken, locale: Locale) -> PushMessage:
    link = {
        "notificationId": notification.id,
        "target": notification.target,
        "targetId": notification.target_id,
        "vendorId": notification.vendor_id,
    }
    return PushMessage(
        device_token=device.token,
        platform="ios" if device.platform is DevicePlatform.IOS else "android",
        title=notification.title_ar if locale is Locale.AR else notification.title_en,
        body=notification.body_ar if locale is Locale.AR else notification.body_en,
        data={name: str(value) for name, value in link.items() if value is not None},
    )


async def deliver_push(sender: PushSender, message: PushMessage) -> None:
    try:
        await sender.send_push(message)
    except PushDeliveryError as error:
        logger.warning("push_delivery_failed", platform=message.platform, reason=str(error))
