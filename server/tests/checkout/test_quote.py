from decimal import Decimal
from uuid import uuid4

import pytest

from sabat.accounts.models import User
from sabat.catalog.models import Product
from sabat.catalog.options import OptionChoice, OptionGroup
from sabat.vendors.delivery_terms import calculate_delivery_fee

SMALL = OptionChoice(name_ar="صغير", name_en="Small")
LARGE = OptionChoice(name_ar="كبير", name_en="Large", price_egp=Decimal("15.50"))
SIZE = OptionGroup(name_ar="الحجم", name_en="Size", is_required=True, max_choice_count=1, choices=[SMALL, LARGE])


async def fetch_quote_fields(marketplace, fields, content=None, points=0):
    quote = (await marketplace.request_quote(content, points)).json()
    return [quote[field] for field in fields.split()]


async def quote_choices(marketplace, choice_ids):
    await marketplace.factory.update(Product, marketplace.product.id, options=[SIZE])
    line = {"product_id": str(marketplace.product.id), "quantity": 2, "choice_ids": [str(id_) for id_ in choice_ids]}
    return (await marketplace.request_quote(marketplace.build_cart(lines=[line]))).json()


@pytest.mark.parametrize(("distance_km", "expected"), [("0", "15"), ("2", "15"), ("2.1", "15.50"), ("3.5", "22.50")])
def test_delivery_fee_is_proportional_beyond_2_km(distance_km, expected):
    assert calculate_delivery_fee(Decimal(distance_km)) == Decimal(expected)


async def test_200_at_4_km_totals_229(marketplace):
    assert await fetch_quote_fields(marketplace, "delivery_fee service_fee total") == ["25.00", "4.00", "229.00"]


async def test_service_fee_rounds_half_up(marketplace, factory):
    await factory.update(Product, marketplace.product.id, price_egp=Decimal("200.25"))

    assert await fetch_quote_fields(marketplace, "service_fee total", marketplace.build_cart(1)) == ["4.01", "229.26"]


async def test_service_fee_is_at_least_3(marketplace):
    assert await fetch_quote_fields(marketplace, "service_fee", marketplace.build_cart(1)) == ["3.00"]


@pytest.mark.parametrize(
    ("balance", "requested", "expected"),
    [(300, 300, [300, "15.00"]), (900, 900, [400, "20.00"]), (50, 300, [50, "2.50"]), (300, 7, [7, "0.35"])],
)
async def test_points_are_limited_by_the_balance_and_20_percent(marketplace, factory, balance, requested, expected):
    await factory.update(User, marketplace.customer.id, points=balance)

    assert (
        await fetch_quote_fields(marketplace, "points_used discount", marketplace.build_cart(1), requested) == expected
    )


async def test_priced_choice_adds_to_each_unit(marketplace):
    assert (await quote_choices(marketplace, [LARGE.id]))["subtotal"] == "231.00"


@pytest.mark.parametrize(
    "choice_ids",
    [[], [SMALL.id, LARGE.id], [SMALL.id, SMALL.id], [SMALL.id, uuid4()]],
    ids=["missing", "too_many", "repeated", "unknown"],
)
async def test_choices_that_break_the_option_rules_are_refused(marketplace, choice_ids):
    assert (await quote_choices(marketplace, choice_ids))["code"] == "invalid_choices"


async def test_product_out_of_stock_is_named(marketplace, factory):
    await factory.update(Product, marketplace.product.id, in_stock=False)

    response = await marketplace.request_quote()

    assert response.json()["details"] == {"product_ids": [str(marketplace.product.id)]}


async def test_product_of_another_vendor_is_refused(marketplace, factory):
    product = await factory.create_product(await factory.create_vendor())

    response = await marketplace.request_quote(
        marketplace.build_cart(lines=[{"product_id": str(product.id), "quantity": 1}])
    )

    assert response.json()["code"] == "product_unavailable"


async def test_address_outside_the_radius_is_refused(marketplace, factory):
    address = await factory.create_address(marketplace.customer, lat=30.2)

    response = await marketplace.request_quote(marketplace.build_cart(address_id=str(address.id)))

    assert response.json()["code"] == "vendor_out_of_range"


async def test_address_of_another_user_returns_404(marketplace, factory):
    address = await factory.create_address(await factory.create_user())

    response = await marketplace.request_quote(marketplace.build_cart(address_id=str(address.id)))

    assert response.status_code == 404
