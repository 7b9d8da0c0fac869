"""The status changes of an outbound message. The caller holds the lock on its conversation."""

from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.message_types import MessageStatus
from crewline.conversations.models import Conversation
from crewline.core.clock import get_current_time
from crewline.messages.models import IS_QUEUED, DeliveryErrorCode, Message
from crewline.messages.service import enqueue_delivery, set_message_status

STATUS_ORDER = [
    MessageStatus.QUEUED,
    MessageStatus.SENT,
    MessageStatus.FAILED,
    MessageStatus.DELIVERED,
    MessageStatus.READ,
]
BACKOFF_DELAYS = [timedelta(seconds=seconds) for seconds in (1, 4, 16, 64, 256)]

OLDEST_QUEUED_QUERY = (
    select(Message)
    .where(Message.conversation_id == bindparam("conversation_id"), IS_QUEUED)
    # A broadcast's message comes last, so that no reply waits for its outcome or its backoff.
    .order_by(Message.broadcast_id.is_not(None), Message.created_at)
    .limit(1)
)


async def find_oldest_queued_message(
    session: AsyncSession, conversation: Conversation
) -> Message | None:
    result = await session.scalars(OLDEST_QUEUED_QUERY, {"conversation_id": conversation.id})
    return result.first()


def can_advance_status(message: Message, status: MessageStatus) -> bool:
    if message.status == MessageStatus.FAILED:
        return message.error_code == DeliveryErrorCode.DELIVERY_UNCONFIRMED
    return STATUS_ORDER.index(status) > STATUS_ORDER.index(message.status)


async def advance_status(
    session: AsyncSession,
    conversation: Conversation,
    message: Message,
    status: MessageStatus,
    error_code: DeliveryErrorCode | None = None,
) -> None:
    """Set status unless message is already past it, and start the next queued message."""
    if not can_advance_status(message, status):
        return
    was_queued = message.status == MessageStatus.QUEUED
    set_message_status(session, conversation, message, status, error_code)
    if was_queued and await find_oldest_queued_message(session, conversation):
        enqueue_delivery(session, conversation)


async def fail_message(
    session: AsyncSession,
    conversation: Conversation,
    message: Message,
    error_code: DeliveryErrorCode,
) -> None:
    await advance_status(session, conversation, message, MessageStatus.FAILED, error_code)


async def schedule_resend(
    session: AsyncSession,
    conversation: Conversation,
    message: Message,
    error_code: DeliveryErrorCode,
) -> None:
    """Send a message that Meta did not accept again later, or fail it after the last delay."""
    if message.refusal_count >= len(BACKOFF_DELAYS):
        await fail_message(session, conversation, message, error_code)
        return
    message.send_started_at = None
    message.backoff_until = get_current_time() + BACKOFF_DELAYS[message.refusal_count]
    message.refusal_count += 1
    enqueue_delivery(session, conversation, run_at=message.backoff_until)
