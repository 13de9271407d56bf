"""The two ways in which an order ends."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.fulfillment import messages
from sabat.orders.enums import ActorRole, OrderStatus, TransitionReason
from sabat.orders.errors import CancellationNotAllowedError
from sabat.orders.models import Order
from sabat.orders.service import notify_captain, notify_customer, notify_vendor, publish_order_change
from sabat.orders.transitions import Actor, is_cancellable, record_transition
from sabat.payments.refunds import refund_cancelled_order
from sabat.payments.settlement import settle_order
from sabat.pharmacy.medicines import record_refills
from sabat.pharmacy.ordering import reopen_request


async def cancel_order(
    session: AsyncSession,
    order: Order,
    actor: Actor,
    reason: TransitionReason,
    now: datetime,
    *,
    note: str = "",
    refund_to_wallet: bool = False,
) -> None:
    """Only an admin can cancel after pickup or purchase. A repeated cancellation changes nothing."""
    if order.status is OrderStatus.CANCELLED:
        return
    if not (is_cancellable(order) or (actor.role is ActorRole.ADMIN and order.closed_at is None)):
        raise CancellationNotAllowedError(f"Order {order.id} cannot be cancelled in status {order.status}")

    record_transition(order, OrderStatus.CANCELLED, actor, now, reason, note)
    if reason is TransitionReason.PAYMENT_TIMEOUT:
        await reopen_request(session, order, now)
    await refund_cancelled_order(session, order, now, to_wallet=refund_to_wallet)

    reason_ar, reason_en = messages.CANCELLATION_TEXTS[reason]
    values = {"reason_ar": reason_ar, "reason_en": reason_en}
    if actor.role is not ActorRole.CUSTOMER:
        await notify_customer(session, order, messages.CANCELLED_FOR_CUSTOMER, now, **values)
    if actor.role is not ActorRole.VENDOR:
        await notify_vendor(session, order, messages.CANCELLED_FOR_VENDOR, now, **values)
    await notify_captain(session, order, messages.CANCELLED_FOR_CAPTAIN, now, **values)
    await publish_order_change(session, order)


async def complete_delivery(session: AsyncSession, order: Order, now: datetime) -> None:
    """Settle an order that has just moved to `delivered`."""
    await record_refills(session, order, now)
    await settle_order(session, order, now)
    await notify_customer(session, order, messages.ORDER_DELIVERED, now)
    await publish_order_change(session, order)
