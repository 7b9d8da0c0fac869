from datetime import timedelta

from anyio import to_thread

from crewline.attachments import file_store
from crewline.attachments.jobs import DeleteFilesJob
from crewline.attachments.models import Attachment
from crewline.attachments.service import delete_attachments
from crewline.core.clock import get_current_time
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

tasks = TaskRouter()


@tasks.handle_job(DeleteFilesJob)
async def delete_files(context: ServerContext, job: DeleteFilesJob) -> None:
    await to_thread.run_sync(file_store.delete_files, context.settings, job.attachment_ids)


@tasks.run_every(timedelta(hours=1))
async def delete_unused_attachments(context: ServerContext) -> None:
    async with context.begin_transaction() as session:
        await delete_attachments(session, Attachment.expires_at < get_current_time())
