"""Each refusal below repeats a request that succeeds for its own caller, so its ids and its body are valid."""

import json
import re
from dataclasses import replace

from tests.reliability.operation_case import Access

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def replace_caller(cases, caller):
    return {name: replace(case, caller=caller) for name, case in cases.items()}


async def test_every_operation_has_a_case(api_surface):
    """Add a new operation's case to customer_cases.py or role_cases.py."""
    assert api_surface.operations.keys() == api_surface.cases.keys()


async def test_authorized_caller_succeeds(api_surface):
    responses = {name: await api_surface.send_request(name, case) for name, case in api_surface.cases.items()}

    assert {name: response.text for name, response in responses.items() if not response.is_success} == {}


async def test_anonymous_caller_gets_401(api_surface):
    cases = api_surface.select_cases(*set(Access) - {Access.PUBLIC})

    assert await api_surface.find_unexpected_statuses(cases, 401, auth=None) == {}


async def test_staff_and_captain_get_403_from_admin_operations(api_surface):
    cases = replace_caller(api_surface.select_cases(Access.ADMIN), api_surface.records.stranger)

    assert await api_surface.find_unexpected_statuses(cases, 403) == {}


async def test_customer_gets_403_from_captain_operations(api_surface):
    cases = replace_caller(api_surface.select_cases(Access.CAPTAIN), api_surface.records.customer)

    assert await api_surface.find_unexpected_statuses(cases, 403) == {}


async def test_customer_gets_404_from_staff_operations(api_surface):
    cases = replace_caller(api_surface.select_cases(Access.STAFF), api_surface.records.customer)

    assert await api_surface.find_unexpected_statuses(cases, 404) == {}


async def test_stranger_gets_404_for_another_users_record(api_surface):
    job_cases = {name: case for name, case in api_surface.select_cases(Access.CAPTAIN).items() if case.path_values}
    cases = api_surface.select_cases(Access.PARTY, Access.STAFF) | job_cases

    assert await api_surface.find_unexpected_statuses(replace_caller(cases, api_surface.records.stranger), 404) == {}


async def test_staff_get_404_for_another_vendors_record_under_their_own_vendor_id(api_surface):
    records = api_surface.records
    cases = {
        name: replace(
            case,
            caller=records.stranger,
            path_values=case.path_values | {"vendor_id": records.stranger_vendor_ids[case.path_values["vendor_id"]]},
        )
        for name, case in api_surface.select_cases(Access.STAFF).items()
        if sum(parameter.endswith("_id") for parameter in case.path_values) > 1
    }

    assert await api_surface.find_unexpected_statuses(cases, 404) == {}


async def test_strangers_lists_hold_no_private_record(api_surface):
    records = api_surface.records
    private_cases = api_surface.select_cases(Access.PARTY).values()
    private_ids = set(UUID_PATTERN.findall(json.dumps([case.path_values for case in private_cases], default=str)))
    cases = replace_caller(api_surface.select_cases(Access.USER, Access.CAPTAIN), records.stranger)

    leaked_ids = {
        name: private_ids & set(UUID_PATTERN.findall((await api_surface.send_request(name, case)).text))
        for name, case in cases.items()
        if api_surface.operations[name].method == "get" and not case.path_values
    }

    assert {name: ids for name, ids in leaked_ids.items() if ids} == {"list_listings": {records.item["id"]}}
