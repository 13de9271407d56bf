from datetime import datetime, timedelta

from sabat.checkout.errors import InvalidScheduleError
from sabat.orders.deadlines import VENDOR_ANSWER_TIMEOUT
from sabat.orders.drafts import OrderDraft
from sabat.vendors.errors import VendorClosedError
from sabat.vendors.hours import is_within_hours
from sabat.vendors.service import is_vendor_open

MAX_SCHEDULE_AHEAD = timedelta(days=7)
SCHEDULE_STEP = timedelta(minutes=30)


def calculate_release_time(draft: OrderDraft, scheduled_at: datetime) -> datetime:
    """Leave time to answer, prepare and travel."""
    return scheduled_at - timedelta(minutes=draft.eta_minutes) - VENDOR_ANSWER_TIMEOUT


def is_schedulable(draft: OrderDraft, scheduled_at: datetime, now: datetime) -> bool:
    if not now + timedelta(minutes=draft.eta_minutes) <= scheduled_at <= now + MAX_SCHEDULE_AHEAD:
        return False
    if draft.vendor is None:
        return True
    # The vendor must also be open when the order reaches it, or nobody would answer.
    release_at = max(calculate_release_time(draft, scheduled_at), now)
    return all(is_within_hours(draft.vendor.open_hours, instant) for instant in (release_at, scheduled_at))


def list_schedule_times(draft: OrderDraft, now: datetime) -> list[datetime]:
    hour_start = now.replace(minute=0, second=0, microsecond=0)
    candidates = (hour_start + index * SCHEDULE_STEP for index in range(MAX_SCHEDULE_AHEAD // SCHEDULE_STEP + 2))
    return [
        candidate
        for candidate in candidates
        if calculate_release_time(draft, candidate) > now and is_schedulable(draft, candidate, now)
    ]


def choose_release_time(draft: OrderDraft, scheduled_at: datetime | None, now: datetime) -> datetime:
    if scheduled_at is None:
        if draft.vendor and not is_vendor_open(draft.vendor, now):
            raise VendorClosedError(f"Vendor {draft.vendor.id} is closed; set scheduled_at")
        return now
    if not is_schedulable(draft, scheduled_at, now):
        raise InvalidScheduleError(f"scheduled_at must be within opening hours and 7 days, got {scheduled_at}")
    return calculate_release_time(draft, scheduled_at)
