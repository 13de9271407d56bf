"""What an open order waits for, and until when. `fulfillment.deadlines` acts when the time comes."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from sabat.orders.enums import DeadlineKind, OrderStatus
from sabat.orders.models import Order
from sabat.orders.transitions import has_captain_taken_goods

PAYMENT_TIMEOUT = timedelta(minutes=10)
VENDOR_REMINDER_DELAY = timedelta(minutes=1)
VENDOR_ANSWER_TIMEOUT = timedelta(minutes=5)
PREPARATION_GRACE_PERIOD = timedelta(minutes=60)
DIRECT_CAPTAIN_SEARCH_TIMEOUT = timedelta(minutes=15)
VENDOR_CAPTAIN_SEARCH_TIMEOUT = timedelta(minutes=45)
CAPTAIN_POSITION_TIMEOUT = timedelta(minutes=10)
RECEIPT_APPROVAL_TIMEOUT = timedelta(minutes=15)
CAPTAIN_STEP_TIMEOUT = timedelta(hours=3)

type Deadline = tuple[datetime, DeadlineKind]


def update_deadline(order: Order) -> None:
    order.deadline_at, order.deadline_kind = min(iterate_deadlines(order), default=(None, None))


def get_payment_deadline(order: Order) -> datetime:
    """The first failure restarts the countdown; later ones do not."""
    return (order.first_card_failure_at or order.created_at) + PAYMENT_TIMEOUT


def iterate_deadlines(order: Order) -> Iterator[Deadline]:
    if order.closed_at:
        return
    if order.card_due:
        yield get_payment_deadline(order), DeadlineKind.PAYMENT
    elif order.released_at is None:
        yield order.release_at, DeadlineKind.RELEASE
    else:
        if order.vendor_id:
            yield from iterate_vendor_deadlines(order, order.released_at)
        yield from iterate_captain_deadlines(order)


def iterate_vendor_deadlines(order: Order, released_at: datetime) -> Iterator[Deadline]:
    if order.status is OrderStatus.PLACED:
        yield released_at + VENDOR_ANSWER_TIMEOUT, DeadlineKind.VENDOR_ANSWER
        if not order.is_vendor_reminded:
            yield released_at + VENDOR_REMINDER_DELAY, DeadlineKind.VENDOR_REMINDER
    elif order.status in (OrderStatus.ACCEPTED, OrderStatus.PREPARING) and order.promised_ready_at:
        yield order.promised_ready_at + PREPARATION_GRACE_PERIOD, DeadlineKind.PREPARATION


def iterate_captain_deadlines(order: Order) -> Iterator[Deadline]:
    """An order whose captain was freed by a dispute has no deadline: it waits for an admin."""
    last_transition_at = order.transitions[-1].created_at
    if order.dispatch_at and not order.vendor_id:
        yield order.dispatch_at + DIRECT_CAPTAIN_SEARCH_TIMEOUT, DeadlineKind.CAPTAIN_SEARCH
    elif order.dispatch_at and order.status is OrderStatus.READY:
        yield max(order.dispatch_at, last_transition_at) + VENDOR_CAPTAIN_SEARCH_TIMEOUT, DeadlineKind.CAPTAIN_SEARCH
    elif order.is_job_active and order.assigned_at:
        yield max(order.assigned_at, last_transition_at) + CAPTAIN_STEP_TIMEOUT, DeadlineKind.CAPTAIN_STEP
        if order.captain_seen_at and not has_captain_taken_goods(order):
            yield order.captain_seen_at + CAPTAIN_POSITION_TIMEOUT, DeadlineKind.CAPTAIN_POSITION
        if order.receipt_pending_since:
            yield order.receipt_pending_since + RECEIPT_APPROVAL_TIMEOUT, DeadlineKind.RECEIPT_APPROVAL
