"""Runs the installed `sabat` program as an operator does, configured only by its environment."""

import json
import os
import re
import subprocess
import sys
import time
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from uuid import uuid4

import httpx

from tests.support.factory import encode_image
from tests.support.sms_inbox import SmsInbox

SABAT_PATH = Path(sys.executable).with_name("sabat")
TIMEOUT_SECONDS = 120
# What libpq needs to connect as the user who runs the tests.
INHERITED_VARIABLE_PATTERN = re.compile(r"HOME|USER|PG.*")


def run_sabat(environment, directory, *arguments):
    return subprocess.run(
        [SABAT_PATH, *arguments],
        env=build_environment(environment),
        cwd=directory,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


def build_environment(values):
    return {name: value for name, value in os.environ.items() if INHERITED_VARIABLE_PATTERN.fullmatch(name)} | values


def wait_until(get_result):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx.ConnectError):
            if result := get_result():
                return result
        time.sleep(0.2)
    raise TimeoutError(f"get_result returned nothing within {TIMEOUT_SECONDS} s")


@dataclass
class SignedInUser:
    client: httpx.Client
    access_token: str

    def send_request(self, method, path, body=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", "Idempotency-Key": str(uuid4())}
        response = self.client.request(method, path, json=body, headers=headers, **options)
        assert response.is_success, response.text
        return response.json() if response.content else None

    def upload_document(self):
        return self.send_request("POST", "/images", data={"purpose": "document"}, files={"file": encode_image()})["id"]


@dataclass
class Deployment:
    environment: dict[str, str]
    directory: Path
    client: httpx.Client
    inbox: SmsInbox
    processes: list[subprocess.Popen] = field(default_factory=list)

    def run_command(self, *arguments):
        result = run_sabat(self.environment, self.directory, *arguments)
        assert result.returncode == 0, result.stderr
        return result.stdout

    def run_admin_command(self, admin_phone, *arguments):
        return json.loads(self.run_command("admin", *arguments, "--admin", admin_phone))

    def start_processes(self):
        for arguments in (["serve", "--port", str(self.client.base_url.port)], ["work"]):
            environment = build_environment(self.environment)
            self.processes.append(subprocess.Popen([SABAT_PATH, *arguments], env=environment, cwd=self.directory))
        wait_until(lambda: self.client.get("/health").is_success)

    def stop_processes(self):
        for process in self.processes:
            process.terminate()
            process.wait(TIMEOUT_SECONDS)

    def sign_in(self, phone, name):
        self.client.post("/auth/otp/request", json={"phone": phone}).raise_for_status()
        text = self.inbox.texts[self.inbox.recipients.index(f"{phone}@sms.example.com")]
        [code] = re.findall(r"[0-9]{6}", text)
        tokens = self.client.post("/auth/otp/verify", json={"phone": phone, "code": code}).raise_for_status().json()
        user = SignedInUser(self.client, tokens["access_token"])
        user.send_request("PATCH", "/me", {"name": name})
        return user
