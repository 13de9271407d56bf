from datetime import datetime
from decimal import Decimal

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.addresses.districts import resolve_district
from sabat.core.coordinates import Point
from sabat.core.money import ZERO
from sabat.integrations.road_router import RoadRouter
from sabat.notifications.sms_queue import enqueue_sms
from sabat.orders.drafts import OrderDraft, measure_captain_distance
from sabat.orders.enums import OrderType
from sabat.orders.models import Order
from sabat.orders.pricing import calculate_totals
from sabat.orders.snapshots import OrderStop
from sabat.parcels.models import Parcel, ParcelRole, ParcelSize
from sabat.parcels.schemas import ParcelContent, ParcelEstimate, ParcelEstimateQuery, ParcelStop
from sabat.vendors.delivery_terms import calculate_delivery_fee

SIZE_SURCHARGES = {ParcelSize.S: Decimal(0), ParcelSize.M: Decimal(10), ParcelSize.L: Decimal(25)}
ESTIMATED_PICKUP_MINUTES = 15


def estimate_parcel(query: ParcelEstimateQuery, road_router: RoadRouter) -> ParcelEstimate:
    pickup, dropoff = Point(lat=query.from_lat, lng=query.from_lng), Point(lat=query.to_lat, lng=query.to_lng)
    distance_km = measure_captain_distance(road_router, pickup, dropoff)
    totals = calculate_totals(ZERO, calculate_delivery_fee(distance_km), SIZE_SURCHARGES[query.size], points=0)
    return ParcelEstimate(**totals.model_dump(), distance_km=float(distance_km))


async def build_parcel_draft(session: AsyncSession, content: ParcelContent, road_router: RoadRouter) -> OrderDraft:
    pickup, dropoff = await build_stop(session, content.pickup), await build_stop(session, content.dropoff)
    return OrderDraft(
        type=OrderType.PARCEL,
        pickup=pickup,
        dropoff=dropoff,
        distance_km=measure_captain_distance(road_router, pickup, dropoff),
        preparation_minutes=ESTIMATED_PICKUP_MINUTES,
        parcel_surcharge=SIZE_SURCHARGES[content.size],
    )


async def build_stop(session: AsyncSession, stop: ParcelStop) -> OrderStop:
    return OrderStop(**stop.model_dump(), **await resolve_district(session, stop))


def create_parcel(session: AsyncSession, order: Order, content: ParcelContent) -> None:
    session.add(Parcel(order_id=order.id, **content.model_dump(include=set(Parcel.model_fields))))


async def announce_parcel_pickup(session: AsyncSession, order: Order, now: datetime) -> None:
    """Send an SMS to the party who did not place the order."""
    parcel = await session.get_one(Parcel, order.id)
    other_stop = order.dropoff if parcel.role is ParcelRole.SENDER else order.first_stop
    if other_stop.contact_phone:
        text_ar = f"سَبَت: الكابتن استلم الطرد رقم {order.number} وهو في الطريق."
        text_en = f"Sabat: parcel {order.number} has been picked up and is on its way."
        enqueue_sms(session, other_stop.contact_phone, text_ar, text_en, now)
