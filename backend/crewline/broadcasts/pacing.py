"""Spreads the sends of one number evenly, across all broadcasts and workers."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.broadcasts.models import SendReservation
from crewline.core.clock import get_current_time

# Meta allows a number 80 messages a second. The remainder is for replies and inbound messages.
SENDS_PER_SECOND = 72
SEND_INTERVAL = timedelta(seconds=1) / SENDS_PER_SECOND


async def reserve_send_times(
    session: AsyncSession, *, number_id: UUID, send_count: int
) -> list[datetime]:
    now = get_current_time()
    duration = SEND_INTERVAL * send_count
    result = await session.scalars(
        insert(SendReservation)
        .values(number_id=number_id, reserved_until=now + duration)
        .on_conflict_do_update(
            index_elements=[SendReservation.number_id],
            set_={
                "reserved_until": func.greatest(
                    SendReservation.reserved_until + duration, now + duration
                )
            },
        )
        .returning(SendReservation.reserved_until)
    )
    start_time = result.one() - duration
    return [start_time + SEND_INTERVAL * index for index in range(send_count)]
