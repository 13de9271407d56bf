"""Who can see and who can manage a listing."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.core.errors import NotFoundError
from sabat.core.types import ApprovalStatus
from sabat.listings.models import Listing
from sabat.moderation.service import Party, build_not_blocked_condition
from sabat.vendors.models import Vendor, VendorStaff

APPROVED_VENDOR_IDS = select(Vendor.id).where(Vendor.status == ApprovalStatus.APPROVED).correlate(None)


def build_seller_condition(user_id: UUID) -> ColumnElement[bool]:
    return and_(Listing.owner_id == user_id, col(Listing.vendor_id).is_(None))


def build_manager_condition(user_id: UUID) -> ColumnElement[bool]:
    staff_vendor_ids = APPROVED_VENDOR_IDS.join(VendorStaff).where(VendorStaff.user_id == user_id)
    return or_(build_seller_condition(user_id), col(Listing.vendor_id).in_(staff_vendor_ids))


def build_published_condition() -> ColumnElement[bool]:
    has_active_owner = or_(col(Listing.vendor_id).is_(None), col(Listing.vendor_id).in_(APPROVED_VENDOR_IDS))
    return and_(~col(Listing.is_hidden), has_active_owner)


def build_visible_condition(user_id: UUID) -> ColumnElement[bool]:
    party_id = func.coalesce(Listing.vendor_id, Listing.owner_id)
    return and_(build_published_condition(), build_not_blocked_condition(user_id, party_id))


async def get_listing(session: AsyncSession, listing_id: UUID, *conditions: Any, for_update: bool = False) -> Listing:
    statement = select(Listing).where(Listing.id == listing_id, *conditions)
    if for_update:
        statement = statement.with_for_update().execution_options(populate_existing=True)
    listing = (await session.exec(statement)).first()
    if listing is None:
        raise NotFoundError(f"Listing {listing_id} not found")
    return listing


async def check_listing(session: AsyncSession, listing: Listing, condition: ColumnElement[bool]) -> bool:
    return (await session.exec(select(Listing.id).where(Listing.id == listing.id, condition))).first() is not None


async def get_owner(session: AsyncSession, listing: Listing) -> User | Vendor:
    if listing.vendor_id:
        return await session.get_one(Vendor, listing.vendor_id)
    return await session.get_one(User, listing.owner_id)


def build_party(account: User | Vendor) -> Party:
    if isinstance(account, Vendor):
        return Party(account.id, account.name_ar, account.name_en)
    return Party(account.id, account.first_name, account.first_name)
