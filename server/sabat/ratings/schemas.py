from datetime import datetime
from uuid import UUID

from pydantic import Field

from sabat.core.illustrations import Illustration
from sabat.core.types import Note, Schema
from sabat.orders.limits import MAX_LINE_COUNT
from sabat.ratings.models import RatingTargetType

# An order's lines, its vendor and its captain.
MAX_RATING_COUNT = MAX_LINE_COUNT + 2


class RatingInput(Schema):
    target_type: RatingTargetType
    product_id: UUID | None = Field(default=None, description="Set for a product; an order has one vendor and captain")
    stars: int = Field(ge=1, le=5)
    comment: Note = ""


class RatingSubmission(Schema):
    ratings: list[RatingInput] = Field(min_length=1, max_length=MAX_RATING_COUNT)


class RatingTarget(Schema):
    target_type: RatingTargetType
    product_id: UUID | None = None
    name_ar: str
    name_en: str
    illustration: Illustration | None = None
    image_id: UUID | None = None
    stars: int | None = Field(default=None, description="None until the target is rated")
    comment: str = ""


class OrderRatings(Schema):
    is_open: bool = Field(description="Whether the order is delivered and within the rating period")
    targets: list[RatingTarget]


class VendorReview(Schema):
    id: UUID
    author_name: str = Field(description="The first name; empty after the account is deleted")
    stars: int
    comment: str
    created_at: datetime


class RatedProduct(Schema):
    name_ar: str
    name_en: str


class ReceivedRating(VendorReview):
    order_id: UUID
    order_number: int
    product: RatedProduct | None = Field(description="None for a rating of the vendor")
