"""What a captain does with an accepted job."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.errands.errors import ReceiptRequiredError
from sabat.errands.receipts import require_accepted_receipt
from sabat.fulfillment import messages
from sabat.fulfillment.closing import complete_delivery
from sabat.orders.enums import OrderStatus, OrderType
from sabat.orders.errors import InvalidTransitionError, JobEndedError
from sabat.orders.models import Order
from sabat.orders.service import notify_customer, publish_order_change
from sabat.orders.transitions import Actor, advance_order, has_reached, require_not_cancelled
from sabat.parcels.service import announce_parcel_pickup


def require_active_job(order: Order, captain: Actor) -> None:
    require_not_cancelled(order)
    if not order.is_job_active or order.captain_id != captain.id:
        raise JobEndedError(f"Order {order.id} is not the active job of captain {captain.id}")


async def advance_job(session: AsyncSession, order: Order, status: OrderStatus, captain: Actor, now: datetime) -> None:
    if has_reached(order, status):
        return
    require_active_job(order, captain)
    if order.type is OrderType.ERRAND:
        await check_errand_step(session, order, status)
    elif status not in (OrderStatus.PICKED_UP, OrderStatus.DELIVERED):
        raise InvalidTransitionError(f"A captain cannot move a {order.type} order to {status}")

    advance_order(order, status, captain, now)
    if status is OrderStatus.DELIVERED:
        await complete_delivery(session, order, now)
        return
    if status is OrderStatus.PICKED_UP:
        await notify_customer(session, order, messages.ORDER_PICKED_UP, now)
        if order.type is OrderType.PARCEL:
            await announce_parcel_pickup(session, order, now)
    await publish_order_change(session, order)


async def check_errand_step(session: AsyncSession, order: Order, status: OrderStatus) -> None:
    if status is OrderStatus.PICKED_UP:
        raise ReceiptRequiredError(f"Order {order.id} moves to {status} when its receipt is submitted")
    if status is OrderStatus.DELIVERED:
        await require_accepted_receipt(session, order)
