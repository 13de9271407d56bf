"""Reads named streets, localities, landmarks and house numbers from an OpenStreetMap file."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import osmium
from osmium.osm import Node, TagList, Way

from sabat.geo.places import PlaceKind, PlaceName, Position

NAME_KEYS = ("name", "name:ar", "name:en")
ALIAS_KEYS = ("name", "alt_name", "alt_name:ar", "alt_name:en", "old_name", "old_name:en", "short_name", "loc_name")
HOUSE_NUMBER_KEY = "addr:housenumber"
LANDMARK_KEYS = ("amenity", "tourism", "historic", "shop", "leisure", "office", "aeroway", "building", "landuse")
STATION_TYPES = frozenset({"station", "halt"})
UNBUILT_HIGHWAY_TYPES = frozenset({"proposed", "construction"})

# The kind and prominence for each value of the `place` tag.
PLACE_TYPES = {
    "city": (PlaceKind.TOWN, 1.5),
    "town": (PlaceKind.TOWN, 1.2),
    "village": (PlaceKind.TOWN, 0.7),
    "hamlet": (PlaceKind.TOWN, 0.3),
    "suburb": (PlaceKind.DISTRICT, 1.0),
    "quarter": (PlaceKind.NEIGHBOURHOOD, 0.5),
    "neighbourhood": (PlaceKind.NEIGHBOURHOOD, 0.3),
    "locality": (PlaceKind.NEIGHBOURHOOD, 0.1),
    "square": (PlaceKind.LANDMARK, 0.5),
}
HIGHWAY_PROMINENCES = {"motorway": 0.5, "trunk": 0.5, "primary": 0.5, "secondary": 0.4, "tertiary": 0.2}
STATION_PROMINENCE = 0.5


@dataclass(frozen=True, slots=True)
class Feature:
    kind: PlaceKind
    name: PlaceName
    aliases: tuple[str, ...]
    lat: float
    lng: float
    south_west: Position
    north_east: Position
    prominence: float = 0
    house_number: str | None = None


def read_name(tags: TagList, key: str) -> PlaceName | None:
    """Return the name under `key`. A missing language takes the name in the other one."""
    name, name_ar, name_en = tags.get(key), tags.get(f"{key}:ar"), tags.get(f"{key}:en")
    fallback = name or name_ar or name_en
    return PlaceName(name_ar or fallback, name_en or fallback) if fallback else None


def classify_element(element: Node | Way) -> tuple[PlaceKind, float] | None:
    """Return the kind and prominence of a named element, or None when it is no use as an address."""
    tags = element.tags
    if (highway_type := tags.get("highway")) and isinstance(element, Way):
        is_built = highway_type not in UNBUILT_HIGHWAY_TYPES
        return (PlaceKind.STREET, HIGHWAY_PROMINENCES.get(highway_type, 0)) if is_built else None
    if place_type := tags.get("place"):
        return PLACE_TYPES.get(place_type)
    if tags.get("railway") in STATION_TYPES:
        return PlaceKind.LANDMARK, STATION_PROMINENCE
    return (PlaceKind.LANDMARK, 0) if any(key in tags for key in LANDMARK_KEYS) else None


def convert_element(element: Node | Way) -> Iterator[Feature]:
    locations = [element.location] if isinstance(element, Node) else [node.location for node in element.nodes]
    # An extract can omit the nodes of a way that lie outside it.
    positions = [(location.lat, location.lon) for location in locations if location.valid()]
    if not positions:
        return
    lats, lngs = zip(*positions, strict=True)
    bounds = Position(min(lats), min(lngs)), Position(max(lats), max(lngs))
    center = (min(lats) + max(lats)) / 2, (min(lngs) + max(lngs)) / 2
    tags = element.tags

    if (name := read_name(tags, "name")) and (classification := classify_element(element)):
        kind, prominence = classification
        aliases = tuple(alias for key in ALIAS_KEYS if (value := tags.get(key)) for alias in value.split(";"))
        lat, lng = find_line_midpoint(positions) if kind is PlaceKind.STREET else center
        yield Feature(kind, name, aliases, lat, lng, *bounds, prominence=prominence)

    if (number := tags.get(HOUSE_NUMBER_KEY)) and (street := read_name(tags, "addr:street")):
        name = PlaceName(f"{number} {street.name_ar}", f"{number} {street.name_en}")
        yield Feature(PlaceKind.HOUSE, name, (), *center, *bounds, house_number=number)


def find_line_midpoint(positions: list[tuple[float, float]]) -> tuple[float, float]:
    """Return the middle vertex, or the center of the middle segment. Both lie on the line."""
    first, second = positions[(len(positions) - 1) // 2], positions[len(positions) // 2]
    return (first[0] + second[0]) / 2, (first[1] + second[1]) / 2


def read_features(osm_file: Path) -> list[Feature]:
    elements = (
        osmium.FileProcessor(osm_file, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(osmium.filter.KeyFilter(*NAME_KEYS, HOUSE_NUMBER_KEY))
    )
    return [feature for element in elements if isinstance(element, Node | Way) for feature in convert_element(element)]
