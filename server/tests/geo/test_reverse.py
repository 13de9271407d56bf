import pytest

from tests.geo.support import ENGLISH


async def reverse_geocode(user, lat, lng):
    response = await user.client.get("/geo/reverse", params={"lat": lat, "lng": lng}, headers=ENGLISH)
    return response.raise_for_status().json()


async def test_label_is_arabic_by_default(user):
    response = await user.client.get("/geo/reverse", params={"lat": 30.0609, "lng": 31.2197})

    assert response.json() == {
        "label": "الزمالك، القاهرة",
        "district_ar": "الزمالك",
        "district_en": "Zamalek",
        "is_in_egypt": True,
    }


@pytest.mark.parametrize(
    ("lat", "lng", "expected_label"),
    [
        (30.0561, 31.2003, "Mohandessin, Giza"),
        (31.211, 29.946, "Smouha, Alexandria"),
        (30.79, 31.0, "Tanta, Gharbia"),
        (24.09, 32.9, "Aswan"),
        (24.0, 27.0, "New Valley"),
    ],
)
async def test_bundled_data_names_the_district(user, lat, lng, expected_label):
    assert (await reverse_geocode(user, lat, lng))["label"] == expected_label


async def test_district_does_not_cross_the_nile(user):
    # The south of the island is nearer to the centers of Downtown and Garden City than to Zamalek's.
    assert (await reverse_geocode(user, 30.043, 31.225))["district_en"] == "Zamalek"


@pytest.mark.parametrize(("lat", "lng"), [(51.5, -0.1), (32.5, 30.0), (29.53, 35.01), (90, 180)])
async def test_point_outside_egypt_is_reported(user, lat, lng):
    expected = {"label": "Outside Egypt", "district_ar": "", "district_en": "", "is_in_egypt": False}

    assert await reverse_geocode(user, lat, lng) == expected


async def test_label_starts_with_the_nearest_street(user, imported_roads):
    assert (await reverse_geocode(user, 29.9602, 31.258))["label"] == "El Foll Street, Maadi, Cairo"


async def test_label_at_a_house_has_its_number(user, imported_roads):
    assert (await reverse_geocode(user, 30.0446, 31.24))["label"].startswith("12 El Foll Street, ")


async def test_distant_street_is_left_out(user, imported_roads):
    assert (await reverse_geocode(user, 29.962, 31.258))["label"] == "Maadi, Cairo"


async def test_imported_village_names_open_country(user, imported_roads):
    assert (await reverse_geocode(user, 30.601, 31.101))["district_en"] == "Kafr El Rayhan"
