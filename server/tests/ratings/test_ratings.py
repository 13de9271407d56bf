import asyncio
from uuid import uuid4

import pytest

from sabat.captains.models import Captain
from sabat.catalog.models import Product
from sabat.ratings.models import Rating
from sabat.vendors.models import Vendor
from tests.support.concurrency import start_until_blocked

pytestmark = pytest.mark.anyio

CAPTAIN_RATING = {"target_type": "captain", "stars": 4}
VENDOR_RATING = {"target_type": "vendor", "stars": 5, "comment": "Fresh"}


async def create_delivered_order(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)
    return order_id


@pytest.fixture
async def order_id(marketplace):
    return await create_delivered_order(marketplace)


async def rate_order(marketplace, order_id, *ratings):
    return await marketplace.customer.client.post(f"/orders/{order_id}/ratings", json={"ratings": ratings})


def build_product_rating(marketplace):
    return {"target_type": "product", "product_id": str(marketplace.product.id), "stars": 2}


async def fetch_average(factory, model, record_id):
    record = await factory.fetch(model, record_id)
    return record.rating_avg, record.rating_count


async def test_rating_updates_an_average_that_has_no_rows(marketplace, factory, order_id):
    await factory.update(Captain, marketplace.captain.id, rating_avg=5, rating_count=3)

    await rate_order(marketplace, order_id, CAPTAIN_RATING)

    assert await fetch_average(factory, Captain, marketplace.captain.id) == (4.75, 4)


async def test_one_request_rates_the_vendor_and_a_product(marketplace, factory, order_id):
    await rate_order(marketplace, order_id, VENDOR_RATING, build_product_rating(marketplace))

    assert await fetch_average(factory, Vendor, marketplace.vendor.id) == (5, 1)
    assert await fetch_average(factory, Product, marketplace.product.id) == (2, 1)


async def test_repeated_target_rejects_the_whole_request(marketplace, factory, order_id):
    await rate_order(marketplace, order_id, VENDOR_RATING)

    response = await rate_order(marketplace, order_id, CAPTAIN_RATING, VENDOR_RATING)

    assert (response.status_code, response.json()["code"]) == (409, "already_rated")
    assert await fetch_average(factory, Captain, marketplace.captain.id) == (0, 0)


async def test_concurrent_duplicates_count_once(marketplace, factory, order_id):
    responses = await asyncio.gather(*(rate_order(marketplace, order_id, CAPTAIN_RATING) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert await fetch_average(factory, Captain, marketplace.captain.id) == (4, 1)


async def test_concurrent_ratings_of_two_orders_both_count(marketplace, factory, order_id):
    second_id = await create_delivered_order(marketplace)

    await asyncio.gather(
        rate_order(marketplace, order_id, VENDOR_RATING, CAPTAIN_RATING),
        rate_order(marketplace, second_id, CAPTAIN_RATING, VENDOR_RATING | {"stars": 2}),
    )

    assert await fetch_average(factory, Vendor, marketplace.vendor.id) == (3.5, 2)


@pytest.mark.parametrize(("seconds", "expected"), [(0, 204), (1, 409)])
async def test_rating_closes_after_seven_days(marketplace, clock, order_id, seconds, expected):
    clock.advance(days=7, seconds=seconds)

    assert (await rate_order(marketplace, order_id, CAPTAIN_RATING)).status_code == expected


async def test_undelivered_order_cannot_be_rated(marketplace):
    response = await rate_order(marketplace, await marketplace.place_order(), VENDOR_RATING)

    assert response.json()["code"] == "order_not_delivered"


async def test_product_outside_the_order_cannot_be_rated(marketplace, order_id):
    response = await rate_order(marketplace, order_id, build_product_rating(marketplace) | {"product_id": str(uuid4())})

    assert response.json()["code"] == "unknown_rating_target"


@pytest.mark.parametrize("stars", [0, 6])
async def test_stars_are_from_one_to_five(marketplace, order_id, stars):
    assert (await rate_order(marketplace, order_id, CAPTAIN_RATING | {"stars": stars})).status_code == 422


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_order_ratings_belong_to_the_customer(marketplace, client, order_id, method):
    path, body = f"/orders/{order_id}/ratings", {"ratings": [CAPTAIN_RATING]}

    responses = [await caller.request(method, path, json=body) for caller in (client, marketplace.captain.client)]

    assert [response.status_code for response in responses] == [401, 404]


async def test_targets_carry_the_stars_already_given(marketplace, order_id):
    await rate_order(marketplace, order_id, CAPTAIN_RATING)

    targets = (await marketplace.customer.client.get(f"/orders/{order_id}/ratings")).json()["targets"]

    assert [(target["name_en"], target["stars"]) for target in targets] == [
        ("Tahrir Market", None),
        ("Test", 4),
        ("Rice", None),
    ]


async def test_customers_see_only_ratings_of_the_vendor(marketplace, order_id):
    await rate_order(marketplace, order_id, VENDOR_RATING, CAPTAIN_RATING, build_product_rating(marketplace))

    items = (await marketplace.captain.client.get(f"/vendors/{marketplace.vendor.id}/ratings")).json()["items"]

    assert [(item["author_name"], item["stars"], item["comment"]) for item in items] == [("Test", 5, "Fresh")]


async def test_staff_see_ratings_of_the_vendor_and_its_products(marketplace, order_id):
    await rate_order(marketplace, order_id, VENDOR_RATING, CAPTAIN_RATING, build_product_rating(marketplace))

    items = (await marketplace.staff.client.get(f"/staff/vendors/{marketplace.vendor.id}/ratings")).json()["items"]

    assert {item["stars"]: item["product"] for item in items} == {5: None, 2: {"name_ar": "أرز", "name_en": "Rice"}}


async def test_hidden_rating_is_not_listed(marketplace, factory, order_id):
    await rate_order(marketplace, order_id, VENDOR_RATING)
    [rating] = await factory.fetch_all(Rating)
    await factory.update(Rating, rating.id, is_hidden=True)

    response = await marketplace.customer.client.get(f"/vendors/{marketplace.vendor.id}/ratings")

    assert response.json()["items"] == []


async def test_rating_lists_refuse_unauthorized_callers(marketplace, client):
    path = f"/vendors/{marketplace.vendor.id}/ratings"

    assert (await client.get(path)).status_code == 401
    assert (await client.get(f"/staff{path}")).status_code == 401
    assert (await marketplace.customer.client.get(f"/staff{path}")).status_code == 404


async def test_captain_reads_their_own_average(marketplace, order_id):
    await rate_order(marketplace, order_id, CAPTAIN_RATING)

    state = (await marketplace.captain.client.get("/captain/state")).json()

    assert (state["rating_avg"], state["rating_count"]) == (4, 1)


async def test_rating_does_not_deadlock_with_a_catalog_edit(marketplace, runtime, order_id):
    request = rate_order(marketplace, order_id, VENDOR_RATING, build_product_rating(marketplace))

    async with runtime.database.begin() as session:
        await session.get(Vendor, marketplace.vendor.id, with_for_update={"key_share": True})
        rating = await start_until_blocked(runtime, request)
        (await session.get_one(Product, marketplace.product.id)).in_stock = False

    assert (await rating).status_code == 204
