from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, SQLModel, UniqueConstraint


class ReportTargetType(StrEnum):
    LISTING = auto()
    RATING = auto()


class ReportReason(StrEnum):
    SCAM = auto()
    OFFENSIVE = auto()
    PROHIBITED = auto()
    MISLEADING = auto()
    OTHER = auto()


class ContentReport(SQLModel, table=True):
    __tablename__ = "content_reports"
    __table_args__ = (UniqueConstraint("target_id", "reporter_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    reporter_id: UUID = Field(foreign_key="users.id", index=True)
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    note: str
    resolved_at: datetime | None = None
    created_at: datetime


class Block(SQLModel, table=True):
    """Each party is a user or a vendor, so a vendor's block applies to all of its staff."""

    __tablename__ = "blocks"
    __table_args__ = (
        UniqueConstraint("blocker_id", "blocked_id"),
        CheckConstraint("blocker_id <> blocked_id", name="different_parties"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    blocker_id: UUID
    blocked_id: UUID = Field(index=True)
    # The name that the blocker saw, so that blocking reveals nothing more.
    name_ar: str
    name_en: str
    created_at: datetime
