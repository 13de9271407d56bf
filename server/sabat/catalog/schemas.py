from uuid import UUID

from pydantic import Field

from sabat.catalog.models import SaleUnit
from sabat.catalog.options import OptionGroup
from sabat.core.illustrations import Illustration
from sabat.core.money import Money
from sabat.core.pagination import PageParams
from sabat.core.types import Schema, ShortText
from sabat.vendors.hours import OpeningInterval
from sabat.vendors.schemas import VendorOut

MAX_PAGE_SIZE = 50


class ProductOut(Schema):
    id: UUID
    vendor_id: UUID
    section_id: UUID
    name_ar: str
    name_en: str
    description_ar: str
    description_en: str
    price_egp: Money
    sale_unit: SaleUnit
    options: list[OptionGroup]
    in_stock: bool
    requires_prescription: bool
    illustration: Illustration | None
    image_id: UUID | None
    rating_avg: float
    rating_count: int


class SectionOut(Schema):
    id: UUID
    name_ar: str
    name_en: str


class VendorDetail(VendorOut):
    address_text: str
    open_hours: list[OpeningInterval]
    sections: list[SectionOut] = Field(description="The sections that have products, in catalog order")


class CatalogParams(PageParams):
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    section_id: UUID | None = None
    q: ShortText = ""
