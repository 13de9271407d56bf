import pytest

from dev.demo.accounts import DEMO_SIGN_INS
from dev.simulator.bookings import confirm_bookings
from sabat.accounts.models import User
from sabat.core.types import ApprovalStatus
from sabat.vendors.models import Vendor
from tests.bookings.support import SLOT_AT, create_booking, fetch_booking, list_notification_titles
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio

REFUSED = (409, "booking_transition_not_allowed")


async def test_repeated_confirmation_notifies_once(factory, customer, center, booking):
    await center.send_action(booking, "confirm")
    await center.send_action(booking, "confirm")

    assert await list_notification_titles(factory, customer) == ["Booking confirmed"]


async def test_confirmed_booking_is_completed_on_its_day(clock, customer, center, booking):
    await center.send_action(booking, "confirm")
    clock.advance(hours=20)

    await center.send_action(booking, "complete")

    assert (await fetch_booking(customer, booking))["status"] == "done"


async def test_completion_before_the_day_is_refused(center, booking):
    await center.send_action(booking, "confirm")

    assert get_error(await center.send_action(booking, "complete")) == REFUSED


async def test_repeated_cancellation_frees_the_slot_once(customer, center, booking):
    responses = [await customer.client.post(f"/bookings/{booking['id']}/cancel") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert SLOT_AT in await center.list_free_times("2027-01-12")


async def test_customer_cannot_cancel_once_the_slot_starts(clock, customer, center, booking):
    await center.send_action(booking, "confirm")
    clock.advance(hours=21)

    assert get_error(await customer.client.post(f"/bookings/{booking['id']}/cancel")) == REFUSED


async def test_vendor_cancellation_shows_its_reason(customer, center, booking):
    await center.send_action(booking, "cancel", reason="Device fault")

    shown = await fetch_booking(customer, booking)

    assert (shown["cancellation_cause"], shown["cancellation_reason"]) == ("vendor", "Device fault")


async def test_request_expires_before_the_job_runs(clock, customer, center, booking):
    clock.advance(hours=21)

    assert get_error(await center.send_action(booking, "confirm")) == REFUSED
    assert (await fetch_booking(customer, booking))["cancellation_cause"] == "unconfirmed"


async def test_expired_request_notifies_the_customer(factory, customer, booking):
    await factory.advance_clock(hours=21)

    assert await list_notification_titles(factory, customer) == ["Booking cancelled"]


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(18, 0), (19, 1)])
async def test_one_reminder_comes_two_hours_before(factory, customer, center, booking, elapsed_hours, expected_count):
    await center.send_action(booking, "confirm")

    await factory.advance_clock(hours=elapsed_hours)
    await factory.advance_clock(minutes=1)

    titles = await list_notification_titles(factory, customer)
    assert titles.count("Your appointment is coming up") == expected_count


async def test_suspension_cancels_upcoming_bookings(factory, customer, center, booking):
    await factory.update(Vendor, center.vendor.id, status=ApprovalStatus.SUSPENDED)

    await factory.advance_clock(minutes=1)

    assert (await fetch_booking(customer, booking))["status"] == "cancelled"


async def test_list_pages_through_upcoming_then_past_bookings(customer, center):
    bookings = [await create_booking(customer, center, slot_at=f"2027-01-{day}T07:00:00Z") for day in (15, 14, 13, 12)]
    for booking in bookings[2:]:
        await customer.client.post(f"/bookings/{booking['id']}/cancel")

    first = (await customer.client.get("/bookings", params={"limit": 3})).json()
    second = (await customer.client.get("/bookings", params={"cursor": first["next_cursor"]})).json()

    assert [item["slot_at"][8:10] for item in first["items"] + second["items"]] == ["14", "15", "13", "12"]


async def test_agenda_lists_one_day(customer, center, booking):
    await create_booking(customer, center, slot_at="2027-01-13T07:00:00Z")

    page = await center.fetch("/bookings", day="2027-01-12")

    assert [item["id"] for item in page["items"]] == [booking["id"]]


async def test_confirmed_booking_is_pending_again_once_it_starts(clock, center, booking):
    await center.send_action(booking, "confirm")
    count_before = (await center.fetch("/agenda"))["pending_count"]

    clock.advance(hours=21)

    assert (count_before, len((await center.fetch("/bookings"))["items"])) == (0, 1)


@pytest.mark.parametrize(
    ("owner_phone", "expected_status"), [("+201000090001", "confirmed"), (DEMO_SIGN_INS["lab"], "requested")]
)
async def test_simulator_skips_the_demo_sign_in(factory, customer, center, booking, owner_phone, expected_status):
    await factory.update(User, center.owner.id, phone=owner_phone)
    await factory.advance_clock(seconds=5)

    await confirm_bookings(factory.runtime)

    assert (await fetch_booking(customer, booking))["status"] == expected_status
