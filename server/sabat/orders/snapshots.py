"""Copies that an order keeps, so that later edits to a catalog or an address do not change it."""

from decimal import Decimal
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field

from sabat.accounts.models import User
from sabat.addresses.models import Address
from sabat.catalog.models import SaleUnit
from sabat.core.illustrations import Illustration
from sabat.core.money import Money
from sabat.core.types import Schema
from sabat.vendors.models import Vendor, VendorCategory


class OrderStop(Schema):
    lat: float
    lng: float
    text: str
    district_ar: str = ""
    district_en: str = ""
    building: str = ""
    floor: str = ""
    apt: str = ""
    notes: str = ""
    contact_name: str = ""
    contact_phone: str | None = None

    @classmethod
    def from_address(cls, address: Address, customer: User) -> Self:
        return cls(
            **address.model_dump(include=set(cls.model_fields)),
            contact_name=address.recipient_name or customer.name,
            contact_phone=address.recipient_phone or customer.phone,
        )

    @classmethod
    def from_vendor(cls, vendor: Vendor) -> Self:
        return cls(
            lat=vendor.lat,
            lng=vendor.lng,
            text=vendor.address_text,
            district_ar=vendor.district_ar,
            district_en=vendor.district_en,
            contact_phone=vendor.phone,
        )


class OrderVendor(Schema):
    category: VendorCategory
    name_ar: str
    name_en: str
    illustration: Illustration | None
    logo_image_id: UUID | None


class OrderLineChoice(Schema):
    id: UUID
    name_ar: str
    name_en: str


class OrderLine(Schema):
    """`unit_price` includes the choices. `quantity` is below `ordered_quantity` when the vendor reduced the line."""

    id: UUID = Field(default_factory=uuid4)
    product_id: UUID | None
    name_ar: str
    name_en: str
    sale_unit: SaleUnit
    unit_price: Money
    quantity: int
    ordered_quantity: int
    choices: list[OrderLineChoice] = Field(default=[])
    note: str = ""
    illustration: Illustration | None = None
    image_id: UUID | None = None
    requires_prescription: bool = False


def sum_lines(lines: list[OrderLine]) -> Decimal:
    return sum((line.unit_price * line.quantity for line in lines), Decimal(0))
