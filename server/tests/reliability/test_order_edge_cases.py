import asyncio
from datetime import timedelta
from decimal import Decimal

import pytest

from sabat.accounts.models import User
from sabat.catalog.models import Product
from sabat.fulfillment.jobs import cancel_unpaid_orders
from sabat.integrations.card_gateway import GatewayStatus
from sabat.orders.enums import OrderStatus
from sabat.payments.models import CardRefund
from sabat.worker import run_jobs_once


async def test_top_up_approved_after_account_deletion_returns_to_the_card(marketplace, factory, runtime):
    headers = {"Idempotency-Key": "top-up-key"}
    top_up = (await marketplace.customer.client.post("/wallet/top-ups", json={"amount": "100"}, headers=headers)).json()
    await marketplace.open_card_page(top_up["id"])
    await factory.update(User, marketplace.customer.id, deleted=True, phone=None)

    await marketplace.send_card_result(top_up["id"])

    assert [refund.amount for refund in await factory.fetch_all(CardRefund)] == [100]
    assert await marketplace.fetch_balance("wallet") == 0
    assert await marketplace.factory.find_ledger_violations() == []


async def test_cancellation_after_a_slow_gateway_call_records_the_current_time(marketplace, runtime, monkeypatch):
    async def get_status_slowly(payment_id):
        runtime.clock.advance(seconds=30)
        return GatewayStatus.PENDING

    order = await marketplace.fetch_order(await marketplace.place_order(payment_method="card"))
    monkeypatch.setattr(runtime.card_gateway, "get_payment_status", get_status_slowly)
    runtime.clock.advance(minutes=10)

    await cancel_unpaid_orders(runtime)

    assert (await marketplace.fetch_order(order.id)).closed_at - order.created_at == timedelta(minutes=10, seconds=30)


async def test_cart_above_the_largest_amount_returns_422(marketplace, factory):
    await factory.update(Product, marketplace.product.id, price_egp=Decimal("99999999.99"))
    cart = marketplace.build_cart(99)

    response = await marketplace.request_quote(cart | {"lines": cart["lines"] * 100})

    assert (response.status_code, response.json()["details"]) == (422, {"limit": "99999999.99"})


@pytest.mark.parametrize("payment_method", ["cash", "wallet"])
async def test_cancellation_and_pickup_together_have_one_winner(marketplace, factory, runtime, payment_method):
    await factory.credit_wallet(marketplace.customer, 229)
    order_id = await marketplace.place_order(payment_method=payment_method)
    await marketplace.prepare_order(order_id)
    await marketplace.assign_captain(order_id)

    responses = await asyncio.gather(
        marketplace.cancel_order(order_id), marketplace.post_job_status(order_id, "picked_up")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert await marketplace.factory.find_ledger_violations() == []


async def test_approval_and_cancellation_together_refund_once(marketplace, factory):
    order_id = await marketplace.place_order(payment_method="card")
    payment_id = await marketplace.start_card_payment(order_id)

    await asyncio.gather(
        marketplace.send_card_result(payment_id),
        marketplace.cancel_order(order_id),
        marketplace.send_card_result(payment_id),
    )

    assert (await marketplace.fetch_order(order_id)).status is OrderStatus.CANCELLED
    assert [refund.amount for refund in await factory.fetch_all(CardRefund)] == [229]


async def test_two_concurrent_runs_of_every_job_apply_each_deadline_once(marketplace, factory, runtime, sms_sender):
    await factory.credit_wallet(marketplace.customer, 229 * 5)
    for _ in range(5):
        await marketplace.place_order(payment_method="wallet")
    runtime.clock.advance(minutes=5)

    await asyncio.gather(run_jobs_once(runtime), run_jobs_once(runtime))

    assert (await marketplace.fetch_balance("wallet"), len(sms_sender.messages)) == (229 * 5, 5)
