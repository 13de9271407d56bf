"""Logs are JSON lines. They hold nothing that a user sent: no path, query string, body or exception message."""

import logging
import sys
import time
import traceback
from collections.abc import Iterator
from typing import Any
from uuid import uuid4

import psycopg
import structlog
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor

from sabat.core.clock import Clock
from sabat.core.error_handlers import handle_app_error
from sabat.core.errors import InternalError

logger = structlog.get_logger()


def configure_json_logging() -> None:
    """Send this process's events, and the warnings of libraries such as uvicorn, to standard output."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(lambda exc_info: list(describe_exceptions(exc_info[1]))),
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[structlog.stdlib.add_logger_name, keep_first_line, *processors],
        processor=structlog.processors.JSONRenderer(),
    )
    # At INFO, uvicorn logs the URL of each WebSocket.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)


def keep_first_line(wrapped_logger: Any, method_name: str, event: EventDict) -> EventDict:
    """The later lines of asyncio's messages and of Pydantic's warnings quote exceptions and values."""
    event["event"] = event["event"].partition("\n")[0]
    return event


def describe_exceptions(error: BaseException | None) -> Iterator[dict[str, Any]]:
    """Describe `error` and its causes without their messages, in which PostgreSQL and Pydantic quote values."""
    if error is None:
        return
    frames = traceback.walk_tb(error.__traceback__)
    description: dict[str, Any] = {
        "type": type(error).__name__,
        "frames": [f"{frame.f_code.co_filename}:{line_number}" for frame, line_number in frames],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    yield description
    for cause in error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]:
        yield from describe_exceptions(cause)


class RequestContextMiddleware:
    """Adds the request id and server time headers, logs each request, and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [
                    *message["headers"],
                    (b"x-request-id", request_id.encode()),
                    (b"x-server-time", self.clock.now().isoformat(timespec="milliseconds").encode()),
                ]
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception:
                logger.exception("request_failed")
                if status_code is None:
                    response = await handle_app_error(Request(scope), InternalError("Internal server error"))
                    await response(scope, receive, send_with_headers)
            finally:
                duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
                operation = scope["route"].name if "route" in scope else None
                logger.info("request", operation=operation, status=status_code, duration_ms=duration_ms)
