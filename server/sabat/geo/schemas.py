from typing import Literal

from sabat.core.coordinates import Point
from sabat.core.types import Latitude, Longitude, Schema, ShortText
from sabat.geo.places import PlaceKind


class PlaceSearchParams(Schema):
    q: ShortText
    lat: Latitude | None = None
    lng: Longitude | None = None

    @property
    def origin(self) -> Point | None:
        return None if self.lat is None or self.lng is None else Point(lat=self.lat, lng=self.lng)


class PlaceOut(Schema):
    kind: PlaceKind
    label: str
    detail: str
    lat: float
    lng: float


class PlaceListOut(Schema):
    items: list[PlaceOut]


class ReverseGeocodeOut(Schema):
    label: str
    district_ar: str
    district_en: str
    is_in_egypt: bool


class RoadDistanceOut(Schema):
    distance_km: float
    source: Literal["road", "estimate"]
