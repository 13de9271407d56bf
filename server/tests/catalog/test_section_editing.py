import pytest

from sabat.vendors.models import VendorCategory
from tests.support.responses import get_error
from tests.vendors.support import create_shop

pytestmark = pytest.mark.anyio


@pytest.fixture
async def shop(factory):
    return await create_shop(factory)


async def create_section(shop, name_ar):
    return await shop.member.client.post(f"{shop.url}/sections", json={"name_ar": name_ar})


async def list_field(shop, path, field):
    body = (await shop.member.client.get(shop.url + path)).json()
    return [item[field] for item in (body if isinstance(body, list) else body["items"])]


async def test_new_section_is_last(shop):
    await create_section(shop, "مخبوزات")
    await create_section(shop, "ألبان")

    assert await list_field(shop, "/sections", "name_ar") == ["مخبوزات", "ألبان"]


async def test_sections_report_their_product_count(factory, shop):
    await factory.create_product(shop.vendor)
    await factory.create_section(shop.vendor)

    assert await list_field(shop, "/sections", "product_count") == [1, 0]


async def test_duplicate_section_name_is_rejected(shop):
    await create_section(shop, "ألبان")

    assert get_error(await create_section(shop, " ألبان ")) == (409, "duplicate_section_name")


async def test_section_can_be_renamed(factory, shop):
    section = await factory.create_section(shop.vendor)

    await shop.member.client.put(f"{shop.url}/sections/{section.id}", json={"name_ar": "جبن", "name_en": "Cheese"})

    assert await list_field(shop, "/sections", "name_en") == ["Cheese"]


async def test_renaming_to_an_existing_name_is_rejected(factory, shop):
    await create_section(shop, "ألبان")
    section = await factory.create_section(shop.vendor)

    response = await shop.member.client.put(f"{shop.url}/sections/{section.id}", json={"name_ar": "ألبان"})

    assert get_error(response) == (409, "duplicate_section_name")


async def test_sections_can_be_reordered(factory, shop):
    section_ids = [str((await factory.create_section(shop.vendor)).id) for _ in range(3)]

    await shop.member.client.put(f"{shop.url}/section-order", json={"section_ids": section_ids[::-1]})

    assert await list_field(shop, "/sections", "id") == section_ids[::-1]


async def test_order_that_omits_a_section_is_rejected(factory, shop):
    await factory.create_section(shop.vendor)

    response = await shop.member.client.put(f"{shop.url}/section-order", json={"section_ids": []})

    assert get_error(response) == (409, "conflict")


async def test_empty_section_can_be_deleted(factory, shop):
    section = await factory.create_section(shop.vendor)

    await shop.member.client.delete(f"{shop.url}/sections/{section.id}")

    assert await list_field(shop, "/sections", "id") == []


async def test_section_with_products_needs_a_destination(factory, shop):
    product = await factory.create_product(shop.vendor)

    response = await shop.member.client.delete(f"{shop.url}/sections/{product.section_id}")

    assert get_error(response) == (409, "section_not_empty")


async def test_deleting_a_section_moves_its_products_to_the_end_of_the_destination(factory, shop):
    rice = await factory.create_product(shop.vendor, name_en="Rice")
    milk = await factory.create_product(shop.vendor, name_en="Milk")

    await shop.member.client.delete(f"{shop.url}/sections/{rice.section_id}?move_to={milk.section_id}")

    assert await list_field(shop, f"/products?section_id={milk.section_id}", "name_en") == ["Milk", "Rice"]


async def test_products_cannot_move_to_another_vendor(factory, shop):
    product = await factory.create_product(shop.vendor)
    foreign_section = await factory.create_section(await factory.create_vendor())

    response = await shop.member.client.delete(f"{shop.url}/sections/{product.section_id}?move_to={foreign_section.id}")

    assert response.status_code == 404


async def test_medical_vendor_has_no_catalog(factory):
    clinic = await create_shop(factory, category=VendorCategory.MEDICAL)

    assert (await create_section(clinic, "تحاليل")).status_code == 403
