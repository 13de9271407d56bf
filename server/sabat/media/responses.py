from typing import Any
from uuid import UUID

from fastapi.responses import FileResponse

from sabat.core.errors import NotFoundError
from sabat.core.settings import Settings
from sabat.media.files import get_image_path
from sabat.media.models import ImageSize

# Pass to a route decorator as `**IMAGE_ROUTE_OPTIONS`.
IMAGE_ROUTE_OPTIONS: dict[str, Any] = {
    "response_class": FileResponse,
    "responses": {200: {"content": {"image/jpeg": {}}}},
}


def create_image_response(settings: Settings, image_id: UUID, size: ImageSize, *, is_public: bool) -> FileResponse:
    """Return the file. The route has already decided that the caller may read it."""
    path = get_image_path(settings.media_directory, image_id, size)
    if not path.is_file():
        raise NotFoundError(f"Image {image_id} not found")
    cache_control = "public, max-age=31536000, immutable" if is_public else "private, no-store"
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": cache_control})
