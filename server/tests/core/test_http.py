import asyncio


async def test_health_returns_200(client):
    assert (await client.get("/health")).status_code == 200


async def test_unknown_path_returns_the_error_body(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "message": "Not Found", "details": {}}


async def test_body_over_256_kb_returns_413(client):
    response = await client.post("/auth/otp/request", json={"phone": "1" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_response_carries_the_server_time(client):
    assert (await client.get("/health")).headers["X-Server-Time"] == "2027-01-11T10:00:00.000+00:00"


async def test_200_concurrent_requests_succeed_on_a_pool_of_15(factory):
    user = await factory.create_user()

    responses = await asyncio.gather(*(user.client.get("/me") for _ in range(200)))

    assert [response.status_code for response in responses] == [200] * 200
