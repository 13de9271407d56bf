import asyncio
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from sabat.listings.models import ListingRequest, ListingRequestStatus
from sabat.vendors.models import Vendor
from tests.listings.support import (
    create_rental,
    create_request,
    decide_request,
    get_last_request_status,
    get_listing,
    post_request,
    set_status,
)
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio


async def test_daily_total_is_price_times_day_count(customer, car):
    request = await create_request(customer, car, "2027-01-20", 3)

    assert (request["ends_on"], request["total_egp"]) == ("2027-01-23", "2400.00")


async def test_monthly_rental_from_january_31_ends_on_february_28(factory, customer, agency):
    flat = await create_rental(factory, agency, kind="property", period="month", price_egp="9000")

    response = await customer.client.get(f"/listings/{flat['id']}/quote", params={"starts_on": "2027-01-31"})

    assert (response.json()["ends_on"], response.json()["total_egp"]) == ("2027-02-28", "9000.00")


@pytest.mark.parametrize(("starts_on", "count"), [("2027-01-10", 1), ("9999-12-31", 1), (None, 1), ("2027-01-20", 91)])
async def test_dates_outside_limits_return_422(customer, car, starts_on, count):
    assert get_error(await post_request(customer, car, starts_on, count)) == (422, "invalid_rental_dates")


async def test_unexpected_total_returns_409(customer, car):
    assert get_error(await post_request(customer, car, expected_total_egp="700")) == (409, "listing_price_changed")


async def test_paused_vendor_takes_no_request(factory, customer, agency, car):
    await factory.update(Vendor, agency.vendor.id, is_paused=True)

    assert get_error(await post_request(customer, car)) == (409, "listing_unavailable")


async def test_concurrent_requests_with_one_key_create_one_request(factory, customer, car):
    key = str(uuid4())

    responses = await asyncio.gather(*(post_request(customer, car, key=key) for _ in range(2)))

    assert [response.status_code for response in responses] == [201, 201]
    assert len(await factory.fetch_all(ListingRequest)) == 1


async def test_new_request_replaces_pending_one(factory, customer, car):
    first = await create_request(customer, car, "2027-01-20")

    await create_request(customer, car, "2027-01-25")

    assert (await factory.fetch(ListingRequest, first["id"])).status is ListingRequestStatus.CANCELLED


async def test_concurrent_acceptance_of_overlapping_dates_accepts_one(factory, agency, car):
    first = await create_request(await factory.create_user(), car, "2027-01-20", 3)
    second = await create_request(await factory.create_user(), car, "2027-01-22", 3)

    responses = await asyncio.gather(*(decide_request(agency.owner, item, "accepted") for item in (first, second)))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert sorted(request.status for request in await factory.fetch_all(ListingRequest)) == ["accepted", "declined"]


async def test_database_rejects_overlapping_accepted_dates(factory, car):
    first = await create_request(await factory.create_user(), car, "2027-01-20", 3)
    second = await create_request(await factory.create_user(), car, "2027-01-22", 3)
    await factory.update(ListingRequest, first["id"], status=ListingRequestStatus.ACCEPTED)

    with pytest.raises(IntegrityError, match="ex_listing_requests_accepted_dates"):
        await factory.update(ListingRequest, second["id"], status=ListingRequestStatus.ACCEPTED)


async def test_request_for_booked_dates_returns_409(factory, customer, agency, car):
    await decide_request(agency.owner, await create_request(customer, car, "2027-01-20", 3), "accepted")

    response = await post_request(await factory.create_user(), car, "2027-01-22")

    assert get_error(response) == (409, "dates_unavailable")


async def test_rental_can_start_on_previous_return_day(factory, customer, agency, car):
    await decide_request(agency.owner, await create_request(customer, car, "2027-01-20", 3), "accepted")

    await decide_request(agency.owner, await create_request(await factory.create_user(), car, "2027-01-23"), "accepted")

    assert (await get_listing(customer, car))["booked_ranges"] == [
        {"starts_on": "2027-01-20", "ends_on": "2027-01-23"},
        {"starts_on": "2027-01-23", "ends_on": "2027-01-24"},
    ]


async def test_customer_cannot_accept_own_request(customer, car):
    assert (await decide_request(customer, await create_request(customer, car), "accepted")).status_code == 403


async def test_customer_cannot_cancel_started_rental(clock, customer, agency, car):
    request = await create_request(customer, car, "2027-01-11", 3)
    await decide_request(agency.owner, request, "accepted")
    clock.advance(days=1)

    assert get_error(await decide_request(customer, request, "cancelled")) == (409, "listing_request_changed")


async def test_pending_request_expires_after_first_day(factory, customer, car):
    request = await create_request(customer, car, "2027-01-11")

    await factory.advance_clock(hours=12)

    assert await get_last_request_status(customer, request) == "expired"


async def test_overdue_request_cannot_be_accepted_before_job_runs(clock, customer, agency, car):
    request = await create_request(customer, car, "2027-01-11")
    clock.advance(hours=12)

    assert get_error(await decide_request(agency.owner, request, "accepted")) == (409, "listing_request_changed")


async def test_acceptance_reserves_used_item_and_declines_others(factory, customer, seller, item):
    other_customer = await factory.create_user()
    other_request = await create_request(other_customer, item)

    await decide_request(seller, await create_request(customer, item), "accepted")

    assert (await get_listing(customer, item))["status"] == "reserved"
    assert await get_last_request_status(other_customer, other_request) == "declined"


async def test_cancelled_reservation_reactivates_used_item(customer, seller, item):
    request = await create_request(customer, item)
    await decide_request(seller, request, "accepted")

    await decide_request(customer, request, "cancelled")

    assert (await get_listing(customer, item))["status"] == "active"


async def test_reactivating_used_item_cancels_reservation(customer, seller, item):
    request = await create_request(customer, item)
    await decide_request(seller, request, "accepted")

    await set_status(seller, item, "active")

    assert await get_last_request_status(customer, request) == "cancelled"


async def test_closing_declines_pending_requests(customer, seller, item):
    request = await create_request(customer, item)

    await set_status(seller, item, "closed")

    assert await get_last_request_status(customer, request) == "declined"
