import asyncio
from contextlib import AsyncExitStack, suppress

import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import text

from dev.processes import WAIT_TIMEOUT_SECONDS, find_free_port, wait_until
from sabat.core.database import Database
from sabat.core.events import Topic, publish_event
from sabat.core.provisioning import connect_to_server
from sabat.ledger.service import lock_ledger
from sabat.orders.models import Order


def replace_database(runtime, **setting_values):
    runtime.database = Database(runtime.settings.model_copy(update=setting_values))


@pytest.fixture
async def other_database(settings):
    """The pool of another process."""
    database = Database(settings.model_copy(update={"database_idle_timeout_seconds": 2}))
    yield database
    await database.engine.dispose()


@pytest.fixture
def terminate_connections(runtime, server_url):
    """Do to the test database's connections what a restart of PostgreSQL does."""

    def terminate_connections():
        with connect_to_server(server_url) as connection:
            statement = "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = %s"
            connection.execute(statement, [runtime.database.engine.url.database])

    return terminate_connections


def get_retry_advice(response):
    return response.status_code, response.json()["code"], response.headers["Retry-After"]


async def test_exhausted_pool_returns_503(runtime, client):
    replace_database(runtime, database_pool_size=1, database_pool_timeout_seconds=0.1)

    async with runtime.database.engine.connect():
        response = await client.get("/health")

    assert get_retry_advice(response) == (503, "service_unavailable", "2")


async def test_unreachable_database_returns_503(runtime, client):
    replace_database(runtime, database_url=f"postgresql://127.0.0.1:{find_free_port()}/sabat_test")

    assert get_retry_advice(await client.get("/health")) == (503, "service_unavailable", "2")


async def test_lock_timeout_returns_503_and_saves_nothing(runtime, marketplace, factory):
    await factory.credit_wallet(marketplace.customer, 500)
    await runtime.database.engine.dispose()
    replace_database(runtime, database_lock_timeout_seconds=0.1)

    async with runtime.database.begin() as session:
        await lock_ledger(session)
        response = await marketplace.request_order(payment_method="wallet")

    assert get_retry_advice(response) == (503, "service_unavailable", "2")
    assert await factory.fetch_all(Order) == []


async def test_frozen_process_loses_the_ledger_lock(other_database, marketplace, factory):
    await factory.credit_wallet(marketplace.customer, 500)

    with suppress(DBAPIError):
        async with other_database.begin() as frozen_session:
            await lock_ledger(frozen_session)
            response = await marketplace.request_order(payment_method="wallet")

    assert response.status_code == 201


async def test_whole_pool_reconnects_after_one_503(runtime, client, terminate_connections):
    async with AsyncExitStack() as stack:
        for _ in range(5):
            await stack.enter_async_context(runtime.database.engine.connect())

    terminate_connections()

    assert [(await client.get("/health")).status_code for _ in range(5)] == [503, 200, 200, 200, 200]


async def test_event_listener_reconnects(app, runtime, factory, terminate_connections):
    user = await factory.create_user()

    async def is_listening():
        query = "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        async with runtime.database.read() as session:
            return await session.scalar(text(f"{query} AND state = 'idle'"))

    async with app.state.event_hub.listen(), asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        await wait_until(is_listening)
        await runtime.database.engine.dispose()
        terminate_connections()
        await wait_until(is_listening)
        with app.state.event_hub.subscribe(user.id) as queue:
            async with runtime.database.begin() as session:
                await publish_event(session, [user.id], Topic.WALLET)
            event = await queue.get()

    assert event.topics == [Topic.WALLET]


async def test_connection_is_transactional_again_after_a_read(runtime):
    replace_database(runtime, database_pool_size=1)
    transaction_counts = []

    for open_session in (runtime.database.begin, runtime.database.read, runtime.database.begin):
        async with open_session() as session:
            transaction_ids = {await session.scalar(text("SELECT txid_current()")) for _ in range(2)}
        transaction_counts.append(len(transaction_ids))

    assert transaction_counts == [1, 2, 1]
