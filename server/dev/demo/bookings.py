from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.records import RatingSummary, Record, VendorRecord, load_data_file
from dev.demo.vendors import create_demo_vendor
from sabat.bookings.medical_services import create_service
from sabat.bookings.schedules import save_schedule
from sabat.bookings.schemas import MedicalServiceInput, SlotScheduleInput
from sabat.runtime import Runtime


class MedicalVendorRecord(VendorRecord):
    # Ratings come from orders, which medical vendors do not have.
    rating: RatingSummary = RatingSummary()
    slot_minutes: int
    capacity: int
    services: list[MedicalServiceInput]


class MedicalVendorsFile(Record):
    vendors: list[MedicalVendorRecord]


async def seed_bookings(session: AsyncSession, runtime: Runtime) -> None:
    """Insert the medical vendors, each with slots throughout its opening hours."""
    now = runtime.clock.now()
    for record in load_data_file("vendors/medical.toml", MedicalVendorsFile).vendors:
        vendor = await create_demo_vendor(session, record, now)
        for service in record.services:
            await create_service(session, vendor.id, service)
        pattern = SlotScheduleInput(hours=vendor.open_hours, slot_minutes=record.slot_minutes, capacity=record.capacity)
        await save_schedule(session, vendor.id, pattern, now)
