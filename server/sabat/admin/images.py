from uuid import UUID

from sabat.admin.audit import AdminContext, record_action
from sabat.admin.models import AuditAction
from sabat.core.errors import NotFoundError
from sabat.media.models import Image, ImagePurpose

# Prescriptions and booking photos are health data, which admins do not read.
READABLE_PURPOSES = frozenset({ImagePurpose.DOCUMENT, ImagePurpose.RECEIPT})


async def authorize_image_read(context: AdminContext, image_id: UUID) -> None:
    image = await context.session.get(Image, image_id)
    if image is None or image.purpose not in READABLE_PURPOSES:
        raise NotFoundError(f"Document or receipt image {image_id} not found")
    record_action(context, AuditAction.READ_IMAGE, image_id, purpose=image.purpose, owner_id=image.owner_id)
