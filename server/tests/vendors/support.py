"""A vendor with an owner and one other member, for tests of the staff endpoints."""

from dataclasses import dataclass

from sabat.vendors.models import Vendor, VendorStaff
from tests.support.factory import VENDOR_POINT, Actor

PROFILE = VENDOR_POINT | {
    "tags": ["bakery"],
    "name_ar": "مخبز الحي",
    "phone": "01001234567",
    "address_text": "Tahrir Square",
    "radius_km": "5",
}


@dataclass
class StaffedVendor:
    vendor: Vendor
    owner: Actor
    member: Actor
    url: str


async def create_staffed_vendor(factory, **values):
    owner, member = await factory.create_user(), await factory.create_user()
    vendor = await factory.create_vendor(owner, **values)
    await factory.save(VendorStaff(vendor_id=vendor.id, user_id=member.id))
    return StaffedVendor(vendor, owner, member, f"/staff/vendors/{vendor.id}")
