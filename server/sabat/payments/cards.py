"""Applies card results, which can arrive late, twice or out of order."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_user
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic, publish_event
from sabat.core.money import ZERO, format_money
from sabat.ledger.models import AccountKind, TransactionKind
from sabat.ledger.service import CARD_CLEARING, ESCROW, AccountKey, post_transaction
from sabat.notifications.service import notify_users
from sabat.orders.deadlines import get_payment_deadline
from sabat.orders.enums import OrderPaymentStatus, PaymentMethod
from sabat.orders.models import Order
from sabat.orders.release import release_order_if_due
from sabat.orders.service import lock_order, notify_customer, publish_order_change
from sabat.payments import messages
from sabat.payments.collection import create_card_payment, list_order_payments, set_cash_due
from sabat.payments.errors import PaymentClosedError
from sabat.payments.models import Payment, PaymentStatus
from sabat.payments.refunds import refund_payment
from sabat.payments.schemas import CardPaymentOut


async def get_card_payment(session: AsyncSession, payment_id: UUID, user_id: UUID | None = None) -> Payment:
    payment = await session.get(Payment, payment_id)
    if payment is None or payment.method is not PaymentMethod.CARD or user_id not in (None, payment.user_id):
        raise NotFoundError(f"Card payment {payment_id} not found")
    return payment


async def describe_card_payment(session: AsyncSession, payment: Payment) -> CardPaymentOut:
    description = CardPaymentOut.model_validate(payment)
    order = await session.get(Order, payment.order_id) if payment.order_id else None
    if order and order.card_due:
        description.order_deadline_at = get_payment_deadline(order)
    return description


async def record_card_result(session: AsyncSession, payment_id: UUID, status: PaymentStatus, now: datetime) -> None:
    """`status` is paid, declined or timed out. Paid is final, and a timeout never replaces a known result."""
    payment = await get_card_payment(session, payment_id)
    order = await lock_order(session, payment.order_id) if payment.order_id else None
    await session.refresh(payment, with_for_update={"key_share": True})
    is_stale_timeout = status is PaymentStatus.TIMED_OUT and payment.status is not PaymentStatus.PENDING
    if payment.status in (PaymentStatus.PAID, status) or is_stale_timeout:
        return

    payment.status = status
    if status is not PaymentStatus.TIMED_OUT:
        payment.next_check_at = None
    if order is None:
        await apply_top_up_result(session, payment, now)
    elif status is PaymentStatus.PAID:
        await apply_order_approval(session, order, payment, now)
    else:
        await apply_order_failure(session, order, now)
    await publish_event(session, [payment.user_id], Topic.PAYMENTS, record_id=payment.id)


async def apply_top_up_result(session: AsyncSession, payment: Payment, now: datetime) -> None:
    if payment.status is not PaymentStatus.PAID:
        return
    # The lock excludes a concurrent deletion of the account.
    user = await lock_user(session, payment.user_id)
    wallet = AccountKey(AccountKind.WALLET, user.id)
    amounts = {CARD_CLEARING: -payment.amount, wallet: payment.amount}
    await post_transaction(session, TransactionKind.TOPUP, amounts, now)
    if user.deleted:
        await refund_payment(session, payment, payment.amount, wallet, TransactionKind.REFUND, now, to_wallet=False)
    else:
        message = messages.WALLET_TOPPED_UP.format(amount=format_money(payment.amount))
        await notify_users(session, [payment.user_id], message, now)


async def apply_order_approval(session: AsyncSession, order: Order, payment: Payment, now: datetime) -> None:
    amounts = {CARD_CLEARING: -payment.amount, ESCROW: payment.amount}
    await post_transaction(session, TransactionKind.PAYMENT, amounts, now, order_id=order.id)
    if order.card_due:
        order.card_due = ZERO
        order.payment_status = OrderPaymentStatus.PAID
        await release_order_if_due(session, order, now)
    else:
        # The order was cancelled, switched to cash, or paid by another attempt.
        await refund_payment(session, payment, payment.amount, ESCROW, TransactionKind.REFUND, now, to_wallet=False)
        await notify_customer(session, order, messages.LATE_PAYMENT_REFUNDED, now, amount=format_money(payment.amount))
    await publish_order_change(session, order)


async def apply_order_failure(session: AsyncSession, order: Order, now: datetime) -> None:
    if not order.card_due or await find_pending_card_payment(session, order.id):
        return
    order.payment_status = OrderPaymentStatus.FAILED
    if order.first_card_failure_at is None and now < get_payment_deadline(order):
        order.first_card_failure_at = now
        await notify_customer(session, order, messages.PAYMENT_FAILED, now)
    await publish_order_change(session, order)


async def find_pending_card_payment(session: AsyncSession, order_id: UUID) -> Payment | None:
    for payment in await list_order_payments(session, order_id):
        if payment.method is PaymentMethod.CARD and payment.status is PaymentStatus.PENDING:
            return payment
    return None


def require_card_due(order: Order, now: datetime) -> None:
    if not order.card_due or now >= get_payment_deadline(order):
        raise PaymentClosedError(f"Order {order.id} is not waiting for a card payment")


async def start_card_attempt(session: AsyncSession, order: Order, now: datetime) -> Payment:
    """Return the pending attempt, or a new one after a failure."""
    require_card_due(order, now)
    if payment := await find_pending_card_payment(session, order.id):
        return payment
    payment = create_card_payment(order.customer_id, order.card_due, now, order_id=order.id)
    session.add(payment)
    order.payment_status = OrderPaymentStatus.PENDING
    await publish_order_change(session, order)
    return payment


async def switch_to_cash(session: AsyncSession, order: Order, now: datetime) -> None:
    if order.cash_due:
        return
    require_card_due(order, now)
    amount, order.card_due = order.card_due, ZERO
    await set_cash_due(session, order, amount, now)
    if order.payment_method is PaymentMethod.CARD:
        order.payment_method = PaymentMethod.CASH
    await release_order_if_due(session, order, now)
    await publish_order_change(session, order)
