from functools import partial

from tests.bookings.support import CONSULTATION
from tests.pharmacy.support import LINE
from tests.reliability.customer_cases import HOURS, VENDOR_PROFILE
from tests.reliability.operation_case import Access, create_case
from tests.reliability.sample_records import BARCODE
from tests.support.factory import VENDOR_POINT

CATALOG_FILE = ("catalog.csv", "name_ar,price_egp,section_ar\nسكر,30,بقالة\n".encode())
REASON = {"reason": "Checked by support"}


def build_store_cases(records):
    as_staff = partial(create_case, Access.STAFF, records.staff, vendor_id=records.vendor.id)
    product = {"section_id": records.product.section_id, "name_ar": "سكر", "price_egp": "30"}
    product_id, section_id, order_id = records.product.id, records.empty_section.id, records.new_order_id
    return {
        "get_vendor_settings": as_staff(),
        "set_vendor_pause": as_staff({"is_paused": True}),
        "set_opening_hours": as_staff({"open_hours": HOURS}),
        "update_vendor_profile": as_staff(VENDOR_PROFILE),
        "list_staff_members": as_staff(),
        "add_staff_member": as_staff({"phone": records.newcomer.phone}),
        "remove_staff_member": as_staff(user_id=records.employee.id),
        "list_staff_sections": as_staff(),
        "create_section": as_staff({"name_ar": "ألبان"}),
        "reorder_sections": as_staff({"section_ids": records.section_ids}),
        "rename_section": as_staff({"name_ar": "ألبان"}, section_id=section_id),
        "delete_section": as_staff(section_id=section_id),
        "list_staff_products": as_staff(),
        "create_product": as_staff(product),
        "match_staff_barcode": as_staff(query={"barcode": BARCODE}),
        "get_staff_product": as_staff(product_id=product_id),
        "update_product": as_staff(product, product_id=product_id),
        "delete_product": as_staff(product_id=product_id),
        "set_product_stock": as_staff({"in_stock": False}, product_id=product_id),
        "preview_catalog_import": as_staff(file=CATALOG_FILE),
        "import_catalog": as_staff(file=CATALOG_FILE),
        "export_catalog": as_staff(),
        "get_catalog_template": as_staff(),
        "list_open_vendor_orders": as_staff(),
        "list_past_vendor_orders": as_staff(),
        "get_vendor_order": as_staff(order_id=order_id),
        "get_vendor_order_image": as_staff(order_id=order_id, image_id=records.prescription_image_id),
        "accept_order": as_staff({"preparation_minutes": 15}, order_id=order_id),
        "start_preparing_order": as_staff(order_id=records.accepted_order_id),
        "mark_order_ready": as_staff(order_id=records.preparing_order_id),
        "cancel_vendor_order": as_staff(REASON, order_id=order_id),
        "reduce_order_line": as_staff({"quantity": 1}, order_id=order_id, line_id=records.line_id),
        "get_vendor_earnings": as_staff(),
        "list_vendor_statement": as_staff(),
        "list_received_ratings": as_staff(),
    }


def build_pharmacy_cases(records):
    as_staff = partial(create_case, Access.STAFF, records.pharmacy.staff, vendor_id=records.pharmacy.vendor.id)
    as_invited = partial(as_staff, request_id=records.request_id)
    return {
        "list_staff_prescription_requests": as_staff(),
        "get_staff_prescription_request": as_invited(),
        "get_staff_prescription_request_image": as_invited(image_id=records.prescription_image_id),
        "send_prescription_offer": as_invited({"lines": [LINE], "validity_minutes": 30}),
        "withdraw_prescription_offer": as_invited(),
        "decline_prescription_request": as_invited(),
    }


def build_medical_center_cases(records):
    as_staff = partial(create_case, Access.STAFF, records.center.owner, vendor_id=records.center.vendor.id)
    booking_id, service_id = records.booking["id"], records.unused_service["id"]
    return {
        "get_agenda_overview": as_staff(),
        "list_staff_bookings": as_staff(),
        "get_staff_booking": as_staff(booking_id=booking_id),
        "confirm_booking": as_staff(booking_id=booking_id),
        "complete_booking": as_staff(booking_id=records.started_booking["id"]),
        "cancel_staff_booking": as_staff(REASON, booking_id=booking_id),
        "list_medical_services": as_staff(),
        "create_medical_service": as_staff(CONSULTATION),
        "update_medical_service": as_staff(CONSULTATION, service_id=service_id),
        "delete_medical_service": as_staff(service_id=service_id),
        "get_slot_schedule": as_staff(),
        "save_slot_schedule": as_staff({"hours": HOURS, "slot_minutes": 30, "capacity": 2}),
        "block_day": as_staff({"expected_booking_count": 0}, day="2027-01-14"),
        "unblock_day": as_staff(day="2027-01-14"),
    }


def build_rental_cases(records):
    as_staff = partial(create_case, Access.STAFF, records.agency.owner, vendor_id=records.agency.vendor.id)
    return {
        "list_vendor_listings": as_staff(),
        "create_rental_listing": as_staff(records.car_body),
        "list_vendor_inquiries": as_staff(),
    }


def build_captain_cases(records):
    as_idle_captain = partial(create_case, Access.CAPTAIN, records.idle_captain)
    as_captain = partial(create_case, Access.CAPTAIN, records.captain)
    as_shopper = partial(create_case, Access.CAPTAIN, records.shopper, order_id=records.errand_id)
    return {
        "go_online": as_idle_captain(VENDOR_POINT),
        "go_offline": as_idle_captain(),
        "send_captain_location": as_idle_captain(VENDOR_POINT),
        "accept_job_offer": as_idle_captain(offer_id=records.job_offer["id"]),
        "skip_job_offer": as_idle_captain(offer_id=records.job_offer["id"]),
        "get_captain_state": as_captain(),
        "advance_job": as_captain({"status": "picked_up"}, order_id=records.parcel_id),
        "release_job": as_captain(order_id=records.parcel_id),
        "list_past_jobs": as_captain(),
        "get_captain_earnings": as_captain(),
        "list_job_earnings": as_captain(),
        "submit_receipt": as_shopper(records.receipt | {"amount": "110"}),
        "get_job_receipt_image": as_shopper(),
        "report_job_problem": as_shopper({"reason": "nobody_at_door"}),
    }


def build_admin_cases(records):
    as_admin = partial(create_case, Access.ADMIN, records.admin)
    vendor_id, captain_id, phone = records.vendor.id, records.idle_captain.id, {"phone": records.customer.phone}
    movement = REASON | {"account_kind": "vendor", "owner_id": vendor_id, "amount": "10"}
    return {
        "list_audit_entries": as_admin(),
        "find_user_by_phone": as_admin(phone),
        "list_admins": as_admin(),
        "grant_admin_role": as_admin(phone),
        "revoke_admin_role": as_admin(user_id=records.other_admin.id),
        "get_admin_image": as_admin(image_id=records.document_id),
        "list_admin_vendors": as_admin(),
        "review_vendor": as_admin(REASON | {"status": "suspended"}, vendor_id=vendor_id),
        "set_commission": as_admin({"percent": "10"}, vendor_id=vendor_id),
        "list_admin_captains": as_admin(),
        "review_captain": as_admin(REASON | {"status": "suspended"}, captain_id=captain_id),
        "list_admin_orders": as_admin(),
        "get_admin_order": as_admin(order_id=records.delivered_order_id),
        "reassign_order": as_admin(REASON, order_id=records.parcel_id),
        "cancel_order_as_admin": as_admin(REASON, order_id=records.new_order_id),
        "list_open_disputes": as_admin(),
        "resolve_dispute": as_admin(REASON | {"outcome": "completed"}, order_id=records.delivered_order_id),
        "list_content_reports": as_admin(),
        "moderate_content": as_admin(REASON | {"is_hidden": True}, target_id=records.rating.id),
        "list_balances": as_admin(query={"account_kind": "vendor"}),
        "adjust_balance": as_admin(movement),
        "record_deposit": as_admin(REASON | {"captain_id": captain_id, "amount": "10"}),
        "record_payout": as_admin(movement),
    }


def build_role_cases(records):
    return {
        **build_store_cases(records),
        **build_pharmacy_cases(records),
        **build_medical_center_cases(records),
        **build_rental_cases(records),
        **build_captain_cases(records),
        **build_admin_cases(records),
    }
