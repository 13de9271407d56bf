from dataclasses import dataclass
from uuid import uuid4

from sabat.vendors.models import Vendor, VendorCategory
from tests.support.factory import CUSTOMER_POINT, KM_PER_DEGREE, Actor

LINE = {"name": "Concor 5 mg", "quantity": 2, "unit_price": "60"}
MISSING_LINE = {"name": "Augmentin 1 g", "availability": "unavailable"}


@dataclass
class Pharmacy:
    vendor: Vendor
    staff: Actor

    @classmethod
    async def create(cls, factory, distance_km=1, **values):
        """Create a pharmacy due south of the customer."""
        staff = await factory.create_user()
        lat = CUSTOMER_POINT["lat"] - distance_km / KM_PER_DEGREE
        return cls(await factory.create_vendor(staff, category=VendorCategory.PHARMACY, lat=lat, **values), staff)

    async def send_request(self, method, path="", **options):
        url = f"/staff/vendors/{self.vendor.id}/prescription-requests{path}"
        return await self.staff.client.request(method, url, **options)

    async def list_request_ids(self, **params):
        return [item["id"] for item in (await self.send_request("GET", params=params)).json()["items"]]

    async def fetch_request(self, request_id):
        return (await self.send_request("GET", f"/{request_id}")).raise_for_status().json()

    async def put_offer(self, request_id, lines=(LINE,), validity_minutes=30):
        return await self.send_request(
            "PUT", f"/{request_id}/offer", json={"lines": lines, "validity_minutes": validity_minutes}
        )

    async def send_offer(self, request_id, lines=(LINE,), validity_minutes=30):
        """Send an offer and return the checkout content that accepts it."""
        (await self.put_offer(request_id, lines, validity_minutes)).raise_for_status()
        return {"type": "prescription", "offer_id": (await self.fetch_request(request_id))["offer"]["id"]}


async def post_request(marketplace, key=None, **values):
    body = {"address_id": str(marketplace.address.id), "medicine_names": "Concor 5 mg"} | values
    headers = {"Idempotency-Key": key or str(uuid4())}
    return await marketplace.customer.client.post("/prescription-requests", json=body, headers=headers)


async def create_request(marketplace, **values):
    return (await post_request(marketplace, **values)).raise_for_status().json()["id"]


async def fetch_request(marketplace, request_id):
    return (await marketplace.customer.client.get(f"/prescription-requests/{request_id}")).raise_for_status().json()


async def fetch_offer_statuses(marketplace, request_id):
    return [offer["status"] for offer in (await fetch_request(marketplace, request_id))["offers"]]
