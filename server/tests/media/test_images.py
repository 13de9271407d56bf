import io

import pytest
from PIL import ExifTags, Image

from tests.support.factory import encode_image


async def upload_file(user, content, purpose="listing"):
    return await user.client.post("/images", data={"purpose": purpose}, files={"file": ("photo.jpg", content)})


async def download_image(client, image_id, **params):
    return Image.open(io.BytesIO((await client.get(f"/images/{image_id}", params=params)).content))


async def test_photo_is_stored_upright_without_metadata(factory, client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"

    response = await upload_file(await factory.create_user(), encode_image((400, 300), exif=exif))

    stored = await download_image(client, response.json()["id"])
    assert (stored.size, dict(stored.getexif())) == ((300, 400), {})


async def test_thumbnail_fits_480_pixels(factory, client):
    response = await upload_file(await factory.create_user(), encode_image((1200, 600), "PNG"))

    assert (await download_image(client, response.json()["id"], size="thumbnail")).size == (480, 240)


@pytest.mark.parametrize(
    "content",
    [b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", encode_image(image_format="GIF"), encode_image()[:700]],
    ids=["heic", "gif", "truncated"],
)
async def test_unsupported_file_returns_422(factory, content):
    response = await upload_file(await factory.create_user(), content)

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_image")


async def test_image_over_50_megapixels_returns_422(factory):
    buffer = io.BytesIO()
    Image.new("1", (8000, 7000)).save(buffer, "PNG")

    response = await upload_file(await factory.create_user(), buffer.getvalue())

    assert response.json()["code"] == "image_too_large"


async def test_file_over_10_mb_returns_413(factory):
    response = await upload_file(await factory.create_user(), bytes(11 * 1024 * 1024))

    assert (response.status_code, response.json()["details"]) == (413, {"max_bytes": 10_485_760})


async def test_private_image_has_no_public_url(factory, client):
    image_id = await factory.upload_image(await factory.create_user(), "prescription")

    assert (await client.get(f"/images/{image_id}")).status_code == 404


async def test_only_the_owner_reads_a_private_image(factory):
    owner, other_user = await factory.create_user(), await factory.create_user()
    path = f"/me/images/{await factory.upload_image(owner, 'prescription')}"

    assert [(await user.client.get(path)).status_code for user in (owner, other_user)] == [200, 404]
