"""Writes products as a file that imports again without changes. With no products, the file is the template."""

import csv
import io
from collections.abc import Sequence
from decimal import Decimal

from xlsxwriter import Workbook

from sabat.catalog_files.cells import BOOLEAN_LABELS, SALE_UNIT_LABELS
from sabat.catalog_files.columns import HEADER_ALIASES, CatalogColumn
from sabat.catalog_files.formulas import escape_formula
from sabat.catalog_files.limits import MAX_ROW_COUNT
from sabat.catalog_files.matching import StoredProduct
from sabat.catalog_files.schemas import CatalogFileFormat
from sabat.core.types import Locale

COLUMNS = list(HEADER_ALIASES)
LABEL_INDEXES = {Locale.AR: 0, Locale.EN: 1}
CHOICE_LABELS: dict[CatalogColumn, list[tuple[str, ...]]] = {
    CatalogColumn.SALE_UNIT: list(SALE_UNIT_LABELS.values()),
    CatalogColumn.IN_STOCK: list(BOOLEAN_LABELS.values()),
    CatalogColumn.REQUIRES_PRESCRIPTION: list(BOOLEAN_LABELS.values()),
}
WIDE_COLUMNS = {
    CatalogColumn.NAME_AR,
    CatalogColumn.NAME_EN,
    CatalogColumn.DESCRIPTION_AR,
    CatalogColumn.DESCRIPTION_EN,
}
EAN_8_PADDING = "000000"

type Cells = list[str | Decimal]


def format_barcode(gtin: str) -> str:
    """Return a GTIN-14 as the 8 or 13 digits printed on the pack."""
    return gtin.removeprefix(EAN_8_PADDING if gtin.startswith(EAN_8_PADDING) else "0")


def build_cells(product: StoredProduct, label_index: int) -> Cells:
    values = product._asdict() | {
        "barcode": format_barcode(product.barcode or ""),
        "sale_unit": SALE_UNIT_LABELS[product.sale_unit][label_index],
        "in_stock": BOOLEAN_LABELS[product.in_stock][label_index],
        "requires_prescription": BOOLEAN_LABELS[product.requires_prescription][label_index],
    }
    return [values[column] for column in COLUMNS]


def write_catalog(products: Sequence[StoredProduct], file_format: CatalogFileFormat, locale: Locale) -> bytes:
    label_index = LABEL_INDEXES[locale]
    headers = [HEADER_ALIASES[column][label_index] for column in COLUMNS]
    rows = [build_cells(product, label_index) for product in products]
    return write_csv(headers, rows) if file_format is CatalogFileFormat.CSV else write_workbook(headers, rows, locale)


def write_csv(headers: list[str], rows: list[Cells]) -> bytes:
    buffer = io.StringIO()
    # Quoting every cell keeps it whole in a spreadsheet that splits on semicolons.
    writer = csv.writer(buffer, quoting=csv.QUOTE_ALL)
    writer.writerow(headers)
    writer.writerows([escape_formula(str(cell)) for cell in cells] for cells in rows)
    # Excel reads UTF-8 only after a byte order mark.
    return buffer.getvalue().encode("utf-8-sig")


def write_workbook(headers: list[str], rows: list[Cells], locale: Locale) -> bytes:
    buffer = io.BytesIO()
    with Workbook(buffer, {"in_memory": True}) as workbook:
        sheet = workbook.add_worksheet()
        if locale is Locale.AR:
            sheet.right_to_left()
        # The text format stops Excel from rounding a barcode that is typed into the file.
        text_format = workbook.add_format({"num_format": "@"})
        price_format = workbook.add_format({"num_format": "0.00"})
        for index, column in enumerate(COLUMNS):
            cell_format = price_format if column is CatalogColumn.PRICE_EGP else text_format
            sheet.set_column(index, index, 36 if column in WIDE_COLUMNS else 20, cell_format)
            if column in CHOICE_LABELS:
                choices = [labels[LABEL_INDEXES[locale]] for labels in CHOICE_LABELS[column]]
                sheet.data_validation(1, index, MAX_ROW_COUNT, index, {"validate": "list", "source": choices})
        sheet.write_row(0, 0, headers, workbook.add_format({"bold": True, "bottom": 1}))
        sheet.freeze_panes(1, 0)
        for row_index, cells in enumerate(rows, 1):
            for index, cell in enumerate(cells):
                if isinstance(cell, Decimal):
                    sheet.write_number(row_index, index, cell)
                elif cell:
                    sheet.write_string(row_index, index, cell)
    return buffer.getvalue()
