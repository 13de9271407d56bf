import pytest

from sabat.notifications.models import Notification
from sabat.pharmacy.erasure import erase_personal_data
from sabat.pharmacy.models import ChronicMedicine, PrescriptionOffer, PrescriptionRequest
from tests.pharmacy.support import Pharmacy

pytestmark = pytest.mark.anyio


async def fetch_image_status(pharmacy, request_id, image_id):
    return (await pharmacy.send_request("GET", f"/{request_id}/images/{image_id}")).status_code


async def test_invited_pharmacy_reads_the_image(pharmacy, request_id, image_id):
    assert await fetch_image_status(pharmacy, request_id, image_id) == 200


async def test_uninvited_pharmacy_cannot_read_or_answer(factory, request_id, image_id):
    uninvited = await Pharmacy.create(factory)

    assert await fetch_image_status(uninvited, request_id, image_id) == 404
    assert (await uninvited.put_offer(request_id)).status_code == 404
    assert (await uninvited.send_request("DELETE", f"/{request_id}/offer")).status_code == 404
    assert (await uninvited.send_request("POST", f"/{request_id}/decline")).status_code == 404


async def test_captain_and_anonymous_caller_cannot_read_the_image(marketplace, client, pharmacy, request_id, image_id):
    staff_path = f"/staff/vendors/{pharmacy.vendor.id}/prescription-requests/{request_id}/images/{image_id}"
    paths = (staff_path, f"/me/images/{image_id}", f"/images/{image_id}")

    assert [(await marketplace.captain.client.get(path)).status_code for path in paths] == [404, 404, 404]
    assert [(await client.get(path)).status_code for path in paths] == [401, 401, 404]


async def test_request_gives_no_access_to_the_customers_other_images(marketplace, factory, pharmacy, request_id):
    other_image_id = await factory.upload_image(marketplace.customer, "prescription")

    assert await fetch_image_status(pharmacy, request_id, other_image_id) == 404


async def test_only_the_accepted_pharmacy_keeps_access(marketplace, pharmacy, other_pharmacy, request_id, image_id):
    await marketplace.place_order(await pharmacy.send_offer(request_id))

    assert await fetch_image_status(pharmacy, request_id, image_id) == 200
    assert await fetch_image_status(other_pharmacy, request_id, image_id) == 404
    assert (await other_pharmacy.fetch_request(request_id))["subject"]["medicine_names"] == ""


async def test_cancelling_the_order_ends_the_accepted_pharmacys_access(marketplace, pharmacy, request_id, image_id):
    order_id = await marketplace.place_order(await pharmacy.send_offer(request_id))

    await marketplace.cancel_order(order_id)

    assert await fetch_image_status(pharmacy, request_id, image_id) == 404


async def test_expiry_ends_access(pharmacy, request_id, image_id, clock):
    clock.advance(hours=2)

    assert await fetch_image_status(pharmacy, request_id, image_id) == 404


async def test_another_customer_cannot_read_cancel_or_accept(factory, pharmacy, request_id):
    content = await pharmacy.send_offer(request_id)
    client = (await factory.create_user()).client
    path = f"/prescription-requests/{request_id}"

    responses = [
        await client.get(path),
        await client.post(f"{path}/cancel"),
        await client.post(f"{path}/offers/{content['offer_id']}/decline"),
        await client.post("/checkout/quote", json={"content": content}),
    ]

    assert [response.status_code for response in responses] == [404] * 4


@pytest.mark.parametrize("path", ["/prescription-requests", "/me/prescription-images", "/me/medicines"])
async def test_anonymous_caller_gets_401(client, path):
    assert (await client.get(path)).status_code == 401


async def test_notifications_name_no_medicine(factory, pharmacy, request_id):
    await pharmacy.send_offer(request_id)

    notifications = await factory.fetch_all(Notification)

    assert len(notifications) == 3
    assert not any("Concor" in notification.model_dump_json() for notification in notifications)


async def test_erasure_closes_requests_and_removes_health_data(marketplace, factory, runtime, pharmacy, request_id):
    await pharmacy.send_offer(request_id)
    await marketplace.customer.client.post("/me/medicines", json={"name": "Concor", "interval_days": "30"})

    async with runtime.database.begin() as session:
        await erase_personal_data(session, marketplace.customer.id, factory.now)

    request = await factory.fetch(PrescriptionRequest, request_id)
    assert (request.status, request.image_ids, request.dropoff) == ("cancelled", [], None)
    assert (request.medicine_names, request.note) == ("", "")
    assert [offer.lines for offer in await factory.fetch_all(PrescriptionOffer)] == [[]]
    assert await factory.fetch_all(ChronicMedicine) == []
