"""Quoted replies and reactions, which refer to an earlier message by Meta's id."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.messages.models import Message
from crewline.messages.service import record_message_update
from crewline.providers.whatsapp.inbound import InboundMessage


async def find_referenced_message(
    session: AsyncSession, conversation: Conversation, inbound: InboundMessage
) -> Message | None:
    referenced_id = inbound.reaction.message_id if inbound.reaction else inbound.quoted_message_id
    if referenced_id is None:
        return None
    query = select(Message).filter_by(
        provider_message_id=referenced_id, conversation_id=conversation.id
    )
    return (await session.scalars(query)).first()


def set_reaction(
    session: AsyncSession,
    conversation: Conversation,
    message: Message,
    *,
    emoji: str | None,
    reacted_at: datetime,
) -> None:
    """Set or remove the customer's reaction, unless a later one has already arrived."""
    if message.reacted_at is None or message.reacted_at <= reacted_at:
        message.reaction = emoji
        message.reacted_at = reacted_at
        record_message_update(session, conversation, message)
