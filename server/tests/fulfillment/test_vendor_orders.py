import pytest

from tests.support.factory import CUSTOMER_POINT
from tests.support.queries import capture_statements

pytestmark = pytest.mark.anyio


def build_path(marketplace, suffix):
    return f"/staff/vendors/{marketplace.vendor.id}/orders/{suffix}"


async def request_as_staff(marketplace, suffix, **params):
    return await marketplace.staff.client.get(build_path(marketplace, suffix), params=params)


async def fetch_as_staff(marketplace, suffix, **params):
    return (await request_as_staff(marketplace, suffix, **params)).raise_for_status().json()


async def place_order_with_prescription(marketplace):
    image_id = await marketplace.factory.upload_image(marketplace.customer, "prescription")
    return await marketplace.place_order(prescription_image_ids=[image_id]), image_id


async def test_open_orders_are_oldest_first_with_their_answer_deadlines(marketplace, clock):
    await marketplace.place_order()
    clock.advance(seconds=30)
    await marketplace.place_order()

    orders = await fetch_as_staff(marketplace, "open")

    assert [order["answer_deadline_at"] for order in orders] == ["2027-01-11T10:05:00Z", "2027-01-11T10:05:30Z"]


async def test_order_omits_the_customers_address_and_phone(marketplace):
    order_id = await marketplace.place_order()

    text = (await request_as_staff(marketplace, order_id)).raise_for_status().text

    assert [value for value in ("Shubra Street", "30.0721", marketplace.customer.phone) if value in text] == []


async def test_unpaid_order_is_hidden(marketplace):
    order_id = await marketplace.place_order(payment_method="card")

    response = await request_as_staff(marketplace, order_id)

    assert (response.status_code, await fetch_as_staff(marketplace, "open")) == (404, [])


async def test_order_cancelled_before_release_is_not_in_the_history(marketplace):
    await marketplace.cancel_order(await marketplace.place_order(payment_method="card"))

    assert (await fetch_as_staff(marketplace, "past"))["items"] == []


async def test_pickup_moves_an_order_to_the_history(marketplace):
    await marketplace.pick_up_order(await marketplace.place_order())

    open_orders, history = await fetch_as_staff(marketplace, "open"), await fetch_as_staff(marketplace, "past")

    assert (open_orders, [order["status"] for order in history["items"]]) == ([], ["picked_up"])


async def test_history_pages_are_newest_first(marketplace, clock):
    for reason in ("First", "Second"):
        await marketplace.post_vendor_step(await marketplace.place_order(), "cancel", reason=reason)
        clock.advance(seconds=1)

    first_page = await fetch_as_staff(marketplace, "past", limit=1)
    second_page = await fetch_as_staff(marketplace, "past", limit=1, cursor=first_page["next_cursor"])

    assert [order["cancellation_note"] for order in first_page["items"] + second_page["items"]] == ["Second", "First"]


@pytest.mark.parametrize(("position_age_seconds", "expected_minutes"), [(0, 12), (121, None)])
async def test_captain_arrival_needs_a_recent_position(marketplace, clock, position_age_seconds, expected_minutes):
    order_id = await marketplace.place_order()
    await marketplace.prepare_order(order_id)
    await marketplace.assign_captain(order_id)
    await marketplace.save_captain_position(CUSTOMER_POINT)
    clock.advance(seconds=position_age_seconds)

    captain = (await fetch_as_staff(marketplace, order_id))["captain"]

    assert (captain["name"], captain["arrival_minutes"]) == ("Test Captain", expected_minutes)


async def test_captain_is_hidden_after_delivery(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)

    assert (await fetch_as_staff(marketplace, order_id))["captain"] is None


async def test_statement_count_does_not_grow_with_the_open_orders(marketplace, runtime):
    for _ in range(5):
        order_id = await marketplace.place_order()
    await marketplace.accept_order(order_id)
    await marketplace.assign_captain(order_id)

    with capture_statements(runtime) as statements:
        await fetch_as_staff(marketplace, "open")

    assert len(statements) == 4


@pytest.mark.parametrize("suffix", ["open", "past", "{order_id}", "{order_id}/images/{image_id}"])
async def test_only_staff_read_orders(marketplace, client, suffix):
    order_id, image_id = await place_order_with_prescription(marketplace)
    path = build_path(marketplace, suffix.format(order_id=order_id, image_id=image_id))

    responses = [await caller.get(path) for caller in (client, marketplace.customer.client, marketplace.staff.client)]

    assert [response.status_code for response in responses] == [401, 404, 200]


async def test_staff_cannot_read_another_vendors_order(marketplace, factory):
    order_id = await marketplace.place_order()
    other_vendor = await factory.create_vendor(marketplace.staff)

    response = await marketplace.staff.client.get(f"/staff/vendors/{other_vendor.id}/orders/{order_id}")

    assert response.status_code == 404


async def test_image_must_belong_to_the_order(marketplace):
    _, image_id = await place_order_with_prescription(marketplace)

    response = await request_as_staff(marketplace, f"{await marketplace.place_order()}/images/{image_id}")

    assert response.status_code == 404


async def test_cancellation_ends_access_to_the_prescription(marketplace):
    order_id, image_id = await place_order_with_prescription(marketplace)
    await marketplace.cancel_order(order_id)

    response = await request_as_staff(marketplace, f"{order_id}/images/{image_id}")

    assert response.status_code == 404
