import re

import pytest

from sabat.notifications.models import Notification
from sabat.vendors import staff
from tests.support.responses import get_error
from tests.vendors.support import create_shop

pytestmark = pytest.mark.anyio

NEW_PHONE = "01234567890"


@pytest.fixture
async def shop(factory):
    return await create_shop(factory)


async def add_member(shop, phone):
    return await shop.owner.client.post(f"{shop.url}/members", json={"phone": phone})


async def test_phone_without_an_account_has_access_after_signing_in(client, sms_sender, shop):
    await add_member(shop, "٠١٢٣٤٥٦٧٨٩٠")

    await client.post("/auth/otp/request", json={"phone": NEW_PHONE})
    code = re.search("[0-9]{6}", sms_sender.messages[-1].text_en)[0]
    tokens = (await client.post("/auth/otp/verify", json={"phone": NEW_PHONE, "code": code})).json()

    response = await client.get(f"{shop.url}/settings", headers={"Authorization": f"Bearer {tokens['access_token']}"})
    assert response.status_code == 200


async def test_added_user_is_notified(factory, shop):
    user = await factory.create_user()

    await add_member(shop, user.phone)

    notifications = await factory.fetch_all(Notification, Notification.user_id == user.id)
    assert [notification.title_en for notification in notifications] == ["You joined the team at Tahrir Market"]


async def test_members_are_listed_with_the_owner_first(shop):
    await add_member(shop, "01000000001")

    members = (await shop.owner.client.get(f"{shop.url}/members")).json()

    assert [member["phone"] for member in members] == [shop.owner.phone, "+201000000001", shop.member.phone]


async def test_adding_a_member_twice_is_rejected(shop):
    assert get_error(await add_member(shop, shop.member.phone)) == (409, "already_staff")


async def test_full_team_rejects_another_member(shop, monkeypatch):
    monkeypatch.setattr(staff, "MAX_STAFF_COUNT", 2)

    assert get_error(await add_member(shop, NEW_PHONE)) == (409, "staff_limit_reached")


async def test_removal_ends_access_at_once(shop):
    await shop.owner.client.delete(f"{shop.url}/members/{shop.member.id}")

    assert (await shop.member.client.get(f"{shop.url}/settings")).status_code == 404


async def test_member_can_leave(shop):
    await shop.member.client.delete(f"{shop.url}/members/{shop.member.id}")

    assert (await shop.member.client.get("/me")).json()["vendors"] == []


async def test_member_cannot_remove_a_colleague(shop):
    colleague_id = (await add_member(shop, NEW_PHONE)).json()["id"]

    assert get_error(await shop.member.client.delete(f"{shop.url}/members/{colleague_id}")) == (403, "owner_required")


async def test_owner_cannot_be_removed(shop):
    response = await shop.owner.client.delete(f"{shop.url}/members/{shop.owner.id}")

    assert get_error(response) == (409, "owner_not_removable")
