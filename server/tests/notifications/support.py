from dataclasses import replace

from sabat.notifications.models import NotificationCategory, NotificationTarget
from sabat.notifications.service import NotificationMessage, notify_users

MESSAGE = NotificationMessage(
    NotificationCategory.ORDERS,
    NotificationTarget.ORDER,
    title_ar="طلبك في الطريق",
    title_en="On the way",
    body_ar="الكابتن استلم الطلب",
    body_en="The captain has your order",
)


async def notify_user(factory, user, target_id=None, **message_values):
    async with factory.runtime.database.begin() as session:
        await notify_users(session, [user.id], replace(MESSAGE, **message_values), factory.now, target_id=target_id)


async def get_summary(user):
    return (await user.client.get("/notifications/summary")).json()


async def list_notifications(user, **params):
    return (await user.client.get("/notifications", params=params)).json()


async def set_muted(user, category, is_muted=True):
    return await user.client.patch("/notifications/preferences", json={"category": category, "is_muted": is_muted})
