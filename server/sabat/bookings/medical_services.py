"""The services that a medical vendor offers."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.bookings.errors import ServiceLimitError
from sabat.bookings.models import BookingKind, MedicalService, Specialty
from sabat.bookings.schemas import MedicalServiceInput, MedicalServiceOut
from sabat.core.database import select_fields
from sabat.core.errors import NotFoundError
from sabat.core.search_text import build_search_text

MAX_SERVICE_COUNT = 200

SEARCH_KEYWORDS: dict[BookingKind | Specialty | None, str] = {
    BookingKind.CLINIC: "عيادة كشف دكتور clinic doctor",
    BookingKind.LAB: "معمل تحليل تحاليل laboratory tests",
    BookingKind.RADIOLOGY: "أشعة radiology scan",
    BookingKind.CONSULTATION: "استشارة دكتور consultation doctor",
    Specialty.INTERNAL_MEDICINE: "باطنة internal medicine",
    Specialty.PEDIATRICS: "أطفال pediatrics paediatrics children",
    Specialty.GYNECOLOGY: "نساء وتوليد gynecology gynaecology",
    Specialty.DERMATOLOGY: "جلدية dermatology skin",
    Specialty.DENTISTRY: "أسنان dentistry teeth",
    Specialty.ORTHOPEDICS: "عظام orthopedics orthopaedics bones",
    Specialty.CARDIOLOGY: "قلب cardiology heart",
    Specialty.ENT: "أنف وأذن وحنجرة ent ear nose throat",
    Specialty.OPHTHALMOLOGY: "عيون رمد ophthalmology eyes",
    Specialty.NEUROLOGY: "مخ وأعصاب neurology",
    Specialty.PSYCHIATRY: "نفسية psychiatry",
    Specialty.NUTRITION: "تغذية nutrition diet",
    Specialty.PHYSIOTHERAPY: "علاج طبيعي physiotherapy",
    None: "",
}


def build_service_search_text(values: MedicalServiceInput) -> str:
    keywords = SEARCH_KEYWORDS[values.kind], SEARCH_KEYWORDS[values.specialty]
    return build_search_text(values.name_ar, values.name_en, *keywords)


async def list_services(session: AsyncSession, vendor_id: UUID) -> list[MedicalServiceOut]:
    statement = select_fields(MedicalService, MedicalServiceOut).where(MedicalService.vendor_id == vendor_id)
    order = col(MedicalService.kind), col(MedicalService.price_egp), col(MedicalService.name_ar)
    return [MedicalServiceOut.model_validate(row) for row in await session.exec(statement.order_by(*order))]


async def get_service(session: AsyncSession, vendor_id: UUID, service_id: UUID) -> MedicalService:
    service = await session.get(MedicalService, service_id)
    if service is None or service.vendor_id != vendor_id:
        raise NotFoundError(f"Service {service_id} not found")
    return service


async def create_service(session: AsyncSession, vendor_id: UUID, values: MedicalServiceInput) -> MedicalService:
    service_count = (await session.exec(select(func.count()).where(MedicalService.vendor_id == vendor_id))).one()
    if service_count >= MAX_SERVICE_COUNT:
        raise ServiceLimitError(f"A vendor can have at most {MAX_SERVICE_COUNT} services", limit=MAX_SERVICE_COUNT)
    service = MedicalService(vendor_id=vendor_id, search_text=build_service_search_text(values), **values.model_dump())
    session.add(service)
    return service


def update_service(service: MedicalService, values: MedicalServiceInput) -> None:
    service.sqlmodel_update(values.model_dump(), update={"search_text": build_service_search_text(values)})
