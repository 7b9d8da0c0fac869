from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.clock import get_current_time
from crewline.core.database import get_org_entity
from crewline.core.events import record_event
from crewline.hours.models import HolidayClosure
from crewline.hours.schemas import ClosureRequest, HoursUpdatedEvent
from crewline.numbers.models import BusinessNumber

WESTERNMOST_UTC_OFFSET = timedelta(hours=-12)


async def list_closures(session: AsyncSession, *, org_id: UUID) -> Sequence[HolidayClosure]:
    """Return the closures that have not yet ended in every timezone."""
    earliest_current_date = (get_current_time() + WESTERNMOST_UTC_OFFSET).date()
    result = await session.scalars(
        select(HolidayClosure)
        .filter_by(org_id=org_id)
        .where(HolidayClosure.last_date >= earliest_current_date)
        .order_by(HolidayClosure.date, HolidayClosure.id)
    )
    return result.all()


async def save_closure(
    session: AsyncSession, closure: HolidayClosure, request: ClosureRequest
) -> None:
    for number_id in request.number_ids or []:
        await get_org_entity(session, BusinessNumber, org_id=closure.org_id, entity_id=number_id)
    closure.name = request.name
    closure.date = request.date
    closure.last_date = request.last_date or request.date
    closure.number_ids = request.number_ids
    session.add(closure)
    await session.flush()
    record_event(session, HoursUpdatedEvent(), org_id=closure.org_id)


async def delete_closure(session: AsyncSession, closure: HolidayClosure) -> None:
    await session.delete(closure)
    record_event(session, HoursUpdatedEvent(), org_id=closure.org_id)
