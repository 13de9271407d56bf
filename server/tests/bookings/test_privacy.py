import pytest

from sabat.bookings.erasure import erase_personal_data
from sabat.notifications.models import Notification
from tests.bookings.support import create_booking, create_center, fetch_booking, request_booking
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio

PRIVATE_ROUTES = [
    "GET /bookings/{booking_id}",
    "GET /bookings/{booking_id}/image",
    "POST /bookings/{booking_id}/cancel",
    "GET {staff}/agenda",
    "GET {staff}/bookings",
    "GET {staff}/bookings/{booking_id}",
    "POST {staff}/bookings/{booking_id}/confirm",
    "POST {staff}/bookings/{booking_id}/complete",
    "POST {staff}/bookings/{booking_id}/cancel",
    "GET {staff}/medical-services",
    "POST {staff}/medical-services",
    "PUT {staff}/medical-services/{service_id}",
    "DELETE {staff}/medical-services/{service_id}",
    "GET {staff}/slot-schedule",
    "PUT {staff}/slot-schedule",
    "PUT {staff}/blocked-days/2027-01-12",
    "DELETE {staff}/blocked-days/2027-01-12",
]
CUSTOMER_ROUTES = [
    "GET /bookings",
    "POST /bookings",
    "GET /medical/centers",
    "GET /medical/centers/{vendor_id}",
    "GET /medical/centers/{vendor_id}/availability",
]


@pytest.fixture
async def booking(factory, customer, center):
    address = await factory.create_address(customer)
    image_id = await factory.upload_image(customer, "booking")
    return await create_booking(
        customer, center, address_id=str(address.id), image_id=image_id, symptoms="Chest pain", notes="Diabetic"
    )


async def collect_status_codes(client, routes, center, booking):
    values = {"booking_id": booking["id"], "service_id": center.service["id"], "vendor_id": center.vendor.id}
    return {
        route: (await client.request(*route.format(staff=center.path, **values).split())).status_code
        for route in routes
    }


async def test_anonymous_requests_return_401(client, center, booking):
    routes = PRIVATE_ROUTES + CUSTOMER_ROUTES

    assert await collect_status_codes(client, routes, center, booking) == dict.fromkeys(routes, 401)


async def test_foreign_requests_return_404(factory, center, booking):
    other = await create_center(factory)

    status_codes = await collect_status_codes(other.owner.client, PRIVATE_ROUTES, center, booking)

    assert status_codes == dict.fromkeys(PRIVATE_ROUTES, 404)


async def test_staff_cannot_reach_foreign_records_through_their_own_vendor(factory, center, booking):
    other = await create_center(factory)

    responses = [
        await other.owner.client.get(f"{other.path}/bookings/{booking['id']}"),
        await other.send_action(booking, "confirm"),
        await other.owner.client.delete(f"{other.path}/medical-services/{center.service['id']}"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_patient_and_staff_read_the_photo(customer, center, booking):
    responses = [await user.client.get(f"/bookings/{booking['id']}/image") for user in (customer, center.owner)]

    assert [response.headers["content-type"] for response in responses] == ["image/jpeg", "image/jpeg"]


async def test_foreign_image_is_refused(factory, customer, center):
    image_id = await factory.upload_image(center.owner, "booking")

    assert get_error(await request_booking(customer, center, image_id=image_id)) == (422, "unknown_image")


async def test_notifications_contain_only_the_time(factory, center, booking):
    await center.send_action(booking, "cancel", reason="See a cardiologist")

    assert sorted(record.body_en for record in await factory.fetch_all(Notification)) == [
        "A booking for 12/1 at 9:00 am is waiting for you to confirm.",
        "The centre cancelled your appointment on 12/1 at 9:00 am. You can book another time.",
    ]


async def test_erasure_cancels_the_booking_and_removes_personal_data(factory, customer, booking):
    async with factory.runtime.database.begin() as session:
        await erase_personal_data(session, customer.id, factory.now)

    erased = await fetch_booking(customer, booking)
    fields = ("status", "symptoms", "notes", "address", "image_id")
    assert [erased[field] for field in fields] == ["cancelled", "", "", None, None]
