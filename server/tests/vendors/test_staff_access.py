"""Who may call each staff endpoint of the settings and the catalog editor."""

from uuid import uuid4

import pytest

from sabat.core.types import ApprovalStatus
from tests.support.responses import get_error
from tests.vendors.support import create_staffed_vendor

pytestmark = pytest.mark.anyio

RECORD_ID = "00000000-0000-4000-8000-000000000001"
OWNER_ENDPOINTS = [("PUT", "/profile"), ("GET", "/members"), ("POST", "/members")]
ENDPOINTS = [
    *OWNER_ENDPOINTS,
    ("GET", "/settings"),
    ("PUT", "/pause"),
    ("PUT", "/hours"),
    ("GET", "/sections"),
    ("POST", "/sections"),
    ("PUT", "/section-order"),
    ("PUT", f"/sections/{RECORD_ID}"),
    ("DELETE", f"/sections/{RECORD_ID}"),
    ("GET", "/products"),
    ("POST", "/products"),
    ("GET", "/barcode-match"),
    ("GET", f"/products/{RECORD_ID}"),
    ("PUT", f"/products/{RECORD_ID}"),
    ("PUT", f"/products/{RECORD_ID}/stock"),
    ("DELETE", f"/products/{RECORD_ID}"),
]


async def collect_errors(client, url, endpoints):
    return {get_error(await client.request(method, url + path, json={})) for method, path in endpoints}


async def test_anonymous_caller_gets_401(client):
    assert await collect_errors(client, f"/staff/vendors/{uuid4()}", ENDPOINTS) == {(401, "unauthorized")}


async def test_owner_of_another_vendor_gets_404(factory):
    staffed_vendor, other_staffed_vendor = await create_staffed_vendor(factory), await create_staffed_vendor(factory)

    assert await collect_errors(other_staffed_vendor.owner.client, staffed_vendor.url, ENDPOINTS) == {
        (404, "not_found")
    }


@pytest.mark.parametrize("status", [ApprovalStatus.PENDING, ApprovalStatus.REJECTED, ApprovalStatus.SUSPENDED])
async def test_unapproved_vendor_gets_403(factory, status):
    staffed_vendor = await create_staffed_vendor(factory, status=status)

    assert await collect_errors(staffed_vendor.owner.client, staffed_vendor.url, ENDPOINTS) == {
        (403, "vendor_not_approved")
    }


async def test_member_cannot_call_owner_endpoints(factory):
    staffed_vendor = await create_staffed_vendor(factory)

    assert await collect_errors(staffed_vendor.member.client, staffed_vendor.url, OWNER_ENDPOINTS) == {
        (403, "owner_required")
    }
