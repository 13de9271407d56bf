import pytest

from tests.support.factory import VENDOR_POINT

pytestmark = pytest.mark.anyio


@pytest.mark.parametrize(("store_location", "expected_total"), [(None, "118.00"), (VENDOR_POINT, "128.00")])
async def test_delivery_fee_is_the_base_without_a_store_location(marketplace, store_location, expected_total):
    response = await marketplace.request_quote(marketplace.build_errand(store_location=store_location))

    assert response.json()["total"] == expected_total


@pytest.mark.parametrize(
    ("budget_egp", "expected_status"), [("2000", 200), ("٢٬٠٠٠", 200), ("2000.01", 422), ("0", 422)]
)
async def test_budget_is_positive_and_at_most_2000(marketplace, budget_egp, expected_status):
    response = await marketplace.request_quote(marketplace.build_errand(budget_egp=budget_egp))

    assert response.status_code == expected_status


async def test_store_must_be_within_60_km(marketplace):
    response = await marketplace.request_quote(marketplace.build_errand(store_location={"lat": 31.2, "lng": 29.92}))

    assert response.json()["code"] == "distance_too_long"


async def test_address_must_belong_to_the_customer(marketplace, factory):
    address = await factory.create_address(await factory.create_user())

    response = await marketplace.request_quote(marketplace.build_errand(address_id=str(address.id)))

    assert response.status_code == 404
