from datetime import timedelta

import structlog

from crewline.core.errors import ConflictError, InvalidInputError
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter
from crewline.templates.accounts import enqueue_template_syncs
from crewline.templates.jobs import QueueScheduledMessageJob, SyncTemplatesJob
from crewline.templates.management import sync_account_templates
from crewline.templates.scheduling import queue_scheduled_message

logger = structlog.get_logger()
tasks = TaskRouter()


@tasks.handle_job(SyncTemplatesJob)
async def sync_templates(context: ServerContext, job: SyncTemplatesJob) -> None:
    try:
        async with context.begin_transaction() as session:
            await sync_account_templates(
                context, session, org_id=job.org_id, account_id=job.wa_business_account_id
            )
    except (ConflictError, InvalidInputError) as error:
        # Meta would refuse a retry too.
        logger.warning("template_sync_refused", org_id=str(job.org_id), code=error.code)


@tasks.run_every(timedelta(hours=6))
async def sync_all_templates(context: ServerContext) -> None:
    """Pick up the changes for which no webhook arrived."""
    async with context.begin_transaction() as session:
        await enqueue_template_syncs(session)


@tasks.handle_job(QueueScheduledMessageJob)
async def queue_due_message(context: ServerContext, job: QueueScheduledMessageJob) -> None:
    async with context.begin_transaction() as session:
        await queue_scheduled_message(
            session, org_id=job.org_id, message_id=job.scheduled_message_id
        )
