"""Pairs the rows of a file with a vendor's products: by barcode, then by name."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sabat.catalog.models import SaleUnit
from sabat.catalog_files.rows import ProductRow, normalize_name


class StoredProduct(NamedTuple):
    """The columns of a product that a file can hold. `section` is the section's Arabic name."""

    id: UUID
    section_id: UUID
    sort_index: int
    section: str
    name_ar: str
    name_en: str
    price_egp: Decimal
    barcode: str | None
    sale_unit: SaleUnit
    in_stock: bool
    requires_prescription: bool
    description_ar: str
    description_en: str


type Key = tuple[str | None, ...]
type KeyFunction = Callable[[ProductRow | StoredProduct], Key]

# From the most specific to the least. A key with an empty part matches nothing.
NAME_KEYS: tuple[KeyFunction, ...] = (
    lambda item: (item.name_ar, item.name_en, item.section),
    lambda item: (item.name_ar, item.section),
    lambda item: (item.name_en, item.section),
    lambda item: (item.name_ar, item.name_en),
    lambda item: (item.name_ar,),
    lambda item: (item.name_en,),
)


@dataclass
class Matches:
    products_by_row_number: dict[int, StoredProduct]
    ambiguous_row_numbers: set[int]


def group_by_key[Item: (ProductRow, StoredProduct)](
    items: Iterable[Item], get_key: KeyFunction
) -> dict[Key, list[Item]]:
    groups: dict[Key, list[Item]] = defaultdict(list)
    for item in items:
        if all(key := get_key(item)):
            groups[tuple(map(normalize_name, key))].append(item)
    return groups


def match_rows(rows: Sequence[ProductRow], products: Sequence[StoredProduct]) -> Matches:
    products_by_barcode = {product.barcode: product for product in products if product.barcode}
    matched = {row.row_number: products_by_barcode[row.barcode] for row in rows if row.barcode in products_by_barcode}
    contested_row_numbers: set[int] = set()

    for get_key in NAME_KEYS:
        for has_barcode in (False, True):
            matched_ids = {product.id for product in matched.values()}
            open_rows = [row for row in rows if row.row_number not in matched and bool(row.barcode) == has_barcode]
            # Two different barcodes are two different products, whatever their names.
            open_products = [
                product
                for product in products
                if product.id not in matched_ids and not (has_barcode and product.barcode)
            ]
            if not open_rows or not open_products:
                continue
            product_groups = group_by_key(open_products, get_key)
            for key, row_group in group_by_key(open_rows, get_key).items():
                candidates = product_groups.get(key, [])
                if len(row_group) == len(candidates) == 1:
                    matched[row_group[0].row_number] = candidates[0]
                elif candidates:
                    contested_row_numbers.update(row.row_number for row in row_group)

    return Matches(matched, contested_row_numbers - matched.keys())
