"""Reads bookings, for the customer and for the vendor's agenda."""

from collections import Counter
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement
from sqlmodel import Float, and_, case, cast, col, func, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.bookings.models import ACTIVE_STATUSES, Booking, BookingCancellationCause, BookingStatus, SlotSchedule
from sabat.bookings.schemas import (
    AgendaDay,
    AgendaOverview,
    AgendaParams,
    BookingSummary,
    CustomerBooking,
    MedicalCenterOut,
    StaffBooking,
)
from sabat.bookings.slot_times import list_bookable_days
from sabat.bookings.transitions import can_complete, is_expired, is_upcoming
from sabat.core.clock import combine_cairo_time, get_cairo_date
from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, PageParams, decode_cursor, split_page
from sabat.vendors.models import Vendor

CUSTOMER_CURSOR_ADAPTER = TypeAdapter(tuple[bool, FiniteFloat, UUID])
AGENDA_CURSOR_ADAPTER = TypeAdapter(tuple[AwareDatetime, UUID])


def build_day_condition(day: date) -> ColumnElement[bool]:
    slot_at = col(Booking.slot_at)
    return and_(slot_at >= combine_cairo_time(day), slot_at < combine_cairo_time(day + timedelta(days=1)))


def build_upcoming_condition(now: datetime) -> ColumnElement[bool]:
    return and_(col(Booking.status).in_(ACTIVE_STATUSES), col(Booking.slot_at) > now)


def build_pending_condition(now: datetime) -> ColumnElement[bool]:
    """Match requests to confirm, and confirmed bookings that have started and have no outcome yet."""
    return or_(
        and_(Booking.status == BookingStatus.REQUESTED, Booking.slot_at > now),
        and_(Booking.status == BookingStatus.CONFIRMED, Booking.slot_at <= now),
    )


async def get_booking(
    session: AsyncSession, booking_id: UUID, access_condition: ColumnElement[bool], *, for_update: bool = False
) -> Booking:
    statement = select(Booking).where(Booking.id == booking_id, access_condition)
    booking = (await session.exec(statement.with_for_update() if for_update else statement)).first()
    if booking is None:
        raise NotFoundError(f"Booking {booking_id} not found")
    return booking


def build_summary_fields(booking: Booking, now: datetime) -> dict[str, Any]:
    """Report an expired request as cancelled, even before the job has recorded that."""
    fields = dict(BookingSummary.model_validate(booking))
    if is_expired(booking, now):
        fields |= {"status": BookingStatus.CANCELLED, "cancellation_cause": BookingCancellationCause.UNCONFIRMED}
    return fields


def build_customer_booking(booking: Booking, vendor: Vendor, now: datetime) -> CustomerBooking:
    return CustomerBooking(
        **build_summary_fields(booking, now),
        vendor=MedicalCenterOut.model_validate(vendor),
        is_upcoming=is_upcoming(booking, now),
    )


def build_staff_booking(booking: Booking, customer: User, now: datetime) -> StaffBooking:
    address = booking.address
    return StaffBooking(
        **build_summary_fields(booking, now),
        patient_name=(address and address.recipient_name) or customer.name,
        patient_phone=(address and address.recipient_phone) or customer.phone,
        can_complete=can_complete(booking, now),
    )


async def list_customer_bookings(
    session: AsyncSession, customer_id: UUID, params: PageParams, now: datetime
) -> Page[CustomerBooking]:
    """Return upcoming bookings, soonest first, and then the others, latest first."""
    is_past = ~build_upcoming_condition(now)
    seconds = cast(func.extract("epoch", col(Booking.slot_at)), Float)
    signed_seconds = case((is_past, -seconds), else_=seconds)
    sort_key = (is_past, signed_seconds, col(Booking.id))
    statement = select(Booking, Vendor, is_past, signed_seconds).join(Vendor).where(Booking.customer_id == customer_id)
    if params.cursor:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(params.cursor, CUSTOMER_CURSOR_ADAPTER))
    result = await session.exec(statement.order_by(*sort_key).limit(params.limit + 1))
    rows, next_cursor = split_page(result.all(), params.limit, lambda row: (row[2], row[3], row[0].id))
    items = [build_customer_booking(booking, vendor, now) for booking, vendor, _, _ in rows]
    return Page(items=items, next_cursor=next_cursor)


async def list_agenda(
    session: AsyncSession, vendor_id: UUID, params: AgendaParams, now: datetime
) -> Page[StaffBooking]:
    condition = build_day_condition(params.day) if params.day else build_pending_condition(now)
    sort_key = (col(Booking.slot_at), col(Booking.id))
    statement = select(Booking, User).join(User).where(Booking.vendor_id == vendor_id, condition)
    if params.cursor:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(params.cursor, AGENDA_CURSOR_ADAPTER))
    result = await session.exec(statement.order_by(*sort_key).limit(params.limit + 1))
    rows, next_cursor = split_page(result.all(), params.limit, lambda row: (row[0].slot_at, row[0].id))
    return Page(items=[build_staff_booking(booking, user, now) for booking, user in rows], next_cursor=next_cursor)


async def summarize_agenda(session: AsyncSession, schedule: SlotSchedule, now: datetime) -> AgendaOverview:
    """Count the pending bookings, and the upcoming bookings of each bookable day."""
    is_own = col(Booking.vendor_id) == schedule.vendor_id
    pending_count = (await session.exec(select(func.count()).where(is_own, build_pending_condition(now)))).one()
    times = await session.exec(select(Booking.slot_at).where(is_own, build_upcoming_condition(now)))
    counts = Counter(map(get_cairo_date, times))
    days = [
        AgendaDay(day=day, booking_count=counts[day], is_blocked=day in schedule.blocked_days)
        for day in list_bookable_days(now)
    ]
    return AgendaOverview(pending_count=pending_count, days=days)
