"""The production commands, as separate processes on one database."""

import asyncio
import json
import re
from contextlib import ExitStack
from datetime import UTC, datetime, timedelta

import httpx
import pytest
from websockets.asyncio.client import connect

from dev.processes import HOST, WAIT_TIMEOUT_SECONDS, ApiProcess, WorkerProcess, wait_until
from sabat.notifications.models import QueuedSms
from sabat.orders.enums import OrderStatus
from sabat.orders.models import Order
from tests.reliability.support import create_tokens, execute_sql
from tests.support.clock import FrozenClock

ORDER_COUNT = 20


@pytest.fixture
def clock():
    """The processes read the system clock, so a vendor's 5 minutes have passed for an order that a test places."""
    return FrozenClock(datetime.now(UTC) - timedelta(minutes=6))


@pytest.fixture
def start_processes(environment, tmp_path):
    with ExitStack() as stack:

        async def start_processes(process_type, count):
            processes = [process_type(environment, tmp_path / f"{index}.log") for index in range(count)]
            for process in processes:
                stack.enter_context(process)
            for process in processes:
                await wait_until(process.is_ready)
            return processes

        yield start_processes


@pytest.fixture
async def http_client():
    async with httpx.AsyncClient(trust_env=False, timeout=WAIT_TIMEOUT_SECONDS) as client:
        yield client


async def test_event_from_one_api_process_reaches_a_socket_on_the_other(start_processes, marketplace, http_client):
    first_api, second_api = await start_processes(ApiProcess, 2)
    order_id = await marketplace.place_order(marketplace.build_parcel())
    token = (await create_tokens(marketplace.factory, marketplace.customer)).access_token

    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS), connect(f"ws://{HOST}:{first_api.port}/events", proxy=None) as ws:
        await ws.send(token)
        await ws.recv()
        headers = {"Authorization": f"Bearer {token}"}
        await http_client.post(f"{second_api.url}/orders/{order_id}/cancel", json={}, headers=headers)
        event = json.loads(await ws.recv())

    assert event == {"topics": ["orders", "tracking", "captain"], "id": str(order_id)}


async def test_two_workers_refund_each_order_and_send_each_sms_once(start_processes, marketplace, factory, sms_inbox):
    await factory.credit_wallet(marketplace.customer, 229 * ORDER_COUNT)
    await start_processes(WorkerProcess, 2)

    async def is_work_done():
        open_orders = await factory.fetch_all(Order, Order.status != OrderStatus.CANCELLED)
        return not open_orders and not await factory.fetch_all(QueuedSms)

    await asyncio.gather(*(marketplace.place_order(payment_method="wallet") for _ in range(ORDER_COUNT)))
    await wait_until(is_work_done)

    assert await marketplace.fetch_balance("wallet") == 229 * ORDER_COUNT
    assert len(sms_inbox.texts) == len(set(sms_inbox.texts)) == ORDER_COUNT


async def test_api_output_is_json_without_codes_tokens_or_input(start_processes, runtime, http_client, sms_inbox):
    [api] = await start_processes(ApiProcess, 1)
    phone = "+201001234567"
    await http_client.post(f"{api.url}/auth/otp/request", json={"phone": phone})
    code = re.search(r"[0-9]{6}", sms_inbox.texts[0]).group()
    tokens = (await http_client.post(f"{api.url}/auth/otp/verify", json={"phone": phone, "code": code})).json()
    headers = {"Authorization": f"Bearer {tokens['access_token']}"}

    await http_client.get(f"{api.url}/geo/search?q=insulin", headers=headers)
    await http_client.get(f"{api.url}/unknown/insulin")
    async with connect(f"ws://{HOST}:{api.port}/events?q=insulin", proxy=None):
        pass
    # PostgreSQL's message for this violation quotes the row, with its name and phone.
    await execute_sql(runtime, "ALTER TABLE users ADD CONSTRAINT no_insulin CHECK (name <> 'insulin')")
    try:
        failure = await http_client.patch(f"{api.url}/me", json={"name": "insulin"}, headers=headers)
    finally:
        await execute_sql(runtime, "ALTER TABLE users DROP CONSTRAINT no_insulin")

    [error_event] = [event for event in api.read_log_events() if event["level"] == "error"]
    assert error_event["request_id"] == failure.headers["X-Request-Id"]
    assert error_event["exception"][1]["constraint"] == "no_insulin"
    private_values = ["insulin", code, phone[1:], tokens["access_token"], tokens["refresh_token"]]
    assert [value for value in private_values if re.search(rf"(?<![\w.]){value}\b", api.log_path.read_text())] == []
