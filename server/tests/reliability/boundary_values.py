"""Variants of a valid request in which one value is extreme. Random data rarely gets this far past validation."""

from dataclasses import replace
from uuid import UUID

from sabat.core.pagination import encode_cursor

NIL_ID = UUID(int=0)
VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
    "time": ["23:59:59.999999", "12:00:00+05:00"],
    "uuid": [str(NIL_ID)],
}
VALUES_BY_TYPE = {
    "integer": [-1, 2**31, 10**30],
    "number": [float("nan"), 1e308, 5e-324],
    "string": ["", "a\x00", "\ud800", "%_\\'{0}", "9" * 20, "NaN"],
    "null": [None],
}
SORT_VALUES = [*VALUES_BY_FORMAT["date-time"], 2**31, 10**400, 1e308, "NaN", "1e999999", "a\x00"]
CURSORS = [
    encode_cursor(sort_key)
    for value in SORT_VALUES
    for sort_key in [(value,), (value, NIL_ID), (True, value, NIL_ID), (value, NIL_ID, value, NIL_ID)]
]


def resolve_schema(schema, components):
    return components[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema


def iterate_variants(schema, valid_value, components):
    schema = resolve_schema(schema, components)
    if options := schema.get("anyOf") or schema.get("oneOf"):
        for option in options:
            yield from iterate_variants(option, valid_value, components)
    elif "properties" in schema:
        if isinstance(valid_value, dict) and valid_value.keys() >= set(schema.get("required", [])):
            for name, field in schema["properties"].items():
                for variant in iterate_variants(field, valid_value.get(name), components):
                    yield valid_value | {name: variant}
    elif schema.get("type") == "array":
        first_item = valid_value[0] if valid_value else None
        yield from ([], [first_item, first_item])
        yield from ([variant] for variant in iterate_variants(schema["items"], first_item, components))
    elif "enum" in schema:
        yield from schema["enum"][:5]
    elif "const" not in schema:
        yield from (schema[bound] for bound in ("minimum", "maximum") if bound in schema)
        yield from VALUES_BY_FORMAT.get(schema.get("format")) or VALUES_BY_TYPE.get(schema.get("type"), [])


def iterate_boundary_cases(operation, case):
    definition, components = operation.definition.raw, operation.schema.raw_schema["components"]["schemas"]
    if content := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        yield from (replace(case, body=body) for body in iterate_variants(content["schema"], case.body, components))

    schemas = {parameter["name"]: parameter["schema"] for parameter in definition.get("parameters", [])}
    for name, schema in schemas.items():
        # A URL cannot carry a lone surrogate.
        values = [value for value in iterate_variants(schema, None, components) if value not in (None, "\ud800")]
        if name in case.path_values:
            yield from (replace(case, path_values=case.path_values | {name: value}) for value in values)
        elif name == "cursor":
            yield from iterate_cursor_cases(case, schemas, components)
        elif name != "Idempotency-Key":
            yield from (replace(case, query=case.query | {name: value}) for value in values)


def iterate_cursor_cases(case, schemas, components):
    """Each sort order has its own kind of cursor."""
    sort_queries = [{}]
    if "sort" in schemas:
        sort_queries = [{"sort": value} for value in resolve_schema(schemas["sort"], components)["enum"]]
    for sort_query in sort_queries:
        yield from (replace(case, query=case.query | sort_query | {"cursor": cursor}) for cursor in CURSORS)
