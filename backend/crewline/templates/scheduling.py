"""Templates for a later time. They are not messages yet, so no reply waits for them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.models import Attachment
from crewline.attachments.service import delete_attachments
from crewline.conversations.entities import lock_conversation_entity
from crewline.conversations.message_types import AuthorType, MessageKind
from crewline.conversations.models import Conversation
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, ErrorCode, InvalidInputError
from crewline.core.events import record_event
from crewline.core.jobs import enqueue_job
from crewline.messages.models import Message
from crewline.messages.replies import queue_outbound_message
from crewline.messages.service import set_last_message
from crewline.templates.jobs import QueueScheduledMessageJob
from crewline.templates.models import ScheduledMessage
from crewline.templates.schemas import ScheduledMessageRequest, ScheduleUpdatedEvent
from crewline.templates.sending import build_template_message

MAX_SCHEDULE_DELAY = timedelta(days=366)


def require_future_time(scheduled_at: datetime) -> None:
    now = get_current_time()
    if not now < scheduled_at <= now + MAX_SCHEDULE_DELAY:
        detail = f"scheduledAt={scheduled_at.isoformat()} is not within the next 366 days"
        raise InvalidInputError(ErrorCode.INVALID_SCHEDULE_TIME, detail)


async def list_scheduled_messages(
    session: AsyncSession, conversation: Conversation
) -> Sequence[ScheduledMessage]:
    query = select(ScheduledMessage).filter_by(conversation_id=conversation.id)
    return (await session.scalars(query.order_by(ScheduledMessage.scheduled_at))).all()


async def schedule_message(
    session: AsyncSession,
    conversation: Conversation,
    request: ScheduledMessageRequest,
    *,
    author_id: UUID,
) -> ScheduledMessage:
    """Store the message of request, or return it if request.id is already stored."""
    stored = await session.get(ScheduledMessage, request.id)
    if stored is not None and stored.conversation_id == conversation.id:
        return stored
    if stored is not None or await session.get(Message, request.id) is not None:
        raise ConflictError(ErrorCode.CONFLICT, f"id={request.id} is already in use")
    require_future_time(request.scheduled_at)
    message = await build_template_message(
        session, conversation, request, attachment_id=request.attachment_id
    )
    scheduled = ScheduledMessage(
        id=request.id,
        org_id=conversation.org_id,
        conversation_id=conversation.id,
        author_id=author_id,
        body=message.body,
        template=message.template,
        attachment=message.attachment,
        scheduled_at=request.scheduled_at,
    )
    session.add(scheduled)
    job = QueueScheduledMessageJob(org_id=scheduled.org_id, scheduled_message_id=scheduled.id)
    enqueue_job(session, job, run_at=scheduled.scheduled_at)
    record_event(session, ScheduleUpdatedEvent(data=scheduled), org_id=scheduled.org_id)
    return scheduled


async def cancel_scheduled_message(
    session: AsyncSession, *, org_id: UUID, message_id: UUID
) -> None:
    _, scheduled = await _pop_scheduled_message(session, org_id, message_id)
    if scheduled.attachment is not None:
        await delete_attachments(session, Attachment.id == scheduled.attachment.id)


async def queue_scheduled_message(session: AsyncSession, *, org_id: UUID, message_id: UUID) -> None:
    conversation, scheduled = await _pop_scheduled_message(session, org_id, message_id)
    message = Message(
        id=scheduled.id,
        kind=MessageKind.TEMPLATE,
        body=scheduled.body,
        template=scheduled.template,
        attachment=scheduled.attachment,
        author_type=AuthorType.USER,
        author_id=scheduled.author_id,
    )
    await queue_outbound_message(session, conversation, message)
    set_last_message(session, conversation, message)


async def _pop_scheduled_message(
    session: AsyncSession, org_id: UUID, message_id: UUID
) -> tuple[Conversation, ScheduledMessage]:
    conversation, scheduled = await lock_conversation_entity(
        session, ScheduledMessage, org_id=org_id, entity_id=message_id
    )
    await session.delete(scheduled)
    record_event(session, ScheduleUpdatedEvent(data=scheduled), org_id=org_id)
    return conversation, scheduled
