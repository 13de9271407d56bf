from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path
from typing import Literal

import structlog
from cachetools import LRUCache

from sabat.core.coordinates import Located, Point, calculate_straight_distance_km
from sabat.integrations.osrm import RoadGraph

ROAD_DETOUR_FACTOR = 1.3
# A symbolic link in the geo directory. An import builds a new directory and then replaces the link.
CURRENT_GRAPH_LINK_NAME = "current"
# About 20 MB.
MAX_CACHED_DISTANCE_COUNT = 50_000

# The latitude and longitude of an origin, then of a destination.
type RouteKey = tuple[float, float, float, float]

logger = structlog.get_logger()


@dataclass(frozen=True)
class RoadDistance:
    distance_km: Decimal
    source: Literal["road", "estimate"]


@dataclass(frozen=True)
class RoadRoute:
    distance: RoadDistance
    points: list[Point]


def round_distance_km(distance_km: float) -> Decimal:
    return Decimal(str(distance_km)).quantize(Decimal("0.1"), ROUND_HALF_UP)


def estimate_road_distance(origin: Located, destination: Located) -> RoadDistance:
    distance_km = calculate_straight_distance_km(origin, destination) * ROAD_DETOUR_FACTOR
    return RoadDistance(round_distance_km(distance_km), "estimate")


def build_road_distance(origin: Located, destination: Located, route_distance_m: float | None) -> RoadDistance:
    if route_distance_m is None:
        return estimate_road_distance(origin, destination)
    # Snapping can move the two points toward each other, or onto the same position.
    distance_km = max(route_distance_m / 1000, calculate_straight_distance_km(origin, destination))
    return RoadDistance(round_distance_km(distance_km), "road")


def build_route_key(origin: Located, destination: Located) -> RouteKey:
    return origin.lat, origin.lng, destination.lat, destination.lng


def find_current_graph_directory(geo_directory: Path) -> Path | None:
    try:
        return geo_directory / (geo_directory / CURRENT_GRAPH_LINK_NAME).readlink()
    except FileNotFoundError:
        return None


class RoadRouter:
    """Routes on the latest imported roads, and estimates where they give no route."""

    def __init__(self, geo_directory: Path) -> None:
        self._geo_directory = geo_directory
        self._graph_directory: Path | None = None
        self._graph: RoadGraph | None = None
        # A distance depends only on its two points and the graph, so an entry is valid until the graph changes.
        self._distances: LRUCache[RouteKey, RoadDistance] = LRUCache(MAX_CACHED_DISTANCE_COUNT)

    def measure_distance(self, origin: Located, destination: Located) -> RoadDistance:
        # Shares the table query, so that a vendor list and a checkout always show the same fee.
        return self.measure_distances([origin], destination)[0]

    def measure_distances(self, origins: Sequence[Located], destination: Located) -> list[RoadDistance]:
        graph = self._load_current_graph()
        if graph is None:
            return [estimate_road_distance(origin, destination) for origin in origins]
        keys = [build_route_key(origin, destination) for origin in origins]
        distances = {key: self._distances[key] for key in keys if key in self._distances}
        if new_origins := [origin for origin, key in zip(origins, keys, strict=True) if key not in distances]:
            for origin, length_m in zip(new_origins, graph.measure_distances_m(new_origins, destination), strict=True):
                key = build_route_key(origin, destination)
                distances[key] = self._distances[key] = build_road_distance(origin, destination, length_m)
        return [distances[key] for key in keys]

    def find_route(self, origin: Located, destination: Located) -> RoadRoute:
        start, end = Point.model_validate(origin), Point.model_validate(destination)
        graph = self._load_current_graph()
        route = graph.find_route(origin, destination) if graph else None
        if route is None:
            return RoadRoute(estimate_road_distance(origin, destination), [start, end])
        return RoadRoute(build_road_distance(origin, destination, route.distance_m), [start, *route.points, end])

    def find_street_names(self, point: Located) -> tuple[str, str] | None:
        graph = self._load_current_graph()
        return graph.find_street_names(point) if graph else None

    def _load_current_graph(self) -> RoadGraph | None:
        directory = find_current_graph_directory(self._geo_directory)
        if directory != self._graph_directory:
            self._graph_directory = directory
            self._distances.clear()
            try:
                self._graph = RoadGraph(directory) if directory else None
            except RuntimeError:
                logger.exception("road_graph_unreadable", directory=str(directory))
                self._graph = None
        return self._graph
