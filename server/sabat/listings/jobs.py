from datetime import timedelta

from sabat.listings.requests import expire_next_listing_requests
from sabat.runtime import Job, Runtime


async def expire_listing_requests(runtime: Runtime) -> None:
    has_processed_listing = True
    while has_processed_listing:
        async with runtime.database.begin() as session:
            has_processed_listing = await expire_next_listing_requests(session, runtime.clock.now())


JOBS = [Job(expire_listing_requests, timedelta(minutes=1))]
