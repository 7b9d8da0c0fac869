"""Loads and stores the weekly opening hours."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.clock import get_current_time
from crewline.core.database import acquire_advisory_lock
from crewline.core.events import record_event
from crewline.hours.closures import list_closures
from crewline.hours.models import OpeningHours
from crewline.hours.schedule import (
    DateRange,
    Schedule,
    WeeklyInterval,
    is_open_at,
    list_open_intervals,
)
from crewline.hours.schemas import HoursUpdatedEvent, OpeningHoursRequest, OpeningHoursResponse
from crewline.numbers.models import BusinessNumber
from crewline.organisations.models import Organisation

NEXT_CHANGE_SEARCH_PERIOD = timedelta(days=31)


async def load_number_schedule(session: AsyncSession, number: BusinessNumber) -> Schedule:
    """Return the schedule in the timezone of number, with the closures that apply to it."""
    return await _load_schedule(session, number.org_id, number.timezone, number.id)


async def load_org_schedule(session: AsyncSession, *, org_id: UUID) -> Schedule:
    """Return the schedule in the organisation's timezone, with the closures of all numbers."""
    organisation = await session.get_one(Organisation, org_id)
    return await _load_schedule(session, org_id, organisation.timezone, number_id=None)


async def is_number_open(session: AsyncSession, number: BusinessNumber) -> bool:
    return is_open_at(await load_number_schedule(session, number), get_current_time())


async def get_opening_hours(session: AsyncSession, *, org_id: UUID) -> OpeningHoursResponse:
    schedule = await load_org_schedule(session, org_id=org_id)
    now = get_current_time()
    search_end = now + NEXT_CHANGE_SEARCH_PERIOD
    intervals = list_open_intervals(schedule, now, search_end)
    changes = (instant for item in intervals for instant in item if now < instant < search_end)
    return OpeningHoursResponse(
        items=schedule.weekly_intervals,
        timezone=schedule.timezone.key,
        is_open=is_open_at(schedule, now),
        next_change_at=next(changes, None),
    )


async def replace_opening_hours(
    session: AsyncSession, request: OpeningHoursRequest, *, org_id: UUID
) -> None:
    await acquire_advisory_lock(session, f"opening-hours:{org_id}")
    await session.execute(delete(OpeningHours).filter_by(org_id=org_id))
    session.add_all(OpeningHours(org_id=org_id, **item.model_dump()) for item in request.items)
    record_event(session, HoursUpdatedEvent(), org_id=org_id)


async def _load_schedule(
    session: AsyncSession, org_id: UUID, timezone: str, number_id: UUID | None
) -> Schedule:
    rows = await session.execute(
        select(OpeningHours.weekday, OpeningHours.opens, OpeningHours.closes)
        .filter_by(org_id=org_id)
        .order_by(OpeningHours.weekday, OpeningHours.opens)
    )
    closures = [
        DateRange(closure.date, closure.last_date)
        for closure in await list_closures(session, org_id=org_id)
        if closure.number_ids is None or number_id in closure.number_ids
    ]
    return Schedule(ZoneInfo(timezone), [WeeklyInterval(*row) for row in rows], closures)
