"""The steps of checkout that differ by order type."""

from datetime import datetime
from typing import Annotated

from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.checkout.cart import CartContent, build_cart_draft
from sabat.errands.schemas import ErrandContent
from sabat.errands.service import build_errand_draft, create_errand
from sabat.integrations.road_router import RoadRouter
from sabat.orders.drafts import OrderDraft
from sabat.orders.models import Order
from sabat.parcels.schemas import ParcelContent
from sabat.parcels.service import build_parcel_draft, create_parcel
from sabat.pharmacy.ordering import accept_offer, build_offer_draft
from sabat.pharmacy.schemas import PrescriptionContent

OrderContent = Annotated[CartContent | ParcelContent | ErrandContent | PrescriptionContent, Field(discriminator="type")]


async def build_draft(
    session: AsyncSession, content: OrderContent, customer: User, road_router: RoadRouter, now: datetime
) -> OrderDraft:
    match content:
        case CartContent():
            return await build_cart_draft(session, content, customer, road_router)
        case ParcelContent():
            return await build_parcel_draft(session, content, road_router)
        case ErrandContent():
            return await build_errand_draft(session, content, customer, road_router)
        case PrescriptionContent():
            return await build_offer_draft(session, content.offer_id, customer.id, road_router, now)


async def save_content(session: AsyncSession, order: Order, content: OrderContent, now: datetime) -> None:
    match content:
        case ParcelContent():
            create_parcel(session, order, content)
        case ErrandContent():
            create_errand(session, order, content)
        case PrescriptionContent():
            await accept_offer(session, order, content.offer_id, now)
