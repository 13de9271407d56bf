from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from sabat.checkout.contents import OrderContent
from sabat.core.money import Money, MoneyInput
from sabat.core.types import Note, Schema
from sabat.orders.enums import PaymentMethod
from sabat.orders.limits import MAX_PRESCRIPTION_PAGE_COUNT
from sabat.orders.pricing import Totals
from sabat.orders.snapshots import OrderLine, OrderStop, OrderVendor


class QuoteRequest(Schema):
    content: OrderContent
    # The quote redeems fewer when the balance or the cap is lower.
    points: int = Field(default=0, ge=0, le=100_000_000)


class Quote(Totals):
    vendor: OrderVendor | None
    items: list[OrderLine]
    pickup: OrderStop | None
    dropoff: OrderStop
    distance_km: float
    eta_min: int
    points_cap: int
    discount_cap: Money
    earned_points: int
    is_vendor_closed: bool
    requires_prescription: bool


class OrderRequest(QuoteRequest):
    expected_total: MoneyInput
    payment_method: PaymentMethod
    # Pays what the wallet does not cover.
    shortfall_method: Literal[PaymentMethod.CASH, PaymentMethod.CARD] | None = None
    # The cash that the customer will hand over, so that the captain brings change.
    banknote: int | None = Field(default=None, gt=0, le=100_000)
    scheduled_at: AwareDatetime | None = None
    note: Note = ""
    prescription_image_ids: list[UUID] = Field(default=[], max_length=MAX_PRESCRIPTION_PAGE_COUNT)


class PlacedOrder(Schema):
    id: UUID
    number: int
    card_due: Money


class ScheduleTimes(Schema):
    items: list[datetime]
