"""Pages of a vendor's catalog, in section order. The statements are built once, because this is the hottest read."""

from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Uuid, bindparam, true
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import case, col, func, select, tuple_
from sqlmodel.sql.expression import Select

from sabat.catalog.browsing import CATALOG_KEY_ADAPTER, MIN_SORT_INDEX, SECTION_ORDER, build_products
from sabat.catalog.models import Product, Section
from sabat.catalog.schemas import CatalogParams, ProductOut
from sabat.core.database import select_fields
from sabat.core.pagination import Page, decode_cursor, split_page
from sabat.core.text_search import fetch_matches, match_words, split_query
from sabat.vendors.discovery import IS_APPROVED
from sabat.vendors.models import Vendor

# A cursor holds these statement parameters, which describe the last product of the previous page.
CURSOR_PARAMETERS = ("last_section_index", "last_section_id", "last_product_index", "last_product_id")
START_KEY = (MIN_SORT_INDEX, UUID(int=0), MIN_SORT_INDEX, UUID(int=0))

LAST_SECTION_ID = bindparam("last_section_id", type_=Uuid)
REMAINING_SECTIONS = (
    select(Section.id, Section.sort_index)
    .join(Vendor)
    .where(
        Section.vendor_id == bindparam("vendor_id"),
        IS_APPROVED,
        func.coalesce(Section.id == bindparam("section_id", type_=Uuid), true()),
        tuple_(Section.sort_index, Section.id)
        >= tuple_(bindparam("last_section_index", type_=Integer), LAST_SECTION_ID),
    )
    # Sorted input lets the page's sort stop after the first sections.
    .order_by(*SECTION_ORDER)
    .subquery()
)
LOWER_PRODUCT_INDEX = case(
    (REMAINING_SECTIONS.c.id == LAST_SECTION_ID, bindparam("last_product_index", type_=Integer)), else_=MIN_SORT_INDEX
)
REMAINING_PRODUCTS = select_fields(Product, ProductOut, Product.sort_index).where(
    col(Product.section_id) == REMAINING_SECTIONS.c.id,
    tuple_(Product.sort_index, Product.id) > tuple_(LOWER_PRODUCT_INDEX, bindparam("last_product_id", type_=Uuid)),
)


def build_page_statement(section_products: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    products = section_products.lateral()
    return (
        Select(*products.c, REMAINING_SECTIONS.c.sort_index.label("section_index"))
        .join_from(REMAINING_SECTIONS, products, true())
        .order_by(REMAINING_SECTIONS.c.sort_index, REMAINING_SECTIONS.c.id, products.c.sort_index, products.c.id)
        .limit(bindparam("row_count"))
    )


# The inner limit reads at most one page of each section from its index, however large the section is.
PAGE_STATEMENT = build_page_statement(
    REMAINING_PRODUCTS.order_by(col(Product.sort_index), col(Product.id)).limit(bindparam("row_count"))
)
MATCHING_PAGE_STATEMENT = build_page_statement(REMAINING_PRODUCTS.where(match_words(Product.search_text)))


async def list_products(connection: AsyncConnection, vendor_id: UUID, params: CatalogParams) -> Page[ProductOut]:
    last_key = decode_cursor(params.cursor, CATALOG_KEY_ADAPTER) if params.cursor else START_KEY
    parameters: dict[str, Any] = dict(zip(CURSOR_PARAMETERS, last_key, strict=True))
    parameters |= {"vendor_id": vendor_id, "section_id": params.section_id, "row_count": params.limit + 1}
    if words := split_query(params.q):
        rows = await fetch_matches(connection, MATCHING_PAGE_STATEMENT, words, parameters)
    else:
        rows = (await connection.execute(PAGE_STATEMENT, parameters)).all()
    rows, next_cursor = split_page(
        rows, params.limit, lambda row: (row.section_index, row.section_id, row.sort_index, row.id)
    )
    return Page[ProductOut](items=build_products(rows), next_cursor=next_cursor)
