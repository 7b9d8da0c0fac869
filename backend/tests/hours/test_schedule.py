from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crewline.hours.schedule import (
    DateRange,
    Schedule,
    WeeklyInterval,
    is_open_at,
    list_open_intervals,
)

AMSTERDAM = ZoneInfo("Europe/Amsterdam")
MONDAY, SATURDAY, SUNDAY = 0, 5, 6
# Santiago changes its offset at midnight, and Lord Howe by 30 minutes.
OFFSET_CHANGES = [
    (AMSTERDAM, datetime(2027, 3, 28, 1, tzinfo=UTC)),
    (AMSTERDAM, datetime(2027, 10, 31, 1, tzinfo=UTC)),
    (ZoneInfo("America/Santiago"), datetime(2025, 4, 6, 3, tzinfo=UTC)),
    (ZoneInfo("America/Santiago"), datetime(2025, 9, 7, 4, tzinfo=UTC)),
    (ZoneInfo("Australia/Lord_Howe"), datetime(2025, 4, 5, 15, tzinfo=UTC)),
]
PERIOD = timedelta(days=4)

clock_times = st.builds(time, st.integers(0, 23), st.sampled_from([0, 15, 30, 59]))
weekly_intervals = st.lists(st.builds(WeeklyInterval, st.integers(0, 6), clock_times, clock_times))
minute_offsets = st.integers(-120, 120) | st.integers(-5000, 5000)


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=AMSTERDAM)


def is_open_by_local_clock(schedule, instant):
    local_time = instant.astimezone(schedule.timezone)
    if any(first <= local_time.date() <= last for first, last in schedule.closures):
        return False
    today, clock_time = local_time.weekday(), local_time.time()
    return not schedule.has_hours or any(
        (weekday == today and opens <= clock_time and (clock_time < closes or closes <= opens))
        or (weekday == (today - 1) % 7 and clock_time < closes <= opens)
        for weekday, opens, closes in schedule.weekly_intervals
    )


@st.composite
def draw_schedule_near_offset_change(draw):
    zone, change_time = draw(st.sampled_from(OFFSET_CHANGES))
    day_offsets = draw(st.lists(st.integers(-3, 3), max_size=2))
    dates = [change_time.date() + timedelta(days=offset) for offset in day_offsets]
    closures = [DateRange(closed_date, closed_date) for closed_date in dates]
    return Schedule(zone, draw(weekly_intervals), closures), change_time


@given(draw_schedule_near_offset_change(), st.lists(minute_offsets, min_size=20))
def test_open_intervals_agree_with_the_local_clock(case, offsets):
    schedule, change_time = case

    intervals = list_open_intervals(schedule, change_time - PERIOD, change_time + PERIOD)

    for instant in (change_time + timedelta(minutes=offset) for offset in offsets):
        expected = is_open_by_local_clock(schedule, instant)
        assert any(start <= instant < end for start, end in intervals) == expected
        assert is_open_at(schedule, instant) == expected


@given(draw_schedule_near_offset_change())
def test_open_intervals_are_ordered_and_separated(case):
    schedule, change_time = case

    intervals = list_open_intervals(schedule, change_time - PERIOD, change_time + PERIOD)

    boundaries = [instant for interval in intervals for instant in interval]
    assert all(earlier < later for earlier, later in pairwise(boundaries))


@pytest.mark.parametrize(
    ("clock_time", "expected"),
    [("07:59:59", False), ("08:00", True), ("16:59:59", True), ("17:00", False)],
)
def test_interval_includes_its_start_and_excludes_its_end(clock_time, expected):
    schedule = Schedule(AMSTERDAM, [WeeklyInterval(MONDAY, time(8), time(17))])

    assert is_open_at(schedule, parse_local_time(f"2027-01-11 {clock_time}")) == expected


def test_sunday_interval_continues_past_midnight():
    schedule = Schedule(AMSTERDAM, [WeeklyInterval(SUNDAY, time(22), time(2))])

    assert is_open_at(schedule, parse_local_time("2027-01-11 01:59"))


def test_night_of_the_spring_change_is_one_hour_shorter():
    schedule = Schedule(AMSTERDAM, [WeeklyInterval(SATURDAY, time(22), time(6))])

    [(start, end)] = list_open_intervals(
        schedule, parse_local_time("2027-03-27"), parse_local_time("2027-03-29")
    )

    assert end - start == timedelta(hours=7)


def test_schedule_without_hours_is_open():
    assert is_open_at(Schedule(AMSTERDAM, []), parse_local_time("2027-01-10 03:00"))


def test_closure_applies_without_hours():
    schedule = Schedule(AMSTERDAM, [], [DateRange(date(2027, 12, 25), date(2027, 12, 26))])

    assert not is_open_at(schedule, parse_local_time("2027-12-26 23:59"))
