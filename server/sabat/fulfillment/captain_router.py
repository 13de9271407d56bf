from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, status
from fastapi.responses import FileResponse

from sabat.captains.dependencies import CurrentCaptain
from sabat.core.events import Topic
from sabat.core.pagination import Page, PageQuery
from sabat.dispatch import offers
from sabat.errands import receipts
from sabat.errands.schemas import ReceiptSubmission
from sabat.fulfillment import captain_history, captain_steps, disputes
from sabat.fulfillment.captain_schemas import CaptainState, PastJob
from sabat.fulfillment.captain_state import build_captain_state
from sabat.fulfillment.deadlines import lock_current_order
from sabat.fulfillment.schemas import JobStep, ProblemReport
from sabat.media.models import ImagePurpose, ImageSize
from sabat.media.responses import IMAGE_ROUTE_OPTIONS, create_image_response
from sabat.media.service import require_own_images
from sabat.orders.assignment import unassign_captain
from sabat.orders.enums import ActorRole, OrderType
from sabat.orders.errors import InvalidTransitionError
from sabat.orders.models import Order
from sabat.orders.transitions import Actor
from sabat.runtime import AppRuntime, Now, Session

router = APIRouter(prefix="/captain", tags=[Topic.CAPTAIN])


async def lock_job(order_id: UUID, captain: CurrentCaptain, session: Session, now: Now) -> Order:
    return await lock_current_order(session, order_id, now, Order.captain_id == captain.id)


JobOrder = Annotated[Order, Depends(lock_job)]


@router.get("/state")
async def get_captain_state(captain: CurrentCaptain, session: Session, runtime: AppRuntime, now: Now) -> CaptainState:
    return await build_captain_state(session, captain, runtime.road_router, now)


@router.post("/offers/{offer_id}/accept")
async def accept_job_offer(
    offer_id: UUID, captain: CurrentCaptain, session: Session, runtime: AppRuntime, now: Now
) -> CaptainState:
    offer = await offers.get_own_offer(session, offer_id, captain.id)
    await offers.accept_offer(session, offer, await lock_current_order(session, offer.order_id, now), now)
    return await build_captain_state(session, captain, runtime.road_router, now)


@router.get("/jobs")
async def list_past_jobs(params: PageQuery, captain: CurrentCaptain, session: Session) -> Page[PastJob]:
    return await captain_history.list_past_jobs(session, captain.id, params)


@router.get("/jobs/{order_id}/receipt", **IMAGE_ROUTE_OPTIONS)
async def get_job_receipt_image(
    order_id: UUID, captain: CurrentCaptain, session: Session, runtime: AppRuntime, size: ImageSize = ImageSize.FULL
) -> FileResponse:
    image_id = await captain_history.get_receipt_image_id(session, order_id, captain.id)
    return create_image_response(runtime.settings, image_id, size, is_public=False)


@router.post("/jobs/{order_id}/status", status_code=status.HTTP_204_NO_CONTENT)
async def advance_job(body: JobStep, order: JobOrder, captain: CurrentCaptain, session: Session, now: Now) -> None:
    await captain_steps.advance_job(session, order, body.status, Actor(ActorRole.CAPTAIN, captain.id), now)


@router.post("/jobs/{order_id}/release", status_code=status.HTTP_204_NO_CONTENT)
async def release_job(order: JobOrder, captain: CurrentCaptain, session: Session, now: Now) -> None:
    actor = Actor(ActorRole.CAPTAIN, captain.id)
    captain_steps.require_active_job(order, actor)
    await unassign_captain(session, order, actor, now)


@router.post("/jobs/{order_id}/problem", status_code=status.HTTP_204_NO_CONTENT)
async def report_job_problem(
    body: ProblemReport, order: JobOrder, captain: CurrentCaptain, session: Session, now: Now
) -> None:
    actor = Actor(ActorRole.CAPTAIN, captain.id)
    await disputes.report_problem(session, order, actor, body.reason, body.description, now)


@router.put("/jobs/{order_id}/receipt", status_code=status.HTTP_204_NO_CONTENT)
async def submit_receipt(
    body: ReceiptSubmission, order: JobOrder, captain: CurrentCaptain, session: Session, now: Now
) -> None:
    actor = Actor(ActorRole.CAPTAIN, captain.id)
    captain_steps.require_active_job(order, actor)
    if order.type is not OrderType.ERRAND:
        raise InvalidTransitionError(f"A {order.type} order takes no receipt")
    await require_own_images(session, [body.image_id], captain.id, ImagePurpose.RECEIPT)
    await receipts.submit_receipt(session, order, body, actor, now)
