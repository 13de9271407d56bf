from decimal import Decimal

import pytest

from dev.demo.users import get_demo_user_id
from dev.demo.vendors import SIMULATED_OWNER_PHONE_PREFIX
from dev.simulator.captains import operate_captains
from dev.simulator.driving import interpolate_position
from dev.simulator.vendors import advance_vendor_orders
from sabat.accounts.models import User
from sabat.captains.models import Captain
from sabat.core.coordinates import Point
from sabat.dispatch.jobs import run_dispatch_round
from sabat.errands.models import Errand

pytestmark = pytest.mark.anyio


async def run_simulation(runtime, seconds):
    for _ in range(seconds // 5):
        runtime.clock.advance(seconds=5)
        for step in (advance_vendor_orders, run_dispatch_round, operate_captains):
            await step(runtime)


async def test_simulated_vendors_order_arrives_within_two_minutes(demo_data, marketplace, factory, runtime):
    await factory.update(User, marketplace.staff.id, phone=f"{SIMULATED_OWNER_PHONE_PREFIX}0000")
    order_id = await marketplace.place_order()

    await run_simulation(runtime, 120)

    assert (await marketplace.fetch_order(order_id)).status == "delivered"


async def test_parcel_and_errand_arrive_within_two_minutes(demo_data, marketplace, factory, runtime):
    parcel_id = await marketplace.place_order(marketplace.build_parcel())
    errand_id = await marketplace.place_order(marketplace.build_errand())

    await run_simulation(runtime, 120)

    assert [(await marketplace.fetch_order(order_id)).status for order_id in (parcel_id, errand_id)] == [
        "delivered",
        "delivered",
    ]
    assert (await factory.fetch(Errand, errand_id)).actual_cost_egp == Decimal(90)


async def test_other_vendors_and_the_demo_captain_are_left_alone(demo_data, marketplace, factory, runtime):
    order_id = await marketplace.place_order()

    await run_simulation(runtime, 15)

    assert (await marketplace.fetch_order(order_id)).status == "placed"
    assert not (await factory.fetch(Captain, get_demo_user_id("captain"))).is_online


def test_position_follows_the_corners_of_the_route():
    route = [Point(lat=0, lng=0), Point(lat=0, lng=0.01), Point(lat=0.01, lng=0.01)]

    position = interpolate_position(route, 0.75)

    assert (position.lat, position.lng) == pytest.approx((0.005, 0.01))
