"""No input causes a 5xx, or a response that the OpenAPI file does not describe."""

from dataclasses import replace

import pytest
from schemathesis.checks import not_a_server_error
from schemathesis.errors import FailureGroup
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.reliability.boundary_values import iterate_boundary_cases
from tests.reliability.generated_values import iterate_generated_cases
from tests.reliability.operation_case import Access

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
ACCESS_LEVELS_BY_ROLE = {
    "customer": [Access.PUBLIC, Access.USER, Access.PARTY],
    "staff": [Access.STAFF],
    "captain": [Access.CAPTAIN],
    "admin": [Access.ADMIN],
}


async def find_failures(api_surface, name, cases):
    failures = []
    for case in cases:
        response = await api_surface.send_request(name, case)
        # The checks read the request's body, which is a stream for an upload.
        await response.request.aread()
        example = api_surface.operations[name].Case(path_parameters=case.path_values)
        try:
            example.validate_response(response, checks=CHECKS)
        except FailureGroup as group:
            failures.append(f"{name}: {group.exceptions[0].title}: {response.request.url} {case.body!a}")
    return failures


@pytest.mark.parametrize("role", ACCESS_LEVELS_BY_ROLE)
async def test_generated_and_extreme_input_gets_a_documented_response(api_surface, role):
    failures = []
    for name, case in api_surface.select_cases(*ACCESS_LEVELS_BY_ROLE[role]).items():
        operation = api_surface.operations[name]
        variants = [case, *iterate_generated_cases(operation, case), *iterate_boundary_cases(operation, case)]
        failures += await find_failures(api_surface, name, variants)

    assert not failures, "\n".join(failures)


async def test_extreme_content_of_the_other_order_types_gets_a_documented_response(api_surface):
    records, case = api_surface.records, api_surface.cases["place_order"]
    failures = []
    for content in (records.marketplace.build_parcel(), records.marketplace.build_errand(), records.offer_content):
        total = (await records.marketplace.request_quote(content)).json()["total"]
        valid_case = replace(case, body=case.body | {"content": content, "expected_total": total})
        variants = iterate_boundary_cases(api_surface.operations["place_order"], valid_case)
        failures += await find_failures(api_surface, "place_order", variants)

    assert not failures, "\n".join(failures)
