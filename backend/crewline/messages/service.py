"""Adding and changing messages. The caller holds the lock on their conversation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.entities import lock_conversation_entity
from crewline.conversations.message_types import AuthorType, MessagePreview, MessageStatus
from crewline.conversations.models import Conversation
from crewline.conversations.service import record_conversation_update
from crewline.core.events import record_event
from crewline.core.jobs import enqueue_job
from crewline.messages.jobs import (
    DeliverNextMessageJob,
    UpdateBroadcastResultJob,
    UpdateOutOfHoursResultJob,
)
from crewline.messages.models import DeliveryErrorCode, Message
from crewline.messages.schemas import MessageNewEvent, MessageStatusEvent, MessageUpdatedEvent

PREVIEW_LENGTH = 120


def build_preview(message: Message) -> MessagePreview:
    preview = MessagePreview.model_validate(message)
    preview.body = _shorten_text(preview.body)
    if preview.translations:
        preview.translations = {
            language: _shorten_text(text) for language, text in preview.translations.items()
        }
    return preview


async def lock_message(
    session: AsyncSession, *, org_id: UUID, message_id: UUID
) -> tuple[Conversation, Message]:
    """Lock the message's conversation, and return both in their current state."""
    return await lock_conversation_entity(session, Message, org_id=org_id, entity_id=message_id)


async def insert_message(
    session: AsyncSession, conversation: Conversation, message: Message
) -> None:
    """Add message to the thread without changing the conversation's inbox row."""
    message.org_id = conversation.org_id
    message.conversation_id = conversation.id
    session.add(message)
    await session.flush()
    record_event(session, MessageNewEvent(data=message), org_id=message.org_id)


def set_last_message(session: AsyncSession, conversation: Conversation, message: Message) -> None:
    """Show an inserted message as the preview, move the row to the top and record the update."""
    conversation.last_message = build_preview(message)
    conversation.last_activity_at = message.created_at
    record_conversation_update(session, conversation)


def set_message_status(
    session: AsyncSession,
    conversation: Conversation,
    message: Message,
    status: MessageStatus,
    error_code: DeliveryErrorCode | None = None,
) -> None:
    # A broadcast reads the first outcome itself, but not a later failure or recovery.
    is_late_outcome = MessageStatus.FAILED in (message.status, status) or message.retry_count > 0
    if message.broadcast_id is not None and is_late_outcome:
        job = UpdateBroadcastResultJob.model_validate(message, from_attributes=True)
        enqueue_job(session, job)
    elif message.author_type == AuthorType.SYSTEM and is_late_outcome:
        enqueue_job(
            session, UpdateOutOfHoursResultJob(org_id=message.org_id, message_id=message.id)
        )
    message.status = status
    message.error_code = error_code
    message.version += 1
    record_event(session, MessageStatusEvent(data=message), org_id=message.org_id)
    _refresh_preview(session, conversation, message)


def record_message_update(
    session: AsyncSession, conversation: Conversation, message: Message
) -> None:
    """Increment version and record the event. Call it after changing any field but status."""
    message.version += 1
    record_event(session, MessageUpdatedEvent(data=message), org_id=message.org_id)
    _refresh_preview(session, conversation, message)


def enqueue_delivery(
    session: AsyncSession, conversation: Conversation, *, run_at: datetime | None = None
) -> None:
    job = DeliverNextMessageJob(org_id=conversation.org_id, conversation_id=conversation.id)
    enqueue_job(session, job, run_at=run_at)


def _refresh_preview(session: AsyncSession, conversation: Conversation, message: Message) -> None:
    if conversation.last_message is None or conversation.last_message.id != message.id:
        return
    if (preview := build_preview(message)) != conversation.last_message:
        conversation.last_message = preview
        record_conversation_update(session, conversation)


def _shorten_text(text: str) -> str:
    return " ".join(text.split())[:PREVIEW_LENGTH]
