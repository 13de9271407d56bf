import psycopg
import pytest
import schemathesis
from aiosmtpd.controller import Controller

from dev.processes import HOST, SERVER_DIRECTORY, build_environment, find_free_port
from sabat.core.database import build_libpq_url
from tests.reliability.api_surface import ApiSurface
from tests.reliability.customer_cases import build_customer_cases
from tests.reliability.database_snapshot import DatabaseSnapshot
from tests.reliability.role_cases import build_role_cases
from tests.reliability.sample_records import create_sample_records
from tests.reliability.support import SmsInbox


@pytest.fixture
def smtp_server():
    controller = Controller(SmsInbox(), hostname=HOST, port=find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def sms_inbox(smtp_server):
    return smtp_server.handler


@pytest.fixture
def environment(settings, smtp_server):
    return build_environment(settings, smtp_server.port)


@pytest.fixture(scope="session")
def operations():
    schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
    return {result.ok().definition.raw["operationId"]: result.ok() for result in schema.get_all_operations()}


@pytest.fixture
async def api_surface(operations, factory, database_url):
    records = await create_sample_records(factory)
    with psycopg.connect(build_libpq_url(database_url), autocommit=True) as connection:
        cases = build_customer_cases(records) | build_role_cases(records)
        yield ApiSurface(operations, cases, records, DatabaseSnapshot(connection))
