"""Stores entities with valid defaults. Keyword arguments override the columns."""

from uuid import uuid4

from crewline.contacts.models import Contact
from crewline.conversations.models import Conversation
from crewline.core.secrets import encrypt_secret
from crewline.numbers.models import BusinessNumber, NumberStatus
from crewline.organisations.models import Organisation
from crewline.users.models import User, UserRole


async def save_entity(context, entity):
    async with context.begin_transaction() as session:
        session.add(entity)
    return entity


async def update_entity(context, entity, **values):
    async with context.begin_transaction() as session:
        session.add(entity)
        for name, value in values.items():
            setattr(entity, name, value)


async def create_organisation(context, **overrides):
    defaults = {"name": "Maasveld", "default_language": "en", "timezone": "Europe/Amsterdam"}
    return await save_entity(context, Organisation(**defaults | overrides))


async def create_user(context, **overrides):
    defaults = {"name": "Daan Peeters", "email": f"{uuid4().hex}@firm.example", "language": "en"}
    defaults["mfa_enabled"] = overrides.get("role") == UserRole.ADMIN
    return await save_entity(context, User(**defaults | overrides))


async def create_number(context, access_token="access-token", **overrides):
    defaults = {
        "e164": "+31775550199",
        "country": "NL",
        "language": "en",
        "timezone": "Europe/Amsterdam",
        "status": NumberStatus.ACTIVE,
        "wa_business_account_id": "1000",
        "wa_phone_number_id": str(uuid4().int)[:15],
        "encrypted_access_token": encrypt_secret(context.settings, access_token),
    }
    return await save_entity(context, BusinessNumber(**defaults | overrides))


async def create_conversation(context, number, **overrides):
    """Store a conversation with no messages and a new contact."""
    contact = Contact(org_id=number.org_id, name="Piotr Kowalski", language="en")
    defaults = {"org_id": number.org_id, "number_id": number.id, "contact": contact}
    return await save_entity(context, Conversation(**defaults | overrides))
