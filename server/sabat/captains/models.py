from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel

from sabat.core.types import ApprovalStatus

# An older position no longer says where the captain is.
MAX_POSITION_AGE = timedelta(minutes=2)


class Vehicle(StrEnum):
    MOTORCYCLE = auto()
    BICYCLE = auto()
    CAR = auto()


class Captain(SQLModel, table=True):
    __tablename__ = "captains"

    # The captain's user id.
    id: UUID = Field(foreign_key="users.id", primary_key=True)
    vehicle: Vehicle
    plate: str
    id_image_id: UUID | None = Field(default=None, foreign_key="images.id", index=True)
    status: ApprovalStatus = ApprovalStatus.PENDING
    status_reason: str = ""
    is_online: bool = False
    rating_avg: float = 0
    rating_count: int = 0
    created_at: datetime


class CaptainLocation(SQLModel, table=True):
    """Unlogged: a database crash empties the table, and each phone sends its position again within 10 s."""

    __tablename__ = "captain_locations"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    captain_id: UUID = Field(foreign_key="captains.id", primary_key=True)
    lat: float
    lng: float
    heading: float | None = None
    updated_at: datetime
