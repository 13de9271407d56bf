from typing import Literal

from pydantic import Field

from sabat.core.types import Note, RequiredNote, Schema
from sabat.orders.enums import DisputeReason, OrderStatus
from sabat.vendors.staff_schemas import MAX_PREPARATION_MINUTES


class CustomerCancellation(Schema):
    # Takes the card part as wallet credit.
    refund_to_wallet: bool = False


class VendorCancellation(Schema):
    reason: RequiredNote


class OrderAcceptance(Schema):
    preparation_minutes: int = Field(ge=1, le=MAX_PREPARATION_MINUTES)


class LineReduction(Schema):
    quantity: int = Field(ge=0)


class JobStep(Schema):
    status: Literal[OrderStatus.PREPARING, OrderStatus.READY, OrderStatus.PICKED_UP, OrderStatus.DELIVERED]


class ProblemReport(Schema):
    reason: Literal[
        DisputeReason.NOBODY_AT_DOOR,
        DisputeReason.GOODS_REFUSED,
        DisputeReason.MISSING_ITEMS,
        DisputeReason.DAMAGED_ITEMS,
        DisputeReason.NOT_DELIVERED,
        DisputeReason.OTHER,
    ]
    description: Note = ""
