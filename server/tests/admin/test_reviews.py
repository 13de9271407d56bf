from decimal import Decimal

import pytest

from sabat.captains.models import Captain, CaptainLocation
from sabat.core.types import ApprovalStatus
from tests.admin.support import fetch_items, fetch_notification_texts, post_review
from tests.dispatch.support import go_online
from tests.support.responses import get_error


async def test_pending_vendors_are_listed_with_their_owner(admin, factory):
    owner = await factory.create_user()
    await factory.create_vendor(owner, status=ApprovalStatus.PENDING)
    await factory.create_vendor()

    vendors = await fetch_items(admin, "vendors", status="pending")

    assert [vendor["owner"]["phone"] for vendor in vendors] == [owner.phone]


async def test_pending_captains_are_listed_with_their_user(admin, factory):
    captain = await factory.create_captain(status=ApprovalStatus.PENDING)
    await factory.create_captain()

    captains = await fetch_items(admin, "captains", status="pending")

    assert [item["user"]["phone"] for item in captains] == [captain.phone]


async def test_approval_gives_the_role_and_notifies_the_owner(admin, factory):
    owner = await factory.create_user()
    vendor = await factory.create_vendor(owner, status=ApprovalStatus.PENDING)

    await post_review(admin, "vendors", vendor.id, "approved", "")

    assert "vendor" in (await owner.client.get("/me")).json()["roles"]
    assert [title for title, _ in await fetch_notification_texts(factory, owner)] == ["Tahrir Market is approved"]


async def test_rejected_captain_reads_the_reason(admin, factory):
    captain = await factory.create_captain(status=ApprovalStatus.PENDING)

    await post_review(admin, "captains", captain.id, "rejected", "The {ID} is blurred")

    assert (await captain.client.get("/captain-application")).json()["status_reason"] == "The {ID} is blurred"
    assert [body for _, body in await fetch_notification_texts(factory, captain)] == ["Reason: The {ID} is blurred"]


async def test_suspension_requires_a_reason(admin, marketplace):
    assert (await post_review(admin, "vendors", marketplace.vendor.id, "suspended", " ")).status_code == 422


@pytest.mark.parametrize(
    ("current_status", "status"), [("approved", "rejected"), ("rejected", "approved"), ("pending", "suspended")]
)
async def test_refused_review_leaves_no_audit_entry(admin, factory, current_status, status):
    vendor = await factory.create_vendor(status=ApprovalStatus(current_status))

    response = await post_review(admin, "vendors", vendor.id, status)

    assert get_error(response) == (409, "review_not_allowed")
    assert await fetch_items(admin, "audit-entries") == []


async def test_review_is_audited(admin, marketplace):
    await post_review(admin, "vendors", marketplace.vendor.id, "suspended")

    [entry] = await fetch_items(admin, "audit-entries", admin_id=str(admin.id))

    assert (entry["action"], entry["target_id"]) == ("review_vendor", str(marketplace.vendor.id))
    assert (entry["reason"], entry["details"]) == ("Expired licence", {"status": "suspended"})


async def test_approval_lifts_a_suspension(admin, marketplace):
    await post_review(admin, "vendors", marketplace.vendor.id, "suspended")

    await post_review(admin, "vendors", marketplace.vendor.id, "approved", "")

    assert (await marketplace.request_order()).status_code == 201


async def test_vendor_suspension_cancels_and_refunds_orders_before_pickup(admin, marketplace, factory):
    await factory.credit_wallet(marketplace.customer, "458")
    order_ids = [await marketplace.place_order(payment_method="wallet") for _ in range(2)]
    await marketplace.prepare_order(order_ids[0])

    await post_review(admin, "vendors", marketplace.vendor.id, "suspended")

    assert [(await marketplace.fetch_order(order_id)).status for order_id in order_ids] == ["cancelled", "cancelled"]
    assert await marketplace.fetch_balance("wallet") == 458
    assert await factory.find_ledger_violations() == []


async def test_picked_up_order_of_a_suspended_vendor_is_still_delivered(admin, marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)

    await post_review(admin, "vendors", marketplace.vendor.id, "suspended")

    assert (await marketplace.post_job_status(order_id, "delivered")).status_code == 204
    assert await marketplace.fetch_balance("vendor") == 200


async def test_captain_suspension_ends_the_shift(admin, marketplace, factory):
    await go_online(marketplace.captain)

    await post_review(admin, "captains", marketplace.captain.id, "suspended")

    captain = await factory.fetch(Captain, marketplace.captain.id)
    assert (captain.status, captain.is_online) == ("suspended", False)
    assert await factory.fetch_all(CaptainLocation) == []


async def test_captain_suspension_returns_a_job_before_pickup_to_dispatch(admin, marketplace, factory):
    order_id = await marketplace.place_order(marketplace.build_parcel())
    await marketplace.assign_captain(order_id)

    await post_review(admin, "captains", marketplace.captain.id, "suspended")

    order = await marketplace.fetch_order(order_id)
    assert (order.status, order.captain_id, order.dispatch_at) == ("placed", None, factory.now)


async def test_captain_suspension_after_pickup_opens_a_dispute(admin, marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)

    await post_review(admin, "captains", marketplace.captain.id, "suspended")

    [dispute] = await fetch_items(admin, "disputes")
    assert (dispute["order_id"], dispute["reporter_role"]) == (str(order_id), "admin")


async def test_commission_applies_to_new_orders_only(admin, marketplace):
    earlier_order_id = await marketplace.place_order()

    await admin.client.put(f"/admin/vendors/{marketplace.vendor.id}/commission", json={"percent": "١٢٫٥"})

    orders = [
        await marketplace.fetch_order(order_id) for order_id in (earlier_order_id, await marketplace.place_order())
    ]
    assert [order.commission_rate for order in orders] == [0, Decimal("0.125")]
