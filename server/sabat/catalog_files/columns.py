"""The columns of a catalog file, and the headers that name them."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from enum import StrEnum, auto

from sabat.core.search_text import normalize_search_text


class CatalogColumn(StrEnum):
    NAME_AR = auto()
    NAME_EN = auto()
    PRICE_EGP = auto()
    BARCODE = auto()
    SECTION = auto()
    SALE_UNIT = auto()
    IN_STOCK = auto()
    REQUIRES_PRESCRIPTION = auto()
    DESCRIPTION_AR = auto()
    DESCRIPTION_EN = auto()
    IGNORED = auto()


# The first two aliases are the Arabic and English headers of an export.
HEADER_ALIASES = {
    CatalogColumn.NAME_AR: ("الاسم بالعربي", "Arabic name", "الاسم العربي", "الاسم بالعربية", "name arabic", "arabic"),
    CatalogColumn.NAME_EN: (
        "الاسم بالإنجليزي",
        "English name",
        "الاسم الإنجليزي",
        "الاسم بالإنجليزية",
        "name english",
        "english",
    ),
    CatalogColumn.PRICE_EGP: (
        "السعر",
        "Price",
        "سعر البيع",
        "سعر الجمهور",
        "السعر بالجنيه",
        "السعر ج.م",
        "السعر جنيه",
        "unit price",
        "selling price",
    ),
    CatalogColumn.BARCODE: ("الباركود", "Barcode", "بار كود", "الكود الدولي", "bar code", "gtin", "ean", "upc"),
    CatalogColumn.SECTION: ("القسم", "Section", "التصنيف", "الفئة", "المجموعة", "category"),
    CatalogColumn.SALE_UNIT: ("وحدة البيع", "Sale unit", "الوحدة", "unit"),
    CatalogColumn.IN_STOCK: ("متوفر", "In stock", "متاح", "available"),
    CatalogColumn.REQUIRES_PRESCRIPTION: ("يحتاج روشتة", "Requires prescription", "روشتة", "prescription"),
    CatalogColumn.DESCRIPTION_AR: ("الوصف بالعربي", "Arabic description", "الوصف العربي"),
    CatalogColumn.DESCRIPTION_EN: ("الوصف بالإنجليزي", "English description", "الوصف الإنجليزي"),
}

# These headers name no language, so the column's text selects the Arabic or the English column.
BILINGUAL_HEADER_ALIASES = {
    (CatalogColumn.NAME_AR, CatalogColumn.NAME_EN): (
        "الاسم",
        "الصنف",
        "اسم الصنف",
        "المنتج",
        "اسم المنتج",
        "name",
        "item",
        "item name",
        "product",
        "product name",
    ),
    (CatalogColumn.DESCRIPTION_AR, CatalogColumn.DESCRIPTION_EN): ("الوصف", "description"),
}

IDENTIFYING_COLUMNS = frozenset({CatalogColumn.NAME_AR, CatalogColumn.NAME_EN, CatalogColumn.BARCODE})
ARABIC_LETTER_PATTERN = re.compile("[ء-ي]")
MAX_HEADER_LENGTH = 120


def normalize_header(header: str) -> str:
    return normalize_search_text(header[:MAX_HEADER_LENGTH]).replace(" ", "")


# A normalized header's column for Arabic text and its column for other text.
COLUMNS_BY_HEADER = {
    normalize_header(alias): (column, column)
    for column, aliases in HEADER_ALIASES.items()
    for alias in (column, *aliases)
} | {normalize_header(alias): columns for columns, aliases in BILINGUAL_HEADER_ALIASES.items() for alias in aliases}


def count_known_headers(cells: Iterable[str]) -> int:
    return sum(normalize_header(cell) in COLUMNS_BY_HEADER for cell in cells if cell)


def detect_column(header: str, samples: Sequence[str]) -> CatalogColumn:
    arabic_column, other_column = COLUMNS_BY_HEADER.get(normalize_header(header), (CatalogColumn.IGNORED,) * 2)
    arabic_count = sum(ARABIC_LETTER_PATTERN.search(sample) is not None for sample in samples)
    return arabic_column if 2 * arabic_count >= len(samples) else other_column


def ignore_repeated_columns(mapping: Sequence[CatalogColumn]) -> list[CatalogColumn]:
    """When two headers name one column, the user must choose between them."""
    counts = Counter(mapping)
    return [column if counts[column] == 1 else CatalogColumn.IGNORED for column in mapping]


def has_required_columns(mapping: Sequence[CatalogColumn]) -> bool:
    return CatalogColumn.PRICE_EGP in mapping and not IDENTIFYING_COLUMNS.isdisjoint(mapping)
