from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.bookings import messages
from sabat.bookings.models import Booking, BookingCancellationCause, BookingStatus, SlotSchedule
from sabat.bookings.queries import build_upcoming_condition
from sabat.bookings.slots import regenerate_slots
from sabat.bookings.transitions import apply_cancellation, publish_change
from sabat.core.clock import get_cairo_date
from sabat.core.types import ApprovalStatus
from sabat.runtime import Job, repeat_step
from sabat.vendors.models import Vendor

REMINDER_LEAD_TIME = timedelta(hours=2)
JOB_INTERVAL = timedelta(seconds=30)


async def lock_next_booking(session: AsyncSession, *conditions: ColumnElement[bool]) -> Booking | None:
    return (await session.exec(select(Booking).where(*conditions).limit(1).with_for_update(skip_locked=True))).first()


async def expire_request(session: AsyncSession, now: datetime) -> bool:
    is_requested = col(Booking.status) == BookingStatus.REQUESTED
    if booking := await lock_next_booking(session, is_requested, col(Booking.slot_at) <= now):
        await apply_cancellation(session, booking, BookingCancellationCause.UNCONFIRMED, now)
    return booking is not None


async def cancel_inactive_vendor_booking(session: AsyncSession, now: datetime) -> bool:
    has_inactive_vendor = col(Booking.vendor_id).in_(select(Vendor.id).where(Vendor.status != ApprovalStatus.APPROVED))
    if booking := await lock_next_booking(session, build_upcoming_condition(now), has_inactive_vendor):
        await apply_cancellation(session, booking, BookingCancellationCause.VENDOR, now)
    return booking is not None


async def send_reminder(session: AsyncSession, now: datetime) -> bool:
    is_confirmed = col(Booking.status) == BookingStatus.CONFIRMED
    is_due = col(Booking.slot_at).between(now, now + REMINDER_LEAD_TIME)
    if booking := await lock_next_booking(session, is_confirmed, is_due, ~col(Booking.is_reminder_sent)):
        booking.is_reminder_sent = True
        await publish_change(session, booking, messages.BOOKING_REMINDER, now)
    return booking is not None


async def extend_schedule(session: AsyncSession, now: datetime) -> bool:
    statement = select(SlotSchedule).where(SlotSchedule.generated_on < get_cairo_date(now))
    if schedule := (await session.exec(statement.limit(1).with_for_update(skip_locked=True))).first():
        await regenerate_slots(session, schedule, now)
    return schedule is not None


JOBS = [
    Job(partial(repeat_step, step), JOB_INTERVAL)
    for step in (expire_request, cancel_inactive_vendor_booking, send_reminder, extend_schedule)
]
