import asyncio
import json
import socket
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
import uvicorn
from sqlalchemy import text
from websockets.asyncio.client import connect

from sabat.accounts.models import Login
from sabat.accounts.tokens import create_token_pair
from sabat.core.events import Topic, publish_event
from tests.notifications.support import notify_user

pytestmark = pytest.mark.anyio

TIMEOUT_SECONDS = 20
LISTENER_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%'"
)


async def wait_for_listener(runtime):
    async with asyncio.timeout(TIMEOUT_SECONDS), runtime.database.read() as session:
        while not await session.scalar(LISTENER_COUNT_QUERY):  # noqa: ASYNC110
            await asyncio.sleep(0.02)


@pytest.fixture
async def events_url(app, runtime):
    """Serve the app on a loopback port, because httpx has no WebSocket transport."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    task = asyncio.create_task(server.serve([listener]))
    await wait_for_listener(runtime)
    yield f"ws://127.0.0.1:{listener.getsockname()[1]}/events"
    server.should_exit = True
    await task


async def create_tokens(factory, user):
    [login] = await factory.fetch_all(Login, Login.user_id == user.id)
    return create_token_pair(factory.runtime.settings, login, factory.now)


@asynccontextmanager
async def open_socket(url, token):
    async with asyncio.timeout(TIMEOUT_SECONDS), connect(url, proxy=None) as websocket:
        await websocket.send(token)
        yield websocket


@asynccontextmanager
async def subscribe_user(url, factory, user):
    async with open_socket(url, (await create_tokens(factory, user)).access_token) as websocket:
        assert await receive_topics(websocket) == []
        yield websocket


async def receive_topics(websocket):
    return json.loads(await websocket.recv())["topics"]


async def publish_wallet_event(runtime, user):
    async with runtime.database.begin() as session:
        await publish_event(session, [user.id], Topic.WALLET)


async def test_notification_reaches_each_socket_of_its_user(events_url, factory):
    user = await factory.create_user()

    async with subscribe_user(events_url, factory, user) as first, subscribe_user(events_url, factory, user) as second:
        await notify_user(factory, user)

        assert [await receive_topics(first), await receive_topics(second)] == [["notifications"], ["notifications"]]


async def test_socket_does_not_receive_another_users_event(events_url, factory, runtime):
    user = await factory.create_user()

    async with subscribe_user(events_url, factory, user) as websocket:
        await notify_user(factory, await factory.create_user())
        await publish_wallet_event(runtime, user)

        assert await receive_topics(websocket) == ["wallet"]


async def test_event_for_more_users_than_one_payload_holds_is_delivered(events_url, factory, runtime):
    user = await factory.create_user()

    async with subscribe_user(events_url, factory, user) as websocket:
        async with runtime.database.begin() as session:
            await publish_event(session, [*(uuid4() for _ in range(300)), user.id], Topic.ORDERS)

        assert await receive_topics(websocket) == ["orders"]


async def test_rolled_back_event_is_not_sent(events_url, factory, runtime):
    user = await factory.create_user()

    async with subscribe_user(events_url, factory, user) as websocket:
        async with runtime.database.begin() as session:
            await publish_event(session, [user.id], Topic.ORDERS)
            await session.rollback()
        await publish_wallet_event(runtime, user)

        assert await receive_topics(websocket) == ["wallet"]


async def test_invalid_token_closes_the_socket_with_1008(events_url):
    async with open_socket(events_url, "invalid") as websocket:
        await websocket.wait_closed()

    assert websocket.close_code == 1008


async def test_socket_closes_with_1008_when_the_token_expires(events_url, factory, clock):
    tokens = await create_tokens(factory, await factory.create_user())
    clock.advance(minutes=15, milliseconds=-500)

    async with open_socket(events_url, tokens.access_token) as websocket:
        assert await receive_topics(websocket) == []
        await websocket.wait_closed()

    assert websocket.close_code == 1008
