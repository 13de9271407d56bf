from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.captains.models import Captain
from sabat.core.database import select_fields
from sabat.core.types import ApprovalStatus
from sabat.ledger.models import AccountKind
from sabat.ledger.service import AccountKey, get_balance
from sabat.profile.schemas import CaptainMembership, Profile, Role, VendorMembership
from sabat.vendors.models import Vendor, VendorStaff


async def build_profile(session: AsyncSession, user: User, *, is_card_payment_available: bool) -> Profile:
    vendor_rows = await session.exec(
        select_fields(Vendor, VendorMembership)
        .join(VendorStaff)
        .where(VendorStaff.user_id == user.id)
        .order_by(col(Vendor.created_at), col(Vendor.id))
    )
    vendors = [VendorMembership.model_validate(row) for row in vendor_rows]
    captain = await session.get(Captain, user.id)
    has_role = {
        Role.CUSTOMER: True,
        Role.VENDOR: any(vendor.status is ApprovalStatus.APPROVED for vendor in vendors),
        Role.CAPTAIN: captain is not None and captain.status is ApprovalStatus.APPROVED,
        Role.ADMIN: user.is_admin,
    }
    return Profile(
        id=user.id,
        phone=user.phone,
        name=user.name,
        locale=user.locale,
        points=user.points,
        wallet_balance=await get_balance(session, AccountKey(AccountKind.WALLET, user.id)),
        roles=[role for role in Role if has_role[role]],
        vendors=vendors,
        captain=CaptainMembership.model_validate(captain) if captain else None,
        is_card_payment_available=is_card_payment_available,
    )
