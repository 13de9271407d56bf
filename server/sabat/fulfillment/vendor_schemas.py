from datetime import datetime
from uuid import UUID

from sabat.captains.models import Vehicle
from sabat.core.money import Money
from sabat.core.types import Schema
from sabat.orders.enums import OrderStatus, OrderType, PaymentMethod, TransitionReason
from sabat.orders.snapshots import OrderLine


class VendorOrderCaptain(Schema):
    name: str
    phone: str | None
    vehicle: Vehicle
    plate: str
    # Minutes to the vendor. None without a recent position, and after pickup.
    arrival_minutes: int | None


class VendorOrderOut(Schema):
    """An order as its vendor sees it: the customer's district, without the address or the contact."""

    id: UUID
    number: int
    type: OrderType
    status: OrderStatus
    items: list[OrderLine]
    note: str
    prescription_image_ids: list[UUID]
    subtotal: Money
    vendor_earning: Money | None
    payment_method: PaymentMethod
    district_ar: str
    district_en: str
    distance_km: float
    preparation_minutes: int
    released_at: datetime
    answer_deadline_at: datetime
    scheduled_at: datetime | None
    promised_ready_at: datetime | None
    # When the search for a captain starts or started.
    dispatch_at: datetime | None
    # Set while the job is active.
    captain: VendorOrderCaptain | None
    cancellation_reason: TransitionReason | None
    cancellation_note: str
