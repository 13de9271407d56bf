from fastapi import APIRouter
from sqlmodel import col, select

from sabat.captains.dependencies import CurrentCaptain
from sabat.core.events import Topic
from sabat.core.pagination import Page, PageQuery, fetch_newest_first
from sabat.earnings.schemas import Earnings, JobEarning
from sabat.earnings.service import summarize_earnings
from sabat.ledger.models import AccountKind
from sabat.ledger.service import AccountKey
from sabat.orders.models import Order
from sabat.runtime import Now, Session
from sabat.vendors.dependencies import StaffVendor
from sabat.wallet.schemas import StatementEntry
from sabat.wallet.service import list_statement_entries

router = APIRouter(tags=[Topic.EARNINGS])


@router.get("/captain/earnings")
async def get_captain_earnings(captain: CurrentCaptain, session: Session, now: Now) -> Earnings:
    return await summarize_earnings(session, AccountKey(AccountKind.CAPTAIN, captain.id), now)


@router.get("/captain/earnings/jobs")
async def list_job_earnings(params: PageQuery, captain: CurrentCaptain, session: Session) -> Page[JobEarning]:
    statement = select(Order).where(Order.captain_id == captain.id, col(Order.captain_earning).is_not(None))
    orders, next_cursor = await fetch_newest_first(session, Order, statement, params)
    return Page(items=[JobEarning.model_validate(order) for order in orders], next_cursor=next_cursor)


@router.get("/staff/vendors/{vendor_id}/earnings")
async def get_vendor_earnings(vendor: StaffVendor, session: Session, now: Now) -> Earnings:
    return await summarize_earnings(session, AccountKey(AccountKind.VENDOR, vendor.id), now)


@router.get("/staff/vendors/{vendor_id}/earnings/statement")
async def list_vendor_statement(params: PageQuery, vendor: StaffVendor, session: Session) -> Page[StatementEntry]:
    return await list_statement_entries(session, AccountKey(AccountKind.VENDOR, vendor.id), params)
