from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text


class JobOfferStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    SKIPPED = auto()
    EXPIRED = auto()
    # The order no longer needs a captain, or the captain became unavailable.
    WITHDRAWN = auto()


class JobOffer(SQLModel, table=True):
    __tablename__ = "job_offers"
    __table_args__ = (
        Index("ix_job_offers_pending_order", "order_id", unique=True, postgresql_where=text("status = 'PENDING'")),
        Index("ix_job_offers_pending_captain", "captain_id", unique=True, postgresql_where=text("status = 'PENDING'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    order_id: UUID = Field(foreign_key="orders.id", index=True)
    captain_id: UUID = Field(foreign_key="captains.id")
    status: JobOfferStatus = JobOfferStatus.PENDING
    # The road distance from the captain to the first stop when the offer was made.
    approach_distance_km: float
    created_at: datetime
    expires_at: datetime
