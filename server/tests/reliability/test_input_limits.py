import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


def iterate_request_schemas(schema, components, path):
    """Yield each schema within `schema`, with the path of its field."""
    if "$ref" in schema:
        path = schema["$ref"].rpartition("/")[2]
        schema = components[path]
    yield path, schema
    for name, field in schema.get("properties", {}).items():
        yield from iterate_request_schemas(field, components, f"{path}.{name}")
    for child in [*schema.get("anyOf", []), *schema.get("oneOf", []), *filter(None, [schema.get("items")])]:
        yield from iterate_request_schemas(child, components, path)


@pytest.mark.parametrize("body", ["[" * 100_000 + "]" * 100_000, '{"a":' * 40_000 + "1" + "}" * 40_000], ids=len)
async def test_deeply_nested_json_returns_422(client, body):
    response = await client.post("/auth/otp/request", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["message"]) == (422, "The request body is nested too deeply")


async def test_endless_body_is_refused_after_256_kb(client):
    chunk_count = 0

    async def stream_body():
        nonlocal chunk_count
        while True:
            chunk_count += 1
            yield b" " * 1024

    response = await client.post("/auth/otp/request", content=stream_body(), headers=JSON_HEADERS)

    assert (response.status_code, chunk_count) == (413, 257)


async def test_integer_of_100_000_digits_is_refused(client):
    response = await client.post("/auth/otp/request", content="1" * 100_000, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_input")


def test_every_list_in_a_request_body_has_a_maximum_length(operations):
    unbounded_fields = {
        path
        for name, operation in operations.items()
        for content in operation.definition.raw.get("requestBody", {}).get("content", {}).values()
        for path, schema in iterate_request_schemas(
            content["schema"], operation.schema.raw_schema["components"]["schemas"], name
        )
        if schema.get("type") == "array" and "maxItems" not in schema
    }

    assert unbounded_fields == set()
