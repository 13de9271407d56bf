from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status
from fastapi.responses import FileResponse
from sqlmodel import col, or_, select

from sabat.accounts.dependencies import CurrentUser, require_access_token
from sabat.bookings import creation, directory, queries, staff_router, transitions
from sabat.bookings.models import Booking
from sabat.bookings.schemas import (
    BookingAvailability,
    BookingInput,
    CustomerBooking,
    MedicalCenterDetail,
    MedicalCenterParams,
    MedicalCenterSummary,
)
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic
from sabat.core.idempotency import IdempotencyKey
from sabat.core.pagination import Page, PageQuery
from sabat.core.types import ApprovalStatus
from sabat.media.models import ImageSize
from sabat.media.responses import IMAGE_ROUTE_OPTIONS, create_image_response
from sabat.runtime import AppRuntime, Now, Session
from sabat.vendors.models import Vendor, VendorStaff

router = APIRouter(tags=[Topic.BOOKINGS])
router.include_router(staff_router.router)


@router.get("/medical/centers", dependencies=[Depends(require_access_token)])
async def list_medical_centers(
    params: Annotated[MedicalCenterParams, Query()], session: Session, now: Now
) -> Page[MedicalCenterSummary]:
    return await directory.search_centers(session, params, now)


@router.get("/medical/centers/{vendor_id}", dependencies=[Depends(require_access_token)])
async def get_medical_center(vendor_id: UUID, session: Session) -> MedicalCenterDetail:
    return await directory.describe_center(session, vendor_id)


@router.get("/medical/centers/{vendor_id}/availability")
async def get_booking_availability(
    vendor_id: UUID, user: CurrentUser, session: Session, now: Now, address_id: UUID | None = None
) -> BookingAvailability:
    return await directory.find_availability(session, vendor_id, user.id, address_id, now)


@router.post("/bookings", status_code=status.HTTP_201_CREATED)
async def create_booking(
    body: BookingInput, idempotency_key: IdempotencyKey, user: CurrentUser, session: Session, now: Now
) -> CustomerBooking:
    booking = await creation.create_booking(session, user.id, body, idempotency_key, now)
    return queries.build_customer_booking(booking, await session.get_one(Vendor, booking.vendor_id), now)


@router.get("/bookings")
async def list_bookings(params: PageQuery, user: CurrentUser, session: Session, now: Now) -> Page[CustomerBooking]:
    return await queries.list_customer_bookings(session, user.id, params, now)


@router.get("/bookings/{booking_id}")
async def get_booking(booking_id: UUID, user: CurrentUser, session: Session, now: Now) -> CustomerBooking:
    booking = await queries.get_booking(session, booking_id, col(Booking.customer_id) == user.id)
    return queries.build_customer_booking(booking, await session.get_one(Vendor, booking.vendor_id), now)


@router.post("/bookings/{booking_id}/cancel", status_code=status.HTTP_204_NO_CONTENT)
async def cancel_booking(booking_id: UUID, user: CurrentUser, session: Session, now: Now) -> None:
    booking = await queries.get_booking(session, booking_id, col(Booking.customer_id) == user.id, for_update=True)
    await transitions.cancel_as_customer(session, booking, now)


@router.get("/bookings/{booking_id}/image", **IMAGE_ROUTE_OPTIONS)
async def get_booking_image(
    booking_id: UUID, user: CurrentUser, session: Session, runtime: AppRuntime, size: ImageSize = ImageSize.FULL
) -> FileResponse:
    """The photo of the doctor's request, for the patient and the vendor's staff."""
    staff_vendor_ids = (
        select(Vendor.id)
        .join(VendorStaff)
        .where(VendorStaff.user_id == user.id, Vendor.status == ApprovalStatus.APPROVED)
    )
    is_party = or_(Booking.customer_id == user.id, col(Booking.vendor_id).in_(staff_vendor_ids))
    booking = await queries.get_booking(session, booking_id, is_party)
    if booking.image_id is None:
        raise NotFoundError(f"Booking {booking_id} has no image")
    return create_image_response(runtime.settings, booking.image_id, size, is_public=False)
