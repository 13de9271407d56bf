"""Deletes the images whose `expires_at` has passed."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from anyio import to_thread
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select

from sabat.media.files import delete_image_files
from sabat.media.models import Image
from sabat.runtime import Runtime

logger = structlog.get_logger()

UNUSED_IMAGE_LIFETIME = timedelta(days=1)


async def delete_expired_images(runtime: Runtime, now: datetime) -> None:
    async with runtime.database.read() as session:
        image_ids = (await session.exec(select(Image.id).where(col(Image.expires_at) <= now))).all()
    await delete_images_if_expired(runtime, image_ids)


async def delete_images_if_expired(runtime: Runtime, image_ids: Iterable[UUID]) -> None:
    for image_id in image_ids:
        try:
            await delete_image_if_expired(runtime, image_id)
        except (IntegrityError, OSError):
            logger.exception("image_deletion_failed", image_id=str(image_id))


async def delete_image_if_expired(runtime: Runtime, image_id: UUID) -> None:
    """The row's deletion commits after the files are gone, so a failure in between is retried."""
    statement = delete(Image).where(col(Image.id) == image_id, col(Image.expires_at) <= runtime.clock.now())
    async with runtime.database.begin() as session:
        if (await session.exec(statement)).rowcount:
            await to_thread.run_sync(delete_image_files, runtime.settings.media_directory, image_id)
