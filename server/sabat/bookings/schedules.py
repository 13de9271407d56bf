"""A vendor's weekly pattern and blocked days."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.bookings.errors import DayHasBookingsError, OverlappingSlotHoursError
from sabat.bookings.models import Booking, BookingCancellationCause, Slot, SlotSchedule
from sabat.bookings.queries import build_day_condition, build_upcoming_condition
from sabat.bookings.schemas import SlotScheduleInput, SlotScheduleOut
from sabat.bookings.slot_times import BOOKABLE_DAY_COUNT, list_bookable_days
from sabat.bookings.slots import build_free_slot_condition, regenerate_slots
from sabat.bookings.transitions import apply_cancellation
from sabat.core.clock import get_cairo_date
from sabat.core.errors import InvalidInputError
from sabat.vendors.intervals import has_overlap


async def get_schedule(session: AsyncSession, vendor_id: UUID, now: datetime) -> SlotSchedule:
    schedule = await session.get(SlotSchedule, vendor_id)
    return schedule or SlotSchedule(vendor_id=vendor_id, generated_on=get_cairo_date(now))


async def lock_schedule(session: AsyncSession, vendor_id: UUID, now: datetime) -> SlotSchedule:
    empty_schedule = SlotSchedule(vendor_id=vendor_id, generated_on=get_cairo_date(now))
    await session.exec(insert(SlotSchedule).values(empty_schedule.model_dump()).on_conflict_do_nothing())
    return await session.get_one(SlotSchedule, vendor_id, with_for_update=True, populate_existing=True)


async def describe_schedule(session: AsyncSession, vendor_id: UUID, now: datetime) -> SlotScheduleOut:
    schedule = await get_schedule(session, vendor_id, now)
    counts = select(func.count().filter(build_free_slot_condition(now)), func.coalesce(func.sum(Slot.excess_count), 0))
    result = await session.exec(counts.where(Slot.vendor_id == vendor_id, Slot.starts_at > now))
    free_slot_count, excess_booking_count = result.one()
    return SlotScheduleOut(
        **schedule.model_dump(), free_slot_count=free_slot_count, excess_booking_count=excess_booking_count
    )


async def save_schedule(session: AsyncSession, vendor_id: UUID, pattern: SlotScheduleInput, now: datetime) -> None:
    if has_overlap(pattern.hours):
        raise OverlappingSlotHoursError("hours must not contain overlapping intervals")
    schedule = await lock_schedule(session, vendor_id, now)
    schedule.sqlmodel_update(dict(pattern))
    await regenerate_slots(session, schedule, now)


async def block_day(
    session: AsyncSession, vendor_id: UUID, day: date, expected_booking_count: int, now: datetime
) -> None:
    """Remove the day's slots and cancel its upcoming bookings, if there are at most `expected_booking_count`."""
    if day not in list_bookable_days(now):
        raise InvalidInputError(f"day must be within the next {BOOKABLE_DAY_COUNT} days, got {day}")
    schedule = await lock_schedule(session, vendor_id, now)
    statement = select(Booking).where(
        Booking.vendor_id == vendor_id, build_day_condition(day), build_upcoming_condition(now)
    )
    bookings = (await session.exec(statement.order_by(col(Booking.slot_at), col(Booking.id)).with_for_update())).all()
    if len(bookings) > expected_booking_count:
        raise DayHasBookingsError(
            f"{day} has {len(bookings)} bookings, but expected_booking_count is {expected_booking_count}",
            booking_count=len(bookings),
        )
    for booking in bookings:
        await apply_cancellation(session, booking, BookingCancellationCause.VENDOR, now)
    schedule.blocked_days = sorted({*schedule.blocked_days, day})
    await regenerate_slots(session, schedule, now)


async def unblock_day(session: AsyncSession, vendor_id: UUID, day: date, now: datetime) -> None:
    schedule = await lock_schedule(session, vendor_id, now)
    schedule.blocked_days = sorted(set(schedule.blocked_days) - {day})
    await regenerate_slots(session, schedule, now)
