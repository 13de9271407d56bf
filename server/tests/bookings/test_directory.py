import pytest

from sabat.core.types import ApprovalStatus
from sabat.vendors.models import Vendor
from tests.bookings.support import CONSULTATION, LAB_SERVICE, create_center
from tests.support.factory import CUSTOMER_POINT
from tests.support.queries import capture_statements
from tests.support.responses import get_error

pytestmark = pytest.mark.anyio


@pytest.fixture
async def centers(factory):
    await create_center(factory, name_en="Lab", **CUSTOMER_POINT)
    clinic = await create_center(factory, CONSULTATION, name_en="Clinic")
    await clinic.save_schedule("08:00", "09:00")


async def search_centers(customer, **params):
    return (await customer.client.get("/medical/centers", params=CUSTOMER_POINT | params)).raise_for_status().json()


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"kind": "lab"}, ["Lab"]),
        ({"specialty": "dermatology"}, ["Clinic"]),
        ({"has_home_visit": True}, ["Lab"]),
        ({"has_home_visit": True, "lat": 31.2}, []),
        ({"q": "صوره الدم"}, ["Lab"]),
        ({"q": "جلديه"}, ["Clinic"]),
        ({"q": "BLOOD"}, ["Lab"]),
    ],
)
async def test_filters(customer, centers, params, expected_names):
    assert [item["name_en"] for item in (await search_centers(customer, **params))["items"]] == expected_names


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [("nearest", ["Lab", "Clinic"]), ("soonest", ["Clinic", "Lab"]), ("cheapest", ["Clinic", "Lab"])],
)
async def test_sort_order_continues_across_pages(customer, centers, sort, expected_names):
    first = await search_centers(customer, sort=sort, limit=1)
    second = await search_centers(customer, sort=sort, cursor=first["next_cursor"])

    assert [item["name_en"] for item in first["items"] + second["items"]] == expected_names


async def test_summary_has_price_distance_and_next_free_slot(customer, booking):
    [item] = (await search_centers(customer))["items"]

    assert (item["kinds"], item["min_price_egp"], round(item["distance_km"], 1)) == (["lab"], "250.00", 3.1)
    assert item["next_slot_at"] == "2027-01-12T07:30:00Z"


async def test_list_without_coordinates_has_no_distance(customer, center):
    response = await customer.client.get("/medical/centers")

    assert [item["distance_km"] for item in response.json()["items"]] == [None]


@pytest.mark.parametrize(("lat", "expected"), [(30.07, False), (31.2, True)])
async def test_availability_reports_an_address_out_of_range(factory, customer, center, lat, expected):
    address = await factory.create_address(customer, lat=lat)

    response = await customer.client.get(f"/medical/centers/{center.vendor.id}/availability?address_id={address.id}")

    assert response.json()["is_out_of_range"] is expected


async def test_list_uses_one_query(runtime, customer, centers):
    with capture_statements(runtime) as statements:
        await search_centers(customer)

    assert len(statements) == 1


async def test_suspended_vendor_is_hidden(factory, customer, center):
    await factory.update(Vendor, center.vendor.id, status=ApprovalStatus.SUSPENDED)

    assert (await search_centers(customer))["items"] == []
    assert (await customer.client.get(f"/medical/centers/{center.vendor.id}")).status_code == 404


async def test_edited_service_accepts_arabic_digits(customer, center):
    path = f"{center.path}/medical-services/{center.service['id']}"

    await center.owner.client.put(path, json=LAB_SERVICE | {"price_egp": "٣٠٠٫٥"})

    [service] = (await customer.client.get(f"/medical/centers/{center.vendor.id}")).json()["services"]
    assert service["price_egp"] == "300.50"


async def test_consultation_service_requires_a_specialty(center):
    response = await center.create_service(LAB_SERVICE | {"kind": "consultation"})

    assert response.json()["details"]["fields"] == [{"field": "specialty", "rule": "missing", "limit": None}]


async def test_other_vendor_categories_have_no_services(factory, customer):
    vendor = await factory.create_vendor(customer)

    response = await customer.client.post(f"/staff/vendors/{vendor.id}/medical-services", json=LAB_SERVICE)

    assert get_error(response) == (403, "not_medical_vendor")
