from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.events import Topic, publish_event
from sabat.core.money import ZERO, format_money
from sabat.ledger.errors import InsufficientBalanceError
from sabat.ledger.models import AccountKind, LedgerAccount, LedgerEntry, LedgerTransaction, TransactionKind

PLATFORM_OWNER_ID = UUID(int=0)
LEDGER_LOCK_KEY = 1


@dataclass(frozen=True)
class AccountKey:
    kind: AccountKind
    owner_id: UUID = PLATFORM_OWNER_ID


ESCROW = AccountKey(AccountKind.ESCROW)
CARD_CLEARING = AccountKey(AccountKind.CARD_CLEARING)
BANK = AccountKey(AccountKind.BANK)
PLATFORM = AccountKey(AccountKind.PLATFORM)


async def get_balance(session: AsyncSession, account: AccountKey) -> Decimal:
    statement = select(col(LedgerAccount.balance)).where(
        LedgerAccount.kind == account.kind, LedgerAccount.owner_id == account.owner_id
    )
    return (await session.exec(statement)).first() or ZERO


async def lock_ledger(session: AsyncSession) -> None:
    """Serialize ledger writers until the transaction ends.

    Nearly every transaction updates one of the platform's own accounts, so row locks would serialize them as well;
    one lock also rules out deadlocks between requests that post several transactions. Take it after all row locks.
    """
    await session.exec(select(func.pg_advisory_xact_lock(LEDGER_LOCK_KEY)))


async def post_transaction(
    session: AsyncSession,
    kind: TransactionKind,
    amounts: Mapping[AccountKey, Decimal],
    now: datetime,
    *,
    order_id: UUID | None = None,
) -> None:
    """Add each amount to its account. The amounts must sum to zero; zero amounts are skipped."""
    if sum(amounts.values()) != 0:
        raise ValueError(f"amounts must sum to zero, got {sum(amounts.values())}")
    nonzero_amounts = {account: amount for account, amount in amounts.items() if amount}
    if not nonzero_amounts:
        return

    await lock_ledger(session)
    transaction = LedgerTransaction(kind=kind, order_id=order_id, created_at=now)
    session.add(transaction)
    entries = []
    for account_key, amount in nonzero_amounts.items():
        account = await get_or_create_account(session, account_key)
        if account.kind is AccountKind.WALLET and account.balance + amount < 0:
            shortfall = format_money(-amount - account.balance)
            raise InsufficientBalanceError(f"The wallet balance is short by {shortfall}", shortfall=shortfall)
        account.balance += amount
        entries.append(LedgerEntry(transaction_id=transaction.id, account_id=account.id, amount=amount, created_at=now))
    session.add_all(entries)

    if wallet_owner_ids := [account.owner_id for account in nonzero_amounts if account.kind is AccountKind.WALLET]:
        await publish_event(session, wallet_owner_ids, Topic.WALLET, Topic.ACCOUNT)


async def get_or_create_account(session: AsyncSession, account: AccountKey) -> LedgerAccount:
    statement = (
        insert(LedgerAccount)
        .values(id=uuid4(), kind=account.kind, owner_id=account.owner_id, balance=ZERO)
        .on_conflict_do_update(index_elements=["kind", "owner_id"], set_={"kind": account.kind})
        .returning(LedgerAccount)
    )
    result = await session.exec(statement, execution_options={"populate_existing": True})
    ledger_account: LedgerAccount = result.scalar_one()
    return ledger_account
