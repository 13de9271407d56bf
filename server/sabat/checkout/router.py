from fastapi import APIRouter, status

from sabat.accounts.dependencies import CurrentUser
from sabat.checkout import scheduling, service
from sabat.checkout.contents import build_draft
from sabat.checkout.schemas import OrderRequest, PlacedOrder, Quote, QuoteRequest, ScheduleTimes
from sabat.core.events import Topic
from sabat.core.idempotency import IdempotencyKey, claim_idempotency_key
from sabat.orders.enums import PaymentMethod
from sabat.orders.models import Order
from sabat.parcels.router import router as parcels_router
from sabat.payments.gateway_calls import require_card_gateway
from sabat.runtime import AppRuntime, Now, Session

router = APIRouter(tags=[Topic.CHECKOUT])
router.include_router(parcels_router)


@router.post("/checkout/quote")
async def calculate_quote(
    body: QuoteRequest, user: CurrentUser, session: Session, runtime: AppRuntime, now: Now
) -> Quote:
    draft = await build_draft(session, body.content, user, runtime.road_router, now)
    return service.build_quote(draft, user, body.points, now)


@router.post("/checkout/schedule-times")
async def list_schedule_times(
    body: QuoteRequest, user: CurrentUser, session: Session, runtime: AppRuntime, now: Now
) -> ScheduleTimes:
    draft = await build_draft(session, body.content, user, runtime.road_router, now)
    return ScheduleTimes(items=scheduling.list_schedule_times(draft, now))


@router.post("/orders", status_code=status.HTTP_201_CREATED)
async def place_order(
    body: OrderRequest, key: IdempotencyKey, user: CurrentUser, session: Session, runtime: AppRuntime, now: Now
) -> PlacedOrder:
    if PaymentMethod.CARD in (body.payment_method, body.shortfall_method):
        require_card_gateway(runtime)
    claim = await claim_idempotency_key(session, user.id, key, body, now)
    if claim.is_replay:
        return PlacedOrder.model_validate(await session.get_one(Order, claim.resource_id))
    order = await service.place_order(session, claim.resource_id, body, user.id, runtime.road_router, now)
    return PlacedOrder.model_validate(order)
