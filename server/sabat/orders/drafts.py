from dataclasses import dataclass, field
from decimal import Decimal
from typing import Self

from sabat.core.coordinates import Located
from sabat.core.money import ZERO
from sabat.integrations.road_router import RoadRouter
from sabat.orders.enums import OrderType
from sabat.orders.errors import DistanceTooLongError
from sabat.orders.snapshots import OrderLine, OrderStop, sum_lines
from sabat.vendors.delivery_terms import calculate_travel_minutes
from sabat.vendors.errors import VendorOutOfRangeError
from sabat.vendors.models import Vendor
from sabat.vendors.service import is_in_range

MAX_CAPTAIN_DISTANCE_KM = 60


@dataclass(frozen=True)
class OrderDraft:
    """What is ordered and where it goes. Each order type builds one, and checkout prices and places it."""

    type: OrderType
    pickup: OrderStop | None
    dropoff: OrderStop
    distance_km: Decimal
    preparation_minutes: int
    subtotal: Decimal = ZERO
    parcel_surcharge: Decimal = ZERO
    vendor: Vendor | None = None
    items: list[OrderLine] = field(default_factory=list)

    @classmethod
    def from_vendor_lines(
        cls, order_type: OrderType, vendor: Vendor, lines: list[OrderLine], dropoff: OrderStop, road_router: RoadRouter
    ) -> Self:
        if not is_in_range(vendor, dropoff):
            raise VendorOutOfRangeError(
                f"The address is outside the {vendor.radius_km} km radius of vendor {vendor.id}"
            )
        return cls(
            type=order_type,
            pickup=OrderStop.from_vendor(vendor),
            dropoff=dropoff,
            distance_km=road_router.measure_distance(vendor, dropoff).distance_km,
            preparation_minutes=vendor.preparation_minutes,
            subtotal=sum_lines(lines),
            vendor=vendor,
            items=lines,
        )

    @property
    def eta_minutes(self) -> int:
        return self.preparation_minutes + calculate_travel_minutes(self.distance_km)


def measure_captain_distance(road_router: RoadRouter, pickup: Located, dropoff: Located) -> Decimal:
    """Return the road distance of a parcel or an errand, which no vendor's radius limits."""
    distance_km = road_router.measure_distance(pickup, dropoff).distance_km
    if distance_km > MAX_CAPTAIN_DISTANCE_KM:
        raise DistanceTooLongError(
            f"distance_km must be at most {MAX_CAPTAIN_DISTANCE_KM}, got {distance_km}", limit=MAX_CAPTAIN_DISTANCE_KM
        )
    return distance_km
