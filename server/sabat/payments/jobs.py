from datetime import timedelta

import structlog
from sqlmodel import col, select, update

from sabat.integrations.card_gateway import GatewayUnavailableError
from sabat.payments.collection import FIRST_CARD_CHECK_DELAY
from sabat.payments.gateway_calls import check_card_payment
from sabat.payments.models import CardRefund, Payment
from sabat.runtime import Job, Runtime

logger = structlog.get_logger()

# After this, only a webhook can still deliver a result.
CARD_CHECK_PERIOD = timedelta(days=2)
REFUND_RETRY_DELAY = timedelta(minutes=5)


async def check_unresolved_card_payments(runtime: Runtime) -> None:
    """Recover results whose webhook was lost. The delay between checks of one payment doubles."""
    while True:
        now = runtime.clock.now()
        async with runtime.database.begin() as session:
            statement = select(Payment).where(col(Payment.next_check_at) <= now).limit(1)
            payment = (await session.exec(statement.with_for_update(skip_locked=True))).first()
            if payment is None:
                return
            age = now - payment.created_at
            payment.next_check_at = now + max(age, FIRST_CARD_CHECK_DELAY) if age < CARD_CHECK_PERIOD else None
        await check_card_payment(runtime, payment.id)


async def send_card_refunds(runtime: Runtime) -> None:
    while runtime.card_gateway:
        now = runtime.clock.now()
        async with runtime.database.begin() as session:
            statement = select(CardRefund).where(col(CardRefund.next_attempt_at) <= now).limit(1)
            refund = (await session.exec(statement.with_for_update(skip_locked=True))).first()
            if refund is None:
                return
            refund.next_attempt_at = now + REFUND_RETRY_DELAY

        try:
            await runtime.card_gateway.refund_payment(refund.payment_id, refund.id, refund.amount)
        except GatewayUnavailableError:
            logger.warning("card_refund_failed", refund_id=str(refund.id))
            continue

        async with runtime.database.begin() as session:
            await session.exec(update(CardRefund).where(col(CardRefund.id) == refund.id).values(next_attempt_at=None))


JOBS = [Job(check_unresolved_card_payments, timedelta(seconds=10)), Job(send_card_refunds, timedelta(seconds=10))]
