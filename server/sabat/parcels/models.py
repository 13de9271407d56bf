from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlmodel import Field, SQLModel


class ParcelSize(StrEnum):
    S = "S"
    M = "M"
    L = "L"


class ParcelRole(StrEnum):
    SENDER = auto()
    RECEIVER = auto()


class Parcel(SQLModel, table=True):
    """The two ends are the order's `pickup` and `dropoff`. `role` is the ordering customer's."""

    __tablename__ = "parcels"

    order_id: UUID = Field(foreign_key="orders.id", primary_key=True)
    size: ParcelSize
    weight_kg: Decimal = Field(max_digits=5, decimal_places=3)
    description: str
    role: ParcelRole
