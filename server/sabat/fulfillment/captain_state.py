"""Everything that the captain's home screen shows."""

from collections.abc import Sequence
from datetime import datetime
from itertools import pairwise

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.captains.models import Captain, CaptainLocation
from sabat.core.coordinates import Located, Point
from sabat.dispatch.availability import find_active_order
from sabat.dispatch.cash_limit import CASH_LIMIT, exceeds_cash_limit
from sabat.dispatch.offers import find_pending_offer
from sabat.errands.models import Errand
from sabat.errands.schemas import ErrandOut
from sabat.fulfillment.captain_schemas import ActiveJob, CaptainState
from sabat.integrations.road_router import RoadRouter
from sabat.ledger.models import AccountKind
from sabat.ledger.service import AccountKey, get_balance
from sabat.orders.enums import OrderStatus, OrderType
from sabat.orders.models import Order
from sabat.orders.pricing import calculate_captain_earning
from sabat.orders.transitions import has_captain_taken_goods
from sabat.parcels.models import Parcel, ParcelRole
from sabat.parcels.schemas import ParcelOut


async def build_captain_state(
    session: AsyncSession, captain: Captain, road_router: RoadRouter, now: datetime
) -> CaptainState:
    location = await session.get(CaptainLocation, captain.id)
    order = await find_active_order(session, captain.id)
    offer = None if order else await find_pending_offer(session, captain.id, now)
    balance = await get_balance(session, AccountKey(AccountKind.CAPTAIN, captain.id))

    waypoints: list[Located | None] = []
    if order:
        waypoints = [location, None if order.status is OrderStatus.PICKED_UP else order.pickup, order.dropoff]
    elif offer:
        waypoints = [location, offer.pickup, offer.dropoff]
    return CaptainState(
        is_online=captain.is_online or order is not None,
        position=Point.model_validate(location) if location else None,
        offer=offer,
        job=await build_active_job(session, order) if order else None,
        route=trace_route(road_router, [waypoint for waypoint in waypoints if waypoint]),
        cash_limit=CASH_LIMIT,
        is_over_cash_limit=exceeds_cash_limit(balance),
        rating_avg=captain.rating_avg,
        rating_count=captain.rating_count,
    )


def trace_route(road_router: RoadRouter, waypoints: Sequence[Located]) -> list[Point]:
    legs = (road_router.find_route(origin, destination) for origin, destination in pairwise(waypoints))
    return [point for leg in legs for point in leg.points]


async def build_active_job(session: AsyncSession, order: Order) -> ActiveJob:
    parcel = await session.get(Parcel, order.id) if order.type is OrderType.PARCEL else None
    errand = await session.get(Errand, order.id) if order.type is OrderType.ERRAND else None
    return ActiveJob(
        id=order.id,
        number=order.number,
        type=order.type,
        status=order.status,
        vendor=order.vendor,
        pickup=order.pickup,
        dropoff=order.dropoff,
        promised_ready_at=order.promised_ready_at,
        item_count=sum(line.quantity for line in order.items),
        note="" if order.vendor_id else order.note,
        earning=calculate_captain_earning(order),
        cash_due=order.cash_due,
        cash_stop="pickup" if parcel and parcel.role is ParcelRole.SENDER else "dropoff",
        banknote=order.banknote,
        is_releasable=not has_captain_taken_goods(order),
        parcel=ParcelOut.model_validate(parcel) if parcel else None,
        errand=ErrandOut.model_validate(errand) if errand else None,
    )
