"""Closes a user's vendors and captain profile. Their rows stay, because orders and the ledger refer to them."""

from uuid import UUID

from sqlalchemy import literal
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.captains.models import Captain
from sabat.core.events import Topic
from sabat.core.types import ApprovalStatus
from sabat.dispatch.availability import end_shift
from sabat.orders.models import Order
from sabat.orders.snapshots import OrderStop
from sabat.privacy.order_erasure import anonymize_stop
from sabat.vendors.models import Vendor, VendorStaff
from sabat.vendors.settings import publish_staff_event


async def close_captain(session: AsyncSession, captain: Captain) -> None:
    await end_shift(session, captain)
    captain.status = ApprovalStatus.SUSPENDED
    captain.plate = captain.status_reason = ""
    captain.id_image_id = None


async def close_vendors(session: AsyncSession, user_id: UUID) -> None:
    statement = select(Vendor).where(Vendor.owner_id == user_id).order_by(col(Vendor.id))
    for vendor in (await session.exec(statement.with_for_update(key_share=True))).all():
        await close_vendor(session, vendor)
    await session.exec(delete(VendorStaff).where(col(VendorStaff.user_id) == user_id))


async def close_vendor(session: AsyncSession, vendor: Vendor) -> None:
    """The phone and the address can be the owner's own. The business name stays on its orders."""
    stop = anonymize_stop(OrderStop.from_vendor(vendor))
    vendor.status = ApprovalStatus.SUSPENDED
    vendor.phone = vendor.address_text = vendor.status_reason = ""
    vendor.lat, vendor.lng = stop.lat, stop.lng
    vendor.licence_image_id = vendor.logo_image_id = vendor.cover_image_id = None
    without_logo = col(Order.vendor).op("||")(literal({"logo_image_id": None}, JSONB))
    await session.exec(update(Order).where(col(Order.vendor_id) == vendor.id).values(pickup=stop, vendor=without_logo))
    await publish_staff_event(session, vendor.id, Topic.ACCOUNT)
    await session.exec(delete(VendorStaff).where(col(VendorStaff.vendor_id) == vendor.id))
