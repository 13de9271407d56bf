"""Searches the products and names of all vendors that deliver to a point."""

from datetime import datetime
from typing import Any

from sqlalchemy import bindparam
from sqlmodel import String, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sabat.catalog.models import Product
from sabat.catalog.schemas import ProductOut
from sabat.core.database import select_fields
from sabat.core.text_search import build_word_query, find_corrections, match_words, split_query
from sabat.integrations.road_router import RoadRouter
from sabat.search.schemas import SearchParams, SearchResults
from sabat.vendors.discovery import (
    DISTANCE_KM,
    IS_APPROVED,
    IS_IN_RANGE,
    VENDOR_STATEMENT,
    VendorRow,
    describe_vendors,
)
from sabat.vendors.models import Vendor, VendorCategory

MAX_VENDOR_COUNT = 5
# Bounds the cost of ranking for a query as general as "tab".
MAX_CANDIDATE_COUNT = 1000
CATALOG_CATEGORIES = (VendorCategory.FOOD, VendorCategory.GROCERY, VendorCategory.PHARMACY, VendorCategory.STORE)

CANDIDATES = (
    select(Product.id, Product.search_text, Product.name_en, DISTANCE_KM.label("distance_km"))
    .join(Vendor)
    .where(match_words(Product.search_text), col(Product.in_stock), IS_APPROVED, IS_IN_RANGE)
    .limit(MAX_CANDIDATE_COUNT)
    .subquery()
)


def build_product_statement(*relevance: Any) -> Select[*tuple[Any, ...]]:
    """Order by `relevance`, then put the shortest name first, then the nearest vendor."""
    ranking = (*relevance, func.length(CANDIDATES.c.search_text), CANDIDATES.c.distance_km, CANDIDATES.c.id)
    best = (
        select(CANDIDATES.c.id, func.row_number().over(order_by=ranking).label("rank"))
        .order_by("rank")
        .limit(bindparam("limit"))
        .subquery()
    )
    return select_fields(Product, ProductOut).join(best, best.c.id == Product.id).order_by(best.c.rank)


FIRST_WORD = bindparam("first_word", type_=String)
PREFIX_PRODUCT_STATEMENT = build_product_statement(
    match_words(CANDIDATES.c.search_text, "whole_word_query").desc(),
    or_(
        func.starts_with(CANDIDATES.c.search_text, FIRST_WORD),
        func.starts_with(func.lower(CANDIDATES.c.name_en), FIRST_WORD),
    ).desc(),
)
APPROXIMATE_PRODUCT_STATEMENT = build_product_statement(
    func.strict_word_similarity(bindparam("text", type_=String), CANDIDATES.c.search_text).desc()
)

NAMED_VENDOR_STATEMENT = (
    VENDOR_STATEMENT.where(match_words(Vendor.search_text), col(Vendor.category).in_(CATALOG_CATEGORIES), IS_IN_RANGE)
    .order_by(DISTANCE_KM)
    .limit(MAX_VENDOR_COUNT)
)
PRODUCT_VENDOR_STATEMENT = VENDOR_STATEMENT.where(col(Vendor.id).in_(bindparam("vendor_ids")))


async def search_marketplace(
    session: AsyncSession, params: SearchParams, road_router: RoadRouter, now: datetime
) -> SearchResults:
    words = split_query(params.q)
    if not words:
        return SearchResults(products=[], product_vendors=[], vendors=[], is_approximate=False)
    values = params.model_dump() | {
        "word_query": build_word_query(words),
        "whole_word_query": " & ".join(words),
        "first_word": words[0],
        "text": " ".join(words),
    }
    product_rows = (await session.exec(PREFIX_PRODUCT_STATEMENT, params=values)).all()
    named_rows: list[VendorRow] = list(await session.exec(NAMED_VENDOR_STATEMENT, params=values))
    is_approximate = not product_rows and not named_rows
    if is_approximate:
        values["word_query"] = build_word_query(words, await find_corrections(session, words))
        product_rows = (await session.exec(APPROXIMATE_PRODUCT_STATEMENT, params=values)).all()
        named_rows = list(await session.exec(NAMED_VENDOR_STATEMENT, params=values))

    products = [ProductOut.model_validate(row) for row in product_rows]
    vendor_ids = list({product.vendor_id for product in products})
    product_vendor_rows = list(await session.exec(PRODUCT_VENDOR_STATEMENT, params={"vendor_ids": vendor_ids}))
    vendors = describe_vendors(named_rows + product_vendor_rows, params, road_router, now)
    return SearchResults(
        products=products,
        product_vendors=vendors[len(named_rows) :],
        vendors=vendors[: len(named_rows)],
        is_approximate=is_approximate,
    )
