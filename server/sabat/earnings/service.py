from datetime import datetime, timedelta

from sqlmodel import Date, cast, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sabat.core.clock import CAIRO, combine_cairo_time, get_cairo_date
from sabat.core.money import ZERO
from sabat.earnings.schemas import DailyEarnings, Earnings, EarningsTotal
from sabat.ledger.models import AccountKind
from sabat.ledger.service import AccountKey, get_balance
from sabat.orders.models import Order

DAY_COUNT = 7
# The columns that hold each kind of account's owner and earning.
ORDER_COLUMNS = {
    AccountKind.CAPTAIN: (col(Order.captain_id), col(Order.captain_earning)),
    AccountKind.VENDOR: (col(Order.vendor_id), col(Order.vendor_earning)),
}


async def summarize_earnings(session: AsyncSession, account: AccountKey, now: datetime) -> Earnings:
    owner_column, earning_column = ORDER_COLUMNS[account.kind]
    dates = [get_cairo_date(now) - timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]
    delivery_date = cast(func.timezone(CAIRO.key, Order.closed_at), Date).label("delivery_date")
    rows = await session.exec(
        select(delivery_date, func.count(), func.sum(earning_column))
        .where(owner_column == account.owner_id, earning_column.is_not(None))
        .where(col(Order.closed_at) >= combine_cairo_time(dates[0]))
        .group_by(delivery_date)
    )
    totals = {day: DailyEarnings(day=day, order_count=count, amount=amount or ZERO) for day, count, amount in rows}
    days = [totals.get(day, DailyEarnings(day=day, order_count=0, amount=ZERO)) for day in dates]
    week = EarningsTotal(
        order_count=sum(day.order_count for day in days), amount=sum((day.amount for day in days), ZERO)
    )
    return Earnings(today=days[-1], week=week, days=days, balance=await get_balance(session, account))
