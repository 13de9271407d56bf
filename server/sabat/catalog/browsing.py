"""Catalog reads for customers. Only approved vendors' products are visible."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement
from sqlmodel import col, exists
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.catalog.models import Product, Section
from sabat.catalog.schemas import ProductOut, SectionOut, VendorDetail
from sabat.core.coordinates import Located
from sabat.core.database import select_fields
from sabat.core.errors import NotFoundError
from sabat.integrations.road_router import RoadRouter
from sabat.vendors.discovery import IS_APPROVED, VENDOR_STATEMENT, VendorRow, describe_vendors
from sabat.vendors.models import Vendor

MIN_SORT_INDEX = -(2**31)
SortIndex = Annotated[int, Field(ge=MIN_SORT_INDEX, lt=2**31)]

SECTION_ORDER = (col(Section.sort_index), col(Section.id))
CATALOG_ORDER = (*SECTION_ORDER, col(Product.sort_index), col(Product.id))
# The values of CATALOG_ORDER in a cursor.
CATALOG_KEY_ADAPTER = TypeAdapter(tuple[SortIndex, UUID, SortIndex, UUID])

PRODUCT_FIELD_NAMES = tuple(ProductOut.model_fields)
PRODUCT_LIST_ADAPTER = TypeAdapter(list[ProductOut])
PRODUCT_STATEMENT = select_fields(Product, ProductOut).join(Vendor).where(IS_APPROVED)
SECTION_STATEMENT = (
    select_fields(Section, SectionOut).where(exists().where(col(Product.section_id) == Section.id))
).order_by(*SECTION_ORDER)


async def get_vendor_detail(
    session: AsyncSession, vendor_id: UUID, destination: Located | None, road_router: RoadRouter, now: datetime
) -> VendorDetail:
    statement = VENDOR_STATEMENT.where(col(Vendor.id) == vendor_id)
    row: VendorRow = (await session.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"Vendor {vendor_id} not found")
    sections = await session.exec(SECTION_STATEMENT.where(col(Section.vendor_id) == vendor_id))
    [vendor] = describe_vendors([row], destination, road_router, now)
    return VendorDetail(
        **dict(vendor),
        address_text=row.address_text,
        open_hours=row.open_hours,
        sections=[SectionOut.model_validate(section) for section in sections],
    )


def build_products(rows: Iterable[Sequence[object]]) -> list[ProductOut]:
    """Each row starts with the fields of `ProductOut`. Dictionaries validate twice as fast as rows."""
    return PRODUCT_LIST_ADAPTER.validate_python([dict(zip(PRODUCT_FIELD_NAMES, row, strict=False)) for row in rows])


async def fetch_products(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[ProductOut]:
    return build_products(await session.exec(PRODUCT_STATEMENT.where(*conditions)))


async def list_products_by_ids(session: AsyncSession, product_ids: Sequence[UUID]) -> list[ProductOut]:
    return await fetch_products(session, col(Product.id).in_(product_ids))


async def get_product(session: AsyncSession, product_id: UUID) -> ProductOut:
    products = await fetch_products(session, col(Product.id) == product_id)
    if not products:
        raise NotFoundError(f"Product {product_id} not found")
    return products[0]


async def get_product_by_barcode(session: AsyncSession, vendor_id: UUID, barcode: str) -> ProductOut:
    products = await fetch_products(session, col(Product.vendor_id) == vendor_id, col(Product.barcode) == barcode)
    if not products:
        raise NotFoundError(f"Vendor {vendor_id} has no product with this barcode", barcode=barcode)
    return products[0]
