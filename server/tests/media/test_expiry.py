from uuid import UUID

from sabat.captains.models import Captain
from sabat.media.expiry import delete_expired_images
from sabat.media.models import Image


def count_files(settings):
    return len(list(settings.media_directory.rglob("*.jpg")))


async def test_unused_upload_is_deleted_after_a_day(factory, settings):
    await factory.upload_image(await factory.create_user(), "listing")

    await factory.advance_clock(days=1)

    assert (await factory.fetch_all(Image), count_files(settings)) == ([], 0)


async def test_unused_upload_is_kept_within_a_day(factory, settings):
    await factory.upload_image(await factory.create_user(), "listing")

    await factory.advance_clock(hours=23)

    assert count_files(settings) == 2


async def test_image_that_only_a_json_column_refers_to_is_kept(marketplace, factory, settings):
    image_id = await factory.upload_image(marketplace.customer, "prescription")
    await marketplace.place_order(prescription_image_ids=[image_id])

    await factory.advance_clock(days=30)

    assert count_files(settings) == 2


async def test_expired_image_under_a_foreign_key_is_kept_and_blocks_no_other(
    marketplace, factory, runtime, clock, settings
):
    image_ids = [UUID(await factory.upload_image(marketplace.captain, "document")) for _ in range(2)]
    await factory.update(Captain, marketplace.captain.id, id_image_id=image_ids[0])
    clock.advance(days=1)

    await delete_expired_images(runtime, clock.now())

    assert ([image.id for image in await factory.fetch_all(Image)], count_files(settings)) == (image_ids[:1], 2)
