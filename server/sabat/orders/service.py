"""Loads orders and announces their changes."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.errors import NotFoundError
from sabat.core.events import Topic, publish_event
from sabat.notifications.service import NotificationMessage, notify_users
from sabat.orders.deadlines import update_deadline
from sabat.orders.models import Order
from sabat.vendors.service import list_staff_user_ids, notify_staff


async def lock_order(session: AsyncSession, order_id: UUID, *conditions: bool) -> Order:
    """Lock the order if it meets `conditions`, which say whose order it must be."""
    statement = select(Order).where(Order.id == order_id, *conditions).with_for_update(key_share=True)
    order = (await session.exec(statement.execution_options(populate_existing=True))).first()
    if order is None:
        raise NotFoundError(f"Order {order_id} not found")
    return order


async def publish_order_change(session: AsyncSession, order: Order) -> None:
    """Recalculate the deadline and tell every party's app. Call this after each change to an order."""
    update_deadline(order)
    user_ids = [order.customer_id]
    if order.captain_id:
        user_ids.append(order.captain_id)
    if order.vendor_id and order.released_at:
        user_ids.extend(await list_staff_user_ids(session, order.vendor_id))
    await publish_event(session, user_ids, Topic.ORDERS, Topic.TRACKING, Topic.CAPTAIN, record_id=order.id)


async def notify_customer(
    session: AsyncSession, order: Order, message: NotificationMessage, now: datetime, **values: object
) -> None:
    formatted = message.format(number=order.number, **values)
    await notify_users(session, [order.customer_id], formatted, now, target_id=order.id)


async def notify_captain(
    session: AsyncSession, order: Order, message: NotificationMessage, now: datetime, **values: object
) -> None:
    if order.captain_id:
        formatted = message.format(number=order.number, **values)
        await notify_users(session, [order.captain_id], formatted, now, target_id=order.id)


async def notify_vendor(
    session: AsyncSession, order: Order, message: NotificationMessage, now: datetime, **values: object
) -> None:
    """A vendor hears nothing of an order that has not reached it."""
    if order.vendor_id and order.released_at:
        formatted = message.format(number=order.number, **values)
        await notify_staff(session, order.vendor_id, formatted, now, target_id=order.id)
