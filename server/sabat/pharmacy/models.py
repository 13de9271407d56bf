"""A request's row lock also guards its invitations and offers. Take it after the customer's lock."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, text

from sabat.catalog.models import SaleUnit
from sabat.core.database import PydanticJson
from sabat.core.illustrations import Illustration
from sabat.core.money import Money
from sabat.core.types import Schema
from sabat.orders.snapshots import OrderStop


class PrescriptionRequestStatus(StrEnum):
    OPEN = auto()
    # Never stored: an open request reads as offered while it has a pending offer.
    OFFERED = auto()
    ACCEPTED = auto()
    EXPIRED = auto()
    CANCELLED = auto()


class PrescriptionOfferStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    # By the customer.
    DECLINED = auto()
    # By the pharmacy, which includes replacing it.
    WITHDRAWN = auto()
    EXPIRED = auto()


class LineAvailability(StrEnum):
    AVAILABLE = auto()
    ALTERNATIVE = auto()
    UNAVAILABLE = auto()


class PrescriptionOfferLine(Schema):
    """An unavailable line has a `unit_price` of zero. `alternative_to` names what an alternative replaces."""

    availability: LineAvailability
    product_id: UUID | None
    name_ar: str
    name_en: str
    alternative_to: str
    sale_unit: SaleUnit
    quantity: int
    unit_price: Money
    illustration: Illustration | None = None
    image_id: UUID | None = None
    requires_prescription: bool = False


class PrescriptionRequest(SQLModel, table=True):
    __tablename__ = "prescription_requests"
    __table_args__ = (
        CheckConstraint("(status = 'ACCEPTED') = (order_id IS NOT NULL)", name="accepted_has_order"),
        Index(None, "customer_id", "created_at", "id"),
        Index("ix_prescription_requests_open", "expires_at", postgresql_where=text("status = 'OPEN'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    customer_id: UUID = Field(foreign_key="users.id")
    status: PrescriptionRequestStatus = PrescriptionRequestStatus.OPEN
    image_ids: list[UUID] = Field(sa_type=PydanticJson(list[UUID]))
    medicine_names: str
    # GTIN-14.
    barcode: str | None
    note: str
    # A copy of the address. None once the account is deleted.
    dropoff: OrderStop | None = Field(sa_type=PydanticJson(OrderStop))
    order_id: UUID | None = Field(default=None, foreign_key="orders.id", unique=True)
    created_at: datetime
    expires_at: datetime

    def is_open(self, now: datetime) -> bool:
        return self.status is PrescriptionRequestStatus.OPEN and now < self.expires_at


class PrescriptionInvitation(SQLModel, table=True):
    __tablename__ = "prescription_invitations"

    request_id: UUID = Field(foreign_key="prescription_requests.id", primary_key=True)
    pharmacy_id: UUID = Field(foreign_key="vendors.id", primary_key=True, index=True)
    # By road.
    distance_km: Decimal = Field(max_digits=6, decimal_places=1)
    is_declined: bool = False


class PrescriptionOffer(SQLModel, table=True):
    """Only `status` and `is_current` change. A replacement is a new row, so an id always means the same prices."""

    __tablename__ = "prescription_offers"
    __table_args__ = (
        CheckConstraint("total > 0", name="total_positive"),
        CheckConstraint("is_current OR status <> 'PENDING'", name="pending_is_current"),
        Index(
            "ix_prescription_offers_current",
            "request_id",
            "pharmacy_id",
            unique=True,
            postgresql_where=text("is_current"),
        ),
        Index(
            "ix_prescription_offers_accepted", "request_id", unique=True, postgresql_where=text("status = 'ACCEPTED'")
        ),
        Index("ix_prescription_offers_pending", "valid_until", postgresql_where=text("status = 'PENDING'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    request_id: UUID = Field(foreign_key="prescription_requests.id", index=True)
    pharmacy_id: UUID = Field(foreign_key="vendors.id")
    status: PrescriptionOfferStatus = PrescriptionOfferStatus.PENDING
    # False once the pharmacy has sent a newer offer.
    is_current: bool = True
    lines: list[PrescriptionOfferLine] = Field(sa_type=PydanticJson(list[PrescriptionOfferLine]))
    total: Money
    note: str
    created_at: datetime
    # At most the request's `expires_at`.
    valid_until: datetime

    def get_status(self, now: datetime) -> PrescriptionOfferStatus:
        is_overdue = self.status is PrescriptionOfferStatus.PENDING and self.valid_until <= now
        return PrescriptionOfferStatus.EXPIRED if is_overdue else self.status

    def is_pending(self, now: datetime) -> bool:
        return self.get_status(now) is PrescriptionOfferStatus.PENDING


class ChronicMedicine(SQLModel, table=True):
    __tablename__ = "chronic_medicines"
    __table_args__ = (CheckConstraint("interval_days > 0", name="interval_positive"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    # No foreign key, because a vendor can delete the product.
    product_id: UUID | None
    name: str
    interval_days: int
    last_ordered: date
    # When the inbox reminder is due. None once it is sent.
    reminder_due_at: datetime | None = Field(default=None, index=True)
    created_at: datetime
