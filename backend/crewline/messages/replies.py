"""Queues messages for delivery to the customer."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.message_types import AuthorType, MessageDirection, MessageStatus
from crewline.conversations.models import Conversation
from crewline.conversations.service import set_assignee
from crewline.messages.models import Message
from crewline.messages.service import enqueue_delivery, insert_message, set_last_message


async def queue_outbound_message(
    session: AsyncSession, conversation: Conversation, message: Message
) -> None:
    """Insert message as queued and start its delivery, without changing the inbox row."""
    message.direction = MessageDirection.OUT
    message.status = MessageStatus.QUEUED
    await insert_message(session, conversation, message)
    enqueue_delivery(session, conversation)


async def queue_user_reply(
    session: AsyncSession, conversation: Conversation, message: Message, *, author_id: UUID
) -> None:
    """Queue message from author_id, who becomes the assignee if the conversation has none."""
    message.author_type = AuthorType.USER
    message.author_id = author_id
    await queue_outbound_message(session, conversation, message)
    set_assignee(conversation, conversation.assignee_id or author_id)
    set_last_message(session, conversation, message)
