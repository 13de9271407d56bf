"""Image files in the media directory. These functions block: call them in a thread."""

from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from PIL import Image, ImageOps

from sabat.media.errors import ImageTooLargeError, UnsupportedImageError
from sabat.media.models import ImageSize

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = {ImageSize.FULL: 2400, ImageSize.THUMBNAIL: 480}
JPEG_QUALITY = 85


def get_image_path(media_directory: Path, image_id: UUID, size: ImageSize) -> Path:
    return media_directory / image_id.hex[:2] / f"{image_id.hex}-{size}.jpg"


def write_image_files(media_directory: Path, image_id: UUID, source: BinaryIO) -> tuple[int, int]:
    """Write each size as an upright JPEG without metadata, and return the full size's width and height."""
    image = decode_image(source)
    width, height = image.size
    for size, max_edge in MAX_EDGE_PIXELS.items():
        path = get_image_path(media_directory, image_id, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        image.thumbnail((max_edge, max_edge), reducing_gap=1)
        image.save(path, "JPEG", quality=JPEG_QUALITY)
    return width, height


def decode_image(source: BinaryIO) -> Image.Image:
    too_large_error = ImageTooLargeError(f"file must have at most {MAX_PIXEL_COUNT} pixels")
    try:
        image = Image.open(source, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise too_large_error
        image.thumbnail((MAX_EDGE_PIXELS[ImageSize.FULL],) * 2)
        ImageOps.exif_transpose(image, in_place=True)
        upright = image.convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedImageError("file must be a JPEG, PNG or WebP image") from error
    # A new image has no metadata, and gives transparent pixels a white background.
    flattened = Image.new("RGB", upright.size, "white")
    flattened.paste(upright, mask=upright if upright.has_transparency_data else None)
    return flattened


def delete_image_files(media_directory: Path, image_id: UUID) -> None:
    for size in ImageSize:
        get_image_path(media_directory, image_id, size).unlink(missing_ok=True)
