from enum import StrEnum, auto

from sabat.catalog_files.columns import CatalogColumn
from sabat.catalog_files.rejections import RejectedRow
from sabat.core.money import Money
from sabat.core.types import Schema


class CatalogFileFormat(StrEnum):
    XLSX = auto()
    CSV = auto()


class PlannedChange(Schema):
    row_number: int
    name_ar: str
    name_en: str
    price_egp: Money
    # None for a new product.
    previous_price_egp: Money | None


class CatalogImportReport(Schema):
    created_count: int
    updated_count: int
    unchanged_count: int
    new_section_count: int
    sample_changes: list[PlannedChange]
    rejected_rows: list[RejectedRow]


class CatalogFileColumn(Schema):
    header: str
    samples: list[str]
    column: CatalogColumn


class CatalogImportPreview(Schema):
    sheet_name: str | None
    columns: list[CatalogFileColumn]
    # None until the mapping has the required columns.
    report: CatalogImportReport | None
