import asyncio
from uuid import UUID

import pytest

from sabat.accounts.models import User
from sabat.catalog.models import Product
from sabat.media.models import Image
from sabat.vendors.models import Vendor, VendorStaff
from tests.admin.support import post_movement, post_review, report_as_customer
from tests.listings.support import Agency, create_agency, create_rental
from tests.support.responses import get_error
from tests.vendors.support import create_staffed_vendor


async def fetch_check(user):
    return (await user.client.get("/me/deletion-check")).raise_for_status().json()


async def fetch_blockers(marketplace):
    users = (marketplace.customer, marketplace.staff, marketplace.captain)
    return [(await fetch_check(user))["blockers"] for user in users]


@pytest.mark.parametrize(("method", "path"), [("GET", "/me/deletion-check"), ("DELETE", "/me")])
async def test_sign_in_is_required(client, method, path):
    assert (await client.request(method, path)).status_code == 401


async def test_check_names_what_is_lost(marketplace, factory):
    await factory.credit_wallet(marketplace.staff, "75.50")

    assert await fetch_check(marketplace.staff) == {
        "blockers": [],
        "wallet_balance": "75.50",
        "points": 0,
        "vendors": [{"name_ar": "ماركت التحرير", "name_en": "Tahrir Market"}],
    }


async def test_open_order_blocks_each_party(marketplace):
    await marketplace.pick_up_order(await marketplace.place_order())

    assert await fetch_blockers(marketplace) == [["active_order"], ["active_vendor_order"], ["active_job"]]


async def test_unsettled_balance_blocks_the_vendor_and_the_captain(marketplace):
    await marketplace.deliver_order(await marketplace.place_order())

    assert await fetch_blockers(marketplace) == [[], ["vendor_balance"], ["captain_balance"]]


async def test_open_dispute_blocks_each_party(marketplace):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)

    await report_as_customer(marketplace, order_id)

    assert [blockers[0] for blockers in await fetch_blockers(marketplace)] == ["open_dispute"] * 3


async def test_blocked_deletion_gives_the_reason_and_keeps_the_account(marketplace):
    await marketplace.place_order()

    response = await marketplace.customer.client.delete("/me")

    assert (get_error(response), response.json()["details"]) == (
        (409, "deletion_blocked"),
        {"blockers": ["active_order"]},
    )
    assert (await marketplace.customer.client.get("/me")).json()["name"] == "Test User"


async def test_only_one_of_a_concurrent_order_and_deletion_succeeds(marketplace):
    requests = marketplace.request_order(expected_total="229"), marketplace.customer.client.delete("/me")

    responses = await asyncio.gather(*requests)

    assert [response.status_code for response in responses] in ([201, 409], [401, 204])


async def test_deletion_ends_access_at_once(marketplace):
    await marketplace.customer.client.delete("/me")

    assert (await marketplace.customer.client.get("/me")).status_code == 401


async def test_phone_registers_again_as_a_new_user(marketplace, factory, client, sms_sender):
    phone = marketplace.customer.phone
    await marketplace.customer.client.delete("/me")

    await client.post("/auth/otp/request", json={"phone": phone})
    code = "".join(filter(str.isdigit, sms_sender.messages[-1].text_en))
    await client.post("/auth/otp/verify", json={"phone": phone, "code": code})

    [user] = await factory.fetch_all(User, User.phone == phone)
    assert (user.id == marketplace.customer.id, user.name) == (False, "")


async def test_owners_deletion_closes_the_vendor_for_its_staff_and_customers(factory):
    staffed_vendor = await create_staffed_vendor(factory)

    await staffed_vendor.owner.client.delete("/me")

    assert (await staffed_vendor.member.client.get("/me")).json()["vendors"] == []
    assert (await staffed_vendor.member.client.get(f"/vendors/{staffed_vendor.vendor.id}")).status_code == 404


async def test_closed_vendor_cannot_be_approved_again(marketplace, factory):
    await marketplace.staff.client.delete("/me")

    response = await post_review(await factory.create_user(is_admin=True), "vendors", marketplace.vendor.id, "approved")

    assert get_error(response) == (409, "review_not_allowed")


async def test_admin_can_write_off_the_wallet_of_a_deleted_account(marketplace, factory):
    await factory.credit_wallet(marketplace.customer, "50")
    await marketplace.customer.client.delete("/me")
    admin = await factory.create_user(is_admin=True)

    await post_movement(admin, "adjustments", account_kind="wallet", owner_id=marketplace.customer.id, amount=-50)

    assert await marketplace.fetch_balance("wallet") == 0


async def test_product_photo_that_a_staff_member_uploaded_stays(factory, client):
    staffed_vendor = await create_staffed_vendor(factory)
    section, image_id = (
        await factory.create_section(staffed_vendor.vendor),
        await factory.upload_image(staffed_vendor.member, "product"),
    )
    body = {"section_id": str(section.id), "name_ar": "كشري", "price_egp": "35", "image_id": image_id}
    await staffed_vendor.member.client.post(f"{staffed_vendor.url}/products", json=body)

    await staffed_vendor.member.client.delete("/me")

    [product] = await factory.fetch_all(Product)
    assert (await client.get(f"/images/{product.image_id}")).status_code == 200


@pytest.mark.parametrize(("deleted_role", "expected_image_count"), [("member", 1), ("owner", 0)])
async def test_rental_photo_follows_the_vendor_and_not_its_uploader(factory, deleted_role, expected_image_count):
    agency, member = await create_agency(factory), await factory.create_user()
    await factory.save(VendorStaff(vendor_id=agency.vendor.id, user_id=member.id))
    await create_rental(factory, Agency(agency.vendor, member))

    await {"member": member, "owner": agency.owner}[deleted_role].client.delete("/me")

    assert len(await factory.fetch_all(Image)) == expected_image_count


async def test_orders_of_a_closed_vendor_drop_its_erased_logo(marketplace, factory):
    logo_image_id = UUID(await factory.upload_image(marketplace.staff, "vendor"))
    await factory.update(Vendor, marketplace.vendor.id, logo_image_id=logo_image_id)
    order_id = await marketplace.place_order()
    await marketplace.cancel_order(order_id)

    await marketplace.staff.client.delete("/me")

    vendor = (await marketplace.fetch_order(order_id)).vendor
    assert (vendor.name_en, vendor.logo_image_id) == ("Tahrir Market", None)
