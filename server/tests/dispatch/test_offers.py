import asyncio

import pytest

from tests.dispatch.support import (
    answer_offer,
    create_online_captain,
    fetch_offer,
    fetch_state,
    offer_parcel,
)

pytestmark = pytest.mark.anyio


async def test_offer_shows_distances_earning_and_cash(marketplace, factory):
    captain = await create_online_captain(factory, 1)
    await marketplace.prepare_order(await marketplace.place_order())
    await factory.advance_clock(seconds=1)

    offer = await fetch_offer(captain)

    assert (offer["approach_distance_km"], offer["distance_km"]) == (1.3, 4.0)
    assert (offer["earning"], offer["cash_due"]) == ("25.00", "229.00")


async def test_offer_hides_exact_addresses_and_contacts(marketplace):
    await offer_parcel(marketplace)

    state = await fetch_state(marketplace.captain)

    assert set(state["offer"]["dropoff"]) == {"lat", "lng", "district_ar", "district_en"}
    assert (state["offer"]["pickup"]["lat"], state["offer"]["dropoff"]["lat"]) == (30.045, 30.07)
    assert state["route"][-1] == {"lat": 30.07, "lng": 31.235}


async def test_accepting_twice_returns_the_same_job(marketplace):
    offer = await offer_parcel(marketplace)

    responses = [await answer_offer(marketplace.captain, offer, "accept") for _ in range(2)]

    assert [response.json()["job"]["id"] for response in responses] == [offer["order_id"]] * 2


async def test_two_captains_accept_one_job_together(marketplace, factory):
    second_captain = await create_online_captain(factory, 2)
    first_offer = await offer_parcel(marketplace)
    await factory.advance_clock(seconds=30)
    second_offer = await fetch_offer(second_captain)

    responses = await asyncio.gather(
        answer_offer(marketplace.captain, first_offer, "accept"), answer_offer(second_captain, second_offer, "accept")
    )

    assert [response.status_code for response in responses] == [409, 200]
    assert (await marketplace.post_job_status(first_offer["order_id"], "picked_up")).status_code == 404


async def test_accepting_while_going_offline_has_one_winner(marketplace):
    offer = await offer_parcel(marketplace)

    acceptance, going_offline = await asyncio.gather(
        answer_offer(marketplace.captain, offer, "accept"), marketplace.captain.client.post("/captain/offline")
    )

    assert (acceptance.status_code, going_offline.status_code) in [(200, 409), (409, 204)]


async def test_expired_offer_is_refused_before_the_worker_closes_it(marketplace, clock):
    offer = await offer_parcel(marketplace)
    clock.advance(seconds=30)

    response = await answer_offer(marketplace.captain, offer, "accept")

    assert (response.status_code, response.json()["code"]) == (409, "job_offer_closed")


async def test_offer_of_a_cancelled_order_is_refused(marketplace):
    offer = await offer_parcel(marketplace)
    await marketplace.cancel_order(offer["order_id"])

    response = await answer_offer(marketplace.captain, offer, "accept")

    assert (response.status_code, response.json()["code"]) == (409, "job_offer_closed")


@pytest.mark.parametrize("answer", ["accept", "skip"])
async def test_another_captain_cannot_answer_the_offer(marketplace, factory, answer):
    offer = await offer_parcel(marketplace)

    response = await answer_offer(await factory.create_captain(), offer, answer)

    assert response.status_code == 404


async def test_going_offline_passes_the_offer_on(marketplace, factory):
    next_captain = await create_online_captain(factory, 2)
    offer = await offer_parcel(marketplace)

    await marketplace.captain.client.post("/captain/offline")
    await factory.advance_clock(seconds=1)

    assert (await fetch_offer(next_captain))["order_id"] == offer["order_id"]


async def test_captain_cannot_go_offline_during_a_job(marketplace):
    await answer_offer(marketplace.captain, await offer_parcel(marketplace), "accept")

    response = await marketplace.captain.client.post("/captain/offline")

    assert (response.status_code, response.json()["code"]) == (409, "captain_has_active_job")
