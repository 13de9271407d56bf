from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field

from sabat.core.coordinates import Point
from sabat.core.money import Money
from sabat.core.types import Schema
from sabat.dispatch.models import JobOffer
from sabat.orders.enums import OrderType
from sabat.orders.models import Order
from sabat.orders.pricing import calculate_captain_earning, calculate_captain_reimbursement
from sabat.orders.snapshots import OrderStop, OrderVendor

# 1/200 of a degree is about 500 m.
GRID_CELLS_PER_DEGREE = 200


class CaptainPosition(Point):
    heading: float | None = Field(default=None, ge=0, le=360, allow_inf_nan=False)


class StopArea(Point):
    """A stop without its address or contact."""

    district_ar: str
    district_en: str

    @classmethod
    def from_private_stop(cls, stop: OrderStop) -> Self:
        return cls(
            lat=round(stop.lat * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
            lng=round(stop.lng * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
            district_ar=stop.district_ar,
            district_en=stop.district_en,
        )


class JobSummary(Schema):
    """What a captain may know about a job before accepting it and after it ends."""

    type: OrderType
    vendor: OrderVendor | None
    pickup: StopArea | None
    dropoff: StopArea
    distance_km: float
    earning: Money
    cash_due: Money
    # What the captain pays an errand's store: the budget until a receipt is accepted.
    purchase_amount: Money

    @staticmethod
    def from_order(order: Order) -> "JobSummary":
        describe_pickup = StopArea.model_validate if order.vendor_id else StopArea.from_private_stop
        return JobSummary(
            type=order.type,
            vendor=order.vendor,
            pickup=describe_pickup(order.pickup) if order.pickup else None,
            dropoff=StopArea.from_private_stop(order.dropoff),
            distance_km=float(order.distance_km),
            earning=calculate_captain_earning(order),
            cash_due=order.cash_due,
            purchase_amount=calculate_captain_reimbursement(order),
        )


class JobOfferOut(JobSummary):
    id: UUID
    order_id: UUID
    approach_distance_km: float
    created_at: datetime
    expires_at: datetime

    @classmethod
    def from_offer(cls, offer: JobOffer, order: Order) -> Self:
        return cls(**offer.model_dump(include=set(cls.model_fields)), **dict(JobSummary.from_order(order)))


class PositionAcknowledgement(Schema):
    # False tells the phone to stop sending positions.
    is_online: bool
    offer: JobOfferOut | None
