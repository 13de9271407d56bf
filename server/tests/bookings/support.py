from dataclasses import dataclass
from uuid import uuid4

from sabat.notifications.models import Notification
from sabat.vendors.models import Vendor, VendorCategory
from tests.support.factory import Actor

# Tuesday, 09:00 in Cairo: 21 hours after the clock's start time.
SLOT_AT = "2027-01-12T07:00:00Z"
LAB_SERVICE = {"kind": "lab", "name_ar": "صورة دم", "name_en": "Blood count", "price_egp": "250"}
CONSULTATION = {"kind": "consultation", "specialty": "dermatology", "name_ar": "مكالمة", "price_egp": "150"}


@dataclass
class Center:
    """A medical vendor, with the calls that its owner makes."""

    vendor: Vendor
    owner: Actor
    service: dict | None = None

    @property
    def path(self):
        return f"/staff/vendors/{self.vendor.id}"

    async def fetch(self, path, **params):
        return (await self.owner.client.get(self.path + path, params=params)).raise_for_status().json()

    async def create_service(self, values):
        return await self.owner.client.post(f"{self.path}/medical-services", json=values)

    async def save_schedule(self, opens="09:00", closes="11:00", **values):
        hours = [{"weekday": weekday, "opens": opens, "closes": closes} for weekday in range(7)]
        body = {"hours": hours, "slot_minutes": 30, "capacity": 1} | values
        return await self.owner.client.put(f"{self.path}/slot-schedule", json=body)

    async def block_day(self, day, expected_booking_count=0):
        body = {"expected_booking_count": expected_booking_count}
        return await self.owner.client.put(f"{self.path}/blocked-days/{day}", json=body)

    async def send_action(self, booking, action, **body):
        return await self.owner.client.post(f"{self.path}/bookings/{booking['id']}/{action}", json=body)

    async def list_free_times(self, day):
        response = await self.owner.client.get(f"/medical/centers/{self.vendor.id}/availability")
        return [time for entry in response.json()["days"] if entry["day"] == day for time in entry["times"]]


async def create_center(factory, service=LAB_SERVICE, **vendor_values):
    """Return a vendor with one service and daily slots for one patient at 09:00, 09:30, 10:00 and 10:30."""
    owner = await factory.create_user()
    center = Center(await factory.create_vendor(owner, category=VendorCategory.MEDICAL, **vendor_values), owner)
    center.service = (await center.create_service({"has_home_visit": True} | service)).raise_for_status().json()
    (await center.save_schedule()).raise_for_status()
    return center


async def request_booking(customer, center, key=None, **values):
    service = center.service
    body = {"service_id": service["id"], "expected_price_egp": service["price_egp"], "slot_at": SLOT_AT} | values
    return await customer.client.post("/bookings", json=body, headers={"Idempotency-Key": key or uuid4().hex})


async def create_booking(customer, center, **values):
    return (await request_booking(customer, center, **values)).raise_for_status().json()


async def fetch_booking(customer, booking):
    return (await customer.client.get(f"/bookings/{booking['id']}")).raise_for_status().json()


async def list_notification_titles(factory, user):
    return sorted(record.title_en for record in await factory.fetch_all(Notification, Notification.user_id == user.id))
