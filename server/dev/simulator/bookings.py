from datetime import timedelta

from sqlmodel import col, select

from dev.demo.vendors import select_simulated_vendor_ids
from sabat.bookings.models import Booking, BookingStatus
from sabat.bookings.transitions import confirm_booking
from sabat.runtime import Runtime

CONFIRMATION_DELAY = timedelta(seconds=5)


async def confirm_bookings(runtime: Runtime) -> None:
    now = runtime.clock.now()
    statement = select(Booking).where(
        Booking.status == BookingStatus.REQUESTED,
        Booking.slot_at > now,
        Booking.created_at <= now - CONFIRMATION_DELAY,
        col(Booking.vendor_id).in_(select_simulated_vendor_ids()),
    )
    async with runtime.database.begin() as session:
        for booking in (await session.exec(statement.with_for_update(skip_locked=True))).all():
            await confirm_booking(session, booking, now)
