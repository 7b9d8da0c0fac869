from datetime import timedelta

from sqlalchemy import select

from crewline.locations import positions
from crewline.positions.models import Position
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

tasks = TaskRouter()


@tasks.run_every(timedelta(minutes=1))
async def delete_hidden_positions(context: ServerContext) -> None:
    async with context.begin_transaction() as session:
        org_ids = (await session.scalars(select(Position.org_id).distinct())).all()
    for org_id in org_ids:
        async with context.begin_transaction() as session:
            await positions.delete_hidden_positions(session, org_id=org_id)
