"""Booking and changing callbacks. The caller holds the lock on their conversation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.callbacks.jobs import RemindOfCallbackJob
from crewline.callbacks.models import IS_BOOKED, Callback, CallbackCreator, CallbackStatus
from crewline.callbacks.schemas import CallbackChanges, CallbackRequest, CallbackUpdatedEvent
from crewline.conversations.entities import lock_conversation_entity
from crewline.conversations.models import Conversation
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, ErrorCode, InvalidInputError
from crewline.core.events import record_event
from crewline.core.jobs import enqueue_job
from crewline.users.service import get_active_user


async def lock_callback(session: AsyncSession, *, org_id: UUID, callback_id: UUID) -> Callback:
    conversation, callback = await lock_conversation_entity(
        session, Callback, org_id=org_id, entity_id=callback_id
    )
    callback.conversation = conversation
    return callback


async def find_booked_callback(
    session: AsyncSession, conversation: Conversation
) -> Callback | None:
    query = select(Callback).where(Callback.conversation_id == conversation.id, IS_BOOKED)
    callback = (await session.scalars(query)).first()
    if callback is not None:
        callback.conversation = conversation
    return callback


async def create_callback(
    session: AsyncSession,
    conversation: Conversation,
    request: CallbackRequest,
    *,
    created_by: CallbackCreator,
) -> Callback:
    await _require_no_booked_callback(session, conversation)
    callback = Callback(
        org_id=conversation.org_id,
        conversation=conversation,
        note=request.note,
        created_by=created_by,
    )
    await _set_assignee(session, callback, request.assignee_id)
    _set_due_at(callback, request.due_at)
    session.add(callback)
    await session.flush()
    _publish_change(session, callback)
    return callback


async def update_callback(
    session: AsyncSession, callback: Callback, changes: CallbackChanges, *, user_id: UUID | None
) -> None:
    if changes.status is not None and changes.status != callback.status:
        if changes.status == CallbackStatus.BOOKED:
            await _require_no_booked_callback(session, callback.conversation)
        callback.status = changes.status
        callback.completed_by_id = user_id if changes.status == CallbackStatus.DONE else None
    if "assignee_id" in changes.model_fields_set and changes.assignee_id != callback.assignee_id:
        await _set_assignee(session, callback, changes.assignee_id)
    if changes.due_at is not None and changes.due_at != callback.due_at:
        _set_due_at(callback, changes.due_at)
    if changes.note is not None:
        callback.note = changes.note
    _publish_change(session, callback)


async def unassign_booked_callbacks(session: AsyncSession, *, org_id: UUID, user_id: UUID) -> None:
    query = select(Callback.id).filter_by(org_id=org_id, assignee_id=user_id).where(IS_BOOKED)
    for callback_id in await session.scalars(query):
        callback = await lock_callback(session, org_id=org_id, callback_id=callback_id)
        await update_callback(session, callback, CallbackChanges(assignee_id=None), user_id=None)


async def _require_no_booked_callback(session: AsyncSession, conversation: Conversation) -> None:
    if callback := await find_booked_callback(session, conversation):
        detail = f"conversation_id={conversation.id} already has callback_id={callback.id}"
        raise ConflictError(ErrorCode.CALLBACK_ALREADY_BOOKED, detail)


async def _set_assignee(
    session: AsyncSession, callback: Callback, assignee_id: UUID | None
) -> None:
    if assignee_id is not None:
        await get_active_user(session, org_id=callback.org_id, user_id=assignee_id)
    callback.assignee_id = assignee_id


def _set_due_at(callback: Callback, due_at: datetime) -> None:
    if due_at <= get_current_time():
        raise InvalidInputError(ErrorCode.CALLBACK_IN_PAST, f"dueAt={due_at} is not in the future")
    callback.due_at = due_at
    callback.is_reminder_sent = False


def _publish_change(session: AsyncSession, callback: Callback) -> None:
    record_event(session, CallbackUpdatedEvent(data=callback), org_id=callback.org_id)
    if callback.status == CallbackStatus.BOOKED and not callback.is_reminder_sent:
        job = RemindOfCallbackJob(org_id=callback.org_id, conversation_id=callback.conversation_id)
        enqueue_job(session, job, run_at=callback.due_at)
