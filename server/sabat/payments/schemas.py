from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sabat.core.money import Money
from sabat.core.numbers import TypedNumber
from sabat.core.types import Schema
from sabat.payments.models import PaymentStatus

MIN_TOP_UP = 10
MAX_TOP_UP = 10_000


class TopUpRequest(Schema):
    amount: Annotated[Money, Field(ge=MIN_TOP_UP, le=MAX_TOP_UP), TypedNumber]


class CardPaymentOut(Schema):
    id: UUID
    order_id: UUID | None
    status: PaymentStatus
    amount: Money
    # Until when the order waits for a card; None for a top-up, and once no card payment is due.
    order_deadline_at: datetime | None = None


class CheckoutSession(Schema):
    """`url` is None when the gateway did not answer; the payment has then timed out."""

    url: str | None
