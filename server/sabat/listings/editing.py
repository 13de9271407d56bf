from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_active_user
from sabat.addresses.districts import resolve_district
from sabat.core.coordinates import Point
from sabat.core.idempotency import claim_idempotency_key
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.core.search_text import build_search_text
from sabat.listings import requests, threads
from sabat.listings.browsing import fetch_photo_ids
from sabat.listings.errors import InvalidListingKindError, NotRentalVendorError
from sabat.listings.models import Listing, ListingKind, ListingPeriod, ListingPhoto, ListingRequestStatus, ListingStatus
from sabat.listings.schemas import ListingInput
from sabat.listings.terms import IS_ACCEPTED, IS_PENDING
from sabat.media.models import ImagePurpose
from sabat.media.service import require_own_images
from sabat.vendors.models import Vendor, VendorCategory

SELLER_CREATION_LIMIT = RateLimit("used_listing", 20, timedelta(days=1))
# A grid of about 1 km, so that sorting by distance cannot locate a seller's home.
COORDINATE_DECIMAL_COUNT = 2
COPIED_FIELDS = {"kind", "title", "description", "price_egp", "period"}


def validate_kind(request: ListingInput, *, is_rental: bool) -> None:
    if (request.kind is ListingKind.USED) == is_rental or (request.period is ListingPeriod.ONCE) == is_rental:
        expected = "a car or property by the day or month" if is_rental else "a used item with period once"
        raise InvalidListingKindError(f"Expected {expected}, got kind {request.kind} and period {request.period}")


async def resolve_location(session: AsyncSession, point: Point) -> dict[str, Any]:
    return {
        "lat": round(point.lat, COORDINATE_DECIMAL_COUNT),
        "lng": round(point.lng, COORDINATE_DECIMAL_COUNT),
        **await resolve_district(session, point),
    }


async def save_listing(session: AsyncSession, listing: Listing, photo_ids: list[UUID], editor_id: UUID) -> None:
    """Store the listing and replace its photos. Photos that it already has may be another staff member's uploads."""
    listing.search_text = build_search_text(listing.title, listing.district_ar, listing.district_en)
    session.add(listing)
    new_ids = set(photo_ids) - set(await fetch_photo_ids(session, listing.id))
    await require_own_images(session, new_ids, editor_id, ImagePurpose.LISTING)
    await session.exec(delete(ListingPhoto).where(col(ListingPhoto.listing_id) == listing.id))
    session.add_all(
        ListingPhoto(listing_id=listing.id, sort_index=index, image_id=image_id)
        for index, image_id in enumerate(dict.fromkeys(photo_ids))
    )


async def create_listing(
    session: AsyncSession,
    user_id: UUID,
    vendor: Vendor | None,
    request: ListingInput,
    idempotency_key: str,
    now: datetime,
) -> Listing:
    if vendor and vendor.category is not VendorCategory.RENTAL:
        raise NotRentalVendorError(f"Vendor {vendor.id} has category {vendor.category}")
    validate_kind(request, is_rental=vendor is not None)
    vendor_id = vendor.id if vendor else None
    claim = await claim_idempotency_key(session, user_id, idempotency_key, (vendor_id, request), now)
    if claim.is_replay:
        return await session.get_one(Listing, claim.resource_id)

    await lock_active_user(session, user_id)
    if vendor is None:
        await consume_rate_limit(session, SELLER_CREATION_LIMIT, user_id, now)
    listing = Listing(
        **request.model_dump(include=COPIED_FIELDS),
        **await resolve_location(session, request.location),
        id=claim.resource_id,
        owner_id=vendor.owner_id if vendor else user_id,
        vendor_id=vendor_id,
        created_at=now,
    )
    await save_listing(session, listing, request.photo_ids, user_id)
    return listing


async def update_listing(session: AsyncSession, listing: Listing, request: ListingInput, editor_id: UUID) -> None:
    validate_kind(request, is_rental=listing.vendor_id is not None)
    # The stored point is rounded, and may lie in a neighbouring district.
    if request.location != Point.model_validate(listing):
        listing.sqlmodel_update(await resolve_location(session, request.location))
    listing.sqlmodel_update(request.model_dump(include=COPIED_FIELDS))
    await save_listing(session, listing, request.photo_ids, editor_id)


async def change_status(session: AsyncSession, listing: Listing, status: ListingStatus, now: datetime) -> None:
    """Closing declines the pending requests. Making a used item available again cancels its reservation."""
    listing.status = status
    await threads.publish_listing_change(session, listing)
    if status is ListingStatus.CLOSED:
        await requests.end_requests(session, listing, ListingRequestStatus.DECLINED, now, IS_PENDING)
    elif status is ListingStatus.ACTIVE and listing.kind is ListingKind.USED:
        await requests.end_requests(session, listing, ListingRequestStatus.CANCELLED, now, IS_ACCEPTED)
