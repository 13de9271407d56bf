import asyncio
from uuid import uuid4

import pytest

from sabat.accounts.models import Login
from sabat.accounts.tokens import create_token_pair
from sabat.core.types import Locale
from sabat.integrations.push import PushDeliveryError, PushMessage
from sabat.notifications.models import DeviceToken, Notification
from sabat.notifications.push import send_pending_pushes
from tests.notifications.support import notify_user, set_muted

pytestmark = pytest.mark.anyio


async def register_device(user, token="token-1"):
    response = await user.client.put("/notifications/device-token", json={"token": token, "platform": "android"})
    response.raise_for_status()


@pytest.fixture
async def user(factory):
    user = await factory.create_user(locale=Locale.EN)
    await register_device(user)
    return user


async def test_push_carries_the_text_and_the_link(factory, runtime, push_sender, user):
    order_id = uuid4()
    await notify_user(factory, user, target_id=order_id)
    [notification] = await factory.fetch_all(Notification)

    await send_pending_pushes(runtime)

    data = {"notificationId": str(notification.id), "target": "order", "targetId": str(order_id)}
    assert push_sender.messages == [PushMessage("token-1", "android", "On the way", "The captain has your order", data)]


async def test_push_follows_the_saved_language(factory, runtime, push_sender, user):
    await user.client.patch("/me", json={"locale": "ar"})
    await notify_user(factory, user)

    await send_pending_pushes(runtime)

    assert [message.title for message in push_sender.messages] == ["طلبك في الطريق"]


async def test_concurrent_workers_send_one_push(factory, runtime, push_sender, user):
    await notify_user(factory, user)

    await asyncio.gather(send_pending_pushes(runtime), send_pending_pushes(runtime))
    await send_pending_pushes(runtime)

    assert len(push_sender.messages) == 1


async def test_muted_category_is_not_pushed(factory, runtime, push_sender, user):
    await set_muted(user, "orders")
    await notify_user(factory, user)

    await send_pending_pushes(runtime)

    assert push_sender.messages == []


async def test_push_is_sent_while_no_connection_is_held(factory, runtime, push_sender, user):
    connection_counts = []

    async def record_connection_count(message):
        connection_counts.append(runtime.database.engine.pool.checkedout())

    push_sender.send_push = record_connection_count
    await notify_user(factory, user)

    await send_pending_pushes(runtime)

    assert connection_counts == [0]


async def test_failed_push_does_not_stop_the_others(factory, runtime, push_sender, user):
    other_user = await factory.create_user()
    await register_device(other_user, "token-2")
    delivered_tokens = []

    async def reject_first_token(message):
        if message.device_token == "token-1":
            raise PushDeliveryError("Unregistered device")
        delivered_tokens.append(message.device_token)

    push_sender.send_push = reject_first_token
    await notify_user(factory, user)
    await notify_user(factory, other_user)

    await send_pending_pushes(runtime)

    assert delivered_tokens == ["token-2"]


async def test_queue_is_drained_without_a_push_sender(factory, runtime, user):
    runtime.push_sender = None
    await notify_user(factory, user)

    await send_pending_pushes(runtime)

    assert await factory.fetch_all(Notification, Notification.is_push_pending) == []


async def test_new_token_replaces_the_logins_previous_token(factory, user):
    await register_device(user, "token-2")

    assert [device.token for device in await factory.fetch_all(DeviceToken)] == ["token-2"]


async def test_token_moves_to_the_next_account_on_the_device(factory, runtime, push_sender, user):
    await register_device(await factory.create_user())
    await notify_user(factory, user)

    await send_pending_pushes(runtime)

    assert push_sender.messages == []


async def test_sign_out_deletes_the_token(factory, client, settings, user):
    [login] = await factory.fetch_all(Login, Login.user_id == user.id)
    refresh_token = create_token_pair(settings, login, factory.now).refresh_token

    (await client.post("/auth/sign-out", json={"refresh_token": refresh_token})).raise_for_status()

    assert await factory.fetch_all(DeviceToken) == []
