import pytest

from tests.bookings.support import create_booking, create_center


@pytest.fixture
async def center(factory):
    return await create_center(factory)


@pytest.fixture
async def customer(factory):
    return await factory.create_user()


@pytest.fixture
async def booking(customer, center):
    return await create_booking(customer, center)
