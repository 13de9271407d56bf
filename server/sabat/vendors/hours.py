"""Weekly opening hours in Cairo time."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from datetime import time as time_of_day
from functools import lru_cache
from typing import Annotated

from pydantic import Field

from sabat.core.clock import combine_cairo_time, get_cairo_date
from sabat.core.types import Schema

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class OpeningInterval(Schema):
    """`weekday` 0 is Monday. When `closes` is not after `opens`, the interval ends on the next day."""

    weekday: int = Field(ge=0, le=6)
    opens: ClockTime
    closes: ClockTime


ALWAYS_OPEN = [OpeningInterval(weekday=weekday, opens="00:00", closes="00:00") for weekday in range(7)]


@lru_cache(maxsize=4096)
def resolve_clock_time(day: date, clock_time: str) -> datetime:
    """Cached, because a vendor list resolves the same few times for hundreds of vendors."""
    return combine_cairo_time(day, time_of_day.fromisoformat(clock_time))


def iterate_open_periods(hours: Sequence[OpeningInterval], start: datetime) -> Iterator[tuple[datetime, datetime]]:
    """Yield, in order, the UTC opening and closing time of each period of the next week that ends after `start`."""
    first_day = get_cairo_date(start)
    for day_offset in range(-1, 8):
        day = first_day + timedelta(days=day_offset)
        weekday = day.weekday()
        intervals = [interval for interval in hours if interval.weekday == weekday]
        for interval in sorted(intervals, key=lambda interval: interval.opens):
            closing_day = day if interval.closes > interval.opens else day + timedelta(days=1)
            closes_at = resolve_clock_time(closing_day, interval.closes)
            if closes_at > start:
                yield resolve_clock_time(day, interval.opens), closes_at


def find_next_open_time(hours: Sequence[OpeningInterval], start: datetime) -> datetime | None:
    """Return `start` if the vendor is open then, else its next opening time, or None if it has no hours."""
    period = next(iterate_open_periods(hours, start), None)
    return max(period[0], start) if period else None


def is_within_hours(hours: Sequence[OpeningInterval], instant: datetime) -> bool:
    return find_next_open_time(hours, instant) == instant
