"""Weekly intervals as wall-clock minutes, for opening hours and slot patterns."""

from collections.abc import Sequence
from datetime import time
from itertools import pairwise

from sabat.vendors.hours import OpeningInterval

MAX_INTERVAL_COUNT = 28
MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


def calculate_minute_range(interval: OpeningInterval) -> tuple[int, int]:
    """Return the start and end in minutes after the midnight that begins the interval's weekday."""
    opens, closes = time.fromisoformat(interval.opens), time.fromisoformat(interval.closes)
    start, end = opens.hour * 60 + opens.minute, closes.hour * 60 + closes.minute
    return start, end if end > start else end + MINUTES_PER_DAY


def has_overlap(hours: Sequence[OpeningInterval]) -> bool:
    ranges = sorted(
        [interval.weekday * MINUTES_PER_DAY + minute for minute in calculate_minute_range(interval)]
        for interval in hours
    )
    # Sunday's last interval can run into the first one of the next week.
    next_week_ranges = [[start + MINUTES_PER_WEEK, end + MINUTES_PER_WEEK] for start, end in ranges]
    return any(end > next_start for (_, end), (next_start, _) in pairwise(ranges + next_week_ranges))
