"""Prints the OpenAPI document from which the app's API client is generated."""

import json
from typing import Any

from sabat.app import create_api
from sabat.core.errors import AppError
from sabat.core.events import Event


def list_error_codes(error_class: type[AppError]) -> set[str]:
    own_codes = {error_class.code} if "code" in vars(error_class) else set()
    return own_codes.union(*(list_error_codes(subclass) for subclass in error_class.__subclasses__()))


def build_openapi_document() -> dict[str, Any]:
    """Add what no route declares: the WebSocket event, and the error codes that the app must translate."""
    document = create_api().openapi()
    schemas = document["components"]["schemas"]
    event_schema = Event.model_json_schema(ref_template="#/components/schemas/{model}")
    schemas.update(event_schema.pop("$defs"), Event=event_schema)
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(list_error_codes(AppError))}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, ensure_ascii=False))
