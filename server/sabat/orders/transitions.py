"""The order state machine."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID

from sabat.orders.enums import ActorRole, OrderStatus, OrderType, TransitionReason
from sabat.orders.errors import InvalidTransitionError, OrderCancelledError
from sabat.orders.models import Order, Transition

FULL_PATH = (
    OrderStatus.PLACED,
    OrderStatus.ACCEPTED,
    OrderStatus.PREPARING,
    OrderStatus.READY,
    OrderStatus.PICKED_UP,
    OrderStatus.DELIVERED,
)
PARCEL_PATH = (OrderStatus.PLACED, OrderStatus.ACCEPTED, OrderStatus.PICKED_UP, OrderStatus.DELIVERED)

REPORT_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class Actor:
    role: ActorRole
    id: UUID | None = None


SYSTEM = Actor(ActorRole.SYSTEM)


def get_status_path(order: Order) -> tuple[OrderStatus, ...]:
    return PARCEL_PATH if order.type is OrderType.PARCEL else FULL_PATH


def has_reached(order: Order, status: OrderStatus) -> bool:
    path = get_status_path(order)
    return order.status in path and status in path and path.index(order.status) >= path.index(status)


def has_captain_taken_goods(order: Order) -> bool:
    """Pickup, or an errand's purchase, ends cancellation and the captain's right to release the job."""
    return has_reached(order, OrderStatus.READY if order.type is OrderType.ERRAND else OrderStatus.PICKED_UP)


def is_cancellable(order: Order) -> bool:
    return order.closed_at is None and not has_captain_taken_goods(order)


def is_reportable(order: Order, now: datetime) -> bool:
    return has_captain_taken_goods(order) and (order.closed_at is None or now <= order.closed_at + REPORT_PERIOD)


def require_not_cancelled(order: Order) -> None:
    if order.status is OrderStatus.CANCELLED:
        raise OrderCancelledError(f"Order {order.id} is cancelled")


def advance_order(order: Order, status: OrderStatus, actor: Actor, now: datetime) -> None:
    """Move the order to `status`, which must be the next one on its path."""
    require_not_cancelled(order)
    if (order.status, status) not in pairwise(get_status_path(order)):
        raise InvalidTransitionError(f"A {order.type} order cannot move from {order.status} to {status}")
    record_transition(order, status, actor, now)


def record_transition(
    order: Order,
    status: OrderStatus,
    actor: Actor,
    now: datetime,
    reason: TransitionReason | None = None,
    note: str = "",
) -> None:
    """Set any status. Cancellation, unassignment and admin decisions leave the path through this function."""
    transition = Transition(
        status=status, actor_role=actor.role, actor_id=actor.id, reason=reason, note=note, created_at=now
    )
    order.status = status
    order.transitions = [*order.transitions, transition]
    if status in (OrderStatus.DELIVERED, OrderStatus.CANCELLED):
        order.closed_at = now
        order.is_job_active = False
        order.dispatch_at = None
