import asyncio
from uuid import uuid4

import pytest

from sabat.listings.erasure import erase_personal_data
from sabat.listings.models import InquiryMessage, Listing
from sabat.notifications.models import Notification
from tests.listings.support import (
    create_request,
    decide_request,
    get_inquiry,
    get_listing,
    list_messages,
    open_inquiry,
    send_message,
)
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio


async def list_inbox(user, path="/inquiries"):
    items = (await user.client.get(path)).raise_for_status().json()["items"]
    return [(item["side"], item["counterpart"]["name_en"], item["unread_count"]) for item in items]


async def test_phones_are_hidden_until_owner_replies(customer, seller, inquiry_id):
    await send_message(customer, inquiry_id)

    assert (await get_inquiry(customer, inquiry_id))["counterpart_phone"] is None
    assert (await get_inquiry(seller, inquiry_id))["counterpart_phone"] is None


async def test_reply_reveals_both_phones(customer, seller, inquiry_id):
    await send_message(seller, inquiry_id)

    assert (await get_inquiry(customer, inquiry_id))["counterpart_phone"] == seller.phone
    assert (await get_inquiry(seller, inquiry_id))["counterpart_phone"] == customer.phone


async def test_declining_reveals_no_phone(customer, seller, item):
    request = await create_request(customer, item)

    await decide_request(seller, request, "declined")

    assert (await get_inquiry(customer, request["inquiry_id"]))["counterpart_phone"] is None


async def test_foreign_user_gets_404(factory, inquiry_id):
    user = await factory.create_user()

    assert (await user.client.get(f"/inquiries/{inquiry_id}/messages")).status_code == 404
    assert (await send_message(user, inquiry_id)).status_code == 404


async def test_owner_cannot_inquire_about_own_listing(seller, item):
    assert get_error(await seller.client.post(f"/listings/{item['id']}/inquiry")) == (409, "own_listing")


async def test_inquiry_without_messages_is_in_no_inbox(seller, inquiry_id):
    assert await list_inbox(seller) == []


async def test_inboxes_name_the_other_side(customer, seller, inquiry_id):
    await send_message(customer, inquiry_id)

    assert await list_inbox(customer) == [("customer", "Seller", 0)]
    assert await list_inbox(seller) == [("owner", "Customer", 1)]


async def test_rental_inquiry_belongs_to_vendor_inbox(customer, agency, car):
    await send_message(customer, await open_inquiry(customer, car))

    assert await list_inbox(customer) == [("customer", "Nile Cars", 0)]
    assert await list_inbox(agency.owner) == []
    assert await list_inbox(agency.owner, f"/staff/vendors/{agency.vendor.id}/inquiries") == [("owner", "Customer", 1)]


async def test_messages_after_read_marker_stay_unread(customer, seller, inquiry_id):
    for _ in range(3):
        await send_message(customer, inquiry_id)

    await seller.client.post(f"/inquiries/{inquiry_id}/read", json={"message_number": 2})

    assert (await get_inquiry(seller, inquiry_id))["unread_count"] == 1


async def test_unread_messages_notify_once(factory, customer, seller, inquiry_id):
    for _ in range(3):
        await send_message(customer, inquiry_id)

    assert [notification.user_id for notification in await factory.fetch_all(Notification)] == [seller.id]


async def test_concurrent_messages_are_paged_newest_first(customer, seller, inquiry_id):
    await asyncio.gather(*(send_message(user, inquiry_id) for user in (customer, seller, customer)))

    first_page = await list_messages(customer, inquiry_id, limit=2)
    second_page = await list_messages(customer, inquiry_id, cursor=first_page["next_cursor"])

    assert [message["number"] for message in first_page["items"] + second_page["items"]] == [3, 2, 1]


async def test_retried_message_is_stored_once(factory, customer, inquiry_id):
    key = str(uuid4())

    for _ in range(2):
        await send_message(customer, inquiry_id, key=key)

    assert len(await factory.fetch_all(InquiryMessage)) == 1


async def test_message_21_within_a_minute_returns_429(customer, inquiry_id):
    responses = [await send_message(customer, inquiry_id) for _ in range(21)]

    assert [response.status_code for response in responses[-2:]] == [204, 429]


async def test_erasing_seller_deletes_listings_messages_and_notifications(factory, runtime, customer, seller, item):
    await decide_request(seller, await create_request(customer, item), "accepted")

    async with runtime.database.begin() as session:
        await erase_personal_data(session, seller.id, factory.now)

    assert [await factory.fetch_all(model) for model in (Listing, InquiryMessage, Notification)] == [[], [], []]


async def test_erasing_customer_reactivates_reserved_item(factory, runtime, customer, seller, item):
    await decide_request(seller, await create_request(customer, item), "accepted")

    async with runtime.database.begin() as session:
        await erase_personal_data(session, customer.id, factory.now)

    assert (await get_listing(seller, item))["status"] == "active"
    assert await list_inbox(seller) == []
