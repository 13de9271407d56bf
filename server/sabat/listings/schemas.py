from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sabat.core.coordinates import Point
from sabat.core.money import Money, MoneyInput
from sabat.core.pagination import PageParams
from sabat.core.types import Latitude, Longitude, LongText, Name, RequiredLongText, Schema, ShortText
from sabat.listings.models import InquirySide, ListingKind, ListingPeriod, ListingRequestStatus, ListingStatus

MAX_PHOTO_COUNT = 6


class ListingInput(Schema):
    kind: ListingKind
    title: Name
    description: LongText = ""
    price_egp: MoneyInput
    period: ListingPeriod
    photo_ids: list[UUID] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)
    location: Point


class ListingStatusInput(Schema):
    status: ListingStatus


class ListingGroup(StrEnum):
    RENTALS = auto()
    USED = auto()


class ListingSort(StrEnum):
    NEWEST = auto()
    CHEAPEST = auto()
    NEAREST = auto()


class ListingParams(PageParams):
    group: ListingGroup
    q: ShortText = ""
    kind: ListingKind | None = None
    period: ListingPeriod | None = None
    min_price_egp: MoneyInput | None = None
    max_price_egp: MoneyInput | None = None
    sort: ListingSort = ListingSort.NEWEST
    lat: Latitude | None = None
    lng: Longitude | None = None


class ListingFields(Schema):
    id: UUID
    kind: ListingKind
    title: str
    price_egp: Money
    period: ListingPeriod
    district_ar: str
    district_en: str
    status: ListingStatus
    is_hidden: bool
    created_at: datetime


class ListingSummary(ListingFields):
    photo_ids: list[UUID]


class PartyName(Schema):
    name_ar: str
    name_en: str


class BookedRange(Schema):
    starts_on: date
    ends_on: date = Field(description="Exclusive")


class ListingDetail(ListingSummary):
    description: str
    owner: PartyName
    can_manage: bool
    can_request: bool
    max_period_count: int
    last_start_day: date
    booked_ranges: list[BookedRange]


class EditableListing(ListingSummary):
    description: str
    location: Point


class RentalDates(Schema):
    starts_on: date | None = Field(default=None, description="Omit for a used item")
    period_count: int = Field(default=1, ge=1, le=1000)


class ListingRequestInput(RentalDates):
    expected_total_egp: Annotated[Money, Field(gt=0)]


class ListingTerms(Schema):
    starts_on: date | None
    ends_on: date | None
    period: ListingPeriod
    period_count: int
    total_egp: Money


class ListingRequestOut(ListingTerms):
    id: UUID
    status: ListingRequestStatus


class OpenListingRequest(ListingRequestOut):
    can_cancel: bool


class ListingRequestDecision(Schema):
    status: Literal[ListingRequestStatus.ACCEPTED, ListingRequestStatus.DECLINED, ListingRequestStatus.CANCELLED]


class InquiryReference(Schema):
    inquiry_id: UUID


class InquiryMessageInput(Schema):
    text: RequiredLongText


class InquiryReadInput(Schema):
    message_number: int = Field(ge=0, le=1_000_000_000, description="The newest message that the caller has seen")


class InquiryMessageOut(Schema):
    number: int
    side: InquirySide
    text: str
    request_id: UUID | None
    request_status: ListingRequestStatus | None
    created_at: datetime


class InquirySummary(Schema):
    id: UUID
    listing: ListingSummary
    side: InquirySide
    counterpart: PartyName
    unread_count: int
    has_pending_request: bool
    last_message: InquiryMessageOut


class InquiryDetail(Schema):
    id: UUID
    listing: ListingSummary
    side: InquirySide
    counterpart: PartyName
    counterpart_phone: str | None = Field(description="Set once the owner has replied, unless a party is blocked")
    unread_count: int
    can_send: bool
    is_blocked_by_me: bool
    open_requests: list[OpenListingRequest]
