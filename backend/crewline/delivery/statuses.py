"""Applies Meta's status webhooks, which arrive repeated and in any order."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.message_types import MessageDirection, MessageStatus
from crewline.conversations.service import lock_conversation
from crewline.delivery.attempts import parse_attempt_id
from crewline.delivery.refusals import apply_refusal
from crewline.delivery.transitions import advance_status, can_advance_status
from crewline.messages.models import Message
from crewline.providers.whatsapp.webhook import StatusUpdate

STATUSES_BY_PROVIDER_NAME = {
    "sent": MessageStatus.SENT,
    "delivered": MessageStatus.DELIVERED,
    "read": MessageStatus.READ,
    "played": MessageStatus.READ,
    "failed": MessageStatus.FAILED,
}


async def apply_status_update(session: AsyncSession, *, org_id: UUID, update: StatusUpdate) -> None:
    """Advance the message of update. Unknown messages and status names are ignored."""
    status = STATUSES_BY_PROVIDER_NAME.get(update.status)
    # The callback data identifies a message whose send response has not been stored yet.
    attempt_id = parse_attempt_id(update.callback_data)
    conditions = (
        Message.org_id == org_id,
        Message.direction == MessageDirection.OUT,
        Message.id == attempt_id.message_id
        if attempt_id
        else Message.provider_message_id == update.message_id,
    )
    conversation_id = await session.scalar(select(Message.conversation_id).where(*conditions))
    if status is None or conversation_id is None:
        return
    conversation = await lock_conversation(session, org_id=org_id, conversation_id=conversation_id)
    message = await session.scalar(select(Message).where(*conditions))
    if message is None or not can_advance_status(message, status):
        return

    # An earlier attempt's status counts only if it proves that the customer has the message.
    is_earlier_attempt = attempt_id is not None and attempt_id.retry_count != message.retry_count
    if is_earlier_attempt and status not in (MessageStatus.DELIVERED, MessageStatus.READ):
        return
    message.provider_message_id = update.message_id
    if status == MessageStatus.FAILED:
        await apply_refusal(session, conversation, message, update.error_code)
    else:
        await advance_status(session, conversation, message, status)
