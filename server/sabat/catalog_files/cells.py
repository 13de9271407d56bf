"""Parses the text of one filled cell. Each function raises `InvalidCellError` for a value that it cannot trust."""

import re
import unicodedata
from collections.abc import Callable
from decimal import Decimal
from functools import lru_cache, partial
from typing import Any

from pydantic import TypeAdapter, ValidationError

from sabat.catalog.barcodes import normalize_barcode
from sabat.catalog.models import SaleUnit
from sabat.catalog_files.columns import CatalogColumn, normalize_header
from sabat.catalog_files.rejections import InvalidCellError, RejectionReason
from sabat.core.money import MoneyInput, round_money
from sabat.core.numbers import normalize_digits
from sabat.core.types import Name, Note

# The first two labels are the Arabic and English values of an export.
SALE_UNIT_LABELS = {
    SaleUnit.PIECE: ("قطعة", "piece", "حبة", "pc", "pcs", "each"),
    SaleUnit.BOX: ("علبة", "box", "عبوة", "pack"),
    SaleUnit.STRIP: ("شريط", "strip"),
    SaleUnit.QUARTER_KG: ("ربع كيلو", "250 g", "250 جم", "quarter_kg"),
    SaleUnit.KG: ("كيلو", "kg", "كجم", "kilo"),
}
BOOLEAN_LABELS = {
    True: ("نعم", "yes", "أيوه", "متوفر", "y", "true", "1"),
    False: ("لا", "no", "لأ", "غير متوفر", "n", "false", "0"),
}
SALE_UNITS = {normalize_header(label): unit for unit, labels in SALE_UNIT_LABELS.items() for label in labels}
BOOLEANS = {normalize_header(label): value for value, labels in BOOLEAN_LABELS.items() for label in labels}

CURRENCY = r"(?:egp|l\.?e\.?|e£|£e?|جنيه(?: مصري)?|ج\.?\s?م\.?|ج)"
CURRENCY_PATTERN = re.compile(rf"^{CURRENCY}\s*|\s*{CURRENCY}$", re.IGNORECASE)
AMBIGUOUS_PRICE_PATTERN = re.compile(r"[1-9][0-9]{0,2}\.[0-9]{3}")
# Two prices in one cell, such as "10 15", which would otherwise be read as 1015.
SPLIT_NUMBER_PATTERN = re.compile(r"\s(?![0-9]{3}\b)")

# ="0123", '0123 and 123.0 are how spreadsheets and their exporters write a barcode.
WRAPPED_BARCODE_PATTERN = re.compile(r"""(?:="|')?([0-9]+)(?:[.,]00?)?"?""")
BARCODE_SEPARATOR_PATTERN = re.compile(r"(?<=[0-9])(?:[\s-]|[,.٬](?=[0-9]{3}))")
# Scientific notation keeps six digits at most, and becomes trailing zeros when it is saved as a number again.
ROUNDED_BARCODE_PATTERN = re.compile(r"[0-9](?:[.,][0-9]+)?e\+?[0-9]+|[1-9][0-9]{4,6}0{7}", re.IGNORECASE)
UPC_LENGTH = 12

# A formula error, Arabic saved in a Latin encoding (???), or a control or replacement character.
DAMAGED_TEXT_PATTERN = re.compile(r"^#(?:N/A|[A-Z/0]+[!?])$|^[^a-zA-Zء-ي]*\?{3}|[\x00-\x08\x0e-\x1f\ufffd]")
MAX_NUMBER_LENGTH = 120

PRICE_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(MoneyInput)
NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)
DESCRIPTION_ADAPTER: TypeAdapter[str] = TypeAdapter(Note)


def parse_text(adapter: TypeAdapter[str], text: str) -> str:
    try:
        value = adapter.validate_python(text)
    except ValidationError as error:
        is_too_long = error.errors()[0]["type"] == "string_too_long"
        reason = RejectionReason.TEXT_TOO_LONG if is_too_long else RejectionReason.DAMAGED_TEXT
        raise InvalidCellError(reason) from error
    if DAMAGED_TEXT_PATTERN.search(value):
        raise InvalidCellError(RejectionReason.DAMAGED_TEXT)
    return value


def parse_name(text: str) -> str:
    """A name is one line, even where its cell wraps."""
    return parse_text(NAME_ADAPTER, " ".join(text.split()))


def normalize_number(text: str) -> str:
    return normalize_digits(unicodedata.normalize("NFKC", text))


@lru_cache(maxsize=4096)
def parse_price(text: str) -> Decimal:
    if len(text) > MAX_NUMBER_LENGTH:
        raise InvalidCellError(RejectionReason.INVALID_PRICE)
    amount = CURRENCY_PATTERN.sub("", normalize_number(text).strip()).removeprefix("'").removeprefix("+")
    if AMBIGUOUS_PRICE_PATTERN.fullmatch(amount):
        raise InvalidCellError(RejectionReason.AMBIGUOUS_PRICE)
    if SPLIT_NUMBER_PATTERN.search(amount):
        raise InvalidCellError(RejectionReason.INVALID_PRICE)
    try:
        return round_money(PRICE_ADAPTER.validate_python(amount))
    except ValidationError as error:
        raise InvalidCellError(RejectionReason.INVALID_PRICE) from error


def parse_barcode(text: str) -> str:
    if len(text) > MAX_NUMBER_LENGTH:
        raise InvalidCellError(RejectionReason.INVALID_BARCODE)
    code = BARCODE_SEPARATOR_PATTERN.sub("", normalize_number(text))
    if match := WRAPPED_BARCODE_PATTERN.fullmatch(code):
        code = match[1]
    if ROUNDED_BARCODE_PATTERN.fullmatch(code) or ROUNDED_BARCODE_PATTERN.fullmatch(text):
        raise InvalidCellError(RejectionReason.DAMAGED_BARCODE)
    try:
        # A numeric cell drops the leading zero of a UPC-A.
        return normalize_barcode(code.zfill(UPC_LENGTH) if len(code) == UPC_LENGTH - 1 else code)
    except ValueError as error:
        raise InvalidCellError(RejectionReason.INVALID_BARCODE) from error


def parse_label[Value](values: dict[str, Value], reason: RejectionReason, text: str) -> Value:
    # Normalization would turn -1 into 1.
    label = text if text.startswith("-") else normalize_header(text)
    if label not in values:
        raise InvalidCellError(reason)
    return values[label]


parse_description = partial(parse_text, DESCRIPTION_ADAPTER)
parse_sale_unit = lru_cache(partial(parse_label, SALE_UNITS, RejectionReason.INVALID_SALE_UNIT))
parse_boolean = lru_cache(partial(parse_label, BOOLEANS, RejectionReason.INVALID_BOOLEAN))

CELL_PARSERS: dict[CatalogColumn, Callable[[str], Any]] = {
    CatalogColumn.NAME_AR: parse_name,
    CatalogColumn.NAME_EN: parse_name,
    CatalogColumn.PRICE_EGP: parse_price,
    CatalogColumn.BARCODE: parse_barcode,
    CatalogColumn.SECTION: parse_name,
    CatalogColumn.SALE_UNIT: parse_sale_unit,
    CatalogColumn.IN_STOCK: parse_boolean,
    CatalogColumn.REQUIRES_PRESCRIPTION: parse_boolean,
    CatalogColumn.DESCRIPTION_AR: parse_description,
    CatalogColumn.DESCRIPTION_EN: parse_description,
}
