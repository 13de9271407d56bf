import pytest

from sabat.moderation.models import ContentReport
from sabat.ratings.models import Rating

pytestmark = pytest.mark.anyio


@pytest.fixture
async def rating(marketplace, factory):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)
    body = {"ratings": [{"target_type": "vendor", "stars": 1, "comment": "Stale"}]}
    await marketplace.customer.client.post(f"/orders/{order_id}/ratings", json=body)
    return (await factory.fetch_all(Rating))[0]


async def list_comments(user, vendor_id):
    return [item["comment"] for item in (await user.client.get(f"/vendors/{vendor_id}/ratings")).json()["items"]]


async def test_report_names_rating(factory, rating):
    reader = await factory.create_user()

    await reader.client.post(f"/ratings/{rating.id}/report", json={"reason": "offensive"})

    reports = await factory.fetch_all(ContentReport)
    assert [(report.target_type, report.target_id) for report in reports] == [("rating", rating.id)]


async def test_block_hides_comment_from_blocker_only(factory, rating):
    reader = await factory.create_user()

    await reader.client.post(f"/ratings/{rating.id}/block-author")

    assert await list_comments(reader, rating.vendor_id) == []
    assert await list_comments(await factory.create_user(), rating.vendor_id) == ["Stale"]
