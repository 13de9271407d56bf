from collections.abc import Sequence
from datetime import datetime
from itertools import islice
from uuid import UUID

from anyio import to_thread
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.catalog_files import storage
from sabat.catalog_files.columns import CatalogColumn, has_required_columns
from sabat.catalog_files.planning import ImportPlan, ImportPlanner
from sabat.catalog_files.rejections import MAX_SHOWN_LENGTH
from sabat.catalog_files.rows import ParsedRows, check_mapping, parse_rows
from sabat.catalog_files.schemas import CatalogFileColumn, CatalogImportPreview, CatalogImportReport
from sabat.catalog_files.table import Table, read_table
from sabat.vendors.models import Vendor
from sabat.vendors.service import lock_vendor, require_catalog

SAMPLE_COUNT = 2


async def parse_file(data: bytes, mapping: Sequence[CatalogColumn]) -> ParsedRows:
    """An empty `mapping` is detected from the headers."""
    table = await to_thread.run_sync(read_table, data)
    return await to_thread.run_sync(parse_rows, table, mapping or table.detect_mapping())


async def preview_import(
    session: AsyncSession, vendor_id: UUID, data: bytes, mapping: Sequence[CatalogColumn]
) -> CatalogImportPreview:
    table = await to_thread.run_sync(read_table, data)
    mapping = mapping or table.detect_mapping()
    check_mapping(table, mapping)
    columns = [
        CatalogFileColumn(
            header=header[:MAX_SHOWN_LENGTH],
            samples=list_distinct_samples(table, index),
            column=mapping[index],
        )
        for index, header in enumerate(table.headers)
    ]
    report = None
    if has_required_columns(mapping):
        parsed = await to_thread.run_sync(parse_rows, table, mapping)
        report = (await plan_import(session, vendor_id, parsed)).build_report()
    return CatalogImportPreview(sheet_name=table.sheet_name, columns=columns, report=report)


def list_distinct_samples(table: Table, index: int) -> list[str]:
    distinct_samples = dict.fromkeys(sample[:MAX_SHOWN_LENGTH] for sample in table.list_samples(index))
    return list(islice(distinct_samples, SAMPLE_COUNT))


async def plan_import(session: AsyncSession, vendor_id: UUID, parsed: ParsedRows) -> ImportPlan:
    vendor = await session.get_one(Vendor, vendor_id)
    require_catalog(vendor)
    sections = await storage.list_sections(session, vendor_id)
    products = await storage.list_products(session, vendor_id)
    return await to_thread.run_sync(ImportPlanner(vendor, sections, products).build_plan, parsed)


async def import_rows(session: AsyncSession, vendor_id: UUID, parsed: ParsedRows, now: datetime) -> CatalogImportReport:
    await lock_vendor(session, vendor_id)
    plan = await plan_import(session, vendor_id, parsed)
    session.add_all(plan.new_sections)
    await session.flush()
    await storage.update_products(session, plan.updates)
    await storage.insert_products(session, vendor_id, plan.inserts, now)
    return plan.build_report()
