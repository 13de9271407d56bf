from dataclasses import dataclass
from types import SimpleNamespace

from tests.reliability.database_snapshot import DatabaseSnapshot
from tests.reliability.operation_case import OperationCase


@dataclass
class ApiSurface:
    """The operations of the OpenAPI file, with the case of each."""

    operations: dict
    cases: dict[str, OperationCase]
    records: SimpleNamespace
    snapshot: DatabaseSnapshot

    def select_cases(self, *access_levels):
        return {name: case for name, case in self.cases.items() if case.access in access_levels}

    async def send_request(self, name, case, **options):
        """Send the case as its caller, then undo its writes."""
        response = await case.send_request(case.caller.client, self.operations[name], **options)
        if response.is_success and response.request.method != "GET":
            self.snapshot.restore()
        return response

    async def find_unexpected_statuses(self, cases, expected_status, **options):
        """Return the status of each operation that does not answer `expected_status`."""
        statuses = {name: (await self.send_request(name, case, **options)).status_code for name, case in cases.items()}
        return {name: status for name, status in statuses.items() if status != expected_status}
