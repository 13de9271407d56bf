import json
from dataclasses import dataclass
from enum import Enum, auto
from typing import Any
from uuid import uuid4

from tests.support.factory import Actor


class Access(Enum):
    PUBLIC = auto()
    # Any signed-in user: the operation uses public records, or only the caller's own.
    USER = auto()
    # The request names a record that only its parties can use.
    PARTY = auto()
    # The staff of the vendor in the path.
    STAFF = auto()
    CAPTAIN = auto()
    ADMIN = auto()


@dataclass(frozen=True)
class OperationCase:
    """A request that succeeds when `caller` sends it."""

    access: Access
    caller: Actor
    path_values: dict[str, Any]
    body: Any
    query: dict[str, Any]
    file: tuple[str, bytes] | None

    async def send_request(self, client, operation, **options):
        headers = {"Idempotency-Key": str(uuid4())}
        if self.file:
            options |= {"data": self.body, "files": {"file": self.file}}
        elif self.body is not None:
            # Unlike httpx's encoder, this one can send lone surrogates and NaN.
            options["content"] = json.dumps(self.body, default=str)
            headers["Content-Type"] = "application/json"
        url = operation.path.format(**self.path_values)
        return await client.request(operation.method, url, params=self.query, headers=headers, **options)


def create_case(access, caller, body=None, *, query=None, file=None, **path_values):
    return OperationCase(access, caller, path_values, body, query or {}, file)
