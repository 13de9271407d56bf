"""Runs a request against a transaction that is still open, so that a race has one interleaving."""

import asyncio

from sqlalchemy import text

TIMEOUT_SECONDS = 30
SELECT_LOCK_WAIT = text(
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def start_until_blocked(runtime, request):
    """Start the `request` coroutine, and return its task once it waits for a lock or is done."""
    task = asyncio.create_task(request)
    async with asyncio.timeout(TIMEOUT_SECONDS), runtime.database.read() as session:
        while not task.done() and (await session.exec(SELECT_LOCK_WAIT)).first() is None:
            await asyncio.wait([task], timeout=0.01)
    return task
