from tests.production.support import wait_until
from tests.support.factory import CUSTOMER_POINT, VENDOR_POINT
from tests.vendors.support import PROFILE

ADMIN_PHONE = "01000000001"
OPEN_HOURS = [{"weekday": weekday, "opens": "00:00", "closes": "00:00"} for weekday in range(7)]


def onboard_vendor(deployment):
    """Return the owner, and a cart of two products at 100 without its address."""
    owner = deployment.sign_in("01000000002", "Owner")
    details = {"category": "grocery", "open_hours": OPEN_HOURS, "licence_image_id": owner.upload_document()}
    owner.send_request("POST", "/vendor-applications", PROFILE | details)
    [vendor] = deployment.run_admin_command(ADMIN_PHONE, "list-vendors", "--status", "pending")["items"]
    deployment.run_admin_command(ADMIN_PHONE, "review-vendor", vendor["id"], "approved")

    path = f"/staff/vendors/{vendor['id']}"
    section = owner.send_request("POST", f"{path}/sections", {"name_ar": "بقالة"})
    product = owner.send_request(
        "POST", f"{path}/products", {"section_id": section["id"], "name_ar": "أرز", "price_egp": "100"}
    )
    return owner, {"type": "vendor", "vendor_id": vendor["id"], "lines": [{"product_id": product["id"], "quantity": 2}]}


def onboard_captain(deployment, admin):
    captain = deployment.sign_in("01000000003", "Captain")
    application = {"vehicle": "motorcycle", "plate": "ق ط 482", "id_image_id": captain.upload_document()}
    captain.send_request("PUT", "/captain-application", application)
    [applicant] = admin.send_request("GET", "/admin/captains?status=pending")["items"]
    admin.send_request("POST", f"/admin/captains/{applicant['id']}/review", {"status": "approved"})
    captain.send_request("POST", "/captain/online", VENDOR_POINT)
    return captain


def place_order(customer, cart):
    address = customer.send_request(
        "POST", "/addresses", CUSTOMER_POINT | {"label": "Home", "text": "Shubra", "building": "12"}
    )
    content = cart | {"address_id": address["id"]}
    quote = customer.send_request("POST", "/checkout/quote", {"content": content})
    body = {"content": content, "expected_total": quote["total"], "payment_method": "cash"}
    return customer.send_request("POST", "/orders", body)["id"]


def fulfill_order(owner, captain, vendor_id, order_id):
    for step, body in (("accept", {"preparation_minutes": 15}), ("prepare", None), ("ready", None)):
        owner.send_request("POST", f"/staff/vendors/{vendor_id}/orders/{order_id}/{step}", body)
    offer = wait_until(lambda: captain.send_request("POST", "/captain/location", VENDOR_POINT)["offer"])
    captain.send_request("POST", f"/captain/offers/{offer['id']}/accept")
    for status in ("picked_up", "delivered"):
        captain.send_request("POST", f"/captain/jobs/{order_id}/status", {"status": status})


def test_empty_database_reaches_a_delivered_order(deployment):
    deployment.run_command("migrate")
    deployment.run_command("admin", "create-first-admin", ADMIN_PHONE)
    deployment.start_processes()
    owner, cart = onboard_vendor(deployment)
    captain = onboard_captain(deployment, deployment.sign_in(ADMIN_PHONE, "Admin"))
    customer = deployment.sign_in("01000000004", "Customer")

    order_id = place_order(customer, cart)
    fulfill_order(owner, captain, cart["vendor_id"], order_id)

    order = customer.send_request("GET", f"/orders/{order_id}")
    assert (order["status"], order["total"]) == ("delivered", "229.00")
    assert deployment.run_command("ledger", "verify") == "The ledger is consistent.\n"
