from uuid import UUID

from sqlmodel import col, exists, or_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sabat.accounts.models import User
from sabat.core.database import select_fields
from sabat.ledger.models import AccountKind, LedgerAccount
from sabat.ledger.service import AccountKey, get_balance
from sabat.orders.models import Dispute, Order
from sabat.privacy.ownership import select_owned_vendor_ids
from sabat.privacy.schemas import DeletionBlocker, DeletionCheck, OwnedVendor
from sabat.vendors.models import Vendor


async def check_deletion(session: AsyncSession, user: User) -> DeletionCheck:
    vendors = await session.exec(
        select_fields(Vendor, OwnedVendor).where(Vendor.owner_id == user.id).order_by(col(Vendor.created_at))
    )
    return DeletionCheck(
        vendors=[OwnedVendor.model_validate(vendor) for vendor in vendors],
        blockers=await list_blockers(session, user.id),
        wallet_balance=await get_balance(session, AccountKey(AccountKind.WALLET, user.id)),
        points=user.points,
    )


async def list_blockers(session: AsyncSession, user_id: UUID) -> list[DeletionBlocker]:
    """One statement, so that an order that is being settled counts either as open or as a balance."""
    vendor_ids = select_owned_vendor_ids(user_id)
    is_customer, is_captain = col(Order.customer_id) == user_id, col(Order.captain_id) == user_id
    is_vendor = col(Order.vendor_id).in_(vendor_ids)
    has_open_order = exists().where(col(Order.closed_at).is_(None))
    has_open_dispute = exists().where(col(Dispute.order_id) == Order.id, col(Dispute.outcome).is_(None))
    has_balance = exists().where(col(LedgerAccount.balance) != 0)
    account_kind, account_owner_id = col(LedgerAccount.kind), col(LedgerAccount.owner_id)
    conditions = {
        DeletionBlocker.ACTIVE_ORDER: has_open_order.where(is_customer),
        DeletionBlocker.ACTIVE_JOB: has_open_order.where(is_captain),
        DeletionBlocker.ACTIVE_VENDOR_ORDER: has_open_order.where(is_vendor),
        DeletionBlocker.OPEN_DISPUTE: has_open_dispute.where(or_(is_customer, is_captain, is_vendor)),
        DeletionBlocker.CAPTAIN_BALANCE: has_balance.where(
            account_kind == AccountKind.CAPTAIN, account_owner_id == user_id
        ),
        DeletionBlocker.VENDOR_BALANCE: has_balance.where(
            account_kind == AccountKind.VENDOR, account_owner_id.in_(vendor_ids)
        ),
    }
    statement: Select[*tuple[bool, ...]] = Select(*conditions.values())
    results = (await session.exec(statement)).one()
    return [blocker for blocker, is_present in zip(conditions, results, strict=True) if is_present]
