import pytest


@pytest.fixture
async def admin(factory):
    return await factory.create_user(is_admin=True)
