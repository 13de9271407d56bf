from decimal import Decimal

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.addresses.districts import resolve_district
from sabat.addresses.service import get_own_address
from sabat.errands.models import Errand
from sabat.errands.schemas import ErrandContent
from sabat.integrations.road_router import RoadRouter
from sabat.orders.drafts import OrderDraft, measure_captain_distance
from sabat.orders.enums import OrderType
from sabat.orders.models import Order
from sabat.orders.snapshots import OrderStop

ESTIMATED_SHOPPING_MINUTES = 30


async def build_errand_draft(
    session: AsyncSession, content: ErrandContent, customer: User, road_router: RoadRouter
) -> OrderDraft:
    dropoff = OrderStop.from_address(await get_own_address(session, customer.id, content.address_id), customer)
    pickup = None
    if content.store_location:
        district = await resolve_district(session, content.store_location)
        pickup = OrderStop(**content.store_location.model_dump(), **district, text=content.store_text)
    return OrderDraft(
        type=OrderType.ERRAND,
        pickup=pickup,
        dropoff=dropoff,
        distance_km=measure_captain_distance(road_router, pickup, dropoff) if pickup else Decimal(0),
        preparation_minutes=ESTIMATED_SHOPPING_MINUTES,
        subtotal=content.budget_egp,
    )


def create_errand(session: AsyncSession, order: Order, content: ErrandContent) -> None:
    session.add(Errand(order_id=order.id, **content.model_dump(include=set(Errand.model_fields))))
