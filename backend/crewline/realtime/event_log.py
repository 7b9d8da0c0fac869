"""Reads the event log as ready-to-send frames."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from crewline.core.events import EventRecord

BATCH_SIZE = 200

EVENTS_QUERY = (
    select(EventRecord.id, EventRecord.type, EventRecord.data_json, EventRecord.recipient_ids)
    .where(EventRecord.org_id == bindparam("org_id"), EventRecord.id > bindparam("after_id"))
    .order_by(EventRecord.id)
    .limit(BATCH_SIZE)
)


@dataclass(frozen=True, slots=True)
class EventFrame:
    id: int
    json_text: str
    recipient_ids: list[UUID] | None

    def is_visible_to(self, user_id: UUID) -> bool:
        return self.recipient_ids is None or user_id in self.recipient_ids


async def read_event_frames(
    connection: AsyncConnection, *, org_id: UUID, after_id: int
) -> list[EventFrame]:
    """Return up to BATCH_SIZE events with an id above after_id, in order."""
    rows = await connection.execute(EVENTS_QUERY, {"org_id": org_id, "after_id": after_id})
    return [
        EventFrame(
            event_id, f'{{"id":{event_id},"type":"{event_type}","data":{data_json}}}', recipient_ids
        )
        for event_id, event_type, data_json, recipient_ids in rows
    ]
