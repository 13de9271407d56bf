from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select, union_all, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.codes import delete_code
from sabat.accounts.models import Login, User
from sabat.accounts.service import lock_user
from sabat.addresses.models import Address
from sabat.admin.models import AuditEntry
from sabat.bookings import erasure as bookings_erasure
from sabat.captains.models import Captain
from sabat.core.errors import UnauthorizedError
from sabat.core.events import Topic, publish_event
from sabat.core.idempotency import IdempotencyRecord
from sabat.listings import erasure as listings_erasure
from sabat.listings.models import Listing
from sabat.moderation import erasure as moderation_erasure
from sabat.moderation.models import ContentReport
from sabat.notifications.models import MutedCategory, Notification, QueuedSms
from sabat.orders.models import Order
from sabat.pharmacy import erasure as pharmacy_erasure
from sabat.privacy.checks import list_blockers
from sabat.privacy.errors import DeletionBlockedError
from sabat.privacy.image_erasure import expire_images, list_listing_image_ids
from sabat.privacy.order_erasure import detach_receipts, erase_orders
from sabat.privacy.ownership import select_owned_vendor_ids, select_placed_order_ids
from sabat.privacy.role_erasure import close_captain, close_vendors
from sabat.ratings.models import Rating


async def delete_account(session: AsyncSession, user_id: UUID, now: datetime) -> Sequence[UUID]:
    """Erase the user's personal data, and return the images to delete after the commit."""
    await lock_orders(session, user_id)
    captain = await session.get(Captain, user_id, with_for_update={"key_share": True})
    user = await lock_user(session, user_id)
    if user.phone is None:
        raise UnauthorizedError(f"User {user_id} is deleted")
    if blockers := await list_blockers(session, user_id):
        raise DeletionBlockedError(f"User {user_id} cannot be deleted: {', '.join(blockers)}", blockers=blockers)

    image_ids = [*await list_listing_image_ids(session, user_id), *await detach_receipts(session, user_id)]
    await erase_remarks_about_user(session, user_id)
    await bookings_erasure.erase_personal_data(session, user_id, now)
    await pharmacy_erasure.erase_personal_data(session, user_id, now)
    await listings_erasure.erase_personal_data(session, user_id, now)
    await moderation_erasure.erase_personal_data(session, user_id, now)
    await erase_orders(session, user_id)
    await close_vendors(session, user_id)
    if captain:
        await close_captain(session, captain)
    await erase_user(session, user, user.phone)
    return await expire_images(session, user_id, image_ids, now)


async def lock_orders(session: AsyncSession, user_id: UUID) -> None:
    """Lock the orders that deletion rewrites. This also excludes a new dispute on them."""
    # A union reads two indexes, where OR with a subquery would scan every order.
    sold_order_ids = select(Order.id).where(col(Order.vendor_id).in_(select_owned_vendor_ids(user_id)))
    is_rewritten = col(Order.id).in_(union_all(select_placed_order_ids(user_id), sold_order_ids))
    await session.exec(select(Order.id).where(is_rewritten).order_by(col(Order.id)).with_for_update(key_share=True))


async def erase_remarks_about_user(session: AsyncSession, user_id: UUID) -> None:
    """Erase the reports and audit reasons that concern the user. The audit entries themselves stay."""
    target_ids = union_all(
        select(User.id).where(User.id == user_id),
        select_owned_vendor_ids(user_id),
        select_placed_order_ids(user_id),
        select(Listing.id).where(Listing.owner_id == user_id),
        select(Rating.id).where(Rating.author_id == user_id),
    )
    await session.exec(update(AuditEntry).where(col(AuditEntry.target_id).in_(target_ids)).values(reason=""))
    await session.exec(delete(ContentReport).where(col(ContentReport.target_id).in_(target_ids)))


async def erase_user(session: AsyncSession, user: User, phone: str) -> None:
    """Deleting a login also deletes its push token."""
    # A sign-in holds its code's lock until it commits, so the code goes before the logins.
    await delete_code(session, phone)
    for model in (Address, Notification, MutedCategory, IdempotencyRecord, Login):
        await session.exec(delete(model).filter_by(user_id=user.id))
    await session.exec(delete(QueuedSms).where(col(QueuedSms.phone) == phone))
    user.sqlmodel_update({"phone": None, "name": "", "is_admin": False, "deleted": True})
    # The user's other phones refetch the account, get 401 and sign out.
    await publish_event(session, [user.id], Topic.ACCOUNT)
