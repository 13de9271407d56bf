"""Finding products in the catalog editor."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement
from sqlmodel import and_, col, false, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.catalog.models import Product, Section
from sabat.catalog.staff_schemas import StaffProduct, StaffProductParams
from sabat.core.pagination import Page, decode_cursor, split_page
from sabat.core.search_text import normalize_search_text

SortIndex = Annotated[int, Field(gt=-(2**31), lt=2**31)]
SORT_KEY_ADAPTER = TypeAdapter(tuple[SortIndex, UUID, SortIndex, UUID])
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
    section_index, product_index = col(Section.sort_index), col(Product.sort_index)
    sort_key = (section_index, col(Section.id), product_index, col(Product.id))
    statement = (
        select(Product, section_index)
        .join(Section, col(Section.id) == Product.section_id)
        .where(col(Section.vendor_id) == vendor_id)
    )
    if params.q:
        statement = statement.where(build_search_condition(params.q))
    if params.section_id:
        statement = statement.where(col(Section.id) == params.section_id)
    if params.in_stock is not None:
        statement = statement.where(col(Product.in_stock) == params.in_stock)
    if params.cursor:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(params.cursor, SORT_KEY_ADAPTER))
    result = await session.exec(statement.order_by(*sort_key).limit(params.limit + 1))
    rows, next_cursor = split_page(result.all(), params.limit, lambda row: build_sort_key(*row))
    return Page(items=[StaffProduct.model_validate(product) for product, _ in rows], next_cursor=next_cursor)


def build_sort_key(product: Product, section_index: int) -> tuple[int, UUID, int, UUID]:
    return section_index, product.section_id, product.sort_index, product.id


async def find_product_id(session: AsyncSession, vendor_id: UUID, barcode: str) -> UUID | None:
    statement = select(Product.id).where(Product.vendor_id == vendor_id, Product.barcode == barcode)
    return (await session.exec(statement)).first()
