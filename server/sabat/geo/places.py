"""The value types that the bundled gazetteer and imported data share."""

from dataclasses import dataclass
from enum import StrEnum, auto
from typing import NamedTuple

from sabat.core.types import Locale


class PlaceKind(StrEnum):
    GOVERNORATE = auto()
    TOWN = auto()
    DISTRICT = auto()
    NEIGHBOURHOOD = auto()
    LANDMARK = auto()
    STREET = auto()
    HOUSE = auto()


TOWN_KINDS = frozenset({PlaceKind.TOWN, PlaceKind.DISTRICT})
LOCALITY_KINDS = TOWN_KINDS | {PlaceKind.NEIGHBOURHOOD}
# How far an imported town or village names the points around it.
MAX_TOWN_DISTANCE_KM = 2.5
# The length of a degree of longitude on Egypt's north coast.
MIN_KM_PER_DEGREE = 94


class Position(NamedTuple):
    """A point without validation, for coordinates that do not come from a request."""

    lat: float
    lng: float


@dataclass(frozen=True)
class PlaceName:
    name_ar: str = ""
    name_en: str = ""

    def get_text(self, locale: Locale) -> str:
        return self.name_ar if locale is Locale.AR else self.name_en


def join_names(*names: PlaceName) -> PlaceName:
    """Join the parts of an address line, leaving out empty and repeated parts."""
    return PlaceName(
        "، ".join(dict.fromkeys(name.name_ar for name in names if name.name_ar)),
        ", ".join(dict.fromkeys(name.name_en for name in names if name.name_en)),
    )


@dataclass(frozen=True)
class Place:
    """A search candidate. `search_names` and `area_words` are normalized."""

    kind: PlaceKind
    name: PlaceName
    detail: PlaceName
    lat: float
    lng: float
    search_names: list[str]
    area_words: list[str]
    prominence: float
    house_number: str | None = None
