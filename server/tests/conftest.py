import os
from datetime import UTC, datetime

import httpx
import psycopg
import pytest
from aiosmtpd.controller import Controller
from psycopg import sql

from dev.card_gateway import FakeCardGateway
from dev.processes import HOST, find_free_port
from dev.senders import FakePushSender, FakeSmsSender
from dev.settings import DEFAULT_SERVER_URL, DEV_SECRET_KEY
from sabat.app import create_app
from sabat.core.database import build_libpq_url
from sabat.core.provisioning import create_database_if_missing, drop_database, migrate_database, replace_database_name
from sabat.core.settings import Settings
from sabat.runtime import Runtime
from sabat.schema import metadata
from tests.support.clock import FrozenClock
from tests.support.factory import Factory
from tests.support.marketplace import Marketplace
from tests.support.sms_inbox import SmsInbox

PUBLIC_URL = "http://sabat.test"
# Monday, 12:00 in Cairo.
START_TIME = datetime(2027, 1, 11, 10, tzinfo=UTC)


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def server_url():
    return os.environ.get("DATABASE_URL", DEFAULT_SERVER_URL)


@pytest.fixture(scope="session")
def migrated_database_url(server_url):
    url = replace_database_name(server_url, f"sabat_{os.getpid()}_test")
    drop_database(url)
    create_database_if_missing(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def database_url(migrated_database_url):
    """An empty database. Tests commit real transactions, so the rows are deleted before each one."""
    statements = [sql.SQL("DELETE FROM {}").format(sql.Identifier(name)) for name in metadata.tables]
    with psycopg.connect(build_libpq_url(migrated_database_url)) as connection:
        # DELETE is much faster than TRUNCATE on small tables. The replica role skips foreign keys and triggers.
        connection.execute("SET session_replication_role = replica")
        connection.execute(sql.SQL(";").join(statements))
    return migrated_database_url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key=DEV_SECRET_KEY,
        media_directory=tmp_path / "media",
        geo_directory=tmp_path / "geo",
        public_url=PUBLIC_URL,
    )


@pytest.fixture
def clock():
    return FrozenClock(START_TIME)


@pytest.fixture
def sms_sender():
    return FakeSmsSender()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def card_gateway():
    return FakeCardGateway(PUBLIC_URL)


@pytest.fixture
async def runtime(settings, clock, sms_sender, card_gateway, push_sender):
    runtime = Runtime(settings, clock=clock, sms_sender=sms_sender, card_gateway=card_gateway, push_sender=push_sender)
    yield runtime
    await runtime.database.engine.dispose()


@pytest.fixture
def app(runtime):
    return create_app(runtime)


@pytest.fixture
async def client(app):
    """An anonymous client. `factory.create_user()` returns a user with a signed-in `client`."""
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=PUBLIC_URL) as client:
        yield client


@pytest.fixture
def factory(app, runtime):
    return Factory(app, runtime)


@pytest.fixture
async def marketplace(factory):
    return await Marketplace.create(factory)


@pytest.fixture
def sms_inbox():
    return SmsInbox()


@pytest.fixture
def smtp_server(sms_inbox):
    controller = Controller(sms_inbox, hostname=HOST, port=find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()
