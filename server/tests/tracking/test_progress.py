import pytest

from tests.support.factory import CUSTOMER_POINT, VENDOR_POINT

pytestmark = pytest.mark.anyio

# An estimated 2.0 km by road from both the vendor and the customer.
MIDPOINT = {"lat": 30.05825, "lng": 31.2357}


async def track_order(marketplace, order_id):
    return (await marketplace.customer.client.get(f"/orders/{order_id}/track")).raise_for_status().json()


async def test_eta_is_remaining_preparation_plus_travel(marketplace, clock):
    order_id = await marketplace.place_order()
    await marketplace.accept_order(order_id, preparation_minutes=25)
    clock.advance(minutes=5)

    tracking = await track_order(marketplace, order_id)

    assert (tracking["eta_min"], tracking["route"], tracking["position"]) == (32, [VENDOR_POINT, CUSTOMER_POINT], None)


async def test_eta_before_pickup_includes_the_approach(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.prepare_order(order_id)
    await marketplace.assign_captain(order_id)
    await marketplace.save_captain_position(MIDPOINT)

    assert (await track_order(marketplace, order_id))["eta_min"] == 18


async def test_parcel_eta_replaces_the_pickup_estimate_with_the_approach(marketplace):
    order_id = await marketplace.place_order(marketplace.build_parcel())
    await marketplace.assign_captain(order_id)
    estimated_eta = (await track_order(marketplace, order_id))["eta_min"]

    await marketplace.save_captain_position(MIDPOINT)

    assert (estimated_eta, (await track_order(marketplace, order_id))["eta_min"]) == (27, 18)


async def test_route_after_pickup_starts_at_the_captain(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)
    await marketplace.save_captain_position(MIDPOINT)

    tracking = await track_order(marketplace, order_id)

    assert (tracking["eta_min"], tracking["route"]) == (6, [MIDPOINT, CUSTOMER_POINT])


async def test_errand_eta_counts_down_while_the_captain_shops(marketplace, clock):
    order_id = await marketplace.place_order(marketplace.build_errand())
    await marketplace.assign_captain(order_id)
    await marketplace.save_captain_position(MIDPOINT)
    await marketplace.post_job_status(order_id, "preparing")
    initial_eta = (await track_order(marketplace, order_id))["eta_min"]

    clock.advance(minutes=4)

    assert (await track_order(marketplace, order_id))["eta_min"] == initial_eta - 4


@pytest.mark.parametrize(("seconds", "expected"), [(60, False), (61, True)])
async def test_location_is_delayed_after_60_seconds(marketplace, clock, seconds, expected):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)
    await marketplace.save_captain_position()

    clock.advance(seconds=seconds)

    assert (await track_order(marketplace, order_id))["is_location_delayed"] is expected


async def test_stationary_captain_is_not_delayed(marketplace, clock):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)

    for _ in range(18):
        clock.advance(seconds=10)
        await marketplace.captain.client.post("/captain/location", json=VENDOR_POINT)

    assert (await track_order(marketplace, order_id))["is_location_delayed"] is False


async def test_position_is_hidden_after_delivery(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)
    await marketplace.save_captain_position()

    assert await track_order(marketplace, order_id) == {
        "status": "delivered",
        "position": None,
        "location_delayed_at": None,
        "is_location_delayed": False,
        "route": [],
        "eta_min": None,
    }
