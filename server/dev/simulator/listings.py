from contextlib import suppress
from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.vendors import SIMULATED_OWNER_PHONE_PREFIX
from sabat.accounts.models import User
from sabat.core.errors import ConflictError
from sabat.core.types import Locale
from sabat.listings import inbox, requests, threads
from sabat.listings.models import Inquiry, Listing, ListingRequestStatus
from sabat.runtime import Runtime

REPLY_DELAY = timedelta(seconds=4)
REPLIES = {
    Locale.AR: "أهلًا بيك! تقدر تعاين أي يوم بعد الساعة 5، ولو محتاج تفاصيل كلمني.",
    Locale.EN: "Hello! You can see it any day after 5 pm. Call me if you need more details.",
}


async def answer_thread(session: AsyncSession, thread: threads.Thread, now: datetime) -> None:
    """Accept the pending request, and reply once to a first contact."""
    if not thread.inquiry.has_owner_replied:
        customer = await session.get_one(User, thread.inquiry.customer_id)
        await threads.send_text(session, thread, thread.listing.owner_id, REPLIES[customer.locale], now)
    for request in await inbox.list_open_requests(session, thread, now):
        await requests.decide_request(session, thread, request.id, ListingRequestStatus.ACCEPTED, now)


async def answer_inquiries(runtime: Runtime) -> None:
    now = runtime.clock.now()
    statement = (
        select(Inquiry.id, Listing.owner_id)
        .join(Listing)
        .join(User, col(User.id) == Listing.owner_id)
        .where(
            col(User.phone).startswith(SIMULATED_OWNER_PHONE_PREFIX),
            Inquiry.owner_unread_count > 0,
            Inquiry.updated_at <= now - REPLY_DELAY,
        )
    )
    async with runtime.database.read() as session:
        unanswered = (await session.exec(statement)).all()
    for inquiry_id, owner_id in unanswered:
        # A blocked or hidden thread refuses the answer, which is retried on the next step.
        with suppress(ConflictError):
            async with runtime.database.begin() as session:
                thread = await threads.get_thread(session, inquiry_id, owner_id, for_update=True)
                await answer_thread(session, thread, now)
                threads.mark_read(thread, thread.inquiry.message_count)
