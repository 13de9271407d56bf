"""Returns money that a customer has paid for an order."""

from datetime import datetime
from decimal import Decimal

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.money import ZERO, format_money
from sabat.ledger.models import AccountKind, TransactionKind
from sabat.ledger.service import CARD_CLEARING, ESCROW, PLATFORM, AccountKey, post_transaction
from sabat.orders.enums import OrderPaymentStatus, OrderType, PaymentMethod
from sabat.orders.models import Order
from sabat.orders.pricing import calculate_totals
from sabat.payments.collection import close_cash_payment, list_order_payments, set_cash_due
from sabat.payments.errors import RefundTooLargeError
from sabat.payments.models import CardRefund, Payment, PaymentStatus
from sabat.points.models import PointsReason
from sabat.points.service import add_points

REFUND_ORDER = (PaymentMethod.CASH, PaymentMethod.CARD, PaymentMethod.WALLET)


async def refund_cancelled_order(session: AsyncSession, order: Order, now: datetime, *, to_wallet: bool) -> None:
    await add_points(session, order, order.points_used, PointsReason.RETURNED, now)
    await close_cash_payment(session, order, PaymentStatus.VOID)
    if prepaid_amount := order.total - order.cash_due - order.card_due:
        await refund_payments(session, order, prepaid_amount, ESCROW, TransactionKind.REFUND, now, to_wallet=to_wallet)
        order.payment_status = OrderPaymentStatus.REFUNDED
    order.cash_due = order.card_due = ZERO


async def refund_delivered_order(session: AsyncSession, order: Order, amount: Decimal, now: datetime) -> None:
    """The platform bears the refund; an admin can recover it from the vendor or captain by adjustment."""
    await refund_payments(session, order, amount, PLATFORM, TransactionKind.REFUND, now, to_wallet=False)


async def change_subtotal(session: AsyncSession, order: Order, subtotal: Decimal, now: datetime) -> None:
    """Reprice a paid order. An increase is due in cash; a decrease reduces the cash part before it is refunded."""
    totals = calculate_totals(subtotal, order.delivery_fee, order.parcel_surcharge, order.points_used)
    await add_points(session, order, order.points_used - totals.points_used, PointsReason.RETURNED, now)
    prepaid_amount = order.total - order.cash_due
    await set_cash_due(session, order, ZERO, now)
    order.sqlmodel_update(totals.model_dump())
    if order.total >= prepaid_amount:
        await set_cash_due(session, order, order.total - prepaid_amount, now)
        return
    is_errand = order.type is OrderType.ERRAND
    kind = TransactionKind.ERRAND_SETTLE if is_errand else TransactionKind.REFUND
    await refund_payments(session, order, prepaid_amount - order.total, ESCROW, kind, now, to_wallet=is_errand)


async def refund_payments(
    session: AsyncSession,
    order: Order,
    amount: Decimal,
    source: AccountKey,
    kind: TransactionKind,
    now: datetime,
    *,
    to_wallet: bool,
) -> None:
    payments = [
        payment for payment in await list_order_payments(session, order.id) if payment.status is PaymentStatus.PAID
    ]
    refundable_amount = sum((payment.amount - payment.refunded_amount for payment in payments), ZERO)
    if amount > refundable_amount:
        limit = format_money(refundable_amount)
        raise RefundTooLargeError(f"amount must be at most {limit}, got {amount}", limit=limit)

    remaining_amount = amount
    for payment in sorted(payments, key=lambda payment: REFUND_ORDER.index(payment.method)):
        if part := min(remaining_amount, payment.amount - payment.refunded_amount):
            await refund_payment(session, payment, part, source, kind, now, to_wallet=to_wallet)
            remaining_amount -= part


async def refund_payment(
    session: AsyncSession,
    payment: Payment,
    amount: Decimal,
    source: AccountKey,
    kind: TransactionKind,
    now: datetime,
    *,
    to_wallet: bool,
) -> None:
    """A card part returns to the card unless `to_wallet` is set. Other parts return to the wallet."""
    payment.refunded_amount += amount
    destination = AccountKey(AccountKind.WALLET, payment.user_id)
    if payment.method is PaymentMethod.CARD and not to_wallet:
        destination = CARD_CLEARING
        session.add(CardRefund(payment_id=payment.id, amount=amount, next_attempt_at=now, created_at=now))
    await post_transaction(session, kind, {source: -amount, destination: amount}, now, order_id=payment.order_id)
