"""Searches the products and names of all vendors that deliver to a point."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import String, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sabat.catalog.browsing import build_products
from sabat.catalog.models import Product
from sabat.catalog.schemas import ProductOut
from sabat.core.database import select_fields
from sabat.core.text_search import build_match_parameters, find_corrections, match_query, match_words, split_query
from sabat.integrations.road_router import RoadRouter
from sabat.search.schemas import SearchParams, SearchResults
from sabat.vendors.discovery import (
    DISTANCE_KM,
    IS_APPROVED,
    IS_IN_RANGE,
    VENDOR_STATE_COLUMNS,
    VendorRow,
    describe_vendors,
)
from sabat.vendors.models import Vendor, VendorCategory
from sabat.vendors.schemas import VendorSummary

MAX_VENDOR_COUNT = 5
# Bounds the cost of ranking for a query as general as "tab".
MAX_CANDIDATE_COUNT = 1000
CATALOG_CATEGORIES = (VendorCategory.FOOD, VendorCategory.GROCERY, VendorCategory.PHARMACY, VendorCategory.STORE)

HAS_CATALOG = or_(*(Vendor.category == category for category in CATALOG_CATEGORIES))
# As an array, the vendors narrow the index scan. A join would first read every matching product in the city.
VENDOR_IDS_IN_RANGE = func.array(select(Vendor.id).where(IS_APPROVED, IS_IN_RANGE).correlate(None).scalar_subquery())
CANDIDATES = (
    select(Product.id, Product.search_text, Product.name_en, DISTANCE_KM.label("distance_km"))
    .join(Vendor)
    .where(match_words(Product.search_text), col(Product.in_stock), col(Product.vendor_id) == any_(VENDOR_IDS_IN_RANGE))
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
    match_query(CANDIDATES.c.search_text, "whole_word_query").desc(),
    or_(
        func.starts_with(CANDIDATES.c.search_text, FIRST_WORD),
        func.starts_with(func.lower(CANDIDATES.c.name_en), FIRST_WORD),
    ).desc(),
)
APPROXIMATE_PRODUCT_STATEMENT = build_product_statement(
    func.strict_word_similarity(bindparam("text", type_=String), CANDIDATES.c.search_text).desc()
)

NAMED_VENDOR_IDS = (
    select(Vendor.id)
    .where(match_words(Vendor.search_text), HAS_CATALOG, IS_APPROVED, IS_IN_RANGE)
    .order_by(DISTANCE_KM)
    .limit(MAX_VENDOR_COUNT)
    .correlate(None)
)
# The vendors whose name matches and those in the parameter `vendor_ids`, nearest first.
RESULT_VENDOR_STATEMENT = (
    select_fields(Vendor, VendorSummary, *VENDOR_STATE_COLUMNS, match_words(Vendor.search_text).label("is_named"))
    .where(
        col(Vendor.id)
        == any_(
            func.array_cat(bindparam("vendor_ids", type_=ARRAY(Uuid)), func.array(NAMED_VENDOR_IDS.scalar_subquery()))
        )
    )
    .order_by(DISTANCE_KM)
)


async def fetch_results(
    session: AsyncSession, product_statement: Select[*tuple[Any, ...]], parameters: dict[str, Any]
) -> tuple[list[ProductOut], Sequence[VendorRow]]:
    products = build_products(await session.exec(product_statement, params=parameters))
    vendor_ids = list({product.vendor_id for product in products})
    return products, (await session.exec(RESULT_VENDOR_STATEMENT, params=parameters | {"vendor_ids": vendor_ids})).all()


async def search_marketplace(
    session: AsyncSession, params: SearchParams, road_router: RoadRouter, now: datetime
) -> SearchResults:
    words = split_query(params.q)
    if not words:
        return SearchResults(products=[], product_vendors=[], vendors=[], is_approximate=False)
    parameters = params.model_dump() | {
        **build_match_parameters(words, {}),
        "whole_word_query": " & ".join(words),
        "first_word": words[0],
        "text": " ".join(words),
    }
    products, vendor_rows = await fetch_results(session, PREFIX_PRODUCT_STATEMENT, parameters)
    is_approximate = not vendor_rows
    if is_approximate:
        parameters |= build_match_parameters(words, await find_corrections(session, words))
        products, vendor_rows = await fetch_results(session, APPROXIMATE_PRODUCT_STATEMENT, parameters)

    vendors = describe_vendors(vendor_rows, params, road_router, now)
    product_vendor_ids = {product.vendor_id for product in products}
    return SearchResults(
        products=products,
        product_vendors=[vendor for vendor in vendors if vendor.id in product_vendor_ids],
        vendors=[vendor for vendor, row in zip(vendors, vendor_rows, strict=True) if row.is_named][:MAX_VENDOR_COUNT],
        is_approximate=is_approximate,
    )
