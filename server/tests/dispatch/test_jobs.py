import pytest

from tests.dispatch.support import fetch_state
from tests.errands.support import PurchasedErrand
from tests.support.factory import CUSTOMER_POINT
from tests.support.queries import capture_statements

pytestmark = pytest.mark.anyio


async def fetch_history(captain, **params):
    return (await captain.client.get("/captain/jobs", params=params)).raise_for_status().json()


async def submit_errand_receipt(marketplace, amount):
    errand = await PurchasedErrand.create(marketplace)
    await errand.submit_receipt(amount)
    return errand.id


async def test_active_job_has_address_phone_and_cash(marketplace):
    await marketplace.pick_up_order(await marketplace.place_order(banknote=300))

    job = (await fetch_state(marketplace.captain))["job"]

    assert (job["dropoff"]["text"], job["dropoff"]["contact_phone"]) == ("Shubra Street", marketplace.customer.phone)
    assert (job["cash_due"], job["banknote"], job["item_count"]) == ("229.00", 300, 2)


async def test_active_job_has_no_product_names_or_vendor_note(marketplace):
    await marketplace.pick_up_order(await marketplace.place_order(note="Generic insulin is fine"))

    response = await marketplace.captain.client.get("/captain/state")

    assert "Rice" not in response.text
    assert "insulin" not in response.text


async def test_route_omits_the_vendor_after_pickup(marketplace):
    await marketplace.pick_up_order(await marketplace.place_order())
    await marketplace.save_captain_position({"lat": 30.06, "lng": 31.24})

    assert (await fetch_state(marketplace.captain))["route"] == [{"lat": 30.06, "lng": 31.24}, CUSTOMER_POINT]


@pytest.mark.parametrize(("role", "cash_stop"), [("sender", "pickup"), ("receiver", "dropoff")])
async def test_parcel_cash_is_collected_at_the_ordering_end(marketplace, role, cash_stop):
    await marketplace.assign_captain(await marketplace.place_order(marketplace.build_parcel(role=role)))

    assert (await fetch_state(marketplace.captain))["job"]["cash_stop"] == cash_stop


async def test_address_and_phone_disappear_when_the_job_ends(marketplace):
    await marketplace.deliver_order(await marketplace.place_order())

    [past_job] = (await fetch_history(marketplace.captain))["items"]

    assert (await fetch_state(marketplace.captain))["job"] is None
    assert (past_job["status"], past_job["earning"]) == ("delivered", "25.00")
    assert set(past_job["dropoff"]) == {"lat", "lng", "district_ar", "district_en"}


async def test_history_shows_a_reported_problem(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.pick_up_order(order_id)

    await marketplace.captain.client.post(f"/captain/jobs/{order_id}/problem", json={"reason": "nobody_at_door"})

    [past_job] = (await fetch_history(marketplace.captain))["items"]
    assert past_job["dispute"] == {"reason": "nobody_at_door", "outcome": None}


async def test_history_pages_newest_first_in_fixed_statements(marketplace, clock, runtime):
    order_ids = []
    for _ in range(3):
        clock.advance(minutes=1)
        order_ids.insert(0, str(await marketplace.place_order()))
        await marketplace.deliver_order(order_ids[0])

    with capture_statements(runtime) as statements:
        first_page = await fetch_history(marketplace.captain, limit=2)
    second_page = await fetch_history(marketplace.captain, cursor=first_page["next_cursor"])

    assert [job["id"] for job in first_page["items"] + second_page["items"]] == order_ids
    assert len(statements) == 5


async def test_history_omits_other_captains_jobs(marketplace, factory):
    await marketplace.deliver_order(await marketplace.place_order())

    assert (await fetch_history(await factory.create_captain()))["items"] == []


async def test_only_the_jobs_captain_reads_its_receipt(marketplace, factory):
    path = f"/captain/jobs/{await submit_errand_receipt(marketplace, '90')}/receipt"
    other_captain = await factory.create_captain()

    assert (await marketplace.captain.client.get(path)).headers["content-type"] == "image/jpeg"
    assert (await other_captain.client.get(path)).status_code == 404
