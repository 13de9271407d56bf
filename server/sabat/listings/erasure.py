from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select, union_all
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.listings.models import Inquiry, Listing, ListingKind, ListingRequest, ListingStatus
from sabat.listings.terms import IS_ACCEPTED
from sabat.notifications.models import Notification


async def erase_personal_data(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Delete the listings of the user and of their vendors, and their inquiries. Items reserved for them reopen."""
    is_owned = col(Listing.owner_id) == user_id
    is_customer = col(Inquiry.customer_id) == user_id
    # A union reads two indexes, where OR would scan every listing.
    is_affected = col(Listing.id).in_(
        union_all(select(Listing.id).where(is_owned), select(Inquiry.listing_id).where(is_customer))
    )
    listings = (
        await session.exec(select(Listing).where(is_affected).order_by(col(Listing.id)).with_for_update())
    ).all()

    booked_ids = set(
        await session.exec(select(ListingRequest.listing_id).join(Inquiry).where(is_customer, IS_ACCEPTED))
    )
    for listing in listings:
        if listing.id in booked_ids and listing.kind is ListingKind.USED and listing.status is ListingStatus.RESERVED:
            listing.status = ListingStatus.ACTIVE

    # The other side's notifications quote the listing's title and open the inquiry.
    inquiry_ids = union_all(select(Inquiry.id).join(Listing).where(is_owned), select(Inquiry.id).where(is_customer))
    await session.exec(delete(Notification).where(col(Notification.target_id).in_(inquiry_ids)))
    await session.exec(delete(Inquiry).where(is_customer))
    await session.exec(delete(Listing).where(is_owned))
