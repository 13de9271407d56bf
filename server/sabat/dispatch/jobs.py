from datetime import timedelta

from sabat.dispatch.matching import dispatch_orders
from sabat.runtime import Job, Runtime


async def run_dispatch_round(runtime: Runtime) -> None:
    async with runtime.database.begin() as session:
        await dispatch_orders(session, runtime.road_router, runtime.clock.now())


JOBS = [Job(run_dispatch_round, timedelta(seconds=1))]
