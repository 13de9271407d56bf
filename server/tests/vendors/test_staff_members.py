import re

import pytest

from sabat.notifications.models import Notification
from sabat.vendors import staff
from tests.support.responses import get_error
from tests.vendors.support import create_staffed_vendor

pytestmark = pytest.mark.anyio

NEW_PHONE = "01234567890"


@pytest.fixture
async def staffed_vendor(factory):
    return await create_staffed_vendor(factory)


async def add_member(staffed_vendor, phone):
    return await staffed_vendor.owner.client.post(f"{staffed_vendor.url}/members", json={"phone": phone})


async def test_phone_without_an_account_has_access_after_signing_in(client, sms_sender, staffed_vendor):
    await add_member(staffed_vendor, "٠١٢٣٤٥٦٧٨٩٠")

    await client.post("/auth/otp/request", json={"phone": NEW_PHONE})
    code = re.search("[0-9]{6}", sms_sender.messages[-1].text_en)[0]
    tokens = (await client.post("/auth/otp/verify", json={"phone": NEW_PHONE, "code": code})).json()

    response = await client.get(
        f"{staffed_vendor.url}/settings", headers={"Authorization": f"Bearer {tokens['access_token']}"}
    )
    assert response.status_code == 200


async def test_added_user_is_notified(factory, staffed_vendor):
    user = await factory.create_user()

    await add_member(staffed_vendor, user.phone)

    notifications = await factory.fetch_all(Notification, Notification.user_id == user.id)
    assert [notification.title_en for notification in notifications] == ["You joined the team at Tahrir Market"]


async def test_members_are_listed_with_the_owner_first(staffed_vendor):
    await add_member(staffed_vendor, "01000000001")

    members = (await staffed_vendor.owner.client.get(f"{staffed_vendor.url}/members")).json()

    assert [member["phone"] for member in members] == [
        staffed_vendor.owner.phone,
        "+201000000001",
        staffed_vendor.member.phone,
    ]


async def test_adding_a_member_twice_is_rejected(staffed_vendor):
    assert get_error(await add_member(staffed_vendor, staffed_vendor.member.phone)) == (409, "already_staff")


async def test_full_team_rejects_another_member(staffed_vendor, monkeypatch):
    monkeypatch.setattr(staff, "MAX_STAFF_COUNT", 2)

    assert get_error(await add_member(staffed_vendor, NEW_PHONE)) == (409, "staff_limit_reached")


async def test_removal_ends_access_at_once(staffed_vendor):
    await staffed_vendor.owner.client.delete(f"{staffed_vendor.url}/members/{staffed_vendor.member.id}")

    assert (await staffed_vendor.member.client.get(f"{staffed_vendor.url}/settings")).status_code == 404


async def test_member_can_leave(staffed_vendor):
    await staffed_vendor.member.client.delete(f"{staffed_vendor.url}/members/{staffed_vendor.member.id}")

    assert (await staffed_vendor.member.client.get("/me")).json()["vendors"] == []


async def test_member_cannot_remove_a_colleague(staffed_vendor):
    colleague_id = (await add_member(staffed_vendor, NEW_PHONE)).json()["id"]

    assert get_error(await staffed_vendor.member.client.delete(f"{staffed_vendor.url}/members/{colleague_id}")) == (
        403,
        "owner_required",
    )


async def test_owner_cannot_be_removed(staffed_vendor):
    response = await staffed_vendor.owner.client.delete(f"{staffed_vendor.url}/members/{staffed_vendor.owner.id}")

    assert get_error(response) == (409, "owner_not_removable")
