import re
from uuid import uuid4

import pytest

from tests.admin.support import fetch_items
from tests.support.responses import get_error


async def collect_admin_route_statuses(app, client):
    return {
        (await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))).status_code
        for path, operations in app.openapi()["paths"].items()
        if path.startswith("/admin")
        for method in operations
    }


async def test_every_route_refuses_an_anonymous_caller(app, client):
    assert await collect_admin_route_statuses(app, client) == {401}


async def test_every_route_refuses_a_user_without_the_role(app, factory):
    user = await factory.create_user()

    assert await collect_admin_route_statuses(app, user.client) == {403}


async def test_granted_role_gives_access(admin, factory):
    user = await factory.create_user()

    await admin.client.post("/admin/admins", json={"phone": user.phone})

    assert [item["phone"] for item in (await user.client.get("/admin/admins")).json()] == [admin.phone, user.phone]


async def test_revoked_role_ends_access_at_once(admin, factory):
    other_admin = await factory.create_user(is_admin=True)

    await admin.client.delete(f"/admin/admins/{other_admin.id}")

    assert (await other_admin.client.get("/admin/admins")).status_code == 403


async def test_admin_cannot_revoke_their_own_role(admin):
    assert get_error(await admin.client.delete(f"/admin/admins/{admin.id}")) == (409, "own_role_not_revocable")


async def test_user_is_found_by_a_phone_as_typed(admin, factory):
    user = await factory.create_user(phone="+201001234567")

    response = await admin.client.post("/admin/users/search", json={"phone": "٠١٠٠ ١٢٣ ٤٥٦٧"})

    assert response.json()["id"] == str(user.id)


async def test_reading_a_document_is_audited(admin, factory):
    image_id = await factory.upload_image(await factory.create_user(), "document")

    response = await admin.client.get(f"/admin/images/{image_id}")

    assert response.headers["content-type"] == "image/jpeg"
    [entry] = await fetch_items(admin, "audit-entries", target_id=image_id)
    assert (entry["action"], entry["admin_id"]) == ("read_image", str(admin.id))


@pytest.mark.parametrize("purpose", ["prescription", "booking"])
async def test_admin_cannot_read_health_images(admin, factory, purpose):
    image_id = await factory.upload_image(await factory.create_user(), purpose)

    assert (await admin.client.get(f"/admin/images/{image_id}")).status_code == 404
