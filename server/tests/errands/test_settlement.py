import pytest

from tests.errands.support import PurchasedErrand

pytestmark = pytest.mark.anyio


async def test_prepaid_errand_under_budget_settles_every_account(marketplace):
    errand = await PurchasedErrand.create(marketplace, "wallet")
    platform_balance = await marketplace.fetch_balance("platform")
    await errand.submit_receipt("90")

    order = await errand.deliver()

    assert order.total == 108
    assert [await marketplace.fetch_balance(kind) for kind in ("wallet", "captain")] == [10, 105]
    assert await marketplace.fetch_balance("platform") - platform_balance == 3


async def test_cash_customer_pays_the_approved_receipt_at_the_door(marketplace):
    errand = await PurchasedErrand.create(marketplace)
    await errand.decide_receipt(await errand.submit_receipt("130"), is_approved=True)

    order = await errand.deliver()

    assert (order.cash_due, await marketplace.fetch_balance("captain")) == (148, -3)


async def test_card_surplus_goes_to_the_wallet(marketplace):
    errand = await PurchasedErrand.create(marketplace, "card")
    await errand.submit_receipt("90")

    await errand.deliver()

    entries = (await marketplace.customer.client.get("/wallet/transactions")).json()["items"]
    assert [(entry["kind"], entry["amount"]) for entry in entries] == [("errand_settle", "10.00")]


@pytest.mark.parametrize("payment_method", ["wallet", "card"])
async def test_prepaid_customer_pays_a_shortfall_in_cash(marketplace, payment_method):
    errand = await PurchasedErrand.create(marketplace, payment_method)
    await errand.submit_receipt("115")

    order = await errand.deliver()

    assert (order.total, order.cash_due, await marketplace.fetch_balance("captain")) == (133, 15, 115)


async def test_service_fee_follows_the_receipt(marketplace):
    errand = await PurchasedErrand.create(marketplace)
    await errand.decide_receipt(await errand.submit_receipt("250"), is_approved=True)

    assert (await errand.deliver()).service_fee == 5
