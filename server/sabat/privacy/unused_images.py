"""Deletes the images that no record refers to: unused uploads, and photos that were replaced or removed."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, Uuid, cast, exists, func, union_all
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from sabat.bookings.models import Booking
from sabat.captains.models import Captain
from sabat.catalog.models import Product
from sabat.errands.models import Errand
from sabat.listings.models import ListingPhoto
from sabat.media.expiry import UNUSED_IMAGE_LIFETIME, delete_expired_images
from sabat.media.models import Image
from sabat.orders.models import Order
from sabat.pharmacy.models import PrescriptionOffer, PrescriptionRequest
from sabat.runtime import Runtime
from sabat.vendors.models import Vendor

FOREIGN_KEY_COLUMNS = (
    col(Booking.image_id),
    col(Captain.id_image_id),
    col(Errand.receipt_image_id),
    col(ListingPhoto.image_id),
    col(Product.image_id),
    col(Vendor.cover_image_id),
    col(Vendor.licence_image_id),
    col(Vendor.logo_image_id),
)
JSON_PATHS = {
    col(Order.items): "$[*].image_id",
    col(Order.prescription_image_ids): "$[*]",
    col(Order.vendor): "$.logo_image_id",
    col(PrescriptionOffer.lines): "$[*].image_id",
    col(PrescriptionRequest.image_ids): "$[*]",
}


def select_referenced_image_ids() -> CompoundSelect[UUID]:
    foreign_keys: list[SelectOfScalar[Any]] = [
        select(column.label("image_id")).where(column.is_not(None)) for column in FOREIGN_KEY_COLUMNS
    ]
    json_values = (
        func.jsonb_path_query(column, cast(f"{path} ? (@ != null)", JSONPATH), type_=JSONB)
        for column, path in JSON_PATHS.items()
    )
    # `->> 0` unquotes a JSON string.
    return union_all(*foreign_keys, *(select(cast(value.op("->>")(0), Uuid)) for value in json_values))


async def update_image_expiry(session: AsyncSession, now: datetime) -> None:
    """Give each unreferenced image a day, and clear the expiry of one that is due but has gained a reference.

    The delay covers an order that copies a photo's id while the photo is being replaced.
    """
    # PostgreSQL assumes 1,000 results per JSON value, and would spend seconds compiling each statement.
    await session.exec(select(func.set_config("jit", "off", True)))
    referenced = select_referenced_image_ids().subquery()
    is_referenced = exists().where(referenced.c.image_id == Image.id)
    expires_at = col(Image.expires_at)
    statement = update(Image).execution_options(synchronize_session=False)
    await session.exec(statement.where(expires_at <= now, is_referenced).values(expires_at=None))
    await session.exec(
        statement.where(expires_at.is_(None), ~is_referenced).values(expires_at=now + UNUSED_IMAGE_LIFETIME)
    )


async def delete_unused_images(runtime: Runtime) -> None:
    now = runtime.clock.now()
    async with runtime.database.begin() as session:
        await update_image_expiry(session, now)
    await delete_expired_images(runtime, now)
