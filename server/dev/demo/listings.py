import io
import json
from datetime import datetime, timedelta
from decimal import Decimal
from pathlib import Path
from uuid import UUID

from PIL import Image, ImageDraw
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.identifiers import build_demo_id
from dev.demo.records import RatingSummary, Record, VendorRecord, load_data_file
from dev.demo.users import build_demo_user
from dev.demo.vendors import SIMULATED_OWNER_PHONE_PREFIX, create_demo_vendor
from sabat.core.coordinates import Point
from sabat.listings.editing import create_listing
from sabat.listings.models import ListingKind, ListingPeriod
from sabat.listings.schemas import ListingInput
from sabat.media.models import ImagePurpose
from sabat.media.service import store_image
from sabat.runtime import Runtime
from sabat.vendors.models import Vendor

APP_DIRECTORY = Path(__file__).parents[3]
SELLER_PHONE = f"{SIMULATED_OWNER_PHONE_PREFIX}0001"
PHOTO_SIZE = (560, 476)


class PhotoRecord(Record):
    # The name of a file in assets/illustrations.
    illustration: str
    # A key of `colors` in the app's design tokens.
    fill: str


class ListingRecord(Record):
    kind: ListingKind = ListingKind.USED
    period: ListingPeriod = ListingPeriod.ONCE
    title: str
    description: str
    price_egp: Decimal
    location: Point
    age_hours: int
    photos: list[PhotoRecord]


class RentalVendorRecord(VendorRecord):
    # Ratings come from orders, which rental vendors do not have.
    rating: RatingSummary = RatingSummary()
    listings: list[ListingRecord]


class ListingsFile(Record):
    vendors: list[RentalVendorRecord]
    used_items: list[ListingRecord]


def draw_photo(record: PhotoRecord) -> io.BytesIO:
    """Return a JPEG of the illustration on a disc."""
    colors = json.loads((APP_DIRECTORY / "constants/tokens.json").read_text())["colors"]
    photo = Image.new("RGB", PHOTO_SIZE, colors[record.fill])
    center_x, center_y = photo.width // 2, photo.height // 2
    ImageDraw.Draw(photo, "RGBA").circle((center_x, center_y), radius=180, fill=(255, 255, 255, 110))
    with Image.open(APP_DIRECTORY / f"assets/illustrations/{record.illustration}.webp") as file:
        subject = file.convert("RGBA")
    photo.paste(subject, (center_x - subject.width // 2, center_y - subject.height // 2), subject)
    buffer = io.BytesIO()
    photo.save(buffer, "JPEG", quality=95)
    return buffer


async def create_demo_listing(
    session: AsyncSession, runtime: Runtime, owner_id: UUID, vendor: Vendor | None, record: ListingRecord, now: datetime
) -> None:
    directory = runtime.settings.media_directory
    images = [
        await store_image(directory, draw_photo(photo), owner_id, ImagePurpose.LISTING, now) for photo in record.photos
    ]
    session.add_all(images)
    request = ListingInput(**record.model_dump(), photo_ids=[image.id for image in images])
    key = str(build_demo_id("listings", record.title))
    await create_listing(session, owner_id, vendor, request, key, now - timedelta(hours=record.age_hours))


async def seed_listings(session: AsyncSession, runtime: Runtime) -> None:
    now = runtime.clock.now()
    data = load_data_file("listings.toml", ListingsFile)
    for vendor_record in data.vendors:
        vendor = await create_demo_vendor(session, vendor_record, now)
        for record in vendor_record.listings:
            await create_demo_listing(session, runtime, vendor.owner_id, vendor, record, now)
    seller = build_demo_user(SELLER_PHONE, "Demo Seller", now)
    session.add(seller)
    await session.flush()
    for record in data.used_items:
        await create_demo_listing(session, runtime, seller.id, None, record, now)
