"""The life cycle of booking requests. Callers hold the listing's lock."""

from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.clock import get_cairo_date
from sabat.core.errors import ForbiddenError, NotFoundError
from sabat.core.idempotency import claim_idempotency_key
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.listings import access, terms, threads
from sabat.listings.errors import ListingPriceChangedError, ListingUnavailableError, RequestTransitionError
from sabat.listings.models import (
    Inquiry,
    InquirySide,
    Listing,
    ListingKind,
    ListingRequest,
    ListingRequestStatus,
    ListingStatus,
)
from sabat.listings.schemas import ListingRequestInput
from sabat.listings.threads import Thread

REQUEST_LIMIT = RateLimit("listing_request", 30, timedelta(days=1))


async def create_request(
    session: AsyncSession,
    listing_id: UUID,
    customer_id: UUID,
    body: ListingRequestInput,
    idempotency_key: str,
    now: datetime,
) -> Thread:
    """Create a request, which replaces the customer's pending one for the same listing."""
    claim = await claim_idempotency_key(session, customer_id, idempotency_key, (listing_id, body), now)
    thread = await threads.open_thread(session, listing_id, customer_id, now)
    if claim.is_replay:
        return thread

    await consume_rate_limit(session, REQUEST_LIMIT, customer_id, now)
    await threads.require_open_thread(session, thread)
    listing = thread.listing
    if not terms.accepts_requests(listing, await access.get_owner(session, listing)):
        raise ListingUnavailableError(f"Listing {listing_id} is {listing.status}, or its vendor is paused")
    quote = terms.calculate_terms(listing, body, get_cairo_date(now))
    if quote.total_egp != body.expected_total_egp:
        raise ListingPriceChangedError(f"total_egp is {quote.total_egp}, not {body.expected_total_egp}")
    await terms.require_free_dates(session, listing_id, quote)

    pending = select(ListingRequest).where(ListingRequest.inquiry_id == thread.inquiry.id, terms.IS_PENDING)
    if previous := (await session.exec(pending)).first():
        await record_status(session, thread, previous, ListingRequestStatus.CANCELLED, now)
    request = ListingRequest(
        **quote.model_dump(), id=claim.resource_id, inquiry_id=thread.inquiry.id, listing_id=listing_id, created_at=now
    )
    session.add(request)
    await record_status(session, thread, request, ListingRequestStatus.PENDING, now)
    return thread


async def record_status(
    session: AsyncSession, thread: Thread, request: ListingRequest, status: ListingRequestStatus, now: datetime
) -> None:
    request.status = status
    await session.flush()
    await threads.append_message(session, thread, now, request=request)


async def end_requests(
    session: AsyncSession, listing: Listing, status: ListingRequestStatus, now: datetime, *conditions: Any
) -> None:
    """Give `status` to the listing's requests that match `conditions`, on the owner's behalf."""
    statement = select(ListingRequest, Inquiry).join(Inquiry).where(ListingRequest.listing_id == listing.id)
    for request, inquiry in (await session.exec(statement.where(*conditions))).all():
        await record_status(session, Thread(inquiry, listing, InquirySide.OWNER), request, status, now)


def has_started(request: ListingRequest, today: date) -> bool:
    return request.starts_on is not None and request.starts_on < today


def can_cancel(thread: Thread, request: ListingRequest, today: date) -> bool:
    """The owner can end a rental that has started, for an early return. A sold item's request is final."""
    if request.status is ListingRequestStatus.PENDING:
        return not thread.is_owner
    is_sold = thread.listing.kind is ListingKind.USED and thread.listing.status is ListingStatus.CLOSED
    is_accepted = request.status is ListingRequestStatus.ACCEPTED
    return is_accepted and not is_sold and (thread.is_owner or not has_started(request, today))


async def accept_request(session: AsyncSession, thread: Thread, request: ListingRequest, now: datetime) -> None:
    listing = thread.listing
    await threads.require_open_thread(session, thread)
    await terms.require_free_dates(session, listing.id, request)
    thread.inquiry.has_owner_replied = True
    if listing.kind is ListingKind.USED:
        listing.status = ListingStatus.RESERVED
    await record_status(session, thread, request, ListingRequestStatus.ACCEPTED, now)
    overlaps = terms.build_overlap_condition(request)
    await end_requests(session, listing, ListingRequestStatus.DECLINED, now, terms.IS_PENDING, overlaps)


async def cancel_request(session: AsyncSession, thread: Thread, request: ListingRequest, now: datetime) -> None:
    if not can_cancel(thread, request, get_cairo_date(now)):
        raise RequestTransitionError(f"The {thread.side} cannot cancel request {request.id}, which is {request.status}")
    if request.status is ListingRequestStatus.ACCEPTED and thread.listing.kind is ListingKind.USED:
        thread.listing.status = ListingStatus.ACTIVE
    await record_status(session, thread, request, ListingRequestStatus.CANCELLED, now)


async def decide_request(
    session: AsyncSession, thread: Thread, request_id: UUID, status: ListingRequestStatus, now: datetime
) -> None:
    """Accept, decline or cancel. Repeating a decision changes nothing."""
    request = await session.get(ListingRequest, request_id)
    if request is None or request.inquiry_id != thread.inquiry.id:
        raise NotFoundError(f"Request {request_id} not found")
    if status is not ListingRequestStatus.CANCELLED and not thread.is_owner:
        raise ForbiddenError(f"Only the listing's owner can set status {status}")
    if request.status is status:
        return
    if status is ListingRequestStatus.CANCELLED:
        await cancel_request(session, thread, request, now)
    elif request.status is not ListingRequestStatus.PENDING or has_started(request, get_cairo_date(now)):
        raise RequestTransitionError(f"Request {request_id} is {request.status} and starts on {request.starts_on}")
    elif status is ListingRequestStatus.ACCEPTED:
        await accept_request(session, thread, request, now)
    else:
        await record_status(session, thread, request, status, now)


async def expire_next_listing_requests(session: AsyncSession, now: datetime) -> bool:
    """Expire one listing's pending requests whose first day has passed. Return False when there are none."""
    is_overdue = terms.IS_PENDING, col(ListingRequest.starts_on) < get_cairo_date(now)
    statement = select(Listing).where(col(Listing.id).in_(select(ListingRequest.listing_id).where(*is_overdue)))
    if listing := (await session.exec(statement.limit(1).with_for_update(skip_locked=True))).first():
        await end_requests(session, listing, ListingRequestStatus.EXPIRED, now, *is_overdue)
    return listing is not None
