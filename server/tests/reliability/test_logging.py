import asyncio
import io
import json
import logging
from contextlib import redirect_stdout

import pytest
import structlog
from apscheduler.events import EVENT_JOB_ERROR
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from structlog.testing import capture_logs

from sabat.core.logging import configure_json_logging

PRIVATE_TEXT = "insulin"


@pytest.fixture
def log_output():
    """Log as in production for one test."""
    config, handlers = structlog.get_config(), logging.root.handlers[:]
    with redirect_stdout(io.StringIO()) as output:
        configure_json_logging()
    structlog.configure(cache_logger_on_first_use=False)
    yield output
    structlog.configure(**config)
    logging.root.handlers = handlers
    logging.captureWarnings(False)


async def raise_private_error():
    raise ValueError(PRIVATE_TEXT)


async def test_request_event_names_the_operation_and_the_request_id(client):
    with capture_logs(processors=[structlog.contextvars.merge_contextvars]) as events:
        response = await client.get("/health")

    [event] = events
    assert (event["operation"], event["status"]) == ("check_health", 200)
    assert event["request_id"] == response.headers["X-Request-Id"]


async def test_unhandled_exception_returns_the_error_body(app, client):
    app.get("/failure")(raise_private_error)

    response = await client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Internal server error", "details": {}}


async def test_failed_job_is_logged_without_its_message(log_output):
    scheduler, has_failed = AsyncIOScheduler(timezone="UTC"), asyncio.Event()
    scheduler.add_listener(lambda event: has_failed.set(), EVENT_JOB_ERROR)
    scheduler.add_job(raise_private_error, misfire_grace_time=None)

    scheduler.start()
    await has_failed.wait()
    scheduler.shutdown()

    output = log_output.getvalue()
    assert json.loads(output)["exception"][0]["type"] == "ValueError"
    assert PRIVATE_TEXT not in output


async def test_asyncio_error_report_is_logged_without_its_values(log_output):
    task = asyncio.create_task(raise_private_error())
    await asyncio.wait([task])

    context = {"message": "Task exception was never retrieved", "exception": task.exception(), "future": task}
    asyncio.get_running_loop().default_exception_handler(context)

    output = log_output.getvalue()
    assert json.loads(output)["event"] == "Task exception was never retrieved"
    assert PRIVATE_TEXT not in output
