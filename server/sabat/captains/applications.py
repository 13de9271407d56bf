"""Applying as a captain. An application is a `Captain` that an admin has not approved yet."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_active_user
from sabat.captains.errors import CaptainApplicationLockedError
from sabat.captains.models import Captain
from sabat.captains.schemas import CaptainApplicationInput
from sabat.core.types import ApprovalStatus
from sabat.media.models import ImagePurpose
from sabat.media.service import require_own_images


async def submit_application(
    session: AsyncSession, user_id: UUID, application: CaptainApplicationInput, now: datetime
) -> Captain:
    """Create the application, or replace a rejected one."""
    await lock_active_user(session, user_id)
    await require_own_images(session, [application.id_image_id], user_id, ImagePurpose.DOCUMENT)
    captain = await session.get(Captain, user_id, with_for_update={"key_share": True})
    if captain and captain.status is not ApprovalStatus.REJECTED:
        raise CaptainApplicationLockedError(f"status must be rejected, got {captain.status}")
    return await session.merge(Captain(id=user_id, created_at=now, **application.model_dump()))
