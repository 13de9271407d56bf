from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, exists, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.listings.models import Listing, ListingPhoto
from sabat.media.models import Image, ImagePurpose

# Once in use, these belong to a vendor's catalog or to a customer's errand, and not to their uploader.
TRANSFERRED_PURPOSES = (ImagePurpose.PRODUCT, ImagePurpose.RECEIPT)


async def list_listing_image_ids(session: AsyncSession, user_id: UUID) -> Sequence[UUID]:
    """Include the photos that a vendor's other staff uploaded."""
    return (await session.exec(select(ListingPhoto.image_id).join(Listing).where(Listing.owner_id == user_id))).all()


async def expire_images(
    session: AsyncSession, user_id: UUID, detached_image_ids: Sequence[UUID], now: datetime
) -> Sequence[UUID]:
    """Mark the user's uploads and `detached_image_ids` for deletion, and return their ids."""
    is_personal = or_(col(Image.purpose).not_in(TRANSFERRED_PURPOSES), col(Image.expires_at).is_not(None))
    is_erased = or_((col(Image.owner_id) == user_id) & is_personal, col(Image.id).in_(detached_image_ids))
    is_on_remaining_listing = exists().where(col(ListingPhoto.image_id) == Image.id)
    result = await session.exec(
        update(Image).where(is_erased, ~is_on_remaining_listing).values(expires_at=now).returning(col(Image.id))
    )
    return result.scalars().all()
