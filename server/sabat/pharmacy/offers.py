"""Answers to a request. Each function takes a request that the caller has locked."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.catalog.models import Product
from sabat.core.errors import NotFoundError
from sabat.core.money import ZERO
from sabat.pharmacy import messages
from sabat.pharmacy.errors import EmptyOfferError
from sabat.pharmacy.invitations import list_undeclined_pharmacy_ids, notify_customer, publish_request_change
from sabat.pharmacy.models import (
    PrescriptionInvitation,
    PrescriptionOffer,
    PrescriptionOfferLine,
    PrescriptionOfferStatus,
    PrescriptionRequest,
)
from sabat.pharmacy.requests import require_open
from sabat.pharmacy.schemas import PrescriptionOfferInput, PrescriptionOfferLineInput
from sabat.vendors.models import Vendor


async def get_invitation(session: AsyncSession, request_id: UUID, pharmacy_id: UUID) -> PrescriptionInvitation:
    invitation = await session.get(PrescriptionInvitation, (request_id, pharmacy_id))
    if invitation is None:
        raise NotFoundError(f"Prescription request {request_id} not found")
    return invitation


async def find_current_offer(session: AsyncSession, request_id: UUID, pharmacy_id: UUID) -> PrescriptionOffer | None:
    statement = select(PrescriptionOffer).where(
        PrescriptionOffer.request_id == request_id,
        PrescriptionOffer.pharmacy_id == pharmacy_id,
        PrescriptionOffer.is_current,
    )
    return (await session.exec(statement)).first()


def build_offer_line(line: PrescriptionOfferLineInput, product: Product | None) -> PrescriptionOfferLine:
    """`product` is None for a typed name, and for a product that was deleted or belongs to another vendor."""
    return PrescriptionOfferLine(
        availability=line.availability,
        product_id=product.id if product else None,
        name_ar=product.name_ar if product else line.name,
        name_en=product.name_en if product else line.name,
        alternative_to=line.alternative_to,
        sale_unit=line.sale_unit,
        quantity=line.quantity,
        unit_price=line.unit_price or ZERO,
        illustration=product.illustration if product else None,
        image_id=product.image_id if product else None,
        requires_prescription=product.requires_prescription if product else False,
    )


async def send_offer(
    session: AsyncSession, request: PrescriptionRequest, pharmacy: Vendor, body: PrescriptionOfferInput, now: datetime
) -> None:
    """Send an offer, which replaces the pharmacy's previous one."""
    invitation = await get_invitation(session, request.id, pharmacy.id)
    require_open(request, now)
    is_listed = col(Product.id).in_([line.product_id for line in body.lines])
    statement = select(Product).where(Product.vendor_id == pharmacy.id, is_listed)
    products: dict[UUID | None, Product] = {product.id: product for product in await session.exec(statement)}
    lines = [build_offer_line(line, products.get(line.product_id)) for line in body.lines]
    total = sum((line.unit_price * line.quantity for line in lines), ZERO)
    if not total:
        raise EmptyOfferError("lines must have at least one line that is not unavailable")

    invitation.is_declined = False
    if previous := await find_current_offer(session, request.id, pharmacy.id):
        end_offer(previous, PrescriptionOfferStatus.WITHDRAWN)
        previous.is_current = False
        await session.flush()
    session.add(
        PrescriptionOffer(
            request_id=request.id,
            pharmacy_id=pharmacy.id,
            lines=lines,
            total=total,
            note=body.note,
            created_at=now,
            valid_until=min(now + timedelta(minutes=body.validity_minutes), request.expires_at),
        )
    )
    message = messages.OFFER_RECEIVED.format(pharmacy_ar=pharmacy.name_ar, pharmacy_en=pharmacy.name_en)
    await notify_customer(session, request, message, now)
    await publish_request_change(session, request)


def end_offer(offer: PrescriptionOffer, status: PrescriptionOfferStatus) -> None:
    if offer.status is PrescriptionOfferStatus.PENDING:
        offer.status = status


async def withdraw_offer(session: AsyncSession, request: PrescriptionRequest, pharmacy_id: UUID, now: datetime) -> None:
    require_open(request, now)
    if offer := await find_current_offer(session, request.id, pharmacy_id):
        end_offer(offer, PrescriptionOfferStatus.WITHDRAWN)
    await publish_request_change(session, request)


async def decline_request(
    session: AsyncSession, request: PrescriptionRequest, pharmacy_id: UUID, now: datetime
) -> None:
    await withdraw_offer(session, request, pharmacy_id, now)
    invitation = await get_invitation(session, request.id, pharmacy_id)
    if invitation.is_declined:
        return
    invitation.is_declined = True
    if not await list_undeclined_pharmacy_ids(session, request.id):
        await notify_customer(session, request, messages.ALL_DECLINED, now)


async def decline_offer(session: AsyncSession, request: PrescriptionRequest, offer_id: UUID, now: datetime) -> None:
    offer = await session.get(PrescriptionOffer, offer_id)
    if offer is None or offer.request_id != request.id:
        raise NotFoundError(f"Prescription offer {offer_id} not found")
    require_open(request, now)
    end_offer(offer, PrescriptionOfferStatus.DECLINED)
    await publish_request_change(session, request)
