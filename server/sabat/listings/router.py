from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from sabat.accounts.dependencies import CurrentUser
from sabat.core.clock import get_cairo_date
from sabat.core.events import Topic
from sabat.core.idempotency import IdempotencyKey
from sabat.core.pagination import Page
from sabat.listings import access, browsing, inquiry_router, owner_router, requests, terms, threads
from sabat.listings.schemas import (
    InquiryReference,
    ListingDetail,
    ListingParams,
    ListingRequestInput,
    ListingSummary,
    ListingTerms,
    RentalDates,
)
from sabat.moderation.models import ReportTargetType
from sabat.moderation.schemas import ContentReportInput
from sabat.moderation.service import add_block, report_content
from sabat.runtime import Now, Session

router = APIRouter(tags=[Topic.LISTINGS])
router.include_router(owner_router.router)
router.include_router(inquiry_router.router)


@router.get("/listings")
async def list_listings(
    params: Annotated[ListingParams, Query()], user: CurrentUser, session: Session
) -> Page[ListingSummary]:
    return await browsing.search_listings(session, user.id, params)


@router.get("/listings/{listing_id}")
async def get_listing(listing_id: UUID, user: CurrentUser, session: Session, now: Now) -> ListingDetail:
    return await browsing.describe_listing(session, listing_id, user.id, now)


@router.get("/listings/{listing_id}/quote")
async def get_listing_quote(
    listing_id: UUID, dates: Annotated[RentalDates, Query()], user: CurrentUser, session: Session, now: Now
) -> ListingTerms:
    listing = await access.get_listing(session, listing_id, access.build_visible_condition(user.id))
    quote = terms.calculate_terms(listing, dates, get_cairo_date(now))
    await terms.require_free_dates(session, listing_id, quote)
    return quote


@router.post("/listings/{listing_id}/inquiry")
async def open_inquiry(listing_id: UUID, user: CurrentUser, session: Session, now: Now) -> InquiryReference:
    thread = await threads.open_thread(session, listing_id, user.id, now)
    return InquiryReference(inquiry_id=thread.inquiry.id)


@router.post("/listings/{listing_id}/requests", status_code=status.HTTP_201_CREATED)
async def create_listing_request(
    listing_id: UUID,
    body: ListingRequestInput,
    idempotency_key: IdempotencyKey,
    user: CurrentUser,
    session: Session,
    now: Now,
) -> InquiryReference:
    thread = await requests.create_request(session, listing_id, user.id, body, idempotency_key, now)
    return InquiryReference(inquiry_id=thread.inquiry.id)


@router.post("/listings/{listing_id}/report", status_code=status.HTTP_204_NO_CONTENT)
async def report_listing(
    listing_id: UUID, body: ContentReportInput, user: CurrentUser, session: Session, now: Now
) -> None:
    await access.get_listing(session, listing_id)
    await report_content(session, user.id, ReportTargetType.LISTING, listing_id, body, now)


@router.post("/listings/{listing_id}/block-owner", status_code=status.HTTP_204_NO_CONTENT)
async def block_listing_owner(listing_id: UUID, user: CurrentUser, session: Session, now: Now) -> None:
    listing = await access.get_listing(session, listing_id, access.build_published_condition())
    await add_block(session, user.id, access.build_party(await access.get_owner(session, listing)), now)
