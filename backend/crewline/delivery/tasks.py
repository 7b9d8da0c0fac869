from datetime import timedelta

from sqlalchemy import select

from crewline.conversations.service import lock_conversation
from crewline.core.clock import get_current_time
from crewline.delivery.claims import claim_next_message
from crewline.delivery.media_upload import upload_message_media
from crewline.delivery.read_receipts import send_read_receipt
from crewline.delivery.sender import send_claimed_messages
from crewline.delivery.transitions import fail_message
from crewline.messages.jobs import DeliverNextMessageJob, SendReadReceiptJob, UploadMediaJob
from crewline.messages.models import IS_QUEUED, DeliveryErrorCode, Message
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

CONFIRMATION_TIMEOUT = timedelta(minutes=2)

tasks = TaskRouter()
tasks.handle_job(UploadMediaJob)(upload_message_media)
tasks.handle_job(SendReadReceiptJob)(send_read_receipt)


@tasks.handle_job(DeliverNextMessageJob)
async def deliver_next_message(context: ServerContext, job: DeliverNextMessageJob) -> None:
    async with context.begin_transaction() as session:
        conversation = await lock_conversation(
            session, org_id=job.org_id, conversation_id=job.conversation_id
        )
        claim = await claim_next_message(session, conversation)
    if claim is not None:
        await send_claimed_messages(context, [claim])


@tasks.run_every(timedelta(seconds=5))
async def fail_unconfirmed_messages(context: ServerContext) -> None:
    """Fail sends that have had neither a response nor a status within CONFIRMATION_TIMEOUT."""
    is_overdue = (IS_QUEUED, Message.send_started_at <= get_current_time() - CONFIRMATION_TIMEOUT)
    async with context.begin_transaction() as session:
        rows = await session.execute(
            select(Message.org_id, Message.conversation_id).where(*is_overdue)
        )
    for org_id, conversation_id in rows:
        async with context.begin_transaction() as session:
            conversation = await lock_conversation(
                session, org_id=org_id, conversation_id=conversation_id
            )
            query = select(Message).filter_by(conversation_id=conversation_id).where(*is_overdue)
            for message in await session.scalars(query):
                error_code = DeliveryErrorCode.DELIVERY_UNCONFIRMED
                await fail_message(session, conversation, message, error_code)
