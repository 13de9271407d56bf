import pytest

from sabat.moderation.erasure import erase_personal_data
from sabat.moderation.models import Block, ContentReport
from tests.listings.support import get_inquiry, list_titles, open_inquiry, post_request, send_message
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio


async def block_owner(user, listing):
    await user.client.post(f"/listings/{listing['id']}/block-owner")
    return (await user.client.get("/me/blocks")).json()["items"][0]


async def test_second_report_replaces_first(factory, customer, item):
    for reason in ("scam", "misleading"):
        await customer.client.post(f"/listings/{item['id']}/report", json={"reason": reason})

    assert [report.reason for report in await factory.fetch_all(ContentReport)] == ["misleading"]


async def test_block_hides_listings_from_blocker_only(factory, customer, item):
    await block_owner(customer, item)

    assert await list_titles(customer) == []
    assert await list_titles(await factory.create_user()) == ["Bicycle"]


async def test_block_stops_messages_both_ways(customer, seller, item, inquiry_id):
    await block_owner(customer, item)

    assert get_error(await send_message(customer, inquiry_id)) == (409, "inquiry_blocked")
    assert get_error(await send_message(seller, inquiry_id)) == (409, "inquiry_blocked")


async def test_block_hides_phones(customer, seller, inquiry_id):
    await send_message(seller, inquiry_id)

    await seller.client.put(f"/inquiries/{inquiry_id}/block")

    assert (await get_inquiry(customer, inquiry_id))["counterpart_phone"] is None


async def test_vendor_block_stops_requests(customer, agency, car):
    await agency.owner.client.put(f"/inquiries/{await open_inquiry(customer, car)}/block")

    assert get_error(await post_request(customer, car)) == (409, "inquiry_blocked")


async def test_blocked_vendor_is_listed_by_business_name(customer, car):
    assert (await block_owner(customer, car))["name_en"] == "Nile Cars"


async def test_deleting_block_restores_listings(customer, item):
    block = await block_owner(customer, item)

    await customer.client.delete(f"/me/blocks/{block['id']}")

    assert await list_titles(customer) == ["Bicycle"]


async def test_blocked_user_cannot_remove_block(customer, seller, item, inquiry_id):
    block = await block_owner(customer, item)

    await seller.client.delete(f"/me/blocks/{block['id']}")
    await seller.client.delete(f"/inquiries/{inquiry_id}/block")

    assert await list_titles(customer) == []


async def test_blocking_oneself_returns_409(seller, item):
    assert get_error(await seller.client.post(f"/listings/{item['id']}/block-owner")) == (409, "own_content")


async def test_erasure_deletes_blocks_that_name_user(factory, runtime, customer, seller, item):
    await block_owner(customer, item)

    async with runtime.database.begin() as session:
        await erase_personal_data(session, seller.id, factory.now)

    assert await factory.fetch_all(Block) == []
