"""Hands a paid order to its vendor or to dispatch."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.orders import messages
from sabat.orders.enums import OrderStatus, OrderType
from sabat.orders.models import Order
from sabat.orders.service import notify_vendor
from sabat.orders.transitions import SYSTEM, Actor, advance_order

DISPATCH_LEAD_TIME = timedelta(minutes=10)


async def release_order_if_due(session: AsyncSession, order: Order, now: datetime) -> None:
    if order.card_due or order.release_at > now:
        return
    order.released_at = now
    if order.vendor_id is None:
        order.dispatch_at = now
    elif order.type is OrderType.PRESCRIPTION:
        accept_vendor_order(order, order.preparation_minutes, SYSTEM, now)
        await notify_vendor(session, order, messages.OFFER_ORDERED, now)
    else:
        await notify_vendor(session, order, messages.NEW_ORDER, now)


def accept_vendor_order(order: Order, preparation_minutes: int, actor: Actor, now: datetime) -> None:
    advance_order(order, OrderStatus.ACCEPTED, actor, now)
    order.preparation_minutes = preparation_minutes
    order.promised_ready_at = now + timedelta(minutes=preparation_minutes)
    order.dispatch_at = order.promised_ready_at - DISPATCH_LEAD_TIME
