from uuid import uuid4

import pytest

from sabat.core.types import ApprovalStatus
from sabat.vendors.hours import OpeningInterval
from sabat.vendors.models import VendorCategory, VendorTag
from tests.support.factory import CUSTOMER_POINT
from tests.support.queries import capture_statements

EVENING_HOURS = [OpeningInterval(weekday=0, opens="18:00", closes="23:00")]


@pytest.fixture
async def customer(factory):
    return await factory.create_user()


async def fetch_page(customer, **params):
    response = await customer.client.get("/vendors", params={"category": "grocery"} | CUSTOMER_POINT | params)
    return response.raise_for_status().json()


async def fetch_names(customer, **params):
    return [vendor["name_en"] for vendor in (await fetch_page(customer, **params))["items"]]


async def test_list_requires_a_token(client):
    assert (await client.get("/vendors", params={"category": "food"} | CUSTOMER_POINT)).status_code == 401


async def test_list_has_road_fee_and_time(factory, customer):
    await factory.create_vendor(preparation_minutes=10)

    [vendor] = (await fetch_page(customer))["items"]

    assert vendor["delivery"] == {"distance_km": 4.0, "fee": "25.00", "minutes": 22}


@pytest.mark.parametrize(
    "values",
    [
        {"radius_km": 3},
        {"category": VendorCategory.FOOD},
        {"status": ApprovalStatus.PENDING},
        {"status": ApprovalStatus.SUSPENDED},
    ],
)
async def test_list_omits_vendors_out_of_range_or_category_or_not_approved(factory, customer, values):
    await factory.create_vendor(**values)

    assert await fetch_names(customer) == []


async def test_closed_vendor_comes_last_with_its_next_opening(factory, customer):
    await factory.create_vendor(name_en="Near", open_hours=EVENING_HOURS, lat=30.07)
    await factory.create_vendor(name_en="Far")

    vendors = (await fetch_page(customer))["items"]

    assert [(vendor["name_en"], vendor["is_open"], vendor["next_open_at"]) for vendor in vendors] == [
        ("Far", True, None),
        ("Near", False, "2027-01-11T16:00:00Z"),
    ]


async def test_paused_vendor_is_closed_without_a_next_opening(factory, customer):
    await factory.create_vendor(is_paused=True)

    [vendor] = (await fetch_page(customer))["items"]

    assert (vendor["is_open"], vendor["next_open_at"]) == (False, None)


@pytest.mark.parametrize(("sort", "expected"), [("nearest", "Near"), ("fastest", "Fast"), ("top_rated", "Best")])
async def test_sort_decides_the_first_page(factory, customer, sort, expected):
    await factory.create_vendor(name_en="Near", lat=30.07, preparation_minutes=60)
    await factory.create_vendor(name_en="Fast", preparation_minutes=5)
    await factory.create_vendor(name_en="Best", rating_avg=4.9)

    assert await fetch_names(customer, sort=sort, limit=1) == [expected]


@pytest.mark.parametrize(
    "params", [{"tags": ["dairy", "butcher"]}, {"min_rating": 4.5}, {"is_open_only": True}, {"q": "البان"}]
)
async def test_filter_keeps_only_matching_vendors(factory, customer, params):
    await factory.create_vendor(name_ar="ألبان الريف", name_en="Match", tags=[VendorTag.DAIRY], rating_avg=4.5)
    await factory.create_vendor(name_en="Other", tags=[VendorTag.BAKERY], rating_avg=4.4, open_hours=EVENING_HOURS)

    assert await fetch_names(customer, **params) == ["Match"]


async def test_available_tags_ignore_the_tag_filter(factory, customer):
    await factory.create_vendor(tags=[VendorTag.DAIRY])
    await factory.create_vendor(tags=[VendorTag.BAKERY])

    page = await fetch_page(customer, tags=["dairy"])

    assert (page["total_count"], page["available_tags"]) == (1, ["bakery", "dairy"])


async def test_pages_hold_each_equidistant_vendor_once(factory, customer):
    for name in "ABC":
        await factory.create_vendor(name_en=name)

    first_page = await fetch_page(customer, limit=2)
    second_names = await fetch_names(customer, limit=2, cursor=first_page["next_cursor"])

    assert sorted([vendor["name_en"] for vendor in first_page["items"]] + second_names) == ["A", "B", "C"]


async def test_list_takes_one_query(factory, customer, runtime):
    await factory.create_vendor()
    await factory.create_vendor()

    with capture_statements(runtime) as statements:
        await fetch_page(customer)

    assert len(statements) == 1


@pytest.mark.parametrize(("radius_km", "expected_fee"), [(8, "25.00"), (3, None)])
async def test_detail_has_delivery_only_in_range(factory, customer, radius_km, expected_fee):
    vendor = await factory.create_vendor(radius_km=radius_km)

    delivery = (await customer.client.get(f"/vendors/{vendor.id}", params=CUSTOMER_POINT)).json()["delivery"]

    assert (delivery and delivery["fee"]) == expected_fee


async def test_detail_lists_sections_with_products_in_order(factory, customer):
    vendor = await factory.create_vendor()
    await factory.create_section(vendor, name_en="Empty")
    for name, sort_index in [("Second", 2), ("First", 1)]:
        section = await factory.create_section(vendor, name_en=name, sort_index=sort_index)
        await factory.create_product(vendor, section=section)

    sections = (await customer.client.get(f"/vendors/{vendor.id}")).json()["sections"]

    assert [section["name_en"] for section in sections] == ["First", "Second"]


async def test_detail_of_an_unknown_vendor_is_404(customer):
    assert (await customer.client.get(f"/vendors/{uuid4()}")).status_code == 404
