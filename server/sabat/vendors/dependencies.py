"""Authorization for routes under `/staff/vendors/{vendor_id}`."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel import select

from sabat.accounts.dependencies import CurrentUser
from sabat.core.errors import NotFoundError
from sabat.core.types import ApprovalStatus
from sabat.runtime import Session
from sabat.vendors.errors import VendorNotApprovedError
from sabat.vendors.models import Vendor, VendorStaff


async def require_membership(vendor_id: UUID, user: CurrentUser, session: Session) -> Vendor:
    """Return the vendor in any approval status, if the user is on its staff."""
    statement = select(Vendor).join(VendorStaff).where(Vendor.id == vendor_id, VendorStaff.user_id == user.id)
    vendor = (await session.exec(statement)).first()
    if vendor is None:
        raise NotFoundError(f"Vendor {vendor_id} not found")
    return vendor


MemberVendor = Annotated[Vendor, Depends(require_membership)]


async def require_approved_vendor(vendor: MemberVendor) -> Vendor:
    if vendor.status is not ApprovalStatus.APPROVED:
        raise VendorNotApprovedError(f"Vendor {vendor.id} has status {vendor.status}")
    return vendor


StaffVendor = Annotated[Vendor, Depends(require_approved_vendor)]
