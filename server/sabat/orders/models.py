"""Lock rows in this order: order, captain, user, vendor, the rows that belong to those, then the ledger."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, Sequence, SQLModel, text

from sabat.core.database import PydanticJson
from sabat.core.money import ZERO, Money
from sabat.core.types import Schema
from sabat.orders.enums import (
    ActorRole,
    DeadlineKind,
    DisputeOutcome,
    DisputeReason,
    OrderPaymentStatus,
    OrderStatus,
    OrderType,
    PaymentMethod,
    TransitionReason,
)
from sabat.orders.snapshots import OrderLine, OrderStop, OrderVendor

# The sequence cycles to keep numbers short enough to say aloud; `Order.id` is the identifier.
ORDER_NUMBER_SEQUENCE = Sequence("order_numbers")


class Transition(Schema):
    status: OrderStatus
    actor_role: ActorRole
    actor_id: UUID | None
    reason: TransitionReason | None = None
    note: str = ""
    created_at: datetime


class Order(SQLModel, table=True):
    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint("total = subtotal + delivery_fee + parcel_surcharge + service_fee - discount", name="total"),
        CheckConstraint("cash_due >= 0 AND card_due >= 0 AND cash_due + card_due <= total", name="amounts_due"),
        CheckConstraint("captain_id IS NOT NULL OR NOT is_job_active", name="active_job_has_captain"),
        Index(None, "customer_id", "created_at", "id"),
        Index(None, "vendor_id", "created_at", "id"),
        Index(None, "captain_id", "created_at", "id"),
        Index(None, "vendor_id", "closed_at", postgresql_where=text("vendor_earning IS NOT NULL")),
        Index(None, "captain_id", "closed_at", postgresql_where=text("captain_earning IS NOT NULL")),
        Index("ix_orders_active_job", "captain_id", unique=True, postgresql_where=text("is_job_active")),
        Index("ix_orders_open", "vendor_id", postgresql_where=text("closed_at IS NULL")),
        Index("ix_orders_open_by_creation", "created_at", "id", postgresql_where=text("closed_at IS NULL")),
        Index("ix_orders_deadline", "deadline_at", postgresql_where=text("deadline_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    number: int
    type: OrderType
    status: OrderStatus = OrderStatus.PLACED
    transitions: list[Transition] = Field(sa_type=PydanticJson(list[Transition]))

    customer_id: UUID = Field(foreign_key="users.id")
    vendor_id: UUID | None = Field(default=None, foreign_key="vendors.id")
    vendor: OrderVendor | None = Field(default=None, sa_type=PydanticJson(OrderVendor))
    captain_id: UUID | None = Field(default=None, foreign_key="captains.id")
    # False once the captain is free again; `captain_id` stays for the settlement and the rating.
    is_job_active: bool = False

    # None for an errand without a store location.
    pickup: OrderStop | None = Field(sa_type=PydanticJson(OrderStop))
    dropoff: OrderStop = Field(sa_type=PydanticJson(OrderStop))
    distance_km: Decimal = Field(max_digits=6, decimal_places=1)
    items: list[OrderLine] = Field(sa_type=PydanticJson(list[OrderLine]))
    note: str = ""
    prescription_image_ids: list[UUID] = Field(default_factory=list, sa_type=PydanticJson(list[UUID]))

    subtotal: Money
    delivery_fee: Money
    parcel_surcharge: Money
    service_fee: Money
    discount: Money
    points_used: int
    total: Money
    commission_rate: Decimal = Field(max_digits=5, decimal_places=4)
    # Set at delivery.
    vendor_earning: Money | None = Field(default=None, max_digits=14, decimal_places=2)
    captain_earning: Money | None = Field(default=None, max_digits=14, decimal_places=2)

    payment_method: PaymentMethod
    payment_status: OrderPaymentStatus = OrderPaymentStatus.PENDING
    # The parts of `total` that the captain collects, and that still wait for a card. The rest is in escrow.
    cash_due: Money = ZERO
    card_due: Money = ZERO
    banknote: int | None = None

    preparation_minutes: int
    # The estimate at placement.
    eta_min: int
    created_at: datetime
    scheduled_at: datetime | None = None
    first_card_failure_at: datetime | None = None
    # When the order is due to reach its vendor or the captains, and when it did.
    release_at: datetime
    released_at: datetime | None = None
    is_vendor_reminded: bool = False
    promised_ready_at: datetime | None = None
    # Jobs are offered from this time until a captain is assigned.
    dispatch_at: datetime | None = None
    assigned_at: datetime | None = None
    captain_seen_at: datetime | None = None
    receipt_pending_since: datetime | None = None
    closed_at: datetime | None = None
    deadline_kind: DeadlineKind | None = None
    deadline_at: datetime | None = None

    @property
    def first_stop(self) -> OrderStop:
        return self.pickup or self.dropoff


class Dispute(SQLModel, table=True):
    __tablename__ = "disputes"
    __table_args__ = (Index("ix_disputes_open", "order_id", unique=True, postgresql_where=text("outcome IS NULL")),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    order_id: UUID = Field(foreign_key="orders.id", index=True)
    reporter_role: ActorRole
    reason: DisputeReason
    description: str
    outcome: DisputeOutcome | None = None
    refund_amount: Money = ZERO
    resolution_note: str = ""
    created_at: datetime
    resolved_at: datetime | None = None
