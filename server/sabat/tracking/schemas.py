from datetime import datetime
from uuid import UUID

from pydantic import Field

from sabat.captains.models import Vehicle
from sabat.core.coordinates import Point
from sabat.core.money import Money
from sabat.core.pagination import PageParams
from sabat.core.types import Schema
from sabat.errands.schemas import ErrandOut
from sabat.orders.enums import (
    ActorRole,
    DisputeOutcome,
    DisputeReason,
    OrderPaymentStatus,
    OrderStatus,
    OrderType,
    PaymentMethod,
    TransitionReason,
)
from sabat.orders.pricing import Totals
from sabat.orders.snapshots import OrderLine, OrderStop, OrderVendor
from sabat.parcels.schemas import ParcelOut
from sabat.tracking.stages import OrderStage


class CustomerOrderParams(PageParams):
    is_active: bool | None = Field(default=None, description="True for open orders, false for closed ones")


class TimelineStep(Schema):
    status: OrderStatus
    reached_at: datetime | None


class CustomerOrderSummary(Schema):
    id: UUID
    number: int
    type: OrderType
    status: OrderStatus
    stage: OrderStage
    timeline: list[TimelineStep]
    vendor_id: UUID | None
    vendor: OrderVendor | None
    items: list[OrderLine]
    dropoff: OrderStop
    total: Money
    created_at: datetime
    scheduled_at: datetime | None
    closed_at: datetime | None


class OrderCaptain(Schema):
    first_name: str
    vehicle: Vehicle
    plate: str
    rating_avg: float
    rating_count: int
    phone: str | None = Field(description="Set only while the job is active")


class OrderCancellation(Schema):
    reason: TransitionReason | None
    note: str


class OrderPaymentParts(Schema):
    """The amounts paid by each method, and the refunds by destination."""

    cash: Money
    card: Money
    wallet: Money
    refunded_to_card: Money
    refunded_to_wallet: Money


class OrderDispute(Schema):
    """Has no description, because one dispute collects the texts of both the captain and the customer."""

    reporter_role: ActorRole
    reason: DisputeReason
    outcome: DisputeOutcome | None
    refund_amount: Money
    resolution_note: str
    created_at: datetime


class CustomerOrder(CustomerOrderSummary, Totals):
    pickup: OrderStop | None
    distance_km: float
    note: str
    payment_method: PaymentMethod
    payment_status: OrderPaymentStatus
    paid: OrderPaymentParts
    cash_due: Money
    card_due: Money
    banknote: int | None
    earned_points: int
    answer_deadline_at: datetime | None = Field(description="For a card payment or a receipt approval")
    is_cancellable: bool
    is_reportable: bool
    cancellation: OrderCancellation | None
    captain: OrderCaptain | None
    parcel: ParcelOut | None
    errand: ErrandOut | None
    dispute: OrderDispute | None = Field(description="The latest dispute")


class TrackedPosition(Point):
    heading: float | None
    updated_at: datetime


class OrderTracking(Schema):
    status: OrderStatus
    position: TrackedPosition | None = Field(description="Set only while the job is active")
    location_delayed_at: datetime | None = Field(description="When the position counts as delayed, if no other arrives")
    is_location_delayed: bool
    route: list[Point]
    eta_min: int | None
