from uuid import uuid4

import pytest

from sabat.core.types import ApprovalStatus
from sabat.listings.models import Listing
from sabat.vendors.models import Vendor, VendorStaff
from tests.listings.support import (
    build_key_header,
    build_listing_body,
    create_rental,
    create_used_item,
    get_listing,
    list_titles,
    set_status,
)
from tests.support.queries import capture_statements
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize("path", ["/listings?group=used", "/me/listings", "/inquiries", "/me/blocks"])
async def test_anonymous_caller_gets_401(client, path):
    assert (await client.get(path)).status_code == 401


async def test_listing_shows_district_without_coordinates(customer, item):
    listing = await get_listing(customer, item)

    assert listing["district_en"] == "Zamalek"
    assert not {"lat", "lng", "location", "owner_id"} & listing.keys()


async def test_stored_point_is_rounded(item):
    assert item["location"] == {"lat": 30.06, "lng": 31.22}


async def test_price_accepts_arabic_digits(factory, seller):
    assert (await create_used_item(factory, seller, price_egp="١٬٢٥٠٫٥"))["price_egp"] == "1250.50"


async def test_repeated_creation_with_one_key_returns_one_listing(factory, seller):
    body, headers = await build_listing_body(factory, seller), build_key_header()

    responses = [await seller.client.post("/listings", json=body, headers=headers) for _ in range(2)]

    assert responses[0].json()["id"] == responses[1].json()["id"]


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"kind": "car", "period": "day"}, "invalid_listing_kind"),
        ({"period": "day"}, "invalid_listing_kind"),
        ({"photo_ids": [str(uuid4())]}, "unknown_image"),
        ({"photo_ids": [str(uuid4())] * 7}, "invalid_input"),
    ],
)
async def test_invalid_used_listing_returns_422(factory, seller, values, expected_code):
    body = await build_listing_body(factory, seller, **values)

    response = await seller.client.post("/listings", json=body, headers=build_key_header())

    assert get_error(response) == (422, expected_code)


async def test_grocery_vendor_cannot_list_rentals(factory, seller):
    vendor = await factory.create_vendor(seller)
    body = await build_listing_body(factory, seller, kind="car", period="day")

    response = await seller.client.post(f"/staff/vendors/{vendor.id}/listings", json=body, headers=build_key_header())

    assert get_error(response) == (403, "not_rental_vendor")


async def test_staff_member_reorders_photos_that_owner_uploaded(factory, customer, agency, car):
    member = await factory.create_user()
    await factory.save(VendorStaff(vendor_id=agency.vendor.id, user_id=member.id))
    photo_ids = [await factory.upload_image(member, "listing"), *car["photo_ids"]]

    await member.client.put(f"/listings/{car['id']}", json=car | {"photo_ids": photo_ids})

    assert (await get_listing(customer, car))["photo_ids"] == photo_ids


async def test_foreign_user_cannot_manage_listing(customer, agency, item, car):
    responses = [
        await customer.client.get(f"/listings/{item['id']}/editable"),
        await customer.client.put(f"/listings/{item['id']}", json=item),
        await set_status(customer, car, "closed"),
        await customer.client.get(f"/staff/vendors/{agency.vendor.id}/listings"),
        await customer.client.get(f"/staff/vendors/{agency.vendor.id}/inquiries"),
    ]

    assert [response.status_code for response in responses] == [404] * 5


async def test_closed_listing_leaves_grid_but_not_own_list(customer, seller, item):
    await set_status(seller, item, "closed")

    assert await list_titles(customer) == []
    assert [row["status"] for row in (await seller.client.get("/me/listings")).json()["items"]] == ["closed"]


async def test_hidden_listing_is_visible_only_to_owner(factory, customer, seller, item):
    await factory.update(Listing, item["id"], is_hidden=True)

    assert await list_titles(customer) == []
    assert (await customer.client.get(f"/listings/{item['id']}")).status_code == 404
    assert (await get_listing(seller, item))["is_hidden"] is True


async def test_suspension_hides_vendor_listings(factory, customer, agency, car):
    await factory.update(Vendor, agency.vendor.id, status=ApprovalStatus.SUSPENDED)

    assert await list_titles(customer, "rentals") == []


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({"kind": "car"}, ["Sedan"]),
        ({"period": "month"}, ["شقة مفروشة"]),
        ({"min_price_egp": "٩٠٠"}, ["شقة مفروشة"]),
        ({"max_price_egp": "800"}, ["Sedan"]),
        ({"q": "شقه مفروش"}, ["شقة مفروشة"]),
        ({"q": "sedan zamalek"}, ["Sedan"]),
        ({"q": "boat"}, []),
    ],
)
async def test_filters(factory, customer, agency, car, item, params, expected_titles):
    await create_rental(factory, agency, kind="property", title="شقة مفروشة", period="month", price_egp="9000")

    assert await list_titles(customer, "rentals", **params) == expected_titles


@pytest.mark.parametrize(("sort", "expected"), [("newest", "CBA"), ("cheapest", "BAC"), ("nearest", "ACB")])
async def test_pages_follow_sort_order(factory, clock, customer, seller, sort, expected):
    for title, price, lat in [("A", "20", 30.0), ("B", "10", 30.2), ("C", "30", 30.1)]:
        await create_used_item(factory, seller, title=title, price_egp=price, location={"lat": lat, "lng": 31.2})
        clock.advance(minutes=1)
    params = {"group": "used", "sort": sort, "lat": 30.0, "lng": 31.2, "limit": 2}

    first_page = (await customer.client.get("/listings", params=params)).json()
    remaining_titles = await list_titles(customer, **params, cursor=first_page["next_cursor"])

    assert [row["title"] for row in first_page["items"]] + remaining_titles == list(expected)


async def test_grid_runs_two_queries(runtime, customer, item):
    with capture_statements(runtime) as statements:
        await list_titles(customer)

    assert len(statements) == 2


async def test_location_outside_egypt_is_refused(factory, seller):
    body = await build_listing_body(factory, seller, location={"lat": 24.71, "lng": 46.67})

    response = await seller.client.post("/listings", json=body, headers=build_key_header())

    assert get_error(response) == (422, "address_outside_egypt")
