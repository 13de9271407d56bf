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
