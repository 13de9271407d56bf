from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Request, status
from fastapi.responses import RedirectResponse

from sabat.accounts.dependencies import CurrentUser
from sabat.core.errors import InvalidInputError, UnauthorizedError
from sabat.core.events import Topic
from sabat.core.idempotency import IdempotencyKey, claim_idempotency_key
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.integrations.card_gateway import InvalidWebhookError
from sabat.orders.models import Order
from sabat.orders.service import lock_order
from sabat.payments import cards, gateway_calls
from sabat.payments.collection import create_card_payment
from sabat.payments.errors import PaymentClosedError
from sabat.payments.models import PaymentStatus
from sabat.payments.schemas import CardPaymentOut, CheckoutSession, TopUpRequest
from sabat.runtime import AppRuntime, Now, Session

APP_SCHEME = "sabat"
TOP_UP_LIMIT = RateLimit("top_up", 60, timedelta(hours=1))
GATEWAY_CALL_LIMIT = RateLimit("gateway_call", 30, timedelta(minutes=1))

router = APIRouter(tags=[Topic.PAYMENTS])


@router.post("/wallet/top-ups", status_code=status.HTTP_201_CREATED)
async def create_top_up(
    body: TopUpRequest, key: IdempotencyKey, user: CurrentUser, session: Session, runtime: AppRuntime, now: Now
) -> CardPaymentOut:
    gateway_calls.require_card_gateway(runtime)
    claim = await claim_idempotency_key(session, user.id, key, body, now)
    if claim.is_replay:
        return await cards.describe_card_payment(session, await cards.get_card_payment(session, claim.resource_id))
    await consume_rate_limit(session, TOP_UP_LIMIT, user.id, now)
    payment = create_card_payment(user.id, body.amount, now, order_id=None)
    payment.id = claim.resource_id
    session.add(payment)
    return await cards.describe_card_payment(session, payment)


@router.post("/orders/{order_id}/card-payment")
async def start_card_payment(order_id: UUID, user: CurrentUser, session: Session, now: Now) -> CardPaymentOut:
    """Return the order's pending card attempt, or start a new one after a failure."""
    order = await lock_order(session, order_id, Order.customer_id == user.id)
    return await cards.describe_card_payment(session, await cards.start_card_attempt(session, order, now))


@router.post("/orders/{order_id}/cash-payment", status_code=status.HTTP_204_NO_CONTENT)
async def switch_to_cash(order_id: UUID, user: CurrentUser, session: Session, now: Now) -> None:
    order = await lock_order(session, order_id, Order.customer_id == user.id)
    await cards.switch_to_cash(session, order, now)


@router.get("/payments/{payment_id}")
async def get_card_payment(payment_id: UUID, user: CurrentUser, session: Session) -> CardPaymentOut:
    return await cards.describe_card_payment(session, await cards.get_card_payment(session, payment_id, user.id))


@router.post("/payments/{payment_id}/checkout-session")
async def create_checkout_session(
    payment_id: UUID, user: CurrentUser, session: Session, runtime: AppRuntime, now: Now
) -> CheckoutSession:
    payment = await cards.get_card_payment(session, payment_id, user.id)
    if payment.status is not PaymentStatus.PENDING:
        raise PaymentClosedError(f"Payment {payment_id} has status {payment.status}")
    if payment.order_id:
        cards.require_card_due(await session.get_one(Order, payment.order_id), now)
    await consume_rate_limit(session, GATEWAY_CALL_LIMIT, user.id, now)
    # Release the connection before the gateway call.
    await session.commit()
    return CheckoutSession(url=await gateway_calls.create_checkout_url(runtime, payment))


@router.post("/payments/{payment_id}/check")
async def check_card_payment(
    payment_id: UUID, user: CurrentUser, session: Session, runtime: AppRuntime, now: Now
) -> CardPaymentOut:
    """Ask the gateway for the result, when the customer returns from its page before the webhook has arrived."""
    payment = await cards.get_card_payment(session, payment_id, user.id)
    await consume_rate_limit(session, GATEWAY_CALL_LIMIT, user.id, now)
    # Release the connection before the gateway call.
    await session.commit()
    await gateway_calls.check_card_payment(runtime, payment_id)
    await session.refresh(payment)
    return await cards.describe_card_payment(session, payment)


@router.get("/payments/{payment_id}/return", include_in_schema=False)
async def return_to_app(payment_id: UUID) -> RedirectResponse:
    """Gateways redirect only to web addresses."""
    return RedirectResponse(f"{APP_SCHEME}://payments/{payment_id}")


@router.post("/payments/webhook", status_code=status.HTTP_204_NO_CONTENT, include_in_schema=False)
async def receive_gateway_event(request: Request, session: Session, runtime: AppRuntime, now: Now) -> None:
    gateway = gateway_calls.require_card_gateway(runtime)
    try:
        event = gateway.parse_webhook_event(await request.body(), request.headers, request.query_params)
    except InvalidWebhookError as error:
        raise UnauthorizedError(str(error)) from error
    payment = await cards.get_card_payment(session, event.payment_id)
    if event.amount != payment.amount:
        raise InvalidInputError(f"amount must be {payment.amount}, got {event.amount}")
    if result := gateway_calls.GATEWAY_RESULTS.get(event.status):
        await cards.record_card_result(session, payment.id, result, now)
