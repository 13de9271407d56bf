from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.pagination import Page, PageParams, fetch_newest_first
from sabat.ledger.models import LedgerAccount, LedgerEntry, LedgerTransaction
from sabat.ledger.service import AccountKey
from sabat.orders.models import Order
from sabat.wallet.schemas import StatementEntry


async def list_statement_entries(
    session: AsyncSession, account: AccountKey, params: PageParams
) -> Page[StatementEntry]:
    account_id = select(LedgerAccount.id).where(
        LedgerAccount.kind == account.kind, LedgerAccount.owner_id == account.owner_id
    )
    statement = select(LedgerEntry).where(col(LedgerEntry.account_id) == account_id.scalar_subquery())
    entries, next_cursor = await fetch_newest_first(session, LedgerEntry, statement, params)

    rows = await session.exec(
        select(LedgerTransaction, Order)
        .outerjoin(Order, col(Order.id) == LedgerTransaction.order_id)
        .where(col(LedgerTransaction.id).in_([entry.transaction_id for entry in entries]))
    )
    details = {transaction.id: (transaction, order) for transaction, order in rows}
    items = [build_statement_entry(entry, *details[entry.transaction_id]) for entry in entries]
    return Page(items=items, next_cursor=next_cursor)


def build_statement_entry(entry: LedgerEntry, transaction: LedgerTransaction, order: Order | None) -> StatementEntry:
    return StatementEntry(
        id=entry.id,
        kind=transaction.kind,
        amount=entry.amount,
        order_id=transaction.order_id,
        order_number=order.number if order else None,
        vendor=order.vendor if order else None,
        created_at=entry.created_at,
    )
