from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from sabat.core.coordinates import Point
from sabat.core.numbers import normalize_digits
from sabat.core.phone import Phone
from sabat.core.types import Note, RequiredNote, Schema, ShortText, Text

Label = Annotated[Text, StringConstraints(min_length=1, max_length=40)]
# Text, because buildings have numbers such as "12B" and floors have names.
Designator = Annotated[Text, StringConstraints(max_length=40), AfterValidator(normalize_digits)]


class AddressInput(Point):
    label: Label
    text: RequiredNote
    building: Designator = ""
    floor: Designator = ""
    apt: Designator = ""
    notes: Note = ""
    recipient_name: ShortText = ""
    recipient_phone: Phone | None = None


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


class SuggestedDistrictOut(Point):
    name_ar: str
    name_en: str
