"""What vendor staff do with an order."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.money import format_money
from sabat.fulfillment import messages
from sabat.fulfillment.closing import cancel_order
from sabat.fulfillment.errors import LineNotReducibleError
from sabat.orders.enums import OrderStatus, TransitionReason
from sabat.orders.models import Order
from sabat.orders.release import accept_vendor_order
from sabat.orders.service import notify_captain, notify_customer, publish_order_change
from sabat.orders.snapshots import sum_lines
from sabat.orders.transitions import Actor, advance_order, has_reached, require_not_cancelled
from sabat.payments.refunds import change_subtotal


async def accept_order(
    session: AsyncSession, order: Order, preparation_minutes: int, staff: Actor, now: datetime
) -> None:
    if has_reached(order, OrderStatus.ACCEPTED):
        return
    accept_vendor_order(order, preparation_minutes, staff, now)
    await notify_customer(session, order, messages.ORDER_ACCEPTED, now)
    await publish_order_change(session, order)


async def start_preparing(session: AsyncSession, order: Order, staff: Actor, now: datetime) -> None:
    if has_reached(order, OrderStatus.PREPARING):
        return
    advance_order(order, OrderStatus.PREPARING, staff, now)
    await publish_order_change(session, order)


async def mark_ready(session: AsyncSession, order: Order, staff: Actor, now: datetime) -> None:
    if has_reached(order, OrderStatus.READY):
        return
    advance_order(order, OrderStatus.READY, staff, now)
    if order.dispatch_at:
        order.dispatch_at = min(order.dispatch_at, now)
    await notify_captain(session, order, messages.ORDER_READY, now)
    await publish_order_change(session, order)


async def cancel_as_vendor(session: AsyncSession, order: Order, note: str, staff: Actor, now: datetime) -> None:
    is_rejection = order.status is OrderStatus.PLACED
    reason = TransitionReason.VENDOR_REJECTED if is_rejection else TransitionReason.VENDOR_CANCELLED
    await cancel_order(session, order, staff, reason, now, note=note)


async def reduce_line(
    session: AsyncSession, order: Order, line_id: UUID, quantity: int, staff: Actor, now: datetime
) -> None:
    """Lower a line to `quantity`. A removed line stays at zero, so that the customer sees what is missing."""
    require_not_cancelled(order)
    current_quantity = next((line.quantity for line in order.items if line.id == line_id), None)
    if current_quantity == quantity:
        return
    if current_quantity is None or quantity > current_quantity or has_reached(order, OrderStatus.READY):
        raise LineNotReducibleError(f"Line {line_id} cannot change to quantity {quantity} in status {order.status}")

    lines = [line.model_copy(update={"quantity": quantity}) if line.id == line_id else line for line in order.items]
    if not any(line.quantity for line in lines):
        await cancel_order(session, order, staff, TransitionReason.ITEMS_UNAVAILABLE, now)
        return
    order.items = lines
    await change_subtotal(session, order, sum_lines(lines), now)
    await notify_customer(session, order, messages.ORDER_REDUCED, now, total=format_money(order.total))
    await publish_order_change(session, order)
