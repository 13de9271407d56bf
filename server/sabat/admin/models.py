from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel

from sabat.core.database import PydanticJson


class AuditAction(StrEnum):
    GRANT_ADMIN = auto()
    REVOKE_ADMIN = auto()
    READ_IMAGE = auto()
    REVIEW_VENDOR = auto()
    REVIEW_CAPTAIN = auto()
    SET_COMMISSION = auto()
    REASSIGN_ORDER = auto()
    CANCEL_ORDER = auto()
    RESOLVE_DISPUTE = auto()
    ADJUST_BALANCE = auto()
    RECORD_DEPOSIT = auto()
    RECORD_PAYOUT = auto()
    HIDE_CONTENT = auto()
    SHOW_CONTENT = auto()


class AuditEntry(SQLModel, table=True):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    admin_id: UUID = Field(foreign_key="users.id")
    action: AuditAction
    # The user, vendor, order, image or content that the action concerns.
    target_id: UUID = Field(index=True)
    # The only free text, which the deletion of the target's account erases.
    reason: str
    details: dict[str, str] = Field(sa_type=PydanticJson(dict[str, str]))
    created_at: datetime
