"""No schema here has an order's lines, because they can name medicines."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sabat.core.coordinates import Point
from sabat.core.money import Money
from sabat.core.types import Schema
from sabat.dispatch.schemas import JobOfferOut, JobSummary
from sabat.errands.schemas import ErrandOut
from sabat.orders.enums import DisputeOutcome, DisputeReason, OrderStatus, OrderType
from sabat.orders.snapshots import OrderStop, OrderVendor
from sabat.parcels.schemas import ParcelOut


class ActiveJob(Schema):
    id: UUID
    number: int
    type: OrderType
    status: OrderStatus
    vendor: OrderVendor | None
    pickup: OrderStop | None
    dropoff: OrderStop
    promised_ready_at: datetime | None
    item_count: int
    # Empty for a vendor's order, whose note is addressed to the vendor.
    note: str
    earning: Money
    cash_due: Money
    cash_stop: Literal["pickup", "dropoff"]
    banknote: int | None
    # Before pickup or purchase the captain can release the job; afterwards they can report a problem.
    is_releasable: bool
    parcel: ParcelOut | None
    errand: ErrandOut | None


class CaptainState(Schema):
    is_online: bool
    position: Point | None
    offer: JobOfferOut | None
    job: ActiveJob | None
    # From `position` through the remaining stops of the job or the offer.
    route: list[Point]
    cash_limit: Money
    is_over_cash_limit: bool
    rating_avg: float
    rating_count: int


class JobDispute(Schema):
    reason: DisputeReason
    outcome: DisputeOutcome | None


class PastJob(JobSummary):
    id: UUID
    number: int
    status: OrderStatus
    created_at: datetime
    receipt_amount: Money | None
    dispute: JobDispute | None
