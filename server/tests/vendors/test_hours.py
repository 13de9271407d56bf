from datetime import UTC, date, datetime, time

import pytest

from sabat.core.clock import CAIRO, combine_cairo_time
from sabat.vendors.hours import OpeningInterval, find_next_open_time, is_within_hours

THURSDAY_NIGHT = [OpeningInterval(weekday=3, opens="18:00", closes="02:00")]


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("2027-01-14 18:00", True), ("2027-01-15 01:30", True), ("2027-01-15 02:00", False), ("2027-01-14 01:30", False)],
)
def test_interval_continues_past_midnight(local_time, expected):
    assert is_within_hours(THURSDAY_NIGHT, datetime.fromisoformat(local_time).replace(tzinfo=CAIRO)) is expected


def test_next_open_time_can_be_almost_a_week_away():
    next_open_time = find_next_open_time(THURSDAY_NIGHT, datetime(2027, 1, 15, 3, tzinfo=CAIRO))

    assert next_open_time == datetime(2027, 1, 21, 18, tzinfo=CAIRO)


@pytest.mark.parametrize(("month", "expected_utc_hour"), [(1, 10), (7, 9)])
def test_cairo_noon_follows_daylight_saving(month, expected_utc_hour):
    assert combine_cairo_time(date(2027, month, 15), time(12)) == datetime(
        2027, month, 15, expected_utc_hour, tzinfo=UTC
    )
