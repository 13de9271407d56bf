from pydantic import Field

from sabat.catalog.schemas import ProductOut
from sabat.core.coordinates import Point
from sabat.core.types import Schema, ShortText
from sabat.vendors.schemas import VendorOut


class SearchParams(Point):
    q: ShortText
    limit: int = Field(default=20, ge=1, le=50, description="The maximum number of products")


class SearchResults(Schema):
    products: list[ProductOut] = Field(description="In stock, best match first")
    product_vendors: list[VendorOut] = Field(description="The vendor of each of `products`")
    vendors: list[VendorOut] = Field(description="The vendors whose own name matches, nearest first")
    is_approximate: bool = Field(description="Nothing matched as typed, so these match similar words")
