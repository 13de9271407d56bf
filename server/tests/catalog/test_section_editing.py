import pytest

from sabat.vendors.models import VendorCategory
from tests.support.responses import get_error
from tests.vendors.support import create_staffed_vendor

pytestmark = pytest.mark.anyio


@pytest.fixture
async def staffed_vendor(factory):
    return await create_staffed_vendor(factory)


async def create_section(staffed_vendor, name_ar):
    return await staffed_vendor.member.client.post(f"{staffed_vendor.url}/sections", json={"name_ar": name_ar})


async def list_field(staffed_vendor, path, field):
    body = (await staffed_vendor.member.client.get(staffed_vendor.url + path)).json()
    return [item[field] for item in (body if isinstance(body, list) else body["items"])]


async def test_new_section_is_last(staffed_vendor):
    await create_section(staffed_vendor, "مخبوزات")
    await create_section(staffed_vendor, "ألبان")

    assert await list_field(staffed_vendor, "/sections", "name_ar") == ["مخبوزات", "ألبان"]


async def test_sections_report_their_product_count(factory, staffed_vendor):
    await factory.create_product(staffed_vendor.vendor)
    await factory.create_section(staffed_vendor.vendor)

    assert await list_field(staffed_vendor, "/sections", "product_count") == [1, 0]


async def test_duplicate_section_name_is_rejected(staffed_vendor):
    await create_section(staffed_vendor, "ألبان")

    assert get_error(await create_section(staffed_vendor, " ألبان ")) == (409, "duplicate_section_name")


async def test_section_can_be_renamed(factory, staffed_vendor):
    section = await factory.create_section(staffed_vendor.vendor)

    await staffed_vendor.member.client.put(
        f"{staffed_vendor.url}/sections/{section.id}", json={"name_ar": "جبن", "name_en": "Cheese"}
    )

    assert await list_field(staffed_vendor, "/sections", "name_en") == ["Cheese"]


async def test_renaming_to_an_existing_name_is_rejected(factory, staffed_vendor):
    await create_section(staffed_vendor, "ألبان")
    section = await factory.create_section(staffed_vendor.vendor)

    response = await staffed_vendor.member.client.put(
        f"{staffed_vendor.url}/sections/{section.id}", json={"name_ar": "ألبان"}
    )

    assert get_error(response) == (409, "duplicate_section_name")


async def test_sections_can_be_reordered(factory, staffed_vendor):
    section_ids = [str((await factory.create_section(staffed_vendor.vendor)).id) for _ in range(3)]

    await staffed_vendor.member.client.put(
        f"{staffed_vendor.url}/section-order", json={"section_ids": section_ids[::-1]}
    )

    assert await list_field(staffed_vendor, "/sections", "id") == section_ids[::-1]


async def test_order_that_omits_a_section_is_rejected(factory, staffed_vendor):
    await factory.create_section(staffed_vendor.vendor)

    response = await staffed_vendor.member.client.put(f"{staffed_vendor.url}/section-order", json={"section_ids": []})

    assert get_error(response) == (409, "conflict")


async def test_empty_section_can_be_deleted(factory, staffed_vendor):
    section = await factory.create_section(staffed_vendor.vendor)

    await staffed_vendor.member.client.delete(f"{staffed_vendor.url}/sections/{section.id}")

    assert await list_field(staffed_vendor, "/sections", "id") == []


async def test_section_with_products_needs_a_destination(factory, staffed_vendor):
    product = await factory.create_product(staffed_vendor.vendor)

    response = await staffed_vendor.member.client.delete(f"{staffed_vendor.url}/sections/{product.section_id}")

    assert get_error(response) == (409, "section_not_empty")


async def test_deleting_a_section_moves_its_products_to_the_end_of_the_destination(factory, staffed_vendor):
    rice = await factory.create_product(staffed_vendor.vendor, name_en="Rice")
    milk = await factory.create_product(staffed_vendor.vendor, name_en="Milk")

    await staffed_vendor.member.client.delete(
        f"{staffed_vendor.url}/sections/{rice.section_id}?move_to={milk.section_id}"
    )

    assert await list_field(staffed_vendor, f"/products?section_id={milk.section_id}", "name_en") == ["Milk", "Rice"]


async def test_products_cannot_move_to_another_vendor(factory, staffed_vendor):
    product = await factory.create_product(staffed_vendor.vendor)
    foreign_section = await factory.create_section(await factory.create_vendor())

    response = await staffed_vendor.member.client.delete(
        f"{staffed_vendor.url}/sections/{product.section_id}?move_to={foreign_section.id}"
    )

    assert response.status_code == 404


async def test_medical_vendor_has_no_catalog(factory):
    clinic = await create_staffed_vendor(factory, category=VendorCategory.MEDICAL)

    assert (await create_section(clinic, "تحاليل")).status_code == 403
