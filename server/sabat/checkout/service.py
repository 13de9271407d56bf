from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.accounts.service import lock_active_user
from sabat.checkout.contents import build_draft, save_content
from sabat.checkout.errors import PrescriptionRequiredError, PriceChangedError
from sabat.checkout.scheduling import choose_release_time
from sabat.checkout.schemas import OrderRequest, Quote
from sabat.core.errors import InvalidInputError
from sabat.core.money import MAX_AMOUNT
from sabat.integrations.road_router import RoadRouter
from sabat.media.models import ImagePurpose
from sabat.media.service import require_own_images
from sabat.orders.drafts import OrderDraft
from sabat.orders.enums import ActorRole, OrderStatus
from sabat.orders.models import ORDER_NUMBER_SEQUENCE, Order
from sabat.orders.pricing import POINT_VALUE, Totals, calculate_earned_points, calculate_points_cap, calculate_totals
from sabat.orders.release import release_order_if_due
from sabat.orders.service import publish_order_change
from sabat.orders.snapshots import OrderVendor
from sabat.orders.transitions import Actor, record_transition
from sabat.payments.collection import collect_order_payment
from sabat.points.models import PointsReason
from sabat.points.service import add_points
from sabat.vendors.delivery_terms import calculate_delivery_fee
from sabat.vendors.service import is_vendor_open


def build_quote(draft: OrderDraft, customer: User, points: int, now: datetime) -> Quote:
    if draft.subtotal > MAX_AMOUNT:
        raise InvalidInputError(f"subtotal must be at most {MAX_AMOUNT}, got {draft.subtotal}", limit=MAX_AMOUNT)
    delivery_fee = calculate_delivery_fee(draft.distance_km)
    totals = calculate_totals(draft.subtotal, delivery_fee, draft.parcel_surcharge, min(points, customer.points))
    return Quote(
        **totals.model_dump(),
        vendor=OrderVendor.model_validate(draft.vendor) if draft.vendor else None,
        items=draft.items,
        pickup=draft.pickup,
        dropoff=draft.dropoff,
        distance_km=float(draft.distance_km),
        eta_min=draft.eta_minutes,
        points_cap=calculate_points_cap(draft.subtotal),
        discount_cap=calculate_points_cap(draft.subtotal) * POINT_VALUE,
        earned_points=calculate_earned_points(totals.total),
        is_vendor_closed=draft.vendor is not None and not is_vendor_open(draft.vendor, now),
        requires_prescription=any(line.requires_prescription for line in draft.items),
    )


async def place_order(
    session: AsyncSession,
    order_id: UUID,
    request: OrderRequest,
    customer_id: UUID,
    road_router: RoadRouter,
    now: datetime,
) -> Order:
    # The lock also keeps the points balance steady.
    customer = await lock_active_user(session, customer_id)
    draft = await build_draft(session, request.content, customer, road_router, now)
    release_at = choose_release_time(draft, request.scheduled_at, now)
    quote = build_quote(draft, customer, request.points, now)
    if quote.total != request.expected_total:
        message = f"expected_total is {request.expected_total}, but the total is {quote.total}"
        raise PriceChangedError(message, quote=quote.model_dump(mode="json"))
    if quote.requires_prescription and not request.prescription_image_ids:
        raise PrescriptionRequiredError("prescription_image_ids must not be empty for these products")
    await require_own_images(session, request.prescription_image_ids, customer.id, ImagePurpose.PRESCRIPTION)

    order = Order(
        id=order_id,
        number=(await session.exec(select(ORDER_NUMBER_SEQUENCE.next_value()))).one(),
        type=draft.type,
        transitions=[],
        customer_id=customer.id,
        vendor_id=draft.vendor.id if draft.vendor else None,
        vendor=quote.vendor,
        pickup=draft.pickup,
        dropoff=draft.dropoff,
        distance_km=draft.distance_km,
        items=draft.items,
        note=request.note,
        prescription_image_ids=request.prescription_image_ids,
        **quote.model_dump(include=set(Totals.model_fields)),
        commission_rate=draft.vendor.commission_rate if draft.vendor else Decimal(0),
        payment_method=request.payment_method,
        banknote=request.banknote,
        preparation_minutes=draft.preparation_minutes,
        eta_min=draft.eta_minutes,
        created_at=now,
        scheduled_at=request.scheduled_at,
        release_at=release_at,
    )
    record_transition(order, OrderStatus.PLACED, Actor(ActorRole.CUSTOMER, customer.id), now)
    session.add(order)
    await session.flush()

    await save_content(session, order, request.content, now)
    await add_points(session, order, -order.points_used, PointsReason.REDEEMED, now)
    await collect_order_payment(session, order, request.shortfall_method, now)
    await release_order_if_due(session, order, now)
    await publish_order_change(session, order)
    return order
