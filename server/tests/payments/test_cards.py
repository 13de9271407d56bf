from decimal import Decimal

import pytest

from sabat.integrations.card_gateway import GatewayStatus


@pytest.fixture
async def order_id(marketplace):
    return await marketplace.place_order(payment_method="card")


@pytest.fixture
async def payment_id(marketplace, order_id):
    return await marketplace.start_card_payment(order_id)


async def fetch_statuses(marketplace, order_id):
    order = await marketplace.fetch_order(order_id)
    return order.status, order.payment_status


async def switch_to_cash(marketplace, order_id):
    return await marketplace.customer.client.post(f"/orders/{order_id}/cash-payment")


def list_refunds(card_gateway, payment_id):
    return list(card_gateway.charges[payment_id].refunds.values())


async def test_vendor_cannot_see_an_unpaid_order(marketplace, order_id):
    assert (await marketplace.accept_order(order_id)).status_code == 404


async def test_vendor_timeout_starts_at_the_approval(marketplace, factory, order_id, payment_id):
    await factory.advance_clock(minutes=8)
    await marketplace.send_card_result(payment_id)

    await factory.advance_clock(minutes=4)

    assert (await marketplace.accept_order(order_id)).status_code == 204


async def test_decline_marks_the_payment_failed(marketplace, order_id, payment_id):
    await marketplace.send_card_result(payment_id, "declined")

    assert await fetch_statuses(marketplace, order_id) == ("placed", "failed")


async def test_gateway_timeout_shows_as_failed(marketplace, card_gateway, order_id):
    card_gateway.is_available = False

    await marketplace.start_card_payment(order_id)

    assert await fetch_statuses(marketplace, order_id) == ("placed", "failed")


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, "placed"), (600, "cancelled")])
async def test_order_is_cancelled_10_minutes_after_a_failure(
    marketplace, factory, order_id, payment_id, seconds, expected_status
):
    await factory.advance_clock(minutes=3)
    await marketplace.send_card_result(payment_id, "declined")

    await factory.advance_clock(seconds=seconds)

    assert (await marketplace.fetch_order(order_id)).status == expected_status


async def test_switch_to_cash_after_a_decline_releases_the_order(marketplace, order_id, payment_id):
    await marketplace.send_card_result(payment_id, "declined")

    await switch_to_cash(marketplace, order_id)

    assert (await marketplace.accept_order(order_id)).status_code == 204
    assert (await marketplace.fetch_order(order_id)).cash_due == 229


async def test_switch_to_cash_is_refused_after_the_deadline_even_before_the_worker_runs(marketplace, clock, order_id):
    clock.advance(minutes=10)

    assert (await switch_to_cash(marketplace, order_id)).json()["code"] == "payment_closed"


async def test_gateway_is_asked_before_cancelling(marketplace, factory, card_gateway, order_id, payment_id):
    card_gateway.complete_payment(payment_id, GatewayStatus.APPROVED)

    await factory.advance_clock(minutes=10)

    assert await fetch_statuses(marketplace, order_id) == ("placed", "paid")


async def test_approval_after_cancellation_is_refunded_once(marketplace, factory, card_gateway, order_id, payment_id):
    await factory.advance_clock(minutes=10)
    await factory.advance_clock(minutes=1)

    for _ in range(2):
        await marketplace.send_card_result(payment_id)
        await factory.advance_clock(minutes=10)

    assert (await marketplace.fetch_order(order_id)).status == "cancelled"
    assert list_refunds(card_gateway, payment_id) == [229]


async def test_approval_after_a_switch_to_cash_is_refunded(marketplace, factory, card_gateway, order_id, payment_id):
    await switch_to_cash(marketplace, order_id)

    await marketplace.send_card_result(payment_id)
    await factory.advance_clock(seconds=10)

    assert list_refunds(card_gateway, payment_id) == [229]


async def test_failure_of_an_earlier_attempt_leaves_the_order_paid(marketplace, card_gateway, order_id, payment_id):
    card_gateway.charges[payment_id].is_timing_out = True
    await marketplace.customer.client.post(f"/payments/{payment_id}/check")
    await marketplace.send_card_result(await marketplace.start_card_payment(order_id))

    await marketplace.send_card_result(payment_id, "declined")

    assert await fetch_statuses(marketplace, order_id) == ("placed", "paid")


async def test_failed_refund_is_retried(marketplace, factory, card_gateway, order_id, payment_id):
    await marketplace.send_card_result(payment_id)
    await marketplace.cancel_order(order_id)
    card_gateway.is_available = False
    await factory.advance_clock(seconds=10)
    card_gateway.is_available = True

    await factory.advance_clock(minutes=5)

    assert list_refunds(card_gateway, payment_id) == [229]


async def test_card_part_can_be_taken_as_wallet_credit(marketplace, factory, card_gateway, order_id, payment_id):
    await marketplace.send_card_result(payment_id)

    await marketplace.cancel_order(order_id, refund_to_wallet=True)
    await factory.advance_clock(seconds=10)

    assert (await marketplace.fetch_balance("wallet"), list_refunds(card_gateway, payment_id)) == (229, [])


async def test_webhook_with_a_wrong_signature_returns_401(client, card_gateway, payment_id):
    webhook = card_gateway.complete_payment(payment_id, GatewayStatus.APPROVED)

    assert (await client.post("/payments/webhook", content=webhook.body)).status_code == 401


async def test_webhook_with_another_amount_is_refused(marketplace, card_gateway, payment_id):
    card_gateway.charges[payment_id].amount = Decimal(1)

    assert (await marketplace.send_card_result(payment_id)).status_code == 422


async def test_payment_of_another_user_returns_404(factory, payment_id):
    other_user = await factory.create_user()

    assert (await other_user.client.get(f"/payments/{payment_id}")).status_code == 404


async def test_card_is_refused_without_a_gateway(marketplace, runtime):
    runtime.card_gateway = None

    assert (await marketplace.request_order(payment_method="card")).json()["code"] == "card_unavailable"
