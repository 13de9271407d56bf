import psycopg
import pytest
import schemathesis

from dev.processes import SERVER_DIRECTORY, build_environment
from sabat.core.database import build_libpq_url
from tests.reliability.api_surface import ApiSurface
from tests.reliability.customer_cases import build_customer_cases
from tests.reliability.database_snapshot import DatabaseSnapshot
from tests.reliability.role_cases import build_role_cases
from tests.reliability.sample_records import create_sample_records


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
