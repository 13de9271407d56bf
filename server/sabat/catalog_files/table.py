"""Turns the bytes of a CSV or XLSX file into headers and rows of text."""

import csv
import io
import zlib
from collections.abc import Iterable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple
from xml.parsers.expat import ExpatError
from zipfile import BadZipFile

import charset_normalizer
from python_calamine import CalamineError, CalamineWorkbook, CellError, SheetTypeEnum, SheetVisibleEnum

from sabat.catalog_files.columns import CatalogColumn, count_known_headers, detect_column, ignore_repeated_columns
from sabat.catalog_files.errors import (
    EmptyCatalogFileError,
    MalformedCsvError,
    TooManyRowsError,
    UnreadableCatalogFileError,
)
from sabat.catalog_files.formulas import unescape_formula
from sabat.catalog_files.limits import MAX_CELL_COUNT, MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT
from sabat.catalog_files.workbook_size import check_workbook_size, create_size_error
from sabat.core.numbers import DIRECTION_MARKS, UNGROUPED_PATTERN, normalize_digits

ZIP_SIGNATURE = b"PK\x03\x04"
# Legacy or password-protected Excel, PDF, PNG and JPEG.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"\x89PNG", b"\xff\xd8\xff")
WORKBOOK_ERRORS = (BadZipFile, CalamineError, EOFError, ExpatError, LookupError, RuntimeError, ValueError, zlib.error)
CSV_ENCODINGS = ["utf_8", "utf_16", "cp1256"]
DELIMITERS = ",;\t|"
PADDING = f" \t\r\n\u00a0\u200b\u202f\ufeff{DIRECTION_MARKS}"
LEADING_ROW_COUNT = 20
LEADING_TEXT_LENGTH = 64 * 1024
SAMPLE_ROW_COUNT = 200


class Row(NamedTuple):
    """`number` is the row number that a spreadsheet shows."""

    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: list[Row]
    # Set when the workbook has other sheets, which are not read.
    sheet_name: str | None = None

    def list_samples(self, index: int) -> list[str]:
        return [cells[index] for _, cells in self.rows[:SAMPLE_ROW_COUNT] if index < len(cells) and cells[index]]

    def detect_mapping(self) -> list[CatalogColumn]:
        mapping = [detect_column(header, self.list_samples(index)) for index, header in enumerate(self.headers)]
        return ignore_repeated_columns(mapping)


def read_table(data: bytes) -> Table:
    if len(data) > MAX_FILE_BYTES:
        raise create_size_error(f"The file must be at most {MAX_FILE_BYTES} bytes")
    if data.startswith(UNSUPPORTED_SIGNATURES):
        raise UnreadableCatalogFileError("The file must be CSV, or XLSX without a password")
    table = read_workbook(data) if data.startswith(ZIP_SIGNATURE) else read_csv(data)
    if not table.rows:
        raise EmptyCatalogFileError("The file has no product rows")
    return table


def read_workbook(data: bytes) -> Table:
    """Read the visible sheet with the most known headers."""
    try:
        check_workbook_size(data)
        with CalamineWorkbook.from_filelike(io.BytesIO(data)) as workbook:
            sheets = {
                sheet.name: list_filled_rows(iterate_sheet(workbook, sheet.name))
                for sheet in workbook.sheets_metadata
                if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
            }
    except WORKBOOK_ERRORS as error:
        raise UnreadableCatalogFileError("The file is not a valid XLSX workbook") from error
    names = [name for name, rows in sheets.items() if rows]
    if not names:
        return Table([], [])
    name = max(names, key=lambda name: rank_leading_rows(sheets[name]))
    return build_table(sheets[name], name if len(names) > 1 else None)


def iterate_sheet(workbook: CalamineWorkbook, name: str) -> Iterator[list[str]]:
    sheet = workbook.get_sheet_by_name(name, load_merged_cells=False)
    for values in sheet.to_python(skip_empty_area=False, preserve_errors=True):
        yield [format_cell(value) for value in values]


def format_cell(value: object) -> str:
    if isinstance(value, float):
        # Excel's precision, which drops the binary rounding noise of formula results.
        return f"{value:.15g}"
    return value.value if isinstance(value, CellError) else str(value)


def read_csv(data: bytes) -> Table:
    match = charset_normalizer.from_bytes(data, cp_isolation=CSV_ENCODINGS, threshold=1).best()
    if match is None:
        raise UnreadableCatalogFileError("A CSV file must be encoded as UTF-8, UTF-16 or Windows-1256")
    text = str(match)
    delimiter = max(DELIMITERS, key=lambda delimiter: rank_delimiter(text[:LEADING_TEXT_LENGTH], delimiter))
    if text.count(delimiter) > MAX_CELL_COUNT:
        raise create_size_error(f"The file must have at most {MAX_CELL_COUNT} cells")
    return build_table(list_filled_rows(iterate_csv(text, delimiter)))


def iterate_csv(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote silently merges the following rows into one cell.
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for cells in reader:
            yield [unescape_formula(cell) for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise MalformedCsvError(f"Row {row_number} has a misplaced quote: {error}", row_number=row_number) from error


def rank_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    rows: list[Row] = []
    with suppress(csv.Error):
        rows = list_filled_rows(csv.reader(io.StringIO(text, newline=None), delimiter=delimiter))
    widths = sorted(len(row.cells) for row in rows[:LEADING_ROW_COUNT])
    return rank_leading_rows(rows), widths[len(widths) // 2] if widths else 0


def list_filled_rows(cell_rows: Iterable[list[str]]) -> list[Row]:
    """Stop soon after the row limit, which `build_table` enforces."""
    rows = (Row(number, [cell.strip(PADDING) for cell in cells]) for number, cells in enumerate(cell_rows, 1) if cells)
    return list(islice((row for row in rows if any(row.cells)), LEADING_ROW_COUNT + MAX_ROW_COUNT + 1))


def rank_leading_rows(rows: list[Row]) -> int:
    return max((count_known_headers(row.cells[:MAX_COLUMN_COUNT]) for row in rows[:LEADING_ROW_COUNT]), default=0)


def find_header_index(rows: list[Row]) -> int:
    """Return the leading row with the most known headers or, failing that, the first one that is no title."""
    leading_rows = [row.cells[:MAX_COLUMN_COUNT] for row in rows[:LEADING_ROW_COUNT]]
    known_counts = [count_known_headers(cells) for cells in leading_rows]
    if max(known_counts) > 1:
        return known_counts.index(max(known_counts))
    return next((index for index, cells in enumerate(leading_rows) if sum(map(bool, cells)) > 1), 0)


def build_table(rows: list[Row], sheet_name: str | None = None) -> Table:
    if not rows:
        return Table([], [])
    header_index = find_header_index(rows)
    headers = rows[header_index].cells
    if len(headers) > MAX_COLUMN_COUNT:
        raise create_size_error(f"The file must have at most {MAX_COLUMN_COUNT} columns, got {len(headers)}")
    has_number = any(UNGROUPED_PATTERN.fullmatch(normalize_digits(header)) for header in headers)
    if has_number and count_known_headers(headers) <= 1:
        # The file has no header row: its first row is a product.
        headers, product_rows = [""] * len(headers), rows[header_index:]
    else:
        product_rows = rows[header_index + 1 :]
    if len(product_rows) > MAX_ROW_COUNT:
        raise TooManyRowsError(f"The file must have at most {MAX_ROW_COUNT} rows", max_row_count=MAX_ROW_COUNT)
    # Printed reports repeat the header row on each page.
    return Table(headers, [row for row in product_rows if row.cells != headers], sheet_name)
