"""Opens inquiries and appends to them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.accounts.models import User
from sabat.accounts.service import lock_active_user
from sabat.core.errors import NotFoundError
from sabat.core.events import Topic, publish_event
from sabat.core.rate_limits import RateLimit, consume_rate_limit
from sabat.listings import access, messages
from sabat.listings.errors import InquiryBlockedError, ListingUnavailableError, OwnListingError
from sabat.listings.models import Inquiry, InquiryMessage, InquirySide, Listing, ListingRequest, ListingStatus
from sabat.moderation.service import find_blocker_ids
from sabat.notifications.service import NotificationMessage, notify_users
from sabat.vendors.models import Vendor
from sabat.vendors.service import list_staff_user_ids

INQUIRY_LIMIT = RateLimit("inquiry", 60, timedelta(days=1))
MESSAGE_LIMIT = RateLimit("inquiry_message", 20, timedelta(minutes=1))


@dataclass(frozen=True)
class Thread:
    """An inquiry, as one of its two sides sees it."""

    inquiry: Inquiry
    listing: Listing
    side: InquirySide

    @property
    def is_owner(self) -> bool:
        return self.side is InquirySide.OWNER

    @property
    def party_id(self) -> UUID:
        return self.listing.party_id if self.is_owner else self.inquiry.customer_id

    @property
    def counterpart_id(self) -> UUID:
        return self.inquiry.customer_id if self.is_owner else self.listing.party_id

    @property
    def unread_count(self) -> int:
        return self.inquiry.owner_unread_count if self.is_owner else self.inquiry.customer_unread_count

    def set_unread_count(self, count: int) -> None:
        if self.is_owner:
            self.inquiry.owner_unread_count = count
        else:
            self.inquiry.customer_unread_count = count

    def switch_side(self) -> "Thread":
        return Thread(self.inquiry, self.listing, InquirySide.CUSTOMER if self.is_owner else InquirySide.OWNER)


async def get_thread(session: AsyncSession, inquiry_id: UUID, user_id: UUID, *, for_update: bool = False) -> Thread:
    inquiry = await session.get(Inquiry, inquiry_id)
    if inquiry is None:
        raise NotFoundError(f"Inquiry {inquiry_id} not found")
    is_customer = inquiry.customer_id == user_id
    conditions = [] if is_customer else [access.build_manager_condition(user_id)]
    listing = await access.get_listing(session, inquiry.listing_id, *conditions, for_update=for_update)
    # While this waited for the lock, a message can have changed the inquiry, or an account's deletion removed it.
    if for_update and await session.get(Inquiry, inquiry_id, populate_existing=True) is None:
        raise NotFoundError(f"Inquiry {inquiry_id} not found")
    return Thread(inquiry, listing, InquirySide.CUSTOMER if is_customer else InquirySide.OWNER)


async def open_thread(session: AsyncSession, listing_id: UUID, customer_id: UUID, now: datetime) -> Thread:
    """Lock the listing, and return the customer's inquiry about it, which is created on first use."""
    await lock_active_user(session, customer_id)
    is_visible = access.build_visible_condition(customer_id)
    listing = await access.get_listing(session, listing_id, is_visible, for_update=True)
    if await access.check_listing(session, listing, access.build_manager_condition(customer_id)):
        raise OwnListingError(f"User {customer_id} manages listing {listing_id}")
    statement = select(Inquiry).where(Inquiry.listing_id == listing_id, Inquiry.customer_id == customer_id)
    inquiry = (await session.exec(statement)).first()
    if inquiry is None:
        if listing.status is ListingStatus.CLOSED:
            raise ListingUnavailableError(f"Listing {listing_id} is closed")
        await consume_rate_limit(session, INQUIRY_LIMIT, customer_id, now)
        inquiry = Inquiry(listing_id=listing_id, customer_id=customer_id, updated_at=now)
        session.add(inquiry)
    return Thread(inquiry, listing, InquirySide.CUSTOMER)


async def get_counterpart(session: AsyncSession, thread: Thread) -> User | Vendor:
    if thread.is_owner:
        return await session.get_one(User, thread.inquiry.customer_id)
    return await access.get_owner(session, thread.listing)


async def require_open_thread(session: AsyncSession, thread: Thread) -> None:
    if await find_blocker_ids(session, thread.party_id, thread.counterpart_id):
        raise InquiryBlockedError(f"A party of inquiry {thread.inquiry.id} blocks the other")
    if not await access.check_listing(session, thread.listing, access.build_published_condition()):
        raise ListingUnavailableError(f"Listing {thread.listing.id} is hidden, or its vendor is not approved")


async def list_member_ids(session: AsyncSession, thread: Thread) -> Sequence[UUID]:
    """Return the users on the thread's side."""
    if thread.is_owner and thread.listing.vendor_id:
        return await list_staff_user_ids(session, thread.listing.vendor_id)
    return [thread.party_id]


async def publish_listing_change(session: AsyncSession, listing: Listing) -> None:
    """Refresh the screens of the customers who wrote about the listing."""
    customer_ids = await session.exec(select(Inquiry.customer_id).where(Inquiry.listing_id == listing.id))
    await publish_event(session, customer_ids, Topic.LISTINGS, record_id=listing.id)


async def publish_change(session: AsyncSession, thread: Thread) -> None:
    user_ids = [*await list_member_ids(session, thread), *await list_member_ids(session, thread.switch_side())]
    await publish_event(session, user_ids, Topic.LISTINGS, record_id=thread.inquiry.id)


async def notify_side(session: AsyncSession, thread: Thread, message: NotificationMessage, now: datetime) -> None:
    await notify_users(
        session,
        await list_member_ids(session, thread),
        message.format(title=thread.listing.title),
        now,
        target_id=thread.inquiry.id,
        vendor_id=thread.listing.vendor_id if thread.is_owner else None,
    )


async def append_message(
    session: AsyncSession, thread: Thread, now: datetime, *, text: str = "", request: ListingRequest | None = None
) -> None:
    """Append text, or the current status of `request`. Text notifies only a recipient who had read everything."""
    inquiry, recipient = thread.inquiry, thread.switch_side()
    if request:
        await notify_side(session, recipient, messages.REQUEST_MESSAGES[request.status], now)
    elif recipient.unread_count == 0:
        await notify_side(session, recipient, messages.MESSAGE_RECEIVED, now)
    recipient.set_unread_count(recipient.unread_count + 1)
    inquiry.message_count += 1
    inquiry.updated_at = now
    session.add(
        InquiryMessage(
            inquiry_id=inquiry.id,
            number=inquiry.message_count,
            side=thread.side,
            text=text,
            request_id=request.id if request else None,
            request_status=request.status if request else None,
            created_at=now,
        )
    )
    await publish_change(session, thread)


async def send_text(session: AsyncSession, thread: Thread, sender_id: UUID, text: str, now: datetime) -> None:
    await consume_rate_limit(session, MESSAGE_LIMIT, sender_id, now)
    await require_open_thread(session, thread)
    if thread.is_owner:
        thread.inquiry.has_owner_replied = True
    thread.set_unread_count(0)
    await append_message(session, thread, now, text=text)


def mark_read(thread: Thread, message_number: int) -> None:
    """Messages after `message_number` stay unread."""
    thread.set_unread_count(min(thread.unread_count, max(0, thread.inquiry.message_count - message_number)))
