import pytest

from sabat.vendors.models import Vendor
from tests.support.responses import get_error, get_field_rules
from tests.vendors.support import PROFILE, create_staffed_vendor

pytestmark = pytest.mark.anyio


@pytest.fixture
async def staffed_vendor(factory):
    return await create_staffed_vendor(factory)


def build_hours(*intervals):
    return [{"weekday": weekday, "opens": opens, "closes": closes} for weekday, opens, closes in intervals]


async def test_any_member_can_pause_orders(staffed_vendor):
    await staffed_vendor.member.client.put(f"{staffed_vendor.url}/pause", json={"is_paused": True})

    assert (await staffed_vendor.owner.client.get(f"{staffed_vendor.url}/settings")).json()["is_paused"] is True


async def test_hours_are_stored_in_week_order(staffed_vendor):
    hours = build_hours((4, "02:00", "06:00"), (3, "18:00", "02:00"), (3, "09:00", "14:00"))

    await staffed_vendor.member.client.put(f"{staffed_vendor.url}/hours", json={"open_hours": hours})

    assert (await staffed_vendor.member.client.get(f"{staffed_vendor.url}/settings")).json()["open_hours"] == hours[
        ::-1
    ]


async def test_hours_can_cover_the_whole_week(staffed_vendor):
    hours = build_hours(*((weekday, "00:00", "00:00") for weekday in range(7)))

    assert (
        await staffed_vendor.member.client.put(f"{staffed_vendor.url}/hours", json={"open_hours": hours})
    ).status_code == 200


@pytest.mark.parametrize(
    ("intervals", "expected_rule"),
    [
        ([], "too_short"),
        ([(0, "09:00", "14:00"), (0, "13:00", "18:00")], "overlapping_hours"),
        ([(3, "18:00", "02:00"), (4, "01:00", "05:00")], "overlapping_hours"),
        ([(6, "18:00", "02:00"), (0, "01:00", "05:00")], "overlapping_hours"),
    ],
)
async def test_invalid_hours_are_rejected(staffed_vendor, intervals, expected_rule):
    response = await staffed_vendor.member.client.put(
        f"{staffed_vendor.url}/hours", json={"open_hours": build_hours(*intervals)}
    )

    assert get_field_rules(response) == {"open_hours": expected_rule}


async def test_renaming_updates_the_search_text(factory, staffed_vendor):
    await staffed_vendor.owner.client.put(f"{staffed_vendor.url}/profile", json=PROFILE | {"name_en": "Corner Bakery"})

    assert (await factory.fetch(Vendor, staffed_vendor.vendor.id)).search_text == "مخبز حي corner bakery"


async def test_profile_cannot_change_the_category(staffed_vendor):
    response = await staffed_vendor.owner.client.put(
        f"{staffed_vendor.url}/profile", json=PROFILE | {"category": "pharmacy"}
    )

    assert response.json()["category"] == "grocery"


async def test_profile_keeps_a_logo_that_a_colleague_uploaded(factory, staffed_vendor):
    image_id = await factory.upload_image(staffed_vendor.member, "vendor")
    await factory.update(Vendor, staffed_vendor.vendor.id, logo_image_id=image_id)

    response = await staffed_vendor.owner.client.put(
        f"{staffed_vendor.url}/profile", json=PROFILE | {"logo_image_id": image_id}
    )

    assert response.json()["logo_image_id"] == image_id


async def test_profile_rejects_a_new_image_of_another_user(factory, staffed_vendor):
    image_id = await factory.upload_image(staffed_vendor.member, "vendor")

    response = await staffed_vendor.owner.client.put(
        f"{staffed_vendor.url}/profile", json=PROFILE | {"cover_image_id": image_id}
    )

    assert get_error(response) == (422, "unknown_image")


async def test_moving_the_pin_updates_the_district(staffed_vendor):
    response = await staffed_vendor.owner.client.put(
        f"{staffed_vendor.url}/profile", json=PROFILE | {"lat": 30.0609, "lng": 31.2197}
    )

    assert response.json()["district_en"] == "Zamalek"


async def test_pin_outside_egypt_is_rejected(staffed_vendor):
    response = await staffed_vendor.owner.client.put(
        f"{staffed_vendor.url}/profile", json=PROFILE | {"lat": 48.85, "lng": 2.35}
    )

    assert get_error(response) == (422, "address_outside_egypt")
