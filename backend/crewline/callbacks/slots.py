"""The 15-minute slots that the assistant can offer and book."""

from bisect import bisect_right
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.callbacks.models import IS_BOOKED, Callback
from crewline.core.clock import get_current_time
from crewline.hours.schedule import Interval, Schedule, list_open_intervals

SLOT_DURATION = timedelta(minutes=15)
BOOKING_HORIZON = timedelta(days=28)
EPOCH = datetime.fromtimestamp(0, UTC)


def generate_free_slots(
    open_intervals: Iterable[Interval], booked_times: Sequence[datetime]
) -> Iterator[datetime]:
    """Yield each quarter hour inside open_intervals that overlaps none of sorted booked_times."""
    for start, end in open_intervals:
        slot = start + (EPOCH - start) % SLOT_DURATION
        while slot + SLOT_DURATION <= end:
            index = bisect_right(booked_times, slot - SLOT_DURATION)
            if index == len(booked_times) or booked_times[index] >= slot + SLOT_DURATION:
                yield slot
            slot += SLOT_DURATION


async def list_free_slots(
    session: AsyncSession, schedule: Schedule, *, org_id: UUID, conversation_id: UUID | None
) -> list[datetime]:
    """The callback of conversation_id occupies no slot, because a new booking replaces it."""
    now = get_current_time()
    booked_times = await session.scalars(
        select(Callback.due_at)
        .where(Callback.org_id == org_id, IS_BOOKED, Callback.due_at > now - SLOT_DURATION)
        .where(Callback.conversation_id != conversation_id)
        .order_by(Callback.due_at)
    )
    open_intervals = list_open_intervals(schedule, now, now + BOOKING_HORIZON)
    return list(generate_free_slots(open_intervals, booked_times.all()))
