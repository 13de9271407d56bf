import asyncio
from decimal import Decimal

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import text

from sabat.catalog.models import Product
from sabat.payments.models import Payment


async def request_top_up(marketplace, amount="100"):
    headers = {"Idempotency-Key": "top-up-key"}
    return await marketplace.customer.client.post("/wallet/top-ups", json={"amount": amount}, headers=headers)


async def execute_sql(runtime, statement):
    async with runtime.database.begin() as session:
        await session.exec(text(statement))


async def test_two_concurrent_orders_of_80_on_a_balance_of_100(marketplace, factory):
    await factory.credit_wallet(marketplace.customer, 100)
    await factory.update(Product, marketplace.product.id, price_egp=Decimal(52))
    values = {"payment_method": "wallet", "expected_total": "80.00"}

    responses = await asyncio.gather(
        *(marketplace.request_order(marketplace.build_cart(1), **values) for _ in range(2))
    )

    success, refusal = sorted(responses, key=lambda response: response.status_code)
    assert (success.status_code, refusal.status_code, refusal.json()["details"]) == (201, 409, {"shortfall": "60.00"})
    assert await marketplace.fetch_balance("wallet") == 20


@pytest.mark.parametrize("shortfall_method", ["cash", "card"])
async def test_shortfall_is_split_into_two_payments(marketplace, factory, shortfall_method):
    await factory.credit_wallet(marketplace.customer, 100)

    await marketplace.place_order(payment_method="wallet", shortfall_method=shortfall_method)

    payments = {(payment.method, payment.amount, payment.status) for payment in await factory.fetch_all(Payment)}
    assert payments == {("wallet", 100, "paid"), (shortfall_method, 129, "pending")}


async def test_top_up_is_credited_once_for_a_repeated_event(marketplace):
    payment_id = (await request_top_up(marketplace, "١٥٠٫٥")).json()["id"]
    await marketplace.open_card_page(payment_id)

    await asyncio.gather(marketplace.send_card_result(payment_id), marketplace.send_card_result(payment_id))

    assert await marketplace.fetch_balance("wallet") == Decimal("150.50")


async def test_repeated_top_up_request_returns_the_same_payment(marketplace):
    first, second = await request_top_up(marketplace), await request_top_up(marketplace)

    assert first.json()["id"] == second.json()["id"]


async def test_transactions_link_to_their_orders_across_pages(marketplace, factory, clock):
    await factory.credit_wallet(marketplace.customer, 300)
    clock.advance(seconds=1)
    order_id = await marketplace.place_order(payment_method="wallet")

    first = (await marketplace.customer.client.get("/wallet/transactions", params={"limit": 1})).json()
    second = (
        await marketplace.customer.client.get("/wallet/transactions", params={"cursor": first["next_cursor"]})
    ).json()

    entries = [(entry["kind"], entry["amount"], entry["order_id"]) for entry in first["items"] + second["items"]]
    assert entries == [("payment", "-229.00", str(order_id)), ("adjust", "300.00", None)]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE ledger_accounts SET balance = -1 WHERE kind = 'WALLET'",
        "UPDATE ledger_entries SET amount = 1",
        "DELETE FROM ledger_entries",
        "INSERT INTO ledger_entries (id, transaction_id, account_id, amount, created_at)"
        " SELECT gen_random_uuid(), transaction_id, account_id, 5, created_at FROM ledger_entries LIMIT 1",
    ],
    ids=["negative_wallet", "update", "delete", "unbalanced"],
)
async def test_database_refuses_a_ledger_violation(marketplace, factory, runtime, statement):
    await factory.credit_wallet(marketplace.customer, 100)

    with pytest.raises(IntegrityError):
        await execute_sql(runtime, statement)


async def test_verification_reports_a_balance_that_differs_from_its_entries(marketplace, factory, runtime):
    await factory.credit_wallet(marketplace.customer, 100)
    await execute_sql(runtime, "UPDATE ledger_accounts SET balance = 101 WHERE kind = 'WALLET'")

    [violation] = await factory.find_ledger_violations()

    assert violation.endswith("has balance 101.00, but its entries sum to 100.00")
