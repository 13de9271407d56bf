from uuid import uuid4

import pytest

from sabat.core.types import ApprovalStatus
from sabat.vendors.models import Vendor
from tests.support.queries import capture_statements


@pytest.fixture
async def customer(factory):
    return await factory.create_user()


@pytest.fixture
async def vendor(factory):
    return await factory.create_vendor()


async def fetch_all_names(customer, vendor, **params):
    response = await customer.client.get(f"/vendors/{vendor.id}/products", params=params)
    page = response.raise_for_status().json()
    names = [product["name_en"] for product in page["items"]]
    if page["next_cursor"] is None:
        return names
    return names + await fetch_all_names(customer, vendor, **params | {"cursor": page["next_cursor"]})


async def scan_barcode(customer, vendor, barcode):
    return await customer.client.get(f"/vendors/{vendor.id}/products/by-barcode", params={"barcode": barcode})


@pytest.mark.parametrize(
    "path",
    ["/vendors/{id}", "/vendors/{id}/products", "/vendors/{id}/products/by-barcode", "/products", "/products/{id}"],
)
async def test_catalog_requires_a_token(client, path):
    assert (await client.get(path.format(id=uuid4()))).status_code == 401


async def test_pages_follow_section_order_then_product_order(factory, customer, vendor):
    second = await factory.create_section(vendor, sort_index=2)
    first = await factory.create_section(vendor, sort_index=1)
    for name, section, sort_index in [("D", second, 1), ("B", first, 6), ("A", first, 5), ("C", first, 7)]:
        await factory.create_product(vendor, name_en=name, section=section, sort_index=sort_index)

    assert await fetch_all_names(customer, vendor, limit=2) == ["A", "B", "C", "D"]


async def test_section_filter_omits_other_sections(factory, customer, vendor):
    product = await factory.create_product(vendor, name_en="Milk")
    await factory.create_product(vendor, name_en="Rice")

    assert await fetch_all_names(customer, vendor, section_id=str(product.section_id)) == ["Milk"]


@pytest.mark.parametrize("query", ["chees", "chese"])
async def test_text_filter_applies_to_every_page(factory, customer, vendor, query):
    for name in ["White cheese", "Rice", "Roumi cheese"]:
        await factory.create_product(vendor, name_en=name)

    assert await fetch_all_names(customer, vendor, q=query, limit=1) == ["White cheese", "Roumi cheese"]


@pytest.mark.parametrize("params", [{"limit": 51}, {"cursor": "abc"}])
async def test_invalid_page_parameters_are_422(customer, vendor, params):
    assert (await customer.client.get(f"/vendors/{vendor.id}/products", params=params)).status_code == 422


async def test_page_takes_one_query(factory, customer, vendor, runtime):
    await factory.create_product(vendor)
    await factory.create_product(vendor)

    with capture_statements(runtime) as statements:
        await fetch_all_names(customer, vendor)

    assert len(statements) == 1


async def test_suspended_vendor_has_no_visible_products(factory, customer, vendor):
    product = await factory.create_product(vendor)
    await factory.update(Vendor, vendor.id, status=ApprovalStatus.SUSPENDED)

    assert await fetch_all_names(customer, vendor) == []
    assert (await customer.client.get(f"/products/{product.id}")).status_code == 404


async def test_product_has_a_two_decimal_price(factory, customer, vendor):
    product = await factory.create_product(vendor, "12.5")

    assert (await customer.client.get(f"/products/{product.id}")).json()["price_egp"] == "12.50"


async def test_products_by_ids_omits_deleted_ones(factory, customer, vendor):
    product = await factory.create_product(vendor)

    response = await customer.client.get("/products", params={"ids": [str(product.id), str(uuid4())]})

    assert [item["id"] for item in response.json()] == [str(product.id)]


@pytest.mark.parametrize(
    ("stored", "scanned"),
    [
        ("00096619663712", "096619663712"),
        ("00096619663712", "0096619663712"),
        ("06223000000014", "01062230000000141728013110AB12"),
    ],
)
async def test_barcode_finds_the_product_in_any_symbology(factory, customer, vendor, stored, scanned):
    product = await factory.create_product(vendor, barcode=stored)

    assert (await scan_barcode(customer, vendor, scanned)).json()["id"] == str(product.id)


async def test_barcode_of_another_vendor_is_404_with_the_gtin(factory, customer, vendor):
    await factory.create_product(await factory.create_vendor(), barcode="06223000000014")

    response = await scan_barcode(customer, vendor, "6223000000014")

    assert (response.status_code, response.json()["details"]) == (404, {"barcode": "06223000000014"})


async def test_barcode_with_a_wrong_check_digit_is_422(customer, vendor):
    assert (await scan_barcode(customer, vendor, "6223000000015")).status_code == 422
