"""Finding products in the catalog editor."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, false, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.catalog.browsing import CATALOG_KEY_ADAPTER, CATALOG_ORDER, SECTION_ORDER
from sabat.catalog.models import Product, Section
from sabat.catalog.staff_schemas import StaffProduct, StaffProductParams
from sabat.core.database import select_fields
from sabat.core.pagination import Page, decode_cursor, split_page
from sabat.core.search_text import normalize_search_text

STAFF_CATALOG_STATEMENT = (
    select_fields(Product, StaffProduct, col(Section.sort_index).label("section_sort_index"), col(Product.sort_index))
    .join_from(Section, Product)
    .order_by(*CATALOG_ORDER)
)
MIN_BARCODE_QUERY_LENGTH = 4


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match every word of `query` in the names, or its digits in the barcode."""
    words = normalize_search_text(query).split()
    if not words:
        return false()
    has_words = and_(*(col(Product.search_text).contains(word) for word in words))
    digits = "".join(words)
    is_barcode = digits.isdigit() and len(digits) >= MIN_BARCODE_QUERY_LENGTH
    return or_(has_words, col(Product.barcode).contains(digits)) if is_barcode else has_words


async def list_products(session: AsyncSession, vendor_id: UUID, params: StaffProductParams) -> Page[StaffProduct]:
    """Return products in the order in which customers see them."""
    statement = STAFF_CATALOG_STATEMENT.where(col(Section.vendor_id) == vendor_id).limit(params.limit + 1)
    if params.q:
        statement = statement.where(build_search_condition(params.q))
    if params.section_id:
        statement = statement.where(col(Section.id) == params.section_id)
    if params.in_stock is not None:
        statement = statement.where(col(Product.in_stock) == params.in_stock)
    if params.cursor:
        last_key = decode_cursor(params.cursor, CATALOG_KEY_ADAPTER)
        statement = statement.where(tuple_(*SECTION_ORDER) >= last_key[:2], tuple_(*CATALOG_ORDER) > last_key)
    rows: Sequence[Any] = (await session.exec(statement)).all()
    rows, next_cursor = split_page(
        rows, params.limit, lambda row: (row.section_sort_index, row.section_id, row.sort_index, row.id)
    )
    return Page[StaffProduct](items=[StaffProduct.model_validate(row) for row in rows], next_cursor=next_cursor)


async def find_product_id(session: AsyncSession, vendor_id: UUID, barcode: str) -> UUID | None:
    statement = select(Product.id).where(Product.vendor_id == vendor_id, Product.barcode == barcode)
    return (await session.exec(statement)).first()
