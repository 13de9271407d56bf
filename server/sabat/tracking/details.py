"""One order as its customer sees it. The tracking screen polls it, so the statement is built once."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import aliased
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sabat.accounts.models import User
from sabat.captains.models import Captain
from sabat.core.errors import NotFoundError
from sabat.core.money import ZERO
from sabat.errands.models import Errand
from sabat.orders.deadlines import RECEIPT_APPROVAL_TIMEOUT, get_payment_deadline
from sabat.orders.enums import OrderStatus, PaymentMethod
from sabat.orders.models import Dispute, Order
from sabat.orders.pricing import calculate_earned_points
from sabat.orders.transitions import is_cancellable, is_reportable
from sabat.parcels.models import Parcel
from sabat.payments.models import CardRefund, Payment, PaymentStatus
from sabat.tracking.schemas import CustomerOrder, OrderCaptain, OrderPaymentParts
from sabat.tracking.summaries import collect_summary_values

AnyDispute = aliased(Dispute)
LATEST_DISPUTE_ID = (
    select(AnyDispute.id)
    .where(AnyDispute.order_id == Order.id)
    .order_by(col(AnyDispute.resolved_at).desc().nulls_first())
    .limit(1)
    .correlate(Order)
    .scalar_subquery()
)
CARD_REFUND_AMOUNT = (
    select(func.coalesce(func.sum(CardRefund.amount), 0)).where(CardRefund.payment_id == Payment.id).scalar_subquery()
)

# Returns one row for each paid part of the order, and one row when there is none.
SELECT_ORDER: Select[*tuple[Any, ...]] = (
    Select(Order, Captain, User, Parcel, Errand, Dispute, Payment, CARD_REFUND_AMOUNT)
    .select_from(Order)
    .outerjoin(Captain, col(Captain.id) == Order.captain_id)
    .outerjoin(User, col(User.id) == Order.captain_id)
    .outerjoin(Parcel, col(Parcel.order_id) == Order.id)
    .outerjoin(Errand, col(Errand.order_id) == Order.id)
    .outerjoin(Dispute, col(Dispute.id) == LATEST_DISPUTE_ID)
    .outerjoin(Payment, (col(Payment.order_id) == Order.id) & (col(Payment.status) == PaymentStatus.PAID))
    .where(col(Order.id) == bindparam("order_id"), col(Order.customer_id) == bindparam("customer_id"))
)


async def get_order(session: AsyncSession, customer_id: UUID, order_id: UUID, now: datetime) -> CustomerOrder:
    rows = (await session.exec(SELECT_ORDER, params={"order_id": order_id, "customer_id": customer_id})).all()
    if not rows:
        raise NotFoundError(f"Order {order_id} not found")
    order, captain, captain_user, parcel, errand, dispute, *_ = rows[0]
    payments = [payment for *_, payment, _ in rows if payment]
    details = {
        "paid": sum_payments(payments, sum((card_refund_amount for *_, card_refund_amount in rows), ZERO)),
        "earned_points": calculate_earned_points(order.total) if order.status is OrderStatus.DELIVERED else 0,
        "answer_deadline_at": get_answer_deadline(order),
        "is_cancellable": is_cancellable(order),
        "is_reportable": is_reportable(order, now),
        "cancellation": order.transitions[-1] if order.status is OrderStatus.CANCELLED else None,
        "captain": build_captain(order, captain, captain_user) if captain else None,
        "parcel": parcel,
        "errand": errand,
        "dispute": dispute,
    }
    return CustomerOrder.model_validate(collect_summary_values(order) | details)


def sum_payments(payments: Sequence[Payment], refunded_to_card: Decimal) -> OrderPaymentParts:
    def sum_method(method: PaymentMethod) -> Decimal:
        return sum((payment.amount for payment in payments if payment.method is method), ZERO)

    return OrderPaymentParts(
        cash=sum_method(PaymentMethod.CASH),
        card=sum_method(PaymentMethod.CARD),
        wallet=sum_method(PaymentMethod.WALLET),
        refunded_to_card=refunded_to_card,
        refunded_to_wallet=sum((payment.refunded_amount for payment in payments), ZERO) - refunded_to_card,
    )


def get_answer_deadline(order: Order) -> datetime | None:
    if order.card_due:
        return get_payment_deadline(order)
    if order.is_job_active and order.receipt_pending_since:
        return order.receipt_pending_since + RECEIPT_APPROVAL_TIMEOUT
    return None


def build_captain(order: Order, captain: Captain, user: User) -> OrderCaptain:
    return OrderCaptain(
        first_name=user.first_name,
        vehicle=captain.vehicle,
        plate=captain.plate,
        rating_avg=captain.rating_avg,
        rating_count=captain.rating_count,
        phone=user.phone if order.is_job_active else None,
    )


async def require_receipt_image(session: AsyncSession, customer_id: UUID, order_id: UUID, image_id: UUID) -> None:
    statement = (
        select(Errand.order_id)
        .join(Order)
        .where(Order.id == order_id, Order.customer_id == customer_id, Errand.receipt_image_id == image_id)
    )
    if (await session.exec(statement)).first() is None:
        raise NotFoundError(f"Image {image_id} is not the receipt of order {order_id}")
