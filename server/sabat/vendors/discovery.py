"""What customers see of vendors: who delivers to a point, when, and for what fee."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from math import inf
from types import SimpleNamespace
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Float, bindparam
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col

from sabat.core.coordinates import Located, build_distance_km_expression
from sabat.core.database import select_fields
from sabat.core.pagination import decode_cursor, split_page
from sabat.core.text_search import fetch_matches, match_words, split_query
from sabat.core.types import ApprovalStatus
from sabat.integrations.road_router import ROAD_DETOUR_FACTOR, RoadRouter
from sabat.vendors.delivery_terms import calculate_delivery_fee, calculate_travel_minutes
from sabat.vendors.hours import find_next_open_time
from sabat.vendors.models import Vendor, VendorTag
from sabat.vendors.schemas import DeliveryEstimate, VendorListParams, VendorOut, VendorPage, VendorSort, VendorSummary
from sabat.vendors.service import is_in_range, is_vendor_open

# A row with the columns of VendorSummary and VENDOR_STATE_COLUMNS.
type VendorRow = Any
type SortKey = tuple[bool, float, UUID]

SORT_KEY_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(tuple[bool, float, UUID])
IS_APPROVED = col(Vendor.status) == ApprovalStatus.APPROVED
VENDOR_STATE_COLUMNS = (Vendor.open_hours, Vendor.radius_km, Vendor.preparation_minutes)
VENDOR_STATEMENT = select_fields(Vendor, VendorSummary, *VENDOR_STATE_COLUMNS, Vendor.address_text).where(IS_APPROVED)

# These take the destination from the statement parameters `lat` and `lng`, so that statements are built only once.
DISTANCE_KM = build_distance_km_expression(
    Vendor.lat, Vendor.lng, SimpleNamespace(lat=bindparam("lat", type_=Float), lng=bindparam("lng", type_=Float))
)
IS_IN_RANGE = Vendor.radius_km >= DISTANCE_KM
CANDIDATE_STATEMENT = select_fields(
    Vendor, VendorSummary, *VENDOR_STATE_COLUMNS, DISTANCE_KM.label("straight_distance_km")
).where(IS_APPROVED, col(Vendor.category) == bindparam("category"), IS_IN_RANGE)
MATCHING_CANDIDATE_STATEMENT = CANDIDATE_STATEMENT.where(match_words(Vendor.search_text))


def calculate_delivery_minutes(vendor: VendorRow, distance_km: Decimal | float) -> int:
    preparation_minutes: int = vendor.preparation_minutes
    return preparation_minutes + calculate_travel_minutes(distance_km)


def estimate_delivery(vendor: VendorRow, distance_km: Decimal) -> DeliveryEstimate:
    return DeliveryEstimate(
        distance_km=float(distance_km),
        fee=calculate_delivery_fee(distance_km),
        minutes=calculate_delivery_minutes(vendor, distance_km),
    )


def build_vendor_out(vendor: VendorRow, delivery: DeliveryEstimate | None, now: datetime) -> VendorOut:
    is_open = is_vendor_open(vendor, now)
    next_open_at = None if is_open or vendor.is_paused else find_next_open_time(vendor.open_hours, now)
    return VendorOut(**vendor._asdict(), is_open=is_open, next_open_at=next_open_at, delivery=delivery)


def describe_vendors(
    vendors: Sequence[VendorRow], destination: Located | None, road_router: RoadRouter, now: datetime
) -> list[VendorOut]:
    """Add the open state and, for vendors that deliver to `destination`, the road fee and time."""
    in_range = [vendor for vendor in vendors if destination and is_in_range(vendor, destination)]
    distances = road_router.measure_distances(in_range, destination) if destination and in_range else []
    deliveries = {
        vendor.id: estimate_delivery(vendor, distance.distance_km)
        for vendor, distance in zip(in_range, distances, strict=True)
    }
    return [build_vendor_out(vendor, deliveries.get(vendor.id), now) for vendor in vendors]


def get_sort_value(sort: VendorSort, rating_avg: float, distance_km: float, minutes: float) -> float:
    if sort is VendorSort.TOP_RATED:
        return -rating_avg
    return minutes if sort is VendorSort.FASTEST else distance_km


def get_routed_sort_key(sort: VendorSort, vendor: VendorOut) -> tuple[bool, float]:
    distance_km, minutes = (vendor.delivery.distance_km, vendor.delivery.minutes) if vendor.delivery else (inf, inf)
    return not vendor.is_open, get_sort_value(sort, vendor.rating_avg, distance_km, minutes)


def rank_vendors(
    vendors: Sequence[VendorRow], params: VendorListParams, now: datetime
) -> list[tuple[SortKey, VendorRow]]:
    """Filter and sort, open vendors first. Distances are estimated, because routing every vendor would be slow."""
    ranked = []
    for vendor in vendors:
        if vendor.rating_avg < params.min_rating or (params.tags and set(params.tags).isdisjoint(vendor.tags)):
            continue
        is_open = is_vendor_open(vendor, now)
        if is_open or not params.is_open_only:
            distance_km = vendor.straight_distance_km * ROAD_DETOUR_FACTOR
            minutes = calculate_delivery_minutes(vendor, distance_km)
            sort_value = get_sort_value(params.sort, vendor.rating_avg, distance_km, minutes)
            ranked.append(((not is_open, sort_value, vendor.id), vendor))
    return sorted(ranked, key=lambda entry: entry[0])


async def fetch_candidates(connection: AsyncConnection, params: VendorListParams) -> Sequence[VendorRow]:
    parameters = {"category": params.category, "lat": params.lat, "lng": params.lng}
    if words := split_query(params.q):
        return await fetch_matches(connection, MATCHING_CANDIDATE_STATEMENT, words, parameters)
    return (await connection.execute(CANDIDATE_STATEMENT, parameters)).all()


async def list_vendors(
    connection: AsyncConnection, params: VendorListParams, road_router: RoadRouter, now: datetime
) -> VendorPage:
    candidates = await fetch_candidates(connection, params)
    ranked = rank_vendors(candidates, params, now)
    total_count = len(ranked)
    if params.cursor:
        last_key = decode_cursor(params.cursor, SORT_KEY_ADAPTER)
        ranked = [entry for entry in ranked if entry[0] > last_key]
    page, next_cursor = split_page(ranked, params.limit, lambda entry: entry[0])

    items = describe_vendors([vendor for _, vendor in page], params, road_router, now)
    items.sort(key=lambda item: get_routed_sort_key(params.sort, item))
    candidate_tags = {tag for vendor in candidates for tag in vendor.tags}
    available_tags = [tag for tag in VendorTag if tag in candidate_tags]
    return VendorPage(items=items, next_cursor=next_cursor, total_count=total_count, available_tags=available_tags)
