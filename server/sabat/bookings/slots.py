"""Slot rows and their seat counts."""

from datetime import datetime, timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import and_, col, delete, func, literal, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.bookings.errors import SlotUnavailableError
from sabat.bookings.models import Slot, SlotSchedule
from sabat.bookings.schemas import FreeSlotDay
from sabat.bookings.slot_times import calculate_slot_times
from sabat.core.clock import get_cairo_date

# The least time that a vendor has to confirm a request.
MIN_BOOKING_NOTICE = timedelta(minutes=30)


def build_free_slot_condition(now: datetime) -> ColumnElement[bool]:
    return and_(col(Slot.starts_at) >= now + MIN_BOOKING_NOTICE, col(Slot.booked_count) < Slot.capacity)


async def list_free_slot_days(session: AsyncSession, vendor_id: UUID, now: datetime) -> list[FreeSlotDay]:
    statement = select(Slot.starts_at).where(Slot.vendor_id == vendor_id, build_free_slot_condition(now))
    times = await session.exec(statement.order_by(col(Slot.starts_at)))
    return [FreeSlotDay(day=day, times=list(day_times)) for day, day_times in groupby(times, get_cairo_date)]


async def reserve_seat(session: AsyncSession, vendor_id: UUID, starts_at: datetime, now: datetime) -> None:
    # The shared lock makes a concurrent day block either see this booking or remove the slot first.
    await session.get(SlotSchedule, vendor_id, with_for_update={"read": True})
    result = await session.exec(
        update(Slot)
        .where(col(Slot.vendor_id) == vendor_id, col(Slot.starts_at) == starts_at, build_free_slot_condition(now))
        .values(booked_count=Slot.booked_count + 1)
    )
    if result.rowcount == 0:
        raise SlotUnavailableError(f"Vendor {vendor_id} has no free slot at {starts_at.isoformat()}")


async def release_seat(session: AsyncSession, vendor_id: UUID, starts_at: datetime) -> None:
    await session.exec(
        update(Slot)
        .where(col(Slot.vendor_id) == vendor_id, col(Slot.starts_at) == starts_at)
        .values(booked_count=Slot.booked_count - 1, excess_count=func.greatest(Slot.excess_count - 1, 0))
    )


async def regenerate_slots(session: AsyncSession, schedule: SlotSchedule, now: datetime) -> None:
    """Make the slots match `schedule`, which the caller has locked. Bookings that no longer fit keep their seats."""
    is_own = col(Slot.vendor_id) == schedule.vendor_id
    await session.exec(select(Slot.starts_at).where(is_own).order_by(col(Slot.starts_at)).with_for_update())
    await session.exec(delete(Slot).where(is_own, (col(Slot.booked_count) == 0) | (col(Slot.starts_at) <= now)))
    await session.exec(update(Slot).where(is_own).values(capacity=0, excess_count=Slot.booked_count))

    times = literal(calculate_slot_times(schedule, now), ARRAY(DateTime(timezone=True)))
    rows = select(literal(schedule.vendor_id), func.unnest(times), literal(schedule.capacity))
    excess_count = func.greatest(Slot.booked_count - schedule.capacity, 0)
    await session.exec(
        insert(Slot)
        .from_select(["vendor_id", "starts_at", "capacity"], rows)
        .on_conflict_do_update(
            constraint="pk_slots", set_={"capacity": schedule.capacity, "excess_count": excess_count}
        )
    )

    today = get_cairo_date(now)
    schedule.generated_on = today
    schedule.blocked_days = [day for day in schedule.blocked_days if day >= today]
