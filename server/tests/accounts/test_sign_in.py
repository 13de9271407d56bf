import re

import pytest

PHONE = "+201001234567"


async def request_code(client, phone=PHONE):
    return await client.post("/auth/otp/request", json={"phone": phone})


async def verify_code(client, code, phone=PHONE):
    return await client.post("/auth/otp/verify", json={"phone": phone, "code": code})


def get_last_code(sms_sender):
    return re.search(r"[0-9]{6}", sms_sender.messages[-1].text)[0]


async def test_new_user_has_no_points_and_an_empty_wallet(client, sms_sender):
    await request_code(client)
    tokens = (await verify_code(client, get_last_code(sms_sender))).json()

    profile = (await client.get("/me", headers={"Authorization": f"Bearer {tokens['access_token']}"})).json()

    assert (profile["phone"], profile["points"], profile["wallet_balance"]) == (PHONE, 0, "0.00")


async def test_two_spellings_of_a_phone_reach_one_account(client, sms_sender, clock):
    await request_code(client, "٠١٠٠١٢٣٤٥٦٧")
    first = await verify_code(client, get_last_code(sms_sender), "٠١٠٠١٢٣٤٥٦٧")
    clock.advance(seconds=60)
    await request_code(client)

    second = await verify_code(client, get_last_code(sms_sender))

    assert second.json()["user_id"] == first.json()["user_id"]


async def test_invalid_phone_is_reported_at_its_field(client):
    response = await request_code(client, "0223456789")

    assert response.status_code == 422
    assert response.json()["details"]["fields"] == [{"field": "phone", "rule": "invalid_phone", "limit": None}]


async def test_second_request_within_60_seconds_returns_429(client, sms_sender, clock):
    await request_code(client, "01001234567")
    clock.advance(seconds=10)

    response = await request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "50")
    assert len(sms_sender.messages) == 1


async def test_sixth_request_within_an_hour_returns_429(client, clock):
    for _ in range(5):
        await request_code(client)
        clock.advance(seconds=60)

    response = await request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3300")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(client, sms_sender, wrong_attempt_count, expected_status):
    await request_code(client)
    for _ in range(wrong_attempt_count):
        await verify_code(client, "wrong")

    response = await verify_code(client, get_last_code(sms_sender))

    assert response.status_code == expected_status


async def test_code_expires_after_five_minutes(client, sms_sender, clock):
    await request_code(client)
    clock.advance(minutes=5)

    response = await verify_code(client, get_last_code(sms_sender))

    assert response.json()["code"] == "code_expired"


async def test_code_works_once(client, sms_sender):
    await request_code(client)
    await verify_code(client, get_last_code(sms_sender))

    response = await verify_code(client, get_last_code(sms_sender))

    assert response.json()["code"] == "code_expired"


async def test_new_code_invalidates_the_previous_one(client, sms_sender, clock):
    await request_code(client)
    previous_code = get_last_code(sms_sender)
    clock.advance(seconds=60)
    await request_code(client)

    response = await verify_code(client, previous_code)

    assert response.json()["code"] == "wrong_code"


async def test_code_in_arabic_digits_is_accepted(client, sms_sender):
    await request_code(client)
    arabic_code = get_last_code(sms_sender).translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    response = await verify_code(client, arabic_code)

    assert response.status_code == 200


async def test_failed_sms_allows_an_immediate_retry(client, sms_sender):
    sms_sender.is_available = False
    failure = await request_code(client)
    sms_sender.is_available = True

    retry = await request_code(client)

    assert (failure.json()["code"], retry.status_code) == ("sms_unavailable", 200)
