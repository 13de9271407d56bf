"""Validates the rows of a table without a database."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal

from sabat.catalog.models import SaleUnit
from sabat.catalog_files.cells import CELL_PARSERS
from sabat.catalog_files.columns import CatalogColumn, has_required_columns
from sabat.catalog_files.errors import ColumnMappingError
from sabat.catalog_files.rejections import MAX_SHOWN_LENGTH, InvalidCellError, RejectedRow, RejectionReason
from sabat.catalog_files.table import Row, Table
from sabat.core.numbers import DIGIT_TRANSLATION

NAME_TRANSLATION = DIGIT_TRANSLATION | str.maketrans("أإآىة", "ااايه", "ـ")
TOTAL_NAMES = frozenset({"total", "totals", "subtotal", "grand total", "sum", "الاجمالي", "اجمالي", "المجموع"})


def normalize_name(name: str | None) -> str:
    """Fold spelling variants. Unlike search text this keeps punctuation, which separates "1.5 L" from "1/5 L"."""
    return " ".join(name.translate(NAME_TRANSLATION).casefold().split()) if name else ""


@dataclass(slots=True)
class ProductRow:
    """A valid row. A field is None when its column is absent or its cell is empty."""

    row_number: int
    price_egp: Decimal
    name_ar: str | None = None
    name_en: str | None = None
    barcode: str | None = None
    section: str | None = None
    sale_unit: SaleUnit | None = None
    in_stock: bool | None = None
    requires_prescription: bool | None = None
    description_ar: str | None = None
    description_en: str | None = None

    def reject(self, reason: RejectionReason, first_row_number: int | None = None) -> RejectedRow:
        name = self.name_ar or self.name_en or ""
        return RejectedRow(
            row_number=self.row_number,
            name=name,
            reason=reason,
            value=self.barcode.removeprefix("0") if self.barcode else "",
            first_row_number=first_row_number,
        )


@dataclass
class ParsedRows:
    rows: list[ProductRow] = field(default_factory=list)
    rejected_rows: list[RejectedRow] = field(default_factory=list)


def check_mapping(table: Table, mapping: Sequence[CatalogColumn]) -> None:
    if len(mapping) != len(table.headers):
        raise ColumnMappingError(f"mapping must have {len(table.headers)} entries, got {len(mapping)}")
    columns = [column for column in mapping if column is not CatalogColumn.IGNORED]
    if len(columns) != len(set(columns)):
        raise ColumnMappingError("mapping must use each column at most once")


def parse_rows(table: Table, mapping: Sequence[CatalogColumn]) -> ParsedRows:
    """Put every row of `table` into `rows` or `rejected_rows`. `mapping` has one entry per header."""
    check_mapping(table, mapping)
    if not has_required_columns(mapping):
        raise ColumnMappingError(
            f"Map exactly one header to price_egp, and one to name_ar, name_en or barcode; got headers {table.headers}"
        )
    parsed = ParsedRows()
    first_row_numbers: dict[object, int] = {}
    for table_row in table.rows:
        row = parse_row(table_row, mapping)
        if isinstance(row, RejectedRow):
            parsed.rejected_rows.append(row)
            continue
        key = row.barcode or (normalize_name(row.name_ar), normalize_name(row.name_en), normalize_name(row.section))
        first_row_number = first_row_numbers.setdefault(key, row.row_number)
        if first_row_number == row.row_number:
            parsed.rows.append(row)
        else:
            parsed.rejected_rows.append(row.reject(RejectionReason.DUPLICATE_ROW, first_row_number))
    return parsed


def parse_row(row: Row, mapping: Sequence[CatalogColumn]) -> ProductRow | RejectedRow:
    texts = {column: text for column, text in zip(mapping, row.cells, strict=False) if text and column in CELL_PARSERS}
    name = (texts.get(CatalogColumn.NAME_AR) or texts.get(CatalogColumn.NAME_EN, ""))[:MAX_SHOWN_LENGTH]

    def reject_row(reason: RejectionReason, column: CatalogColumn | None = None) -> RejectedRow:
        value = texts.get(column, "")[:MAX_SHOWN_LENGTH] if column else ""
        return RejectedRow(row_number=row.number, name=name, reason=reason, column=column, value=value)

    if any(row.cells[len(mapping) :]):
        return reject_row(RejectionReason.EXTRA_CELLS)
    if CatalogColumn.BARCODE not in texts:
        if not name:
            return reject_row(RejectionReason.MISSING_NAME)
        if normalize_name(name).rstrip(":") in TOTAL_NAMES:
            return reject_row(RejectionReason.TOTAL_ROW)
    if CatalogColumn.PRICE_EGP not in texts:
        return reject_row(RejectionReason.MISSING_PRICE, CatalogColumn.PRICE_EGP)
    values = {}
    for column, text in texts.items():
        try:
            values[column.value] = CELL_PARSERS[column](text)
        except InvalidCellError as error:
            return reject_row(error.reason, column)
    return ProductRow(row.number, **values)
