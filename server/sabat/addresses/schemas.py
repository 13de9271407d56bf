from uuid import UUID

from sabat.core.types import Schema


class AddressOut(Schema):
    id: UUID
    label: str
    lat: float
    lng: float
    text: str
    district_ar: str
    district_en: str
    building: str
    floor: str
    apt: str
    notes: str
    recipient_name: str
    recipient_phone: str | None
