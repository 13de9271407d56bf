"""The resources of one process, and the FastAPI dependencies that hand them to routes."""

from collections.abc import AsyncIterator, Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.clock import Clock
from sabat.core.database import Database
from sabat.core.settings import Settings
from sabat.integrations.card_gateway import CardGateway
from sabat.integrations.push import PushSender
from sabat.integrations.road_router import RoadRouter
from sabat.integrations.sms import SmsSender


class Runtime:
    def __init__(
        self,
        settings: Settings,
        *,
        clock: Clock,
        sms_sender: SmsSender,
        card_gateway: CardGateway | None,
        push_sender: PushSender | None,
    ) -> None:
        self.settings = settings
        self.clock = clock
        self.sms_sender = sms_sender
        self.card_gateway = card_gateway
        self.push_sender = push_sender
        self.database = Database(settings)
        self.road_router = RoadRouter(settings.geo_directory)


@dataclass(frozen=True)
class Job:
    """Periodic work. `run` is idempotent and safe to run in several workers at once."""

    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta


async def repeat_step(step: Callable[[AsyncSession, datetime], Awaitable[bool]], runtime: Runtime) -> None:
    """Run `step`, each time in its own transaction, until it returns False because no row is left."""
    has_processed_row = True
    while has_processed_row:
        async with runtime.database.begin() as session:
            has_processed_row = await step(session, runtime.clock.now())


def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


# Dependencies are coroutines because FastAPI runs plain functions in a thread.
async def provide_runtime(connection: HTTPConnection) -> Runtime:
    return get_runtime(connection)


async def provide_now(connection: HTTPConnection) -> datetime:
    return get_runtime(connection).clock.now()


async def provide_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Give a GET request a read session, and any other request one transaction that commits before the response."""
    database = get_runtime(request).database
    async with database.read() if request.method == "GET" else database.begin() as session:
        yield session


AppRuntime = Annotated[Runtime, Depends(provide_runtime)]
Now = Annotated[datetime, Depends(provide_now)]
Session = Annotated[AsyncSession, Depends(provide_session, scope="function")]
