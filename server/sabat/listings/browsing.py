from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import Float, any_, col, func, literal_column, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.clock import get_cairo_date
from sabat.core.coordinates import Point
from sabat.core.database import select_fields
from sabat.core.pagination import CREATION_KEY_ADAPTER, Page, PageParams, decode_cursor, split_page
from sabat.core.text_search import fetch_matches, match_words, split_query
from sabat.listings import access, terms
from sabat.listings.models import LONGITUDE_SCALE, PROJECTED_POINT_SQL, Listing, ListingPhoto, ListingStatus
from sabat.listings.schemas import (
    EditableListing,
    ListingDetail,
    ListingFields,
    ListingGroup,
    ListingParams,
    ListingSort,
    ListingSummary,
    PartyName,
)

PRICE_KEY_ADAPTER = TypeAdapter(tuple[Decimal, UUID])
DISTANCE_KEY_ADAPTER = TypeAdapter(tuple[float, UUID])

PHOTO_IDS = func.array(
    select(ListingPhoto.image_id)
    .where(ListingPhoto.listing_id == Listing.id)
    .order_by(col(ListingPhoto.sort_index))
    .correlate(Listing)
    .scalar_subquery()
).label("photo_ids")
# As an array, the matches come from the word index. A filter would test every listing for a rare word.
MATCHING_IDS = func.array(select(Listing.id).where(match_words(Listing.search_text)).correlate(None).scalar_subquery())


def build_filters(params: ListingParams) -> list[Any]:
    is_used = col(Listing.vendor_id).is_(None)
    filters = [is_used if params.group is ListingGroup.USED else ~is_used, col(Listing.status) != ListingStatus.CLOSED]
    if params.kind:
        filters.append(col(Listing.kind) == params.kind)
    if params.period:
        filters.append(col(Listing.period) == params.period)
    if params.min_price_egp:
        filters.append(col(Listing.price_egp) >= params.min_price_egp)
    if params.max_price_egp:
        filters.append(col(Listing.price_egp) <= params.max_price_egp)
    return filters


def choose_ascending_key(params: ListingParams) -> tuple[Any, TypeAdapter[Any]] | None:
    """Return the sort column and its cursor's type, or None for newest first."""
    if params.sort is ListingSort.CHEAPEST:
        return col(Listing.price_egp), PRICE_KEY_ADAPTER
    if params.sort is ListingSort.NEAREST and params.lat is not None and params.lng is not None:
        origin = func.point(params.lat, params.lng * LONGITUDE_SCALE)
        return literal_column(PROJECTED_POINT_SQL).op("<->", return_type=Float)(origin), DISTANCE_KEY_ADAPTER
    return None


async def fetch_page(
    session: AsyncSession,
    conditions: Sequence[Any],
    params: PageParams,
    ascending_key: tuple[Any, TypeAdapter[Any]] | None = None,
    words: Sequence[str] = (),
) -> Page[ListingSummary]:
    column, adapter = ascending_key or (col(Listing.created_at), CREATION_KEY_ADAPTER)
    order = (column, col(Listing.id)) if ascending_key else (column.desc(), col(Listing.id).desc())
    # The index of points cannot order by id too, so it supplies the page together with the rows that tie with its end.
    leading_ids = select(Listing.id).where(*conditions).order_by(order[0]).fetch(params.limit + 1, with_ties=True)
    if params.cursor:
        sort_key, cursor = tuple_(column, col(Listing.id)), decode_cursor(params.cursor, adapter)
        leading_ids = leading_ids.where(sort_key > cursor if ascending_key else sort_key < cursor)
    if words:
        leading_ids = leading_ids.where(col(Listing.id) == any_(MATCHING_IDS))
    statement = select_fields(Listing, ListingFields, PHOTO_IDS, column.label("sort_value"))
    statement = (
        statement.where(col(Listing.id).in_(leading_ids.correlate(None))).order_by(*order).limit(params.limit + 1)
    )
    if words:
        rows = await fetch_matches(await session.connection(), statement, words, {})
    else:
        rows = (await session.exec(statement)).all()
    rows, next_cursor = split_page(rows, params.limit, lambda row: (row.sort_value, row.id))
    return Page(items=[ListingSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


async def search_listings(session: AsyncSession, user_id: UUID, params: ListingParams) -> Page[ListingSummary]:
    conditions = [access.build_visible_condition(user_id), *build_filters(params)]
    return await fetch_page(session, conditions, params, choose_ascending_key(params), split_query(params.q))


async def fetch_photo_ids(session: AsyncSession, listing_id: UUID) -> list[UUID]:
    statement = select(ListingPhoto.image_id).where(ListingPhoto.listing_id == listing_id)
    return list(await session.exec(statement.order_by(col(ListingPhoto.sort_index))))


async def describe_listing(session: AsyncSession, listing_id: UUID, user_id: UUID, now: datetime) -> ListingDetail:
    is_manager = access.build_manager_condition(user_id)
    listing = await access.get_listing(session, listing_id, or_(is_manager, access.build_visible_condition(user_id)))
    can_manage = await access.check_listing(session, listing, is_manager)
    owner = await access.get_owner(session, listing)
    today = get_cairo_date(now)
    return ListingDetail(
        **listing.model_dump(),
        photo_ids=await fetch_photo_ids(session, listing.id),
        owner=PartyName.model_validate(access.build_party(owner)),
        can_manage=can_manage,
        can_request=not can_manage and terms.accepts_requests(listing, owner),
        max_period_count=terms.MAX_PERIOD_COUNTS[listing.period],
        last_start_day=today + terms.MAX_LEAD_TIME,
        booked_ranges=await terms.list_booked_ranges(session, listing.id, today),
    )


async def describe_editable_listing(session: AsyncSession, listing: Listing) -> EditableListing:
    photo_ids = await fetch_photo_ids(session, listing.id)
    return EditableListing(**listing.model_dump(), photo_ids=photo_ids, location=Point.model_validate(listing))
