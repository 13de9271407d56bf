import pytest

from tests.geo.support import ROADS_PATH, import_file


@pytest.fixture
async def user(factory):
    return await factory.create_user()


@pytest.fixture
def imported_roads(settings):
    import_file(settings, ROADS_PATH)
