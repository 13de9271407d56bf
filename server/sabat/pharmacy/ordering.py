"""Turns an offer into an order, and back when the order is never paid for."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_user
from sabat.core.errors import NotFoundError
from sabat.integrations.road_router import RoadRouter
from sabat.orders.drafts import OrderDraft
from sabat.orders.enums import OrderType
from sabat.orders.models import Order
from sabat.orders.snapshots import OrderLine
from sabat.pharmacy import messages
from sabat.pharmacy.errors import PrescriptionOfferClosedError
from sabat.pharmacy.invitations import notify_customer, notify_pharmacies, publish_request_change
from sabat.pharmacy.models import (
    LineAvailability,
    PrescriptionOffer,
    PrescriptionOfferLine,
    PrescriptionOfferStatus,
    PrescriptionRequest,
    PrescriptionRequestStatus,
)
from sabat.pharmacy.requests import close_request, lock_request, require_open
from sabat.vendors.service import get_approved_vendor


def require_acceptable(request: PrescriptionRequest, offer: PrescriptionOffer, now: datetime) -> None:
    require_open(request, now)
    if not offer.is_pending(now):
        raise PrescriptionOfferClosedError(f"Prescription offer {offer.id} has status {offer.get_status(now)}")


def build_order_line(line: PrescriptionOfferLine, request: PrescriptionRequest) -> OrderLine:
    return OrderLine(
        **line.model_dump(include=set(OrderLine.model_fields) - {"requires_prescription"}),
        ordered_quantity=line.quantity,
        # Checkout asks for a photo only when the request has none.
        requires_prescription=line.requires_prescription and not request.image_ids,
    )


async def build_offer_draft(
    session: AsyncSession, offer_id: UUID, customer_id: UUID, road_router: RoadRouter, now: datetime
) -> OrderDraft:
    statement = (
        select(PrescriptionOffer, PrescriptionRequest)
        .join(PrescriptionRequest)
        .where(PrescriptionOffer.id == offer_id, PrescriptionRequest.customer_id == customer_id)
    )
    offer, request = (await session.exec(statement)).first() or (None, None)
    if offer is None or request is None or request.dropoff is None:
        raise NotFoundError(f"Prescription offer {offer_id} not found")
    require_acceptable(request, offer, now)
    pharmacy = await get_approved_vendor(session, offer.pharmacy_id)
    supplied_lines = [line for line in offer.lines if line.availability is not LineAvailability.UNAVAILABLE]
    lines = [build_order_line(line, request) for line in supplied_lines]
    return OrderDraft.from_vendor_lines(OrderType.PRESCRIPTION, pharmacy, lines, request.dropoff, road_router)


async def accept_offer(session: AsyncSession, order: Order, offer_id: UUID, now: datetime) -> None:
    offer = await session.get_one(PrescriptionOffer, offer_id)
    request = await lock_request(session, offer.request_id)
    # The pharmacy can withdraw the offer between the draft and the lock.
    await session.refresh(offer)
    require_acceptable(request, offer, now)
    offer.status = PrescriptionOfferStatus.ACCEPTED
    order.prescription_image_ids = request.image_ids or order.prescription_image_ids
    request.order_id = order.id
    await close_request(session, request, PrescriptionRequestStatus.ACCEPTED)


async def reopen_request(session: AsyncSession, order: Order, now: datetime) -> None:
    """Undo the acceptance of an unpaid order. The other offers stay expired, and their pharmacies are asked again."""
    if order.type is not OrderType.PRESCRIPTION:
        return
    await lock_user(session, order.customer_id)
    statement = (
        select(PrescriptionOffer, PrescriptionRequest)
        .join(PrescriptionRequest)
        .where(PrescriptionRequest.order_id == order.id, PrescriptionOffer.status == PrescriptionOfferStatus.ACCEPTED)
    )
    offer, request = (await session.exec(statement.with_for_update())).one()
    request.order_id = None
    if request.expires_at <= now:
        offer.status = PrescriptionOfferStatus.EXPIRED
        await close_request(session, request, PrescriptionRequestStatus.EXPIRED)
        return
    offer.status = PrescriptionOfferStatus.PENDING
    request.status = PrescriptionRequestStatus.OPEN
    await notify_customer(session, request, messages.REQUEST_REOPENED, now)
    await notify_pharmacies(session, request, now)
    await publish_request_change(session, request)
