from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path
from typing import Literal

from sabat.core.coordinates import Located, Point, calculate_straight_distance_km

ROAD_DETOUR_FACTOR = 1.3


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


class RoadRouter:
    def __init__(self, geo_directory: Path) -> None:
        self._geo_directory = geo_directory

    def measure_distance(self, origin: Located, destination: Located) -> RoadDistance:
        return estimate_road_distance(origin, destination)

    def measure_distances(self, origins: Sequence[Located], destination: Located) -> list[RoadDistance]:
        return [estimate_road_distance(origin, destination) for origin in origins]

    def find_route(self, origin: Located, destination: Located) -> RoadRoute:
        points = [Point.model_validate(origin), Point.model_validate(destination)]
        return RoadRoute(estimate_road_distance(origin, destination), points)
