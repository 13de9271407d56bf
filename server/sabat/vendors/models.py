from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import CheckConstraint, Field, Index, SQLModel, String

from sabat.core.database import PydanticJson
from sabat.core.illustrations import Illustration
from sabat.core.text_search import build_word_index
from sabat.core.types import ApprovalStatus
from sabat.vendors.hours import OpeningInterval


class VendorCategory(StrEnum):
    FOOD = auto()
    GROCERY = auto()
    PHARMACY = auto()
    STORE = auto()
    MEDICAL = auto()
    RENTAL = auto()


CATALOG_CATEGORIES = (VendorCategory.FOOD, VendorCategory.GROCERY, VendorCategory.PHARMACY, VendorCategory.STORE)


class VendorTag(StrEnum):
    KOSHARI = auto()
    FOUL = auto()
    SHAWARMA = auto()
    GRILL = auto()
    CHICKEN = auto()
    BURGERS = auto()
    PIZZA = auto()
    FETEER = auto()
    SEAFOOD = auto()
    HOME_COOKING = auto()
    DESSERTS = auto()
    DRINKS = auto()
    SUPERMARKET = auto()
    PRODUCE = auto()
    BUTCHER = auto()
    BAKERY = auto()
    DAIRY = auto()
    ROASTERY = auto()
    MEDICINES = auto()
    COSMETICS = auto()
    BABY_CARE = auto()
    ELECTRONICS = auto()
    FASHION = auto()
    BOOKS = auto()
    FLOWERS = auto()
    HOMEWARE = auto()
    TOYS = auto()
    CLINIC = auto()
    LAB = auto()
    RADIOLOGY = auto()
    CARS = auto()
    PROPERTY = auto()


class Vendor(SQLModel, table=True):
    __tablename__ = "vendors"
    __table_args__ = (
        CheckConstraint("radius_km > 0", name="radius_positive"),
        CheckConstraint("commission_rate BETWEEN 0 AND 1", name="commission_rate_range"),
        Index(None, "created_at", "id"),
        build_word_index("ix_vendors_search_words"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    category: VendorCategory
    tags: list[VendorTag] = Field(default_factory=list, sa_type=ARRAY(String))
    name_ar: str
    name_en: str
    search_text: str
    phone: str
    address_text: str
    district_ar: str = ""
    district_en: str = ""
    lat: float
    lng: float
    radius_km: float
    open_hours: list[OpeningInterval] = Field(sa_type=PydanticJson(list[OpeningInterval]))
    is_paused: bool = False
    preparation_minutes: int = 15
    illustration: Illustration | None = Field(default=None, sa_type=String)
    logo_image_id: UUID | None = Field(default=None, foreign_key="images.id")
    cover_image_id: UUID | None = Field(default=None, foreign_key="images.id")
    licence_image_id: UUID | None = Field(default=None, foreign_key="images.id")
    status: ApprovalStatus = ApprovalStatus.PENDING
    status_reason: str = ""
    commission_rate: Decimal = Field(default=Decimal(0), max_digits=5, decimal_places=4)
    rating_avg: float = 0
    rating_count: int = 0
    created_at: datetime


class VendorStaff(SQLModel, table=True):
    """The owner has a row too."""

    __tablename__ = "vendor_staff"

    vendor_id: UUID = Field(foreign_key="vendors.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True, index=True)
