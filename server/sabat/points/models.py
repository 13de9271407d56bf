from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel


class PointsReason(StrEnum):
    EARNED = auto()
    REDEEMED = auto()
    RETURNED = auto()


class PointsTransaction(SQLModel, table=True):
    __tablename__ = "points_transactions"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    order_id: UUID = Field(foreign_key="orders.id")
    delta: int
    reason: PointsReason
    created_at: datetime
