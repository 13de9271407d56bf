from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.coordinates import Located, calculate_straight_distance_km
from sabat.core.errors import ForbiddenError, NotFoundError
from sabat.core.types import ApprovalStatus
from sabat.notifications.service import NotificationMessage, notify_users
from sabat.vendors.hours import is_within_hours
from sabat.vendors.models import CATALOG_CATEGORIES, Vendor, VendorStaff


async def get_approved_vendor(session: AsyncSession, vendor_id: UUID) -> Vendor:
    vendor = await session.get(Vendor, vendor_id)
    if vendor is None or vendor.status is not ApprovalStatus.APPROVED:
        raise NotFoundError(f"Vendor {vendor_id} not found")
    return vendor


async def lock_vendor(session: AsyncSession, vendor_id: UUID) -> Vendor:
    """The lock also guards the vendor's sections and products."""
    vendor = await session.get(Vendor, vendor_id, with_for_update={"key_share": True}, populate_existing=True)
    if vendor is None:
        raise NotFoundError(f"Vendor {vendor_id} not found")
    return vendor


def require_catalog(vendor: Vendor) -> None:
    if vendor.category not in CATALOG_CATEGORIES:
        raise ForbiddenError(f"A vendor of category {vendor.category} has no catalog")


def is_vendor_open(vendor: Vendor, now: datetime) -> bool:
    return not vendor.is_paused and is_within_hours(vendor.open_hours, now)


def is_in_range(vendor: Vendor, destination: Located) -> bool:
    return calculate_straight_distance_km(vendor, destination) <= vendor.radius_km


async def list_staff_user_ids(session: AsyncSession, vendor_id: UUID) -> Sequence[UUID]:
    return (await session.exec(select(VendorStaff.user_id).where(VendorStaff.vendor_id == vendor_id))).all()


async def notify_staff(
    session: AsyncSession, vendor_id: UUID, message: NotificationMessage, now: datetime, *, target_id: UUID | None
) -> None:
    user_ids = await list_staff_user_ids(session, vendor_id)
    await notify_users(session, user_ids, message, now, target_id=target_id, vendor_id=vendor_id)
