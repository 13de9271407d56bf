"""Every write to a listing, or to its inquiries and requests, first locks the `listings` row."""

from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import CheckConstraint, Field, Index, SQLModel, UniqueConstraint, text

from sabat.core.money import Money
from sabat.core.text_search import build_word_index

# The length of a degree of longitude in Cairo, relative to one of latitude. It is 7% more in Aswan.
LONGITUDE_SCALE = 0.87
# Distances between these points order listings by nearness, and an index can serve them.
PROJECTED_POINT_SQL = f"point(lat, lng * {LONGITUDE_SCALE}::double precision)"


class ListingKind(StrEnum):
    CAR = auto()
    PROPERTY = auto()
    USED = auto()


class ListingPeriod(StrEnum):
    ONCE = auto()
    DAY = auto()
    MONTH = auto()


class ListingStatus(StrEnum):
    ACTIVE = auto()
    RESERVED = auto()
    CLOSED = auto()


class InquirySide(StrEnum):
    CUSTOMER = auto()
    OWNER = auto()


class ListingRequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class Listing(SQLModel, table=True):
    __tablename__ = "listings"
    __table_args__ = (
        CheckConstraint("price_egp > 0", name="price_positive"),
        CheckConstraint("(kind = 'USED') = (vendor_id IS NULL)", name="rental_has_vendor"),
        CheckConstraint("(kind = 'USED') = (period = 'ONCE')", name="rental_has_period"),
        Index(None, "created_at", "id"),
        Index(None, "price_egp", "id"),
        Index("ix_listings_point", text(PROJECTED_POINT_SQL), postgresql_using="gist"),
        build_word_index("ix_listings_search_words"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The seller of a used item, or the owner of `vendor_id`.
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    vendor_id: UUID | None = Field(foreign_key="vendors.id", index=True)
    kind: ListingKind
    title: str
    description: str
    search_text: str
    price_egp: Money
    period: ListingPeriod
    # Rounded to about 1 km before they are stored.
    lat: float
    lng: float
    district_ar: str
    district_en: str
    status: ListingStatus = ListingStatus.ACTIVE
    is_hidden: bool = False
    created_at: datetime

    @property
    def party_id(self) -> UUID:
        """The id that blocks by and of the listing's owner refer to."""
        return self.vendor_id or self.owner_id


class ListingPhoto(SQLModel, table=True):
    __tablename__ = "listing_photos"

    listing_id: UUID = Field(foreign_key="listings.id", ondelete="CASCADE", primary_key=True)
    sort_index: int = Field(primary_key=True)
    image_id: UUID = Field(foreign_key="images.id", ondelete="CASCADE", index=True)


class Inquiry(SQLModel, table=True):
    """The thread between one customer and a listing's owner. Inboxes omit it until it has a message."""

    __tablename__ = "inquiries"
    __table_args__ = (UniqueConstraint("listing_id", "customer_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    listing_id: UUID = Field(foreign_key="listings.id", ondelete="CASCADE")
    customer_id: UUID = Field(foreign_key="users.id", index=True)
    has_owner_replied: bool = False
    message_count: int = 0
    customer_unread_count: int = 0
    owner_unread_count: int = 0
    updated_at: datetime


class ListingRequest(SQLModel, table=True):
    """A request to rent from `starts_on` until `ends_on`, which is exclusive, or to reserve a used item.

    A used item's request has no dates. Its range is unbounded, so at most one is accepted.
    """

    __tablename__ = "listing_requests"
    __table_args__ = (
        ExcludeConstraint(
            ("listing_id", "="),
            (text("daterange(starts_on, ends_on)"), "&&"),
            where=text("status = 'ACCEPTED'"),
            name="ex_listing_requests_accepted_dates",
        ),
        Index("ix_listing_requests_pending", "inquiry_id", unique=True, postgresql_where=text("status = 'PENDING'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    inquiry_id: UUID = Field(foreign_key="inquiries.id", ondelete="CASCADE", index=True)
    listing_id: UUID = Field(foreign_key="listings.id", ondelete="CASCADE", index=True)
    starts_on: date | None
    ends_on: date | None
    period: ListingPeriod
    period_count: int
    total_egp: Money
    status: ListingRequestStatus = ListingRequestStatus.PENDING
    created_at: datetime


class InquiryMessage(SQLModel, table=True):
    """Either text, or the record that `request_id` reached `request_status`."""

    __tablename__ = "inquiry_messages"

    inquiry_id: UUID = Field(foreign_key="inquiries.id", ondelete="CASCADE", primary_key=True)
    number: int = Field(primary_key=True)
    side: InquirySide
    text: str = ""
    request_id: UUID | None = Field(default=None, foreign_key="listing_requests.id", ondelete="CASCADE", index=True)
    request_status: ListingRequestStatus | None = None
    created_at: datetime
