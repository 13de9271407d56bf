from uuid import UUID

import pytest
from pydantic import TypeAdapter

from sabat.captains.models import Captain
from sabat.catalog.models import Product
from sabat.core.database import PydanticJson
from sabat.media.models import Image
from sabat.privacy.unused_images import FOREIGN_KEY_COLUMNS, JSON_PATHS
from sabat.schema import metadata
from sabat.vendors.models import Vendor
from tests.errands.support import PurchasedErrand
from tests.listings.support import build_listing_body, create_used_item
from tests.pharmacy.support import LINE, Pharmacy, create_request


async def advance_past_expiry(factory):
    """The first run of the job finds the unused images, and the second deletes them."""
    for _ in range(2):
        await factory.advance_clock(days=1)


async def fetch_image_ids(factory):
    return {str(image.id) for image in await factory.fetch_all(Image)}


async def attach_image(factory, owner, purpose, model, record_id, field_name):
    image_id = UUID(await factory.upload_image(owner, purpose))
    await factory.update(Image, image_id, expires_at=None)
    await factory.update(model, record_id, **{field_name: image_id})
    return str(image_id)


@pytest.fixture
async def photo_id(marketplace, factory):
    return await attach_image(factory, marketplace.staff, "product", Product, marketplace.product.id, "image_id")


async def remove_photo(marketplace):
    await marketplace.factory.update(Product, marketplace.product.id, image_id=None)


async def test_photo_of_a_deleted_product_is_deleted_with_its_files(marketplace, factory, settings, photo_id):
    await marketplace.staff.client.delete(f"/staff/vendors/{marketplace.vendor.id}/products/{marketplace.product.id}")

    await advance_past_expiry(factory)

    assert (await fetch_image_ids(factory), list(settings.media_directory.rglob("*.jpg"))) == (set(), [])


async def test_removed_photo_is_kept_for_a_day(marketplace, factory, photo_id):
    await remove_photo(marketplace)
    await factory.advance_clock(seconds=1)

    await factory.advance_clock(hours=23)

    assert await fetch_image_ids(factory) == {photo_id}


async def test_photo_that_gains_a_reference_before_it_expires_is_kept(marketplace, factory, photo_id):
    order_id = await marketplace.place_order()
    await remove_photo(marketplace)
    await factory.update(Image, photo_id, expires_at=factory.now)

    await advance_past_expiry(factory)

    assert await fetch_image_ids(factory) == {str((await marketplace.fetch_order(order_id)).items[0].image_id)}


async def test_only_the_replaced_listing_photo_is_deleted(factory):
    seller = await factory.create_user()
    item = await create_used_item(factory, seller)
    body = await build_listing_body(factory, seller)
    await seller.client.put(f"/listings/{item['id']}", json=body)

    await advance_past_expiry(factory)

    assert await fetch_image_ids(factory) == set(body["photo_ids"])


async def test_only_the_replaced_receipt_is_deleted(marketplace, factory):
    errand = await PurchasedErrand.create(marketplace)
    await errand.submit_receipt("130")
    receipt = await errand.submit_receipt("110")

    await advance_past_expiry(factory)

    assert await fetch_image_ids(factory) == {receipt["image_id"]}


async def test_document_in_use_is_kept(marketplace, factory):
    captain = marketplace.captain
    image_id = await attach_image(factory, captain, "document", Captain, captain.id, "id_image_id")

    await advance_past_expiry(factory)

    assert await fetch_image_ids(factory) == {image_id}


async def test_removed_photo_of_an_order_line_is_kept(marketplace, factory, photo_id):
    await marketplace.place_order()
    await remove_photo(marketplace)

    await advance_past_expiry(factory)

    assert await fetch_image_ids(factory) == {photo_id}


async def test_removed_logo_of_an_order_is_kept(marketplace, factory):
    logo_id = await attach_image(factory, marketplace.staff, "vendor", Vendor, marketplace.vendor.id, "logo_image_id")
    await marketplace.place_order()
    await factory.update(Vendor, marketplace.vendor.id, logo_image_id=None)

    await advance_past_expiry(factory)

    assert await fetch_image_ids(factory) == {logo_id}


async def test_images_of_a_prescription_request_and_its_offer_are_kept(marketplace, factory):
    pharmacy = await Pharmacy.create(factory)
    product = await factory.create_product(pharmacy.vendor)
    photo_id = await attach_image(factory, pharmacy.staff, "product", Product, product.id, "image_id")
    page_id = await factory.upload_image(marketplace.customer, "prescription")
    request_id = await create_request(marketplace, image_ids=[page_id])
    await pharmacy.send_offer(request_id, [LINE | {"product_id": str(product.id)}])
    await factory.update(Product, product.id, image_id=None)

    await advance_past_expiry(factory)

    assert await fetch_image_ids(factory) == {photo_id, page_id}


def can_hold_an_image_id(column):
    if isinstance(column.type, PydanticJson):
        return "image_id" in f"{column.name} {TypeAdapter(column.type.value_type).json_schema()}"
    return "image_id" in column.name or any(key.column.table.name == "images" for key in column.foreign_keys)


def test_every_column_that_can_hold_an_image_id_is_searched():
    columns = [column for table in metadata.tables.values() for column in table.columns]

    expected = {str(column) for column in columns if can_hold_an_image_id(column)}

    assert {str(column.expression) for column in [*FOREIGN_KEY_COLUMNS, *JSON_PATHS]} == expected
