import asyncio
from decimal import Decimal
from uuid import UUID

import pytest

from sabat.core.types import ApprovalStatus
from sabat.notifications.models import Notification
from sabat.vendors.models import Vendor
from tests.pharmacy.support import LINE, MISSING_LINE, create_request, fetch_offer_statuses, fetch_request
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio


async def test_offer_shows_its_total_distance_and_fee(marketplace, other_pharmacy, request_id):
    await other_pharmacy.send_offer(request_id, [LINE | {"unit_price": "٦٠٫٥"}, MISSING_LINE])

    request = await fetch_request(marketplace, request_id)

    [offer] = request["offers"]
    assert request["status"] == "offered"
    assert (offer["total"], offer["distance_km"], offer["delivery_fee"]) == ("121.00", 3.9, "24.50")


async def test_complete_offer_precedes_a_cheaper_incomplete_one(marketplace, pharmacy, other_pharmacy, request_id):
    await pharmacy.send_offer(request_id, [LINE, MISSING_LINE])
    await other_pharmacy.send_offer(request_id, [LINE, LINE])

    offers = (await fetch_request(marketplace, request_id))["offers"]

    assert [offer["missing_count"] for offer in offers] == [0, 1]


@pytest.mark.parametrize(
    "lines",
    [[], [MISSING_LINE], [{"name": "Concor"}], [LINE | {"availability": "alternative"}], [LINE | {"quantity": 0}]],
)
async def test_invalid_lines_return_422(pharmacy, request_id, lines):
    assert (await pharmacy.put_offer(request_id, lines)).status_code == 422


async def test_offer_ends_with_its_request(pharmacy, request_id, clock):
    clock.advance(minutes=110)

    await pharmacy.send_offer(request_id, validity_minutes=60)

    request = await pharmacy.fetch_request(request_id)
    assert request["offer"]["valid_until"] == request["expires_at"]


async def test_accepting_creates_an_order_and_expires_the_other_offer(
    marketplace, pharmacy, other_pharmacy, request_id, image_id
):
    content = await pharmacy.send_offer(request_id, [LINE, MISSING_LINE])
    await other_pharmacy.send_offer(request_id)

    order = await marketplace.fetch_order(await marketplace.place_order(content))

    assert (order.type, order.status, order.total, len(order.items)) == ("prescription", "accepted", Decimal(138), 1)
    assert order.prescription_image_ids == [UUID(image_id)]
    assert await fetch_offer_statuses(marketplace, request_id) == ["accepted", "expired"]
    assert (await pharmacy.fetch_request(request_id))["order_id"] == str(order.id)


async def test_one_of_two_concurrent_acceptances_succeeds(marketplace, pharmacy, other_pharmacy, request_id):
    contents = [await pharmacy.send_offer(request_id), await other_pharmacy.send_offer(request_id)]

    responses = await asyncio.gather(
        marketplace.request_order(contents[0], expected_total="138"),
        marketplace.request_order(contents[1], expected_total="147.50"),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_replaced_offer_cannot_be_accepted(marketplace, pharmacy, request_id):
    content = await pharmacy.send_offer(request_id)

    await pharmacy.send_offer(request_id, [LINE, LINE])

    assert get_error(await marketplace.request_quote(content)) == (409, "prescription_offer_closed")
    assert await fetch_offer_statuses(marketplace, request_id) == ["pending"]


async def test_overdue_offer_cannot_be_accepted(marketplace, pharmacy, request_id, clock):
    content = await pharmacy.send_offer(request_id)

    clock.advance(minutes=30)

    response = await marketplace.request_order(content, expected_total="138")
    assert get_error(response) == (409, "prescription_offer_closed")


async def test_withdrawal_leaves_the_request_open(marketplace, pharmacy, request_id):
    await pharmacy.send_offer(request_id)

    await pharmacy.send_request("DELETE", f"/{request_id}/offer")

    request = await fetch_request(marketplace, request_id)
    assert (request["status"], request["offers"][0]["status"]) == ("open", "withdrawn")


async def test_accepted_offer_cannot_be_withdrawn(marketplace, pharmacy, request_id):
    await marketplace.place_order(await pharmacy.send_offer(request_id))

    response = await pharmacy.send_request("DELETE", f"/{request_id}/offer")

    assert get_error(response) == (409, "prescription_request_closed")


async def test_customer_declines_an_offer(marketplace, pharmacy, request_id):
    offer_id = (await pharmacy.send_offer(request_id))["offer_id"]

    await marketplace.customer.client.post(f"/prescription-requests/{request_id}/offers/{offer_id}/decline")

    assert await fetch_offer_statuses(marketplace, request_id) == ["declined"]


async def test_customer_is_told_when_every_pharmacy_declines(
    marketplace, factory, pharmacy, other_pharmacy, request_id
):
    for declining in (pharmacy, other_pharmacy, other_pharmacy):
        await declining.send_request("POST", f"/{request_id}/decline")

    notifications = await factory.fetch_all(Notification, Notification.user_id == marketplace.customer.id)
    assert [notification.title_en for notification in notifications] == ["No pharmacy can fill your request"]


@pytest.mark.parametrize(("has_photo", "expected"), [(True, False), (False, True)])
async def test_checkout_asks_for_a_photo_only_when_the_request_has_none(
    marketplace, factory, pharmacy, image_id, has_photo, expected
):
    product = await factory.create_product(pharmacy.vendor, requires_prescription=True)
    request_id = await create_request(marketplace, image_ids=[image_id] if has_photo else [])
    content = await pharmacy.send_offer(request_id, [LINE | {"product_id": str(product.id)}])

    assert (await marketplace.request_quote(content)).json()["requires_prescription"] is expected


async def test_pharmacy_gets_no_order_id_before_the_card_is_charged(marketplace, pharmacy, request_id):
    await marketplace.place_order(await pharmacy.send_offer(request_id), payment_method="card")

    assert (await pharmacy.fetch_request(request_id))["order_id"] is None


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(0, "offered"), (115, "expired")])
async def test_payment_timeout_reopens_the_request_while_time_remains(
    marketplace, factory, pharmacy, request_id, clock, elapsed_minutes, expected_status
):
    clock.advance(minutes=elapsed_minutes)
    await marketplace.place_order(await pharmacy.send_offer(request_id), payment_method="card")

    await factory.advance_clock(minutes=10)

    request = await fetch_request(marketplace, request_id)
    assert (request["status"], request["order_id"]) == (expected_status, None)


async def test_offer_of_a_suspended_pharmacy_reads_as_withdrawn(marketplace, factory, pharmacy, request_id):
    await pharmacy.send_offer(request_id)

    await factory.update(Vendor, pharmacy.vendor.id, status=ApprovalStatus.SUSPENDED)

    assert await fetch_offer_statuses(marketplace, request_id) == ["withdrawn"]
