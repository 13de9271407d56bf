import pytest

from tests.support.factory import CUSTOMER_POINT, VENDOR_POINT
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio

# The estimated road distances from VENDOR_POINT are 60.0 km and 60.1 km.
LAT_AT_60_KM = 30.4595
LAT_PAST_60_KM = 30.4602


async def request_estimate(client, size="S", to_lat=CUSTOMER_POINT["lat"]):
    origin = {"from_lat": VENDOR_POINT["lat"], "from_lng": VENDOR_POINT["lng"]}
    params = origin | {"to_lat": to_lat, "to_lng": CUSTOMER_POINT["lng"], "size": size}
    return await client.get("/checkout/parcel-estimate", params=params)


async def pick_up_parcel(marketplace, content, **values):
    order_id = await marketplace.place_order(content, **values)
    await marketplace.assign_captain(order_id)
    (await marketplace.post_job_status(order_id, "picked_up")).raise_for_status()
    return order_id


@pytest.mark.parametrize(("size", "expected_total"), [("S", "28.00"), ("M", "38.00"), ("L", "53.00")])
async def test_estimate_and_quote_add_the_size_surcharge(marketplace, size, expected_total):
    estimate = await request_estimate(marketplace.customer.client, size)
    quote = await marketplace.request_quote(marketplace.build_parcel(size=size))

    assert [estimate.json()["total"], quote.json()["total"]] == [expected_total, expected_total]


async def test_estimate_requires_sign_in(client):
    assert (await request_estimate(client)).status_code == 401


async def test_estimate_accepts_60_km(marketplace):
    response = await request_estimate(marketplace.customer.client, to_lat=LAT_AT_60_KM)

    assert response.json()["distance_km"] == 60


async def test_estimate_and_order_reject_more_than_60_km(marketplace):
    content = marketplace.build_parcel()
    content["dropoff"]["lat"] = LAT_PAST_60_KM

    estimate = await request_estimate(marketplace.customer.client, to_lat=LAT_PAST_60_KM)
    order = await marketplace.request_order(content, expected_total="308.50")

    assert [estimate.json()["code"], order.json()["code"]] == ["distance_too_long", "distance_too_long"]


@pytest.mark.parametrize("weight_kg", ["20", "٢٫٥", "0,5"])
async def test_weight_up_to_20_kg_is_accepted_as_typed(marketplace, weight_kg):
    response = await marketplace.request_order(marketplace.build_parcel(weight_kg=weight_kg))

    assert response.status_code == 201


@pytest.mark.parametrize(("weight_kg", "expected_rule"), [("20.1", "less_than_equal"), ("0", "greater_than")])
async def test_weight_outside_the_limits_names_its_field(marketplace, weight_kg, expected_rule):
    response = await marketplace.request_quote(marketplace.build_parcel(weight_kg=weight_kg))

    (failure,) = response.json()["details"]["fields"]
    assert (failure["field"], failure["rule"]) == ("content.parcel.weight_kg", expected_rule)


@pytest.mark.parametrize(("role", "expected_phone"), [("sender", "+201200000002"), ("receiver", "+201200000001")])
async def test_pickup_sends_one_sms_to_the_other_party(marketplace, factory, sms_sender, role, expected_phone):
    order_id = await pick_up_parcel(marketplace, marketplace.build_parcel(role=role))

    await marketplace.post_job_status(order_id, "picked_up")
    await factory.advance_clock(seconds=1)

    assert [message.phone for message in sms_sender.messages] == [expected_phone]


async def test_cancellation_is_refused_after_pickup(marketplace):
    order_id = await pick_up_parcel(marketplace, marketplace.build_parcel())

    assert (await marketplace.cancel_order(order_id)).json()["code"] == "cancellation_not_allowed"


@pytest.mark.parametrize(("payment_method", "expected_balances"), [("wallet", [47, 50, 0]), ("cash", [100, -3, 0])])
async def test_delivery_pays_the_captain_with_a_balanced_ledger(
    marketplace, factory, runtime, payment_method, expected_balances
):
    await factory.credit_wallet(marketplace.customer, 100)
    order_id = await pick_up_parcel(marketplace, marketplace.build_parcel(size="L"), payment_method=payment_method)

    await marketplace.post_job_status(order_id, "delivered")

    assert [await marketplace.fetch_balance(kind) for kind in ("wallet", "captain", "escrow")] == expected_balances
    assert await marketplace.factory.find_ledger_violations() == []


async def test_stop_outside_egypt_is_refused(marketplace):
    parcel = marketplace.build_parcel()
    for stop in ("pickup", "dropoff"):
        parcel[stop] |= {"lat": 24.71, "lng": 46.67}

    assert get_error(await marketplace.request_quote(parcel)) == (422, "address_outside_egypt")


async def test_building_number_is_stored_in_ascii_digits(marketplace):
    parcel = marketplace.build_parcel()
    parcel["dropoff"]["building"] = "١٢"

    assert (await marketplace.request_quote(parcel)).json()["dropoff"]["building"] == "12"
