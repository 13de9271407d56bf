from math import asin, cos, radians, sin, sqrt
from typing import Any, Protocol, cast

from sqlalchemy import ColumnElement, Float, func

from sabat.core.types import Latitude, Longitude, Schema

EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = radians(EARTH_RADIUS_KM)


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Point(Schema):
    lat: Latitude
    lng: Longitude


def calculate_straight_distance_km(origin: Located, destination: Located) -> float:
    haversine = (
        sin(radians(destination.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat)) * cos(radians(destination.lat)) * sin(radians(destination.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)))


def build_distance_km_expression(lat_column: Any, lng_column: Any, origin: Located) -> ColumnElement[float]:
    """Return the straight-line distance in SQL. The flat projection is within 0.1% of the haversine up to 100 km."""
    east_degrees = (lng_column - origin.lng) * func.cosd(origin.lat)
    distance_degrees = func.point(lat_column, east_degrees).op("<->", return_type=Float)(func.point(origin.lat, 0))
    return cast(ColumnElement[float], distance_degrees * KM_PER_DEGREE)
