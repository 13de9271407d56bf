from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_active_user
from sabat.addresses.service import get_own_address
from sabat.bookings import messages
from sabat.bookings.errors import (
    BookingsPausedError,
    HomeVisitOutOfRangeError,
    HomeVisitUnavailableError,
    ServicePriceChangedError,
    SymptomsRequiredError,
)
from sabat.bookings.models import Booking, BookingKind, MedicalService, VisitAddress
from sabat.bookings.schemas import BookingInput
from sabat.bookings.slots import reserve_seat
from sabat.bookings.transitions import publish_change
from sabat.core.errors import NotFoundError
from sabat.core.idempotency import claim_idempotency_key
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.media.models import ImagePurpose
from sabat.media.service import require_own_images
from sabat.vendors.service import get_approved_vendor, is_in_range

# A booking needs no payment, so this stops one account from filling a vendor's slots.
BOOKING_LIMIT = RateLimit("booking", 20, timedelta(days=1))


async def create_booking(
    session: AsyncSession, customer_id: UUID, request: BookingInput, idempotency_key: str, now: datetime
) -> Booking:
    claim = await claim_idempotency_key(session, customer_id, idempotency_key, request, now)
    if claim.is_replay:
        return await session.get_one(Booking, claim.resource_id)

    await lock_active_user(session, customer_id)
    await consume_rate_limit(session, BOOKING_LIMIT, customer_id, now)
    service = await get_requested_service(session, request)
    vendor = await get_approved_vendor(session, service.vendor_id)
    if vendor.is_paused:
        raise BookingsPausedError(f"Vendor {vendor.id} is paused")
    address = await get_own_address(session, customer_id, request.address_id) if request.address_id else None
    if address and not is_in_range(vendor, address):
        raise HomeVisitOutOfRangeError(f"Address {address.id} is more than {vendor.radius_km} km from the vendor")
    await require_own_images(session, [request.image_id], customer_id, ImagePurpose.BOOKING)
    await reserve_seat(session, vendor.id, request.slot_at, now)

    booking = Booking(
        **service.model_dump(include={"vendor_id", "kind", "specialty", "name_ar", "name_en", "price_egp"}),
        **request.model_dump(include={"slot_at", "notes", "symptoms", "image_id"}),
        id=claim.resource_id,
        customer_id=customer_id,
        at_home=address is not None,
        address=VisitAddress.model_validate(address) if address else None,
        created_at=now,
    )
    session.add(booking)
    await publish_change(session, booking, messages.BOOKING_REQUESTED, now)
    return booking


async def get_requested_service(session: AsyncSession, request: BookingInput) -> MedicalService:
    """Return the service, if its price and terms agree with `request`."""
    service = await session.get(MedicalService, request.service_id)
    if service is None:
        raise NotFoundError(f"Service {request.service_id} not found")
    if service.price_egp != request.expected_price_egp:
        raise ServicePriceChangedError(f"price_egp is {service.price_egp}, not {request.expected_price_egp}")
    if request.address_id and not service.has_home_visit:
        raise HomeVisitUnavailableError(f"Service {service.id} has no home visit")
    if service.kind is BookingKind.CONSULTATION and not request.symptoms:
        raise SymptomsRequiredError(
            "symptoms is required for a consultation", fields=[{"field": "symptoms", "rule": "missing", "limit": None}]
        )
    return service
