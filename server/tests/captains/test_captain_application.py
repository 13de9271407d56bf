import pytest

from sabat.core.types import ApprovalStatus
from tests.support.responses import get_error, get_field_rules

pytestmark = pytest.mark.anyio

URL = "/captain-application"


async def submit_application(factory, user, **values):
    image_id = await factory.upload_image(user, "document")
    defaults = {"vehicle": "motorcycle", "plate": "ق ط ٤٨٢", "id_image_id": image_id}
    return await user.client.put(URL, json=defaults | values)


@pytest.mark.parametrize("method", ["GET", "PUT"])
async def test_application_requires_sign_in(client, method):
    assert (await client.request(method, URL, json={})).status_code == 401


async def test_user_who_has_not_applied_gets_404(factory):
    user = await factory.create_user()

    assert (await user.client.get(URL)).status_code == 404


async def test_application_is_pending_with_normalized_plate_digits(factory):
    user = await factory.create_user()

    await submit_application(factory, user)

    saved = (await user.client.get(URL)).json()
    assert (saved["status"], saved["plate"]) == ("pending", "ق ط 482")


async def test_motor_vehicle_requires_a_plate(factory):
    response = await submit_application(factory, await factory.create_user(), plate=" ")

    assert get_field_rules(response) == {"plate": "missing"}


async def test_bicycle_needs_no_plate(factory):
    response = await submit_application(factory, await factory.create_user(), vehicle="bicycle", plate="")

    assert response.status_code == 200


async def test_id_photo_of_another_user_is_rejected(factory):
    image_id = await factory.upload_image(await factory.create_user(), "document")

    response = await submit_application(factory, await factory.create_user(), id_image_id=image_id)

    assert get_error(response) == (422, "unknown_image")


async def test_rejected_application_returns_to_pending_when_resubmitted(factory):
    user = await factory.create_captain(status=ApprovalStatus.REJECTED, status_reason="Expired ID")

    await submit_application(factory, user)

    assert (await user.client.get("/me")).json()["captain"] == {"status": "pending", "status_reason": ""}


@pytest.mark.parametrize("status", [ApprovalStatus.PENDING, ApprovalStatus.APPROVED, ApprovalStatus.SUSPENDED])
async def test_only_a_rejected_application_can_be_resubmitted(factory, status):
    user = await factory.create_captain(status=status)

    assert get_error(await submit_application(factory, user)) == (409, "captain_application_locked")
