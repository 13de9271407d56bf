"""The delivery fee and travel time for a road distance."""

import math
from decimal import Decimal

from sabat.core.money import round_money

BASE_DELIVERY_FEE = Decimal(15)
INCLUDED_DISTANCE_KM = Decimal(2)
FEE_PER_EXTRA_KM = Decimal(5)
TRAVEL_SPEED_KM_PER_HOUR = 20


def calculate_delivery_fee(distance_km: Decimal) -> Decimal:
    return round_money(BASE_DELIVERY_FEE + FEE_PER_EXTRA_KM * max(distance_km - INCLUDED_DISTANCE_KM, Decimal(0)))


def calculate_travel_minutes(distance_km: Decimal | float) -> int:
    return math.ceil(distance_km * 60 / TRAVEL_SPEED_KM_PER_HOUR)
