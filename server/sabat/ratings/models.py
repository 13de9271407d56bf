from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, UniqueConstraint


class RatingTargetType(StrEnum):
    VENDOR = auto()
    PRODUCT = auto()
    CAPTAIN = auto()


class Rating(SQLModel, table=True):
    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("order_id", "target_type", "target_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
        Index(None, "vendor_id", "created_at", "id"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    order_id: UUID = Field(foreign_key="orders.id")
    author_id: UUID = Field(foreign_key="users.id", index=True)
    target_type: RatingTargetType
    target_id: UUID = Field(index=True)
    # The rated vendor, or the vendor of the rated product. None for a captain.
    vendor_id: UUID | None = Field(foreign_key="vendors.id")
    stars: int
    comment: str = ""
    # A hidden rating is in no list, but its stars stay in the average.
    is_hidden: bool = False
    created_at: datetime
