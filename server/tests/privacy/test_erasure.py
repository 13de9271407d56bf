"""One person uses every feature, typing SECRET into each text field, and then deletes the account."""

from dataclasses import replace
from uuid import uuid4

import psycopg
import pytest
from psycopg import sql

from sabat.core.database import build_libpq_url
from sabat.notifications.sms_queue import enqueue_sms
from sabat.orders.models import Order
from sabat.vendors.models import VendorCategory
from tests.admin import support as admin_support
from tests.bookings.support import create_booking, create_center
from tests.listings.support import create_used_item, open_inquiry, send_message
from tests.pharmacy.support import LINE, Pharmacy, create_request
from tests.support.marketplace import Marketplace
from tests.vendors.support import PROFILE

SECRET = "xylophone"
PHONE = "+201007654321"
CONTACT_PHONE = "+201207654321"
POINT = {"lat": 30.072137, "lng": 31.235791}
PERSONAL_PATTERN = rf"{SECRET}|7654321|30\.07213|31\.23579"


def find_tables_with_personal_data(database_url):
    """Search every row of every table that the database has, as text."""
    search = sql.SQL("SELECT 1 FROM {} AS record WHERE record::text ~* %s LIMIT 1")
    with psycopg.connect(build_libpq_url(database_url)) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").fetchall()
        return {
            table
            for (table,) in tables
            if connection.execute(search.format(sql.Identifier(table)), [PERSONAL_PATTERN]).fetchone()
        }


async def post_json(user, path, **body):
    response = await user.client.post(path, json=body, headers={"Idempotency-Key": str(uuid4())})
    assert response.is_success, response.text
    return response


async def deliver_and_rate(marketplace, content, **values):
    order_id = await marketplace.place_order(content, note=SECRET, **values)
    await marketplace.deliver_order(order_id)
    ratings = [{"target_type": "vendor", "stars": 4, "comment": SECRET}]
    await post_json(marketplace.customer, f"/orders/{order_id}/ratings", ratings=ratings)
    return order_id


async def order_groceries(marketplace, admin):
    lines = [{"product_id": str(marketplace.product.id), "quantity": 1, "note": SECRET}]
    order_id = await deliver_and_rate(marketplace, marketplace.build_cart(lines=lines), payment_method="wallet")
    await admin_support.report_as_customer(marketplace, order_id, SECRET)
    (await admin_support.resolve_dispute(admin, order_id, "completed", reason=SECRET)).raise_for_status()
    await marketplace.post_vendor_step(await marketplace.place_order(), "cancel", reason=SECRET)


async def send_parcel_and_errand(marketplace):
    stop = POINT | {"text": SECRET, "contact_name": SECRET, "contact_phone": PHONE}
    pickup = stop | {"lat": 30.05, "contact_phone": CONTACT_PHONE}
    await marketplace.cancel_order(
        await marketplace.place_order(marketplace.build_parcel(pickup=pickup, dropoff=stop, description=SECRET))
    )
    errand_id = await marketplace.place_order(marketplace.build_errand(request_text=SECRET, store_text=SECRET))
    await marketplace.purchase_errand(errand_id)
    await marketplace.submit_receipt(errand_id, "90")
    (await marketplace.post_job_status(errand_id, "delivered")).raise_for_status()


async def use_medical_services(marketplace):
    factory, person = marketplace.factory, marketplace.customer
    pharmacy, image_id = await Pharmacy.create(factory), await factory.upload_image(person, "prescription")
    request_id = await create_request(marketplace, image_ids=[image_id], medicine_names=SECRET, note=SECRET)
    content = await pharmacy.send_offer(request_id, [LINE | {"name": SECRET}])
    await deliver_and_rate(replace(marketplace, vendor=pharmacy.vendor, staff=pharmacy.staff), content)
    await create_request(marketplace, medicine_names=SECRET)
    await post_json(person, "/me/medicines", name=SECRET, interval_days=30, last_ordered="2027-01-10")
    await create_booking(
        person,
        await create_center(factory),
        at_home=True,
        address_id=str(marketplace.address.id),
        notes=SECRET,
        image_id=await factory.upload_image(person, "booking"),
    )


async def sell_used_item(marketplace):
    factory, person, buyer = marketplace.factory, marketplace.customer, marketplace.staff
    listing = await create_used_item(factory, person, title=SECRET, description=SECRET)
    inquiry_id = await open_inquiry(buyer, listing)
    await send_message(buyer, inquiry_id)
    (await send_message(person, inquiry_id, f"{SECRET} {PHONE}")).raise_for_status()
    await post_json(buyer, f"/listings/{listing['id']}/report", reason="other", note=SECRET)


async def work_as_vendor_and_captain(marketplace, admin):
    factory, person = marketplace.factory, marketplace.customer
    licence_id, card_id = [await factory.upload_image(person, "document") for _ in range(2)]
    application = PROFILE | POINT | {"phone": PHONE, "address_text": SECRET, "licence_image_id": licence_id}
    vendor = await post_json(
        person,
        "/vendor-applications",
        **application,
        category=VendorCategory.GROCERY,
        open_hours=[{"weekday": 0, "opens": "09:00", "closes": "22:00"}],
        logo_image_id=await factory.upload_image(person, "vendor"),
    )
    await admin_support.post_review(admin, "vendors", vendor.json()["id"], "rejected", SECRET)
    await person.client.put("/captain-application", json={"vehicle": "car", "plate": SECRET, "id_image_id": card_id})
    await admin_support.post_review(admin, "captains", person.id, "approved", SECRET)
    await post_json(person, "/captain/online", **POINT)


@pytest.fixture
async def person(marketplace, factory):
    person, admin = await factory.create_user(name=SECRET, phone=PHONE), await factory.create_user(is_admin=True)
    texts = dict.fromkeys(("label", "text", "building", "floor", "apt", "notes", "recipient_name"), SECRET)
    marketplace.customer = person
    marketplace.address = await factory.create_address(person, **POINT, **texts, recipient_phone=CONTACT_PHONE)
    credit = {"account_kind": "wallet", "owner_id": person.id, "amount": 500, "reason": SECRET}
    await admin_support.post_movement(admin, "adjustments", **credit)

    await order_groceries(marketplace, admin)
    await send_parcel_and_errand(marketplace)
    await use_medical_services(marketplace)
    await sell_used_item(marketplace)
    await work_as_vendor_and_captain(marketplace, admin)
    await factory.upload_image(person, "product")
    await post_json(person, "/auth/otp/request", phone=PHONE)
    await person.client.put("/notifications/device-token", json={"token": SECRET, "platform": "android"})
    async with factory.runtime.database.begin() as session:
        enqueue_sms(session, PHONE, SECRET, SECRET, factory.now)
    return person


async def test_no_table_keeps_personal_data(person, database_url):
    assert find_tables_with_personal_data(database_url) == {
        *("users", "addresses", "sign_in_codes", "device_tokens", "notifications", "queued_sms", "audit_entries"),
        *("orders", "parcels", "errands", "disputes", "ratings", "vendors", "captains", "captain_locations"),
        *("prescription_requests", "prescription_offers", "chronic_medicines", "bookings"),
        *("listings", "inquiry_messages", "content_reports"),
    }

    await person.client.delete("/me")

    assert find_tables_with_personal_data(database_url) == set()


async def test_media_directory_keeps_no_file(person, settings):
    assert len(list(settings.media_directory.rglob("*.jpg"))) == 16

    await person.client.delete("/me")

    assert list(settings.media_directory.rglob("*.jpg")) == []


async def test_orders_and_ledger_still_balance(person, factory):
    totals = {order.id: order.total for order in await factory.fetch_all(Order)}

    (await person.client.delete("/me")).raise_for_status()

    assert {order.id: order.total for order in await factory.fetch_all(Order)} == totals
    assert await factory.find_ledger_violations() == []


async def test_vendor_and_captain_still_read_their_history(person, marketplace):
    (await person.client.delete("/me")).raise_for_status()

    vendor_history = await marketplace.staff.client.get(f"/staff/vendors/{marketplace.vendor.id}/orders/past")
    captain_history = await marketplace.captain.client.get("/captain/jobs")

    assert [len(response.json()["items"]) for response in (vendor_history, captain_history)] == [2, 3]


async def test_customers_orders_lose_a_deleted_vendors_phone_and_address(factory, database_url):
    marketplace = await Marketplace.create(factory)
    marketplace.vendor = await factory.create_vendor(marketplace.staff, phone=PHONE, address_text=SECRET, **POINT)
    marketplace.product = await factory.create_product(marketplace.vendor)
    await marketplace.cancel_order(await marketplace.place_order())

    await marketplace.staff.client.delete("/me")

    assert find_tables_with_personal_data(database_url) == set()


async def test_comment_about_a_deleted_captain_is_erased(marketplace, factory, database_url):
    order_id = await marketplace.place_order()
    await marketplace.deliver_order(order_id)
    ratings = [{"target_type": "captain", "stars": 5, "comment": SECRET}]
    await post_json(marketplace.customer, f"/orders/{order_id}/ratings", ratings=ratings)
    admin = await factory.create_user(is_admin=True)
    await admin_support.post_movement(admin, "deposits", captain_id=marketplace.captain.id, amount=204)

    await marketplace.captain.client.delete("/me")

    assert find_tables_with_personal_data(database_url) == set()
