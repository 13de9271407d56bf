import pytest

from sabat.geo.gazetteer import load_gazetteer
from tests.geo.support import MAADI, ROAD_START, import_file, search_places, write_modified_roads
from tests.support.queries import capture_statements


@pytest.mark.parametrize("path", ["/geo/search", "/geo/reverse", "/geo/distance"])
async def test_anonymous_request_returns_401(client, path):
    assert (await client.get(path)).status_code == 401


@pytest.mark.parametrize("params", [{"q": "a\x00"}, {"q": "a" * 121}, {"q": "maadi", "lat": "nan", "lng": 31}, {}])
async def test_invalid_parameters_return_422(user, params):
    assert (await user.client.get("/geo/search", params=params)).status_code == 422


async def test_results_are_arabic_by_default(user):
    response = await user.client.get("/geo/search", params={"q": "zamalek"})

    expected = {"kind": "neighbourhood", "label": "الزمالك", "detail": "القاهرة", "lat": 30.061, "lng": 31.22}
    assert response.json()["items"][0] == expected


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("Mohandeseen", "Mohandessin"),
        ("مهندسين", "Mohandessin"),
        ("الدقى", "Dokki"),
        ("الزَّمـالك", "Zamalek"),
        ("zamlaek", "Zamalek"),
        ("el maadi", "Maadi"),
        ("مدينه نص", "Nasr City"),
        ("٦ اكتوبر", "6th of October"),
        ("masr el gedida", "Heliopolis"),
        ("اسكندريه", "Alexandria"),
        ("ابوقير", "Abu Qir"),
        ("tanta", "Tanta"),
        ("محافظة قنا", "Qena Governorate"),
    ],
)
async def test_bundled_locality_is_found_without_an_import(user, text, expected_label):
    assert (await search_places(user, text))[0]["label"] == expected_label


async def test_all_27_governorates_are_found(user):
    names = list(load_gazetteer().governorates)

    labels = [(await search_places(user, f"{name} governorate"))[0]["label"] for name in names]

    assert labels == [f"{name} Governorate" for name in names]
    assert len(labels) == 27


@pytest.mark.parametrize("text", ["", "شارع", "%_\\'&|!:*()", "xqzvw", "㌖" * 120])
async def test_text_without_a_known_name_finds_nothing(user, text):
    assert await search_places(user, text) == []


@pytest.mark.parametrize(
    "text",
    [
        "شارع عبد الرحمن النساج",
        "ش عبدالرحمن النساج",
        "Abdel Rahman Nassag st",
        "abd el rahman el nassag stre",
        "abd el rahman el nas",
        "النسج",
        "nassag stret",
        "15 شارع النساج بجوار مكتبة الأمل الدور 3 شقة 5",
        "عبد الرحمن النس، القاهرة",
        "5 nassag street",
        "nassag street xqzvw floor",
    ],
)
async def test_imported_street_is_found_as_people_type_it(user, imported_roads, text):
    assert (await search_places(user, text))[0]["label"] == "Abd El Rahman El Nassag Street"


async def test_latin_spelling_finds_a_street_with_only_an_arabic_name(user, imported_roads):
    assert (await search_places(user, "koronfel"))[0]["label"] == "شارع القرنفل"


async def test_imported_landmark_is_found(user, imported_roads):
    assert (await search_places(user, "مكتبه الامل"))[0]["label"] == "El Amal Library"


@pytest.mark.parametrize(("origin", "expected_lat"), [(ROAD_START, 30.0444), (MAADI, 29.96)])
async def test_nearest_namesake_ranks_first(user, imported_roads, origin, expected_lat):
    assert (await search_places(user, "شارع الفل", **origin))[0]["lat"] == expected_lat


async def test_district_in_the_query_outranks_nearness(user, imported_roads):
    place = (await search_places(user, "شارع الفل، المعادي", **ROAD_START))[0]

    assert (place["label"], place["detail"]) == ("El Foll Street", "Maadi, Cairo")


async def test_word_order_separates_names_with_the_same_words(user, settings, tmp_path):
    import_file(settings, write_modified_roads(tmp_path, "شارع القرنفل", "شارع النساج عبد الرحمن"))

    assert (await search_places(user, "النساج عبد الرحمن"))[0]["label"] == "شارع النساج عبد الرحمن"


async def test_house_number_finds_the_house(user, imported_roads):
    place = (await search_places(user, "١٢ شارع الفل"))[0]

    assert (place["label"], place["lat"], place["lng"]) == ("12 El Foll Street", 30.0446, 31.24)


async def test_houses_are_not_listed_without_their_number(user, imported_roads):
    assert [place["kind"] for place in await search_places(user, "foll street")] == ["street", "street"]


async def test_search_runs_two_statements(user, runtime, imported_roads):
    with capture_statements(runtime) as statements:
        await search_places(user, "foll street maadi")

    assert len(statements) == 2
