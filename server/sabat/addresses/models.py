from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class Address(SQLModel, table=True):
    __tablename__ = "addresses"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    label: str
    lat: float
    lng: float
    text: str
    district_ar: str = ""
    district_en: str = ""
    building: str = ""
    floor: str = ""
    apt: str = ""
    notes: str = ""
    recipient_name: str = ""
    recipient_phone: str | None = None
    created_at: datetime
