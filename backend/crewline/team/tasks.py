from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter
from crewline.team import offboarding
from crewline.team.offboarding import UnassignClosedConversationsJob

tasks = TaskRouter()


@tasks.handle_job(UnassignClosedConversationsJob)
async def unassign_closed_conversations(
    context: ServerContext, job: UnassignClosedConversationsJob
) -> None:
    async with context.begin_transaction() as session:
        await offboarding.unassign_closed_conversations(session, job)
