from collections.abc import Iterable
from datetime import datetime
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from anyio import to_thread
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.media.errors import UnknownImageError
from sabat.media.files import write_image_files
from sabat.media.models import Image, ImagePurpose


async def store_image(
    media_directory: Path, source: BinaryIO, owner_id: UUID, purpose: ImagePurpose, now: datetime
) -> Image:
    """Write the files and return their record, which the caller adds to a session."""
    image_id = uuid4()
    width, height = await to_thread.run_sync(write_image_files, media_directory, image_id, source)
    return Image(id=image_id, owner_id=owner_id, purpose=purpose, width=width, height=height, created_at=now)


async def require_own_images(
    session: AsyncSession, image_ids: Iterable[UUID | None], owner_id: UUID, purpose: ImagePurpose
) -> None:
    """Check image ids from a request before a record refers to them, and keep them from expiring. None is ignored."""
    requested_ids = {image_id for image_id in image_ids if image_id}
    if not requested_ids:
        return
    result = await session.exec(
        update(Image)
        .where(col(Image.id).in_(requested_ids), col(Image.owner_id) == owner_id, col(Image.purpose) == purpose)
        .values(expires_at=None)
        .returning(col(Image.id))
    )
    if unknown_ids := requested_ids - set(result.scalars()):
        raise UnknownImageError(f"Image {unknown_ids.pop()} is not a {purpose} image that this user uploaded")
