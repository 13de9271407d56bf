from datetime import date, datetime
from uuid import UUID

from sabat.core.money import Money
from sabat.core.types import Schema
from sabat.orders.enums import OrderType
from sabat.orders.snapshots import OrderVendor


class EarningsTotal(Schema):
    order_count: int
    amount: Money


class DailyEarnings(EarningsTotal):
    day: date


class Earnings(Schema):
    """`days` holds the last seven Cairo dates, oldest first. A negative `balance` is cash owed to the platform."""

    today: EarningsTotal
    week: EarningsTotal
    days: list[DailyEarnings]
    balance: Money


class JobEarning(Schema):
    id: UUID
    number: int
    type: OrderType
    vendor: OrderVendor | None
    captain_earning: Money
    cash_due: Money
    created_at: datetime
