"""Finds or creates the one contact behind a set of identifiers."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.models import Contact, ContactAlias
from crewline.core.database import acquire_advisory_lock


@dataclass(frozen=True, kw_only=True)
class ContactIdentity:
    phone_e164: str | None = None
    wa_user_id: str | None = None
    profile_name: str | None = None
    # Identifiers that the customer had before a change of phone number.
    former_aliases: tuple[str | None, ...] = ()

    @property
    def aliases(self) -> list[str]:
        """The identifiers in order of precedence, for when they match different contacts."""
        candidates = (*self.former_aliases, self.wa_user_id, self.phone_e164)
        return list(dict.fromkeys(alias for alias in candidates if alias))


@dataclass(frozen=True)
class ResolvedContact:
    contact: Contact
    # Whether the name or the phone number of an existing contact changed.
    is_modified: bool


CONTACTS_BY_ALIAS_QUERY = (
    select(ContactAlias.alias, Contact)
    .join_from(ContactAlias, Contact)
    .where(
        ContactAlias.org_id == bindparam("org_id"), ContactAlias.alias == any_(bindparam("aliases"))
    )
    .with_for_update(of=Contact, key_share=True)
)


async def resolve_contact(
    session: AsyncSession, *, org_id: UUID, identity: ContactIdentity, default_language: str
) -> ResolvedContact:
    """Lock or create the contact of identity, and store the identifiers that are new."""
    matches = await _lock_contacts_by_alias(session, org_id, identity.aliases)
    if not matches:
        # No row exists to lock, so concurrent first messages serialise on the identifiers.
        for alias in sorted(identity.aliases):
            await acquire_advisory_lock(session, f"contact:{org_id}:{alias}")
        matches = await _lock_contacts_by_alias(session, org_id, identity.aliases)

    contact = next((matches[alias] for alias in identity.aliases if alias in matches), None)
    if contact is None:
        contact = Contact(org_id=org_id, language=default_language)
        session.add(contact)

    previous_details = (contact.name, contact.phone_e164)
    new_aliases = [alias for alias in identity.aliases if alias not in matches]
    _apply_identity(contact, identity, new_aliases)
    await session.flush()
    if new_aliases:
        await add_contact_aliases(session, contact, new_aliases)
    is_modified = bool(matches) and previous_details != (contact.name, contact.phone_e164)
    return ResolvedContact(contact, is_modified)


async def add_contact_aliases(
    session: AsyncSession, contact: Contact, aliases: Iterable[str]
) -> None:
    """Add aliases to contact. An alias that already identifies a contact keeps its contact."""
    rows = [
        {"org_id": contact.org_id, "alias": alias, "contact_id": contact.id} for alias in aliases
    ]
    await session.execute(insert(ContactAlias).on_conflict_do_nothing(), rows)


def _apply_identity(contact: Contact, identity: ContactIdentity, new_aliases: list[str]) -> None:
    # A known alias can be a former one in a late message, so it replaces no current value.
    if identity.phone_e164 in new_aliases or contact.phone_e164 is None:
        contact.phone_e164 = identity.phone_e164
    if identity.wa_user_id in new_aliases:
        contact.wa_user_id = identity.wa_user_id
    if identity.profile_name not in (None, contact.name) and not contact.is_name_set_by_staff:
        contact.name = identity.profile_name


async def _lock_contacts_by_alias(
    session: AsyncSession, org_id: UUID, aliases: list[str]
) -> dict[str, Contact]:
    result = await session.execute(CONTACTS_BY_ALIAS_QUERY, {"org_id": org_id, "aliases": aliases})
    return {row.alias: row.Contact for row in result}
