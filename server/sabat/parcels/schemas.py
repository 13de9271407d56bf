from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from sabat.addresses.schemas import Designator
from sabat.core.coordinates import Point
from sabat.core.numbers import TypedNumber
from sabat.core.phone import Phone
from sabat.core.types import Latitude, Longitude, Name, Note, RequiredNote, Schema
from sabat.orders.pricing import Totals
from sabat.parcels.models import ParcelRole, ParcelSize

MAX_WEIGHT_KG = 20


class ParcelStop(Point):
    text: RequiredNote
    building: Designator = ""
    floor: Designator = ""
    apt: Designator = ""
    notes: Note = ""
    contact_name: Name
    contact_phone: Phone


class ParcelContent(Schema):
    type: Literal["parcel"]
    pickup: ParcelStop
    dropoff: ParcelStop
    size: ParcelSize
    weight_kg: Annotated[Decimal, Field(gt=0, le=MAX_WEIGHT_KG, decimal_places=3), TypedNumber]
    description: RequiredNote
    role: ParcelRole


class ParcelEstimateQuery(Schema):
    from_lat: Latitude
    from_lng: Longitude
    to_lat: Latitude
    to_lng: Longitude
    size: ParcelSize


class ParcelEstimate(Totals):
    distance_km: float


class ParcelOut(Schema):
    size: ParcelSize
    weight_kg: float
    description: str
    role: ParcelRole
