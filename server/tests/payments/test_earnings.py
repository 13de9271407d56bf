async def test_captain_earnings_are_grouped_by_cairo_date(marketplace, clock):
    await marketplace.deliver_order(await marketplace.place_order())
    # 00:30 on Tuesday in Cairo, while it is still Monday in UTC.
    clock.advance(hours=12, minutes=30)
    await marketplace.deliver_order(await marketplace.place_order())

    earnings = (await marketplace.captain.client.get("/captain/earnings")).json()

    assert [(day["day"], day["amount"]) for day in earnings["days"][-2:]] == [
        ("2027-01-11", "25.00"),
        ("2027-01-12", "25.00"),
    ]
    assert (earnings["week"], earnings["balance"]) == ({"order_count": 2, "amount": "50.00"}, "-408.00")


async def test_cancelled_order_earns_nothing(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.prepare_order(order_id)
    await marketplace.assign_captain(order_id)

    await marketplace.cancel_order(order_id)

    assert (await marketplace.captain.client.get("/captain/earnings/jobs")).json()["items"] == []


async def test_vendor_sees_the_sales_of_today(marketplace):
    await marketplace.deliver_order(await marketplace.place_order())

    earnings = (await marketplace.staff.client.get(f"/staff/vendors/{marketplace.vendor.id}/earnings")).json()

    assert earnings["today"] == {"order_count": 1, "amount": "200.00"}


async def test_customer_sees_earned_points_and_their_value(marketplace):
    await marketplace.deliver_order(await marketplace.place_order())

    assert (await marketplace.customer.client.get("/points")).json() == {"points": 22, "value": "1.10"}
