from typing import Annotated

from fastapi import APIRouter, Query

from sabat.accounts.dependencies import CurrentUser
from sabat.parcels import service
from sabat.parcels.schemas import ParcelEstimate, ParcelEstimateQuery
from sabat.runtime import AppRuntime

router = APIRouter()


@router.get("/checkout/parcel-estimate")
async def estimate_parcel(
    query: Annotated[ParcelEstimateQuery, Query()], user: CurrentUser, runtime: AppRuntime
) -> ParcelEstimate:
    """Price a parcel from its two points and its size, before the rest of the form is complete."""
    return service.estimate_parcel(query, runtime.road_router)
