from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile, status
from fastapi.responses import FileResponse

from sabat.accounts.dependencies import CurrentUser
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.media import service
from sabat.media.expiry import UNUSED_IMAGE_LIFETIME
from sabat.media.models import PUBLIC_PURPOSES, Image, ImagePurpose, ImageSize
from sabat.media.responses import IMAGE_ROUTE_OPTIONS, create_image_response
from sabat.media.schemas import ImageOut
from sabat.runtime import AppRuntime, Now, Session

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
UPLOAD_LIMIT = RateLimit("image_upload", 200, timedelta(hours=1))

router = APIRouter(tags=[Topic.MEDIA])


@router.post("/images", status_code=status.HTTP_201_CREATED, max_body_size=MAX_UPLOAD_BYTES)
async def upload_image(
    file: UploadFile,
    purpose: Annotated[ImagePurpose, Form()],
    user: CurrentUser,
    session: Session,
    runtime: AppRuntime,
    now: Now,
) -> ImageOut:
    await consume_rate_limit(session, UPLOAD_LIMIT, user.id, now)
    # A rejected file counts too, and decoding holds no connection.
    await session.commit()
    image = await service.store_image(runtime.settings.media_directory, file.file, user.id, purpose, now)
    image.expires_at = now + UNUSED_IMAGE_LIFETIME
    session.add(image)
    return ImageOut.model_validate(image)


@router.get("/images/{image_id}", **IMAGE_ROUTE_OPTIONS)
async def get_public_image(
    image_id: UUID, session: Session, runtime: AppRuntime, size: ImageSize = ImageSize.FULL
) -> FileResponse:
    image = await session.get(Image, image_id)
    if image is None or image.purpose not in PUBLIC_PURPOSES:
        raise NotFoundError(f"Image {image_id} not found")
    return create_image_response(runtime.settings, image_id, size, is_public=True)


@router.get("/me/images/{image_id}", **IMAGE_ROUTE_OPTIONS)
async def get_own_image(
    image_id: UUID, user: CurrentUser, session: Session, runtime: AppRuntime, size: ImageSize = ImageSize.FULL
) -> FileResponse:
    """Other people read a private image through the record that it belongs to."""
    image = await session.get(Image, image_id)
    if image is None or image.owner_id != user.id:
        raise NotFoundError(f"Image {image_id} not found")
    return create_image_response(runtime.settings, image_id, size, is_public=False)
