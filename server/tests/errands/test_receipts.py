import pytest

from sabat.orders.models import Dispute
from tests.errands.support import PurchasedErrand

pytestmark = pytest.mark.anyio


@pytest.fixture
async def errand(marketplace):
    return await PurchasedErrand.create(marketplace)


async def test_receipt_at_the_spending_limit_needs_no_approval(errand):
    await errand.submit_receipt("120.00")

    assert (await errand.deliver()).cash_due == 138


async def test_receipt_above_the_spending_limit_blocks_delivery(errand):
    await errand.submit_receipt("120.01")

    assert (await errand.request_delivery()).json()["code"] == "receipt_not_approved"


@pytest.mark.parametrize("status", ["picked_up", "delivered"])
async def test_errand_cannot_advance_without_a_receipt(marketplace, errand, status):
    response = await marketplace.post_job_status(errand.id, status)

    assert response.json()["code"] == "receipt_required"


async def test_receipt_needs_a_photo(marketplace, errand):
    response = await marketplace.captain.client.put(errand.receipt_path, json={"amount": "90"})

    assert [failure["field"] for failure in response.json()["details"]["fields"]] == ["image_id"]


async def test_declined_receipt_blocks_delivery(errand):
    await errand.decide_receipt(await errand.submit_receipt("130"), is_approved=False)

    assert (await errand.request_delivery()).json()["code"] == "receipt_not_approved"


async def test_corrected_receipt_replaces_a_declined_one(errand):
    await errand.decide_receipt(await errand.submit_receipt("130"), is_approved=False)

    await errand.submit_receipt("110")

    assert (await errand.deliver()).total == 128


async def test_approval_of_a_replaced_receipt_is_refused(errand):
    first_receipt = await errand.submit_receipt("130")
    await errand.submit_receipt("190")

    response = await errand.decide_receipt(first_receipt, is_approved=True)

    assert response.json()["code"] == "receipt_changed"


async def test_only_the_customer_decides_on_a_receipt(marketplace, errand, client):
    receipt = await errand.submit_receipt("130")

    callers = (client, marketplace.captain.client, marketplace.customer.client)
    responses = [await errand.decide_receipt(receipt, is_approved=True, client=caller) for caller in callers]

    assert [response.status_code for response in responses] == [401, 404, 204]


@pytest.mark.parametrize(("elapsed_seconds", "expected_reasons"), [(899, []), (900, ["receipt_timeout"])])
async def test_unanswered_receipt_opens_a_dispute_after_15_minutes(errand, factory, elapsed_seconds, expected_reasons):
    await errand.submit_receipt("130")

    await factory.advance_clock(seconds=elapsed_seconds)

    assert [dispute.reason for dispute in await factory.fetch_all(Dispute)] == expected_reasons


async def test_cancellation_is_allowed_while_the_captain_shops(marketplace):
    order_id = await marketplace.place_order(marketplace.build_errand())
    await marketplace.assign_captain(order_id)
    (await marketplace.post_job_status(order_id, "preparing")).raise_for_status()

    assert (await marketplace.cancel_order(order_id)).status_code == 204


async def test_cancellation_is_refused_after_purchase(marketplace, errand):
    assert (await marketplace.cancel_order(errand.id)).json()["code"] == "cancellation_not_allowed"
