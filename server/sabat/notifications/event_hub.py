"""Forwards PostgreSQL notifications to the WebSocket clients of this process."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
import structlog

from sabat.core.database import build_libpq_url
from sabat.core.events import EVENT_CHANNEL, AddressedEvent, Event

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1
MAX_PENDING_EVENT_COUNT = 100


class EventHub:
    """Delivery is best effort: a client that misses an event sees the change at its next poll."""

    def __init__(self, database_url: str) -> None:
        self._database_url = build_libpq_url(database_url)
        self._queues: defaultdict[UUID, set[asyncio.Queue[Event]]] = defaultdict(set)

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._receive_events())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[Event]]:
        queue: asyncio.Queue[Event] = asyncio.Queue(MAX_PENDING_EVENT_COUNT)
        self._queues[user_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[user_id].remove(queue)
            if not self._queues[user_id]:
                del self._queues[user_id]

    async def _receive_events(self) -> None:
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(self._database_url, autocommit=True) as connection:
                    await connection.execute(f"LISTEN {EVENT_CHANNEL}")
                    async for notification in connection.notifies():
                        self._deliver_event(AddressedEvent.model_validate_json(notification.payload))
            except psycopg.OperationalError:
                logger.warning("event_listener_disconnected")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _deliver_event(self, addressed: AddressedEvent) -> None:
        for user_id in addressed.user_ids:
            for queue in self._queues.get(user_id, ()):
                with suppress(asyncio.QueueFull):
                    queue.put_nowait(addressed.event)
