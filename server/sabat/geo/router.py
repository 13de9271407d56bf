from typing import Annotated

from fastapi import APIRouter, Depends, Query

from sabat.accounts.dependencies import RequestLocale, require_access_token
from sabat.core.coordinates import Point
from sabat.core.events import Topic
from sabat.core.types import Latitude, Longitude
from sabat.geo import service
from sabat.geo.schemas import PlaceListOut, PlaceSearchParams, ReverseGeocodeOut, RoadDistanceOut
from sabat.runtime import AppRuntime, Session

router = APIRouter(prefix="/geo", tags=[Topic.GEO], dependencies=[Depends(require_access_token)])


@router.get("/search")
async def search_places(
    params: Annotated[PlaceSearchParams, Query()], locale: RequestLocale, session: Session
) -> PlaceListOut:
    return PlaceListOut(items=await service.search_places(session, params.q, params.origin, locale))


@router.get("/reverse")
async def reverse_geocode(
    point: Annotated[Point, Query()], locale: RequestLocale, session: Session, runtime: AppRuntime
) -> ReverseGeocodeOut:
    return await service.reverse_geocode(session, runtime.road_router, point, locale)


@router.get("/distance")
async def measure_road_distance(
    from_lat: Latitude, from_lng: Longitude, to_lat: Latitude, to_lng: Longitude, runtime: AppRuntime
) -> RoadDistanceOut:
    origin, destination = Point(lat=from_lat, lng=from_lng), Point(lat=to_lat, lng=to_lng)
    return RoadDistanceOut.model_validate(runtime.road_router.measure_distance(origin, destination))
