"""An errand's receipt. Once it is accepted, its amount is the order's subtotal."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.money import format_money
from sabat.errands import messages
from sabat.errands.errors import ReceiptChangedError, ReceiptNotApprovedError, ReceiptRequiredError
from sabat.errands.models import Errand, ReceiptStatus
from sabat.errands.schemas import ReceiptDecision, ReceiptSubmission, calculate_spending_limit
from sabat.orders.enums import OrderStatus
from sabat.orders.models import Order
from sabat.orders.service import notify_captain, notify_customer, publish_order_change
from sabat.orders.transitions import Actor, advance_order, require_not_cancelled
from sabat.payments.refunds import change_subtotal


def is_current_receipt(errand: Errand, receipt: ReceiptSubmission) -> bool:
    return (errand.receipt_image_id, errand.actual_cost_egp) == (receipt.image_id, receipt.amount)


async def submit_receipt(
    session: AsyncSession, order: Order, receipt: ReceiptSubmission, captain: Actor, now: datetime
) -> None:
    errand = await session.get_one(Errand, order.id)
    if is_current_receipt(errand, receipt):
        return
    if errand.receipt_status is ReceiptStatus.ACCEPTED:
        raise ReceiptChangedError(f"The receipt of order {order.id} is already accepted")
    if errand.receipt_status is None:
        advance_order(order, OrderStatus.PICKED_UP, captain, now)

    errand.sqlmodel_update(
        {
            "receipt_image_id": receipt.image_id,
            "actual_cost_egp": receipt.amount,
            "receipt_status": ReceiptStatus.AWAITING_APPROVAL,
        }
    )
    if receipt.amount <= calculate_spending_limit(errand.budget_egp):
        await accept_receipt(session, order, now)
    else:
        order.receipt_pending_since = now
        await notify_customer(session, order, messages.RECEIPT_NEEDS_APPROVAL, now, amount=format_money(receipt.amount))
    await publish_order_change(session, order)


async def decide_receipt(session: AsyncSession, order: Order, decision: ReceiptDecision, now: datetime) -> None:
    require_not_cancelled(order)
    errand = await session.get_one(Errand, order.id)
    decided_status = ReceiptStatus.ACCEPTED if decision.is_approved else ReceiptStatus.DECLINED
    if is_current_receipt(errand, decision) and errand.receipt_status is decided_status:
        return
    if not is_current_receipt(errand, decision) or order.receipt_pending_since is None:
        raise ReceiptChangedError(f"Order {order.id} has no such receipt waiting for approval")

    if decision.is_approved:
        await accept_receipt(session, order, now)
        await notify_captain(session, order, messages.RECEIPT_APPROVED, now)
    else:
        errand.receipt_status = ReceiptStatus.DECLINED
        order.receipt_pending_since = None
        await notify_captain(session, order, messages.RECEIPT_DECLINED, now)
    await publish_order_change(session, order)


async def accept_receipt(session: AsyncSession, order: Order, now: datetime) -> None:
    errand = await session.get_one(Errand, order.id)
    if errand.actual_cost_egp is None:
        raise ReceiptRequiredError(f"Order {order.id} has no receipt")
    if errand.receipt_status is not ReceiptStatus.ACCEPTED:
        errand.receipt_status = ReceiptStatus.ACCEPTED
        order.receipt_pending_since = None
        await change_subtotal(session, order, errand.actual_cost_egp, now)


async def require_accepted_receipt(session: AsyncSession, order: Order) -> None:
    errand = await session.get_one(Errand, order.id)
    if errand.receipt_status is None:
        raise ReceiptRequiredError(f"Order {order.id} has no receipt")
    if errand.receipt_status is not ReceiptStatus.ACCEPTED:
        raise ReceiptNotApprovedError(f"The receipt of order {order.id} has status {errand.receipt_status}")
