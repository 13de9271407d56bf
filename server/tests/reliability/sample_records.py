"""One record of every kind, in each state that some operation needs."""

from dataclasses import replace
from types import SimpleNamespace

from sabat.accounts.codes import issue_code
from sabat.bookings.models import Booking, BookingStatus
from sabat.catalog.models import Section
from sabat.core.types import ApprovalStatus
from sabat.moderation.models import Block
from sabat.notifications.models import Notification
from sabat.ratings.models import Rating
from sabat.vendors.models import Vendor, VendorStaff
from tests.bookings import support as bookings
from tests.dispatch import support as dispatch_support
from tests.listings import support as listings
from tests.pharmacy import support as pharmacy
from tests.reliability.support import create_tokens
from tests.support.marketplace import Marketplace

BARCODE = "06223000000014"


async def create_sample_records(factory):
    marketplace = await Marketplace.create(factory)
    records = SimpleNamespace(**vars(marketplace), marketplace=marketplace)
    for add_records in (add_users, add_catalog, add_jobs, add_orders, add_pharmacy, add_bookings, add_listings):
        await add_records(records, factory)
    # Last, so that the stranger's pharmacy is not invited to the prescription request.
    await add_stranger(records, factory)
    return records


async def send_request(user, method, path, body=None):
    response = await user.client.request(method, path, json=body, headers=listings.build_key_header())
    response.raise_for_status()
    return response.json() if response.content else None


async def add_users(records, factory):
    records.admin, records.other_admin = [await factory.create_user(is_admin=True) for _ in range(2)]
    records.employee, records.newcomer, records.applicant = [await factory.create_user() for _ in range(3)]
    records.rejected_vendor = await factory.create_vendor(records.applicant, status=ApprovalStatus.REJECTED)
    records.document_id = await factory.upload_image(records.applicant, "document")
    await factory.save(VendorStaff(vendor_id=records.vendor.id, user_id=records.employee.id))
    await factory.credit_wallet(records.customer, 1000)
    async with factory.runtime.database.begin() as session:
        code = await issue_code(session, records.newcomer.phone, "127.0.0.1", factory.now)
    records.sign_in = {"phone": records.newcomer.phone, "code": code}
    records.refresh_token = (await create_tokens(factory, records.newcomer)).refresh_token


async def add_catalog(records, factory):
    await factory.create_product(records.vendor, barcode=BARCODE)
    records.empty_section = await factory.create_section(records.vendor)
    records.section_ids = [str(section.id) for section in await factory.fetch_all(Section)]
    records.public_image_id = await factory.upload_image(records.staff, "product")


async def add_jobs(records, factory):
    """`captain` has a parcel to pick up, `shopper` a receipt that awaits approval, and `idle_captain` an offer."""
    marketplace = records.marketplace
    records.idle_captain = await factory.create_captain()
    records.job_offer = await dispatch_support.offer_parcel(replace(marketplace, captain=records.idle_captain))

    records.shopper = await factory.create_captain()
    errands = replace(marketplace, captain=records.shopper)
    records.errand_id = await errands.place_order(errands.build_errand())
    await errands.assign_captain(records.errand_id)
    for status in ("preparing", "ready"):
        await errands.post_job_status(records.errand_id, status)
    records.receipt = {"image_id": await factory.upload_image(records.shopper, "receipt"), "amount": "130"}
    await send_request(records.shopper, "PUT", f"/captain/jobs/{records.errand_id}/receipt", records.receipt)

    records.delivered_order_id = await marketplace.place_order(payment_method="wallet")
    await marketplace.deliver_order(records.delivered_order_id)
    records.parcel_id = await marketplace.place_order(marketplace.build_parcel())
    await marketplace.assign_captain(records.parcel_id)
    await marketplace.save_captain_position()


async def add_orders(records, factory):
    marketplace, customer = records.marketplace, records.customer
    records.prescription_image_id = await factory.upload_image(customer, "prescription")
    records.new_order_id = await marketplace.place_order(prescription_image_ids=[records.prescription_image_id])
    records.line_id = (await marketplace.fetch_order(records.new_order_id)).items[0].id
    records.accepted_order_id, records.preparing_order_id = [await marketplace.place_order() for _ in range(2)]
    for order_id in (records.accepted_order_id, records.preparing_order_id):
        await marketplace.accept_order(order_id)
    await marketplace.post_vendor_step(records.preparing_order_id, "prepare")
    records.unpaid_order_id = await marketplace.place_order(payment_method="card")
    records.payment_id = await marketplace.start_card_payment(records.unpaid_order_id)

    path = f"/orders/{records.delivered_order_id}"
    await send_request(customer, "POST", f"{path}/problem", {"reason": "other"})
    rating = {"target_type": "vendor", "stars": 4, "comment": "Good"}
    await send_request(customer, "POST", f"{path}/ratings", {"ratings": [rating]})
    [records.rating] = await factory.fetch_all(Rating)
    records.notification = (await factory.fetch_all(Notification, Notification.user_id == customer.id))[0]


async def add_pharmacy(records, factory):
    records.pharmacy = await pharmacy.Pharmacy.create(factory)
    records.request_id = await pharmacy.create_request(records.marketplace, image_ids=[records.prescription_image_id])
    records.offer_content = await records.pharmacy.send_offer(records.request_id)
    await send_request(records.customer, "POST", "/me/medicines", {"name": "Concor", "interval_days": "30"})
    [records.medicine] = await send_request(records.customer, "GET", "/me/medicines")


async def add_bookings(records, factory):
    customer = records.customer
    center = records.center = await bookings.create_center(factory)
    records.unused_service = (await center.create_service(bookings.CONSULTATION)).json()
    image_id = await factory.upload_image(customer, "booking")
    records.booking = await bookings.create_booking(customer, center, image_id=image_id)
    records.started_booking = await bookings.create_booking(customer, center, slot_at="2027-01-12T07:30:00Z")
    await factory.update(Booking, records.started_booking["id"], status=BookingStatus.CONFIRMED, slot_at=factory.now)


async def add_listings(records, factory):
    customer = records.customer
    records.seller, records.agency = await factory.create_user(), await listings.create_agency(factory)
    records.item = await listings.create_used_item(factory, records.seller)
    records.car = await listings.create_rental(factory, records.agency)
    records.item_body = await listings.build_listing_body(factory, records.seller)
    records.car_body = await listings.build_listing_body(factory, records.agency.owner, kind="car", period="day")
    records.listing_request = await listings.create_request(customer, records.car)
    await send_request(records.seller, "POST", f"/listings/{records.car['id']}/report", {"reason": "scam"})
    blocked_item = await listings.create_used_item(factory, await factory.create_user())
    await send_request(customer, "POST", f"/listings/{blocked_item['id']}/block-owner")
    [records.block] = await factory.fetch_all(Block)


async def add_stranger(records, factory):
    """The stranger is an approved captain and owns a vendor of each category, but has no part in any record."""
    records.stranger = await factory.create_captain()
    records.stranger_vendor_ids = {
        vendor.id: (await factory.create_vendor(records.stranger, category=vendor.category)).id
        for vendor in await factory.fetch_all(Vendor)
    }
