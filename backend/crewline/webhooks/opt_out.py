"""The two ways in which a customer opts out or in: a keyword, and WhatsApp's own setting."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.identity import ContactIdentity, resolve_contact
from crewline.contacts.phone_numbers import convert_wa_id_to_e164
from crewline.conversations.message_types import MessageDirection
from crewline.conversations.models import Conversation
from crewline.conversations.opt_out import parse_opt_out_keyword, set_opt_out
from crewline.conversations.service import record_contact_update
from crewline.messages.models import Message
from crewline.numbers.service import find_number_by_provider_id
from crewline.providers.whatsapp.webhook import MarketingPreference


async def apply_opt_out_keyword(
    session: AsyncSession, conversation: Conversation, message: Message
) -> None:
    if parse_opt_out_keyword(message.body) is None:
        return
    # Jobs run in any order, so the newest keyword in the thread decides.
    bodies = await session.scalars(
        select(Message.body)
        .filter_by(conversation_id=conversation.id, direction=MessageDirection.IN)
        .where(Message.created_at >= message.created_at)
        .order_by(Message.created_at.desc())
    )
    is_opted_out = next(value for value in map(parse_opt_out_keyword, bodies) if value is not None)
    await set_opt_out(session, conversation.contact, is_opted_out=is_opted_out)


async def store_marketing_preference(
    phone_number_id: str, preference: MarketingPreference, session: AsyncSession
) -> None:
    number = await find_number_by_provider_id(session, phone_number_id)
    identity = ContactIdentity(
        phone_e164=convert_wa_id_to_e164(preference.wa_id), wa_user_id=preference.user_id
    )
    if number is None or not identity.aliases:
        return
    resolved = await resolve_contact(
        session, org_id=number.org_id, identity=identity, default_language=number.language
    )
    if resolved.is_modified:
        await record_contact_update(session, resolved.contact)
    await set_opt_out(session, resolved.contact, is_opted_out=preference.value == "stop")
