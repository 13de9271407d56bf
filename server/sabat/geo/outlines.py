from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise

from sabat.core.coordinates import Located


@dataclass(frozen=True, eq=False)
class Outline:
    """An area bounded by closed rings of (lng, lat) vertices. A ring inside another ring is a hole."""

    rings: list[list[tuple[float, float]]]

    @cached_property
    def bounds(self) -> tuple[float, float, float, float]:
        lngs, lats = zip(*(vertex for ring in self.rings for vertex in ring), strict=True)
        return min(lngs), min(lats), max(lngs), max(lats)

    def is_near(self, lat: float, lng: float, margin_degrees: float) -> bool:
        west, south, east, north = self.bounds
        return (
            south - margin_degrees <= lat <= north + margin_degrees
            and west - margin_degrees <= lng <= east + margin_degrees
        )

    def contains(self, point: Located) -> bool:
        """Apply the even-odd rule to a ray that runs east from `point`."""
        lat, lng = point.lat, point.lng
        if not self.is_near(lat, lng, margin_degrees=0):
            return False
        crossing_count = sum(
            (start_lat > lat) != (end_lat > lat)
            and lng < start_lng + (lat - start_lat) * (end_lng - start_lng) / (end_lat - start_lat)
            for ring in self.rings
            for (start_lng, start_lat), (end_lng, end_lat) in pairwise(ring)
        )
        return crossing_count % 2 == 1
