"""Stores a customer's message."""

import structlog
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.identity import ContactIdentity
from crewline.contacts.phone_numbers import convert_wa_id_to_e164
from crewline.conversations.message_types import AuthorType, MessageDirection, MessageStatus
from crewline.conversations.service import add_unread_activity, resolve_conversation
from crewline.core.clock import get_current_time
from crewline.core.jobs import enqueue_job
from crewline.core.rows import fetch_rows
from crewline.messages.jobs import ProcessInboundMessageJob
from crewline.messages.models import Message
from crewline.messages.service import build_preview, insert_message, set_last_message
from crewline.numbers.models import BusinessNumber
from crewline.providers.whatsapp.inbound import InboundMessage, SenderProfile
from crewline.webhooks.content import set_inbound_content
from crewline.webhooks.references import find_referenced_message, set_reaction

MAX_PROFILE_NAME_LENGTH = 200

DUPLICATE_QUERY = select(Message.id).where(
    Message.provider_message_id == bindparam("provider_message_id"),
    Message.org_id == bindparam("org_id"),
)

logger = structlog.get_logger()


async def store_inbound_message(
    session: AsyncSession, *, number: BusinessNumber, inbound: InboundMessage, sender: SenderProfile
) -> None:
    identity = _build_identity(inbound, sender)
    if not identity.aliases:
        logger.warning("inbound_message_without_sender", number_id=str(number.id))
        return
    conversation = await resolve_conversation(session, number=number, identity=identity)
    parameters = {"provider_message_id": inbound.id, "org_id": number.org_id}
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
    enqueue_job(session, ProcessInboundMessageJob(org_id=number.org_id, message_id=message.id))


def _build_identity(inbound: InboundMessage, sender: SenderProfile) -> ContactIdentity:
    wa_id = inbound.from_wa_id or sender.wa_id
    phone_e164 = convert_wa_id_to_e164(wa_id)
    user_id = inbound.from_user_id or sender.user_id or (None if phone_e164 else wa_id)
    profile_name = (sender.name or "").strip()[:MAX_PROFILE_NAME_LENGTH] or None
    change = inbound.identity_change
    if change is None:
        return ContactIdentity(phone_e164=phone_e164, wa_user_id=user_id, profile_name=profile_name)
    return ContactIdentity(
        phone_e164=convert_wa_id_to_e164(change.wa_id) or phone_e164,
        wa_user_id=change.user_id or user_id,
        profile_name=profile_name,
        former_aliases=(change.previous_user_id, user_id, phone_e164),
    )
