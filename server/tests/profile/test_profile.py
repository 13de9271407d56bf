import pytest

from sabat.core.types import ApprovalStatus

pytestmark = pytest.mark.anyio


async def get_profile(user):
    return (await user.client.get("/me")).json()


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_profile_returns_401_without_token(client, method):
    response = await client.request(method, "/me")

    assert response.status_code == 401


async def test_new_user_is_a_customer_with_empty_balances(factory):
    profile = await get_profile(await factory.create_user())

    assert (profile["roles"], profile["points"], profile["wallet_balance"]) == (["customer"], 0, "0.00")


async def test_profile_includes_the_wallet_balance(factory):
    user = await factory.create_user()
    await factory.credit_wallet(user, "75.50")

    assert (await get_profile(user))["wallet_balance"] == "75.50"


async def test_approvals_add_the_vendor_and_captain_roles(factory):
    user = await factory.create_captain()
    await factory.create_vendor(user)

    assert (await get_profile(user))["roles"] == ["customer", "vendor", "captain"]


async def test_suspended_captain_has_the_reason_and_no_role(factory):
    user = await factory.create_captain(status=ApprovalStatus.SUSPENDED, status_reason="Expired licence")

    profile = await get_profile(user)

    assert profile["roles"] == ["customer"]
    assert profile["captain"] == {"status": "suspended", "status_reason": "Expired licence"}


async def test_pending_vendor_is_listed_without_the_role(factory):
    user = await factory.create_user()
    await factory.create_vendor(user, status=ApprovalStatus.PENDING)

    profile = await get_profile(user)

    assert profile["roles"] == ["customer"]
    assert [vendor["status"] for vendor in profile["vendors"]] == ["pending"]


async def test_update_changes_only_the_given_fields(factory):
    user = await factory.create_user(name="Test User")

    await user.client.patch("/me", json={"locale": "en"})

    profile = await get_profile(user)
    assert (profile["name"], profile["locale"]) == ("Test User", "en")


async def test_blank_name_returns_422(factory):
    user = await factory.create_user()

    response = await user.client.patch("/me", json={"name": "   "})

    assert response.status_code == 422
