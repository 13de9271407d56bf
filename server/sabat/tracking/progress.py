"""The captain's position, the remaining route and the ETA."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.captains.models import CaptainLocation
from sabat.core.coordinates import Point
from sabat.core.errors import NotFoundError
from sabat.integrations.road_router import RoadRouter
from sabat.orders.enums import OrderStatus, OrderType
from sabat.orders.models import Order
from sabat.orders.transitions import has_captain_taken_goods
from sabat.tracking.schemas import OrderTracking, TrackedPosition
from sabat.tracking.stages import OrderStage, get_stage
from sabat.vendors.delivery_terms import calculate_travel_minutes

LOCATION_DELAY_THRESHOLD = timedelta(seconds=60)
STAGES_WITHOUT_ETA = frozenset(
    {
        OrderStage.AWAITING_PAYMENT,
        OrderStage.SCHEDULED,
        OrderStage.UNDER_REVIEW,
        OrderStage.DELIVERED,
        OrderStage.CANCELLED,
    }
)

SELECT_ORDER_AND_LOCATION = (
    select(Order, CaptainLocation)
    .outerjoin(CaptainLocation, (col(CaptainLocation.captain_id) == Order.captain_id) & col(Order.is_job_active))
    .where(col(Order.id) == bindparam("order_id"), col(Order.customer_id) == bindparam("customer_id"))
)


async def track_order(
    session: AsyncSession, customer_id: UUID, order_id: UUID, road_router: RoadRouter, now: datetime
) -> OrderTracking:
    params = {"order_id": order_id, "customer_id": customer_id}
    row = (await session.exec(SELECT_ORDER_AND_LOCATION, params=params)).first()
    if row is None:
        raise NotFoundError(f"Order {order_id} not found")
    order, location = row

    route: list[Point] = []
    eta_min = None
    if get_stage(order) not in STAGES_WITHOUT_ETA:
        route, eta_min = plan_remaining_trip(order, location, road_router, now)
    last_seen_at = location.updated_at if location else order.assigned_at
    delayed_at = last_seen_at + LOCATION_DELAY_THRESHOLD if order.is_job_active and last_seen_at else None
    return OrderTracking(
        status=order.status,
        position=TrackedPosition.model_validate(location) if location else None,
        location_delayed_at=delayed_at,
        is_location_delayed=delayed_at is not None and now > delayed_at,
        route=route,
        eta_min=eta_min,
    )


def plan_remaining_trip(
    order: Order, location: CaptainLocation | None, road_router: RoadRouter, now: datetime
) -> tuple[list[Point], int]:
    """Return the route and the minutes until delivery. Without a position, the trip starts at the pickup."""
    has_pickup_ahead = order.pickup is not None and not has_captain_taken_goods(order)
    approach = road_router.find_route(location, order.first_stop) if location and has_pickup_ahead else None
    origin = location if location and not has_pickup_ahead else order.first_stop
    delivery = road_router.find_route(origin, order.dropoff)

    approach_minutes = calculate_travel_minutes(approach.distance.distance_km) if approach else 0
    preparation_minutes = calculate_remaining_preparation_minutes(order, now)
    match order.type:
        case OrderType.PARCEL:
            # A parcel's `preparation_minutes` is the estimate of the approach.
            minutes_until_pickup = approach_minutes if approach else preparation_minutes
        case OrderType.ERRAND:
            minutes_until_pickup = approach_minutes + preparation_minutes
        case _:
            # A vendor prepares while the captain approaches.
            minutes_until_pickup = max(approach_minutes, preparation_minutes)
    eta_min = minutes_until_pickup + calculate_travel_minutes(delivery.distance.distance_km)
    return [*(approach.points if approach else []), *delivery.points], max(eta_min, 1)


def calculate_remaining_preparation_minutes(order: Order, now: datetime) -> int:
    if order.status in (OrderStatus.READY, OrderStatus.PICKED_UP):
        return 0
    ready_at = order.promised_ready_at
    if ready_at is None:
        # An errand's shopping time runs from its `preparing` transition.
        started_at = order.transitions[-1].created_at if order.status is OrderStatus.PREPARING else now
        ready_at = started_at + timedelta(minutes=order.preparation_minutes)
    return max(math.ceil((ready_at - now) / timedelta(minutes=1)), 0)
