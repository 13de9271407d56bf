import pytest

from sabat.orders.enums import OrderType
from sabat.orders.models import Dispute, Order
from sabat.payments.models import CardRefund
from tests.admin.support import fetch_items, pick_up_parcel, report_as_captain, report_as_customer, resolve_dispute
from tests.support.responses import get_error


async def create_picked_up_order(marketplace, order_type="vendor", **values):
    """A vendor or prescription order totals 229, a parcel 28, and an errand 148 once its receipt of 130 is accepted."""
    contents = {"parcel": marketplace.build_parcel(), "errand": marketplace.build_errand()}
    order_id = await marketplace.place_order(contents.get(order_type), **values)
    if order_type == "parcel":
        await pick_up_parcel(marketplace, order_id)
    elif order_type == "errand":
        await marketplace.purchase_errand(order_id)
        await marketplace.submit_receipt(order_id, "130")
    else:
        await marketplace.pick_up_order(order_id)
        await marketplace.factory.update(Order, order_id, type=OrderType(order_type))
    return order_id


async def create_delivered_order(marketplace, **values):
    order_id = await marketplace.place_order(**values)
    await marketplace.deliver_order(order_id)
    return order_id


async def fetch_balances(marketplace):
    return [await marketplace.fetch_balance(kind) for kind in ("wallet", "vendor", "captain")]


@pytest.mark.parametrize("report", [report_as_customer, report_as_captain])
async def test_problem_cannot_be_reported_before_pickup(marketplace, report):
    order_id = await marketplace.place_order(marketplace.build_parcel())
    await marketplace.assign_captain(order_id)

    assert get_error(await report(marketplace, order_id)) == (409, "report_not_allowed")


@pytest.mark.parametrize(("extra_seconds", "expected_status"), [(0, 204), (1, 409)])
async def test_customer_can_report_for_seven_days_after_delivery(marketplace, clock, extra_seconds, expected_status):
    order_id = await create_delivered_order(marketplace)

    clock.advance(days=7, seconds=extra_seconds)

    assert (await report_as_customer(marketplace, order_id)).status_code == expected_status


async def test_captain_cannot_report_after_delivery(marketplace):
    order_id = await create_delivered_order(marketplace)

    assert get_error(await report_as_captain(marketplace, order_id)) == (409, "report_not_allowed")


@pytest.mark.parametrize("report", [report_as_customer, report_as_captain])
async def test_stranger_cannot_report(marketplace, factory, report):
    order_id = await create_picked_up_order(marketplace)
    marketplace.customer = marketplace.captain = await factory.create_captain()

    assert (await report(marketplace, order_id)).status_code == 404


@pytest.mark.parametrize(("report", "expected_is_active"), [(report_as_customer, True), (report_as_captain, False)])
async def test_only_the_captains_report_frees_the_captain(marketplace, report, expected_is_active):
    order_id = await create_picked_up_order(marketplace)

    await report(marketplace, order_id)

    assert (await marketplace.fetch_order(order_id)).is_job_active is expected_is_active


async def test_second_report_joins_the_open_dispute(admin, marketplace):
    order_id = await create_picked_up_order(marketplace)

    await report_as_customer(marketplace, order_id, "Still waiting")
    await report_as_captain(marketplace, order_id, "No answer")

    assert [dispute["description"] for dispute in await fetch_items(admin, "disputes")] == ["Still waiting\nNo answer"]


@pytest.mark.parametrize("order_type", ["vendor", "prescription", "parcel", "errand"])
async def test_cancellation_returns_the_prepayment_and_pays_nobody(admin, marketplace, factory, order_type):
    await factory.credit_wallet(marketplace.customer, "300")
    order_id = await create_picked_up_order(marketplace, order_type, payment_method="wallet")
    await report_as_captain(marketplace, order_id)

    await resolve_dispute(admin, order_id, "cancelled")

    assert (await marketplace.fetch_order(order_id)).status == "cancelled"
    assert await fetch_balances(marketplace) == [300, 0, 0]
    assert await factory.find_ledger_violations() == []


@pytest.mark.parametrize(
    ("order_type", "payment_method", "expected_balances"),
    [
        ("vendor", "wallet", [81, 200, 25]),
        ("vendor", "cash", [310, 200, -204]),
        ("prescription", "wallet", [81, 200, 25]),
        ("parcel", "wallet", [282, 0, 25]),
        ("errand", "wallet", [192, 0, 115]),
        ("errand", "cash", [310, 0, -3]),
    ],
)
async def test_completion_settles_and_refunds(admin, marketplace, order_type, payment_method, expected_balances):
    await marketplace.factory.credit_wallet(marketplace.customer, "300")
    order_id = await create_picked_up_order(marketplace, order_type, payment_method=payment_method)
    await report_as_captain(marketplace, order_id)

    await resolve_dispute(admin, order_id, "completed", refund_amount="10")

    assert (await marketplace.fetch_order(order_id)).status == "delivered"
    assert await fetch_balances(marketplace) == expected_balances
    assert await marketplace.factory.find_ledger_violations() == []


async def test_refund_after_delivery_returns_to_the_card(admin, marketplace, factory):
    order_id = await marketplace.place_order(payment_method="card")
    await marketplace.send_card_result(await marketplace.start_card_payment(order_id))
    await marketplace.deliver_order(order_id)
    await report_as_customer(marketplace, order_id)

    await resolve_dispute(admin, order_id, "completed", refund_amount="100")

    assert [refund.amount for refund in await factory.fetch_all(CardRefund)] == [100]
    assert await fetch_balances(marketplace) == [0, 200, 25]
    assert await factory.find_ledger_violations() == []


async def test_refunds_of_two_disputes_cannot_exceed_the_total(admin, marketplace):
    order_id = await create_delivered_order(marketplace)
    await report_as_customer(marketplace, order_id)
    await resolve_dispute(admin, order_id, "completed", refund_amount="200")
    await report_as_customer(marketplace, order_id)

    response = await resolve_dispute(admin, order_id, "completed", refund_amount="29.01")

    assert get_error(response) == (422, "refund_too_large")


async def test_repeated_resolution_refunds_once(admin, marketplace):
    order_id = await create_delivered_order(marketplace)
    await report_as_customer(marketplace, order_id)
    await resolve_dispute(admin, order_id, "completed", refund_amount="50")

    response = await resolve_dispute(admin, order_id, "completed", refund_amount="50")

    assert get_error(response) == (409, "dispute_resolved")
    assert await marketplace.fetch_balance("wallet") == 50


async def test_delivered_order_cannot_be_resolved_as_cancelled(admin, marketplace):
    order_id = await create_delivered_order(marketplace)
    await report_as_customer(marketplace, order_id)

    assert get_error(await resolve_dispute(admin, order_id, "cancelled")) == (409, "cancellation_not_allowed")


async def test_errand_without_a_receipt_cannot_be_completed(admin, marketplace):
    order_id = await marketplace.place_order(marketplace.build_errand())
    await marketplace.purchase_errand(order_id)
    await report_as_captain(marketplace, order_id)

    assert get_error(await resolve_dispute(admin, order_id, "completed")) == (409, "receipt_required")


async def test_dispute_of_a_cash_order_that_the_customer_cancelled_records_no_refund(admin, marketplace, factory):
    order_id = await marketplace.place_order(marketplace.build_parcel())
    await marketplace.assign_captain(order_id)
    factory.runtime.clock.advance(hours=3)
    await marketplace.save_captain_position()
    await marketplace.cancel_order(order_id)

    await resolve_dispute(admin, order_id, "cancelled")

    [dispute] = await factory.fetch_all(Dispute)
    assert (dispute.outcome, dispute.refund_amount) == ("cancelled", 0)
