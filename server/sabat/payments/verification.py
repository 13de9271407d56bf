"""Checks the invariants of the ledger against the records that it accounts for."""

from collections.abc import AsyncIterator
from decimal import Decimal

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.ledger.models import LedgerAccount, LedgerEntry
from sabat.ledger.service import CARD_CLEARING, ESCROW, AccountKey, get_balance
from sabat.orders.enums import PaymentMethod
from sabat.orders.models import Order
from sabat.payments.models import CardRefund, Payment, PaymentStatus


async def find_ledger_violations(session: AsyncSession) -> list[str]:
    """Return a description of each violation. `session` must be new: the checks share one snapshot."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    checks = (check_transactions, check_balances, check_refunds, check_escrow, check_card_clearing)
    return [violation for check in checks async for violation in check(session)]


async def check_transactions(session: AsyncSession) -> AsyncIterator[str]:
    total = func.sum(LedgerEntry.amount)
    statement = select(LedgerEntry.transaction_id, total).group_by(col(LedgerEntry.transaction_id)).having(total != 0)
    for transaction_id, amount in await session.exec(statement):
        yield f"The entries of transaction {transaction_id} sum to {amount}"


async def check_balances(session: AsyncSession) -> AsyncIterator[str]:
    total = func.coalesce(func.sum(LedgerEntry.amount), 0)
    statement = select(LedgerAccount, total).outerjoin(LedgerEntry).group_by(col(LedgerAccount.id))
    for account, amount in await session.exec(statement.having(total != LedgerAccount.balance)):
        yield f"Account {account.id} has balance {account.balance}, but its entries sum to {amount}"


async def check_refunds(session: AsyncSession) -> AsyncIterator[str]:
    """A constraint keeps `refunded_amount` within the payment."""
    total = func.sum(CardRefund.amount)
    statement = select(Payment, total).join(CardRefund).group_by(col(Payment.id))
    for payment, amount in await session.exec(statement.having(total > Payment.refunded_amount)):
        yield f"The card refunds of payment {payment.id} sum to {amount}, above its {payment.refunded_amount} refunded"


async def check_escrow(session: AsyncSession) -> AsyncIterator[str]:
    prepaid = select(func.sum(Order.total - Order.cash_due - Order.card_due)).where(col(Order.closed_at).is_(None))
    async for violation in compare_balance(session, ESCROW, (await session.exec(prepaid)).one() or Decimal(0)):
        yield violation


async def check_card_clearing(session: AsyncSession) -> AsyncIterator[str]:
    paid = select(func.sum(Payment.amount)).where(
        Payment.method == PaymentMethod.CARD, Payment.status == PaymentStatus.PAID
    )
    paid_amount = (await session.exec(paid)).one() or Decimal(0)
    refunded_amount = (await session.exec(select(func.sum(CardRefund.amount)))).one() or Decimal(0)
    async for violation in compare_balance(session, CARD_CLEARING, refunded_amount - paid_amount):
        yield violation


async def compare_balance(session: AsyncSession, account: AccountKey, expected: Decimal) -> AsyncIterator[str]:
    balance = await get_balance(session, account)
    if balance != expected:
        yield f"The {account.kind} account has balance {balance}, expected {expected}"
