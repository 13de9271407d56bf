import pytest

from tests.listings.support import create_agency, create_rental, create_used_item, open_inquiry


@pytest.fixture
async def customer(factory):
    return await factory.create_user(name="Customer")


@pytest.fixture
async def seller(factory):
    return await factory.create_user(name="Seller")


@pytest.fixture
async def item(factory, seller):
    return await create_used_item(factory, seller)


@pytest.fixture
async def inquiry_id(customer, item):
    return await open_inquiry(customer, item)


@pytest.fixture
async def agency(factory):
    return await create_agency(factory)


@pytest.fixture
async def car(factory, agency):
    return await create_rental(factory, agency)
