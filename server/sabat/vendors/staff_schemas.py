from datetime import time
from itertools import pairwise
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from sabat.core.numbers import TypedNumber
from sabat.core.phone import Phone
from sabat.core.types import ApprovalStatus, Latitude, Longitude, Name, RequiredNote, Schema, ShortText
from sabat.vendors.hours import OpeningInterval
from sabat.vendors.models import VendorCategory, VendorTag

MAX_TAG_COUNT = 4
MAX_INTERVAL_COUNT = 28
MIN_RADIUS_KM = 0.5
MAX_RADIUS_KM = 30
MAX_PREPARATION_MINUTES = 180
MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


def calculate_week_minutes(interval: OpeningInterval) -> tuple[int, int]:
    """Return the start and end of `interval` in minutes since Monday 00:00."""
    opens, closes = (
        clock_time.hour * 60 + clock_time.minute
        for clock_time in map(time.fromisoformat, (interval.opens, interval.closes))
    )
    day_start = interval.weekday * MINUTES_PER_DAY
    return day_start + opens, day_start + closes + (0 if closes > opens else MINUTES_PER_DAY)


def sort_disjoint_intervals(intervals: list[OpeningInterval]) -> list[OpeningInterval]:
    ordered = sorted(intervals, key=calculate_week_minutes)
    spans = [calculate_week_minutes(interval) for interval in ordered]
    # Sunday's last interval can run into the first one of the next week.
    spans.append((spans[0][0] + MINUTES_PER_WEEK, spans[0][1] + MINUTES_PER_WEEK))
    if any(next_start < end for (_, end), (next_start, _) in pairwise(spans)):
        raise PydanticCustomError("overlapping_hours", "Intervals must not overlap")
    return ordered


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
