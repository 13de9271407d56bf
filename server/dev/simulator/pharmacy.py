import random
from collections.abc import Sequence
from datetime import timedelta

from sqlmodel import col, select

from dev.demo.vendors import select_simulated_vendor_ids
from sabat.catalog.models import Product
from sabat.pharmacy.customer_views import IS_CURRENT_OFFER
from sabat.pharmacy.models import (
    PrescriptionInvitation,
    PrescriptionOffer,
    PrescriptionRequest,
    PrescriptionRequestStatus,
)
from sabat.pharmacy.offers import send_offer
from sabat.pharmacy.schemas import MAX_OFFER_LINE_COUNT, PrescriptionOfferInput
from sabat.runtime import Runtime
from sabat.vendors.models import Vendor

ANSWER_DELAY = timedelta(seconds=3)
PHOTO_LINE_COUNT = 3
VALIDITY_MINUTES = 60


async def send_pharmacy_offers(runtime: Runtime) -> None:
    """Answer each request from its nearest silent pharmacy, so that offers arrive one at a time."""
    now = runtime.clock.now()
    statement = (
        select(PrescriptionRequest, Vendor)
        .join_from(PrescriptionRequest, PrescriptionInvitation)
        .join(Vendor)
        .outerjoin(PrescriptionOffer, IS_CURRENT_OFFER)
        .where(
            PrescriptionRequest.status == PrescriptionRequestStatus.OPEN,
            PrescriptionRequest.expires_at > now,
            PrescriptionRequest.created_at <= now - ANSWER_DELAY,
            col(PrescriptionOffer.id).is_(None),
            col(Vendor.id).in_(select_simulated_vendor_ids()),
        )
        .order_by(col(PrescriptionInvitation.distance_km).desc())
        .with_for_update(of=PrescriptionRequest, skip_locked=True)
    )
    async with runtime.database.begin() as session:
        nearest = {request.id: (request, pharmacy) for request, pharmacy in await session.exec(statement)}
        for request, pharmacy in nearest.values():
            catalog = select(Product).where(Product.vendor_id == pharmacy.id).order_by(col(Product.name_en))
            products = (await session.exec(catalog)).all()
            await send_offer(session, request, pharmacy, compose_offer(request, pharmacy, products), now)


def compose_offer(
    request: PrescriptionRequest, pharmacy: Vendor, products: Sequence[Product]
) -> PrescriptionOfferInput:
    """Quote the requested names at random prices. A photo or a barcode gets prescription products from the catalog."""
    generator = random.Random(f"{request.id}{pharmacy.id}")
    names = [name.strip()[:100] for name in request.medicine_names.splitlines() if name.strip()]
    lines: list[dict[str, object]] = [{"name": name, "unit_price": generator.randrange(35, 140)} for name in names]
    if not lines:
        candidates = sorted(products, key=lambda product: not product.requires_prescription)
        lines = [
            {"product_id": product.id, "name": product.name_ar, "unit_price": product.price_egp}
            for product in candidates[: PHOTO_LINE_COUNT if request.image_ids else 1]
        ]
    if len(lines) > 1 and generator.random() < 1 / 3:
        lines[-1]["availability"] = "unavailable"
    body = {"lines": lines[:MAX_OFFER_LINE_COUNT], "validity_minutes": VALIDITY_MINUTES}
    return PrescriptionOfferInput.model_validate(body)
