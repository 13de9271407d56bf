"""Finds medical vendors for customers."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Subquery
from sqlmodel import Float, cast, col, func, null, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sabat.addresses.service import get_own_address
from sabat.bookings.medical_services import list_services
from sabat.bookings.models import MedicalService, Slot
from sabat.bookings.schemas import (
    BookingAvailability,
    MedicalCenterDetail,
    MedicalCenterOut,
    MedicalCenterParams,
    MedicalCenterSort,
    MedicalCenterSummary,
)
from sabat.bookings.slots import build_free_slot_condition, list_free_slot_days
from sabat.core.coordinates import Point, build_distance_km_expression
from sabat.core.database import select_fields
from sabat.core.errors import NotFoundError
from sabat.core.pagination import Page, decode_cursor, split_page
from sabat.core.search_text import normalize_search_text
from sabat.core.types import ApprovalStatus
from sabat.vendors.models import Vendor, VendorCategory
from sabat.vendors.service import get_approved_vendor, is_in_range

CURSOR_ADAPTER = TypeAdapter(tuple[FiniteFloat, UUID])
# Later than any slot, in epoch seconds.
MISSING_SORT_VALUE = 1e12


def aggregate_matching_services(params: MedicalCenterParams) -> Subquery:
    """Return one row for each bookable vendor that has a service matching `params`."""
    search_text = func.concat_ws(" ", Vendor.search_text, MedicalService.search_text)
    conditions = [search_text.contains(word, autoescape=True) for word in normalize_search_text(params.q).split()]
    if params.kind:
        conditions.append(col(MedicalService.kind) == params.kind)
    if params.specialty:
        conditions.append(col(MedicalService.specialty) == params.specialty)
    if params.has_home_visit:
        conditions.append(col(MedicalService.has_home_visit).is_(True))
        if params.lat is not None and params.lng is not None:
            conditions.append(build_distance_expression(params) <= col(Vendor.radius_km))
    return (
        select(
            MedicalService.vendor_id,
            func.array_agg(col(MedicalService.kind).distinct()).label("kinds"),
            func.min(MedicalService.price_egp).label("min_price_egp"),
            func.bool_or(MedicalService.has_home_visit).label("has_home_visit"),
        )
        .join(Vendor)
        .where(Vendor.status == ApprovalStatus.APPROVED, ~col(Vendor.is_paused), *conditions)
        .group_by(col(MedicalService.vendor_id))
        .subquery()
    )


def build_distance_expression(params: MedicalCenterParams) -> ColumnElement[Any]:
    if params.lat is None or params.lng is None:
        return cast(null(), Float)
    return build_distance_km_expression(Vendor.lat, Vendor.lng, Point(lat=params.lat, lng=params.lng))


async def search_centers(
    session: AsyncSession, params: MedicalCenterParams, now: datetime
) -> Page[MedicalCenterSummary]:
    services = aggregate_matching_services(params)
    distance_km = build_distance_expression(params)
    next_slot_at = (
        select(func.min(Slot.starts_at))
        .where(Slot.vendor_id == Vendor.id, build_free_slot_condition(now))
        .scalar_subquery()
    )
    sort_expressions = {
        MedicalCenterSort.NEAREST: distance_km,
        MedicalCenterSort.SOONEST: func.extract("epoch", next_slot_at),
        MedicalCenterSort.CHEAPEST: services.c.min_price_egp,
    }
    sort_value = func.coalesce(cast(sort_expressions[params.sort], Float), MISSING_SORT_VALUE).label("sort_value")
    statement: Select[*tuple[Any, ...]] = Select(
        *select_fields(Vendor, MedicalCenterOut).selected_columns,
        *services.c,
        distance_km.label("distance_km"),
        next_slot_at.label("next_slot_at"),
        sort_value,
    ).where(services.c.vendor_id == Vendor.id)
    if params.cursor:
        statement = statement.where(tuple_(sort_value, col(Vendor.id)) > decode_cursor(params.cursor, CURSOR_ADAPTER))
    result = await session.exec(statement.order_by(sort_value, col(Vendor.id)).limit(params.limit + 1))
    rows: Any
    rows, next_cursor = split_page(result.all(), params.limit, lambda row: (row[-1], row[0]))
    return Page(items=[MedicalCenterSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


async def get_medical_vendor(session: AsyncSession, vendor_id: UUID) -> Vendor:
    vendor = await get_approved_vendor(session, vendor_id)
    if vendor.category is not VendorCategory.MEDICAL:
        raise NotFoundError(f"Medical vendor {vendor_id} not found")
    return vendor


async def describe_center(session: AsyncSession, vendor_id: UUID) -> MedicalCenterDetail:
    vendor = await get_medical_vendor(session, vendor_id)
    services = await list_services(session, vendor_id)
    return MedicalCenterDetail(
        **dict(MedicalCenterOut.model_validate(vendor)), services=services, is_paused=vendor.is_paused
    )


async def find_availability(
    session: AsyncSession, vendor_id: UUID, customer_id: UUID, address_id: UUID | None, now: datetime
) -> BookingAvailability:
    vendor = await get_medical_vendor(session, vendor_id)
    address = await get_own_address(session, customer_id, address_id) if address_id else None
    return BookingAvailability(
        days=[] if vendor.is_paused else await list_free_slot_days(session, vendor_id, now),
        is_out_of_range=address is not None and not is_in_range(vendor, address),
    )
