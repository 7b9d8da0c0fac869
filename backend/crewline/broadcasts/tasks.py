from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.broadcasts.audience import insert_recipients
from crewline.broadcasts.batches import BATCH_SIZE, plan_batch, send_batch
from crewline.broadcasts.jobs import (
    BroadcastJob,
    SendBroadcastBatchJob,
    StartBroadcastJob,
    UploadBroadcastMediaJob,
)
from crewline.broadcasts.media import upload_header_media
from crewline.broadcasts.models import (
    Broadcast,
    BroadcastRecipient,
    BroadcastStatus,
    RecipientStatus,
)
from crewline.broadcasts.progress import (
    copy_message_results,
    load_template_or_stop,
    lock_broadcast,
    stop_broadcast,
    update_counts,
)
from crewline.core.clock import get_current_time
from crewline.core.jobs import enqueue_job
from crewline.messages.jobs import UpdateBroadcastResultJob
from crewline.messages.models import DeliveryErrorCode
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

# One batch can start its requests while the other waits for its last responses.
CONCURRENT_BATCH_COUNT = 2
# More unsettled sends than this means that Meta is throttling or down, so no batch starts.
MAX_UNSETTLED_COUNT = CONCURRENT_BATCH_COUNT * BATCH_SIZE
POLL_INTERVAL = timedelta(seconds=1)

tasks = TaskRouter()


@tasks.handle_job(StartBroadcastJob)
async def start_broadcast(context: ServerContext, job: StartBroadcastJob) -> None:
    async with context.begin_transaction() as session:
        broadcast = await _lock_job_broadcast(session, job)
        if broadcast.started_at is not None or not broadcast.is_active:
            return
        template = await load_template_or_stop(session, broadcast)
        if template is None:
            return
        await session.refresh(broadcast, ["conversation_ids"])
        await insert_recipients(session, broadcast, template)
        broadcast.status = BroadcastStatus.SENDING
        broadcast.started_at = get_current_time()
        await update_counts(session, broadcast)
        if broadcast.attachment is None:
            _enqueue_batches(session, job)
        else:
            enqueue_job(session, UploadBroadcastMediaJob(**job.model_dump()))


@tasks.handle_job(UploadBroadcastMediaJob)
async def upload_broadcast_media(context: ServerContext, job: UploadBroadcastMediaJob) -> None:
    outcome = await upload_header_media(context, job)
    async with context.begin_transaction() as session:
        broadcast = await _lock_job_broadcast(session, job)
        if not broadcast.is_active:
            return
        if isinstance(outcome, DeliveryErrorCode):
            await stop_broadcast(session, broadcast, error_code=outcome)
        else:
            broadcast.provider_media_ids = outcome
            _enqueue_batches(session, job)


@tasks.handle_job(SendBroadcastBatchJob)
async def send_broadcast_batch(context: ServerContext, job: SendBroadcastBatchJob) -> None:
    async with context.begin_transaction() as session:
        broadcast = await _lock_job_broadcast(session, job)
        is_unsettled = BroadcastRecipient.status == RecipientStatus.SENDING
        await copy_message_results(session, broadcast, is_unsettled)
        unsettled_count = (await update_counts(session, broadcast))[RecipientStatus.SENDING]
        is_throttled = unsettled_count > MAX_UNSETTLED_COUNT
        batch = None if is_throttled else await plan_batch(session, broadcast)
        if batch is None:
            if unsettled_count > 0:
                enqueue_job(session, job, run_at=get_current_time() + POLL_INTERVAL)
            return
    await send_batch(context, batch)
    async with context.begin_transaction() as session:
        enqueue_job(session, job)


@tasks.handle_job(UpdateBroadcastResultJob)
async def update_broadcast_result(context: ServerContext, job: UpdateBroadcastResultJob) -> None:
    async with context.begin_transaction() as session:
        broadcast = await lock_broadcast(session, org_id=job.org_id, broadcast_id=job.broadcast_id)
        is_recipient = BroadcastRecipient.conversation_id == job.conversation_id
        await copy_message_results(session, broadcast, is_recipient)
        await update_counts(session, broadcast)


async def _lock_job_broadcast(session: AsyncSession, job: BroadcastJob) -> Broadcast:
    return await lock_broadcast(session, org_id=job.org_id, broadcast_id=job.broadcast_id)


def _enqueue_batches(session: AsyncSession, job: BroadcastJob) -> None:
    for _ in range(CONCURRENT_BATCH_COUNT):
        enqueue_job(session, SendBroadcastBatchJob(**job.model_dump()))
