from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.captains.models import Captain
from sabat.core.errors import NotFoundError


async def lock_captain(session: AsyncSession, captain_id: UUID) -> Captain:
    captain = await session.get(Captain, captain_id, with_for_update={"key_share": True}, populate_existing=True)
    if captain is None:
        raise NotFoundError(f"Captain {captain_id} not found")
    return captain
