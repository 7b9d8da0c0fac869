"""The on-call rota. A shift includes its start and excludes its end."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.clock import get_current_time
from crewline.core.events import record_event
from crewline.hours.models import OnCallShift
from crewline.hours.schedule import Interval, merge_intervals
from crewline.hours.schemas import ShiftRequest, ShiftsUpdatedEvent
from crewline.users.service import get_active_user


async def list_shifts(session: AsyncSession, *, org_id: UUID) -> Sequence[OnCallShift]:
    """Return the current and the future shifts."""
    result = await session.scalars(
        select(OnCallShift)
        .filter_by(org_id=org_id)
        .where(OnCallShift.end > get_current_time())
        .order_by(OnCallShift.start, OnCallShift.id)
    )
    return result.all()


async def list_on_call_user_ids(session: AsyncSession, *, org_id: UUID) -> set[UUID]:
    now = get_current_time()
    query = select(OnCallShift.user_id).filter_by(org_id=org_id)
    return set(await session.scalars(query.where(OnCallShift.start <= now, OnCallShift.end > now)))


async def list_on_call_intervals(
    session: AsyncSession, *, user_id: UUID, start: datetime, end: datetime
) -> list[Interval]:
    """Return the parts of [start, end) in which user_id is on call."""
    rows = await session.execute(
        select(OnCallShift.start, OnCallShift.end)
        .filter_by(user_id=user_id)
        .where(OnCallShift.start < end, OnCallShift.end > start)
    )
    return merge_intervals(Interval(max(row.start, start), min(row.end, end)) for row in rows)


async def save_shift(session: AsyncSession, shift: OnCallShift, request: ShiftRequest) -> None:
    await get_active_user(session, org_id=shift.org_id, user_id=request.user_id)
    shift.user_id, shift.start, shift.end = request.user_id, request.start, request.end
    session.add(shift)
    await session.flush()
    record_event(session, ShiftsUpdatedEvent(), org_id=shift.org_id)


async def delete_shifts(
    session: AsyncSession, condition: ColumnElement[bool], *, org_id: UUID
) -> None:
    await session.execute(delete(OnCallShift).filter_by(org_id=org_id).where(condition))
    record_event(session, ShiftsUpdatedEvent(), org_id=org_id)
