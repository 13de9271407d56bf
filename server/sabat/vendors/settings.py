"""What a vendor's own staff can change: the business profile, opening hours and pause."""

from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.addresses.districts import resolve_district
from sabat.core.events import Topic, publish_event
from sabat.core.search_text import build_search_text
from sabat.media.models import ImagePurpose
from sabat.media.service import require_own_images
from sabat.vendors.models import Vendor, VendorCategory
from sabat.vendors.service import list_staff_user_ids
from sabat.vendors.staff_schemas import VendorProfileInput
from sabat.vendors.tags import require_category_tags


async def build_profile_columns(
    session: AsyncSession, category: VendorCategory, profile: VendorProfileInput
) -> dict[str, Any]:
    """Return the fields of `profile` and the `Vendor` columns derived from them."""
    require_category_tags(category, profile.tags)
    return dict(profile) | {
        **await resolve_district(session, profile),
        "tags": list(dict.fromkeys(profile.tags)),
        "search_text": build_search_text(profile.name_ar, profile.name_en),
    }


async def update_profile(session: AsyncSession, vendor: Vendor, profile: VendorProfileInput) -> None:
    new_image_ids = {profile.logo_image_id, profile.cover_image_id} - {vendor.logo_image_id, vendor.cover_image_id}
    await require_own_images(session, new_image_ids, vendor.owner_id, ImagePurpose.VENDOR)
    vendor.sqlmodel_update(await build_profile_columns(session, vendor.category, profile))


async def publish_staff_event(session: AsyncSession, vendor_id: UUID, *topics: Topic) -> None:
    await publish_event(session, await list_staff_user_ids(session, vendor_id), *topics, record_id=vendor_id)
