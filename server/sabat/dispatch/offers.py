"""A pending offer and the ways in which it closes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import col, exists, literal_column, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.captains.models import Captain
from sabat.captains.service import lock_captain
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic, publish_event
from sabat.core.types import ApprovalStatus
from sabat.dispatch.errors import JobOfferClosedError
from sabat.dispatch.models import JobOffer, JobOfferStatus
from sabat.dispatch.schemas import JobOfferOut
from sabat.orders.assignment import assign_captain
from sabat.orders.models import Order

# A literal, because a prepared statement's generic plan cannot match a parameter to the partial indexes.
IS_PENDING = col(JobOffer.status) == literal_column(f"'{JobOfferStatus.PENDING.name}'")

ActiveOrder = aliased(Order)
IS_CAPTAIN_AVAILABLE = (
    col(Captain.is_online)
    & (col(Captain.status) == ApprovalStatus.APPROVED)
    & ~exists().where(col(ActiveOrder.captain_id) == Captain.id, col(ActiveOrder.is_job_active))
)


async def is_captain_available(session: AsyncSession, captain_id: UUID) -> bool:
    statement = select(Captain.id).where(Captain.id == captain_id, IS_CAPTAIN_AVAILABLE)
    return (await session.exec(statement)).first() is not None


async def find_pending_offer(session: AsyncSession, captain_id: UUID, now: datetime) -> JobOfferOut | None:
    statement = (
        select(JobOffer, Order)
        .join(Order)
        .where(JobOffer.captain_id == captain_id, IS_PENDING, JobOffer.expires_at > now, col(Order.dispatch_at) <= now)
    )
    row = (await session.exec(statement)).first()
    return JobOfferOut.from_offer(*row) if row else None


async def get_own_offer(session: AsyncSession, offer_id: UUID, captain_id: UUID) -> JobOffer:
    offer = await session.get(JobOffer, offer_id)
    if offer is None or offer.captain_id != captain_id:
        raise NotFoundError(f"Job offer {offer_id} not found")
    return offer


async def accept_offer(session: AsyncSession, offer: JobOffer, order: Order, now: datetime) -> None:
    """The caller has locked `order`. Accepting the offer of the active job again changes nothing."""
    if order.is_job_active and order.captain_id == offer.captain_id:
        return
    await lock_captain(session, offer.captain_id)
    await session.refresh(offer, with_for_update=True)
    is_open = offer.status is JobOfferStatus.PENDING and offer.expires_at > now and order.dispatch_at is not None
    if not is_open or not await is_captain_available(session, offer.captain_id):
        raise JobOfferClosedError(f"Job offer {offer.id} is no longer open")
    offer.status = JobOfferStatus.ACCEPTED
    await assign_captain(session, order, offer.captain_id, now)


async def skip_offer(session: AsyncSession, offer: JobOffer) -> None:
    await close_offers(session, JobOfferStatus.SKIPPED, col(JobOffer.id) == offer.id)


async def close_stale_offers(session: AsyncSession, now: datetime) -> None:
    await close_offers(session, JobOfferStatus.EXPIRED, col(JobOffer.expires_at) <= now)
    is_order_waiting = exists().where(col(Order.id) == JobOffer.order_id, col(Order.dispatch_at).is_not(None))
    has_available_captain = exists().where(col(Captain.id) == JobOffer.captain_id, IS_CAPTAIN_AVAILABLE)
    await close_offers(session, JobOfferStatus.WITHDRAWN, or_(~is_order_waiting, ~has_available_captain))


async def close_offers(session: AsyncSession, status: JobOfferStatus, condition: ColumnElement[bool]) -> None:
    statement = update(JobOffer).where(IS_PENDING, condition).values(status=status).returning(col(JobOffer.captain_id))
    result = await session.exec(statement, execution_options={"synchronize_session": False})
    await publish_event(session, result.scalars().all(), Topic.CAPTAIN)
