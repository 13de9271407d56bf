from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field

from sabat.core.coordinates import Point
from sabat.core.money import Money, round_money
from sabat.core.numbers import TypedNumber
from sabat.core.types import RequiredLongText, Schema, ShortText
from sabat.errands.models import ReceiptStatus

MAX_BUDGET = 2000
MAX_RECEIPT_AMOUNT = 20_000
SPENDING_LIMIT_FACTOR = Decimal("1.2")


def calculate_spending_limit(budget: Decimal) -> Decimal:
    return round_money(budget * SPENDING_LIMIT_FACTOR)


class ErrandContent(Schema):
    type: Literal["errand"]
    address_id: UUID
    request_text: RequiredLongText
    store_text: ShortText = ""
    store_location: Point | None = None
    budget_egp: Annotated[Money, Field(gt=0, le=MAX_BUDGET), TypedNumber]


class ReceiptSubmission(Schema):
    image_id: UUID
    amount: Annotated[Money, Field(gt=0, le=MAX_RECEIPT_AMOUNT), TypedNumber]


class ReceiptDecision(ReceiptSubmission):
    """Repeats the receipt that the customer saw, because the captain can replace it."""

    is_approved: bool


class ErrandOut(Schema):
    request_text: str
    store_text: str
    budget_egp: Money
    receipt_image_id: UUID | None
    actual_cost_egp: Money | None
    receipt_status: ReceiptStatus | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def spending_limit(self) -> Money:
        return calculate_spending_limit(self.budget_egp)
