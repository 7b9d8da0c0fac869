from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from crewline.callbacks.slots import generate_free_slots
from crewline.hours.schedule import Interval

minutes = st.integers(0, 600)


def build_time(minute):
    return datetime(2027, 1, 11, tzinfo=UTC) + timedelta(minutes=minute)


@given(start=minutes, end=minutes, booked_minutes=st.lists(minutes, max_size=8))
def test_free_slots_are_the_open_quarter_hours_without_overlap(start, end, booked_minutes):
    expected_slots = [
        build_time(minute)
        for minute in range(0, 600, 15)
        if start <= minute <= end - 15
        and all(abs(minute - other) >= 15 for other in booked_minutes)
    ]

    slots = generate_free_slots(
        [Interval(build_time(start), build_time(end))], sorted(map(build_time, booked_minutes))
    )

    assert list(slots) == expected_slots
