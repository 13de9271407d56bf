"""Reads inquiries and their messages."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement
from sqlmodel import and_, case, col, func, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from sabat.accounts.models import User
from sabat.core.clock import get_cairo_date
from sabat.core.pagination import CREATION_KEY_ADAPTER, Page, PageParams, decode_cursor, split_page
from sabat.listings import access, requests, terms, threads
from sabat.listings.browsing import PHOTO_IDS, fetch_photo_ids
from sabat.listings.models import Inquiry, InquiryMessage, InquirySide, Listing, ListingRequest
from sabat.listings.schemas import (
    InquiryDetail,
    InquiryMessageOut,
    InquirySummary,
    ListingSummary,
    OpenListingRequest,
    PartyName,
)
from sabat.listings.threads import Thread
from sabat.moderation.service import find_blocker_ids
from sabat.vendors.models import Vendor

MESSAGE_KEY_ADAPTER: TypeAdapter[tuple[int]] = TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**31)]])

HAS_PENDING_REQUEST = (
    select(ListingRequest.id).where(ListingRequest.inquiry_id == Inquiry.id, terms.IS_PENDING).exists()
)
IS_LAST_MESSAGE = and_(InquiryMessage.inquiry_id == Inquiry.id, InquiryMessage.number == Inquiry.message_count)


def build_personal_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match the user's own inquiries, and those about the user's used items."""
    # Two index scans; OR across the joined tables would read every inquiry.
    as_customer = select(Inquiry.id).where(Inquiry.customer_id == user_id).correlate(None)
    as_seller = select(Inquiry.id).join(Listing).where(access.build_seller_condition(user_id)).correlate(None)
    return col(Inquiry.id).in_(as_customer.union_all(as_seller))


async def list_inquiries(
    session: AsyncSession, condition: ColumnElement[bool], party_id: UUID, params: PageParams
) -> Page[InquirySummary]:
    """Return the inbox of a user or vendor, latest activity first."""
    is_owner = col(Inquiry.customer_id) != party_id
    counterpart_id = case((is_owner, Inquiry.customer_id), else_=Listing.owner_id)
    statement: Select[*tuple[Any, ...]] = (
        Select(Inquiry, Listing, InquiryMessage, Vendor, User, PHOTO_IDS, HAS_PENDING_REQUEST)
        .select_from(Inquiry)
        .join(Listing)
        .join(InquiryMessage, IS_LAST_MESSAGE)
        .join(User, col(User.id) == counterpart_id)
        .outerjoin(Vendor, and_(Vendor.id == Listing.vendor_id, ~is_owner))
        .where(condition)
    )
    updated_at, inquiry_id = col(Inquiry.updated_at), col(Inquiry.id)
    if params.cursor:
        statement = statement.where(tuple_(updated_at, inquiry_id) < decode_cursor(params.cursor, CREATION_KEY_ADAPTER))
    result = await session.exec(statement.order_by(updated_at.desc(), inquiry_id.desc()).limit(params.limit + 1))
    rows, next_cursor = split_page(result.all(), params.limit, lambda row: (row[0].updated_at, row[0].id))

    items = []
    for inquiry, listing, message, vendor, user, photo_ids, has_pending_request in rows:
        thread = Thread(
            inquiry, listing, InquirySide.CUSTOMER if inquiry.customer_id == party_id else InquirySide.OWNER
        )
        summary = InquirySummary(
            id=inquiry.id,
            listing=ListingSummary(**listing.model_dump(), photo_ids=photo_ids),
            side=thread.side,
            counterpart=PartyName.model_validate(access.build_party(vendor or user)),
            unread_count=thread.unread_count,
            has_pending_request=has_pending_request,
            last_message=InquiryMessageOut.model_validate(message),
        )
        items.append(summary)
    return Page(items=items, next_cursor=next_cursor)


async def list_open_requests(session: AsyncSession, thread: Thread, now: datetime) -> list[OpenListingRequest]:
    """Return the pending request, and the accepted ones that have not ended."""
    today = get_cairo_date(now)
    statement = select(ListingRequest).where(
        ListingRequest.inquiry_id == thread.inquiry.id,
        or_(
            and_(terms.IS_PENDING, func.coalesce(ListingRequest.starts_on, today) >= today),
            and_(terms.IS_ACCEPTED, func.coalesce(ListingRequest.ends_on, today) >= today),
        ),
    )
    return [
        OpenListingRequest(**request.model_dump(), can_cancel=requests.can_cancel(thread, request, today))
        for request in await session.exec(statement.order_by(col(ListingRequest.starts_on)))
    ]


async def describe_inquiry(session: AsyncSession, thread: Thread, now: datetime) -> InquiryDetail:
    listing = thread.listing
    counterpart = await threads.get_counterpart(session, thread)
    blocker_ids = await find_blocker_ids(session, thread.party_id, thread.counterpart_id)
    can_send = not blocker_ids and await access.check_listing(session, listing, access.build_published_condition())
    return InquiryDetail(
        id=thread.inquiry.id,
        listing=ListingSummary(**listing.model_dump(), photo_ids=await fetch_photo_ids(session, listing.id)),
        side=thread.side,
        counterpart=PartyName.model_validate(access.build_party(counterpart)),
        counterpart_phone=counterpart.phone if thread.inquiry.has_owner_replied and can_send else None,
        unread_count=thread.unread_count,
        can_send=can_send,
        is_blocked_by_me=thread.party_id in blocker_ids,
        open_requests=await list_open_requests(session, thread, now),
    )


async def list_messages(session: AsyncSession, inquiry_id: UUID, params: PageParams) -> Page[InquiryMessageOut]:
    """Return messages, newest first."""
    statement = select(InquiryMessage).where(InquiryMessage.inquiry_id == inquiry_id)
    if params.cursor:
        statement = statement.where(InquiryMessage.number < decode_cursor(params.cursor, MESSAGE_KEY_ADAPTER)[0])
    result = await session.exec(statement.order_by(col(InquiryMessage.number).desc()).limit(params.limit + 1))
    rows, next_cursor = split_page(result.all(), params.limit, lambda message: (message.number,))
    return Page(items=[InquiryMessageOut.model_validate(row) for row in rows], next_cursor=next_cursor)
