"""Decides what an import inserts and updates. A preview shows this plan, and an import writes it."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import count
from typing import Any
from uuid import UUID, uuid4

from sabat.catalog.models import Section
from sabat.catalog_files.columns import ARABIC_LETTER_PATTERN, HEADER_ALIASES, CatalogColumn
from sabat.catalog_files.matching import StoredProduct, match_rows
from sabat.catalog_files.rejections import RejectedRow, RejectionReason
from sabat.catalog_files.rows import ParsedRows, ProductRow, normalize_name
from sabat.catalog_files.schemas import CatalogImportReport, PlannedChange
from sabat.core.search_text import build_search_text
from sabat.vendors.models import Vendor, VendorCategory

DEFAULT_SECTION_NAMES = ("منتجات أخرى", "Other products")
PRODUCT_FIELDS = [column.value for column in HEADER_ALIASES if column is not CatalogColumn.SECTION]
SAMPLE_CHANGE_COUNT = 5


@dataclass
class ImportPlan:
    new_sections: list[Section] = field(default_factory=list)
    # Values by the name of a `Product` field. An update names its product in `product_id`.
    inserts: list[dict[str, Any]] = field(default_factory=list)
    updates: list[dict[str, Any]] = field(default_factory=list)
    unchanged_count: int = 0
    rejected_rows: list[RejectedRow] = field(default_factory=list)
    sample_changes: list[PlannedChange] = field(default_factory=list)

    def build_report(self) -> CatalogImportReport:
        return CatalogImportReport(
            created_count=len(self.inserts),
            updated_count=len(self.updates),
            unchanged_count=self.unchanged_count,
            new_section_count=len(self.new_sections),
            sample_changes=self.sample_changes,
            rejected_rows=sorted(self.rejected_rows, key=lambda row: row.row_number),
        )


class ImportPlanner:
    def __init__(self, vendor: Vendor, sections: Sequence[Section], products: Sequence[StoredProduct]) -> None:
        self._vendor = vendor
        self._products = products
        self._plan = ImportPlan()
        self._section_ids = {
            normalize_name(name): section.id for section in sections for name in (section.name_en, section.name_ar)
        } | {section.name_ar: section.id for section in sections}
        self._section_indexes = count(max((section.sort_index for section in sections), default=-1) + 1)
        self._product_indexes = count(max((product.sort_index for product in products), default=-1) + 1)

    def build_plan(self, parsed: ParsedRows) -> ImportPlan:
        self._plan.rejected_rows.extend(parsed.rejected_rows)
        matches = match_rows(parsed.rows, self._products)
        for row in parsed.rows:
            product = matches.products_by_row_number.get(row.row_number)
            sets_prescription = row.requires_prescription and not (product and product.requires_prescription)
            if sets_prescription and self._vendor.category is not VendorCategory.PHARMACY:
                self._plan.rejected_rows.append(row.reject(RejectionReason.PRESCRIPTION_NOT_ALLOWED))
            elif product:
                self._plan_update(row, product)
            elif row.row_number in matches.ambiguous_row_numbers:
                self._plan.rejected_rows.append(row.reject(RejectionReason.AMBIGUOUS_NAME))
            elif name_ar := row.name_ar or row.name_en:
                self._plan_insert(row, name_ar, row.name_en or "")
            else:
                self._plan.rejected_rows.append(row.reject(RejectionReason.MISSING_NAME))
        return self._plan

    def _plan_insert(self, row: ProductRow, name_ar: str, name_en: str) -> None:
        section_id = (
            self._resolve_section(row.section) if row.section else self._resolve_section(*DEFAULT_SECTION_NAMES)
        )
        values = get_filled_values(row) | {
            "id": uuid4(),
            "section_id": section_id,
            "sort_index": next(self._product_indexes),
            "name_ar": name_ar,
            "name_en": name_en,
            "search_text": build_search_text(name_ar, name_en),
        }
        self._plan.inserts.append(values)
        self._add_sample(row, name_ar, name_en, None)

    def _plan_update(self, row: ProductRow, product: StoredProduct) -> None:
        values = get_filled_values(row)
        changes = {name: value for name, value in values.items() if not is_same_value(value, getattr(product, name))}
        if row.section and (section_id := self._resolve_section(row.section)) != product.section_id:
            changes |= {"section_id": section_id, "sort_index": next(self._product_indexes)}
        if not changes:
            self._plan.unchanged_count += 1
            return
        name_ar, name_en = row.name_ar or product.name_ar, row.name_en or product.name_en
        if "name_ar" in changes or "name_en" in changes:
            changes["search_text"] = build_search_text(name_ar, name_en)
        self._plan.updates.append(changes | {"product_id": product.id})
        self._add_sample(row, name_ar, name_en, product)

    def _resolve_section(self, name: str, name_en: str = "") -> UUID:
        """Return the id of the section with this Arabic or English name, and plan the section if it is new."""
        if name not in self._section_ids:
            key = normalize_name(name)
            if key not in self._section_ids:
                section = Section(
                    vendor_id=self._vendor.id,
                    name_ar=name,
                    name_en=name_en if ARABIC_LETTER_PATTERN.search(name) else name,
                    sort_index=next(self._section_indexes),
                )
                self._plan.new_sections.append(section)
                self._section_ids[key] = section.id
            self._section_ids[name] = self._section_ids[key]
        return self._section_ids[name]

    def _add_sample(self, row: ProductRow, name_ar: str, name_en: str, product: StoredProduct | None) -> None:
        if len(self._plan.sample_changes) < SAMPLE_CHANGE_COUNT:
            change = PlannedChange(
                row_number=row.row_number,
                name_ar=name_ar,
                name_en=name_en,
                price_egp=row.price_egp,
                previous_price_egp=product.price_egp if product else None,
            )
            self._plan.sample_changes.append(change)


def get_filled_values(row: ProductRow) -> dict[str, Any]:
    return {name: value for name in PRODUCT_FIELDS if (value := getattr(row, name)) is not None}


def is_same_value(value: Any, stored_value: Any) -> bool:
    """Reading a file normalizes whitespace, so a difference in whitespace alone is no change."""
    if isinstance(value, str) and isinstance(stored_value, str):
        return value.split() == stored_value.split()
    return bool(value == stored_value)
