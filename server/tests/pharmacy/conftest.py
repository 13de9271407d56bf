import pytest

from tests.pharmacy.support import Pharmacy, create_request


@pytest.fixture
async def pharmacy(factory):
    return await Pharmacy.create(factory)


@pytest.fixture
async def other_pharmacy(factory):
    return await Pharmacy.create(factory, distance_km=3)


@pytest.fixture
async def image_id(factory, marketplace):
    return await factory.upload_image(marketplace.customer, "prescription")


@pytest.fixture
async def request_id(marketplace, pharmacy, other_pharmacy, image_id):
    """An open request with one page, to which both pharmacies are invited."""
    return await create_request(marketplace, image_ids=[image_id], note="No generics")
