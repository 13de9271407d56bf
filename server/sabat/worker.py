import asyncio
from datetime import UTC, datetime

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from sabat.accounts import jobs as accounts_jobs
from sabat.bookings import jobs as bookings_jobs
from sabat.dispatch import jobs as dispatch_jobs
from sabat.fulfillment import jobs as fulfillment_jobs
from sabat.listings import jobs as listings_jobs
from sabat.notifications import jobs as notifications_jobs
from sabat.payments import jobs as payments_jobs
from sabat.pharmacy import jobs as pharmacy_jobs
from sabat.privacy import jobs as privacy_jobs
from sabat.runtime import Runtime

logger = structlog.get_logger()

JOBS = [
    *accounts_jobs.JOBS,
    *payments_jobs.JOBS,
    *fulfillment_jobs.JOBS,
    *dispatch_jobs.JOBS,
    *pharmacy_jobs.JOBS,
    *bookings_jobs.JOBS,
    *listings_jobs.JOBS,
    *privacy_jobs.JOBS,
    *notifications_jobs.JOBS,
]


async def run_worker(runtime: Runtime) -> None:
    """Run each job at once, so that restarts cannot postpone it, and then at its interval until cancellation."""
    scheduler = AsyncIOScheduler(job_defaults={"coalesce": True, "misfire_grace_time": None}, timezone="UTC")
    for job in JOBS:
        scheduler.add_job(
            job.run, "interval", args=[runtime], seconds=job.interval.total_seconds(), next_run_time=datetime.now(UTC)
        )
    scheduler.start()
    logger.info("worker_started", job_count=len(JOBS))
    try:
        await asyncio.Event().wait()
    finally:
        scheduler.shutdown(wait=False)


async def run_jobs_once(runtime: Runtime) -> None:
    for job in JOBS:
        await job.run(runtime)
