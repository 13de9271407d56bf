"""The online toggle."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.captains.models import Captain, CaptainLocation
from sabat.captains.service import lock_captain
from sabat.core.events import Topic, publish_event
from sabat.dispatch.errors import CaptainHasActiveJobError
from sabat.dispatch.models import JobOffer, JobOfferStatus
from sabat.dispatch.offers import close_offers
from sabat.dispatch.positions import save_position
from sabat.dispatch.schemas import CaptainPosition
from sabat.orders.models import Order


async def find_active_order(session: AsyncSession, captain_id: UUID) -> Order | None:
    return (await session.exec(select(Order).where(Order.captain_id == captain_id, col(Order.is_job_active)))).first()


async def start_shift(session: AsyncSession, captain: Captain, position: CaptainPosition, now: datetime) -> None:
    captain.is_online = True
    await session.flush()
    await save_position(session, captain.id, position, now)
    await publish_event(session, [captain.id], Topic.CAPTAIN)


async def end_shift(session: AsyncSession, captain: Captain) -> None:
    await lock_captain(session, captain.id)
    if order := await find_active_order(session, captain.id):
        raise CaptainHasActiveJobError(f"Captain {captain.id} cannot go offline during order {order.id}")
    captain.is_online = False
    await close_offers(session, JobOfferStatus.WITHDRAWN, col(JobOffer.captain_id) == captain.id)
    await session.exec(delete(CaptainLocation).where(col(CaptainLocation.captain_id) == captain.id))
    await publish_event(session, [captain.id], Topic.CAPTAIN)
