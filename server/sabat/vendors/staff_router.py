from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, status

from sabat.accounts.dependencies import CurrentUser
from sabat.core.events import Topic
from sabat.runtime import Now, Session
from sabat.vendors import staff
from sabat.vendors.dependencies import MemberVendor, StaffVendor
from sabat.vendors.models import Vendor
from sabat.vendors.settings import publish_staff_event, update_profile
from sabat.vendors.staff_errors import OwnerRequiredError
from sabat.vendors.staff_schemas import (
    OpeningHoursInput,
    StaffMember,
    StaffMemberInput,
    VendorPauseInput,
    VendorProfileInput,
    VendorSettings,
)

router = APIRouter(prefix="/staff/vendors/{vendor_id}", tags=[Topic.VENDORS])


async def require_owner(vendor: StaffVendor, user: CurrentUser) -> Vendor:
    if vendor.owner_id != user.id:
        raise OwnerRequiredError(f"User {user.id} does not own vendor {vendor.id}")
    return vendor


OwnedVendor = Annotated[Vendor, Depends(require_owner)]


@router.get("/settings")
async def get_vendor_settings(vendor: StaffVendor) -> VendorSettings:
    return VendorSettings.model_validate(vendor)


@router.put("/pause")
async def set_vendor_pause(body: VendorPauseInput, vendor: StaffVendor, session: Session) -> VendorSettings:
    vendor.is_paused = body.is_paused
    await publish_staff_event(session, vendor.id, Topic.VENDORS)
    return VendorSettings.model_validate(vendor)


@router.put("/hours")
async def set_opening_hours(body: OpeningHoursInput, vendor: StaffVendor, session: Session) -> VendorSettings:
    vendor.open_hours = body.open_hours
    await publish_staff_event(session, vendor.id, Topic.VENDORS)
    return VendorSettings.model_validate(vendor)


@router.put("/profile")
async def update_vendor_profile(body: VendorProfileInput, vendor: OwnedVendor, session: Session) -> VendorSettings:
    await update_profile(session, vendor, body)
    await publish_staff_event(session, vendor.id, Topic.VENDORS, Topic.ACCOUNT)
    return VendorSettings.model_validate(vendor)


@router.get("/members")
async def list_staff_members(vendor: OwnedVendor, session: Session) -> list[StaffMember]:
    return await staff.list_members(session, vendor)


@router.post("/members", status_code=status.HTTP_201_CREATED)
async def add_staff_member(body: StaffMemberInput, vendor: OwnedVendor, session: Session, now: Now) -> StaffMember:
    return StaffMember.model_validate(await staff.add_member(session, vendor, body.phone, now))


@router.delete("/members/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_staff_member(user_id: UUID, vendor: MemberVendor, user: CurrentUser, session: Session) -> None:
    """The owner removes anyone else, and a member can leave."""
    if user.id not in (user_id, vendor.owner_id):
        raise OwnerRequiredError(f"User {user.id} does not own vendor {vendor.id}")
    await staff.remove_member(session, vendor, user_id)
