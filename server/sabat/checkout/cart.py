"""Turns a cart into an order draft at the catalog's current prices."""

from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.addresses.service import get_own_address
from sabat.catalog.models import Product
from sabat.catalog.options import MAX_CHOICE_COUNT, MAX_GROUP_COUNT, OptionChoice
from sabat.checkout.errors import InvalidChoicesError, ProductUnavailableError
from sabat.core.types import Note, Schema
from sabat.integrations.road_router import RoadRouter
from sabat.orders.drafts import OrderDraft
from sabat.orders.enums import OrderType
from sabat.orders.limits import MAX_LINE_COUNT, MAX_QUANTITY
from sabat.orders.snapshots import OrderLine, OrderLineChoice, OrderStop
from sabat.vendors.service import get_approved_vendor


class CartLineInput(Schema):
    product_id: UUID
    quantity: int = Field(ge=1, le=MAX_QUANTITY)
    choice_ids: list[UUID] = Field(default=[], max_length=MAX_GROUP_COUNT * MAX_CHOICE_COUNT)
    note: Note = ""


class CartContent(Schema):
    type: Literal["vendor"]
    vendor_id: UUID
    address_id: UUID
    lines: list[CartLineInput] = Field(min_length=1, max_length=MAX_LINE_COUNT)


async def build_cart_draft(
    session: AsyncSession, content: CartContent, customer: User, road_router: RoadRouter
) -> OrderDraft:
    vendor = await get_approved_vendor(session, content.vendor_id)
    address = await get_own_address(session, customer.id, content.address_id)
    product_ids = {line.product_id for line in content.lines}
    statement = select(Product).where(
        col(Product.id).in_(product_ids), Product.vendor_id == vendor.id, Product.in_stock
    )
    products = {product.id: product for product in await session.exec(statement)}
    if unavailable_ids := sorted(product_ids - products.keys()):
        raise ProductUnavailableError(f"Product {unavailable_ids[0]} is not available", product_ids=unavailable_ids)

    lines = [build_order_line(products[line.product_id], line) for line in content.lines]
    dropoff = OrderStop.from_address(address, customer)
    return OrderDraft.from_vendor_lines(OrderType.VENDOR, vendor, lines, dropoff, road_router)


def build_order_line(product: Product, line: CartLineInput) -> OrderLine:
    choices = select_choices(product, line.choice_ids)
    return OrderLine(
        product_id=product.id,
        name_ar=product.name_ar,
        name_en=product.name_en,
        sale_unit=product.sale_unit,
        unit_price=sum((choice.price_egp for choice in choices), product.price_egp),
        quantity=line.quantity,
        ordered_quantity=line.quantity,
        choices=[OrderLineChoice.model_validate(choice) for choice in choices],
        note=line.note,
        illustration=product.illustration,
        image_id=product.image_id,
        requires_prescription=product.requires_prescription,
    )


def select_choices(product: Product, choice_ids: list[UUID]) -> list[OptionChoice]:
    error = InvalidChoicesError(f"choice_ids do not fit the options of product {product.id}", product_ids=[product.id])
    selected: list[OptionChoice] = []
    for group in product.options:
        group_choices = [choice for choice in group.choices if choice.id in choice_ids]
        if len(group_choices) > group.max_choice_count or (group.is_required and not group_choices):
            raise error
        selected.extend(group_choices)
    if len(selected) != len(choice_ids):
        raise error
    return selected
