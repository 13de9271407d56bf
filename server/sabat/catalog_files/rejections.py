from enum import StrEnum, auto

from sabat.catalog_files.columns import CatalogColumn
from sabat.core.types import Schema

MAX_SHOWN_LENGTH = 80


class RejectionReason(StrEnum):
    MISSING_NAME = auto()
    MISSING_PRICE = auto()
    INVALID_PRICE = auto()
    AMBIGUOUS_PRICE = auto()
    INVALID_BARCODE = auto()
    DAMAGED_BARCODE = auto()
    INVALID_SALE_UNIT = auto()
    INVALID_BOOLEAN = auto()
    TEXT_TOO_LONG = auto()
    DAMAGED_TEXT = auto()
    EXTRA_CELLS = auto()
    TOTAL_ROW = auto()
    DUPLICATE_ROW = auto()
    AMBIGUOUS_NAME = auto()
    PRESCRIPTION_NOT_ALLOWED = auto()


# For the command line. The app translates the reason.
FIXES = {
    RejectionReason.MISSING_NAME: "a new product needs name_ar or name_en",
    RejectionReason.MISSING_PRICE: "enter a price",
    RejectionReason.INVALID_PRICE: "enter an EGP amount above 0 with at most two decimals",
    RejectionReason.AMBIGUOUS_PRICE: "the point may group thousands; remove it, or keep at most two decimals",
    RejectionReason.INVALID_BARCODE: "enter a GTIN with a valid check digit, or empty the cell",
    RejectionReason.DAMAGED_BARCODE: "a spreadsheet rounded the barcode; format the column as text and enter it again",
    RejectionReason.INVALID_SALE_UNIT: "enter piece, box, strip, 250 g or kg",
    RejectionReason.INVALID_BOOLEAN: "enter yes or no",
    RejectionReason.TEXT_TOO_LONG: "shorten the text",
    RejectionReason.DAMAGED_TEXT: "the cell holds a formula error or lost characters; fix it and save as XLSX",
    RejectionReason.EXTRA_CELLS: "the row has more cells than the header; quote values that contain the delimiter",
    RejectionReason.TOTAL_ROW: "a total is not a product; delete the row",
    RejectionReason.DUPLICATE_ROW: "first_row_number has the same barcode, or the same names and section; keep one",
    RejectionReason.AMBIGUOUS_NAME: "several products or rows have this name; add the barcode or the section",
    RejectionReason.PRESCRIPTION_NOT_ALLOWED: "only a pharmacy can set requires_prescription; enter no",
}


class InvalidCellError(Exception):
    def __init__(self, reason: RejectionReason) -> None:
        super().__init__(reason)
        self.reason = reason


class RejectedRow(Schema):
    row_number: int
    name: str
    reason: RejectionReason
    column: CatalogColumn | None = None
    value: str = ""
    first_row_number: int | None = None
