import asyncio

from sabat.accounts.models import User
from sabat.notifications.models import Notification


async def test_cancellation_returns_each_part_to_its_source(marketplace, factory, card_gateway):
    await factory.credit_wallet(marketplace.customer, 100)
    order_id = await marketplace.place_order(payment_method="wallet", shortfall_method="card")
    payment_id = await marketplace.start_card_payment(order_id)
    await marketplace.send_card_result(payment_id)

    await marketplace.cancel_order(order_id)
    await factory.advance_clock(seconds=10)

    assert await marketplace.fetch_balance("wallet") == 100
    assert list(card_gateway.charges[payment_id].refunds.values()) == [129]


async def test_points_are_returned_once_for_two_cancellations(marketplace, factory):
    await factory.update(User, marketplace.customer.id, points=300)
    order_id = await marketplace.place_order(points=300)

    await asyncio.gather(marketplace.cancel_order(order_id), marketplace.cancel_order(order_id))

    assert (await factory.fetch(User, marketplace.customer.id)).points == 300


async def test_cancel_order_returns_409_after_pickup(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)

    assert (await marketplace.cancel_order(order_id)).json()["code"] == "cancellation_not_allowed"


async def test_cancellation_during_preparation_alerts_the_vendor_and_blocks_ready(marketplace, factory):
    order_id = await marketplace.place_order()
    await marketplace.accept_order(order_id)
    await marketplace.post_vendor_step(order_id, "prepare")

    await marketplace.cancel_order(order_id)

    notifications = await factory.fetch_all(Notification, Notification.user_id == marketplace.staff.id)
    assert "The customer cancelled it." in [notification.body_en for notification in notifications]
    assert (await marketplace.post_vendor_step(order_id, "ready")).status_code == 409


async def test_rejection_records_the_vendor_and_its_reason(marketplace):
    order_id = await marketplace.place_order()

    await marketplace.post_vendor_step(order_id, "cancel", reason="Out of rice")

    transition = (await marketplace.fetch_order(order_id)).transitions[-1]
    assert (transition.actor_id, transition.reason, transition.note) == (
        marketplace.staff.id,
        "vendor_rejected",
        "Out of rice",
    )


async def test_order_of_another_customer_returns_404(marketplace, factory):
    order_id = await marketplace.place_order()
    other_user = await factory.create_user()

    assert (await other_user.client.post(f"/orders/{order_id}/cancel", json={})).status_code == 404
