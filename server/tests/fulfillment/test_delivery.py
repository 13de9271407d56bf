from decimal import Decimal

import pytest

from sabat.accounts.models import User
from sabat.vendors.models import Vendor


async def fetch_balances(marketplace, *kinds):
    return [await marketplace.fetch_balance(kind) for kind in kinds]


async def test_delivery_records_each_transition_with_its_actor(marketplace):
    order_id = await marketplace.place_order()

    await marketplace.deliver_order(order_id)

    transitions = (await marketplace.fetch_order(order_id)).transitions
    assert [(transition.status, transition.actor_role) for transition in transitions] == [
        ("placed", "customer"),
        ("accepted", "vendor"),
        ("preparing", "vendor"),
        ("ready", "vendor"),
        ("picked_up", "captain"),
        ("delivered", "captain"),
    ]


async def test_cash_delivery_leaves_the_captain_owing_the_cash_net_of_earnings(marketplace):
    await marketplace.deliver_order(await marketplace.place_order())

    assert await fetch_balances(marketplace, "vendor", "captain", "platform") == [200, -204, 4]


async def test_prepaid_delivery_empties_the_escrow(marketplace, factory):
    await factory.credit_wallet(marketplace.customer, 229)

    await marketplace.deliver_order(await marketplace.place_order(payment_method="wallet"))

    assert await fetch_balances(marketplace, "wallet", "escrow", "vendor", "captain") == [0, 0, 200, 25]


async def test_commission_is_the_rate_at_placement(marketplace, factory):
    await factory.update(Vendor, marketplace.vendor.id, commission_rate=Decimal("0.1"))
    order_id = await marketplace.place_order()
    await factory.update(Vendor, marketplace.vendor.id, commission_rate=Decimal("0.5"))

    await marketplace.deliver_order(order_id)

    assert await fetch_balances(marketplace, "vendor", "platform") == [180, 24]


async def test_repeated_delivery_credits_points_once(marketplace, factory):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)

    response = await marketplace.post_job_status(order_id, "delivered")

    assert (response.status_code, (await factory.fetch(User, marketplace.customer.id)).points) == (204, 22)


@pytest.mark.parametrize("status", ["preparing", "picked_up", "delivered"])
async def test_captain_cannot_advance_an_order_that_is_not_ready(marketplace, status):
    order_id = await marketplace.place_order()
    await marketplace.accept_order(order_id)
    await marketplace.assign_captain(order_id)

    response = await marketplace.post_job_status(order_id, status)

    assert response.json()["code"] == "invalid_transition"
