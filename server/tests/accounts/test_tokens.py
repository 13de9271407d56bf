import pytest

from sabat.accounts.models import Login
from sabat.accounts.tokens import create_token_pair


@pytest.fixture
async def tokens(factory, settings):
    await factory.create_user()
    [login] = await factory.fetch_all(Login)
    return create_token_pair(settings, login, factory.now)


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refresh_token": refresh_token})


async def get_profile_status(client, access_token):
    return (await client.get("/me", headers={"Authorization": f"Bearer {access_token}"})).status_code


async def test_request_without_a_token_returns_401(client):
    assert (await client.get("/me")).status_code == 401


async def test_access_token_expires_after_15_minutes(client, tokens, clock):
    clock.advance(minutes=15)

    assert await get_profile_status(client, tokens.access_token) == 401


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert await get_profile_status(client, tokens.refresh_token) == 401


async def test_refresh_returns_a_working_access_token(client, tokens, clock):
    clock.advance(days=59)

    response = await refresh_tokens(client, tokens.refresh_token)

    assert await get_profile_status(client, response.json()["access_token"]) == 200


async def test_refresh_token_expires_after_60_days(client, tokens, clock):
    clock.advance(days=60)

    assert (await refresh_tokens(client, tokens.refresh_token)).status_code == 401


async def test_repeated_refresh_within_30_seconds_returns_the_same_refresh_token(client, tokens, clock):
    first = await refresh_tokens(client, tokens.refresh_token)
    clock.advance(seconds=30)

    second = await refresh_tokens(client, tokens.refresh_token)

    assert second.json()["refresh_token"] == first.json()["refresh_token"]


async def test_later_reuse_of_a_refresh_token_revokes_the_login(client, tokens, clock):
    rotated = (await refresh_tokens(client, tokens.refresh_token)).json()
    clock.advance(seconds=31)

    await refresh_tokens(client, tokens.refresh_token)

    assert (await refresh_tokens(client, rotated["refresh_token"])).status_code == 401


async def test_sign_out_ends_access_at_once(client, tokens):
    await client.post("/auth/sign-out", json={"refresh_token": tokens.refresh_token})

    assert await get_profile_status(client, tokens.access_token) == 401
