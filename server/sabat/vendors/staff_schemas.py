from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from sabat.core.numbers import TypedNumber
from sabat.core.phone import Phone
from sabat.core.types import ApprovalStatus, Latitude, Longitude, Name, RequiredNote, Schema, ShortText
from sabat.vendors.hours import OpeningInterval
from sabat.vendors.intervals import MAX_INTERVAL_COUNT, has_overlap
from sabat.vendors.models import VendorCategory, VendorTag

MAX_TAG_COUNT = 4
MIN_RADIUS_KM = 0.5
MAX_RADIUS_KM = 30
MAX_PREPARATION_MINUTES = 180


def sort_disjoint_intervals(intervals: list[OpeningInterval]) -> list[OpeningInterval]:
    if has_overlap(intervals):
        raise PydanticCustomError("overlapping_hours", "Intervals must not overlap")
    return sorted(intervals, key=lambda interval: (interval.weekday, interval.opens))


class OpeningHoursInput(Schema):
    open_hours: Annotated[
        list[OpeningInterval],
        Field(min_length=1, max_length=MAX_INTERVAL_COUNT),
        AfterValidator(sort_disjoint_intervals),
    ]


class VendorProfileInput(Schema):
    tags: Annotated[list[VendorTag], Field(max_length=MAX_TAG_COUNT)]
    name_ar: Name
    name_en: ShortText = ""
    phone: Phone
    address_text: RequiredNote
    lat: Latitude
    lng: Longitude
    radius_km: Annotated[float, Field(ge=MIN_RADIUS_KM, le=MAX_RADIUS_KM, allow_inf_nan=False), TypedNumber]
    preparation_minutes: Annotated[int, Field(ge=1, le=MAX_PREPARATION_MINUTES), TypedNumber] = 15
    logo_image_id: UUID | None = None
    cover_image_id: UUID | None = None


class VendorApplicationInput(VendorProfileInput, OpeningHoursInput):
    category: VendorCategory
    licence_image_id: UUID


class VendorSettings(Schema):
    id: UUID
    category: VendorCategory
    tags: list[VendorTag]
    name_ar: str
    name_en: str
    phone: str
    address_text: str
    district_ar: str
    district_en: str
    lat: float
    lng: float
    radius_km: float
    preparation_minutes: int
    open_hours: list[OpeningInterval]
    is_paused: bool
    logo_image_id: UUID | None
    cover_image_id: UUID | None


class VendorApplication(VendorSettings):
    licence_image_id: UUID | None
    status: ApprovalStatus
    status_reason: str


class VendorPauseInput(Schema):
    is_paused: bool


class StaffMemberInput(Schema):
    phone: Phone


class StaffMember(Schema):
    id: UUID
    phone: str | None
    # Empty until the person first signs in.
    name: str
