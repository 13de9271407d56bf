"""Rows are locked in this order: `slot_schedules`, `bookings`, then `slots` by `starts_at`."""

from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, text

from sabat.core.database import PydanticJson
from sabat.core.money import Money
from sabat.core.types import Schema
from sabat.vendors.hours import OpeningInterval


class BookingKind(StrEnum):
    CLINIC = auto()
    LAB = auto()
    RADIOLOGY = auto()
    CONSULTATION = auto()


class Specialty(StrEnum):
    INTERNAL_MEDICINE = auto()
    PEDIATRICS = auto()
    GYNECOLOGY = auto()
    DERMATOLOGY = auto()
    DENTISTRY = auto()
    ORTHOPEDICS = auto()
    CARDIOLOGY = auto()
    ENT = auto()
    OPHTHALMOLOGY = auto()
    NEUROLOGY = auto()
    PSYCHIATRY = auto()
    NUTRITION = auto()
    PHYSIOTHERAPY = auto()


class BookingStatus(StrEnum):
    REQUESTED = auto()
    CONFIRMED = auto()
    DONE = auto()
    CANCELLED = auto()


ACTIVE_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED)


class BookingCancellationCause(StrEnum):
    CUSTOMER = auto()
    VENDOR = auto()
    UNCONFIRMED = auto()


class MedicalService(SQLModel, table=True):
    __tablename__ = "medical_services"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    vendor_id: UUID = Field(foreign_key="vendors.id", index=True)
    kind: BookingKind
    specialty: Specialty | None
    name_ar: str
    name_en: str
    search_text: str
    price_egp: Money
    has_home_visit: bool


class SlotSchedule(SQLModel, table=True):
    """The weekly pattern that a vendor's slots are generated from."""

    __tablename__ = "slot_schedules"

    vendor_id: UUID = Field(foreign_key="vendors.id", primary_key=True)
    hours: list[OpeningInterval] = Field(default_factory=list, sa_type=PydanticJson(list[OpeningInterval]))
    slot_minutes: int = 30
    capacity: int = 1
    blocked_days: list[date] = Field(default_factory=list, sa_type=PydanticJson(list[date]))
    generated_on: date


class Slot(SQLModel, table=True):
    __tablename__ = "slots"
    __table_args__ = (CheckConstraint("booked_count BETWEEN 0 AND capacity + excess_count", name="within_capacity"),)

    vendor_id: UUID = Field(foreign_key="vendors.id", primary_key=True)
    starts_at: datetime = Field(primary_key=True)
    capacity: int
    booked_count: int = 0
    # The bookings that were kept when a new schedule reduced `capacity` below `booked_count`.
    excess_count: int = 0


class VisitAddress(Schema):
    lat: float
    lng: float
    text: str
    district_ar: str
    district_en: str
    building: str
    floor: str
    apt: str
    notes: str
    recipient_name: str
    recipient_phone: str | None


class Booking(SQLModel, table=True):
    """The service and address are copies, so later edits do not change a booking."""

    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "vendor_id", "slot_at"),
        Index("ix_bookings_active", "slot_at", postgresql_where=text("status IN ('REQUESTED', 'CONFIRMED')")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    customer_id: UUID = Field(foreign_key="users.id", index=True)
    vendor_id: UUID = Field(foreign_key="vendors.id")
    kind: BookingKind
    specialty: Specialty | None
    name_ar: str
    name_en: str
    price_egp: Money
    slot_at: datetime
    at_home: bool
    address: VisitAddress | None = Field(sa_type=PydanticJson(VisitAddress))
    notes: str
    symptoms: str
    image_id: UUID | None = Field(foreign_key="images.id", index=True)
    status: BookingStatus = BookingStatus.REQUESTED
    cancellation_cause: BookingCancellationCause | None = None
    cancellation_reason: str = ""
    is_reminder_sent: bool = False
    created_at: datetime
