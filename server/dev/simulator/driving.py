from collections.abc import Sequence
from itertools import pairwise

from sabat.core.coordinates import Located, calculate_straight_distance_km
from sabat.dispatch.schemas import CaptainPosition


def interpolate_position(points: Sequence[Located], progress: float) -> CaptainPosition:
    """Return the position at `progress` of the line's length, from 0 to 1. Larger values give the last point."""
    segments = [(start, end, calculate_straight_distance_km(start, end)) for start, end in pairwise(points)]
    remaining_km = progress * sum(length_km for _, _, length_km in segments)
    for start, end, length_km in segments:
        if remaining_km < length_km:
            fraction = remaining_km / length_km
            return CaptainPosition(
                lat=start.lat + (end.lat - start.lat) * fraction, lng=start.lng + (end.lng - start.lng) * fraction
            )
        remaining_km -= length_km
    return CaptainPosition(lat=points[-1].lat, lng=points[-1].lng)
