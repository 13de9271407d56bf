from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from sabat.accounts.dependencies import CurrentUser
from sabat.core.events import Topic
from sabat.core.pagination import Page
from sabat.media.models import ImageSize
from sabat.media.responses import IMAGE_ROUTE_OPTIONS, create_image_response
from sabat.runtime import AppRuntime, Now, Session
from sabat.tracking import details, progress, summaries
from sabat.tracking.schemas import CustomerOrder, CustomerOrderParams, CustomerOrderSummary, OrderTracking

router = APIRouter(prefix="/orders")


@router.get("", tags=[Topic.ORDERS])
async def list_orders(
    params: Annotated[CustomerOrderParams, Query()], user: CurrentUser, session: Session
) -> Page[CustomerOrderSummary]:
    """List the customer's orders, newest first."""
    return await summaries.list_orders(session, user.id, params)


@router.get("/{order_id}", tags=[Topic.ORDERS])
async def get_order(order_id: UUID, user: CurrentUser, session: Session, now: Now) -> CustomerOrder:
    return await details.get_order(session, user.id, order_id, now)


@router.get("/{order_id}/track", tags=[Topic.TRACKING])
async def track_order(
    order_id: UUID, user: CurrentUser, session: Session, runtime: AppRuntime, now: Now
) -> OrderTracking:
    return await progress.track_order(session, user.id, order_id, runtime.road_router, now)


@router.get("/{order_id}/receipt/{image_id}", tags=[Topic.MEDIA], **IMAGE_ROUTE_OPTIONS)
async def get_order_receipt_image(
    order_id: UUID,
    image_id: UUID,
    user: CurrentUser,
    session: Session,
    runtime: AppRuntime,
    size: ImageSize = ImageSize.FULL,
) -> FileResponse:
    await details.require_receipt_image(session, user.id, order_id, image_id)
    return create_image_response(runtime.settings, image_id, size, is_public=False)
