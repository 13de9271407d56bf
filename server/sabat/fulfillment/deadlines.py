"""Acts on an order whose deadline has passed."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.captains.models import CaptainLocation
from sabat.fulfillment.closing import cancel_order
from sabat.fulfillment.disputes import open_dispute
from sabat.notifications.sms_queue import enqueue_sms
from sabat.orders.assignment import unassign_captain
from sabat.orders.deadlines import update_deadline
from sabat.orders.enums import DeadlineKind, DisputeReason, TransitionReason
from sabat.orders.models import Order
from sabat.orders.release import release_order_if_due
from sabat.orders.service import lock_order, publish_order_change
from sabat.orders.transitions import SYSTEM
from sabat.vendors.models import Vendor

CANCELLATION_REASONS = {
    DeadlineKind.PAYMENT: TransitionReason.PAYMENT_TIMEOUT,
    DeadlineKind.VENDOR_ANSWER: TransitionReason.VENDOR_TIMEOUT,
    DeadlineKind.PREPARATION: TransitionReason.PREPARATION_TIMEOUT,
    DeadlineKind.CAPTAIN_SEARCH: TransitionReason.NO_CAPTAIN,
}
DISPUTE_REASONS = {
    DeadlineKind.RECEIPT_APPROVAL: DisputeReason.RECEIPT_TIMEOUT,
    DeadlineKind.CAPTAIN_STEP: DisputeReason.CAPTAIN_TIMEOUT,
}


async def lock_current_order(session: AsyncSession, order_id: UUID, now: datetime, *conditions: bool) -> Order:
    """Lock the order and apply its overdue deadlines, so that a late worker never changes a request's result."""
    order = await lock_order(session, order_id, *conditions)
    # Only the worker ends a card payment, because it must ask the gateway first.
    if order.deadline_kind is not DeadlineKind.PAYMENT:
        await apply_overdue_deadlines(session, order, now)
    return order


async def apply_overdue_deadlines(session: AsyncSession, order: Order, now: datetime) -> None:
    while order.deadline_kind and order.deadline_at and order.deadline_at <= now:
        await apply_deadline(session, order, order.deadline_kind, now)
        update_deadline(order)


async def apply_deadline(session: AsyncSession, order: Order, kind: DeadlineKind, now: datetime) -> None:
    match kind:
        case DeadlineKind.RELEASE:
            await release_order_if_due(session, order, now)
            await publish_order_change(session, order)
        case DeadlineKind.VENDOR_REMINDER:
            await remind_vendor_owner(session, order, now)
        case DeadlineKind.CAPTAIN_POSITION:
            await check_captain_position(session, order, now)
        case DeadlineKind.RECEIPT_APPROVAL | DeadlineKind.CAPTAIN_STEP:
            await open_dispute(session, order, SYSTEM, DISPUTE_REASONS[kind], "", now)
        case _:
            await cancel_order(session, order, SYSTEM, CANCELLATION_REASONS[kind], now)


async def remind_vendor_owner(session: AsyncSession, order: Order, now: datetime) -> None:
    """Use SMS, because without a push vendor nothing wakes a closed app."""
    order.is_vendor_reminded = True
    vendor = await session.get_one(Vendor, order.vendor_id)
    if phone := (await session.get_one(User, vendor.owner_id)).phone:
        text_ar = f"سَبَت: طلب {order.number} مستني ردك. افتح التطبيق قبل ما يتلغى."
        text_en = f"Sabat: order {order.number} is waiting for your answer. Open the app before it is cancelled."
        enqueue_sms(session, phone, text_ar, text_en, now)


async def check_captain_position(session: AsyncSession, order: Order, now: datetime) -> None:
    """Positions do not write to the order, so the deadline moves here when a newer one has arrived."""
    location = await session.get(CaptainLocation, order.captain_id)
    if location and order.captain_seen_at and location.updated_at > order.captain_seen_at:
        order.captain_seen_at = location.updated_at
    else:
        await unassign_captain(session, order, SYSTEM, now)
