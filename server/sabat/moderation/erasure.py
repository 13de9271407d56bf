from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.moderation.models import Block, ContentReport


async def erase_personal_data(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Delete the user's reports, and the blocks by and of the user."""
    await session.exec(delete(ContentReport).where(col(ContentReport.reporter_id) == user_id))
    await session.exec(delete(Block).where(or_(Block.blocker_id == user_id, Block.blocked_id == user_id)))
