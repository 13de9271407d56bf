from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticKnownError

from sabat.catalog.barcodes import Barcode
from sabat.catalog.models import SaleUnit
from sabat.catalog.schemas import ProductOut
from sabat.core.money import Money, MoneyInput
from sabat.core.numbers import TypedNumber
from sabat.core.pagination import PageParams
from sabat.core.types import Name, Note, Schema, ShortText
from sabat.orders.limits import MAX_PRESCRIPTION_PAGE_COUNT, MAX_QUANTITY
from sabat.orders.snapshots import OrderVendor
from sabat.pharmacy.models import (
    LineAvailability,
    PrescriptionOfferLine,
    PrescriptionOfferStatus,
    PrescriptionRequestStatus,
)

MAX_OFFER_LINE_COUNT = 30
MAX_INTERVAL_DAYS = 365


class PrescriptionRequestInput(Schema):
    address_id: UUID
    vendor_id: UUID | None = Field(default=None, description="The pharmacy that the customer started from")
    image_ids: list[UUID] = Field(default=[], max_length=MAX_PRESCRIPTION_PAGE_COUNT)
    barcode: Barcode | None = None
    medicine_names: Note = Field(default="", validate_default=True)
    note: Note = ""

    @field_validator("medicine_names")
    @classmethod
    def require_subject(cls, medicine_names: str, info: ValidationInfo) -> str:
        """Require names when there is no photo and no barcode. An invalid barcode has its own error."""
        if not (medicine_names or info.data.get("image_ids") or info.data.get("barcode", True)):
            raise PydanticKnownError("missing")
        return medicine_names


class PrescriptionContent(Schema):
    type: Literal["prescription"]
    offer_id: UUID


class PrescriptionOfferLineInput(Schema):
    availability: LineAvailability = LineAvailability.AVAILABLE
    product_id: UUID | None = Field(default=None, description="A product of the pharmacy, whose names replace `name`")
    name: Name
    alternative_to: ShortText = Field(default="", validate_default=True)
    sale_unit: SaleUnit = SaleUnit.BOX
    quantity: int = Field(default=1, ge=1, le=MAX_QUANTITY)
    unit_price: MoneyInput | None = Field(default=None, validate_default=True)

    @field_validator("alternative_to")
    @classmethod
    def require_replaced_name(cls, alternative_to: str, info: ValidationInfo) -> str:
        if info.data.get("availability") is not LineAvailability.ALTERNATIVE:
            return ""
        if not alternative_to:
            raise PydanticKnownError("missing")
        return alternative_to

    @field_validator("unit_price")
    @classmethod
    def require_price(cls, unit_price: Money | None, info: ValidationInfo) -> Money | None:
        if info.data.get("availability") is LineAvailability.UNAVAILABLE:
            return None
        if unit_price is None:
            raise PydanticKnownError("missing")
        return unit_price


class PrescriptionOfferInput(Schema):
    lines: list[PrescriptionOfferLineInput] = Field(min_length=1, max_length=MAX_OFFER_LINE_COUNT)
    validity_minutes: int = Field(ge=5, le=120)
    note: Note = ""


class PrescriptionOfferOut(Schema):
    id: UUID
    status: PrescriptionOfferStatus
    lines: list[PrescriptionOfferLine]
    total: Money
    note: str
    valid_until: datetime


class ReceivedOffer(PrescriptionOfferOut):
    pharmacy_id: UUID
    pharmacy: OrderVendor
    distance_km: float
    delivery_fee: Money
    missing_count: int
    alternative_count: int


class PrescriptionSubject(Schema):
    image_ids: list[UUID] = Field(default=[])
    medicine_names: str = ""
    barcode: str | None = None
    note: str = ""


class PrescriptionRequestOut(PrescriptionSubject):
    id: UUID
    status: PrescriptionRequestStatus
    order_id: UUID | None
    created_at: datetime
    expires_at: datetime
    invited_count: int
    declined_count: int
    offers: list[ReceivedOffer] = Field(description="Open offers first, the most complete and then the cheapest")


class InvitationStatus(StrEnum):
    NEW = auto()
    OFFERED = auto()
    DECLINED = auto()
    ACCEPTED = auto()
    CLOSED = auto()


class StaffPrescriptionRequest(Schema):
    id: UUID
    status: InvitationStatus
    subject: PrescriptionSubject = Field(description="Empty once the pharmacy may no longer read it")
    district_ar: str
    district_en: str
    distance_km: float
    offer: PrescriptionOfferOut | None
    order_id: UUID | None = Field(description="Set once this pharmacy's offer is ordered and paid for")
    created_at: datetime
    expires_at: datetime


class StaffPrescriptionParams(PageParams):
    is_open: bool = True


class PrescriptionImages(Schema):
    image_ids: list[UUID]


class ChronicMedicineInput(Schema):
    product_id: UUID | None = None
    name: Name
    interval_days: Annotated[int, Field(ge=1, le=MAX_INTERVAL_DAYS), TypedNumber]
    days_remaining: Annotated[int, Field(ge=0, le=MAX_INTERVAL_DAYS), TypedNumber] | None = Field(
        default=None, description="How long the current supply lasts; by default, one whole interval"
    )


class ChronicMedicineOut(Schema):
    id: UUID
    name: str
    product: ProductOut | None
    interval_days: int
    last_ordered: date
    runs_out_on: date
    days_remaining: int
    remind_at: datetime
    is_refill_due: bool
