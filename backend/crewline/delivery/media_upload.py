"""Uploads a queued message's file to Meta. Unlike a send, an upload is safe to repeat."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.file_store import get_file_path
from crewline.attachments.schemas import AttachmentResponse
from crewline.conversations.message_types import MessageStatus
from crewline.conversations.models import Conversation
from crewline.delivery.refusals import (
    resend_or_fail_message,
)
from crewline.messages.jobs import UploadMediaJob
from crewline.messages.models import Message
from crewline.messages.service import enqueue_delivery, lock_message
from crewline.numbers.models import BusinessNumber
from crewline.numbers.service import decrypt_credentials
from crewline.providers.whatsapp.errors import WhatsAppError
from crewline.providers.whatsapp.media import upload_media
from crewline.runtime.context import ServerContext


def is_upload_required(message: Message) -> bool:
    is_queued_file = message.status == MessageStatus.QUEUED and message.attachment is not None
    return is_queued_file and message.provider_media_id is None


async def upload_message_media(context: ServerContext, job: UploadMediaJob) -> None:
    async with context.begin_transaction() as session:
        conversation, message = await lock_message(
            session, org_id=job.org_id, message_id=job.message_id
        )
        number = await session.get_one(BusinessNumber, conversation.number_id)
    if message.attachment is None or not is_upload_required(message):
        return
    outcome = await request_upload(context, number, message.attachment)
    async with context.begin_transaction() as session:
        conversation, message = await lock_message(
            session, org_id=job.org_id, message_id=job.message_id
        )
        if is_upload_required(message):
            await _store_outcome(session, conversation, message, outcome)


async def request_upload(
    context: ServerContext, number: BusinessNumber, attachment: AttachmentResponse
) -> str | Exception:
    try:
        with get_file_path(context.settings, attachment.id).open("rb") as file:
            return await upload_media(
                context.providers.whatsapp,
                decrypt_credentials(context.settings, number),
                file,
                filename=attachment.filename,
                content_type=attachment.content_type,
            )
    except (WhatsAppError, OSError) as error:
        return error


async def _store_outcome(
    session: AsyncSession, conversation: Conversation, message: Message, outcome: str | Exception
) -> None:
    if isinstance(outcome, str):
        message.provider_media_id = outcome
        message.backoff_until = None
        enqueue_delivery(session, conversation)
    else:
        await resend_or_fail_message(session, conversation, message, outcome)
