"""Status changes. The caller locks the booking. Repeating a transition changes nothing."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.bookings import messages
from sabat.bookings.errors import BookingTransitionError
from sabat.bookings.models import ACTIVE_STATUSES, Booking, BookingCancellationCause, BookingStatus
from sabat.bookings.slots import release_seat
from sabat.core.clock import get_cairo_date
from sabat.core.events import Topic, publish_event
from sabat.notifications.models import NotificationTarget
from sabat.notifications.service import NotificationMessage, notify_users
from sabat.vendors.service import list_staff_user_ids

CANCELLATION_MESSAGES = {
    BookingCancellationCause.CUSTOMER: messages.CANCELLED_BY_CUSTOMER,
    BookingCancellationCause.VENDOR: messages.CANCELLED_BY_VENDOR,
    BookingCancellationCause.UNCONFIRMED: messages.CANCELLED_UNCONFIRMED,
}


def is_expired(booking: Booking, now: datetime) -> bool:
    return booking.status is BookingStatus.REQUESTED and booking.slot_at <= now


def is_upcoming(booking: Booking, now: datetime) -> bool:
    return booking.status in ACTIVE_STATUSES and booking.slot_at > now


def can_complete(booking: Booking, now: datetime) -> bool:
    """Patients arrive early, so completion is allowed from the start of the slot's day."""
    return booking.status is BookingStatus.CONFIRMED and get_cairo_date(booking.slot_at) <= get_cairo_date(now)


def require_transition(is_allowed: bool, booking: Booking, status: BookingStatus) -> None:
    if not is_allowed:
        raise BookingTransitionError(
            f"Booking {booking.id} with status {booking.status} and slot_at {booking.slot_at} cannot become {status}"
        )


async def publish_change(
    session: AsyncSession, booking: Booking, message: NotificationMessage | None, now: datetime
) -> None:
    """Refresh both parties' screens, and send `message` to the party whose screen it targets."""
    staff_ids = await list_staff_user_ids(session, booking.vendor_id)
    await publish_event(session, [booking.customer_id, *staff_ids], Topic.BOOKINGS, record_id=booking.id)
    if message is None:
        return
    message = messages.format_slot_message(message, booking.slot_at)
    if message.target is NotificationTarget.VENDOR_BOOKING:
        await notify_users(session, staff_ids, message, now, target_id=booking.id, vendor_id=booking.vendor_id)
    else:
        await notify_users(session, [booking.customer_id], message, now, target_id=booking.id)


async def confirm_booking(session: AsyncSession, booking: Booking, now: datetime) -> None:
    if booking.status is BookingStatus.CONFIRMED:
        return
    require_transition(is_upcoming(booking, now), booking, BookingStatus.CONFIRMED)
    booking.status = BookingStatus.CONFIRMED
    await publish_change(session, booking, messages.BOOKING_CONFIRMED, now)


async def complete_booking(session: AsyncSession, booking: Booking, now: datetime) -> None:
    if booking.status is BookingStatus.DONE:
        return
    require_transition(can_complete(booking, now), booking, BookingStatus.DONE)
    booking.status = BookingStatus.DONE
    await publish_change(session, booking, None, now)


async def cancel_as_customer(session: AsyncSession, booking: Booking, now: datetime) -> None:
    if booking.status is BookingStatus.CANCELLED or is_expired(booking, now):
        return
    require_transition(is_upcoming(booking, now), booking, BookingStatus.CANCELLED)
    await apply_cancellation(session, booking, BookingCancellationCause.CUSTOMER, now)


async def cancel_as_vendor(session: AsyncSession, booking: Booking, reason: str, now: datetime) -> None:
    """A vendor can also cancel after the slot, which records a patient who did not come."""
    if booking.status is BookingStatus.CANCELLED or is_expired(booking, now):
        return
    require_transition(booking.status in ACTIVE_STATUSES, booking, BookingStatus.CANCELLED)
    booking.cancellation_reason = reason
    await apply_cancellation(session, booking, BookingCancellationCause.VENDOR, now)


async def apply_cancellation(
    session: AsyncSession, booking: Booking, cause: BookingCancellationCause, now: datetime
) -> None:
    booking.status = BookingStatus.CANCELLED
    booking.cancellation_cause = cause
    await release_seat(session, booking.vendor_id, booking.slot_at)
    await publish_change(session, booking, CANCELLATION_MESSAGES[cause], now)
