"""Applying as a vendor. An application is a `Vendor` that an admin has not approved yet."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_active_user
from sabat.core.errors import NotFoundError
from sabat.core.types import ApprovalStatus
from sabat.media.models import ImagePurpose
from sabat.media.service import require_own_images
from sabat.vendors.models import Vendor, VendorStaff
from sabat.vendors.settings import build_profile_columns
from sabat.vendors.staff_errors import VendorApplicationLockedError, VendorApplicationPendingError
from sabat.vendors.staff_schemas import VendorApplicationInput


async def get_owned_vendor(session: AsyncSession, vendor_id: UUID, owner_id: UUID) -> Vendor:
    vendor = await session.get(Vendor, vendor_id)
    if vendor is None or vendor.owner_id != owner_id:
        raise NotFoundError(f"Vendor {vendor_id} not found")
    return vendor


async def create_application(
    session: AsyncSession, owner_id: UUID, application: VendorApplicationInput, now: datetime
) -> Vendor:
    await require_no_pending_application(session, owner_id)
    await require_application_images(session, owner_id, application)
    columns = await build_profile_columns(session, application.category, application)
    vendor = Vendor(owner_id=owner_id, created_at=now, **columns)
    session.add(vendor)
    await session.flush()
    session.add(VendorStaff(vendor_id=vendor.id, user_id=owner_id))
    return vendor


async def resubmit_application(session: AsyncSession, vendor: Vendor, application: VendorApplicationInput) -> None:
    """Only a rejected application can change, so an admin never approves details other than those reviewed."""
    await require_no_pending_application(session, vendor.owner_id)
    await session.refresh(vendor, with_for_update={"key_share": True})
    if vendor.status is not ApprovalStatus.REJECTED:
        raise VendorApplicationLockedError(f"status must be rejected, got {vendor.status}")
    await require_application_images(session, vendor.owner_id, application)
    vendor.sqlmodel_update(await build_profile_columns(session, application.category, application))
    vendor.status = ApprovalStatus.PENDING
    vendor.status_reason = ""


async def require_no_pending_application(session: AsyncSession, owner_id: UUID) -> None:
    """The lock makes a repeated request fail here instead of creating a second vendor."""
    await lock_active_user(session, owner_id)
    statement = select(Vendor.id).where(Vendor.owner_id == owner_id, Vendor.status == ApprovalStatus.PENDING)
    if pending_id := (await session.exec(statement)).first():
        raise VendorApplicationPendingError(f"Vendor {pending_id} of user {owner_id} is still pending")


async def require_application_images(
    session: AsyncSession, owner_id: UUID, application: VendorApplicationInput
) -> None:
    await require_own_images(session, [application.licence_image_id], owner_id, ImagePurpose.DOCUMENT)
    public_image_ids = [application.logo_image_id, application.cover_image_id]
    await require_own_images(session, public_image_ids, owner_id, ImagePurpose.VENDOR)
