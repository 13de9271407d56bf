from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
from sqlmodel import select

from sabat.app import create_app
from sabat.core.rate_limits import RateLimit, RateLimitWindow, consume_rate_limit, delete_expired_rate_limit_windows
from sabat.runtime import Runtime


async def request_top_up(user, key=None):
    headers = {"Idempotency-Key": key or str(uuid4())}
    return await user.client.post("/wallet/top-ups", json={"amount": "100"}, headers=headers)


async def set_request_counts(factory, request_count):
    for window in await factory.fetch_all(RateLimitWindow):
        await factory.update(RateLimitWindow, window.key, request_count=request_count)


async def test_limit_is_shared_with_another_api_instance(client, settings, clock, sms_sender):
    other_runtime = Runtime(settings, clock=clock, sms_sender=sms_sender, card_gateway=None, push_sender=None)
    transport = httpx.ASGITransport(create_app(other_runtime))
    await client.post("/auth/otp/request", json={"phone": "01001234567"})

    async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as other_client:
        response = await other_client.post("/auth/otp/request", json={"phone": "01001234567"})
    await other_runtime.database.engine.dispose()

    assert (response.status_code, response.headers["Retry-After"]) == (429, "60")


async def test_61st_top_up_in_an_hour_returns_429(factory):
    user = await factory.create_user()
    await request_top_up(user)
    await set_request_counts(factory, 59)

    assert [(await request_top_up(user)).status_code for _ in range(2)] == [201, 429]


async def test_replayed_top_up_is_not_counted(factory):
    user = await factory.create_user()
    await request_top_up(user, "top-up-key")
    await set_request_counts(factory, 60)

    assert (await request_top_up(user, "top-up-key")).status_code == 201


@pytest.mark.parametrize("action", ["checkout-session", "check"])
async def test_31st_gateway_call_in_a_minute_returns_429(factory, action):
    user = await factory.create_user()
    path = f"/payments/{(await request_top_up(user)).json()['id']}/{action}"
    await user.client.post(path)
    await set_request_counts(factory, 29)

    assert [(await user.client.post(path)).status_code for _ in range(2)] == [200, 429]


async def test_61st_catalog_export_in_an_hour_returns_429(marketplace, factory):
    path = f"/staff/vendors/{marketplace.vendor.id}/catalog/export?format=csv"
    await marketplace.staff.client.get(path)
    await set_request_counts(factory, 59)

    assert [(await marketplace.staff.client.get(path)).status_code for _ in range(2)] == [200, 429]


async def test_cleanup_skips_a_window_that_a_request_has_locked(runtime, factory):
    """A request locks several windows, so waiting for one could deadlock with it."""
    limit = RateLimit("test", 1, timedelta(seconds=1))
    async with runtime.database.begin() as session:
        for subject in ("locked", "unlocked"):
            await consume_rate_limit(session, limit, subject, factory.now)

    async with runtime.database.begin() as request_session, runtime.database.begin() as cleanup_session:
        is_locked = RateLimitWindow.key == limit.build_key("locked")
        await request_session.exec(select(RateLimitWindow).where(is_locked).with_for_update())
        await delete_expired_rate_limit_windows(cleanup_session, factory.now + timedelta(seconds=2))

    assert [window.key for window in await factory.fetch_all(RateLimitWindow)] == [limit.build_key("locked")]
