"""Routes for the seller of a used item and for a rental vendor's staff."""

from uuid import UUID

from fastapi import APIRouter, status
from sqlmodel import col

from sabat.accounts.dependencies import CurrentUser
from sabat.core.idempotency import IdempotencyKey
from sabat.core.pagination import Page, PageQuery
from sabat.listings import access, browsing, editing
from sabat.listings.models import Listing
from sabat.listings.schemas import EditableListing, ListingInput, ListingStatusInput, ListingSummary
from sabat.runtime import Now, Session
from sabat.vendors.dependencies import StaffVendor

router = APIRouter()


@router.get("/me/listings")
async def list_own_listings(params: PageQuery, user: CurrentUser, session: Session) -> Page[ListingSummary]:
    return await browsing.fetch_page(session, [access.build_seller_condition(user.id)], params)


@router.get("/staff/vendors/{vendor_id}/listings")
async def list_vendor_listings(params: PageQuery, vendor: StaffVendor, session: Session) -> Page[ListingSummary]:
    return await browsing.fetch_page(session, [col(Listing.vendor_id) == vendor.id], params)


@router.post("/listings", status_code=status.HTTP_201_CREATED)
async def create_used_listing(
    body: ListingInput, idempotency_key: IdempotencyKey, user: CurrentUser, session: Session, now: Now
) -> EditableListing:
    listing = await editing.create_listing(session, user.id, None, body, idempotency_key, now)
    return await browsing.describe_editable_listing(session, listing)


@router.post("/staff/vendors/{vendor_id}/listings", status_code=status.HTTP_201_CREATED)
async def create_rental_listing(
    body: ListingInput,
    idempotency_key: IdempotencyKey,
    vendor: StaffVendor,
    user: CurrentUser,
    session: Session,
    now: Now,
) -> EditableListing:
    listing = await editing.create_listing(session, user.id, vendor, body, idempotency_key, now)
    return await browsing.describe_editable_listing(session, listing)


@router.get("/listings/{listing_id}/editable")
async def get_editable_listing(listing_id: UUID, user: CurrentUser, session: Session) -> EditableListing:
    listing = await access.get_listing(session, listing_id, access.build_manager_condition(user.id))
    return await browsing.describe_editable_listing(session, listing)


@router.put("/listings/{listing_id}")
async def update_listing(listing_id: UUID, body: ListingInput, user: CurrentUser, session: Session) -> EditableListing:
    listing = await access.get_listing(session, listing_id, access.build_manager_condition(user.id), for_update=True)
    await editing.update_listing(session, listing, body, user.id)
    return await browsing.describe_editable_listing(session, listing)


@router.put("/listings/{listing_id}/status", status_code=status.HTTP_204_NO_CONTENT)
async def set_listing_status(
    listing_id: UUID, body: ListingStatusInput, user: CurrentUser, session: Session, now: Now
) -> None:
    listing = await access.get_listing(session, listing_id, access.build_manager_condition(user.id), for_update=True)
    await editing.change_status(session, listing, body.status, now)
