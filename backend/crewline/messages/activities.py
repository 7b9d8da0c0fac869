from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.message_types import (
    AuthorType,
    MessageDirection,
    MessageKind,
    MessageStatus,
)
from crewline.conversations.models import Conversation
from crewline.messages.content import Activity, ActivityType
from crewline.messages.models import Message
from crewline.messages.service import insert_message


async def add_activity(
    session: AsyncSession,
    conversation: Conversation,
    activity_type: ActivityType,
    *,
    actor_id: UUID | None,
) -> None:
    """Add a system line for a change that was made to conversation. The inbox row does not move."""
    message = Message(
        direction=MessageDirection.OUT,
        kind=MessageKind.ACTIVITY,
        status=MessageStatus.SENT,
        body="",
        author_type=AuthorType.SYSTEM,
        activity=Activity(
            type=activity_type, actor_id=actor_id, assignee_id=conversation.assignee_id
        ),
    )
    await insert_message(session, conversation, message)
