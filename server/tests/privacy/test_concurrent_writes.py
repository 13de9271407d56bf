"""A request that was authorized before its account's deletion committed must store nothing."""

import pytest

from sabat.accounts import codes
from sabat.accounts.models import Login
from sabat.accounts.service import create_login, get_or_create_user
from sabat.core.types import Locale
from sabat.privacy.service import delete_account
from tests.bookings.support import create_center, request_booking
from tests.listings.support import (
    build_key_header,
    build_listing_body,
    create_used_item,
    open_inquiry,
    post_request,
    send_message,
)
from tests.support.concurrency import start_until_blocked
from tests.support.factory import CUSTOMER_POINT
from tests.vendors.support import PROFILE


@pytest.fixture
async def user(factory):
    return await factory.create_user()


@pytest.fixture
async def item(factory):
    return await create_used_item(factory, await factory.create_user())


async def send_during_deletion(factory, user, request):
    """Return the status code of the `request` coroutine."""
    async with factory.runtime.database.begin() as session:
        await delete_account(session, user.id, factory.now)
        task = await start_until_blocked(factory.runtime, request)
    return (await task).status_code


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"name": "Mona"}),
        ("POST", "/addresses", CUSTOMER_POINT | {"label": "Home", "text": "Shubra Street"}),
        ("POST", "/me/medicines", {"name": "Concor", "interval_days": "30"}),
    ],
)
async def test_personal_record_is_refused(factory, user, method, path, body):
    assert await send_during_deletion(factory, user, user.client.request(method, path, json=body)) == 401


async def test_captain_application_is_refused(factory, user):
    body = {"vehicle": "car", "plate": "482", "id_image_id": await factory.upload_image(user, "document")}

    assert await send_during_deletion(factory, user, user.client.put("/captain-application", json=body)) == 401


async def test_vendor_application_is_refused(factory, user):
    body = PROFILE | {
        "category": "grocery",
        "open_hours": [{"weekday": 0, "opens": "09:00", "closes": "17:00"}],
        "licence_image_id": await factory.upload_image(user, "document"),
    }

    assert await send_during_deletion(factory, user, user.client.post("/vendor-applications", json=body)) == 401


async def test_booking_is_refused(factory, user):
    center = await create_center(factory)

    assert await send_during_deletion(factory, user, request_booking(user, center, notes="Diabetic")) == 401


async def test_listing_is_refused(factory, user):
    request = user.client.post("/listings", json=await build_listing_body(factory, user), headers=build_key_header())

    assert await send_during_deletion(factory, user, request) == 401


async def test_listing_request_is_refused(factory, user, item):
    assert await send_during_deletion(factory, user, post_request(user, item)) == 401


async def test_report_is_refused(factory, user, item):
    request = user.client.post(f"/listings/{item['id']}/report", json={"reason": "scam"})

    assert await send_during_deletion(factory, user, request) == 401


async def test_rating_is_refused(marketplace, factory):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)
    body = {"ratings": [{"target_type": "vendor", "stars": 5, "comment": "Fresh"}]}
    request = marketplace.customer.client.post(f"/orders/{order_id}/ratings", json=body)

    assert await send_during_deletion(factory, marketplace.customer, request) == 401


async def test_reply_to_the_deleted_customer_returns_404(factory, user):
    seller = await factory.create_user()
    inquiry_id = await open_inquiry(user, await create_used_item(factory, seller))

    assert await send_during_deletion(factory, user, send_message(seller, inquiry_id)) == 404


async def test_deletion_revokes_a_concurrent_sign_in(factory, runtime, user):
    async with runtime.database.begin() as session:
        code = await codes.issue_code(session, user.phone, "127.0.0.1", factory.now)

    async with runtime.database.begin() as session:
        await codes.redeem_code(session, user.phone, code, factory.now)
        create_login(session, await get_or_create_user(session, user.phone, Locale.AR, factory.now), factory.now)
        deletion = await start_until_blocked(runtime, user.client.delete("/me"))

    assert (await deletion).status_code == 204
    assert await factory.fetch_all(Login) == []
