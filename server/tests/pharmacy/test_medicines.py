import pytest

from sabat.notifications.models import Notification

pytestmark = pytest.mark.anyio

MEDICINE = {"name": "Concor 5 mg", "interval_days": "30"}


async def add_medicine(marketplace, **values):
    return await marketplace.customer.client.post("/me/medicines", json=MEDICINE | values)


async def list_medicines(marketplace):
    return (await marketplace.customer.client.get("/me/medicines")).json()


@pytest.mark.parametrize(
    ("interval_days", "expected"),
    [("٣٠", "2027-02-07T10:00:00+02:00"), ("7", "2027-01-15T10:00:00+02:00"), ("6", "2027-01-16T10:00:00+02:00")],
)
async def test_reminder_precedes_the_run_out_date(marketplace, interval_days, expected):
    await add_medicine(marketplace, interval_days=interval_days)

    assert (await list_medicines(marketplace))[0]["remind_at"] == expected


@pytest.mark.parametrize("interval_days", ["0", "366", "2.5", "monthly"])
async def test_invalid_interval_returns_422(marketplace, interval_days):
    assert (await add_medicine(marketplace, interval_days=interval_days)).status_code == 422


async def test_days_remaining_sets_the_run_out_date(marketplace):
    await add_medicine(marketplace, days_remaining="2")

    [medicine] = await list_medicines(marketplace)

    assert (medicine["runs_out_on"], medicine["is_refill_due"]) == ("2027-01-13", True)


async def test_same_name_updates_the_saved_medicine(marketplace):
    await add_medicine(marketplace)

    await add_medicine(marketplace, name="concor 5 MG", interval_days="14")

    assert [medicine["interval_days"] for medicine in await list_medicines(marketplace)] == [14]


async def test_inbox_reminder_is_written_once_and_not_pushed(marketplace, factory):
    await add_medicine(marketplace)

    for day_count in (26, 1, 1):
        await factory.advance_clock(days=day_count)

    [notification] = await factory.fetch_all(Notification)
    assert (notification.target, notification.created_at.day) == ("chronic_medicines", 7)


async def test_delivery_restarts_only_the_delivered_medicines(marketplace):
    await add_medicine(marketplace, name="By product", product_id=str(marketplace.product.id), days_remaining="1")
    await add_medicine(marketplace, name="rice", days_remaining="1")
    await add_medicine(marketplace, name="Other", days_remaining="1")

    await marketplace.deliver_order(await marketplace.place_order())

    remaining = {medicine["name"]: medicine["days_remaining"] for medicine in await list_medicines(marketplace)}
    assert remaining == {"By product": 30, "rice": 30, "Other": 1}


async def test_only_the_owner_changes_a_medicine(marketplace):
    await add_medicine(marketplace)
    path = f"/me/medicines/{(await list_medicines(marketplace))[0]['id']}"

    assert (await marketplace.captain.client.put(path, json=MEDICINE)).status_code == 404
    assert (await marketplace.captain.client.delete(path)).status_code == 404
    assert (await marketplace.customer.client.put(path, json=MEDICINE)).status_code == 204
    assert (await marketplace.customer.client.delete(path)).status_code == 204
