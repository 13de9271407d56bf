"""What a pharmacy sees of the requests that it is invited to. It never sees the customer or the other offers."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, fetch_newest_first
from sabat.orders.enums import OrderStatus
from sabat.orders.models import Order
from sabat.pharmacy.customer_views import IS_CURRENT_OFFER
from sabat.pharmacy.models import (
    PrescriptionInvitation,
    PrescriptionOffer,
    PrescriptionOfferStatus,
    PrescriptionRequest,
    PrescriptionRequestStatus,
)
from sabat.pharmacy.schemas import (
    InvitationStatus,
    PrescriptionOfferOut,
    PrescriptionSubject,
    StaffPrescriptionParams,
    StaffPrescriptionRequest,
)


def get_invitation_status(
    request: PrescriptionRequest, invitation: PrescriptionInvitation, offer: PrescriptionOffer | None, now: datetime
) -> InvitationStatus:
    if offer and offer.status is PrescriptionOfferStatus.ACCEPTED:
        return InvitationStatus.ACCEPTED
    if invitation.is_declined:
        return InvitationStatus.DECLINED
    if not request.is_open(now):
        return InvitationStatus.CLOSED
    return InvitationStatus.OFFERED if offer and offer.is_pending(now) else InvitationStatus.NEW


def describe_invitation(
    request: PrescriptionRequest,
    invitation: PrescriptionInvitation,
    offer: PrescriptionOffer | None,
    order: Order | None,
    now: datetime,
) -> StaffPrescriptionRequest:
    """`order` is set when this pharmacy's offer was accepted."""
    status = get_invitation_status(request, invitation, offer, now)
    is_order_cancelled = order is not None and order.status is OrderStatus.CANCELLED
    is_readable = status not in (InvitationStatus.DECLINED, InvitationStatus.CLOSED) and not is_order_cancelled
    return StaffPrescriptionRequest(
        id=request.id,
        status=status,
        subject=PrescriptionSubject.model_validate(request) if is_readable else PrescriptionSubject(),
        district_ar=request.dropoff.district_ar if request.dropoff else "",
        district_en=request.dropoff.district_en if request.dropoff else "",
        distance_km=float(invitation.distance_km),
        offer=PrescriptionOfferOut(**offer.model_dump() | {"status": offer.get_status(now)}) if offer else None,
        order_id=order.id if order and order.released_at else None,
        created_at=request.created_at,
        expires_at=request.expires_at,
    )


async def describe_invitations(
    session: AsyncSession, pharmacy_id: UUID, request_ids: Sequence[UUID], now: datetime
) -> list[StaffPrescriptionRequest]:
    is_own_order = and_(col(Order.id) == PrescriptionRequest.order_id, col(Order.vendor_id) == pharmacy_id)
    statement = (
        select(PrescriptionRequest, PrescriptionInvitation, PrescriptionOffer, Order)
        .join_from(PrescriptionRequest, PrescriptionInvitation)
        .outerjoin(PrescriptionOffer, IS_CURRENT_OFFER)
        .outerjoin(Order, is_own_order)
        .where(PrescriptionInvitation.pharmacy_id == pharmacy_id, col(PrescriptionRequest.id).in_(request_ids))
        .order_by(col(PrescriptionRequest.created_at).desc(), col(PrescriptionRequest.id).desc())
    )
    return [
        describe_invitation(request, invitation, offer, order, now)
        for request, invitation, offer, order in await session.exec(statement)
    ]


async def get_request(
    session: AsyncSession, pharmacy_id: UUID, request_id: UUID, now: datetime
) -> StaffPrescriptionRequest:
    requests = await describe_invitations(session, pharmacy_id, [request_id], now)
    if not requests:
        raise NotFoundError(f"Prescription request {request_id} not found")
    return requests[0]


async def list_requests(
    session: AsyncSession, pharmacy_id: UUID, params: StaffPrescriptionParams, now: datetime
) -> Page[StaffPrescriptionRequest]:
    is_open = and_(
        col(PrescriptionRequest.status) == PrescriptionRequestStatus.OPEN,
        col(PrescriptionRequest.expires_at) > now,
        ~col(PrescriptionInvitation.is_declined),
    )
    statement = (
        select(PrescriptionRequest)
        .join(PrescriptionInvitation)
        .where(PrescriptionInvitation.pharmacy_id == pharmacy_id, is_open if params.is_open else ~is_open)
    )
    requests, next_cursor = await fetch_newest_first(session, PrescriptionRequest, statement, params)
    items = await describe_invitations(session, pharmacy_id, [request.id for request in requests], now)
    return Page(items=items, next_cursor=next_cursor)
