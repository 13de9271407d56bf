from functools import partial

from tests.bookings.support import LAB_SERVICE
from tests.reliability.operation_case import Access, create_case
from tests.reliability.sample_records import BARCODE
from tests.support.factory import CUSTOMER_POINT, VENDOR_POINT, encode_image

ADDRESS = CUSTOMER_POINT | {"label": "Work", "text": "Shubra Street"}
ROUTE = {"from_lat": 30.04, "from_lng": 31.23, "to_lat": 30.07, "to_lng": 31.23}
HOURS = [{"weekday": 0, "opens": "09:00", "closes": "17:00"}]
VENDOR_PROFILE = VENDOR_POINT | {
    "name_ar": "كشري",
    "phone": "01099999999",
    "address_text": "Tahrir",
    "radius_km": "5",
    "tags": [],
}


def build_account_cases(records):
    as_visitor = partial(create_case, Access.PUBLIC, records.newcomer)
    as_user = partial(create_case, Access.USER, records.customer)
    as_party = partial(create_case, Access.PARTY, records.customer)
    return {
        "check_health": as_visitor(),
        "request_code": as_visitor({"phone": "01001234567"}),
        "verify_code": as_visitor(records.sign_in),
        "refresh_tokens": as_visitor({"refresh_token": records.refresh_token}),
        "revoke_login": as_visitor({"refresh_token": records.refresh_token}),
        "get_profile": as_user(),
        "update_profile": as_user({"name": "Customer"}),
        "check_account_deletion": as_user(),
        "delete_account": create_case(Access.USER, records.newcomer),
        "list_addresses": as_user(),
        "create_address": as_user(ADDRESS),
        "list_suggested_districts": as_user(),
        "update_address": as_party(ADDRESS, address_id=records.address.id),
        "delete_address": as_party(address_id=records.address.id),
        "upload_image": as_user({"purpose": "listing"}, file=("photo.jpg", encode_image())),
        "get_public_image": as_visitor(image_id=records.public_image_id),
        "get_own_image": as_party(image_id=records.prescription_image_id),
        "list_blocks": as_user(),
        "delete_block": as_party(block_id=records.block.id),
        "list_notifications": as_user(),
        "get_inbox_summary": as_user(),
        "mark_all_notifications_read": as_user(),
        "mark_notification_read": as_party(notification_id=records.notification.id),
        "get_notification_preferences": as_user(),
        "update_notification_preference": as_user({"category": "orders", "is_muted": True}),
        "register_device_token": as_user({"token": "device-token", "platform": "ios"}),
        "list_wallet_transactions": as_user(),
        "create_top_up": as_user({"amount": "100"}),
        "get_points_balance": as_user(),
        "list_points_transactions": as_user(),
    }


def build_application_cases(records):
    as_user = partial(create_case, Access.USER, records.applicant)
    as_party = partial(create_case, Access.PARTY, records.applicant, vendor_id=records.rejected_vendor.id)
    application = VENDOR_PROFILE | {"category": "food", "open_hours": HOURS, "licence_image_id": records.document_id}
    return {
        "list_tags_by_category": as_user(),
        "validate_vendor_application": as_user(application),
        "submit_vendor_application": as_user(application),
        "get_vendor_application": as_party(),
        "resubmit_vendor_application": as_party(application),
        "get_captain_application": create_case(Access.USER, records.captain),
        "submit_captain_application": as_user({"vehicle": "car", "plate": "ق ط 1", "id_image_id": records.document_id}),
    }


def build_browsing_cases(records):
    as_user = partial(create_case, Access.USER, records.customer)
    vendor_id, center_id = records.vendor.id, records.center.vendor.id
    return {
        "search_places": as_user(query=CUSTOMER_POINT | {"q": "Tahrir"}),
        "reverse_geocode": as_user(query=CUSTOMER_POINT),
        "measure_road_distance": as_user(query=ROUTE),
        "search_marketplace": as_user(query=CUSTOMER_POINT | {"q": "rice"}),
        "list_vendors": as_user(query=CUSTOMER_POINT | {"category": "grocery"}),
        "get_vendor": as_user(vendor_id=vendor_id),
        "list_vendor_reviews": as_user(vendor_id=vendor_id),
        "report_rating": create_case(Access.USER, records.newcomer, {"reason": "scam"}, rating_id=records.rating.id),
        "block_rating_author": create_case(Access.USER, records.newcomer, rating_id=records.rating.id),
        "list_products": as_user(vendor_id=vendor_id),
        "get_product_by_barcode": as_user(query={"barcode": BARCODE}, vendor_id=vendor_id),
        "list_products_by_ids": as_user(query={"ids": [str(records.product.id)]}),
        "get_product": as_user(product_id=records.product.id),
        "list_medical_centers": as_user(query=CUSTOMER_POINT),
        "get_medical_center": as_user(vendor_id=center_id),
        "get_booking_availability": as_user(vendor_id=center_id),
    }


def build_order_cases(records):
    as_user = partial(create_case, Access.USER, records.customer)
    as_party = partial(create_case, Access.PARTY, records.customer)
    # The cart names the customer's address.
    checkout = {"content": records.marketplace.build_cart()}
    rating = {"target_type": "captain", "stars": 5}
    return {
        "estimate_parcel": as_user(query=ROUTE | {"size": "S"}),
        "calculate_quote": as_party(checkout),
        "list_schedule_times": as_party(checkout),
        "place_order": as_party(checkout | {"expected_total": "229", "payment_method": "wallet"}),
        "list_orders": as_user(),
        "get_order": as_party(order_id=records.parcel_id),
        "track_order": as_party(order_id=records.parcel_id),
        "cancel_order": as_party({}, order_id=records.new_order_id),
        "report_order_problem": as_party({"reason": "other"}, order_id=records.errand_id),
        "get_order_receipt_image": as_party(order_id=records.errand_id, image_id=records.receipt["image_id"]),
        "decide_receipt": as_party(records.receipt | {"is_approved": True}, order_id=records.errand_id),
        "get_order_ratings": as_party(order_id=records.delivered_order_id),
        "rate_order": as_party({"ratings": [rating]}, order_id=records.delivered_order_id),
        "start_card_payment": as_party(order_id=records.unpaid_order_id),
        "switch_to_cash": as_party(order_id=records.unpaid_order_id),
        "get_card_payment": as_party(payment_id=records.payment_id),
        "create_checkout_session": as_party(payment_id=records.payment_id),
        "check_card_payment": as_party(payment_id=records.payment_id),
    }


def build_health_cases(records):
    as_user = partial(create_case, Access.USER, records.customer)
    as_party = partial(create_case, Access.PARTY, records.customer)
    request_id, booking_id = records.request_id, records.booking["id"]
    medicine = {"name": "Glucophage", "interval_days": "30"}
    service = {"service_id": records.center.service["id"], "expected_price_egp": LAB_SERVICE["price_egp"]}
    return {
        "create_prescription_request": as_party({"address_id": records.address.id, "medicine_names": "Concor"}),
        "list_prescription_requests": as_user(),
        "get_prescription_request": as_party(request_id=request_id),
        "cancel_prescription_request": as_party(request_id=request_id),
        "decline_prescription_offer": as_party(request_id=request_id, offer_id=records.offer_content["offer_id"]),
        "list_prescription_images": as_user(),
        "list_chronic_medicines": as_user(),
        "add_chronic_medicine": as_user(medicine),
        "update_chronic_medicine": as_party(medicine, medicine_id=records.medicine["id"]),
        "delete_chronic_medicine": as_party(medicine_id=records.medicine["id"]),
        "create_booking": as_user(service | {"slot_at": "2027-01-13T07:00:00Z"}),
        "list_bookings": as_user(),
        "get_booking": as_party(booking_id=booking_id),
        "cancel_booking": as_party(booking_id=booking_id),
        "get_booking_image": as_party(booking_id=booking_id),
    }


def build_listing_cases(records):
    as_user = partial(create_case, Access.USER, records.customer)
    as_seller = partial(create_case, Access.PARTY, records.seller, listing_id=records.item["id"])
    as_inquirer = partial(create_case, Access.PARTY, records.customer, inquiry_id=records.listing_request["inquiry_id"])
    car_id, dates = records.car["id"], {"starts_on": "2027-02-01"}
    return {
        "list_listings": as_user(query={"group": "used"}),
        "get_listing": as_user(listing_id=car_id),
        "get_listing_quote": as_user(query=dates, listing_id=car_id),
        "open_inquiry": as_user(listing_id=records.item["id"]),
        "create_listing_request": create_case(
            Access.USER, records.newcomer, dates | {"expected_total_egp": "800.00"}, listing_id=car_id
        ),
        "report_listing": as_user({"reason": "scam"}, listing_id=car_id),
        "block_listing_owner": as_user(listing_id=car_id),
        "list_own_listings": create_case(Access.USER, records.seller),
        "create_used_listing": create_case(Access.USER, records.seller, records.item_body),
        "get_editable_listing": as_seller(),
        "update_listing": as_seller(records.item_body),
        "set_listing_status": as_seller({"status": "closed"}),
        "list_inquiries": as_user(),
        "get_inquiry": as_inquirer(),
        "list_inquiry_messages": as_inquirer(),
        "send_inquiry_message": as_inquirer({"text": "Hello"}),
        "mark_inquiry_read": as_inquirer({"message_number": 1}),
        "decide_listing_request": as_inquirer({"status": "cancelled"}, request_id=records.listing_request["id"]),
        "block_inquiry_counterpart": as_inquirer(),
        "unblock_inquiry_counterpart": as_inquirer(),
    }


def build_customer_cases(records):
    return {
        **build_account_cases(records),
        **build_application_cases(records),
        **build_browsing_cases(records),
        **build_order_cases(records),
        **build_health_cases(records),
        **build_listing_cases(records),
    }
