from decimal import Decimal

import pytest

from sabat.fulfillment.disputes import resolve_dispute
from sabat.orders.enums import ActorRole, DisputeOutcome
from sabat.orders.service import lock_order
from sabat.orders.transitions import Actor
from tests.errands.support import PurchasedErrand
from tests.support.queries import capture_statements

pytestmark = pytest.mark.anyio


async def get_order(marketplace, order_id):
    return (await marketplace.customer.client.get(f"/orders/{order_id}")).raise_for_status().json()


async def list_order_ids(user, **params):
    page = (await user.client.get("/orders", params=params)).raise_for_status().json()
    return [order["id"] for order in page["items"]], page["next_cursor"]


async def submit_errand_receipt(marketplace, amount):
    errand = await PurchasedErrand.create(marketplace)
    return errand.id, (await errand.submit_receipt(amount))["image_id"]


@pytest.mark.parametrize("suffix", ["", "/track"])
async def test_order_is_readable_by_its_customer_only(marketplace, client, suffix):
    path = f"/orders/{await marketplace.place_order()}{suffix}"
    clients = [client, marketplace.staff.client, marketplace.customer.client]

    assert [(await caller.get(path)).status_code for caller in clients] == [401, 404, 200]


async def test_list_requires_a_token(client):
    assert (await client.get("/orders")).status_code == 401


async def test_list_omits_orders_of_other_customers(marketplace):
    await marketplace.place_order()

    assert await list_order_ids(marketplace.staff) == ([], None)


async def test_list_pages_newest_first(marketplace, clock):
    first_id = await marketplace.place_order()
    clock.advance(seconds=1)
    second_id = await marketplace.place_order()

    first_page, cursor = await list_order_ids(marketplace.customer, limit=1)

    assert first_page == [str(second_id)]
    assert await list_order_ids(marketplace.customer, cursor=cursor) == ([str(first_id)], None)


async def test_list_filters_active_orders(marketplace):
    open_id, cancelled_id = await marketplace.place_order(), await marketplace.place_order()
    await marketplace.cancel_order(cancelled_id)

    assert await list_order_ids(marketplace.customer, is_active=True) == ([str(open_id)], None)
    assert await list_order_ids(marketplace.customer, is_active=False) == ([str(cancelled_id)], None)


@pytest.mark.parametrize("path", ["/orders", "/orders/{}", "/orders/{}/track"])
async def test_read_takes_two_queries(marketplace, runtime, path):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)

    with capture_statements(runtime) as statements:
        (await marketplace.customer.client.get(path.format(order_id))).raise_for_status()

    assert len(statements) == 2


async def test_vendor_order_passes_through_its_stages(marketplace):
    order_id = await marketplace.place_order()
    steps = [
        lambda: marketplace.accept_order(order_id),
        lambda: marketplace.prepare_order(order_id),
        lambda: marketplace.assign_captain(order_id),
        lambda: marketplace.post_job_status(order_id, "picked_up"),
        lambda: marketplace.post_job_status(order_id, "delivered"),
    ]

    stages = [(await get_order(marketplace, order_id))["stage"]]
    for run_step in steps:
        await run_step()
        stages.append((await get_order(marketplace, order_id))["stage"])

    assert stages == ["awaiting_vendor", "preparing", "awaiting_captain", "awaiting_pickup", "on_the_way", "delivered"]


async def test_unpaid_card_order_has_a_deadline(marketplace):
    order = await get_order(marketplace, await marketplace.place_order(payment_method="card"))

    assert (order["stage"], order["answer_deadline_at"]) == ("awaiting_payment", "2027-01-11T10:10:00Z")


async def test_order_before_its_release_is_scheduled(marketplace):
    order = await get_order(marketplace, await marketplace.place_order(scheduled_at="2027-01-11T16:00:00Z"))

    assert order["stage"] == "scheduled"


async def test_order_reveals_no_actor_id_or_commission(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)

    text = (await marketplace.customer.client.get(f"/orders/{order_id}")).text

    secrets = [str(marketplace.captain.id), str(marketplace.staff.id), "commission", "earning"]
    assert [secret for secret in secrets if secret in text] == []


async def test_captain_phone_disappears_when_the_job_ends(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)
    assert (await get_order(marketplace, order_id))["captain"]["phone"] == marketplace.captain.phone

    await marketplace.post_job_status(order_id, "delivered")

    assert (await get_order(marketplace, order_id))["captain"]["phone"] is None


async def test_timeline_forgets_the_steps_of_a_captain_who_left(marketplace):
    order_id = await marketplace.place_order(marketplace.build_parcel())
    await marketplace.assign_captain(order_id)

    await marketplace.factory.advance_clock(minutes=11)

    assert (await get_order(marketplace, order_id))["timeline"] == [
        {"status": "placed", "reached_at": "2027-01-11T10:00:00Z"},
        {"status": "accepted", "reached_at": None},
        {"status": "picked_up", "reached_at": None},
        {"status": "delivered", "reached_at": None},
    ]


async def test_rejected_order_states_the_reason(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.post_vendor_step(order_id, "cancel", reason="Out of gas")

    order = await get_order(marketplace, order_id)

    assert order["cancellation"] == {"reason": "vendor_rejected", "note": "Out of gas"}
    assert [step["status"] for step in order["timeline"]] == ["placed", "cancelled"]


@pytest.mark.parametrize(("refund_to_wallet", "expected"), [(False, ("129.00", "100.00")), (True, ("0.00", "229.00"))])
async def test_split_payment_shows_each_refund_destination(marketplace, refund_to_wallet, expected):
    await marketplace.factory.credit_wallet(marketplace.customer, "100")
    order_id = await marketplace.place_order(payment_method="wallet", shortfall_method="card")
    await marketplace.send_card_result(await marketplace.start_card_payment(order_id))
    await marketplace.cancel_order(order_id, refund_to_wallet=refund_to_wallet)

    paid = (await get_order(marketplace, order_id))["paid"]

    assert (paid["card"], paid["wallet"]) == ("129.00", "100.00")
    assert (paid["refunded_to_card"], paid["refunded_to_wallet"]) == expected


async def test_order_shows_an_open_dispute_before_a_resolved_one(marketplace, runtime):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)
    path = f"/orders/{order_id}/problem"
    await marketplace.customer.client.post(path, json={"reason": "missing_items"})
    async with runtime.database.begin() as session:
        order, admin = await lock_order(session, order_id), Actor(ActorRole.ADMIN)
        await resolve_dispute(session, order, DisputeOutcome.COMPLETED, Decimal(50), "", admin, runtime.clock.now())
    assert (await get_order(marketplace, order_id))["dispute"]["refund_amount"] == "50.00"

    await marketplace.customer.client.post(path, json={"reason": "damaged_items"})

    dispute = (await get_order(marketplace, order_id))["dispute"]
    assert (dispute["reason"], dispute["outcome"]) == ("damaged_items", None)


async def test_receipt_over_the_limit_waits_for_approval(marketplace):
    order_id, _ = await submit_errand_receipt(marketplace, "130")

    order = await get_order(marketplace, order_id)

    assert (order["stage"], order["answer_deadline_at"]) == ("awaiting_receipt_approval", "2027-01-11T10:15:00Z")


async def test_unanswered_receipt_puts_the_order_under_review(marketplace):
    order_id, _ = await submit_errand_receipt(marketplace, "130")

    await marketplace.factory.advance_clock(minutes=16)

    order = await get_order(marketplace, order_id)
    assert (order["stage"], order["dispute"]["reason"]) == ("under_review", "receipt_timeout")


async def test_receipt_image_is_readable_by_the_customer_only(marketplace, client):
    order_id, image_id = await submit_errand_receipt(marketplace, "90")
    clients = [client, marketplace.staff.client, marketplace.customer.client]

    responses = [await caller.get(f"/orders/{order_id}/receipt/{image_id}") for caller in clients]

    assert [response.status_code for response in responses] == [401, 404, 200]


async def test_receipt_route_serves_no_other_image(marketplace):
    order_id, _ = await submit_errand_receipt(marketplace, "90")
    document_id = await marketplace.factory.upload_image(marketplace.captain, "document")

    response = await marketplace.customer.client.get(f"/orders/{order_id}/receipt/{document_id}")

    assert response.status_code == 404
