"""Opens and closes prescription requests."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_active_user
from sabat.addresses.service import get_own_address
from sabat.core.errors import NotFoundError
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.integrations.road_router import RoadRouter
from sabat.media.models import ImagePurpose
from sabat.media.service import require_own_images
from sabat.orders.snapshots import OrderStop
from sabat.pharmacy.errors import NoPharmacyAvailableError, PrescriptionRequestClosedError
from sabat.pharmacy.invitations import notify_pharmacies, publish_request_change, select_pharmacies
from sabat.pharmacy.models import (
    PrescriptionInvitation,
    PrescriptionOffer,
    PrescriptionOfferStatus,
    PrescriptionRequest,
    PrescriptionRequestStatus,
)
from sabat.pharmacy.schemas import PrescriptionRequestInput

REQUEST_LIFETIME = timedelta(hours=2)
REQUEST_LIMIT = RateLimit("prescription_request", 10, timedelta(hours=1))


async def create_request(
    session: AsyncSession,
    request_id: UUID,
    body: PrescriptionRequestInput,
    customer_id: UUID,
    road_router: RoadRouter,
    now: datetime,
) -> None:
    customer = await lock_active_user(session, customer_id)
    await consume_rate_limit(session, REQUEST_LIMIT, customer_id, now)
    await require_own_images(session, body.image_ids, customer_id, ImagePurpose.PRESCRIPTION)
    dropoff = OrderStop.from_address(await get_own_address(session, customer_id, body.address_id), customer)
    pharmacies = await select_pharmacies(session, dropoff, body.vendor_id, now)
    if not pharmacies:
        raise NoPharmacyAvailableError(f"No open pharmacy delivers to address {body.address_id}")

    request = PrescriptionRequest(
        id=request_id,
        customer_id=customer_id,
        image_ids=list(dict.fromkeys(body.image_ids)),
        medicine_names=body.medicine_names,
        barcode=body.barcode,
        note=body.note,
        dropoff=dropoff,
        created_at=now,
        expires_at=now + REQUEST_LIFETIME,
    )
    session.add(request)
    await session.flush()
    session.add_all(
        PrescriptionInvitation(request_id=request_id, pharmacy_id=pharmacy.id, distance_km=distance.distance_km)
        for pharmacy, distance in zip(pharmacies, road_router.measure_distances(pharmacies, dropoff), strict=True)
    )
    await notify_pharmacies(session, request, now)
    await publish_request_change(session, request)


async def lock_request(session: AsyncSession, request_id: UUID, *conditions: bool) -> PrescriptionRequest:
    """Lock the request if it meets `conditions`, which say whose request it must be."""
    statement = select(PrescriptionRequest).where(PrescriptionRequest.id == request_id, *conditions).with_for_update()
    request = (await session.exec(statement.execution_options(populate_existing=True))).first()
    if request is None:
        raise NotFoundError(f"Prescription request {request_id} not found")
    return request


def require_open(request: PrescriptionRequest, now: datetime) -> None:
    if not request.is_open(now):
        raise PrescriptionRequestClosedError(f"Prescription request {request.id} is not open")


async def close_request(session: AsyncSession, request: PrescriptionRequest, status: PrescriptionRequestStatus) -> None:
    """Give a locked request its final status, and expire its pending offers."""
    request.status = status
    await session.exec(
        update(PrescriptionOffer)
        .where(col(PrescriptionOffer.request_id) == request.id)
        .where(col(PrescriptionOffer.status) == PrescriptionOfferStatus.PENDING)
        .values(status=PrescriptionOfferStatus.EXPIRED)
    )
    await publish_request_change(session, request)


async def cancel_request(session: AsyncSession, request: PrescriptionRequest, now: datetime) -> None:
    if request.status is not PrescriptionRequestStatus.CANCELLED:
        require_open(request, now)
        await close_request(session, request, PrescriptionRequestStatus.CANCELLED)
