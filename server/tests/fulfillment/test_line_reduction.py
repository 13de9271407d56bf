from sabat.accounts.models import User


async def test_reduction_lowers_the_cash_part_first(marketplace, factory):
    await factory.credit_wallet(marketplace.customer, 100)
    order_id = await marketplace.place_order(payment_method="wallet", shortfall_method="cash")

    await marketplace.reduce_first_line(order_id, 1)

    order = await marketplace.fetch_order(order_id)
    assert (order.total, order.cash_due, await marketplace.fetch_balance("wallet")) == (128, 28, 0)


async def test_reduction_refunds_the_card_before_the_wallet(marketplace, factory, card_gateway):
    await factory.credit_wallet(marketplace.customer, 200)
    order_id = await marketplace.place_order(payment_method="wallet", shortfall_method="card")
    payment_id = await marketplace.start_card_payment(order_id)
    await marketplace.send_card_result(payment_id)

    await marketplace.reduce_first_line(order_id, 1)
    await factory.advance_clock(seconds=10)

    assert list(card_gateway.charges[payment_id].refunds.values()) == [29]
    assert await marketplace.fetch_balance("wallet") == 72


async def test_points_above_the_new_cap_are_returned(marketplace, factory):
    await factory.update(User, marketplace.customer.id, points=800)
    order_id = await marketplace.place_order(points=800)

    await marketplace.reduce_first_line(order_id, 1)

    assert (await factory.fetch(User, marketplace.customer.id)).points == 400


async def test_removing_the_last_line_cancels_the_order(marketplace):
    order_id = await marketplace.place_order()

    await marketplace.reduce_first_line(order_id, 0)

    assert (await marketplace.fetch_order(order_id)).transitions[-1].reason == "items_unavailable"


async def test_quantity_cannot_increase(marketplace):
    order_id = await marketplace.place_order()

    assert (await marketplace.reduce_first_line(order_id, 3)).json()["code"] == "line_not_reducible"


async def test_ready_order_cannot_be_reduced(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.prepare_order(order_id)

    assert (await marketplace.reduce_first_line(order_id, 1)).json()["code"] == "line_not_reducible"
