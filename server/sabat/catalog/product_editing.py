from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.catalog.models import Product
from sabat.catalog.section_editing import get_next_product_index, get_section
from sabat.catalog.staff_errors import DuplicateBarcodeError
from sabat.catalog.staff_schemas import ProductInput
from sabat.catalog.unique_fields import flush_unique
from sabat.core.errors import InvalidInputError, NotFoundError
from sabat.core.search_text import build_search_text
from sabat.media.models import ImagePurpose
from sabat.media.service import require_own_images
from sabat.vendors.models import Vendor, VendorCategory


async def get_product(session: AsyncSession, vendor_id: UUID, product_id: UUID) -> Product:
    product = await session.get(Product, product_id)
    if product is None or product.vendor_id != vendor_id:
        raise NotFoundError(f"Product {product_id} not found")
    return product


async def create_product(
    session: AsyncSession, vendor: Vendor, fields: ProductInput, user_id: UUID, now: datetime
) -> Product:
    await require_own_images(session, [fields.image_id], user_id, ImagePurpose.PRODUCT)
    section = await get_section(session, vendor.id, fields.section_id)
    sort_index = await get_next_product_index(session, section.id)
    product = Product(vendor_id=vendor.id, sort_index=sort_index, created_at=now, **build_columns(vendor, fields))
    return await save_product(session, product)


async def update_product(
    session: AsyncSession, vendor: Vendor, product: Product, fields: ProductInput, user_id: UUID
) -> Product:
    # The current photo stays valid even if a colleague uploaded it.
    await require_own_images(session, {fields.image_id} - {product.image_id}, user_id, ImagePurpose.PRODUCT)
    if fields.section_id != product.section_id:
        section = await get_section(session, vendor.id, fields.section_id)
        product.sort_index = await get_next_product_index(session, section.id)
    return await save_product(session, product.sqlmodel_update(build_columns(vendor, fields)))


def build_columns(vendor: Vendor, fields: ProductInput) -> dict[str, Any]:
    if fields.requires_prescription and vendor.category is not VendorCategory.PHARMACY:
        raise InvalidInputError(f"requires_prescription needs category pharmacy, got {vendor.category}")
    return dict(fields) | {"search_text": build_search_text(fields.name_ar, fields.name_en)}


async def save_product(session: AsyncSession, product: Product) -> Product:
    session.add(product)
    await flush_unique(session, DuplicateBarcodeError(f"Another product of this vendor has barcode {product.barcode}"))
    return product
