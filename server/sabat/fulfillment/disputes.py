"""Problems that an admin must resolve."""

from datetime import datetime
from decimal import Decimal

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_user
from sabat.core.money import ZERO
from sabat.errands.receipts import accept_receipt
from sabat.fulfillment import messages
from sabat.fulfillment.closing import cancel_order, complete_delivery
from sabat.fulfillment.errors import DisputeResolvedError, ReportNotAllowedError
from sabat.orders.enums import ActorRole, DisputeOutcome, DisputeReason, OrderStatus, OrderType, TransitionReason
from sabat.orders.models import Dispute, Order
from sabat.orders.service import notify_captain, notify_customer, publish_order_change
from sabat.orders.transitions import Actor, is_reportable, record_transition, require_not_cancelled
from sabat.payments.refunds import refund_delivered_order

MAX_DESCRIPTION_LENGTH = 4000


async def find_open_dispute(session: AsyncSession, order: Order) -> Dispute | None:
    statement = select(Dispute).where(Dispute.order_id == order.id, col(Dispute.outcome).is_(None))
    return (await session.exec(statement)).first()


async def report_problem(
    session: AsyncSession, order: Order, reporter: Actor, reason: DisputeReason, description: str, now: datetime
) -> None:
    if not is_reportable(order, now) or (reporter.role is ActorRole.CAPTAIN and order.closed_at):
        raise ReportNotAllowedError(f"A problem cannot be reported on order {order.id} in status {order.status}")
    await open_dispute(session, order, reporter, reason, description, now)


async def open_dispute(
    session: AsyncSession, order: Order, reporter: Actor, reason: DisputeReason, description: str, now: datetime
) -> None:
    """An order has one open dispute; a second report adds its description. Only a customer's keeps the captain."""
    if dispute := await find_open_dispute(session, order):
        if description not in dispute.description:
            dispute.description = f"{dispute.description}\n{description}".strip()[:MAX_DESCRIPTION_LENGTH]
    else:
        session.add(
            Dispute(
                order_id=order.id, reporter_role=reporter.role, reason=reason, description=description, created_at=now
            )
        )
    if reporter.role is not ActorRole.CUSTOMER and order.is_job_active:
        order.is_job_active = False
        order.receipt_pending_since = None
        await notify_customer(session, order, messages.DISPUTE_OPENED_FOR_CUSTOMER, now)
        await notify_captain(session, order, messages.DISPUTE_OPENED_FOR_CAPTAIN, now)
    await publish_order_change(session, order)


async def resolve_dispute(
    session: AsyncSession,
    order: Order,
    outcome: DisputeOutcome,
    refund_amount: Decimal,
    note: str,
    admin: Actor,
    now: datetime,
) -> None:
    """Cancelling returns everything that was prepaid; `refund_amount` applies to a completed order."""
    dispute = await find_open_dispute(session, order)
    if dispute is None:
        raise DisputeResolvedError(f"Order {order.id} has no open dispute")
    # Completion can post to the ledger before it credits points, so take the user's lock first.
    await lock_user(session, order.customer_id)

    if outcome is DisputeOutcome.CANCELLED:
        # An order that was cancelled during the dispute is already refunded.
        dispute.refund_amount = ZERO if order.closed_at else order.total - order.cash_due
        await cancel_order(session, order, admin, TransitionReason.ADMIN_DECISION, now, note=note)
    else:
        await complete_disputed_order(session, order, note, admin, now)
        await refund_delivered_order(session, order, refund_amount, now)
        dispute.refund_amount = refund_amount

    dispute.sqlmodel_update({"outcome": outcome, "resolution_note": note, "resolved_at": now})
    await notify_customer(session, order, messages.DISPUTE_RESOLVED_FOR_CUSTOMER, now)
    await notify_captain(session, order, messages.DISPUTE_RESOLVED_FOR_CAPTAIN, now)
    await publish_order_change(session, order)


async def complete_disputed_order(session: AsyncSession, order: Order, note: str, admin: Actor, now: datetime) -> None:
    require_not_cancelled(order)
    if order.status is OrderStatus.DELIVERED:
        return
    if order.type is OrderType.ERRAND:
        await accept_receipt(session, order, now)
    record_transition(order, OrderStatus.DELIVERED, admin, now, TransitionReason.ADMIN_DECISION, note)
    await complete_delivery(session, order, now)
