"""The part of a thread that the model may see: what the customer wrote and received."""

from datetime import timedelta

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
# A message that was handled by phone has no reply, and must not join the next question.
MAX_GAP_WITHIN_TURN = timedelta(hours=1)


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
    turns: list[list[Message]] = []
    for message in messages:
        if turns and _is_same_turn(turns[-1][-1], message):
            turns[-1].append(message)
        else:
            turns.append([message])
    return [
        PromptMessage(
            author="customer" if turn[0].direction == MessageDirection.IN else "firm",
            text="\n".join(message.body for message in turn)[-MAX_TURN_LENGTH:],
        )
        for turn in turns
    ]


def _is_same_turn(previous: Message, message: Message) -> bool:
    gap = message.created_at - previous.created_at
    return message.direction == previous.direction and gap <= MAX_GAP_WITHIN_TURN
