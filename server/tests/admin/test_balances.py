import asyncio
from uuid import uuid4

import pytest

from tests.admin.support import fetch_items, fetch_notification_texts, post_movement
from tests.support.responses import get_error


async def adjust_wallet(admin, owner_id, amount, **values):
    return await post_movement(admin, "adjustments", account_kind="wallet", owner_id=owner_id, amount=amount, **values)


async def pay_vendor(admin, marketplace, amount):
    return await post_movement(admin, "payouts", account_kind="vendor", owner_id=marketplace.vendor.id, amount=amount)


@pytest.mark.parametrize(
    ("kind", "owner", "amount"), [("wallet", "customer", 50), ("vendor", "vendor", -50), ("captain", "captain", 50)]
)
async def test_adjustment_is_balanced_by_the_platform(admin, marketplace, kind, owner, amount):
    await post_movement(admin, "adjustments", account_kind=kind, owner_id=getattr(marketplace, owner).id, amount=amount)

    assert (await marketplace.fetch_balance(kind), await marketplace.fetch_balance("platform")) == (amount, -amount)


async def test_adjustment_tells_the_holder_why(admin, marketplace, factory):
    await adjust_wallet(admin, marketplace.customer.id, 50, reason="Late delivery")

    assert await fetch_notification_texts(factory, marketplace.customer) == [
        ("We added to your balance", "Amount: EGP 50.00. Late delivery")
    ]


async def test_concurrent_requests_with_one_key_move_money_once(admin, marketplace):
    requests = [adjust_wallet(admin, marketplace.customer.id, 50, key="ticket-1001") for _ in range(2)]

    first, second = await asyncio.gather(*requests)

    assert first.json() == second.json()
    assert await marketplace.fetch_balance("wallet") == 50


async def test_key_cannot_be_reused_for_another_amount(admin, marketplace):
    await adjust_wallet(admin, marketplace.customer.id, 50, key="ticket-1001")

    response = await adjust_wallet(admin, marketplace.customer.id, 60, key="ticket-1001")

    assert get_error(response) == (409, "idempotency_key_reused")


async def test_wallet_cannot_go_negative(admin, marketplace):
    assert get_error(await adjust_wallet(admin, marketplace.customer.id, -1)) == (409, "insufficient_balance")


@pytest.mark.parametrize("values", [{"amount": 0}, {"amount": "1.005"}, {"amount": 5, "reason": ""}])
async def test_invalid_adjustment_is_refused(admin, marketplace, values):
    assert (await adjust_wallet(admin, marketplace.customer.id, **values)).status_code == 422


async def test_unknown_owner_is_not_found(admin):
    assert (await adjust_wallet(admin, uuid4(), 50)).status_code == 404


async def test_deposit_needs_a_captain(admin, marketplace):
    assert (await post_movement(admin, "deposits", captain_id=marketplace.customer.id, amount=50)).status_code == 404


async def test_deposit_and_payout_settle_a_cash_order(admin, marketplace, factory):
    await marketplace.deliver_order(await marketplace.place_order())

    await post_movement(admin, "deposits", captain_id=marketplace.captain.id, amount=204)
    await pay_vendor(admin, marketplace, 200)

    assert [await marketplace.fetch_balance(kind) for kind in ("captain", "vendor", "bank")] == [0, 0, -4]
    assert await factory.find_ledger_violations() == []


async def test_concurrent_payouts_cannot_exceed_the_balance(admin, marketplace):
    await marketplace.deliver_order(await marketplace.place_order())

    responses = await asyncio.gather(pay_vendor(admin, marketplace, 150), pay_vendor(admin, marketplace, 150))

    assert {response.json().get("code") for response in responses} == {None, "payout_too_large"}
    assert await marketplace.fetch_balance("vendor") == 50


async def test_balances_are_paged_by_size_in_either_direction(admin, factory):
    for amount in (20, -300, 100):
        captain = await factory.create_captain()
        await post_movement(admin, "adjustments", account_kind="captain", owner_id=captain.id, amount=amount)

    page = (await admin.client.get("/admin/balances", params={"account_kind": "captain", "limit": 2})).json()
    next_items = await fetch_items(admin, "balances", account_kind="captain", cursor=page["next_cursor"])

    assert [item["balance"] for item in page["items"] + next_items] == ["-300.00", "100.00", "20.00"]
