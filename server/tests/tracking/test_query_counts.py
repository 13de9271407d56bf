from tests.support.factory import VENDOR_POINT
from tests.support.queries import capture_statements


async def test_order_list_takes_two_queries_for_several_orders(marketplace, runtime):
    for _ in range(3):
        await marketplace.place_order()

    with capture_statements(runtime) as statements:
        (await marketplace.customer.client.get("/orders")).raise_for_status()

    assert len(statements) == 2


async def test_position_during_a_job_takes_three_statements(marketplace, runtime):
    await marketplace.pick_up_order(await marketplace.place_order())

    with capture_statements(runtime) as statements:
        (await marketplace.captain.client.post("/captain/location", json=VENDOR_POINT)).raise_for_status()

    assert len(statements) == 3
