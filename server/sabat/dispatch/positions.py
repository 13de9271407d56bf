"""Every online captain sends a position each 10 s, so the statements are built once."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, exists
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sabat.accounts.models import Login
from sabat.captains.errors import CaptainNotApprovedError
from sabat.captains.models import Captain, CaptainLocation
from sabat.core.errors import UnauthorizedError
from sabat.core.events import Topic, publish_event
from sabat.core.types import ApprovalStatus
from sabat.dispatch.models import JobOffer
from sabat.dispatch.offers import IS_PENDING, find_pending_offer
from sabat.dispatch.schemas import CaptainPosition, PositionAcknowledgement
from sabat.orders.models import Order

SELECT_SENDER: Select[*tuple[Any, ...]] = (
    Select(
        col(Login.user_id),
        col(Captain.status),
        col(Captain.is_online),
        col(Order.id),
        col(Order.customer_id),
        exists().where(col(JobOffer.captain_id) == Captain.id, IS_PENDING),
    )
    .outerjoin(Captain, col(Captain.id) == Login.user_id)
    .outerjoin(Order, (col(Order.captain_id) == Captain.id) & col(Order.is_job_active))
    .where(col(Login.id) == bindparam("login_id"))
)

INSERT_LOCATION = insert(CaptainLocation)
UPSERT_LOCATION = INSERT_LOCATION.on_conflict_do_update(
    index_elements=["captain_id"],
    set_={name: INSERT_LOCATION.excluded[name] for name in ("lat", "lng", "heading", "updated_at")},
)


async def save_position(session: AsyncSession, captain_id: UUID, position: CaptainPosition, now: datetime) -> None:
    connection = await session.connection()
    await connection.execute(UPSERT_LOCATION, {"captain_id": captain_id, "updated_at": now, **position.model_dump()})


async def announce_position(session: AsyncSession, order_id: UUID, customer_id: UUID) -> None:
    await publish_event(session, [customer_id], Topic.TRACKING, record_id=order_id)


async def receive_position(
    session: AsyncSession, login_id: UUID, position: CaptainPosition, now: datetime
) -> PositionAcknowledgement:
    """One query authorizes the sender and finds their job and offer."""
    sender = (await session.exec(SELECT_SENDER, params={"login_id": login_id})).first()
    if sender is None:
        raise UnauthorizedError("The login has been revoked")
    captain_id, status, is_online, order_id, customer_id, has_offer = sender
    if status is not ApprovalStatus.APPROVED:
        raise CaptainNotApprovedError(f"User {captain_id} is not an approved captain")

    if not is_online and order_id is None:
        return PositionAcknowledgement(is_online=False, offer=None)
    await save_position(session, captain_id, position, now)
    if order_id:
        await announce_position(session, order_id, customer_id)
    offer = await find_pending_offer(session, captain_id, now) if has_offer else None
    return PositionAcknowledgement(is_online=True, offer=offer)
