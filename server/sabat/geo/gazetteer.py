"""The bundled governorates and localities. They ship with the code, so they need no import and no query."""

from dataclasses import dataclass
from functools import cache, cached_property
from pathlib import Path

from pydantic import BaseModel

from sabat.core.coordinates import Located, calculate_straight_distance_km
from sabat.geo.outlines import Outline
from sabat.geo.places import PlaceKind, PlaceName, Position

GAZETTEER_PATH = Path(__file__).parent / "data/gazetteer.json"

# How far beyond its radius a locality names a point: inside the same administrative district, and across a boundary.
SAME_DISTRICT_MARGIN_KM = 15
OTHER_DISTRICT_MARGIN_KM = 2
# People name an adjacent locality as readily as the right one.
ADJACENT_MARGIN_KM = 0.7
CELL_SIZE_DEGREES = 0.05
CELL_RADIUS_KM = 4
# The simplified outlines miss parts of the coast, so a point is also tested about 2 km away in each direction.
BORDER_OFFSETS_DEGREES = ((0, 0), (0.02, 0), (-0.02, 0), (0, 0.02), (0, -0.02))

type Rings = list[list[tuple[float, float]]]


class BundledRecord(BaseModel):
    name_ar: str
    name_en: str
    lat: float
    lng: float

    @cached_property
    def name(self) -> PlaceName:
        return PlaceName(self.name_ar, self.name_en)


class Governorate(BundledRecord):
    outline: Rings


class Locality(BundledRecord):
    kind: PlaceKind
    governorate: str
    aliases: list[str]
    radius_km: float

    @cached_property
    def spellings(self) -> tuple[str, ...]:
        return self.name_ar, self.name_en, *self.aliases


class GazetteerFile(BaseModel):
    localities: list[Locality]
    governorates: list[Governorate]
    district_outlines: list[Rings]


@dataclass(frozen=True)
class Area:
    """Where a point is. `locality` is None in open country; `is_built_up` says that the point is in or beside it."""

    governorate: PlaceName
    locality: Locality | None = None
    is_built_up: bool = False
    adjacent_localities: tuple[Locality, ...] = ()

    @property
    def district(self) -> PlaceName:
        return self.locality.name if self.locality else self.governorate


class Gazetteer:
    def __init__(self, data: GazetteerFile) -> None:
        self.localities = data.localities
        self.governorates = {governorate.name_en: governorate for governorate in data.governorates}
        self._governorate_outlines = {Outline(item.outline): item.name for item in data.governorates}
        self._district_outlines = [Outline(rings) for rings in data.district_outlines]
        self._list_cell_localities = cache(self._list_localities_near)

    def find_area(self, point: Located) -> Area | None:
        """Return None for a point outside Egypt."""
        if not any(outline.is_near(point.lat, point.lng, CELL_SIZE_DEGREES) for outline in self._governorate_outlines):
            return None
        outline = self._find_district_outline(point)
        cell_center = Position(
            *(round(value / CELL_SIZE_DEGREES) * CELL_SIZE_DEGREES for value in (point.lat, point.lng))
        )
        candidates, adjacent_localities = [], []
        for locality, locality_outline in self._list_cell_localities(cell_center):
            distance_km = calculate_straight_distance_km(point, locality)
            excess_km = max(0, distance_km - locality.radius_km)
            is_same_district = outline is not None and outline is locality_outline
            if excess_km <= (SAME_DISTRICT_MARGIN_KM if is_same_district else OTHER_DISTRICT_MARGIN_KM):
                penalty_km = excess_km + (0 if is_same_district else OTHER_DISTRICT_MARGIN_KM)
                candidates.append(((penalty_km, distance_km), excess_km <= ADJACENT_MARGIN_KM, locality))
            if excess_km <= ADJACENT_MARGIN_KM:
                adjacent_localities.append(locality)
        if not candidates:
            governorate = self._find_governorate(point)
            return Area(governorate) if governorate else None
        _, is_built_up, locality = min(candidates, key=lambda candidate: candidate[0])
        return Area(self.governorates[locality.governorate].name, locality, is_built_up, tuple(adjacent_localities))

    def _list_localities_near(self, cell_center: Position) -> list[tuple[Locality, Outline | None]]:
        margin_km = SAME_DISTRICT_MARGIN_KM + CELL_RADIUS_KM
        return [
            (locality, outline)
            for locality, outline in self._outlined_localities
            if calculate_straight_distance_km(cell_center, locality) <= locality.radius_km + margin_km
        ]

    @cached_property
    def _outlined_localities(self) -> list[tuple[Locality, Outline | None]]:
        localities = [locality for locality in self.localities if locality.kind is not PlaceKind.LANDMARK]
        return [(locality, self._find_district_outline(locality)) for locality in localities]

    def _find_district_outline(self, point: Located) -> Outline | None:
        return next((outline for outline in self._district_outlines if outline.contains(point)), None)

    def _find_governorate(self, point: Located) -> PlaceName | None:
        for lat_offset, lng_offset in BORDER_OFFSETS_DEGREES:
            position = Position(point.lat + lat_offset, point.lng + lng_offset)
            for outline, name in self._governorate_outlines.items():
                if outline.contains(position):
                    return name
        return None


@cache
def load_gazetteer() -> Gazetteer:
    return Gazetteer(GazetteerFile.model_validate_json(GAZETTEER_PATH.read_bytes()))
