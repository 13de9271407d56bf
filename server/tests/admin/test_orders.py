from tests.admin.support import fetch_items, fetch_notification_texts, report_as_captain
from tests.dispatch.support import create_online_captain, fetch_offer, offer_parcel
from tests.support.responses import get_error


async def post_order_action(admin, order_id, action, **values):
    body = {"reason": "The customer called"} | {name: str(value) for name, value in values.items()}
    return await admin.client.post(f"/admin/orders/{order_id}/{action}", json=body)


async def test_live_orders_exclude_closed_ones(admin, marketplace):
    order_id = await marketplace.place_order()
    await marketplace.cancel_order(await marketplace.place_order())

    assert [order["id"] for order in await fetch_items(admin, "orders")] == [str(order_id)]


async def test_closed_order_is_found_by_number(admin, marketplace):
    order_id = await marketplace.place_order()
    await marketplace.cancel_order(order_id)

    orders = await fetch_items(admin, "orders", number=(await marketplace.fetch_order(order_id)).number)

    assert [order["id"] for order in orders] == [str(order_id)]


async def test_order_is_late_after_its_estimate(admin, marketplace, clock):
    order_id = await marketplace.place_order()
    clock.advance(minutes=1)
    await marketplace.place_order()

    clock.advance(minutes=(await marketplace.fetch_order(order_id)).eta_min)

    assert [order["id"] for order in await fetch_items(admin, "orders", is_late=True)] == [str(order_id)]


async def test_detail_names_the_parties(admin, marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)

    detail = (await admin.client.get(f"/admin/orders/{order_id}")).json()

    assert detail["customer"]["phone"] == marketplace.customer.phone
    assert detail["captain"]["phone"] == marketplace.captain.phone


async def test_reassignment_moves_the_job_and_tells_the_new_captain(admin, marketplace, factory):
    order_id = await marketplace.place_order(marketplace.build_parcel())
    await marketplace.assign_captain(order_id)
    captain = await create_online_captain(factory)

    await post_order_action(admin, order_id, "reassign", captain_id=captain.id)

    order = await marketplace.fetch_order(order_id)
    assert (order.status, order.captain_id) == ("accepted", captain.id)
    [(title, _)] = await fetch_notification_texts(factory, captain)
    assert title == f"Order {order.number} is now yours"


async def test_assignment_withdraws_the_pending_offer(admin, marketplace, factory):
    await offer_parcel(marketplace)
    [order] = await fetch_items(admin, "orders")
    captain = await create_online_captain(factory)

    response = await post_order_action(admin, order["id"], "reassign", captain_id=captain.id)

    assert response.json()["details"] == {"captain_id": str(captain.id)}
    assert await fetch_offer(marketplace.captain) is None


async def test_reassignment_without_a_captain_resumes_dispatch(admin, marketplace, factory):
    order_id = await marketplace.place_order(marketplace.build_parcel())
    await marketplace.assign_captain(order_id)

    await post_order_action(admin, order_id, "reassign")

    order = await marketplace.fetch_order(order_id)
    assert (order.captain_id, order.dispatch_at) == (None, factory.now)


async def test_offline_captain_cannot_be_assigned(admin, marketplace):
    order_id = await marketplace.place_order(marketplace.build_parcel())

    response = await post_order_action(admin, order_id, "reassign", captain_id=marketplace.captain.id)

    assert get_error(response) == (409, "captain_unavailable")


async def test_picked_up_order_cannot_be_reassigned(admin, marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)

    assert get_error(await post_order_action(admin, order_id, "reassign")) == (409, "invalid_transition")


async def test_admin_cancels_and_refunds_after_pickup(admin, marketplace, factory):
    await factory.credit_wallet(marketplace.customer, "229")
    order_id = await marketplace.place_order(payment_method="wallet")
    await marketplace.pick_up_order(order_id)

    await post_order_action(admin, order_id, "cancel")

    assert (await marketplace.fetch_order(order_id)).status == "cancelled"
    assert await marketplace.fetch_balance("wallet") == 229


async def test_disputed_order_cannot_be_cancelled_directly(admin, marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)
    await report_as_captain(marketplace, order_id)

    assert get_error(await post_order_action(admin, order_id, "cancel")) == (409, "order_disputed")
