from crewline.assistant.service import schedule_answer
from crewline.core.jobs import enqueue_job
from crewline.messages.jobs import DownloadMediaJob, ProcessInboundMessageJob
from crewline.messages.notification_texts import describe_message
from crewline.messages.service import lock_message
from crewline.notifications.recipients import list_responsible_user_ids
from crewline.notifications.service import notify_users
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter
from crewline.translation.jobs import TranslateMessageJob
from crewline.webhooks.media_download import download_message_media
from crewline.webhooks.opt_out import apply_opt_out_keyword

tasks = TaskRouter()
tasks.handle_job(DownloadMediaJob)(download_message_media)


@tasks.handle_job(ProcessInboundMessageJob)
async def process_inbound_message(context: ServerContext, job: ProcessInboundMessageJob) -> None:
    """Start the work that follows a customer's message. Each slow part is a job of its own."""
    async with context.begin_transaction() as session:
        conversation, message = await lock_message(
            session, org_id=job.org_id, message_id=job.message_id
        )
        await apply_opt_out_keyword(session, conversation, message)
        user_ids = await list_responsible_user_ids(session, conversation)
        notify_users(session, conversation, describe_message(message), user_ids=user_ids)
        if message.attachment is not None:
            enqueue_job(session, DownloadMediaJob(org_id=job.org_id, message_id=message.id))
        if message.body and context.providers.language_model is not None:
            enqueue_job(session, TranslateMessageJob(org_id=job.org_id, message_id=message.id))
            await schedule_answer(session, conversation, message)
