from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from dev.demo.accounts import DEMO_SIGN_INS
from dev.demo.catalogs import seed_catalog
from dev.demo.identifiers import build_demo_id
from dev.demo.records import VendorRecord, VendorsFile, load_catalog, load_data_file
from dev.demo.users import build_demo_user
from sabat.accounts.models import User
from sabat.core.search_text import build_search_text
from sabat.core.types import ApprovalStatus
from sabat.vendors.hours import ALWAYS_OPEN, OpeningInterval
from sabat.vendors.models import Vendor, VendorStaff

SIMULATED_OWNER_PHONE_PREFIX = "+20100009"
VENDOR_FILE_NAMES = ("food", "grocery", "pharmacy", "store")


def select_simulated_vendor_ids() -> SelectOfScalar[UUID]:
    """Select the vendors that the simulator operates: not those of the demo sign-ins, nor those that users create."""
    return (
        select(Vendor.id)
        .join(User, col(User.id) == Vendor.owner_id)
        .where(col(User.phone).startswith(SIMULATED_OWNER_PHONE_PREFIX))
    )


async def seed_vendors(session: AsyncSession, now: datetime) -> None:
    for file_name in VENDOR_FILE_NAMES:
        for record in load_data_file(f"vendors/{file_name}.toml", VendorsFile).vendors:
            await create_demo_vendor(session, record, now)


async def create_demo_vendor(session: AsyncSession, record: VendorRecord, now: datetime) -> Vendor:
    """Insert an approved vendor with its owner, its staff row and its catalog, if it has one."""
    vendor_id = build_demo_id("vendors", record.name.en)
    if record.owner_role:
        owner_phone = DEMO_SIGN_INS[record.owner_role]
    else:
        owner_phone = f"{SIMULATED_OWNER_PHONE_PREFIX}{vendor_id.int % 10_000:04d}"
        session.add(build_demo_user(owner_phone, "Demo Vendor", now))
        await session.flush()

    vendor = Vendor(
        id=vendor_id,
        owner_id=build_demo_id("users", owner_phone),
        category=record.category,
        tags=record.tags,
        name_ar=record.name.ar,
        name_en=record.name.en,
        search_text=build_search_text(record.name.ar, record.name.en),
        phone=owner_phone,
        address_text=record.address,
        district_ar=record.district.ar,
        district_en=record.district.en,
        lat=record.location.lat,
        lng=record.location.lng,
        radius_km=record.radius_km,
        open_hours=build_open_hours(record),
        preparation_minutes=record.preparation_minutes,
        illustration=record.illustration,
        status=ApprovalStatus.APPROVED,
        rating_avg=record.rating.average,
        rating_count=record.rating.rating_count,
        created_at=now,
    )
    session.add(vendor)
    await session.flush()
    session.add(VendorStaff(vendor_id=vendor.id, user_id=vendor.owner_id))
    if record.catalog:
        await seed_catalog(session, vendor, load_catalog(record.catalog))
    return vendor


def build_open_hours(record: VendorRecord) -> list[OpeningInterval]:
    if record.daily_hours is None:
        return ALWAYS_OPEN
    return [
        OpeningInterval(weekday=weekday, opens=opens, closes=closes)
        for weekday in range(7)
        for opens, closes in record.daily_hours
    ]
