"""Chronic medicines and their refill dates."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.service import lock_active_user, lock_user
from sabat.catalog.browsing import list_products_by_ids
from sabat.core.clock import CAIRO, get_cairo_date
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic, publish_event
from sabat.core.search_text import build_search_text
from sabat.orders.models import Order
from sabat.pharmacy.errors import MedicineLimitError
from sabat.pharmacy.models import ChronicMedicine, PrescriptionRequest
from sabat.pharmacy.schemas import ChronicMedicineInput, ChronicMedicineOut

# iOS keeps at most 64 scheduled notifications for an app.
MAX_MEDICINE_COUNT = 50
REMINDER_TIME = time(10, tzinfo=CAIRO)
REMINDER_LEAD_TIME = timedelta(days=3)
SHORT_INTERVAL_LEAD_TIME = timedelta(days=1)
SHORT_INTERVAL_DAYS = 7


def calculate_run_out_date(medicine: ChronicMedicine) -> date:
    return medicine.last_ordered + timedelta(days=medicine.interval_days)


def calculate_reminder_time(medicine: ChronicMedicine) -> datetime:
    lead_time = SHORT_INTERVAL_LEAD_TIME if medicine.interval_days < SHORT_INTERVAL_DAYS else REMINDER_LEAD_TIME
    return datetime.combine(calculate_run_out_date(medicine) - lead_time, REMINDER_TIME)


def schedule_reminder(medicine: ChronicMedicine, now: datetime) -> None:
    remind_at = calculate_reminder_time(medicine)
    medicine.reminder_due_at = remind_at if remind_at > now else None


async def fetch_medicines(session: AsyncSession, user_id: UUID) -> Sequence[ChronicMedicine]:
    return (await session.exec(select(ChronicMedicine).where(ChronicMedicine.user_id == user_id))).all()


async def list_medicines(session: AsyncSession, user_id: UUID, now: datetime) -> list[ChronicMedicineOut]:
    """List the medicines in the order in which they run out."""
    medicines = await fetch_medicines(session, user_id)
    products = await list_products_by_ids(session, [item.product_id for item in medicines if item.product_id])
    products_by_id = {product.id: product for product in products}
    today = get_cairo_date(now)
    return [
        ChronicMedicineOut(
            **medicine.model_dump(),
            product=products_by_id.get(medicine.product_id) if medicine.product_id else None,
            runs_out_on=calculate_run_out_date(medicine),
            days_remaining=max((calculate_run_out_date(medicine) - today).days, 0),
            remind_at=calculate_reminder_time(medicine),
            is_refill_due=calculate_reminder_time(medicine).date() <= today,
        )
        for medicine in sorted(medicines, key=lambda item: (calculate_run_out_date(item), item.name, item.id))
    ]


async def get_own_medicine(session: AsyncSession, user_id: UUID, medicine_id: UUID) -> ChronicMedicine:
    medicine = await session.get(ChronicMedicine, medicine_id, with_for_update=True)
    if medicine is None or medicine.user_id != user_id:
        raise NotFoundError(f"Chronic medicine {medicine_id} not found")
    return medicine


def build_column_values(body: ChronicMedicineInput, now: datetime) -> dict[str, object]:
    used_day_count = 0 if body.days_remaining is None else body.interval_days - body.days_remaining
    last_ordered = get_cairo_date(now) - timedelta(days=used_day_count)
    return body.model_dump(exclude={"days_remaining"}) | {"last_ordered": last_ordered}


async def add_medicine(session: AsyncSession, user_id: UUID, body: ChronicMedicineInput, now: datetime) -> None:
    """Saving a name again updates the existing medicine, so that a retry adds no duplicate."""
    await lock_active_user(session, user_id)
    medicines = await fetch_medicines(session, user_id)
    for medicine in medicines:
        if build_search_text(medicine.name) == build_search_text(body.name):
            await update_medicine(session, medicine, body, now)
            return
    if len(medicines) >= MAX_MEDICINE_COUNT:
        raise MedicineLimitError(f"A user can save at most {MAX_MEDICINE_COUNT} medicines", limit=MAX_MEDICINE_COUNT)
    medicine = ChronicMedicine.model_validate(build_column_values(body, now) | {"user_id": user_id, "created_at": now})
    schedule_reminder(medicine, now)
    session.add(medicine)
    await publish_event(session, [user_id], Topic.MEDICINES)


async def update_medicine(
    session: AsyncSession, medicine: ChronicMedicine, body: ChronicMedicineInput, now: datetime
) -> None:
    medicine.sqlmodel_update(build_column_values(body, now))
    schedule_reminder(medicine, now)
    await publish_event(session, [medicine.user_id], Topic.MEDICINES)


async def delete_medicine(session: AsyncSession, medicine: ChronicMedicine) -> None:
    await session.delete(medicine)
    await publish_event(session, [medicine.user_id], Topic.MEDICINES)


async def record_refills(session: AsyncSession, order: Order, now: datetime) -> None:
    """Restart the interval of each medicine that a delivered order has by product, by name, or as its request."""
    lines = [line for line in order.items if line.quantity]
    if not lines:
        return
    await lock_user(session, order.customer_id)
    medicines = await fetch_medicines(session, order.customer_id)
    if not medicines:
        return
    requested_names = await session.exec(
        select(PrescriptionRequest.medicine_names).where(PrescriptionRequest.order_id == order.id)
    )
    line_names = [name for line in lines for name in (line.name_ar, line.name_en)]
    delivered_names = {build_search_text(name) for name in (*line_names, *requested_names) if name}
    delivered_ids = {line.product_id for line in lines if line.product_id}
    for medicine in medicines:
        if medicine.product_id in delivered_ids or build_search_text(medicine.name) in delivered_names:
            medicine.last_ordered = get_cairo_date(now)
            schedule_reminder(medicine, now)
    await publish_event(session, [order.customer_id], Topic.MEDICINES)
