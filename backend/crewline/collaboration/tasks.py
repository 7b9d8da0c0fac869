from sqlalchemy import select

from crewline.collaboration.labels import remove_label
from crewline.conversations.models import Conversation
from crewline.conversations.service import LOCK_CONVERSATIONS_QUERY
from crewline.core.jobs import enqueue_job
from crewline.labels.jobs import RemoveDeletedLabelJob
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

LABEL_REMOVAL_BATCH_SIZE = 100

tasks = TaskRouter()


@tasks.handle_job(RemoveDeletedLabelJob)
async def remove_deleted_label(context: ServerContext, job: RemoveDeletedLabelJob) -> None:
    batch_ids = (
        select(Conversation.id)
        .where(Conversation.org_id == job.org_id, Conversation.label_ids.contains([job.label_id]))
        .limit(LABEL_REMOVAL_BATCH_SIZE)
    )
    query = LOCK_CONVERSATIONS_QUERY.where(Conversation.id.in_(batch_ids))
    async with context.begin_transaction() as session:
        conversations = (await session.scalars(query.order_by(Conversation.contact_id))).all()
        for conversation in conversations:
            remove_label(session, conversation, label_id=job.label_id)
        if conversations:
            enqueue_job(session, job)
