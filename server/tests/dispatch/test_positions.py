import json
from uuid import uuid4

import psycopg
import pytest

from sabat.captains.models import CaptainLocation
from sabat.core.database import build_libpq_url
from sabat.core.events import EVENT_CHANNEL
from sabat.core.types import ApprovalStatus
from tests.dispatch.support import answer_offer, fetch_state, go_online, offer_parcel, send_position
from tests.support.factory import VENDOR_POINT
from tests.support.queries import capture_statements

pytestmark = pytest.mark.anyio

CAPTAIN_ENDPOINTS = [
    ("POST", "/captain/online"),
    ("POST", "/captain/offline"),
    ("POST", "/captain/location"),
    ("POST", f"/captain/offers/{uuid4()}/accept"),
    ("POST", f"/captain/offers/{uuid4()}/skip"),
    ("GET", "/captain/state"),
    ("GET", "/captain/jobs"),
    ("GET", f"/captain/jobs/{uuid4()}/receipt"),
]


async def test_endpoints_require_an_approved_captain(client, factory):
    customer, applicant = await factory.create_user(), await factory.create_captain(status=ApprovalStatus.PENDING)

    status_codes = [
        {(await caller.request(method, path, json=VENDOR_POINT)).status_code for method, path in CAPTAIN_ENDPOINTS}
        for caller in (client, customer.client, applicant.client)
    ]

    assert status_codes == [{401}, {403}, {403}]


async def test_position_replaces_the_previous_one(marketplace, factory, clock):
    await go_online(marketplace.captain)
    clock.advance(seconds=10)

    response = await send_position(marketplace.captain, {"lat": 30.05, "lng": 31.24, "heading": 90})

    [location] = await factory.fetch_all(CaptainLocation)
    assert response.json() == {"is_online": True, "offer": None}
    assert (location.lat, location.lng, location.heading, location.updated_at) == (30.05, 31.24, 90, clock.now())


async def test_stationary_captain_keeps_the_job(marketplace, factory):
    await answer_offer(marketplace.captain, await offer_parcel(marketplace), "accept")

    for _ in range(4):
        await factory.advance_clock(minutes=3)
        await send_position(marketplace.captain)

    assert (await fetch_state(marketplace.captain))["job"]["status"] == "accepted"


async def test_response_carries_the_pending_offer(marketplace):
    offer = await offer_parcel(marketplace)

    assert (await send_position(marketplace.captain)).json()["offer"] == offer


async def test_position_is_announced_to_the_customer_only(marketplace, database_url):
    offer = await offer_parcel(marketplace)
    await answer_offer(marketplace.captain, offer, "accept")

    with psycopg.connect(build_libpq_url(database_url), autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}")
        await send_position(marketplace.captain)
        [notification] = connection.notifies(timeout=5, stop_after=1)

    assert json.loads(notification.payload) == {
        "user_ids": [str(marketplace.customer.id)],
        "event": {"topics": ["tracking"], "id": offer["order_id"]},
    }


async def test_idle_position_costs_two_statements(marketplace, runtime):
    await go_online(marketplace.captain)

    with capture_statements(runtime) as statements:
        await send_position(marketplace.captain)

    assert len(statements) == 2


@pytest.mark.parametrize("values", [{"lat": 91}, {"lng": "east"}, {"heading": -1}])
async def test_invalid_position_is_refused(marketplace, values):
    assert (await send_position(marketplace.captain, VENDOR_POINT | values)).status_code == 422


async def test_going_offline_erases_the_position(marketplace):
    await go_online(marketplace.captain)

    await marketplace.captain.client.post("/captain/offline")

    state = await fetch_state(marketplace.captain)
    assert (state["is_online"], state["position"]) == (False, None)


async def test_position_after_the_shift_is_not_stored(marketplace, factory):
    response = await send_position(marketplace.captain)

    assert response.json() == {"is_online": False, "offer": None}
    assert await factory.fetch_all(CaptainLocation) == []
