from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.core.jobs import enqueue_job
from crewline.notifications.jobs import SendNotificationJob
from crewline.notifications.schemas import NotificationText


def get_subscriber_ids(conversation: Conversation) -> set[UUID] | None:
    """Return the assignee and the followers, or None (every member) if there is no assignee."""
    if conversation.assignee_id is None:
        return None
    return {conversation.assignee_id, *conversation.follower_ids}


def notify_users(
    session: AsyncSession,
    conversation: Conversation,
    text: NotificationText,
    *,
    user_ids: Collection[UUID] | None,
) -> None:
    """After the commit, push text under the contact's name. None addresses every member."""
    if user_ids is None or user_ids:
        job = SendNotificationJob(
            org_id=conversation.org_id,
            conversation_id=conversation.id,
            user_ids=None if user_ids is None else list(user_ids),
            text=text,
        )
        enqueue_job(session, job)
