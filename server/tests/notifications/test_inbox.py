from uuid import uuid4

import pytest

from sabat.notifications.inbox import delete_expired_notifications
from tests.notifications.support import get_summary, list_notifications, notify_user, set_muted
from tests.support.queries import capture_statements

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/notifications"),
        ("GET", "/notifications/summary"),
        ("POST", "/notifications/read"),
        ("POST", f"/notifications/{uuid4()}/read"),
        ("GET", "/notifications/preferences"),
        ("PATCH", "/notifications/preferences"),
        ("PUT", "/notifications/device-token"),
    ],
    ids=["list", "summary", "read_all", "read", "get_preferences", "update_preference", "device_token"],
)
async def test_endpoint_returns_401_without_token(client, method, path):
    response = await client.request(method, path)

    assert response.status_code == 401


async def test_inbox_pages_newest_first(factory, clock):
    user = await factory.create_user()
    for title in ["first", "second", "third"]:
        await notify_user(factory, user, title_en=title)
        clock.advance(seconds=1)

    first_page = await list_notifications(user, limit=2)
    second_page = await list_notifications(user, limit=2, cursor=first_page["next_cursor"])

    assert [item["title_en"] for item in first_page["items"] + second_page["items"]] == ["third", "second", "first"]


async def test_inbox_excludes_other_users_notifications(factory):
    user = await factory.create_user()
    await notify_user(factory, await factory.create_user())

    assert (await list_notifications(user))["items"] == []
    assert await get_summary(user) == {"unread_count": 0, "alerts": []}


async def test_mark_read_changes_one_notification(factory):
    user = await factory.create_user()
    await notify_user(factory, user)
    await notify_user(factory, user)
    first, second = (await list_notifications(user))["items"]

    await user.client.post(f"/notifications/{first['id']}/read")

    assert await get_summary(user) == {"unread_count": 1, "alerts": [second]}


async def test_mark_read_returns_404_for_another_users_notification(factory):
    owner, other_user = await factory.create_user(), await factory.create_user()
    await notify_user(factory, owner)
    [notification] = (await list_notifications(owner))["items"]

    response = await other_user.client.post(f"/notifications/{notification['id']}/read")

    assert response.status_code == 404


async def test_mark_all_read_changes_only_the_callers_notifications(factory):
    user, other_user = await factory.create_user(), await factory.create_user()
    await notify_user(factory, user)
    await notify_user(factory, other_user)

    await user.client.post("/notifications/read")

    assert (await get_summary(user))["unread_count"] == 0
    assert (await get_summary(other_user))["unread_count"] == 1


async def test_notification_stops_alerting_after_ten_minutes(factory, clock):
    user = await factory.create_user()
    await notify_user(factory, user)

    clock.advance(minutes=10)

    assert await get_summary(user) == {"unread_count": 1, "alerts": []}


async def test_muted_category_counts_as_unread_without_alerting(factory):
    user = await factory.create_user()
    await set_muted(user, "orders")

    await notify_user(factory, user)

    assert await get_summary(user) == {"unread_count": 1, "alerts": []}


async def test_muting_affects_only_that_user_and_category(factory):
    user = await factory.create_user()
    await set_muted(user, "wallet")
    await set_muted(await factory.create_user(), "orders")

    await notify_user(factory, user)

    assert len((await get_summary(user))["alerts"]) == 1


async def test_preferences_list_the_categories_that_are_still_muted(factory):
    user = await factory.create_user()
    for category in ["wallet", "wallet", "orders"]:
        (await set_muted(user, category)).raise_for_status()

    await set_muted(user, "orders", is_muted=False)

    assert (await user.client.get("/notifications/preferences")).json() == {"muted_categories": ["wallet"]}


@pytest.mark.parametrize("category", ["work", "account"])
async def test_required_category_cannot_be_muted(factory, category):
    response = await set_muted(await factory.create_user(), category)

    assert response.status_code == 422


async def test_notifications_are_deleted_after_ninety_days(factory, clock):
    user = await factory.create_user()
    await notify_user(factory, user, title_en="expired")
    clock.advance(days=2)
    await notify_user(factory, user, title_en="retained")

    clock.advance(days=89)
    await delete_expired_notifications(factory.runtime)

    assert [item["title_en"] for item in (await list_notifications(user))["items"]] == ["retained"]


async def test_summary_of_a_read_inbox_takes_two_statements(factory, runtime):
    user = await factory.create_user()

    with capture_statements(runtime) as statements:
        await get_summary(user)

    assert len(statements) == 2
