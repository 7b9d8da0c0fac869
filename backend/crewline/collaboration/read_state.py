"""The unread count, which the team shares, and mentions, which each user reads separately."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation, Mention
from crewline.conversations.service import record_conversation_update
from crewline.core.clock import get_current_time
from crewline.core.jobs import enqueue_job
from crewline.messages.jobs import SendReadReceiptJob


async def mark_conversation_read(
    session: AsyncSession, conversation: Conversation, *, user_id: UUID
) -> None:
    is_unread = conversation.unread_count > 0
    is_mentioned = user_id in conversation.unread_mention_user_ids
    if is_unread:
        conversation.unread_count = 0
        job = SendReadReceiptJob(
            org_id=conversation.org_id,
            conversation_id=conversation.id,
            read_until=conversation.last_activity_at,
        )
        enqueue_job(session, job)
    if is_mentioned:
        await _mark_mentions_read(session, conversation, user_id)
    if is_unread or is_mentioned:
        record_conversation_update(session, conversation)


def mark_conversation_unread(session: AsyncSession, conversation: Conversation) -> None:
    if conversation.unread_count == 0:
        conversation.unread_count = 1
        record_conversation_update(session, conversation)


async def _mark_mentions_read(
    session: AsyncSession, conversation: Conversation, user_id: UUID
) -> None:
    await session.execute(
        update(Mention)
        .filter_by(user_id=user_id, conversation_id=conversation.id, read_at=None)
        .values(read_at=get_current_time())
    )
    conversation.unread_mention_user_ids = [
        item for item in conversation.unread_mention_user_ids if item != user_id
    ]
