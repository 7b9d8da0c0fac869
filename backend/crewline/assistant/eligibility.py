"""When the assistant may act in a conversation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.assistant.history import IS_CHAT_MESSAGE
from crewline.assistant.models import AssistantTurn
from crewline.conversations.message_types import AuthorType
from crewline.conversations.models import Conversation
from crewline.conversations.service_window import is_service_window_open
from crewline.core.clock import get_current_time
from crewline.hours.service import is_number_open
from crewline.messages.models import Message
from crewline.numbers.models import AiMode, BusinessNumber

USER_REPLY_COOLDOWN = timedelta(minutes=30)
MAX_TURNS_PER_HOUR = 8


async def can_answer_message(
    session: AsyncSession, conversation: Conversation, message_id: UUID
) -> bool:
    """Checked before the model is asked, and again before its answer is used."""
    cooldown_start = get_current_time() - USER_REPLY_COOLDOWN
    return (
        is_service_window_open(conversation)
        and await _is_enabled_on_number(session, conversation)
        and await _find_latest_question_id(session, conversation) == message_id
        and await session.get(AssistantTurn, message_id) is None
        and not await _has_chat_message(
            session, conversation, AuthorType.USER, Message.created_at > cooldown_start
        )
    )


async def has_assistant_replied(session: AsyncSession, conversation: Conversation) -> bool:
    return await _has_chat_message(
        session, conversation, AuthorType.AI, Message.error_code.is_(None)
    )


async def count_recent_turns(session: AsyncSession, conversation: Conversation) -> int:
    query = select(func.count()).where(
        AssistantTurn.conversation_id == conversation.id,
        AssistantTurn.created_at > get_current_time() - timedelta(hours=1),
    )
    return (await session.scalars(query)).one()


async def _is_enabled_on_number(session: AsyncSession, conversation: Conversation) -> bool:
    number = await session.get_one(BusinessNumber, conversation.number_id)
    if not number.is_connected:
        return False
    if number.ai_mode == AiMode.OUTSIDE_HOURS:
        return not await is_number_open(session, number)
    return number.ai_mode == AiMode.ALWAYS


async def _find_latest_question_id(
    session: AsyncSession, conversation: Conversation
) -> UUID | None:
    result = await session.scalars(
        select(Message.id)
        .filter_by(conversation_id=conversation.id, author_type=AuthorType.CUSTOMER)
        .where(IS_CHAT_MESSAGE, Message.body != "")
        .order_by(Message.created_at.desc())
        .limit(1)
    )
    return result.first()


async def _has_chat_message(
    session: AsyncSession,
    conversation: Conversation,
    author_type: AuthorType,
    condition: ColumnElement[bool],
) -> bool:
    has_message = exists().where(
        Message.conversation_id == conversation.id,
        Message.author_type == author_type,
        IS_CHAT_MESSAGE,
        condition,
    )
    return bool(await session.scalar(select(has_message)))
