"""The only calculation of an order's totals."""

from decimal import Decimal

from sabat.core.money import Money, round_money
from sabat.core.types import Schema
from sabat.orders.enums import OrderType
from sabat.orders.models import Order

SERVICE_FEE_RATE = Decimal("0.02")
MIN_SERVICE_FEE = Decimal(3)
POINT_VALUE = Decimal("0.05")
MAX_DISCOUNT_RATE = Decimal("0.2")
EGP_PER_EARNED_POINT = 10


class Totals(Schema):
    subtotal: Money
    delivery_fee: Money
    parcel_surcharge: Money
    service_fee: Money
    discount: Money
    points_used: int
    total: Money


def calculate_points_cap(subtotal: Decimal) -> int:
    return int(subtotal * MAX_DISCOUNT_RATE / POINT_VALUE)


def calculate_earned_points(total: Decimal) -> int:
    return int(total / EGP_PER_EARNED_POINT)


def calculate_totals(subtotal: Decimal, delivery_fee: Decimal, parcel_surcharge: Decimal, points: int) -> Totals:
    """Redeem as many of `points` as the cap allows."""
    service_fee = round_money(max(subtotal * SERVICE_FEE_RATE, MIN_SERVICE_FEE))
    points_used = min(points, calculate_points_cap(subtotal))
    discount = points_used * POINT_VALUE
    return Totals(
        subtotal=subtotal,
        delivery_fee=delivery_fee,
        parcel_surcharge=parcel_surcharge,
        service_fee=service_fee,
        discount=discount,
        points_used=points_used,
        total=subtotal + delivery_fee + parcel_surcharge + service_fee - discount,
    )


def calculate_captain_earning(order: Order) -> Decimal:
    return order.delivery_fee + order.parcel_surcharge


def calculate_captain_reimbursement(order: Order) -> Decimal:
    """The captain pays an errand's store with their own cash."""
    return order.subtotal if order.type is OrderType.ERRAND else Decimal(0)


def calculate_vendor_earning(order: Order) -> Decimal:
    return order.subtotal - round_money(order.subtotal * order.commission_rate)
