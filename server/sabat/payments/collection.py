"""Splits an order's total into wallet, card and cash parts."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.ledger.models import AccountKind, TransactionKind
from sabat.ledger.service import ESCROW, AccountKey, get_balance, lock_ledger, post_transaction
from sabat.orders.enums import OrderPaymentStatus, PaymentMethod
from sabat.orders.models import Order
from sabat.payments.models import Payment, PaymentStatus

FIRST_CARD_CHECK_DELAY = timedelta(minutes=1)


async def list_order_payments(session: AsyncSession, order_id: UUID) -> Sequence[Payment]:
    statement = select(Payment).where(Payment.order_id == order_id).order_by(col(Payment.created_at))
    return (await session.exec(statement.execution_options(populate_existing=True))).all()


async def collect_order_payment(
    session: AsyncSession, order: Order, shortfall_method: PaymentMethod | None, now: datetime
) -> None:
    """Without `shortfall_method`, a wallet that is short raises `InsufficientBalanceError`."""
    remaining_amount = order.total
    method: PaymentMethod | None = order.payment_method
    if method is PaymentMethod.WALLET:
        remaining_amount -= await pay_from_wallet(session, order, now, allows_shortfall=shortfall_method is not None)
        method = shortfall_method

    if remaining_amount == 0:
        order.payment_status = OrderPaymentStatus.PAID
    elif method is PaymentMethod.CARD:
        order.card_due = remaining_amount
        session.add(create_card_payment(order.customer_id, remaining_amount, now, order_id=order.id))
    else:
        await set_cash_due(session, order, remaining_amount, now)


async def pay_from_wallet(session: AsyncSession, order: Order, now: datetime, *, allows_shortfall: bool) -> Decimal:
    wallet = AccountKey(AccountKind.WALLET, order.customer_id)
    amount = order.total
    if allows_shortfall:
        await lock_ledger(session)
        amount = min(amount, await get_balance(session, wallet))
    if amount:
        amounts = {wallet: -amount, ESCROW: amount}
        await post_transaction(session, TransactionKind.PAYMENT, amounts, now, order_id=order.id)
        session.add(create_order_payment(order, PaymentMethod.WALLET, PaymentStatus.PAID, amount, now))
    return amount


async def set_cash_due(session: AsyncSession, order: Order, amount: Decimal, now: datetime) -> None:
    """Replace the pending cash part."""
    if order.cash_due:
        await close_cash_payment(session, order, PaymentStatus.VOID)
    if amount:
        session.add(create_order_payment(order, PaymentMethod.CASH, PaymentStatus.PENDING, amount, now))
    order.cash_due = amount
    order.payment_status = OrderPaymentStatus.PENDING if amount else OrderPaymentStatus.PAID


async def close_cash_payment(session: AsyncSession, order: Order, status: PaymentStatus) -> None:
    for payment in await list_order_payments(session, order.id):
        if payment.method is PaymentMethod.CASH and payment.status is PaymentStatus.PENDING:
            payment.status = status


def create_order_payment(
    order: Order, method: PaymentMethod, status: PaymentStatus, amount: Decimal, now: datetime
) -> Payment:
    return Payment(
        user_id=order.customer_id, order_id=order.id, method=method, status=status, amount=amount, created_at=now
    )


def create_card_payment(user_id: UUID, amount: Decimal, now: datetime, *, order_id: UUID | None) -> Payment:
    return Payment(
        user_id=user_id,
        order_id=order_id,
        method=PaymentMethod.CARD,
        amount=amount,
        next_check_at=now + FIRST_CARD_CHECK_DELAY,
        created_at=now,
    )
