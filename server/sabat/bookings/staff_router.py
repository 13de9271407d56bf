from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status
from sqlmodel import col

from sabat.accounts.models import User
from sabat.bookings import medical_services, queries, schedules, transitions
from sabat.bookings.errors import NotMedicalVendorError
from sabat.bookings.models import Booking
from sabat.bookings.schemas import (
    AgendaOverview,
    AgendaParams,
    BookingCancellation,
    CalendarDay,
    DayBlockInput,
    MedicalServiceInput,
    MedicalServiceOut,
    SlotScheduleInput,
    SlotScheduleOut,
    StaffBooking,
)
from sabat.core.pagination import Page
from sabat.runtime import Now, Session
from sabat.vendors.dependencies import StaffVendor
from sabat.vendors.models import Vendor, VendorCategory

router = APIRouter(prefix="/staff/vendors/{vendor_id}")


async def require_medical_vendor(vendor: StaffVendor) -> Vendor:
    if vendor.category is not VendorCategory.MEDICAL:
        raise NotMedicalVendorError(f"Vendor {vendor.id} has category {vendor.category}")
    return vendor


MedicalVendor = Annotated[Vendor, Depends(require_medical_vendor)]


async def lock_vendor_booking(booking_id: UUID, vendor: MedicalVendor, session: Session) -> Booking:
    return await queries.get_booking(session, booking_id, col(Booking.vendor_id) == vendor.id, for_update=True)


LockedBooking = Annotated[Booking, Depends(lock_vendor_booking)]


@router.get("/agenda")
async def get_agenda_overview(vendor: MedicalVendor, session: Session, now: Now) -> AgendaOverview:
    return await queries.summarize_agenda(session, await schedules.get_schedule(session, vendor.id, now), now)


@router.get("/bookings")
async def list_staff_bookings(
    params: Annotated[AgendaParams, Query()], vendor: MedicalVendor, session: Session, now: Now
) -> Page[StaffBooking]:
    return await queries.list_agenda(session, vendor.id, params, now)


@router.get("/bookings/{booking_id}")
async def get_staff_booking(booking_id: UUID, vendor: MedicalVendor, session: Session, now: Now) -> StaffBooking:
    booking = await queries.get_booking(session, booking_id, col(Booking.vendor_id) == vendor.id)
    return queries.build_staff_booking(booking, await session.get_one(User, booking.customer_id), now)


@router.post("/bookings/{booking_id}/confirm", status_code=status.HTTP_204_NO_CONTENT)
async def confirm_booking(booking: LockedBooking, session: Session, now: Now) -> None:
    await transitions.confirm_booking(session, booking, now)


@router.post("/bookings/{booking_id}/complete", status_code=status.HTTP_204_NO_CONTENT)
async def complete_booking(booking: LockedBooking, session: Session, now: Now) -> None:
    await transitions.complete_booking(session, booking, now)


@router.post("/bookings/{booking_id}/cancel", status_code=status.HTTP_204_NO_CONTENT)
async def cancel_staff_booking(body: BookingCancellation, booking: LockedBooking, session: Session, now: Now) -> None:
    await transitions.cancel_as_vendor(session, booking, body.reason, now)


@router.get("/medical-services")
async def list_medical_services(vendor: MedicalVendor, session: Session) -> list[MedicalServiceOut]:
    return await medical_services.list_services(session, vendor.id)


@router.post("/medical-services", status_code=status.HTTP_201_CREATED)
async def create_medical_service(
    body: MedicalServiceInput, vendor: MedicalVendor, session: Session
) -> MedicalServiceOut:
    return MedicalServiceOut.model_validate(await medical_services.create_service(session, vendor.id, body))


@router.put("/medical-services/{service_id}")
async def update_medical_service(
    service_id: UUID, body: MedicalServiceInput, vendor: MedicalVendor, session: Session
) -> MedicalServiceOut:
    service = await medical_services.get_service(session, vendor.id, service_id)
    medical_services.update_service(service, body)
    return MedicalServiceOut.model_validate(service)


@router.delete("/medical-services/{service_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_medical_service(service_id: UUID, vendor: MedicalVendor, session: Session) -> None:
    await session.delete(await medical_services.get_service(session, vendor.id, service_id))


@router.get("/slot-schedule")
async def get_slot_schedule(vendor: MedicalVendor, session: Session, now: Now) -> SlotScheduleOut:
    return await schedules.describe_schedule(session, vendor.id, now)


@router.put("/slot-schedule")
async def save_slot_schedule(
    body: SlotScheduleInput, vendor: MedicalVendor, session: Session, now: Now
) -> SlotScheduleOut:
    await schedules.save_schedule(session, vendor.id, body, now)
    return await schedules.describe_schedule(session, vendor.id, now)


@router.put("/blocked-days/{day}", status_code=status.HTTP_204_NO_CONTENT)
async def block_day(day: CalendarDay, body: DayBlockInput, vendor: MedicalVendor, session: Session, now: Now) -> None:
    await schedules.block_day(session, vendor.id, day, body.expected_booking_count, now)


@router.delete("/blocked-days/{day}", status_code=status.HTTP_204_NO_CONTENT)
async def unblock_day(day: CalendarDay, vendor: MedicalVendor, session: Session, now: Now) -> None:
    await schedules.unblock_day(session, vendor.id, day, now)
