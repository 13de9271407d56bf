from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.identifiers import build_demo_id
from dev.demo.records import CatalogFile, OptionGroupRecord, ProductRecord
from sabat.catalog.models import Product, Section
from sabat.catalog.options import OptionChoice, OptionGroup
from sabat.core.search_text import build_search_text
from sabat.vendors.models import Vendor


async def seed_catalog(session: AsyncSession, vendor: Vendor, catalog: CatalogFile) -> None:
    option_groups = {key: build_option_group(key, record) for key, record in catalog.option_groups.items()}
    products = []
    for section_index, section_record in enumerate(catalog.sections):
        section = Section(
            id=build_demo_id("sections", vendor.id, section_record.name.en),
            vendor_id=vendor.id,
            name_ar=section_record.name.ar,
            name_en=section_record.name.en,
            sort_index=section_index,
        )
        session.add(section)
        for product_index, record in enumerate(section_record.products):
            options = [option_groups[key] for key in record.options]
            products.append(build_product(record, vendor, section, product_index, options))
    await session.flush()
    session.add_all(products)


def build_option_group(key: str, record: OptionGroupRecord) -> OptionGroup:
    return OptionGroup(
        id=build_demo_id("options", key),
        name_ar=record.name.ar,
        name_en=record.name.en,
        is_required=record.is_required,
        max_choice_count=record.max_choice_count,
        choices=[
            OptionChoice(
                id=build_demo_id("options", key, choice.name.en),
                name_ar=choice.name.ar,
                name_en=choice.name.en,
                price_egp=choice.price,
            )
            for choice in record.choices
        ],
    )


def build_product(
    record: ProductRecord, vendor: Vendor, section: Section, sort_index: int, options: list[OptionGroup]
) -> Product:
    return Product(
        id=build_demo_id("products", vendor.id, record.name.en),
        vendor_id=vendor.id,
        section_id=section.id,
        sort_index=sort_index,
        name_ar=record.name.ar,
        name_en=record.name.en,
        description_ar=record.description.ar,
        description_en=record.description.en,
        search_text=build_search_text(record.name.ar, record.name.en),
        price_egp=record.price,
        sale_unit=record.sale_unit,
        barcode=record.barcode,
        options=options,
        in_stock=record.in_stock,
        requires_prescription=record.requires_prescription,
        illustration=record.illustration,
        rating_avg=record.rating.average,
        rating_count=record.rating.rating_count,
        created_at=vendor.created_at,
    )
