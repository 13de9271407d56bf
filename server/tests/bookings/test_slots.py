import asyncio
from datetime import UTC, datetime

import pytest

from tests.bookings.support import SLOT_AT, fetch_booking, list_notification_titles, request_booking
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize(
    ("day", "opens", "closes", "expected_times"),
    [
        ("2027-01-15", "12:00", "12:30", ["01-15T10:00"]),
        ("2027-07-15", "12:00", "12:30", ["07-15T09:00"]),
        ("2027-04-29", "00:00", "01:00", ["04-28T22:00", "04-28T22:30"]),
        # Clocks move from 00:00 to 01:00, so 00:00 and 00:30 do not exist.
        ("2027-04-30", "00:00", "02:00", ["04-29T22:00", "04-29T22:30"]),
        ("2027-04-30", "00:00", "01:00", []),
        # Clocks move from 24:00 back to 23:00, and the repeated hour is offered once.
        ("2027-10-28", "23:00", "00:00", ["10-28T20:00", "10-28T20:30"]),
        ("2027-10-29", "09:00", "09:30", ["10-29T07:00"]),
        ("2027-01-15", "23:30", "00:30", ["01-14T22:00", "01-15T21:30"]),
        ("2027-01-15", "09:00", "09:50", ["01-15T07:00"]),
    ],
)
async def test_slots_follow_cairo_wall_clock_time(clock, center, day, opens, closes, expected_times):
    clock.current_time = datetime.fromisoformat(day).replace(day=12, tzinfo=UTC)

    await center.save_schedule(opens, closes)

    assert [time[5:16] for time in await center.list_free_times(day)] == expected_times


async def test_job_generates_slots_for_later_days(factory, center):
    await factory.advance_clock(days=60)

    assert len(await center.list_free_times("2027-04-08")) == 4


async def test_job_keeps_booked_counts(factory, center, booking):
    await factory.advance_clock(hours=13)

    assert SLOT_AT not in await center.list_free_times("2027-01-12")


@pytest.mark.parametrize(
    "intervals", [[(0, "09:00", "12:00"), (0, "11:00", "14:00")], [(6, "22:00", "02:00"), (0, "01:00", "03:00")]]
)
async def test_overlapping_hours_are_refused(center, intervals):
    hours = [{"weekday": weekday, "opens": opens, "closes": closes} for weekday, opens, closes in intervals]

    assert get_error(await center.save_schedule(hours=hours)) == (422, "overlapping_slot_hours")


async def test_new_pattern_keeps_and_reports_bookings_outside_it(customer, center, booking):
    response = await center.save_schedule("14:00", "16:00")

    assert response.json()["excess_booking_count"] == 1
    assert (await fetch_booking(customer, booking))["status"] == "requested"


async def test_removed_slot_stays_closed_after_cancellation(customer, center, booking):
    await center.save_schedule("14:00", "14:30")

    await customer.client.post(f"/bookings/{booking['id']}/cancel")

    assert await center.list_free_times("2027-01-12") == ["2027-01-12T12:00:00Z"]


async def test_higher_capacity_counts_existing_bookings(customer, center, booking):
    await center.save_schedule(capacity=2)

    assert [(await request_booking(customer, center)).status_code for _ in range(2)] == [201, 409]


async def test_blocked_day_stays_blocked_under_a_new_pattern(center):
    await center.block_day("2027-01-12")

    await center.save_schedule("14:00", "16:00")

    assert await center.list_free_times("2027-01-12") == []


async def test_unblocking_restores_slots(center):
    await center.block_day("2027-01-12")

    await center.owner.client.delete(f"{center.path}/blocked-days/2027-01-12")

    assert len(await center.list_free_times("2027-01-12")) == 4


async def test_blocking_is_refused_with_unexpected_bookings(center, booking):
    assert get_error(await center.block_day("2027-01-12")) == (409, "day_has_bookings")


async def test_blocking_cancels_expected_bookings_with_a_notification(factory, customer, center, booking):
    await center.block_day("2027-01-12", expected_booking_count=1)

    assert (await fetch_booking(customer, booking))["status"] == "cancelled"
    assert await list_notification_titles(factory, customer) == ["Booking cancelled"]


async def test_concurrent_block_and_booking_do_not_both_succeed(customer, center):
    responses = await asyncio.gather(center.block_day("2027-01-12"), request_booking(customer, center))

    assert [response.status_code for response in responses] in ([204, 409], [409, 201])
