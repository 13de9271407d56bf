from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.coordinates import Located
from sabat.core.types import Locale
from sabat.geo.gazetteer import Area, load_gazetteer
from sabat.geo.imported_index import fetch_nearest_name
from sabat.geo.places import MAX_TOWN_DISTANCE_KM, TOWN_KINDS, Place, PlaceKind, PlaceName, join_names
from sabat.geo.schemas import PlaceOut, ReverseGeocodeOut
from sabat.geo.search import find_places
from sabat.integrations.road_router import RoadRouter

MAX_HOUSE_DISTANCE_KM = 0.015
OUTSIDE_EGYPT = PlaceName("خارج مصر", "Outside Egypt")


def localize_place(place: Place, locale: Locale) -> PlaceOut:
    label, detail = place.name.get_text(locale), place.detail.get_text(locale)
    return PlaceOut(kind=place.kind, label=label, detail=detail, lat=place.lat, lng=place.lng)


async def search_places(session: AsyncSession, text: str, origin: Located | None, locale: Locale) -> list[PlaceOut]:
    return [localize_place(place, locale) for place in await find_places(session, text, origin)]


async def find_district(session: AsyncSession, point: Located) -> PlaceName:
    """Return the district that contains `point`. Both names are empty outside Egypt."""
    area = load_gazetteer().find_area(point)
    return await refine_district(session, point, area) if area else PlaceName()


async def refine_district(session: AsyncSession, point: Located, area: Area) -> PlaceName:
    """Outside the bundled localities, prefer an imported town or village nearby."""
    if area.is_built_up:
        return area.district
    return await fetch_nearest_name(session, point, TOWN_KINDS, MAX_TOWN_DISTANCE_KM) or area.district


async def reverse_geocode(
    session: AsyncSession, road_router: RoadRouter, point: Located, locale: Locale
) -> ReverseGeocodeOut:
    area = load_gazetteer().find_area(point)
    if area is None:
        label = OUTSIDE_EGYPT.get_text(locale)
        return ReverseGeocodeOut(label=label, district_ar="", district_en="", is_in_egypt=False)
    district = await refine_district(session, point, area)
    house = await fetch_nearest_name(session, point, [PlaceKind.HOUSE], MAX_HOUSE_DISTANCE_KM)
    street = house or PlaceName(*road_router.find_street_names(point) or ())
    return ReverseGeocodeOut(
        label=join_names(street, district, area.governorate).get_text(locale),
        district_ar=district.name_ar,
        district_en=district.name_en,
        is_in_egypt=True,
    )
