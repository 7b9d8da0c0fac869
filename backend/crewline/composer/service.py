from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.composer.attachments import build_media_message
from crewline.composer.notes import create_note
from crewline.conversations.message_types import MessageStatus
from crewline.conversations.models import Conversation
from crewline.conversations.service_window import require_open_service_window
from crewline.core.errors import ConflictError, ErrorCode
from crewline.messages.models import Message
from crewline.messages.replies import queue_user_reply
from crewline.messages.schemas import (
    MediaMessageRequest,
    MessageRequest,
    NoteRequest,
    TemplateMessageRequest,
)
from crewline.messages.service import enqueue_delivery, lock_message, set_message_status
from crewline.templates.sending import build_template_message


async def create_message(
    session: AsyncSession,
    conversation: Conversation,
    *,
    author_id: UUID,
    request: MessageRequest,
) -> Message:
    """Store the message of request, or return it if request.id is already stored."""
    stored_message = await session.get(Message, request.id)
    if stored_message is not None:
        if stored_message.conversation_id != conversation.id:
            detail = f"id={request.id} belongs to a message in another conversation"
            raise ConflictError(ErrorCode.CONFLICT, detail)
        return stored_message

    if isinstance(request, NoteRequest):
        return await create_note(session, conversation, author_id=author_id, request=request)

    message = await _build_reply(session, conversation, request)
    await queue_user_reply(session, conversation, message, author_id=author_id)
    return message


async def _build_reply(
    session: AsyncSession, conversation: Conversation, request: MessageRequest
) -> Message:
    if isinstance(request, TemplateMessageRequest):
        message = await build_template_message(
            session, conversation, request, attachment_id=request.attachment_id
        )
        message.id = request.id
        return message
    require_open_service_window(conversation)
    if isinstance(request, MediaMessageRequest):
        return await build_media_message(session, conversation, request)
    return Message(**request.model_dump())


async def retry_message(session: AsyncSession, *, org_id: UUID, message_id: UUID) -> Message:
    """Start a new delivery attempt for a failed message."""
    conversation, message = await lock_message(session, org_id=org_id, message_id=message_id)
    if message.status != MessageStatus.FAILED:
        detail = f"message_id={message_id} has status={message.status}, expected failed"
        raise ConflictError(ErrorCode.MESSAGE_NOT_FAILED, detail)
    if message.template is None:
        require_open_service_window(conversation)

    message.retry_count += 1
    message.provider_message_id = None
    message.provider_media_id = None
    message.send_started_at = None
    message.refusal_count = 0
    message.backoff_until = None
    set_message_status(session, conversation, message, MessageStatus.QUEUED)
    enqueue_delivery(session, conversation)
    return message
