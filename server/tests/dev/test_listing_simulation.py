import pytest

from dev.simulator.listings import answer_inquiries
from tests.listings.support import create_request, get_last_request_status, list_messages

pytestmark = pytest.mark.anyio


async def request_and_simulate(factory, group, query):
    customer = await factory.create_user()
    listing = (await customer.client.get("/listings", params={"group": group, "q": query})).json()["items"][0]
    request = await create_request(customer, listing)
    for _ in range(2):
        factory.runtime.clock.advance(seconds=5)
        await answer_inquiries(factory.runtime)
    return customer, request


async def test_simulated_seller_replies_once_and_accepts(demo_data, factory):
    customer, request = await request_and_simulate(factory, "used", "عجلة")

    messages = (await list_messages(customer, request["inquiry_id"]))["items"]

    assert [message["request_status"] for message in messages] == ["accepted", None, "pending"]


async def test_rentals_sign_in_is_not_simulated(demo_data, factory):
    customer, request = await request_and_simulate(factory, "rentals", "استوديو")

    assert await get_last_request_status(customer, request) == "pending"
