from dataclasses import dataclass
from uuid import uuid4

from sabat.vendors.models import Vendor, VendorCategory
from tests.support.factory import Actor

SELLER_POINT = {"lat": 30.06123, "lng": 31.21987}


@dataclass
class Agency:
    vendor: Vendor
    owner: Actor


def build_key_header(key=None):
    return {"Idempotency-Key": key or str(uuid4())}


async def build_listing_body(factory, user, **values):
    photo_ids = values.pop("photo_ids", None) or [await factory.upload_image(user, "listing")]
    defaults = {"kind": "used", "title": "Bicycle", "price_egp": "1500", "period": "once", "location": SELLER_POINT}
    return defaults | {"photo_ids": photo_ids} | values


async def create_used_item(factory, seller, **values):
    body = await build_listing_body(factory, seller, **values)
    return (await seller.client.post("/listings", json=body, headers=build_key_header())).raise_for_status().json()


async def create_agency(factory):
    owner = await factory.create_user()
    return Agency(await factory.create_vendor(owner, category=VendorCategory.RENTAL, name_en="Nile Cars"), owner)


async def create_rental(factory, agency, **values):
    defaults = {"kind": "car", "title": "Sedan", "price_egp": "800", "period": "day"}
    body = await build_listing_body(factory, agency.owner, **defaults | values)
    path = f"/staff/vendors/{agency.vendor.id}/listings"
    return (await agency.owner.client.post(path, json=body, headers=build_key_header())).raise_for_status().json()


async def list_titles(user, group="used", **params):
    response = await user.client.get("/listings", params={"group": group} | params)
    return [item["title"] for item in response.raise_for_status().json()["items"]]


async def get_listing(user, listing):
    return (await user.client.get(f"/listings/{listing['id']}")).raise_for_status().json()


async def set_status(user, listing, status):
    return await user.client.put(f"/listings/{listing['id']}/status", json={"status": status})


async def open_inquiry(user, listing):
    return (await user.client.post(f"/listings/{listing['id']}/inquiry")).raise_for_status().json()["inquiry_id"]


async def get_inquiry(user, inquiry_id):
    return (await user.client.get(f"/inquiries/{inquiry_id}")).raise_for_status().json()


async def send_message(user, inquiry_id, text="Hello", key=None):
    path = f"/inquiries/{inquiry_id}/messages"
    return await user.client.post(path, json={"text": text}, headers=build_key_header(key))


async def list_messages(user, inquiry_id, **params):
    return (await user.client.get(f"/inquiries/{inquiry_id}/messages", params=params)).raise_for_status().json()


async def post_request(user, listing, starts_on="2027-01-20", period_count=1, key=None, **values):
    total = f"{float(listing['price_egp']) * period_count:.2f}"
    body = {"starts_on": starts_on, "period_count": period_count, "expected_total_egp": total} | values
    return await user.client.post(f"/listings/{listing['id']}/requests", json=body, headers=build_key_header(key))


async def create_request(user, listing, *arguments):
    """Return the pending request, with its `inquiry_id`."""
    inquiry_id = (await post_request(user, listing, *arguments)).raise_for_status().json()["inquiry_id"]
    open_requests = (await get_inquiry(user, inquiry_id))["open_requests"]
    return next(item for item in open_requests if item["status"] == "pending") | {"inquiry_id": inquiry_id}


async def decide_request(user, request, status):
    path = f"/inquiries/{request['inquiry_id']}/requests/{request['id']}/status"
    return await user.client.put(path, json={"status": status})


async def get_last_request_status(user, request):
    return (await list_messages(user, request["inquiry_id"]))["items"][0]["request_status"]
