"""Who may call each staff endpoint of the settings and the catalog editor."""

from uuid import uuid4

import pytest

from sabat.core.types import ApprovalStatus
from tests.support.responses import get_error
from tests.vendors.support import create_shop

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
    shop, other_shop = await create_shop(factory), await create_shop(factory)

    assert await collect_errors(other_shop.owner.client, shop.url, ENDPOINTS) == {(404, "not_found")}


@pytest.mark.parametrize("status", [ApprovalStatus.PENDING, ApprovalStatus.REJECTED, ApprovalStatus.SUSPENDED])
async def test_unapproved_vendor_gets_403(factory, status):
    shop = await create_shop(factory, status=status)

    assert await collect_errors(shop.owner.client, shop.url, ENDPOINTS) == {(403, "vendor_not_approved")}


async def test_member_cannot_call_owner_endpoints(factory):
    shop = await create_shop(factory)

    assert await collect_errors(shop.member.client, shop.url, OWNER_ENDPOINTS) == {(403, "owner_required")}
