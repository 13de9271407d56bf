from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, status

from sabat.captains.dependencies import CurrentCaptain
from sabat.errands import receipts
from sabat.errands.schemas import ReceiptSubmission
from sabat.fulfillment import captain_steps, disputes
from sabat.fulfillment.deadlines import lock_current_order
from sabat.fulfillment.schemas import JobStep, ProblemReport
from sabat.media.models import ImagePurpose
from sabat.media.service import require_own_images
from sabat.orders.assignment import unassign_captain
from sabat.orders.enums import ActorRole, OrderType
from sabat.orders.errors import InvalidTransitionError
from sabat.orders.models import Order
from sabat.orders.transitions import Actor
from sabat.runtime import Now, Session

router = APIRouter(prefix="/captain/jobs/{order_id}")


async def lock_job(order_id: UUID, captain: CurrentCaptain, session: Session, now: Now) -> Order:
    return await lock_current_order(session, order_id, now, Order.captain_id == captain.id)


JobOrder = Annotated[Order, Depends(lock_job)]


@router.post("/status", status_code=status.HTTP_204_NO_CONTENT)
async def advance_job(body: JobStep, order: JobOrder, captain: CurrentCaptain, session: Session, now: Now) -> None:
    await captain_steps.advance_job(session, order, body.status, Actor(ActorRole.CAPTAIN, captain.id), now)


@router.post("/release", status_code=status.HTTP_204_NO_CONTENT)
async def release_job(order: JobOrder, captain: CurrentCaptain, session: Session, now: Now) -> None:
    actor = Actor(ActorRole.CAPTAIN, captain.id)
    captain_steps.require_active_job(order, actor)
    await unassign_captain(session, order, actor, now)


@router.post("/problem", status_code=status.HTTP_204_NO_CONTENT)
async def report_job_problem(
    body: ProblemReport, order: JobOrder, captain: CurrentCaptain, session: Session, now: Now
) -> None:
    actor = Actor(ActorRole.CAPTAIN, captain.id)
    await disputes.report_problem(session, order, actor, body.reason, body.description, now)


@router.put("/receipt", status_code=status.HTTP_204_NO_CONTENT)
async def submit_receipt(
    body: ReceiptSubmission, order: JobOrder, captain: CurrentCaptain, session: Session, now: Now
) -> None:
    actor = Actor(ActorRole.CAPTAIN, captain.id)
    captain_steps.require_active_job(order, actor)
    if order.type is not OrderType.ERRAND:
        raise InvalidTransitionError(f"A {order.type} order takes no receipt")
    await require_own_images(session, [body.image_id], captain.id, ImagePurpose.RECEIPT)
    await receipts.submit_receipt(session, order, body, actor, now)
