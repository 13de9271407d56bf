"""Reads and writes a vendor's whole catalog in bulk."""

from collections.abc import Sequence
from datetime import datetime
from itertools import batched, groupby
from typing import Any
from uuid import UUID

from anyio.lowlevel import checkpoint
from psycopg import sql
from sqlalchemy import bindparam, inspect
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sabat.catalog.models import Product, Section
from sabat.catalog_files.matching import StoredProduct

# Other requests run between batches.
BATCH_SIZE = 500


async def list_sections(session: AsyncSession, vendor_id: UUID) -> Sequence[Section]:
    return (await session.exec(select(Section).where(Section.vendor_id == vendor_id))).all()


async def list_products(session: AsyncSession, vendor_id: UUID) -> list[StoredProduct]:
    """Return the products in the order that customers see."""
    columns = [col(Section.name_ar) if name == "section" else getattr(Product, name) for name in StoredProduct._fields]
    statement: Select[*tuple[Any, ...]] = Select(*columns)
    result = await session.exec(
        statement.join_from(Product, Section)
        .where(Product.vendor_id == vendor_id)
        .order_by(col(Section.sort_index), col(Section.id), col(Product.sort_index), col(Product.id))
    )
    return [StoredProduct(*row) for row in result]


async def insert_products(
    session: AsyncSession, vendor_id: UUID, products: Sequence[dict[str, Any]], now: datetime
) -> None:
    """Insert with COPY, which bypasses the model's defaults and column types, so both are applied here."""
    connection = await session.connection()
    columns = [column for column in inspect(Product, raiseerr=True).columns if column.computed is None]
    encoders = [column.type.dialect_impl(connection.dialect).bind_processor(connection.dialect) for column in columns]
    defaults = {
        name: field.get_default(call_default_factory=True)
        for name, field in Product.model_fields.items()
        if not field.is_required()
    } | {"vendor_id": vendor_id, "created_at": now}
    statement = sql.SQL("COPY products ({}) FROM STDIN").format(
        sql.SQL(", ").join(sql.Identifier(column.name) for column in columns)
    )
    driver_connection: Any = (await connection.get_raw_connection()).driver_connection
    async with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for batch in batched(products, BATCH_SIZE):
            for product in batch:
                values = (product.get(column.name, defaults.get(column.name)) for column in columns)
                await copy.write_row(
                    [encode(value) if encode else value for encode, value in zip(encoders, values, strict=True)]
                )
            await checkpoint()


async def update_products(session: AsyncSession, changes: Sequence[dict[str, Any]]) -> None:
    """Each change holds a `product_id` and the new values. Changes to the same fields share one statement."""
    connection = await session.connection()
    statement = update(Product).where(col(Product.id) == bindparam("product_id"))
    for _, group in groupby(sorted(changes, key=sorted), key=sorted):
        for batch in batched(group, BATCH_SIZE):
            await connection.execute(statement, list(batch))
