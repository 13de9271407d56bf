from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from sabat.core.illustrations import Illustration
from sabat.core.money import Money
from sabat.core.pagination import Page, PageParams
from sabat.core.types import Latitude, Longitude, Schema, ShortText
from sabat.vendors.models import VendorCategory, VendorTag


class VendorSummary(Schema):
    """The stored fields that customers see."""

    id: UUID
    category: VendorCategory
    tags: list[VendorTag]
    name_ar: str
    name_en: str
    district_ar: str
    district_en: str
    lat: float
    lng: float
    illustration: Illustration | None
    logo_image_id: UUID | None
    cover_image_id: UUID | None
    rating_avg: float
    rating_count: int
    is_paused: bool


class DeliveryEstimate(Schema):
    distance_km: float
    fee: Money
    minutes: int


class VendorOut(VendorSummary):
    is_open: bool
    next_open_at: datetime | None = Field(description="Null while open or paused, and without opening hours")
    delivery: DeliveryEstimate | None = Field(description="Null without a destination, and when it is out of range")


class VendorSort(StrEnum):
    NEAREST = auto()
    FASTEST = auto()
    TOP_RATED = auto()


class VendorListParams(PageParams):
    category: VendorCategory
    lat: Latitude
    lng: Longitude
    q: ShortText = ""
    tags: list[VendorTag] = Field(default=[], max_length=len(VendorTag), description="Matches any of these")
    is_open_only: bool = False
    min_rating: float = Field(default=0, ge=0, le=5)
    sort: VendorSort = VendorSort.NEAREST


class VendorPage(Page[VendorOut]):
    total_count: int
    available_tags: list[VendorTag] = Field(description="The tags of the vendors in range that match `q`")
