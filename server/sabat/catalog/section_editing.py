from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.catalog.models import Product, Section
from sabat.catalog.staff_errors import DuplicateSectionNameError, SectionNotEmptyError
from sabat.catalog.staff_schemas import SectionInput, StaffSection
from sabat.catalog.unique_fields import flush_unique
from sabat.core.errors import ConflictError, NotFoundError


async def get_section(session: AsyncSession, vendor_id: UUID, section_id: UUID) -> Section:
    section = await session.get(Section, section_id)
    if section is None or section.vendor_id != vendor_id:
        raise NotFoundError(f"Section {section_id} not found")
    return section


async def list_sections(session: AsyncSession, vendor_id: UUID) -> list[StaffSection]:
    product_count = select(func.count()).where(Product.section_id == Section.id).scalar_subquery()
    rows = await session.exec(
        select(Section.id, Section.name_ar, Section.name_en, product_count.label("product_count"))
        .where(Section.vendor_id == vendor_id)
        .order_by(col(Section.sort_index), col(Section.id))
    )
    return [StaffSection.model_validate(row) for row in rows]


async def count_products(session: AsyncSession, section_id: UUID) -> int:
    return (await session.exec(select(func.count()).where(Product.section_id == section_id))).one()


async def get_next_product_index(session: AsyncSession, section_id: UUID) -> int:
    next_index = func.coalesce(func.max(Product.sort_index) + 1, 0)
    return (await session.exec(select(next_index).where(Product.section_id == section_id))).one()


async def create_section(session: AsyncSession, vendor_id: UUID, names: SectionInput) -> StaffSection:
    next_index = func.coalesce(func.max(Section.sort_index) + 1, 0)
    sort_index = (await session.exec(select(next_index).where(Section.vendor_id == vendor_id))).one()
    return await save_section(session, Section(vendor_id=vendor_id, sort_index=sort_index, **dict(names)))


async def rename_section(session: AsyncSession, section: Section, names: SectionInput) -> StaffSection:
    return await save_section(session, section.sqlmodel_update(dict(names)))


async def save_section(session: AsyncSession, section: Section) -> StaffSection:
    session.add(section)
    await flush_unique(session, DuplicateSectionNameError("Another section of this vendor has the same name_ar"))
    product_count = await count_products(session, section.id)
    return StaffSection(id=section.id, name_ar=section.name_ar, name_en=section.name_en, product_count=product_count)


async def reorder_sections(session: AsyncSession, vendor_id: UUID, section_ids: list[UUID]) -> None:
    sections = {section.id: section for section in await session.exec(select(Section).filter_by(vendor_id=vendor_id))}
    if sorted(section_ids) != sorted(sections):
        raise ConflictError(f"section_ids must list each of the vendor's {len(sections)} sections once")
    for sort_index, section_id in enumerate(section_ids):
        sections[section_id].sort_index = sort_index


async def delete_section(session: AsyncSession, section: Section, destination_id: UUID | None) -> None:
    """The section's products move to the end of `destination_id`; they are never deleted with it."""
    if await count_products(session, section.id):
        if destination_id is None or destination_id == section.id:
            raise SectionNotEmptyError(f"Section {section.id} has products, so move_to must name another section")
        destination = await get_section(session, section.vendor_id, destination_id)
        index_offset = await get_next_product_index(session, destination.id)
        await session.exec(
            update(Product)
            .where(col(Product.section_id) == section.id)
            .values(section_id=destination.id, sort_index=Product.sort_index + index_offset)
        )
    await session.delete(section)
