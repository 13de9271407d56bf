"""Reads the orders that have been released to a vendor."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from sabat.accounts.models import User
from sabat.captains.models import MAX_POSITION_AGE, Captain, CaptainLocation
from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, PageParams, fetch_newest_first
from sabat.fulfillment.vendor_schemas import VendorOrderCaptain, VendorOrderOut
from sabat.integrations.road_router import RoadRouter
from sabat.orders.deadlines import VENDOR_ANSWER_TIMEOUT
from sabat.orders.enums import ActorRole, OrderStatus
from sabat.orders.models import Order
from sabat.vendors.delivery_terms import calculate_travel_minutes

AWAITS_PICKUP = col(Order.closed_at).is_(None) & (col(Order.status) != OrderStatus.PICKED_UP)


def select_released_orders(vendor_id: UUID) -> SelectOfScalar[Order]:
    return select(Order).where(Order.vendor_id == vendor_id, col(Order.released_at).is_not(None))


async def list_open_orders(
    session: AsyncSession, vendor_id: UUID, road_router: RoadRouter, now: datetime
) -> list[VendorOrderOut]:
    """Return the orders that await pickup, oldest first. Their deadlines bound the list, so it has no pages."""
    statement = select_released_orders(vendor_id).where(AWAITS_PICKUP)
    orders = await session.exec(statement.order_by(col(Order.released_at), col(Order.number)))
    return await describe_orders(session, orders.all(), road_router, now)


async def list_past_orders(
    session: AsyncSession, vendor_id: UUID, params: PageParams, road_router: RoadRouter, now: datetime
) -> Page[VendorOrderOut]:
    statement = select_released_orders(vendor_id).where(~AWAITS_PICKUP)
    orders, next_cursor = await fetch_newest_first(session, Order, statement, params)
    return Page(items=await describe_orders(session, orders, road_router, now), next_cursor=next_cursor)


async def get_released_order(session: AsyncSession, vendor_id: UUID, order_id: UUID) -> Order:
    order = (await session.exec(select_released_orders(vendor_id).where(Order.id == order_id))).first()
    if order is None:
        raise NotFoundError(f"Order {order_id} not found")
    return order


def list_readable_image_ids(order: Order) -> list[UUID]:
    """Cancellation ends the vendor's access to the prescription."""
    return [] if order.status is OrderStatus.CANCELLED else order.prescription_image_ids


async def describe_orders(
    session: AsyncSession, orders: Sequence[Order], road_router: RoadRouter, now: datetime
) -> list[VendorOrderOut]:
    captains = await fetch_active_captains(session, orders, road_router, now)
    return [describe_order(order, captains.get(order.id)) for order in orders]


async def fetch_active_captains(
    session: AsyncSession, orders: Sequence[Order], road_router: RoadRouter, now: datetime
) -> dict[UUID, VendorOrderCaptain]:
    """Return the captain of each active job by order id."""
    orders_by_captain_id = {order.captain_id: order for order in orders if order.is_job_active}
    if not orders_by_captain_id:
        return {}
    is_recent = col(CaptainLocation.updated_at) >= now - MAX_POSITION_AGE
    rows = await session.exec(
        select(Captain, User, CaptainLocation)
        .join(User, col(User.id) == Captain.id)
        .outerjoin(CaptainLocation, (col(CaptainLocation.captain_id) == Captain.id) & is_recent)
        .where(col(Captain.id).in_(orders_by_captain_id))
    )
    captains = {}
    for captain, user, location in rows:
        order = orders_by_captain_id[captain.id]
        captains[order.id] = VendorOrderCaptain(
            name=user.name,
            phone=user.phone,
            vehicle=captain.vehicle,
            plate=captain.plate,
            arrival_minutes=estimate_arrival_minutes(order, location, road_router),
        )
    return captains


def estimate_arrival_minutes(order: Order, location: CaptainLocation | None, road_router: RoadRouter) -> int | None:
    if location is None or order.status is OrderStatus.PICKED_UP:
        return None
    return calculate_travel_minutes(road_router.measure_distance(location, order.first_stop).distance_km)


def describe_order(order: Order, captain: VendorOrderCaptain | None) -> VendorOrderOut:
    last_transition = order.transitions[-1]
    is_cancelled = order.status is OrderStatus.CANCELLED
    return VendorOrderOut(
        **order.model_dump(include=VendorOrderOut.model_fields.keys() - {"items", "prescription_image_ids"}),
        items=order.items,
        prescription_image_ids=list_readable_image_ids(order),
        district_ar=order.dropoff.district_ar,
        district_en=order.dropoff.district_en,
        answer_deadline_at=(order.released_at or order.release_at) + VENDOR_ANSWER_TIMEOUT,
        captain=captain,
        cancellation_reason=last_transition.reason if is_cancelled else None,
        # An admin's note can describe the customer.
        cancellation_note=last_transition.note if last_transition.actor_role is ActorRole.VENDOR else "",
    )
