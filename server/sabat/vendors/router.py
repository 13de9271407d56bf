from typing import Annotated

from fastapi import APIRouter, Depends, Query

from sabat.accounts.dependencies import require_access_token
from sabat.core.events import Topic
from sabat.runtime import AppRuntime, Now
from sabat.vendors import discovery
from sabat.vendors.schemas import VendorListParams, VendorPage

router = APIRouter(tags=[Topic.VENDORS], dependencies=[Depends(require_access_token)])


@router.get("/vendors")
async def list_vendors(params: Annotated[VendorListParams, Query()], runtime: AppRuntime, now: Now) -> VendorPage:
    """List the approved vendors of a category that deliver to the point, open ones first."""
    async with runtime.database.connect() as connection:
        return await discovery.list_vendors(connection, params, runtime.road_router, now)
