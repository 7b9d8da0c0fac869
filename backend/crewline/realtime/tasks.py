from datetime import timedelta

from sqlalchemy import delete, func, select, update

from crewline.core.clock import get_current_time
from crewline.core.events import EventCounter, EventRecord
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

EVENT_RETENTION = timedelta(days=7)

tasks = TaskRouter()


@tasks.run_every(timedelta(hours=1))
async def prune_events(context: ServerContext) -> None:
    async with context.begin_transaction() as session:
        rows = await session.execute(
            select(EventRecord.org_id, func.max(EventRecord.id))
            .where(EventRecord.created_at < get_current_time() - EVENT_RETENTION)
            .group_by(EventRecord.org_id)
        )
    for org_id, last_expired_id in rows:
        async with context.begin_transaction() as session:
            await session.execute(
                delete(EventRecord)
                .filter_by(org_id=org_id)
                .where(EventRecord.id <= last_expired_id)
            )
            await session.execute(
                update(EventCounter)
                .filter_by(org_id=org_id)
                .values(last_pruned_event_id=last_expired_id)
            )
