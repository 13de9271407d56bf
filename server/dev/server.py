"""The dev entry: the API, the worker and the simulator in one process, with stand-ins and demo data."""

import asyncio
from contextlib import suppress
from pathlib import Path

import psycopg
import uvicorn
from fastapi import FastAPI, Request, Response
from fastapi.middleware.cors import CORSMiddleware
from pydantic import ValidationError
from starlette.middleware.base import RequestResponseEndpoint

from dev.card_gateway import FakeCardGateway
from dev.card_page import create_card_page_router
from dev.clock import AdjustableClock
from dev.demo.accounts import DEMO_SIGN_INS
from dev.demo.seed import seed_demo_data
from dev.geodata import prepare_geodata
from dev.logging import configure_console_logging
from dev.router import create_dev_router
from dev.senders import FakePushSender, FakeSmsSender
from dev.settings import DevSettings
from dev.simulator.loop import run_simulator
from sabat.app import create_app
from sabat.core.provisioning import create_database_if_missing, migrate_database
from sabat.runtime import Runtime
from sabat.worker import run_worker

DATABASE_HELP = (
    "Cannot use the PostgreSQL server: {error}\n"
    "Start one and set DATABASE_URL, for example postgresql://user:password@localhost:5432"
)


def create_dev_app(settings: DevSettings) -> FastAPI:
    server_settings = settings.create_server_settings(f"http://localhost:{settings.port}")
    clock, sms_sender, card_gateway = AdjustableClock(), FakeSmsSender(), FakeCardGateway(server_settings.public_url)
    runtime = Runtime(
        server_settings, clock=clock, sms_sender=sms_sender, card_gateway=card_gateway, push_sender=FakePushSender()
    )
    app = create_app(runtime)
    app.include_router(create_dev_router(clock, sms_sender))
    app.include_router(create_card_page_router(card_gateway))

    @app.middleware("http")
    async def follow_request_host(request: Request, call_next: RequestResponseEndpoint) -> Response:
        """A phone reaches this server at another address than a browser does, and must reach the card page too."""
        card_gateway.public_url = str(request.base_url).removesuffix("/")
        return await call_next(request)

    # The browser preview runs on another origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    return app


def print_instructions(settings: DevSettings) -> None:
    print(f"\nSabat API: http://localhost:{settings.port} (reference at /docs)")
    print("With `npm run dev`, open http://localhost:8081 in a browser, or scan the QR code with a development build.")
    print("Sign in with any Egyptian mobile number; the code appears in this log. Demo accounts:")
    for role, phone in DEMO_SIGN_INS.items():
        print(f"  {role:<12}{phone.removeprefix('+2')}")
    print(flush=True)


async def prepare_data(runtime: Runtime, osm_file: Path | None) -> None:
    await prepare_geodata(runtime, osm_file)
    await seed_demo_data(runtime)


async def serve(settings: DevSettings) -> None:
    app = create_dev_app(settings)
    runtime: Runtime = app.state.runtime
    await prepare_data(runtime, settings.osm_file)
    print_instructions(settings)

    server = uvicorn.Server(uvicorn.Config(app, settings.host, settings.port, log_level="warning"))
    async with asyncio.TaskGroup() as task_group:
        background_tasks = [task_group.create_task(run_worker(runtime))]
        if settings.demo_simulator:
            background_tasks.append(task_group.create_task(run_simulator(runtime)))
        await server.serve()
        for task in background_tasks:
            task.cancel()


def main() -> None:
    configure_console_logging()
    try:
        settings = DevSettings()
        create_database_if_missing(settings.database_url)
    except ValidationError as error:
        raise SystemExit("\n".join(failure["msg"] for failure in error.errors())) from error
    except psycopg.Error as error:
        raise SystemExit(DATABASE_HELP.format(error=error)) from error
    migrate_database(settings.database_url)
    with suppress(KeyboardInterrupt):
        asyncio.run(serve(settings))


if __name__ == "__main__":
    main()
