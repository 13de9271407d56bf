"""Lists balances, and records the money movements that no order causes."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.admin import messages
from sabat.admin.audit import AdminContext, record_action
from sabat.admin.errors import PayoutTooLargeError
from sabat.admin.models import AuditAction, AuditEntry
from sabat.admin.schemas import AccountBalance, Adjustment, AuditEntryOut, BalanceFilter, Deposit, Payout
from sabat.captains.models import Captain
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic, publish_event
from sabat.core.idempotency import claim_idempotency_key
from sabat.core.money import Money, format_money
from sabat.core.pagination import Page, decode_cursor, split_page
from sabat.ledger.models import AccountKind, LedgerAccount, TransactionKind
from sabat.ledger.service import BANK, PLATFORM, AccountKey, get_balance, lock_ledger, post_transaction
from sabat.notifications.service import notify_users
from sabat.vendors.models import Vendor

BALANCE_KEY_ADAPTER = TypeAdapter(tuple[Money, UUID])

AUDIT_ACTIONS = {
    TransactionKind.ADJUST: AuditAction.ADJUST_BALANCE,
    TransactionKind.DEPOSIT: AuditAction.RECORD_DEPOSIT,
    TransactionKind.PAYOUT: AuditAction.RECORD_PAYOUT,
}


@dataclass(frozen=True)
class Movement:
    kind: TransactionKind
    account: AccountKey
    # Added to `account`.
    amount: Decimal
    reason: str


async def list_balances(context: AdminContext, params: BalanceFilter) -> Page[AccountBalance]:
    """Return the accounts that are not zero, the largest amount owed in either direction first."""
    owner_id, balance = col(LedgerAccount.owner_id), col(LedgerAccount.balance)
    # As subqueries, the names are read only for the rows of the page.
    vendor_name = select(Vendor.name_ar).where(Vendor.id == owner_id).scalar_subquery()
    user_name = select(User.name).where(User.id == owner_id).scalar_subquery()
    statement = select(owner_id, func.coalesce(vendor_name, user_name, ""), balance).where(
        LedgerAccount.kind == params.account_kind, balance != 0
    )
    if params.owner_id:
        statement = statement.where(owner_id == params.owner_id)
    if params.cursor:
        sort_key = decode_cursor(params.cursor, BALANCE_KEY_ADAPTER)
        statement = statement.where(tuple_(func.abs(balance), owner_id) < sort_key)
    statement = statement.order_by(func.abs(balance).desc(), owner_id.desc()).limit(params.limit + 1)
    rows = await context.session.exec(statement)
    balances = [AccountBalance(owner_id=row_id, name=name, balance=amount) for row_id, name, amount in rows]
    items, next_cursor = split_page(balances, params.limit, lambda item: (abs(item.balance), item.owner_id))
    return Page(items=list(items), next_cursor=next_cursor)


async def adjust_balance(context: AdminContext, key: str, adjustment: Adjustment) -> AuditEntryOut:
    account = AccountKey(adjustment.account_kind, adjustment.owner_id)
    return await post_movement(
        context, key, Movement(TransactionKind.ADJUST, account, adjustment.amount, adjustment.reason)
    )


async def record_deposit(context: AdminContext, key: str, deposit: Deposit) -> AuditEntryOut:
    account = AccountKey(AccountKind.CAPTAIN, deposit.captain_id)
    return await post_movement(context, key, Movement(TransactionKind.DEPOSIT, account, deposit.amount, deposit.reason))


async def record_payout(context: AdminContext, key: str, payout: Payout) -> AuditEntryOut:
    account = AccountKey(payout.account_kind, payout.owner_id)
    return await post_movement(context, key, Movement(TransactionKind.PAYOUT, account, -payout.amount, payout.reason))


async def post_movement(context: AdminContext, key: str, movement: Movement) -> AuditEntryOut:
    """A repeated `key` returns the first audit entry and moves nothing."""
    session, account = context.session, movement.account
    claim = await claim_idempotency_key(session, context.admin_id, key, movement, context.now)
    if claim.is_replay:
        return AuditEntryOut.model_validate(await session.get_one(AuditEntry, claim.resource_id))
    holder = await get_account_holder(session, account)

    await lock_ledger(session)
    balance = await get_balance(session, account)
    if movement.kind is TransactionKind.PAYOUT and -movement.amount > balance:
        raise PayoutTooLargeError(f"amount must be at most the balance {balance}, got {-movement.amount}")
    counter_account = PLATFORM if movement.kind is TransactionKind.ADJUST else BANK
    amounts = {account: movement.amount, counter_account: -movement.amount}
    await post_transaction(session, movement.kind, amounts, context.now)

    if not holder.deleted:
        await notify_holder(context, holder, movement)
    return record_action(
        context,
        AUDIT_ACTIONS[movement.kind],
        account.owner_id,
        movement.reason,
        entry_id=claim.resource_id,
        account_kind=account.kind,
        amount=format_money(movement.amount),
        balance=format_money(balance + movement.amount),
    )


async def get_account_holder(session: AsyncSession, account: AccountKey) -> User:
    statements = {
        AccountKind.WALLET: select(User).where(User.id == account.owner_id),
        AccountKind.CAPTAIN: select(User).join(Captain).where(Captain.id == account.owner_id),
        AccountKind.VENDOR: select(User).join(Vendor).where(Vendor.id == account.owner_id),
    }
    holder = (await session.exec(statements[account.kind])).first()
    if holder is None:
        raise NotFoundError(f"No {account.kind} account has owner_id {account.owner_id}")
    return holder


async def notify_holder(context: AdminContext, holder: User, movement: Movement) -> None:
    titles = {
        TransactionKind.ADJUST: messages.CREDIT_TITLES if movement.amount > 0 else messages.DEBIT_TITLES,
        TransactionKind.DEPOSIT: messages.DEPOSIT_TITLES,
        TransactionKind.PAYOUT: messages.PAYOUT_TITLES,
    }
    message = messages.BALANCE_CHANGES[movement.account.kind].format(
        amount=format_money(abs(movement.amount)), reason=movement.reason, **titles[movement.kind]
    )
    await notify_users(context.session, [holder.id], message, context.now)
    await publish_event(context.session, [holder.id], Topic.EARNINGS, Topic.CAPTAIN)
