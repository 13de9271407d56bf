"""Routes for both sides of an inquiry."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, status
from sqlmodel import col

from sabat.accounts.dependencies import CurrentUser
from sabat.core.idempotency import IdempotencyKey, claim_idempotency_key
from sabat.core.pagination import Page, PageQuery
from sabat.listings import access, inbox, requests, threads
from sabat.listings.models import Listing
from sabat.listings.schemas import (
    InquiryDetail,
    InquiryMessageInput,
    InquiryMessageOut,
    InquiryReadInput,
    InquirySummary,
    ListingRequestDecision,
)
from sabat.moderation.service import add_block, remove_block
from sabat.runtime import Now, Session
from sabat.vendors.dependencies import StaffVendor

router = APIRouter()


async def provide_thread(inquiry_id: UUID, request: Request, user: CurrentUser, session: Session) -> threads.Thread:
    return await threads.get_thread(session, inquiry_id, user.id, for_update=request.method != "GET")


OwnThread = Annotated[threads.Thread, Depends(provide_thread)]


@router.get("/inquiries")
async def list_inquiries(params: PageQuery, user: CurrentUser, session: Session) -> Page[InquirySummary]:
    return await inbox.list_inquiries(session, inbox.build_personal_condition(user.id), user.id, params)


@router.get("/staff/vendors/{vendor_id}/inquiries")
async def list_vendor_inquiries(params: PageQuery, vendor: StaffVendor, session: Session) -> Page[InquirySummary]:
    return await inbox.list_inquiries(session, col(Listing.vendor_id) == vendor.id, vendor.id, params)


@router.get("/inquiries/{inquiry_id}")
async def get_inquiry(thread: OwnThread, session: Session, now: Now) -> InquiryDetail:
    return await inbox.describe_inquiry(session, thread, now)


@router.get("/inquiries/{inquiry_id}/messages")
async def list_inquiry_messages(params: PageQuery, thread: OwnThread, session: Session) -> Page[InquiryMessageOut]:
    return await inbox.list_messages(session, thread.inquiry.id, params)


@router.post("/inquiries/{inquiry_id}/messages", status_code=status.HTTP_204_NO_CONTENT)
async def send_inquiry_message(
    body: InquiryMessageInput,
    idempotency_key: IdempotencyKey,
    thread: OwnThread,
    user: CurrentUser,
    session: Session,
    now: Now,
) -> None:
    claim = await claim_idempotency_key(session, user.id, idempotency_key, (thread.inquiry.id, body), now)
    if not claim.is_replay:
        await threads.send_text(session, thread, user.id, body.text, now)


@router.post("/inquiries/{inquiry_id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_inquiry_read(body: InquiryReadInput, thread: OwnThread) -> None:
    threads.mark_read(thread, body.message_number)


@router.put("/inquiries/{inquiry_id}/requests/{request_id}/status", status_code=status.HTTP_204_NO_CONTENT)
async def decide_listing_request(
    request_id: UUID, body: ListingRequestDecision, thread: OwnThread, session: Session, now: Now
) -> None:
    await requests.decide_request(session, thread, request_id, body.status, now)


@router.put("/inquiries/{inquiry_id}/block", status_code=status.HTTP_204_NO_CONTENT)
async def block_inquiry_counterpart(thread: OwnThread, session: Session, now: Now) -> None:
    counterpart = await threads.get_counterpart(session, thread)
    await add_block(session, thread.party_id, access.build_party(counterpart), now)
    await threads.publish_change(session, thread)


@router.delete("/inquiries/{inquiry_id}/block", status_code=status.HTTP_204_NO_CONTENT)
async def unblock_inquiry_counterpart(thread: OwnThread, session: Session) -> None:
    await remove_block(session, thread.party_id, thread.counterpart_id)
    await threads.publish_change(session, thread)
