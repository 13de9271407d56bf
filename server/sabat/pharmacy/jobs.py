from datetime import timedelta

from sqlmodel import col, select

from sabat.core.events import Topic, publish_event
from sabat.notifications.models import Notification
from sabat.pharmacy import messages
from sabat.pharmacy.invitations import notify_customer
from sabat.pharmacy.models import (
    ChronicMedicine,
    PrescriptionOffer,
    PrescriptionOfferStatus,
    PrescriptionRequest,
    PrescriptionRequestStatus,
)
from sabat.pharmacy.requests import close_request
from sabat.runtime import Job, Runtime

BATCH_SIZE = 500
JOB_INTERVAL = timedelta(seconds=15)


async def expire_prescription_requests(runtime: Runtime) -> None:
    now = runtime.clock.now()
    statement = select(PrescriptionRequest).where(
        PrescriptionRequest.status == PrescriptionRequestStatus.OPEN, PrescriptionRequest.expires_at <= now
    )
    async with runtime.database.begin() as session:
        for request in (await session.exec(statement.limit(BATCH_SIZE).with_for_update(skip_locked=True))).all():
            await close_request(session, request, PrescriptionRequestStatus.EXPIRED)
            await notify_customer(session, request, messages.REQUEST_EXPIRED, now)


async def expire_prescription_offers(runtime: Runtime) -> None:
    statement = select(PrescriptionOffer).where(
        PrescriptionOffer.status == PrescriptionOfferStatus.PENDING,
        PrescriptionOffer.valid_until <= runtime.clock.now(),
    )
    async with runtime.database.begin() as session:
        for offer in await session.exec(statement.limit(BATCH_SIZE).with_for_update(skip_locked=True)):
            offer.status = PrescriptionOfferStatus.EXPIRED


async def send_refill_reminders(runtime: Runtime) -> None:
    """Write the inbox copy of each reminder. It is not pushed, because the phone schedules its own notification."""
    now = runtime.clock.now()
    statement = select(ChronicMedicine).where(col(ChronicMedicine.reminder_due_at) <= now)
    async with runtime.database.begin() as session:
        medicines = (await session.exec(statement.limit(BATCH_SIZE).with_for_update(skip_locked=True))).all()
        for medicine in medicines:
            medicine.reminder_due_at = None
        for user_id in {medicine.user_id for medicine in medicines}:
            session.add(
                Notification(user_id=user_id, is_push_pending=False, created_at=now, **vars(messages.REFILL_DUE))
            )
            await publish_event(session, [user_id], Topic.NOTIFICATIONS, Topic.MEDICINES)


JOBS = [
    Job(run, JOB_INTERVAL) for run in (expire_prescription_requests, expire_prescription_offers, send_refill_reminders)
]
