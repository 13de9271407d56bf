import pytest

from sabat.core.types import ApprovalStatus
from sabat.notifications.models import Notification
from sabat.pharmacy.models import PrescriptionRequest
from tests.pharmacy.support import Pharmacy, create_request, fetch_offer_statuses, fetch_request, post_request
from tests.support.queries import capture_statements
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio


async def test_eleventh_nearest_pharmacy_is_not_invited(marketplace, factory):
    pharmacies = [await Pharmacy.create(factory, distance_km=index / 4) for index in range(1, 12)]

    request_id = await create_request(marketplace)

    assert [await pharmacy.list_request_ids() for pharmacy in pharmacies] == [[request_id]] * 10 + [[]]


@pytest.mark.parametrize(
    "values",
    [
        {"distance_km": 5.1},
        {"radius_km": 0.5},
        {"is_paused": True},
        {"open_hours": []},
        {"status": ApprovalStatus.PENDING},
    ],
)
async def test_request_returns_409_without_an_eligible_pharmacy(marketplace, factory, values):
    await Pharmacy.create(factory, **values)

    assert get_error(await post_request(marketplace)) == (409, "no_pharmacy_available")


async def test_pharmacy_at_4_9_km_is_invited(marketplace, factory):
    await Pharmacy.create(factory, distance_km=4.9)

    assert (await post_request(marketplace)).json()["invited_count"] == 1


async def test_starting_pharmacy_is_invited_beyond_the_radius_and_the_rank(marketplace, factory):
    for _ in range(10):
        await Pharmacy.create(factory)
    distant = await Pharmacy.create(factory, distance_km=7)

    request = (await post_request(marketplace, vendor_id=str(distant.vendor.id))).json()

    assert (await distant.list_request_ids(), request["invited_count"]) == ([request["id"]], 10)


async def test_request_needs_a_photo_a_name_or_a_barcode(marketplace, pharmacy):
    response = await post_request(marketplace, medicine_names=" ")

    assert response.status_code == 422
    assert "medicine_names" in response.text


async def test_barcode_is_stored_as_gtin_14(marketplace, pharmacy):
    response = await post_request(marketplace, medicine_names="", barcode="٦٢٢٣٠٠٠٠٠٠٠١٤")

    assert response.json()["barcode"] == "06223000000014"


async def test_fourth_page_is_rejected(marketplace, pharmacy, image_id):
    assert (await post_request(marketplace, image_ids=[image_id] * 4)).status_code == 422


async def test_another_users_photo_is_rejected(marketplace, factory, pharmacy):
    foreign_id = await factory.upload_image(await factory.create_user(), "prescription")

    assert get_error(await post_request(marketplace, image_ids=[foreign_id])) == (422, "unknown_image")


async def test_repeated_idempotency_key_creates_one_request(marketplace, pharmacy):
    request_ids = {await create_request(marketplace, key="same-request") for _ in range(2)}

    assert await pharmacy.list_request_ids() == list(request_ids)


async def test_eleventh_request_in_an_hour_returns_429(marketplace, pharmacy):
    for _ in range(10):
        await create_request(marketplace)

    assert (await post_request(marketplace)).status_code == 429


async def test_overdue_request_reads_as_expired_before_the_job_runs(marketplace, pharmacy, request_id, clock):
    await pharmacy.send_offer(request_id, validity_minutes=120)

    clock.advance(hours=2)

    assert (await fetch_request(marketplace, request_id))["status"] == "expired"
    assert await fetch_offer_statuses(marketplace, request_id) == ["expired"]
    assert await pharmacy.list_request_ids(is_open=False) == [request_id]


async def test_job_expires_the_request_and_notifies_once(marketplace, factory, request_id):
    await factory.advance_clock(hours=2)
    await factory.advance_clock(minutes=1)

    notifications = await factory.fetch_all(Notification, Notification.user_id == marketplace.customer.id)
    assert (await factory.fetch(PrescriptionRequest, request_id)).status == "expired"
    assert [notification.title_en for notification in notifications] == ["Your request has expired"]


async def test_cancellation_expires_the_offers(marketplace, pharmacy, request_id):
    await pharmacy.send_offer(request_id)

    await marketplace.customer.client.post(f"/prescription-requests/{request_id}/cancel")

    assert (await fetch_request(marketplace, request_id))["status"] == "cancelled"
    assert await fetch_offer_statuses(marketplace, request_id) == ["expired"]


async def test_list_uses_a_fixed_number_of_queries(marketplace, pharmacy, runtime):
    for _ in range(5):
        await pharmacy.send_offer(await create_request(marketplace))

    with capture_statements(runtime) as statements:
        response = await marketplace.customer.client.get("/prescription-requests")

    assert (len(response.json()["items"]), len(statements)) == (5, 3)


async def test_earlier_photos_are_those_that_were_sent(marketplace, factory, request_id, image_id):
    await factory.upload_image(marketplace.customer, "prescription")

    response = await marketplace.customer.client.get("/me/prescription-images")

    assert response.json() == {"image_ids": [image_id]}


async def test_request_takes_the_same_statements_for_one_pharmacy_and_for_ten(marketplace, factory, runtime):
    await Pharmacy.create(factory, distance_km=1)
    with capture_statements(runtime) as statements_for_one:
        await create_request(marketplace)
    for _ in range(9):
        await Pharmacy.create(factory, distance_km=1)

    with capture_statements(runtime) as statements_for_ten:
        await create_request(marketplace)

    assert len(statements_for_ten) == len(statements_for_one)
