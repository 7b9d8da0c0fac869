"""Removes what a deactivated user holds. The user row stays, since history names it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.sessions import revoke_user_sessions
from crewline.callbacks.service import unassign_booked_callbacks
from crewline.conversations.models import IS_ASSIGNED, IS_CLOSED, Conversation
from crewline.conversations.service import (
    LOCK_CONVERSATIONS_QUERY,
    record_conversation_update,
    set_assignee,
)
from crewline.core.jobs import JobPayload, JobQueue, enqueue_job
from crewline.hours.models import OnCallShift
from crewline.hours.on_call import delete_shifts
from crewline.users.models import User

BATCH_SIZE = 100


class UnassignClosedConversationsJob(JobPayload):
    """A closed conversation reopens with its assignee, so it must lose a deactivated one."""

    job_name = "unassign_closed_conversations"
    queue = JobQueue.BROADCASTS

    org_id: UUID
    user_id: UUID


async def offboard_member(session: AsyncSession, user: User) -> None:
    # Sockets and push tokens belong to the sessions.
    await revoke_user_sessions(session, user.id)
    if user.org_id is None:
        return
    await delete_shifts(session, OnCallShift.user_id == user.id, org_id=user.org_id)
    await unassign_booked_callbacks(session, org_id=user.org_id, user_id=user.id)
    await _unassign_conversations(
        session, _select_assigned(user.org_id, user.id).where(IS_ASSIGNED)
    )
    enqueue_job(session, UnassignClosedConversationsJob(org_id=user.org_id, user_id=user.id))


async def unassign_closed_conversations(
    session: AsyncSession, job: UnassignClosedConversationsJob
) -> None:
    query = _select_assigned(job.org_id, job.user_id).where(IS_CLOSED).limit(BATCH_SIZE)
    if len(await _unassign_conversations(session, query)) == BATCH_SIZE:
        enqueue_job(session, job)


def _select_assigned(org_id: UUID, user_id: UUID) -> Select[Conversation]:
    return LOCK_CONVERSATIONS_QUERY.where(
        Conversation.org_id == org_id, Conversation.assignee_id == user_id
    ).order_by(Conversation.contact_id)


async def _unassign_conversations(
    session: AsyncSession, query: Select[Conversation]
) -> Sequence[Conversation]:
    conversations = (await session.scalars(query)).all()
    for conversation in conversations:
        set_assignee(conversation, None)
        record_conversation_update(session, conversation)
    return conversations
