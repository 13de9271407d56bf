"""Converts a weekly pattern in Cairo wall-clock time to slot start times."""

from datetime import UTC, date, datetime, time, timedelta

from sabat.bookings.models import SlotSchedule
from sabat.core.clock import CAIRO, get_cairo_date
from sabat.vendors.intervals import calculate_minute_range

BOOKABLE_DAY_COUNT = 28


def list_bookable_days(now: datetime) -> list[date]:
    today = get_cairo_date(now)
    return [today + timedelta(days=offset) for offset in range(BOOKABLE_DAY_COUNT)]


def calculate_day_slot_times(schedule: SlotSchedule, day: date) -> list[datetime]:
    """Return the UTC times of the intervals that open on `day`.

    A wall-clock time that daylight saving skips has no slot, and one that it repeats has a single slot.
    """
    midnight = datetime.combine(day, time.min, CAIRO)
    ranges = [calculate_minute_range(interval) for interval in schedule.hours if interval.weekday == day.weekday()]
    # Adding a timedelta to a datetime with a ZoneInfo is wall-clock arithmetic.
    local_times = [
        midnight + timedelta(minutes=minute)
        for start, end in ranges
        for minute in range(start, end - schedule.slot_minutes + 1, schedule.slot_minutes)
    ]
    return [
        local.astimezone(UTC) for local in local_times if local.astimezone(UTC).astimezone(CAIRO).time() == local.time()
    ]


def calculate_slot_times(schedule: SlotSchedule, now: datetime) -> list[datetime]:
    """Return the start times after `now` on the bookable days that are not blocked."""
    days = list_bookable_days(now)
    open_days = set(days) - set(schedule.blocked_days)
    # Yesterday's interval can run past midnight.
    return [
        starts_at
        for day in [days[0] - timedelta(days=1), *days]
        for starts_at in calculate_day_slot_times(schedule, day)
        if starts_at > now and get_cairo_date(starts_at) in open_days
    ]
