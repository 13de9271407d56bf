from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, status

from sabat.accounts.dependencies import CurrentUser
from sabat.catalog import product_editing, section_editing, staff_listing
from sabat.catalog.barcodes import Barcode
from sabat.catalog.staff_schemas import (
    ProductInput,
    ProductStockInput,
    SectionInput,
    SectionOrderInput,
    StaffBarcodeMatch,
    StaffProduct,
    StaffProductParams,
    StaffSection,
)
from sabat.core.events import Topic
from sabat.core.pagination import Page
from sabat.runtime import Now, Session
from sabat.vendors.dependencies import StaffVendor
from sabat.vendors.models import Vendor
from sabat.vendors.service import lock_vendor, require_catalog
from sabat.vendors.settings import publish_staff_event

router = APIRouter(prefix="/staff/vendors/{vendor_id}", tags=[Topic.CATALOG])


async def begin_catalog_edit(vendor: StaffVendor, session: Session) -> Vendor:
    """Serialize the vendor's catalog edits, and refresh its staff's screens if this one commits."""
    require_catalog(vendor)
    await lock_vendor(session, vendor.id)
    await publish_staff_event(session, vendor.id, Topic.CATALOG)
    return vendor


EditedVendor = Annotated[Vendor, Depends(begin_catalog_edit)]


@router.get("/sections")
async def list_staff_sections(vendor: StaffVendor, session: Session) -> list[StaffSection]:
    return await section_editing.list_sections(session, vendor.id)


@router.post("/sections", status_code=status.HTTP_201_CREATED)
async def create_section(body: SectionInput, vendor: EditedVendor, session: Session) -> StaffSection:
    return await section_editing.create_section(session, vendor.id, body)


@router.put("/section-order", status_code=status.HTTP_204_NO_CONTENT)
async def reorder_sections(body: SectionOrderInput, vendor: EditedVendor, session: Session) -> None:
    await section_editing.reorder_sections(session, vendor.id, body.section_ids)


@router.put("/sections/{section_id}")
async def rename_section(section_id: UUID, body: SectionInput, vendor: EditedVendor, session: Session) -> StaffSection:
    section = await section_editing.get_section(session, vendor.id, section_id)
    return await section_editing.rename_section(session, section, body)


@router.delete("/sections/{section_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_section(section_id: UUID, vendor: EditedVendor, session: Session, move_to: UUID | None = None) -> None:
    section = await section_editing.get_section(session, vendor.id, section_id)
    await section_editing.delete_section(session, section, move_to)


@router.get("/products")
async def list_staff_products(
    params: Annotated[StaffProductParams, Query()], vendor: StaffVendor, session: Session
) -> Page[StaffProduct]:
    return await staff_listing.list_products(session, vendor.id, params)


@router.get("/barcode-match")
async def match_staff_barcode(barcode: Barcode, vendor: StaffVendor, session: Session) -> StaffBarcodeMatch:
    product_id = await staff_listing.find_product_id(session, vendor.id, barcode)
    return StaffBarcodeMatch(barcode=barcode, product_id=product_id)


@router.post("/products", status_code=status.HTTP_201_CREATED)
async def create_product(
    body: ProductInput, vendor: EditedVendor, user: CurrentUser, session: Session, now: Now
) -> StaffProduct:
    return StaffProduct.model_validate(await product_editing.create_product(session, vendor, body, user.id, now))


@router.get("/products/{product_id}")
async def get_staff_product(product_id: UUID, vendor: StaffVendor, session: Session) -> StaffProduct:
    return StaffProduct.model_validate(await product_editing.get_product(session, vendor.id, product_id))


@router.put("/products/{product_id}")
async def update_product(
    product_id: UUID, body: ProductInput, vendor: EditedVendor, user: CurrentUser, session: Session
) -> StaffProduct:
    product = await product_editing.get_product(session, vendor.id, product_id)
    return StaffProduct.model_validate(await product_editing.update_product(session, vendor, product, body, user.id))


@router.put("/products/{product_id}/stock")
async def set_product_stock(
    product_id: UUID, body: ProductStockInput, vendor: EditedVendor, session: Session
) -> StaffProduct:
    product = await product_editing.get_product(session, vendor.id, product_id)
    product.in_stock = body.in_stock
    return StaffProduct.model_validate(product)


@router.delete("/products/{product_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_product(product_id: UUID, vendor: EditedVendor, session: Session) -> None:
    await session.delete(await product_editing.get_product(session, vendor.id, product_id))
