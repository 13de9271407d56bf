from datetime import timedelta

from sqlmodel import col, select

from dev.demo.accounts import DEMO_SIGN_INS
from sabat.accounts.models import User
from sabat.bookings.models import Booking, BookingStatus
from sabat.bookings.transitions import confirm_booking
from sabat.runtime import Runtime
from sabat.vendors.models import Vendor

CONFIRMATION_DELAY = timedelta(seconds=5)


async def confirm_bookings(runtime: Runtime) -> None:
    """Confirm the requests to every vendor that no demo sign-in owns."""
    now = runtime.clock.now()
    simulated_vendor_ids = select(Vendor.id).join(User).where(col(User.phone).not_in(DEMO_SIGN_INS.values()))
    statement = select(Booking).where(
        Booking.status == BookingStatus.REQUESTED,
        Booking.slot_at > now,
        Booking.created_at <= now - CONFIRMATION_DELAY,
        col(Booking.vendor_id).in_(simulated_vendor_ids),
    )
    async with runtime.database.begin() as session:
        for booking in (await session.exec(statement.with_for_update(skip_locked=True))).all():
            await confirm_booking(session, booking, now)
