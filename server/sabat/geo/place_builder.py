"""Turns OpenStreetMap features into searchable places: merges the ways of a street and names each place's area."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import product
from statistics import fmean

from sabat.core.coordinates import Located, calculate_straight_distance_km
from sabat.geo.bundled_index import list_area_words
from sabat.geo.gazetteer import Area, load_gazetteer
from sabat.geo.osm_reader import Feature
from sabat.geo.places import (
    MAX_TOWN_DISTANCE_KM,
    MIN_KM_PER_DEGREE,
    TOWN_KINDS,
    Place,
    PlaceKind,
    PlaceName,
    Position,
    join_names,
)
from sabat.geo.words import build_search_names, list_significant_words

# About 300 m. Ways of one name with a wider gap between them are different streets.
MAX_STREET_GAP_DEGREES = 0.003
MAX_NEIGHBOURHOOD_DISTANCE_KM = 0.5


class FeatureGrid:
    """Finds the nearest feature within `max_distance_km`."""

    def __init__(self, features: Iterable[Feature], max_distance_km: float) -> None:
        self._max_distance_km = max_distance_km
        self._features_by_cell: dict[tuple[int, int], list[Feature]] = defaultdict(list)
        for feature in features:
            self._features_by_cell[self._get_cell(feature)].append(feature)

    def find_nearest_name(self, point: Located) -> PlaceName | None:
        row, column = self._get_cell(point)
        cells = product(range(row - 1, row + 2), range(column - 1, column + 2))
        features = (feature for cell in cells for feature in self._features_by_cell.get(cell, ()))
        nearest = min(features, key=lambda feature: calculate_straight_distance_km(point, feature), default=None)
        if nearest is None or calculate_straight_distance_km(point, nearest) > self._max_distance_km:
            return None
        return nearest.name

    def _get_cell(self, point: Located) -> tuple[int, int]:
        cell_size_degrees = self._max_distance_km / MIN_KM_PER_DEGREE
        return int(point.lat // cell_size_degrees), int(point.lng // cell_size_degrees)


def are_adjacent(first: Feature, second: Feature) -> bool:
    gap_degrees = max(
        first.south_west.lat - second.north_east.lat,
        second.south_west.lat - first.north_east.lat,
        first.south_west.lng - second.north_east.lng,
        second.south_west.lng - first.north_east.lng,
    )
    return gap_degrees <= MAX_STREET_GAP_DEGREES


def cluster_features(features: list[Feature]) -> list[list[Feature]]:
    """Return the connected components of `features` under `are_adjacent`."""
    clusters: list[list[Feature]] = []
    for feature in features:
        merged, separate = [feature], []
        for cluster in clusters:
            if any(are_adjacent(feature, member) for member in cluster):
                merged.extend(cluster)
            else:
                separate.append(cluster)
        clusters = [*separate, merged]
    return clusters


class PlaceBuilder:
    def __init__(self, features: list[Feature]) -> None:
        gazetteer = load_gazetteer()
        self._areas = {feature: area for feature in features if (area := gazetteer.find_area(feature))}
        self._towns = FeatureGrid((item for item in features if item.kind in TOWN_KINDS), MAX_TOWN_DISTANCE_KM)
        self._neighbourhoods = FeatureGrid(
            (item for item in features if item.kind is PlaceKind.NEIGHBOURHOOD), MAX_NEIGHBOURHOOD_DISTANCE_KM
        )

    def build_places(self) -> Iterator[Place]:
        """Yield the places in Egypt. A street that crosses several districts yields one place in each."""
        groups: dict[tuple[PlaceKind, PlaceName, PlaceName], list[Feature]] = defaultdict(list)
        for feature, area in self._areas.items():
            groups[feature.kind, feature.name, self._find_district(feature, area)].append(feature)
        for (_, name, district), features in groups.items():
            if list_significant_words(name.name_ar, name.name_en):
                yield from (self._build_place(cluster, district) for cluster in cluster_features(features))

    def _find_district(self, feature: Feature, area: Area) -> PlaceName:
        if area.is_built_up or feature.kind in TOWN_KINDS:
            return area.district
        return self._towns.find_nearest_name(feature) or area.district

    def _build_place(self, cluster: list[Feature], district: PlaceName) -> Place:
        center = Position(fmean(member.lat for member in cluster), fmean(member.lng for member in cluster))
        feature = min(cluster, key=lambda member: calculate_straight_distance_km(center, member))
        neighbourhood = None if feature.kind in TOWN_KINDS else self._neighbourhoods.find_nearest_name(feature)
        area_names = [name for name in (neighbourhood, district) if name and name != feature.name]
        aliases = (alias for member in cluster for alias in member.aliases)
        return Place(
            kind=feature.kind,
            name=feature.name,
            detail=join_names(*area_names, self._areas[feature].governorate),
            lat=round(feature.lat, 6),
            lng=round(feature.lng, 6),
            search_names=build_search_names(feature.name.name_ar, feature.name.name_en, *aliases),
            area_words=list_area_words([self._areas[member] for member in cluster], area_names),
            prominence=max(member.prominence for member in cluster),
            house_number=feature.house_number,
        )
