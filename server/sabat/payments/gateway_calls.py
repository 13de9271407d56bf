"""Calls to the card gateway. Each runs between transactions, with no lock or connection held."""

from uuid import UUID

import structlog

from sabat.integrations.card_gateway import CardGateway, GatewayStatus, GatewayUnavailableError
from sabat.orders.enums import PaymentMethod
from sabat.payments.cards import record_card_result
from sabat.payments.collection import list_order_payments
from sabat.payments.errors import CardUnavailableError
from sabat.payments.models import Payment, PaymentStatus
from sabat.runtime import Runtime

logger = structlog.get_logger()

GATEWAY_RESULTS = {GatewayStatus.APPROVED: PaymentStatus.PAID, GatewayStatus.DECLINED: PaymentStatus.DECLINED}


def require_card_gateway(runtime: Runtime) -> CardGateway:
    if runtime.card_gateway is None:
        raise CardUnavailableError("No CARD_GATEWAY is configured")
    return runtime.card_gateway


async def create_checkout_url(runtime: Runtime, payment: Payment) -> str | None:
    """Return the hosted page's URL, or None after recording a timeout."""
    return_url = f"{runtime.settings.public_url}/payments/{payment.id}/return"
    try:
        return await require_card_gateway(runtime).create_checkout_session(payment.id, payment.amount, return_url)
    except GatewayUnavailableError:
        await save_card_result(runtime, payment.id, PaymentStatus.TIMED_OUT)
        return None


async def check_card_payment(runtime: Runtime, payment_id: UUID) -> None:
    """Ask the gateway for the result, and record it if there is one."""
    try:
        result = GATEWAY_RESULTS.get(await require_card_gateway(runtime).get_payment_status(payment_id))
    except (GatewayUnavailableError, CardUnavailableError):
        logger.warning("card_status_unavailable", payment_id=str(payment_id))
        result = PaymentStatus.TIMED_OUT
    if result:
        await save_card_result(runtime, payment_id, result)


async def check_order_card_payments(runtime: Runtime, order_id: UUID) -> None:
    async with runtime.database.read() as session:
        payments = await list_order_payments(session, order_id)
    for payment in payments:
        if payment.method is PaymentMethod.CARD and payment.status in (PaymentStatus.PENDING, PaymentStatus.TIMED_OUT):
            await check_card_payment(runtime, payment.id)


async def save_card_result(runtime: Runtime, payment_id: UUID, status: PaymentStatus) -> None:
    async with runtime.database.begin() as session:
        await record_card_result(session, payment_id, status, runtime.clock.now())
