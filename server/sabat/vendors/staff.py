"""The people who work for a vendor."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.accounts.service import get_or_create_user
from sabat.core.database import select_fields
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic, publish_event
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.core.types import Locale
from sabat.notifications.models import NotificationCategory, NotificationTarget
from sabat.notifications.service import NotificationMessage, notify_users
from sabat.vendors.models import Vendor, VendorStaff
from sabat.vendors.service import list_staff_user_ids
from sabat.vendors.staff_errors import AlreadyStaffError, OwnerNotRemovableError, StaffLimitReachedError
from sabat.vendors.staff_schemas import StaffMember

MAX_STAFF_COUNT = 30
# Adding a phone shows its account's name and notifies it, so an owner cannot do it in bulk.
ADDITION_LIMIT = RateLimit("staff_addition", MAX_STAFF_COUNT, timedelta(days=1))

STAFF_ADDED = NotificationMessage(
    category=NotificationCategory.ACCOUNT,
    target=NotificationTarget.ACCOUNT,
    title_ar="بقيت من فريق {name_ar}",
    title_en="You joined the team at {name_en}",
    body_ar="تقدر تدخل على الشغل من صفحة حسابك.",
    body_en="You can switch to it from your account.",
)


async def list_members(session: AsyncSession, vendor: Vendor) -> list[StaffMember]:
    """Return the owner first."""
    rows = await session.exec(
        select_fields(User, StaffMember)
        .join(VendorStaff)
        .where(VendorStaff.vendor_id == vendor.id)
        .order_by(col(User.id) != vendor.owner_id, col(User.phone))
    )
    return [StaffMember.model_validate(row) for row in rows]


async def add_member(session: AsyncSession, vendor: Vendor, phone: str, now: datetime) -> User:
    """A phone without an account gets one, which its holder enters by signing in."""
    # This also locks the owner's counter, which serializes the checks below.
    await consume_rate_limit(session, ADDITION_LIMIT, vendor.owner_id, now)
    user = await get_or_create_user(session, phone, Locale.AR, now)
    member_ids = await list_staff_user_ids(session, vendor.id)
    if user.id in member_ids:
        raise AlreadyStaffError(f"User {user.id} is already on the staff of vendor {vendor.id}")
    if len(member_ids) >= MAX_STAFF_COUNT:
        raise StaffLimitReachedError(f"A vendor has at most {MAX_STAFF_COUNT} members", limit=MAX_STAFF_COUNT)
    session.add(VendorStaff(vendor_id=vendor.id, user_id=user.id))
    message = STAFF_ADDED.format(name_ar=vendor.name_ar, name_en=vendor.name_en or vendor.name_ar)
    await notify_users(session, [user.id], message, now)
    await publish_event(session, [user.id], Topic.ACCOUNT)
    return user


async def remove_member(session: AsyncSession, vendor: Vendor, user_id: UUID) -> None:
    if user_id == vendor.owner_id:
        raise OwnerNotRemovableError(f"User {user_id} owns vendor {vendor.id}")
    membership = await session.get(VendorStaff, (vendor.id, user_id))
    if membership is None:
        raise NotFoundError(f"User {user_id} is not on the staff of vendor {vendor.id}")
    await session.delete(membership)
    await publish_event(session, [user_id], Topic.ACCOUNT)
