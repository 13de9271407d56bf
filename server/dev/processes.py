"""Runs the production commands as child processes on loopback, for the multi-process tests and the fault run."""

import asyncio
import json
import os
import socket
import subprocess
import sys
from collections.abc import Awaitable, Callable
from contextlib import suppress
from pathlib import Path
from typing import Any, Self

import httpx

from dev.card_gateway import FakeCardGateway
from sabat.core.settings import Settings

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[1]
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


async def wait_until(condition: Callable[[], Awaitable[object]], timeout_seconds: float = WAIT_TIMEOUT_SECONDS) -> None:
    async with asyncio.timeout(timeout_seconds):
        while not await condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def create_card_gateway() -> FakeCardGateway:
    return FakeCardGateway(Settings().public_url)


def build_environment(settings: Settings, smtp_port: int) -> dict[str, str]:
    return {
        "PATH": os.environ["PATH"],
        "PYTHONPATH": str(SERVER_DIRECTORY),
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        **{name.upper(): str(value) for name, value in settings},
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "CARD_GATEWAY": f"{__name__}:create_card_gateway",
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "sabat@sabat.test",
        "SMTP_RECIPIENT_TEMPLATE": "{international}@sms.test",
    }


class ServerProcess:
    """One `sabat` command, which appends its standard output and standard error to `log_path`."""

    def __init__(self, arguments: list[str], environment: dict[str, str], log_path: Path) -> None:
        self.command = [str(Path(sys.executable).with_name("sabat")), *arguments]
        self.environment = environment
        self.log_path = log_path

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exc_info: object) -> None:
        self.kill()

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(self.command, env=self.environment, stdout=log, stderr=log)

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()

    def read_log_events(self) -> list[dict[str, Any]]:
        complete_lines = self.log_path.read_text().split("\n")[:-1]
        return [json.loads(line) for line in complete_lines]


class ApiProcess(ServerProcess):
    def __init__(self, environment: dict[str, str], log_path: Path) -> None:
        self.port = find_free_port()
        self.url = f"http://{HOST}:{self.port}"
        super().__init__(["serve", "--host", HOST, "--port", str(self.port)], environment, log_path)

    async def is_ready(self) -> bool:
        async with httpx.AsyncClient(trust_env=False) as client:
            with suppress(httpx.TransportError):
                return (await client.get(f"{self.url}/health")).is_success
        return False


class WorkerProcess(ServerProcess):
    def __init__(self, environment: dict[str, str], log_path: Path) -> None:
        super().__init__(["work"], environment, log_path)

    async def is_ready(self) -> bool:
        return any(event["event"] == "worker_started" for event in self.read_log_events())
