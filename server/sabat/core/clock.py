from datetime import UTC, date, datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

CAIRO = ZoneInfo("Africa/Cairo")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_cairo_date(instant: datetime) -> date:
    return instant.astimezone(CAIRO).date()


def combine_cairo_time(day: date, local_time: time = time.min) -> datetime:
    """Return the UTC instant of a Cairo wall-clock time. A time skipped by daylight saving moves one hour forward."""
    return datetime.combine(day, local_time, CAIRO).astimezone(UTC)
