from uuid import uuid4

import pytest

from sabat.ratings.models import Rating
from tests.admin.support import fetch_items
from tests.listings.support import create_used_item, list_titles


@pytest.fixture
async def reported_listing(factory):
    listing, reporter = await create_used_item(factory, await factory.create_user()), await factory.create_user()
    (await reporter.client.post(f"/listings/{listing['id']}/report", json={"reason": "scam"})).raise_for_status()
    return listing


async def moderate_content(admin, target_id, is_hidden):
    return await admin.client.post(
        f"/admin/content/{target_id}/moderate", json={"is_hidden": is_hidden, "reason": "Checked"}
    )


async def test_report_is_listed_with_its_content(admin, reported_listing):
    [report] = await fetch_items(admin, "content-reports")

    assert (report["reason"], report["content"]["title"]) == ("scam", "Bicycle")


@pytest.mark.parametrize(("is_hidden", "expected_titles"), [(True, []), (False, ["Bicycle"])])
async def test_decision_closes_the_reports(admin, reported_listing, is_hidden, expected_titles):
    await moderate_content(admin, reported_listing["id"], is_hidden)

    assert await list_titles(admin) == expected_titles
    assert await fetch_items(admin, "content-reports") == []


async def test_hidden_rating_leaves_the_vendors_reviews(admin, marketplace, factory):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)
    body = {"ratings": [{"target_type": "vendor", "stars": 1, "comment": "An insult"}]}
    await marketplace.customer.client.post(f"/orders/{order_id}/ratings", json=body)
    [rating] = await factory.fetch_all(Rating)

    await moderate_content(admin, rating.id, True)

    assert (await admin.client.get(f"/vendors/{marketplace.vendor.id}/ratings")).json()["items"] == []


async def test_unknown_content_is_not_found(admin):
    assert (await moderate_content(admin, uuid4(), True)).status_code == 404
