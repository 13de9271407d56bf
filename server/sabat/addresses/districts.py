from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.addresses.errors import AddressOutsideEgyptError
from sabat.core.coordinates import Located
from sabat.geo.service import find_district


async def resolve_district(session: AsyncSession, point: Located) -> dict[str, str]:
    """Return the `district_ar` and `district_en` of a point that a user chose, which must be in Egypt."""
    district = await find_district(session, point)
    if not district.name_en:
        raise AddressOutsideEgyptError(f"lat={point.lat}, lng={point.lng} is outside Egypt")
    return {"district_ar": district.name_ar, "district_en": district.name_en}
