import asyncio

import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import update

from sabat.bookings.models import Booking, Slot
from sabat.vendors.models import Vendor
from tests.bookings.support import (
    CONSULTATION,
    SLOT_AT,
    create_booking,
    create_center,
    fetch_booking,
    list_notification_titles,
    request_booking,
)
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio


async def test_booking_takes_the_slot(center, booking):
    assert (booking["status"], booking["price_egp"]) == ("requested", "250.00")
    assert SLOT_AT not in await center.list_free_times("2027-01-12")


async def test_booking_notifies_staff(factory, center, booking):
    assert await list_notification_titles(factory, center.owner) == ["New booking request"]


@pytest.mark.parametrize("capacity", [1, 3])
async def test_concurrent_requests_do_not_exceed_capacity(factory, center, capacity):
    await center.save_schedule(capacity=capacity)
    customers = [await factory.create_user() for _ in range(6)]

    responses = await asyncio.gather(*(request_booking(customer, center) for customer in customers))

    assert sorted(response.status_code for response in responses) == [201] * capacity + [409] * (6 - capacity)


async def test_database_rejects_a_count_above_capacity(runtime, center):
    with pytest.raises(IntegrityError, match="within_capacity"):
        async with runtime.database.begin() as session:
            await session.exec(update(Slot).values(booked_count=2))


async def test_repeated_idempotency_key_creates_one_booking(factory, customer, center):
    first, second = await asyncio.gather(*(create_booking(customer, center, key="same-key") for _ in range(2)))

    assert first["id"] == second["id"]
    assert len(await factory.fetch_all(Booking)) == 1


async def test_time_without_a_slot_is_refused(customer, center):
    response = await request_booking(customer, center, slot_at="2027-01-12T07:10:00Z")

    assert get_error(response) == (409, "slot_unavailable")


async def test_slot_within_30_minutes_is_refused(clock, customer, center):
    clock.advance(hours=20, minutes=31)

    assert get_error(await request_booking(customer, center)) == (409, "slot_unavailable")


async def test_changed_price_is_refused(customer, center):
    response = await request_booking(customer, center, expected_price_egp="200")

    assert get_error(response) == (409, "service_price_changed")


async def test_paused_vendor_is_refused(factory, customer, center):
    await factory.update(Vendor, center.vendor.id, is_paused=True)

    assert get_error(await request_booking(customer, center)) == (409, "bookings_paused")


async def test_home_visit_shows_the_recipient_to_staff(factory, customer, center):
    address = await factory.create_address(customer, recipient_name="Parent", recipient_phone="+201200000000")
    booking = await create_booking(customer, center, address_id=str(address.id))

    shown = await center.fetch(f"/bookings/{booking['id']}")

    assert (shown["patient_name"], shown["patient_phone"]) == ("Parent", "+201200000000")
    assert shown["address"]["text"] == "Shubra Street"


async def test_home_visit_out_of_range_is_refused(factory, customer, center):
    address = await factory.create_address(customer, lat=31.2, lng=29.9)

    response = await request_booking(customer, center, address_id=str(address.id))

    assert get_error(response) == (409, "home_visit_out_of_range")


async def test_home_visit_to_a_foreign_address_is_refused(factory, customer, center):
    address = await factory.create_address(center.owner)

    assert get_error(await request_booking(customer, center, address_id=str(address.id))) == (404, "not_found")


async def test_consultation_has_no_home_visit(factory, customer):
    center = await create_center(factory, CONSULTATION)
    address = await factory.create_address(customer)

    response = await request_booking(customer, center, address_id=str(address.id), symptoms="Rash")

    assert get_error(response) == (409, "home_visit_unavailable")


async def test_consultation_requires_symptoms(factory, customer):
    center = await create_center(factory, CONSULTATION)

    assert get_error(await request_booking(customer, center, symptoms="  ")) == (422, "symptoms_required")


async def test_booking_survives_deletion_of_its_service(customer, center, booking):
    response = await center.owner.client.delete(f"{center.path}/medical-services/{center.service['id']}")

    assert response.status_code == 204
    assert (await fetch_booking(customer, booking))["name_en"] == "Blood count"
