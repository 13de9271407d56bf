import pytest

from sabat.vendors.hours import OpeningInterval
from sabat.vendors.models import Vendor

# The clock starts on Monday at 12:00 in Cairo, which is 10:00Z.
DAILY_HOURS = [OpeningInterval(weekday=weekday, opens="09:00", closes="23:00") for weekday in range(7)]


@pytest.fixture(autouse=True)
async def set_opening_hours(marketplace, factory):
    await factory.update(Vendor, marketplace.vendor.id, open_hours=DAILY_HOURS)


async def test_order_a_minute_after_closing_returns_409(marketplace, clock):
    clock.advance(hours=11, minutes=1)

    assert (await marketplace.request_order()).json()["code"] == "vendor_closed"


async def test_paused_vendor_takes_no_immediate_order(marketplace, factory):
    await factory.update(Vendor, marketplace.vendor.id, is_paused=True)

    assert (await marketplace.request_order()).json()["code"] == "vendor_closed"


async def test_closed_vendor_takes_a_scheduled_order(marketplace, clock):
    clock.advance(hours=11, minutes=1)

    assert (await marketplace.request_order(scheduled_at="2027-01-12T10:00:00+02:00")).status_code == 201


@pytest.mark.parametrize(
    "scheduled_at",
    ["2027-01-11T12:10", "2027-01-11T23:30", "2027-01-12T09:00", "2027-01-18T12:30"],
    ids=["too_soon", "after_closing", "no_time_to_prepare", "beyond_7_days"],
)
async def test_unavailable_time_is_refused(marketplace, scheduled_at):
    response = await marketplace.request_order(scheduled_at=f"{scheduled_at}:00+02:00")

    assert response.json()["code"] == "invalid_schedule"


async def test_first_offered_time_leaves_time_to_prepare_after_opening(marketplace, clock):
    clock.advance(hours=12)

    response = await marketplace.customer.client.post(
        "/checkout/schedule-times", json={"content": marketplace.build_cart()}
    )

    assert response.json()["items"][0] == "2027-01-12T08:00:00Z"


async def test_vendor_cannot_answer_a_scheduled_order_early(marketplace):
    order_id = await marketplace.place_order(scheduled_at="2027-01-11T18:00:00+02:00")

    assert (await marketplace.accept_order(order_id)).status_code == 404


async def test_vendor_timeout_starts_when_a_scheduled_order_reaches_the_vendor(marketplace, factory):
    order_id = await marketplace.place_order(scheduled_at="2027-01-11T18:00:00+02:00")
    # 15 minutes to prepare, 12 to travel and 5 to answer.
    await factory.advance_clock(hours=6, minutes=-32)

    await factory.advance_clock(minutes=4)

    assert (await marketplace.accept_order(order_id)).status_code == 204
