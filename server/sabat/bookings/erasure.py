from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.bookings.models import Booking
from sabat.bookings.transitions import cancel_as_customer, is_upcoming


async def erase_personal_data(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Cancel the user's upcoming bookings, and erase the free text, address and photo reference of every booking."""
    statement = select(Booking).where(Booking.customer_id == user_id).order_by(col(Booking.slot_at), col(Booking.id))
    for booking in (await session.exec(statement.with_for_update())).all():
        if is_upcoming(booking, now):
            await cancel_as_customer(session, booking, now)
        booking.symptoms = booking.notes = booking.cancellation_reason = ""
        booking.address = None
        booking.image_id = None
    await session.flush()
