"""The part of a thread that the model may see: what the customer wrote and received."""

from itertools import groupby

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.assistant.prompts import PromptMessage
from crewline.conversations.message_types import MessageDirection, MessageKind, MessageStatus
from crewline.conversations.models import Conversation
from crewline.messages.models import Message

# An allowlist, so that a new internal kind stays hidden.
IS_CHAT_MESSAGE = Message.kind.in_(
    [MessageKind.TEXT, MessageKind.MEDIA, MessageKind.TEMPLATE, MessageKind.QUOTE]
)
MAX_MESSAGE_COUNT = 12
MAX_TURN_LENGTH = 1200


async def load_chat_messages(session: AsyncSession, conversation: Conversation) -> list[Message]:
    """Return the latest chat messages that have text, oldest first."""
    result = await session.scalars(
        select(Message)
        .filter_by(conversation_id=conversation.id)
        .where(IS_CHAT_MESSAGE, Message.body != "", Message.status != MessageStatus.FAILED)
        .order_by(Message.created_at.desc())
        .limit(MAX_MESSAGE_COUNT)
    )
    return list(reversed(result.all()))


def build_prompt_messages(messages: list[Message]) -> list[PromptMessage]:
    """Join consecutive messages of one side, so that a burst is one question."""
    return [
        PromptMessage(
            author="customer" if direction == MessageDirection.IN else "firm",
            text="\n".join(message.body for message in group)[-MAX_TURN_LENGTH:],
        )
        for direction, group in groupby(messages, lambda message: message.direction)
    ]
