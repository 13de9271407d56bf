import pytest

from sabat.catalog.models import Product
from tests.support.queries import capture_statements
from tests.support.responses import get_error, get_field_rules
from tests.vendors.support import create_staffed_vendor

pytestmark = pytest.mark.anyio

SIZE_GROUP = {
    "name_ar": "الحجم",
    "name_en": "",
    "is_required": True,
    "max_choice_count": 1,
    "choices": [{"name_ar": "كبير", "name_en": "Large", "price_egp": "٥"}],
}


@pytest.fixture
async def staffed_vendor(factory):
    return await create_staffed_vendor(factory)


@pytest.fixture
async def fields(factory, staffed_vendor):
    section = await factory.create_section(staffed_vendor.vendor)
    return {"section_id": str(section.id), "name_ar": "كشري", "price_egp": "٣٥٫٥"}


async def create_product(staffed_vendor, fields, **values):
    return await staffed_vendor.member.client.post(f"{staffed_vendor.url}/products", json=fields | values)


async def list_names(staffed_vendor, **params):
    response = await staffed_vendor.member.client.get(f"{staffed_vendor.url}/products", params=params)
    return [product["name_en"] for product in response.json()["items"]]


async def test_new_product_stores_typed_price_and_empty_english_name(staffed_vendor, fields):
    product_id = (await create_product(staffed_vendor, fields)).json()["id"]

    saved = (await staffed_vendor.member.client.get(f"{staffed_vendor.url}/products/{product_id}")).json()
    assert (saved["price_egp"], saved["name_en"], saved["in_stock"]) == ("35.50", "", True)


@pytest.mark.parametrize(
    ("values", "expected_rules"),
    [
        ({"price_egp": "0"}, {"price_egp": "greater_than"}),
        ({"price_egp": "ten"}, {"price_egp": "invalid_number"}),
        ({"name_ar": " "}, {"name_ar": "string_too_short"}),
        ({"barcode": "6223000000015"}, {"barcode": "invalid_barcode"}),
        ({"options": [SIZE_GROUP | {"choices": []}]}, {"options.0.choices": "too_short"}),
    ],
)
async def test_invalid_field_is_named(staffed_vendor, fields, values, expected_rules):
    assert get_field_rules(await create_product(staffed_vendor, fields, **values)) == expected_rules


async def test_upc_and_ean_forms_are_one_barcode(staffed_vendor, fields):
    await create_product(staffed_vendor, fields, barcode="096619663712")

    assert get_error(await create_product(staffed_vendor, fields, barcode="0096619663712")) == (
        409,
        "duplicate_barcode",
    )


async def test_barcode_match_reads_a_datamatrix(factory, staffed_vendor):
    product = await factory.create_product(staffed_vendor.vendor, barcode="06223000000014")

    response = await staffed_vendor.member.client.get(
        f"{staffed_vendor.url}/barcode-match?barcode=01062230000000141728013110AB12"
    )

    assert response.json() == {"barcode": "06223000000014", "product_id": str(product.id)}


async def test_barcode_match_ignores_other_vendors(factory, staffed_vendor):
    await factory.create_product(await factory.create_vendor(), barcode="06223000000014")

    response = await staffed_vendor.member.client.get(f"{staffed_vendor.url}/barcode-match?barcode=6223000000014")

    assert response.json()["product_id"] is None


async def test_only_a_pharmacy_can_require_a_prescription(staffed_vendor, fields):
    assert get_error(await create_product(staffed_vendor, fields, requires_prescription=True)) == (422, "invalid_input")


async def test_section_of_another_vendor_is_rejected(factory, staffed_vendor, fields):
    foreign_section = await factory.create_section(await factory.create_vendor())

    assert (await create_product(staffed_vendor, fields, section_id=str(foreign_section.id))).status_code == 404


async def test_editing_keeps_option_ids(staffed_vendor, fields):
    product = (await create_product(staffed_vendor, fields, options=[SIZE_GROUP])).json()

    response = await staffed_vendor.owner.client.put(
        f"{staffed_vendor.url}/products/{product['id']}", json=product | {"price_egp": "40"}
    )

    assert response.json() == product | {"price_egp": "40.00"}


async def test_editing_keeps_a_photo_that_a_colleague_uploaded(factory, staffed_vendor, fields):
    image_id = await factory.upload_image(staffed_vendor.member, "product")
    product = (await create_product(staffed_vendor, fields, image_id=image_id)).json()

    response = await staffed_vendor.owner.client.put(f"{staffed_vendor.url}/products/{product['id']}", json=product)

    assert response.json()["image_id"] == image_id


async def test_new_photo_of_another_user_is_rejected(factory, staffed_vendor, fields):
    image_id = await factory.upload_image(await factory.create_user(), "product")

    assert get_error(await create_product(staffed_vendor, fields, image_id=image_id)) == (422, "unknown_image")


async def test_editing_keeps_the_stock_toggle(staffed_vendor, fields):
    product = (await create_product(staffed_vendor, fields)).json()
    await staffed_vendor.member.client.put(
        f"{staffed_vendor.url}/products/{product['id']}/stock", json={"in_stock": False}
    )

    response = await staffed_vendor.owner.client.put(f"{staffed_vendor.url}/products/{product['id']}", json=product)

    assert response.json()["in_stock"] is False


async def test_product_can_be_deleted(factory, staffed_vendor):
    product = await factory.create_product(staffed_vendor.vendor)

    await staffed_vendor.member.client.delete(f"{staffed_vendor.url}/products/{product.id}")

    assert await factory.fetch_all(Product) == []


@pytest.mark.parametrize(("method", "path"), [("GET", ""), ("PUT", ""), ("PUT", "/stock"), ("DELETE", "")])
async def test_product_of_another_vendor_is_404(factory, staffed_vendor, fields, method, path):
    product = await factory.create_product(await factory.create_vendor())

    url = f"{staffed_vendor.url}/products/{product.id}{path}"
    response = await staffed_vendor.member.client.request(method, url, json=fields | {"in_stock": False})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [("كشرى", ["Koshari box"]), ("BOX kosh", ["Koshari box"]), ("٦٢٢٣٠٠٠٠٠٠٠١٤", ["Koshari box"]), ("%", [])],
)
async def test_search_matches_names_and_barcodes(factory, staffed_vendor, fields, query, expected_names):
    await factory.create_product(staffed_vendor.vendor)
    await create_product(staffed_vendor, fields, name_en="Koshari box", barcode="6223000000014")

    assert await list_names(staffed_vendor, q=query) == expected_names


async def test_list_can_show_only_sold_out_products(factory, staffed_vendor):
    await factory.create_product(staffed_vendor.vendor, name_en="Rice")
    await factory.create_product(staffed_vendor.vendor, name_en="Milk", in_stock=False)

    assert await list_names(staffed_vendor, in_stock=False) == ["Milk"]


async def test_pages_follow_section_order(factory, staffed_vendor):
    first_section, second_section = [await factory.create_section(staffed_vendor.vendor) for _ in range(2)]
    for name, section in [("C", second_section), ("A", first_section), ("B", first_section)]:
        await factory.create_product(staffed_vendor.vendor, section=section, name_en=name)

    cursor = (await staffed_vendor.member.client.get(f"{staffed_vendor.url}/products?limit=1")).json()["next_cursor"]

    assert await list_names(staffed_vendor, cursor=cursor) == ["B", "C"]


async def test_list_uses_three_queries(factory, runtime, staffed_vendor):
    for _ in range(3):
        await factory.create_product(staffed_vendor.vendor)
    await list_names(staffed_vendor)

    with capture_statements(runtime) as statements:
        await list_names(staffed_vendor)

    assert len(statements) == 3
