import pytest

from sabat.orders.models import Dispute


async def assert_cancelled_after(marketplace, order_id, minutes, expected_reason):
    await marketplace.factory.advance_clock(minutes=minutes, seconds=-1)
    assert (await marketplace.fetch_order(order_id)).status != "cancelled"
    await marketplace.factory.advance_clock(seconds=1)
    assert (await marketplace.fetch_order(order_id)).transitions[-1].reason == expected_reason


@pytest.fixture(params=["cart", "parcel", "errand"])
def content(request, marketplace):
    return getattr(marketplace, f"build_{request.param}")()


@pytest.fixture
async def assigned_order_id(marketplace, content):
    order_id = await marketplace.place_order(content)
    if content["type"] == "vendor":
        await marketplace.prepare_order(order_id)
    await marketplace.assign_captain(order_id)
    return order_id


async def test_abandoned_card_payment_cancels_after_10_minutes(marketplace, content):
    order_id = await marketplace.place_order(content, payment_method="card")

    await assert_cancelled_after(marketplace, order_id, 10, "payment_timeout")


async def test_owner_gets_one_sms_after_a_minute_without_an_answer(marketplace, factory, sms_sender):
    await marketplace.place_order()

    await factory.advance_clock(minutes=1)
    await factory.advance_clock(minutes=1)

    assert [message.phone for message in sms_sender.messages] == [marketplace.staff.phone]


async def test_unanswered_order_is_cancelled_after_5_minutes(marketplace):
    await assert_cancelled_after(marketplace, await marketplace.place_order(), 5, "vendor_timeout")


async def test_late_acceptance_is_refused_before_the_worker_runs(marketplace, clock):
    order_id = await marketplace.place_order()
    clock.advance(minutes=5)

    assert (await marketplace.accept_order(order_id)).json()["code"] == "order_cancelled"


async def test_order_is_cancelled_60_minutes_past_the_promised_time(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.accept_order(order_id, preparation_minutes=20)

    await assert_cancelled_after(marketplace, order_id, 80, "preparation_timeout")


async def test_ready_order_without_a_captain_is_cancelled_after_45_minutes(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.prepare_order(order_id)

    await assert_cancelled_after(marketplace, order_id, 45, "no_captain")


@pytest.mark.parametrize("content", ["parcel", "errand"], indirect=True)
async def test_direct_order_without_a_captain_is_cancelled_after_15_minutes(marketplace, content):
    await assert_cancelled_after(marketplace, await marketplace.place_order(content), 15, "no_captain")


async def test_captain_without_a_position_for_10_minutes_is_unassigned(marketplace, factory, assigned_order_id):
    await factory.advance_clock(minutes=10)

    order = await marketplace.fetch_order(assigned_order_id)
    assert (order.captain_id, order.dispatch_at) == (None, factory.now)


async def test_captain_who_sends_positions_keeps_the_job(marketplace, factory, assigned_order_id):
    await factory.advance_clock(minutes=9)
    await marketplace.save_captain_position()

    await factory.advance_clock(minutes=9)

    assert (await marketplace.fetch_order(assigned_order_id)).captain_id == marketplace.captain.id


async def test_step_that_takes_3_hours_opens_a_dispute_and_frees_the_captain(
    marketplace, factory, clock, assigned_order_id
):
    clock.advance(hours=3, minutes=-1)
    await marketplace.save_captain_position()

    await factory.advance_clock(minutes=1)

    assert [dispute.reason for dispute in await factory.fetch_all(Dispute)] == ["captain_timeout"]
    assert not (await marketplace.fetch_order(assigned_order_id)).is_job_active
