"""Converts weekly local clock times to intervals of instants. No function here does I/O."""

from bisect import bisect_left
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import NamedTuple
from zoneinfo import ZoneInfo

DAY = timedelta(days=1)
MINUTE = timedelta(minutes=1)


class Interval(NamedTuple):
    """Includes start and excludes end."""

    start: datetime
    end: datetime


class WeeklyInterval(NamedTuple):
    """weekday 0 is Monday. If closes is not after opens, it is a time on the next day."""

    weekday: int
    opens: time
    closes: time


class DateRange(NamedTuple):
    first_date: date
    last_date: date


WHOLE_WEEK = [WeeklyInterval(weekday, time.min, time.min) for weekday in range(7)]


@dataclass(frozen=True)
class Schedule:
    """With no weekly_intervals, every instant outside closures is open."""

    timezone: ZoneInfo
    weekly_intervals: Sequence[WeeklyInterval]
    closures: Sequence[DateRange] = ()

    @property
    def has_hours(self) -> bool:
        return bool(self.weekly_intervals)


def is_open_at(schedule: Schedule, instant: datetime) -> bool:
    start = instant.astimezone(UTC)
    return bool(list_open_intervals(schedule, start, start + timedelta.resolution))


def list_open_intervals(schedule: Schedule, start: datetime, end: datetime) -> list[Interval]:
    """Return the open parts of [start, end) in UTC: ordered, and with a gap between any two."""
    return merge_intervals(
        Interval(max(opens, day.start).astimezone(UTC), min(closes, day.end).astimezone(UTC))
        for day in _split_into_local_days(Interval(start, end), schedule.timezone)
        if not any(first <= day.start.date() <= last for first, last in schedule.closures)
        for opens, closes in _list_intervals_near(day.start, schedule)
    )


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Sort intervals, omit the empty ones and join those that overlap or are adjacent."""
    merged: list[Interval] = []
    for interval in sorted(item for item in intervals if item.start < item.end):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def _split_into_local_days(period: Interval, zone: ZoneInfo) -> Iterator[Interval]:
    """Split period at each local midnight and at each change of the UTC offset.

    Each part starts at a time with a fixed offset, so clock arithmetic within it is exact.
    """
    start, end = period.start.astimezone(UTC), period.end.astimezone(UTC)
    while start < end:
        start = _convert_to_fixed_offset(start, zone)
        part_end = min(_find_end_of_local_day(start, zone), end)
        yield Interval(start, part_end)
        start = part_end


def _convert_to_fixed_offset(instant: datetime, zone: ZoneInfo) -> datetime:
    return instant.astimezone(timezone(instant.astimezone(zone).utcoffset() or timedelta()))


def _find_end_of_local_day(start: datetime, zone: ZoneInfo) -> datetime:
    """Return the next midnight, or the minute before it at which the UTC offset changes."""
    first_minute = start.replace(second=0, microsecond=0)
    midnight = datetime.combine(start.date() + DAY, time.min, start.tzinfo)

    def has_other_offset(minute_count: int) -> bool:
        instant = first_minute + minute_count * MINUTE
        return instant.astimezone(zone).utcoffset() != start.utcoffset()

    minute_counts = range((midnight - first_minute) // MINUTE)
    return first_minute + bisect_left(minute_counts, True, key=has_other_offset) * MINUTE


def _list_intervals_near(local_time: datetime, schedule: Schedule) -> Iterator[Interval]:
    """Yield the intervals that open on the date of local_time or on the date before it."""
    for opening_date in (local_time.date() - DAY, local_time.date()):
        for weekday, opens, closes in schedule.weekly_intervals or WHOLE_WEEK:
            if weekday == opening_date.weekday():
                closing_date = opening_date if closes > opens else opening_date + DAY
                yield Interval(
                    datetime.combine(opening_date, opens, local_time.tzinfo),
                    datetime.combine(closing_date, closes, local_time.tzinfo),
                )
