"""The dates and total of a request, and whether a listing is free for them."""

import calendar
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Date, cast
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.core.database import select_fields
from sabat.listings.errors import DatesUnavailableError, InvalidRentalDatesError
from sabat.listings.models import Listing, ListingPeriod, ListingRequest, ListingRequestStatus, ListingStatus
from sabat.listings.schemas import BookedRange, ListingTerms, RentalDates
from sabat.vendors.models import Vendor

MAX_PERIOD_COUNTS = {ListingPeriod.ONCE: 1, ListingPeriod.DAY: 90, ListingPeriod.MONTH: 24}
MAX_LEAD_TIME = timedelta(days=365)

IS_ACCEPTED = col(ListingRequest.status) == ListingRequestStatus.ACCEPTED
IS_PENDING = col(ListingRequest.status) == ListingRequestStatus.PENDING


def add_months(day: date, month_count: int) -> date:
    """A day that the target month lacks becomes its last day: 31 January plus one month is 28 February."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    _, day_count = calendar.monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(day.day, day_count))


def calculate_terms(listing: Listing, dates: RentalDates, today: date) -> ListingTerms:
    period, starts_on, count = listing.period, dates.starts_on, dates.period_count
    if period is ListingPeriod.ONCE:
        return ListingTerms(starts_on=None, ends_on=None, period=period, period_count=1, total_egp=listing.price_egp)
    if starts_on is None or not today <= starts_on <= today + MAX_LEAD_TIME:
        raise InvalidRentalDatesError(f"starts_on must be from {today} to {today + MAX_LEAD_TIME}, got {starts_on}")
    if count > MAX_PERIOD_COUNTS[period]:
        raise InvalidRentalDatesError(f"period_count must be at most {MAX_PERIOD_COUNTS[period]}, got {count}")
    ends_on = starts_on + timedelta(days=count) if period is ListingPeriod.DAY else add_months(starts_on, count)
    return ListingTerms(
        starts_on=starts_on, ends_on=ends_on, period=period, period_count=count, total_egp=listing.price_egp * count
    )


def accepts_requests(listing: Listing, owner: User | Vendor) -> bool:
    return listing.status is ListingStatus.ACTIVE and not (isinstance(owner, Vendor) and owner.is_paused)


def build_overlap_condition(terms: ListingTerms | ListingRequest) -> ColumnElement[bool]:
    dates = func.daterange(cast(terms.starts_on, Date), cast(terms.ends_on, Date))
    return func.daterange(ListingRequest.starts_on, ListingRequest.ends_on).bool_op("&&")(dates)


async def require_free_dates(session: AsyncSession, listing_id: UUID, terms: ListingTerms | ListingRequest) -> None:
    conflicts = select(ListingRequest.id).where(
        ListingRequest.listing_id == listing_id, IS_ACCEPTED, build_overlap_condition(terms)
    )
    if (await session.exec(conflicts)).first():
        raise DatesUnavailableError(f"Listing {listing_id} is booked between {terms.starts_on} and {terms.ends_on}")


async def list_booked_ranges(session: AsyncSession, listing_id: UUID, today: date) -> list[BookedRange]:
    statement = select_fields(ListingRequest, BookedRange).where(
        ListingRequest.listing_id == listing_id, IS_ACCEPTED, col(ListingRequest.ends_on) > today
    )
    return [BookedRange.model_validate(row) for row in await session.exec(statement.order_by("starts_on"))]
