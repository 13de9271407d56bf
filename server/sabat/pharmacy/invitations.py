"""Chooses the pharmacies for a request, and tells everyone involved when it changes."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.coordinates import Located, build_distance_km_expression
from sabat.core.events import Topic, publish_event
from sabat.notifications.models import Notification
from sabat.notifications.service import NotificationMessage, notify_users
from sabat.pharmacy import messages
from sabat.pharmacy.models import PrescriptionInvitation, PrescriptionRequest
from sabat.vendors.discovery import IS_APPROVED
from sabat.vendors.models import Vendor, VendorCategory, VendorStaff
from sabat.vendors.service import is_in_range, is_vendor_open

MAX_INVITATION_COUNT = 10
INVITATION_RADIUS_KM = 5


async def select_pharmacies(
    session: AsyncSession, destination: Located, preferred_id: UUID | None, now: datetime
) -> list[Vendor]:
    """Return the nearest open pharmacies that deliver there. `preferred_id` is exempt from the radius and the rank."""
    distance_km = build_distance_km_expression(Vendor.lat, Vendor.lng, destination)
    is_preferred = col(Vendor.id) == preferred_id
    statement = select(Vendor).where(
        Vendor.category == VendorCategory.PHARMACY, IS_APPROVED, or_(distance_km <= INVITATION_RADIUS_KM, is_preferred)
    )
    candidates = await session.exec(statement.order_by(is_preferred.desc(), distance_km))
    available = [vendor for vendor in candidates if is_in_range(vendor, destination) and is_vendor_open(vendor, now)]
    return available[:MAX_INVITATION_COUNT]


async def list_undeclined_pharmacy_ids(session: AsyncSession, request_id: UUID) -> Sequence[UUID]:
    statement = select(PrescriptionInvitation.pharmacy_id).where(
        PrescriptionInvitation.request_id == request_id, ~col(PrescriptionInvitation.is_declined)
    )
    return (await session.exec(statement)).all()


async def notify_pharmacies(session: AsyncSession, request: PrescriptionRequest, now: datetime) -> None:
    pharmacy_ids = await list_undeclined_pharmacy_ids(session, request.id)
    staff = (await session.exec(select(VendorStaff).where(col(VendorStaff.vendor_id).in_(pharmacy_ids)))).all()
    values = {"target_id": request.id, "created_at": now, **vars(messages.REQUEST_RECEIVED)}
    session.add_all(Notification(user_id=member.user_id, vendor_id=member.vendor_id, **values) for member in staff)
    await publish_event(session, [member.user_id for member in staff], Topic.NOTIFICATIONS)


async def notify_customer(
    session: AsyncSession, request: PrescriptionRequest, message: NotificationMessage, now: datetime
) -> None:
    await notify_users(session, [request.customer_id], message, now, target_id=request.id)


async def publish_request_change(session: AsyncSession, request: PrescriptionRequest) -> None:
    pharmacy_ids = select(PrescriptionInvitation.pharmacy_id).where(PrescriptionInvitation.request_id == request.id)
    staff_ids = await session.exec(select(VendorStaff.user_id).where(col(VendorStaff.vendor_id).in_(pharmacy_ids)))
    await publish_event(session, [request.customer_id, *staff_ids], Topic.PRESCRIPTIONS, record_id=request.id)
