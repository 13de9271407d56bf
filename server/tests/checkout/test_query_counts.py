import pytest

from tests.support.queries import capture_statements


@pytest.fixture(params=[1, 10])
async def cart(request, factory, marketplace):
    products = [await factory.create_product(marketplace.vendor) for _ in range(request.param)]
    return marketplace.build_cart(lines=[{"product_id": str(product.id), "quantity": 1} for product in products])


async def test_quote_takes_four_queries_for_any_line_count(marketplace, runtime, cart):
    with capture_statements(runtime) as statements:
        (await marketplace.request_quote(cart)).raise_for_status()

    assert len(statements) == 4


async def test_cash_order_takes_sixteen_statements_for_any_line_count(marketplace, runtime, cart):
    total = (await marketplace.request_quote(cart)).json()["total"]

    with capture_statements(runtime) as statements:
        await marketplace.place_order(cart, expected_total=total)

    assert len(statements) == 16
