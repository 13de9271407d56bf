from typing import Annotated

from fastapi import APIRouter, Depends, Query

from sabat.accounts.dependencies import require_access_token
from sabat.core.events import Topic
from sabat.runtime import AppRuntime, Now
from sabat.search import service
from sabat.search.schemas import SearchParams, SearchResults

router = APIRouter(tags=[Topic.SEARCH], dependencies=[Depends(require_access_token)])


@router.get("/search")
async def search_marketplace(params: Annotated[SearchParams, Query()], runtime: AppRuntime, now: Now) -> SearchResults:
    """Search products and vendor names across the vendors that deliver to the point."""
    async with runtime.database.connect() as connection:
        return await service.search_marketplace(connection, params, runtime.road_router, now)
