from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.pharmacy.models import ChronicMedicine, PrescriptionOffer, PrescriptionRequest, PrescriptionRequestStatus
from sabat.pharmacy.requests import close_request


async def erase_personal_data(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Close the user's open requests, erase what every request and offer says, and delete the chronic medicines."""
    statement = select(PrescriptionRequest).where(PrescriptionRequest.customer_id == user_id)
    requests = (await session.exec(statement.order_by(col(PrescriptionRequest.id)).with_for_update())).all()
    for request in requests:
        if request.status is PrescriptionRequestStatus.OPEN:
            status = PrescriptionRequestStatus.CANCELLED if request.is_open(now) else PrescriptionRequestStatus.EXPIRED
            await close_request(session, request, status)
        request.image_ids = []
        request.medicine_names = request.note = ""
        request.barcode = None
        request.dropoff = None
    is_own_offer = col(PrescriptionOffer.request_id).in_([request.id for request in requests])
    await session.exec(update(PrescriptionOffer).where(is_own_offer).values(lines=[], note=""))
    await session.exec(delete(ChronicMedicine).where(col(ChronicMedicine.user_id) == user_id))
