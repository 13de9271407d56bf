import asyncio

import pytest

pytestmark = pytest.mark.anyio

ZAMALEK = {"lat": 30.0609, "lng": 31.2197}
MAADI = {"lat": 29.9602, "lng": 31.2569}
LONDON = {"lat": 51.5072, "lng": -0.1276}
ADDRESS = {"label": "Home", "text": "Brazil Street", "building": "12", "floor": "4", "apt": "8"} | ZAMALEK


@pytest.fixture
async def user(factory):
    return await factory.create_user()


async def list_labels(user):
    return [address["label"] for address in (await user.client.get("/addresses")).json()]


async def test_created_address_is_listed_with_its_district(user):
    response = await user.client.post("/addresses", json=ADDRESS)

    assert response.status_code == 201
    assert (await user.client.get("/addresses")).json() == [
        ADDRESS
        | {
            "id": response.json()["id"],
            "district_ar": "الزمالك",
            "district_en": "Zamalek",
            "notes": "",
            "recipient_name": "",
            "recipient_phone": None,
        }
    ]


async def test_create_address_normalizes_arabic_digits(user):
    response = await user.client.post(
        "/addresses", json=ADDRESS | {"building": "١٢ب", "recipient_phone": "٠١٠٠١٢٣٤٥٦٧"}
    )

    assert response.json()["building"] == "12ب"
    assert response.json()["recipient_phone"] == "+201001234567"


@pytest.mark.parametrize(
    ("field", "value"),
    [("label", "  "), ("label", "x" * 41), ("text", ""), ("notes", "a\x00b"), ("recipient_phone", "123"), ("lat", 91)],
)
async def test_create_address_reports_the_invalid_field(user, field, value):
    response = await user.client.post("/addresses", json=ADDRESS | {field: value})

    assert response.status_code == 422
    assert [failure["field"] for failure in response.json()["details"]["fields"]] == [field]


async def test_create_address_rejects_a_point_outside_egypt(user):
    response = await user.client.post("/addresses", json=ADDRESS | LONDON)

    assert response.json()["code"] == "address_outside_egypt"
    assert await list_labels(user) == []


async def test_concurrent_creates_do_not_exceed_the_address_limit(factory, user):
    for _ in range(19):
        await factory.create_address(user)

    responses = await asyncio.gather(
        *(user.client.post("/addresses", json=ADDRESS | {"label": label}) for label in ("Work", "Family"))
    )

    accepted, rejected = sorted(responses, key=lambda response: response.status_code)
    assert accepted.status_code == 201
    assert (rejected.json()["code"], rejected.json()["details"]) == ("too_many_addresses", {"limit": 20})


async def test_repeated_create_returns_the_first_address(user):
    first_response = await user.client.post("/addresses", json=ADDRESS)

    second_response = await user.client.post("/addresses", json=ADDRESS)

    assert second_response.json()["id"] == first_response.json()["id"]
    assert await list_labels(user) == ["Home"]


async def test_update_address_recalculates_the_district(factory, user):
    address = await factory.create_address(user)

    await user.client.put(f"/addresses/{address.id}", json=ADDRESS | MAADI)

    [saved_address] = (await user.client.get("/addresses")).json()
    assert (saved_address["lat"], saved_address["district_en"]) == (29.9602, "Maadi")


async def test_update_address_clears_an_omitted_recipient(factory, user):
    address = await factory.create_address(user, recipient_name="Parent", recipient_phone="+201001234567")

    response = await user.client.put(f"/addresses/{address.id}", json=ADDRESS)

    assert (response.json()["recipient_name"], response.json()["recipient_phone"]) == ("", None)


async def test_delete_address_keeps_the_other_addresses(factory, user):
    address = await factory.create_address(user)
    await factory.create_address(user, label="Work")

    response = await user.client.delete(f"/addresses/{address.id}")

    assert response.status_code == 204
    assert await list_labels(user) == ["Work"]


async def test_list_addresses_omits_those_of_other_users(factory, user):
    await factory.create_address(await factory.create_user())

    assert await list_labels(user) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_changing_a_foreign_address_returns_404(factory, user, method):
    owner = await factory.create_user()
    address = await factory.create_address(owner, label="Work")

    response = await user.client.request(method, f"/addresses/{address.id}", json=ADDRESS)

    assert response.status_code == 404
    assert await list_labels(owner) == ["Work"]


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("GET", "/suggested-districts"), ("POST", ""), ("PUT", "/{}"), ("DELETE", "/{}")]
)
async def test_anonymous_request_returns_401(factory, client, user, method, path):
    address = await factory.create_address(user)

    response = await client.request(method, "/addresses" + path.format(address.id), json=ADDRESS)

    assert response.status_code == 401


async def test_suggested_districts_are_well_known_parts_of_cairo(user):
    districts = (await user.client.get("/addresses/suggested-districts")).json()

    names = [district["name_en"] for district in districts]
    assert names == ["Zamalek", "Downtown", "Dokki", "Maadi", "Nasr City", "Heliopolis"]
