from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from sabat.bookings.models import BookingCancellationCause, BookingKind, BookingStatus, Specialty, VisitAddress
from sabat.core.illustrations import Illustration
from sabat.core.money import Money, MoneyInput
from sabat.core.pagination import PageParams
from sabat.core.types import Instant, Latitude, Longitude, LongText, Name, Note, RequiredNote, Schema, ShortText
from sabat.vendors.hours import OpeningInterval
from sabat.vendors.intervals import MAX_INTERVAL_COUNT

SPECIALTY_KINDS = (BookingKind.CLINIC, BookingKind.CONSULTATION)

# The bounds keep date arithmetic from overflowing.
CalendarDay = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 1, 1))]


class MedicalServiceInput(Schema):
    kind: BookingKind
    specialty: Specialty | None = Field(default=None, validate_default=True)
    name_ar: Name
    name_en: ShortText = ""
    price_egp: MoneyInput
    has_home_visit: bool = False

    @field_validator("specialty")
    @classmethod
    def validate_specialty(cls, specialty: Specialty | None, info: ValidationInfo) -> Specialty | None:
        if info.data.get("kind") not in SPECIALTY_KINDS:
            return None
        if specialty is None:
            raise PydanticCustomError("missing", "specialty is required for clinic visits and consultations")
        return specialty

    @field_validator("has_home_visit")
    @classmethod
    def validate_home_visit(cls, has_home_visit: bool, info: ValidationInfo) -> bool:
        return has_home_visit and info.data.get("kind") is not BookingKind.CONSULTATION


class MedicalServiceOut(Schema):
    id: UUID
    kind: BookingKind
    specialty: Specialty | None
    name_ar: str
    name_en: str
    price_egp: Money
    has_home_visit: bool


class MedicalCenterOut(Schema):
    id: UUID
    name_ar: str
    name_en: str
    phone: str
    address_text: str
    district_ar: str
    district_en: str
    lat: float
    lng: float
    illustration: Illustration | None
    logo_image_id: UUID | None


class MedicalCenterSort(StrEnum):
    NEAREST = auto()
    SOONEST = auto()
    CHEAPEST = auto()


class MedicalCenterParams(PageParams):
    q: ShortText = ""
    kind: BookingKind | None = None
    specialty: Specialty | None = None
    has_home_visit: bool = False
    sort: MedicalCenterSort = MedicalCenterSort.NEAREST
    lat: Latitude | None = None
    lng: Longitude | None = None


class MedicalCenterSummary(MedicalCenterOut):
    """`kinds`, `min_price_egp` and `has_home_visit` describe the services that match the filters."""

    kinds: list[BookingKind]
    min_price_egp: Money
    has_home_visit: bool
    distance_km: float | None
    next_slot_at: datetime | None


class MedicalCenterDetail(MedicalCenterOut):
    services: list[MedicalServiceOut]
    is_paused: bool


class FreeSlotDay(Schema):
    day: date
    times: list[datetime]


class BookingAvailability(Schema):
    days: list[FreeSlotDay]
    is_out_of_range: bool = Field(description="Whether `address_id` is too far for a home visit")


class BookingInput(Schema):
    service_id: UUID
    expected_price_egp: MoneyInput
    slot_at: Instant
    address_id: UUID | None = Field(default=None, description="Set for a home visit")
    notes: Note = ""
    symptoms: LongText = ""
    image_id: UUID | None = None


class BookingSummary(Schema):
    id: UUID
    kind: BookingKind
    specialty: Specialty | None
    name_ar: str
    name_en: str
    price_egp: Money
    slot_at: datetime
    at_home: bool
    address: VisitAddress | None
    notes: str
    symptoms: str
    image_id: UUID | None
    status: BookingStatus
    cancellation_cause: BookingCancellationCause | None
    cancellation_reason: str


class CustomerBooking(BookingSummary):
    vendor: MedicalCenterOut
    is_upcoming: bool


class StaffBooking(BookingSummary):
    patient_name: str
    patient_phone: str | None
    can_complete: bool


class AgendaParams(PageParams):
    day: CalendarDay | None = Field(default=None, description="Omit for the bookings that wait for an action")


class AgendaDay(Schema):
    day: date
    booking_count: int
    is_blocked: bool


class AgendaOverview(Schema):
    pending_count: int
    days: list[AgendaDay]


class BookingCancellation(Schema):
    reason: RequiredNote


class SlotScheduleInput(Schema):
    hours: list[OpeningInterval] = Field(max_length=MAX_INTERVAL_COUNT)
    slot_minutes: int = Field(ge=10, le=240)
    capacity: int = Field(ge=1, le=50)


class SlotScheduleOut(SlotScheduleInput):
    free_slot_count: int
    excess_booking_count: int = Field(description="Upcoming bookings that were kept although they no longer fit")


class DayBlockInput(Schema):
    expected_booking_count: int = Field(ge=0, description="The number of bookings that the caller agrees to cancel")
