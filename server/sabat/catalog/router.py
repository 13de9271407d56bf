from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from sabat.accounts.dependencies import require_access_token
from sabat.catalog import browsing, paging
from sabat.catalog.barcodes import Barcode
from sabat.catalog.schemas import CatalogParams, ProductOut, VendorDetail
from sabat.core.coordinates import Point
from sabat.core.events import Topic
from sabat.core.pagination import Page
from sabat.core.types import Latitude, Longitude
from sabat.runtime import AppRuntime, Now, Session

MAX_ID_COUNT = 100

router = APIRouter(tags=[Topic.CATALOG], dependencies=[Depends(require_access_token)])


@router.get("/vendors/{vendor_id}", tags=[Topic.VENDORS])
async def get_vendor(
    vendor_id: UUID,
    session: Session,
    runtime: AppRuntime,
    now: Now,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> VendorDetail:
    """`delivery` is calculated when both `lat` and `lng` are given."""
    destination = None if lat is None or lng is None else Point(lat=lat, lng=lng)
    return await browsing.get_vendor_detail(session, vendor_id, destination, runtime.road_router, now)


@router.get("/vendors/{vendor_id}/products")
async def list_products(
    vendor_id: UUID, params: Annotated[CatalogParams, Query()], runtime: AppRuntime
) -> Page[ProductOut]:
    """List a vendor's products in catalog order, section by section."""
    async with runtime.database.connect() as connection:
        return await paging.list_products(connection, vendor_id, params)


@router.get("/vendors/{vendor_id}/products/by-barcode")
async def get_product_by_barcode(vendor_id: UUID, barcode: Barcode, session: Session) -> ProductOut:
    """Look up a scanned value. A 404 has the GTIN-14 in `details.barcode`; a value that is no GTIN is a 422."""
    return await browsing.get_product_by_barcode(session, vendor_id, barcode)


@router.get("/products")
async def list_products_by_ids(
    ids: Annotated[list[UUID], Query(max_length=MAX_ID_COUNT)], session: Session
) -> list[ProductOut]:
    """Return the products that still exist, in no particular order."""
    return await browsing.list_products_by_ids(session, ids)


@router.get("/products/{product_id}")
async def get_product(product_id: UUID, session: Session) -> ProductOut:
    return await browsing.get_product(session, product_id)
