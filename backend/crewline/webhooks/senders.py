"""Finds the conversation that an inbound message belongs to."""

import structlog
from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.identity import ContactIdentity
from crewline.contacts.models import Contact, ContactAlias
from crewline.contacts.phone_numbers import convert_wa_id_to_e164
from crewline.conversations.models import Conversation
from crewline.conversations.service import LOCK_CONVERSATIONS_QUERY, resolve_conversation
from crewline.numbers.models import IS_LINKED, BusinessNumber
from crewline.numbers.service import find_number_by_provider_id
from crewline.providers.whatsapp.inbound import InboundMessage, SenderProfile
from crewline.providers.whatsapp.webhook import MessagesValue

MAX_PROFILE_NAME_LENGTH = 200

LOCK_BY_ALIAS_QUERY = (
    LOCK_CONVERSATIONS_QUERY.join(BusinessNumber, BusinessNumber.id == Conversation.number_id)
    .join(ContactAlias, ContactAlias.contact_id == Contact.id)
    .where(
        BusinessNumber.wa_phone_number_id == bindparam("wa_phone_number_id"),
        IS_LINKED,
        ContactAlias.org_id == BusinessNumber.org_id,
        ContactAlias.alias == bindparam("alias"),
    )
)

logger = structlog.get_logger()


async def lock_sender_conversation(
    session: AsyncSession, value: MessagesValue, inbound: InboundMessage
) -> Conversation | None:
    """Return None if the number is not linked or the message names no sender."""
    identity = _build_identity(inbound, inbound.find_sender(value.contacts))
    if not identity.aliases:
        logger.warning("inbound_message_without_sender")
        return None

    # One statement serves the common case: a known sender whose details have not changed.
    parameters = {"wa_phone_number_id": value.phone_number_id, "alias": identity.aliases[0]}
    conversation = (await session.scalars(LOCK_BY_ALIAS_QUERY, parameters)).first()
    if conversation is not None and _has_identity(conversation.contact, identity):
        return conversation
    number = await find_number_by_provider_id(session, value.phone_number_id)
    if number is None:
        return None
    return await resolve_conversation(session, number=number, identity=identity)


def _has_identity(contact: Contact, identity: ContactIdentity) -> bool:
    has_name = contact.is_name_set_by_staff or identity.profile_name in (None, contact.name)
    return has_name and set(identity.aliases) <= {contact.phone_e164, contact.wa_user_id}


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
