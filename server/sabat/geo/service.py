from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.coordinates import Located
from sabat.core.types import Locale
from sabat.geo.bundled_index import load_bundled_index
from sabat.geo.gazetteer import load_gazetteer
from sabat.geo.places import PlaceName, join_names
from sabat.geo.ranking import parse_query, score_place
from sabat.geo.schemas import PlaceOut, ReverseGeocodeOut
from sabat.integrations.road_router import RoadRouter

RESULT_COUNT = 10
OUTSIDE_EGYPT = PlaceName("خارج مصر", "Outside Egypt")


async def search_places(session: AsyncSession, text: str, origin: Located | None, locale: Locale) -> list[PlaceOut]:
    terms = parse_query(text)
    index = load_bundled_index()
    for term in terms:
        term.add_variants(index.find_variants(term))
    places = index.find_places([term for term in terms if term.is_required])
    places.sort(key=lambda place: -score_place(terms, place, origin))
    return [
        PlaceOut(
            kind=place.kind,
            label=place.name.get_text(locale),
            detail=place.detail.get_text(locale),
            lat=place.lat,
            lng=place.lng,
        )
        for place in places[:RESULT_COUNT]
    ]


async def find_district(session: AsyncSession, point: Located) -> PlaceName:
    """Return the district that contains `point`. Both names are empty outside Egypt."""
    area = load_gazetteer().find_area(point)
    return area.district if area else PlaceName()


async def reverse_geocode(
    session: AsyncSession, road_router: RoadRouter, point: Located, locale: Locale
) -> ReverseGeocodeOut:
    area = load_gazetteer().find_area(point)
    if area is None:
        return ReverseGeocodeOut(
            label=OUTSIDE_EGYPT.get_text(locale), district_ar="", district_en="", is_in_egypt=False
        )
    return ReverseGeocodeOut(
        label=join_names(area.district, area.governorate).get_text(locale),
        district_ar=area.district.name_ar,
        district_en=area.district.name_en,
        is_in_egypt=True,
    )
