import asyncio

import pytest

from sabat.core.types import ApprovalStatus
from sabat.vendors.models import Vendor
from tests.support.responses import get_error, get_field_rules
from tests.vendors.support import PROFILE, create_staffed_vendor

pytestmark = pytest.mark.anyio

URL = "/vendor-applications"


@pytest.fixture
async def user(factory):
    return await factory.create_user()


@pytest.fixture
async def application(factory, user):
    return PROFILE | {
        "category": "grocery",
        "open_hours": [{"weekday": 3, "opens": "18:00", "closes": "02:00"}],
        "licence_image_id": await factory.upload_image(user, "document"),
    }


async def submit_with_status(factory, user, application, status):
    vendor_id = (await user.client.post(URL, json=application)).json()["id"]
    await factory.update(Vendor, vendor_id, status=status, status_reason="Blurred licence")
    return vendor_id


async def test_application_requires_sign_in(client, application):
    assert (await client.post(URL, json=application)).status_code == 401


async def test_application_is_pending_and_grants_no_role(user, application):
    await user.client.post(URL, json=application)

    profile = (await user.client.get("/me")).json()
    assert profile["roles"] == ["customer"]
    assert [(vendor["status"], vendor["name_en"]) for vendor in profile["vendors"]] == [("pending", "")]


async def test_application_cannot_set_its_own_status(user, application):
    response = await user.client.post(URL, json=application | {"status": "approved"})

    assert response.json()["status"] == "pending"


async def test_application_reads_arabic_digits(user, application):
    typed_values = {"phone": "٠١٠٠١٢٣٤٥٦٧", "radius_km": "٢٫٥", "preparation_minutes": "٢٠"}

    saved = (await user.client.post(URL, json=application | typed_values)).json()

    assert (saved["phone"], saved["radius_km"], saved["preparation_minutes"]) == ("+201001234567", 2.5, 20)


async def test_concurrent_submissions_create_one_vendor(factory, user, application):
    responses = await asyncio.gather(*(user.client.post(URL, json=application) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(await factory.fetch_all(Vendor)) == 1


async def test_application_rejects_a_tag_of_another_category(user, application):
    response = await user.client.post(URL, json=application | {"tags": ["pizza"]})

    assert get_error(response) == (422, "invalid_input")


async def test_application_rejects_a_licence_of_another_user(factory, application):
    stranger = await factory.create_user()

    assert get_error(await stranger.client.post(URL, json=application)) == (422, "unknown_image")


async def test_application_rejects_a_private_image_as_logo(user, application):
    response = await user.client.post(URL, json=application | {"logo_image_id": application["licence_image_id"]})

    assert get_error(response) == (422, "unknown_image")


async def test_validation_names_each_invalid_field(user, application):
    response = await user.client.post(f"{URL}/validate", json=application | {"phone": "123", "radius_km": "31"})

    assert get_field_rules(response) == {"phone": "invalid_phone", "radius_km": "less_than_equal"}


async def test_validation_stores_nothing(factory, user, application):
    response = await user.client.post(f"{URL}/validate", json=application)

    assert (response.status_code, await factory.fetch_all(Vendor)) == (204, [])


async def test_rejected_application_returns_to_pending_when_resubmitted(factory, user, application):
    vendor_id = await submit_with_status(factory, user, application, ApprovalStatus.REJECTED)

    await user.client.put(f"{URL}/{vendor_id}", json=application | {"name_en": "Corner Bakery"})

    saved = (await user.client.get(f"{URL}/{vendor_id}")).json()
    assert (saved["status"], saved["status_reason"], saved["name_en"]) == ("pending", "", "Corner Bakery")


@pytest.mark.parametrize("status", [ApprovalStatus.PENDING, ApprovalStatus.APPROVED, ApprovalStatus.SUSPENDED])
async def test_only_a_rejected_application_can_be_resubmitted(factory, user, application, status):
    vendor_id = await submit_with_status(factory, user, application, status)

    assert (await user.client.put(f"{URL}/{vendor_id}", json=application)).status_code == 409


@pytest.mark.parametrize("method", ["GET", "PUT"])
async def test_application_is_hidden_from_other_staff(factory, application, method):
    staffed_vendor = await create_staffed_vendor(factory)

    response = await staffed_vendor.member.client.request(method, f"{URL}/{staffed_vendor.vendor.id}", json=application)

    assert response.status_code == 404
