from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.models import AttachmentKind
from crewline.attachments.schemas import AttachmentResponse, AttachmentStatus
from crewline.attachments.service import retain_attachment
from crewline.conversations.models import Conversation
from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.core.jobs import enqueue_job
from crewline.messages.jobs import DownloadMediaJob
from crewline.messages.models import Message
from crewline.messages.schemas import MediaMessageRequest
from crewline.messages.service import lock_message, record_message_update


async def retain_message_attachment(
    session: AsyncSession, conversation: Conversation, attachment_id: UUID
) -> AttachmentResponse:
    attachment = await retain_attachment(
        session,
        org_id=conversation.org_id,
        attachment_id=attachment_id,
        conversation_id=conversation.id,
    )
    return AttachmentResponse.model_validate(attachment)


async def build_media_message(
    session: AsyncSession, conversation: Conversation, request: MediaMessageRequest
) -> Message:
    attachment = await retain_message_attachment(session, conversation, request.attachment_id)
    if attachment.kind == AttachmentKind.AUDIO and request.body:
        detail = "body must be empty, because WhatsApp accepts no caption on audio"
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, detail)
    return Message(**request.model_dump(exclude={"attachment_id"}), attachment=attachment)


async def retry_download(session: AsyncSession, *, org_id: UUID, message_id: UUID) -> Message:
    conversation, message = await lock_message(session, org_id=org_id, message_id=message_id)
    attachment = message.attachment
    if attachment is not None and attachment.status == AttachmentStatus.FAILED:
        message.attachment = attachment.model_copy(update={"status": AttachmentStatus.PENDING})
        record_message_update(session, conversation, message)
        enqueue_job(session, DownloadMediaJob(org_id=org_id, message_id=message_id))
    return message
