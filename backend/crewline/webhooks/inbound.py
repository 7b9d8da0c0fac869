"""Stores a customer's message."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.message_types import AuthorType, MessageDirection, MessageStatus
from crewline.conversations.models import Conversation
from crewline.conversations.service import add_unread_activity
from crewline.core.clock import get_current_time
from crewline.core.jobs import enqueue_job
from crewline.core.rows import fetch_rows
from crewline.messages.jobs import ProcessInboundMessageJob
from crewline.messages.models import Message
from crewline.messages.service import build_preview, insert_message, set_last_message
from crewline.providers.whatsapp.inbound import InboundMessage
from crewline.webhooks.content import set_inbound_content
from crewline.webhooks.references import find_referenced_message, set_reaction

DUPLICATE_QUERY = select(Message.id).where(
    Message.provider_message_id == bindparam("provider_message_id"),
    Message.org_id == bindparam("org_id"),
)


async def store_inbound_message(
    session: AsyncSession, conversation: Conversation, inbound: InboundMessage
) -> None:
    parameters = {"provider_message_id": inbound.id, "org_id": conversation.org_id}
    if await fetch_rows(session, DUPLICATE_QUERY, parameters):
        return

    now = get_current_time()
    sent_at = min(inbound.timestamp or now, now)
    referenced = await find_referenced_message(session, conversation, inbound)
    if inbound.reaction and referenced:
        emoji = inbound.reaction.emoji
        set_reaction(session, conversation, referenced, emoji=emoji, reacted_at=sent_at)
        return
    # A reaction to an unknown message is stored as text, and its removal is ignored.
    if inbound.reaction and inbound.reaction.emoji is None:
        return

    message = Message(
        direction=MessageDirection.IN,
        author_type=AuthorType.CUSTOMER,
        status=MessageStatus.DELIVERED,
        provider_message_id=inbound.id,
        provider_sent_at=sent_at,
        quoted_message=build_preview(referenced) if referenced else None,
    )
    set_inbound_content(message, inbound)
    await insert_message(session, conversation, message)
    # WhatsApp itself writes the notice of a new phone number, so that opens no service window.
    if inbound.identity_change is None:
        conversation.last_customer_message_at = max(
            sent_at, conversation.last_customer_message_at or sent_at
        )
    add_unread_activity(conversation)
    set_last_message(session, conversation, message)
    enqueue_job(
        session, ProcessInboundMessageJob(org_id=conversation.org_id, message_id=message.id)
    )
