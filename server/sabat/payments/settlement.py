from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.events import Topic, publish_event
from sabat.core.money import ZERO
from sabat.ledger.models import AccountKind, TransactionKind
from sabat.ledger.service import ESCROW, PLATFORM, AccountKey, post_transaction
from sabat.orders.enums import OrderPaymentStatus
from sabat.orders.models import Order
from sabat.orders.pricing import (
    calculate_captain_earning,
    calculate_captain_reimbursement,
    calculate_earned_points,
    calculate_vendor_earning,
)
from sabat.payments.collection import close_cash_payment
from sabat.payments.models import PaymentStatus
from sabat.points.models import PointsReason
from sabat.points.service import add_points
from sabat.vendors.service import list_staff_user_ids


async def settle_order(session: AsyncSession, order: Order, now: datetime) -> None:
    """Credit the points, and share a delivered order's total among its vendor, its captain and the platform."""
    if order.captain_id is None:
        raise ValueError(f"Order {order.id} has no captain_id")
    await add_points(session, order, calculate_earned_points(order.total), PointsReason.EARNED, now)
    await close_cash_payment(session, order, PaymentStatus.PAID)
    order.payment_status = OrderPaymentStatus.PAID

    order.captain_earning = calculate_captain_earning(order)
    captain_amount = order.captain_earning + calculate_captain_reimbursement(order) - order.cash_due
    amounts = {ESCROW: order.cash_due - order.total, AccountKey(AccountKind.CAPTAIN, order.captain_id): captain_amount}
    if order.vendor_id:
        order.vendor_earning = calculate_vendor_earning(order)
        amounts[AccountKey(AccountKind.VENDOR, order.vendor_id)] = order.vendor_earning
    amounts[PLATFORM] = -sum(amounts.values(), ZERO)
    await post_transaction(session, TransactionKind.SETTLEMENT, amounts, now, order_id=order.id)
    staff_ids = await list_staff_user_ids(session, order.vendor_id) if order.vendor_id else []
    await publish_event(session, [order.captain_id, *staff_ids], Topic.EARNINGS)
