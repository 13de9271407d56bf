from decimal import Decimal

import pytest
from sqlmodel import func, select

from dev.demo import seed
from dev.demo.accounts import DEMO_SIGN_INS
from dev.demo.captains import SIMULATED_CAPTAINS
from dev.demo.users import get_demo_user_id
from dev.demo.vendors import select_simulated_vendor_ids
from sabat.accounts.models import User
from sabat.captains.models import Captain, CaptainLocation
from sabat.catalog.models import Product
from sabat.core.coordinates import Point, calculate_straight_distance_km
from sabat.core.types import ApprovalStatus
from sabat.ledger.models import AccountKind
from sabat.ledger.service import AccountKey, get_balance
from sabat.schema import metadata
from sabat.vendors.hours import ALWAYS_OPEN, is_within_hours
from sabat.vendors.models import Vendor, VendorCategory, VendorStaff

DISTRICT_CENTERS = {
    "Downtown": Point(lat=30.0478, lng=31.2386),
    "Zamalek": Point(lat=30.0609, lng=31.2197),
    "Dokki": Point(lat=30.0385, lng=31.2123),
    "Mohandessin": Point(lat=30.0561, lng=31.2001),
    "Maadi": Point(lat=29.9602, lng=31.2569),
    "Nasr City": Point(lat=30.0561, lng=31.3450),
    "Heliopolis": Point(lat=30.0911, lng=31.3225),
}


async def count_rows_by_table(runtime):
    async with runtime.database.read() as session:
        return {
            name: await session.scalar(select(func.count()).select_from(table))
            for name, table in metadata.tables.items()
        }


async def test_second_seed_adds_no_rows(demo_data, runtime):
    expected_row_counts = await count_rows_by_table(runtime)

    await seed.seed_demo_data(runtime)

    assert await count_rows_by_table(runtime) == expected_row_counts


async def test_failed_seed_leaves_no_rows(runtime, monkeypatch):
    async def raise_error(session, runtime):
        raise RuntimeError("seed_listings failed")

    monkeypatch.setattr(seed, "seed_listings", raise_error)

    with pytest.raises(RuntimeError, match="seed_listings failed"):
        await seed.seed_demo_data(runtime)

    assert set((await count_rows_by_table(runtime)).values()) == {0}


async def test_sign_in_users_are_named_for_their_role(demo_data, factory):
    names_by_phone = {user.phone: user.name for user in await factory.fetch_all(User)}

    assert [names_by_phone[phone] for phone in DEMO_SIGN_INS.values()] == [
        "Demo Customer",
        "Demo Restaurant",
        "Demo Grocery",
        "Demo Pharmacy",
        "Demo Lab",
        "Demo Rentals",
        "Demo Captain",
        "Demo Admin",
    ]


async def test_only_admin_sign_in_is_admin(demo_data, factory):
    admins = await factory.fetch_all(User, User.is_admin)

    assert [admin.phone for admin in admins] == [DEMO_SIGN_INS["admin"]]


async def test_customer_wallet_holds_250(demo_data, runtime):
    async with runtime.database.read() as session:
        balance = await get_balance(session, AccountKey(AccountKind.WALLET, get_demo_user_id("customer")))

    assert balance == Decimal("250.00")


@pytest.mark.parametrize("district", DISTRICT_CENTERS)
async def test_district_has_always_open_vendor_of_each_delivery_category(demo_data, factory, district):
    categories = {
        vendor.category
        for vendor in await factory.fetch_all(Vendor)
        if vendor.open_hours == ALWAYS_OPEN
        and calculate_straight_distance_km(vendor, DISTRICT_CENTERS[district]) <= vendor.radius_km
    }

    assert categories >= {"food", "grocery", "pharmacy", "store"}


async def test_some_restaurant_is_closed_at_every_hour(demo_data, factory, clock):
    restaurants = await factory.fetch_all(Vendor, Vendor.category == VendorCategory.FOOD)

    for _ in range(24):
        clock.advance(hours=1)
        assert not all(is_within_hours(vendor.open_hours, clock.now()) for vendor in restaurants)


async def test_four_always_open_pharmacies_are_within_5_km_of_zamalek(demo_data, factory):
    nearby_pharmacies = [
        vendor
        for vendor in await factory.fetch_all(Vendor, Vendor.category == VendorCategory.PHARMACY)
        if vendor.open_hours == ALWAYS_OPEN and calculate_straight_distance_km(vendor, DISTRICT_CENTERS["Zamalek"]) <= 5
    ]

    assert len(nearby_pharmacies) == 4


async def test_barcodes_are_stored_as_egyptian_gtin_14(demo_data, factory):
    products = await factory.fetch_all(Product, Product.barcode.is_not(None))

    assert {(product.barcode[:4], len(product.barcode)) for product in products} == {("0622", 14)}


async def test_each_vendor_has_its_owner_as_staff(demo_data, factory):
    owners = {(vendor.id, vendor.owner_id) for vendor in await factory.fetch_all(Vendor)}

    assert {(staff.vendor_id, staff.user_id) for staff in await factory.fetch_all(VendorStaff)} == owners


async def test_simulated_vendors_exclude_sign_in_and_user_created_vendors(demo_data, factory, runtime):
    sign_in_user_ids = {get_demo_user_id(role) for role in DEMO_SIGN_INS}
    expected_ids = {vendor.id for vendor in await factory.fetch_all(Vendor) if vendor.owner_id not in sign_in_user_ids}
    await factory.create_vendor()

    async with runtime.database.read() as session:
        simulated_ids = set(await session.exec(select_simulated_vendor_ids()))

    assert simulated_ids == expected_ids


async def test_captains_are_sign_in_captain_and_simulated_captains(demo_data, factory):
    users = await factory.fetch_all(User, User.id.in_(select(Captain.id)))

    expected_phones = {DEMO_SIGN_INS["captain"], *(captain.phone for captain in SIMULATED_CAPTAINS)}
    assert {user.phone for user in users} == expected_phones


async def test_captains_are_approved_and_offline_without_position(demo_data, factory):
    captains = await factory.fetch_all(Captain)

    assert {(captain.status, captain.is_online) for captain in captains} == {(ApprovalStatus.APPROVED, False)}
    assert await factory.fetch_all(CaptainLocation) == []
