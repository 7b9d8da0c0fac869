"""The per-organisation event log that sockets stream and resume from."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import BigInteger, Index, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.clock import get_current_time
from crewline.core.models import Base, CreatedAt, OrgId
from crewline.core.schemas import ResponseModel

EVENTS_CHANNEL = "events"


class Event(ResponseModel):
    """Subclasses narrow type to a literal and data to the changed resource."""

    type: str
    data: Any


class EventCounter(Base):
    """Issues event ids under a row lock, so that id order equals commit order.

    With a sequence, a lower id can commit later and a resuming reader would skip it.
    """

    __tablename__ = "event_counters"

    org_id: Mapped[OrgId] = mapped_column(primary_key=True)
    last_event_id: Mapped[int] = mapped_column(BigInteger)
    last_pruned_event_id: Mapped[int] = mapped_column(BigInteger, server_default="0")


class EventRecord(Base):
    __tablename__ = "events"
    __table_args__ = (Index(None, "created_at", postgresql_using="brin"),)

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    type: Mapped[str]
    data_json: Mapped[str]
    # NULL addresses every member of the organisation.
    recipient_ids: Mapped[list[UUID] | None]
    created_at: Mapped[CreatedAt]


INSERT_EVENTS = text(f"""
    WITH counter AS (
        INSERT INTO event_counters (org_id, last_event_id) VALUES (:org_id, :event_count)
        ON CONFLICT (org_id)
        DO UPDATE SET last_event_id = event_counters.last_event_id + :event_count
        RETURNING org_id, last_event_id - :event_count AS previous_event_id
    ), inserted AS (
        INSERT INTO events (org_id, id, type, data_json, recipient_ids, created_at)
        SELECT org_id, previous_event_id + ordinality, type, data, recipient_ids, :created_at
        FROM counter, ROWS FROM (
            json_to_recordset(CAST(CAST(:events AS text) AS json))
            AS (type text, data json, recipient_ids uuid[])
        ) WITH ORDINALITY
    )
    SELECT pg_notify('{EVENTS_CHANNEL}', CAST(org_id AS text)) FROM counter
""")


def record_event(
    session: AsyncSession,
    event: Event,
    *,
    org_id: UUID,
    recipient_ids: Iterable[UUID] | None = None,
) -> None:
    """Add event to the transaction. Only recipient_ids receive it, if they are given."""
    pending_events = session.info.setdefault("pending_events", {}).setdefault(org_id, [])
    pending_events.append(
        {
            "type": event.type,
            "data": event.data,
            "recipient_ids": None if recipient_ids is None else list(recipient_ids),
        }
    )


async def insert_pending_events(session: AsyncSession) -> None:
    """Insert the recorded events. Call this last before the commit: it locks the counter row."""
    for org_id, events in sorted(session.info.pop("pending_events", {}).items()):
        connection = await session.connection()
        await connection.execute(
            INSERT_EVENTS,
            {
                "org_id": org_id,
                "event_count": len(events),
                "events": to_json(events).decode(),
                "created_at": get_current_time(),
            },
        )
