"""Searches the products and names of all vendors that deliver to a point."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ARRAY, Select, all_, any_, bindparam, false, join, union
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import String, col, func, literal_column, or_, select

from sabat.catalog.browsing import build_products
from sabat.catalog.models import Product
from sabat.catalog.schemas import ProductOut
from sabat.core.database import list_columns
from sabat.core.text_search import build_match_parameters, find_corrections, match_words, split_query
from sabat.integrations.road_router import RoadRouter
from sabat.search.schemas import SearchParams, SearchResults
from sabat.vendors.discovery import DISTANCE_KM, IS_APPROVED, IS_IN_RANGE, VENDOR_STATE_COLUMNS, describe_vendors
from sabat.vendors.models import CATALOG_CATEGORIES, Vendor
from sabat.vendors.schemas import VendorSummary

MAX_VENDOR_COUNT = 5
# Bounds the cost of ranking for a query as general as "tab".
MAX_CANDIDATE_COUNT = 1000

HAS_CATALOG = or_(*(Vendor.category == category for category in CATALOG_CATEGORIES))
# As an array, the vendors narrow the index scan. A join would first read every matching product in the city.
VENDOR_IDS_IN_RANGE = func.array(select(Vendor.id).where(IS_APPROVED, IS_IN_RANGE).correlate(None).scalar_subquery())
CANDIDATES = (
    select(Product.id, Product.vendor_id, Product.search_text, Product.name_en)
    .add_columns(DISTANCE_KM.label("distance_km"))
    .join(Vendor)
    .where(match_words(Product.search_text), col(Product.in_stock), col(Product.vendor_id) == any_(VENDOR_IDS_IN_RANGE))
    .limit(MAX_CANDIDATE_COUNT)
    .subquery()
)
IS_NAMED = match_words(Vendor.search_text)
NAMED_VENDOR_IDS = (
    select(Vendor.id)
    .where(IS_NAMED, HAS_CATALOG, IS_APPROVED, IS_IN_RANGE)
    .order_by(DISTANCE_KM)
    .limit(MAX_VENDOR_COUNT)
)
PRODUCT_COLUMNS = [column.label(f"product_{column.key}") for column in list_columns(Product, ProductOut)]
VENDOR_COLUMNS: list[Any] = [*list_columns(Vendor, VendorSummary), *VENDOR_STATE_COLUMNS, IS_NAMED.label("is_named")]


def build_statement(*relevance: Any) -> Select[*tuple[Any, ...]]:
    """Return a row for each of the best products, then one for each of their vendors and each matching vendor.

    Products are ordered by `relevance`, then the shortest name, then the nearest vendor. Vendors are nearest first.
    """
    ranking = (*relevance, func.length(CANDIDATES.c.search_text), CANDIDATES.c.distance_km, CANDIDATES.c.id)
    rank = func.row_number().over(order_by=ranking).label("rank")
    best = select(CANDIDATES.c.id, CANDIDATES.c.vendor_id, rank).order_by(*ranking).limit(bindparam("limit")).cte()
    vendor_ids = union(select(best.c.vendor_id), NAMED_VENDOR_IDS).subquery()
    products = join(best, Product, best.c.id == Product.id)
    vendors = join(vendor_ids, Vendor, vendor_ids.c.vendor_id == Vendor.id)
    # A full join on false returns both sets of rows in one round trip, each with nulls in the other's columns.
    statement: Select[*tuple[Any, ...]] = Select(*PRODUCT_COLUMNS, *VENDOR_COLUMNS)
    return statement.select_from(join(products, vendors, false(), full=True)).order_by(best.c.rank, DISTANCE_KM)


SPACE = literal_column("' '", String)
HAS_WHOLE_WORDS = (SPACE + CANDIDATES.c.search_text + SPACE).like(all_(bindparam("word_patterns", type_=ARRAY(String))))
FIRST_WORD = bindparam("first_word", type_=String)
STARTS_WITH_QUERY = or_(
    func.starts_with(CANDIDATES.c.search_text, FIRST_WORD),
    func.starts_with(func.lower(CANDIDATES.c.name_en.collate("C")), FIRST_WORD),
)
PREFIX_STATEMENT = build_statement(HAS_WHOLE_WORDS.desc(), STARTS_WITH_QUERY.desc())
APPROXIMATE_STATEMENT = build_statement(
    func.strict_word_similarity(bindparam("text", type_=String), CANDIDATES.c.search_text).desc()
)


async def fetch_prefix_matches(connection: AsyncConnection, params: SearchParams, words: list[str]) -> Sequence[Any]:
    parameters = params.model_dump() | build_match_parameters(words, {})
    parameters |= {"word_patterns": [f"% {word} %" for word in words], "first_word": words[0]}
    return (await connection.execute(PREFIX_STATEMENT, parameters)).all()


async def fetch_similar_matches(connection: AsyncConnection, params: SearchParams, words: list[str]) -> Sequence[Any]:
    parameters = params.model_dump() | build_match_parameters(words, await find_corrections(connection, words))
    return (await connection.execute(APPROXIMATE_STATEMENT, parameters | {"text": " ".join(words)})).all()


async def search_marketplace(
    connection: AsyncConnection, params: SearchParams, road_router: RoadRouter, now: datetime
) -> SearchResults:
    words = split_query(params.q)
    if not words:
        return SearchResults(products=[], product_vendors=[], vendors=[], is_approximate=False)
    rows = await fetch_prefix_matches(connection, params, words)
    is_approximate = not rows
    if is_approximate:
        rows = await fetch_similar_matches(connection, params, words)

    products = build_products(row for row in rows if row.product_id)
    vendor_rows = rows[len(products) :]
    vendors = describe_vendors(vendor_rows, params, road_router, now)
    product_vendor_ids = {product.vendor_id for product in products}
    return SearchResults(
        products=products,
        product_vendors=[vendor for vendor in vendors if vendor.id in product_vendor_ids],
        vendors=[vendor for vendor, row in zip(vendors, vendor_rows, strict=True) if row.is_named][:MAX_VENDOR_COUNT],
        is_approximate=is_approximate,
    )
