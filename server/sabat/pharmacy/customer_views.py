"""What a customer sees of their requests."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import and_, col, func, select, union_all
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, PageParams, fetch_newest_first
from sabat.core.types import ApprovalStatus
from sabat.orders.models import Order
from sabat.orders.snapshots import OrderVendor
from sabat.pharmacy.models import (
    LineAvailability,
    PrescriptionInvitation,
    PrescriptionOffer,
    PrescriptionOfferStatus,
    PrescriptionRequest,
    PrescriptionRequestStatus,
)
from sabat.pharmacy.schemas import PrescriptionRequestOut, ReceivedOffer
from sabat.vendors.delivery_terms import calculate_delivery_fee
from sabat.vendors.models import Vendor

MAX_EARLIER_IMAGE_COUNT = 12
ACTIVE_OFFER_STATUSES = (PrescriptionOfferStatus.PENDING, PrescriptionOfferStatus.ACCEPTED)

IS_CURRENT_OFFER = and_(
    col(PrescriptionOffer.request_id) == PrescriptionInvitation.request_id,
    col(PrescriptionOffer.pharmacy_id) == PrescriptionInvitation.pharmacy_id,
    col(PrescriptionOffer.is_current),
)

type Answer = tuple[PrescriptionInvitation, Vendor, PrescriptionOffer | None]


def describe_offer(offer: PrescriptionOffer, pharmacy: Vendor, distance_km: Decimal, now: datetime) -> ReceivedOffer:
    line_counts = Counter(line.availability for line in offer.lines)
    is_withdrawn = offer.is_pending(now) and pharmacy.status is not ApprovalStatus.APPROVED
    return ReceivedOffer(
        **offer.model_dump(exclude={"status"}),
        status=PrescriptionOfferStatus.WITHDRAWN if is_withdrawn else offer.get_status(now),
        pharmacy=OrderVendor.model_validate(pharmacy),
        distance_km=float(distance_km),
        delivery_fee=calculate_delivery_fee(distance_km),
        missing_count=line_counts[LineAvailability.UNAVAILABLE],
        alternative_count=line_counts[LineAvailability.ALTERNATIVE],
    )


def get_offer_rank(offer: ReceivedOffer) -> tuple[bool, int, int, Decimal, UUID]:
    is_closed = offer.status not in ACTIVE_OFFER_STATUSES
    return is_closed, offer.missing_count, offer.alternative_count, offer.total + offer.delivery_fee, offer.id


def get_request_status(
    request: PrescriptionRequest, offers: list[ReceivedOffer], now: datetime
) -> PrescriptionRequestStatus:
    if request.status is not PrescriptionRequestStatus.OPEN:
        return request.status
    if not request.is_open(now):
        return PrescriptionRequestStatus.EXPIRED
    has_pending_offer = any(offer.status is PrescriptionOfferStatus.PENDING for offer in offers)
    return PrescriptionRequestStatus.OFFERED if has_pending_offer else PrescriptionRequestStatus.OPEN


def describe_request(request: PrescriptionRequest, answers: list[Answer], now: datetime) -> PrescriptionRequestOut:
    offers = [
        describe_offer(offer, pharmacy, invitation.distance_km, now) for invitation, pharmacy, offer in answers if offer
    ]
    return PrescriptionRequestOut(
        **request.model_dump(exclude={"status"}),
        status=get_request_status(request, offers, now),
        invited_count=len(answers),
        declined_count=sum(invitation.is_declined for invitation, _, _ in answers),
        offers=sorted(offers, key=get_offer_rank),
    )


async def describe_requests(
    session: AsyncSession, requests: Sequence[PrescriptionRequest], now: datetime
) -> list[PrescriptionRequestOut]:
    statement = (
        select(PrescriptionInvitation, Vendor, PrescriptionOffer)
        .join_from(PrescriptionInvitation, Vendor)
        .outerjoin(PrescriptionOffer, IS_CURRENT_OFFER)
        .where(col(PrescriptionInvitation.request_id).in_([request.id for request in requests]))
    )
    answers: dict[UUID, list[Answer]] = defaultdict(list)
    for invitation, pharmacy, offer in await session.exec(statement):
        answers[invitation.request_id].append((invitation, pharmacy, offer))
    return [describe_request(request, answers[request.id], now) for request in requests]


async def get_request(
    session: AsyncSession, customer_id: UUID, request_id: UUID, now: datetime
) -> PrescriptionRequestOut:
    request = await session.get(PrescriptionRequest, request_id)
    if request is None or request.customer_id != customer_id:
        raise NotFoundError(f"Prescription request {request_id} not found")
    [described] = await describe_requests(session, [request], now)
    return described


async def list_requests(
    session: AsyncSession, customer_id: UUID, params: PageParams, now: datetime
) -> Page[PrescriptionRequestOut]:
    statement = select(PrescriptionRequest).where(PrescriptionRequest.customer_id == customer_id)
    requests, next_cursor = await fetch_newest_first(session, PrescriptionRequest, statement, params)
    return Page(items=await describe_requests(session, requests, now), next_cursor=next_cursor)


async def list_earlier_image_ids(session: AsyncSession, customer_id: UUID) -> list[UUID]:
    """Return the photos that the customer sent with requests and orders, most recently used first."""
    uses = union_all(
        select(
            func.jsonb_array_elements_text(PrescriptionRequest.image_ids).label("id"), PrescriptionRequest.created_at
        ).where(PrescriptionRequest.customer_id == customer_id),
        select(func.jsonb_array_elements_text(Order.prescription_image_ids), Order.created_at).where(
            Order.customer_id == customer_id
        ),
    ).subquery()
    statement = select(uses.c.id).group_by(uses.c.id).order_by(func.max(uses.c.created_at).desc(), uses.c.id)
    return [UUID(image_id) for image_id in await session.exec(statement.limit(MAX_EARLIER_IMAGE_COUNT))]
