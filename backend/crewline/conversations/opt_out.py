"""A contact's opt-out from broadcasts."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.models import Contact
from crewline.conversations.service import record_contact_update


async def set_opt_out(session: AsyncSession, contact: Contact, *, is_opted_out: bool) -> None:
    """Store is_opted_out and record the change. The caller holds the lock on contact."""
    if contact.is_opted_out != is_opted_out:
        contact.is_opted_out = is_opted_out
        await record_contact_update(session, contact)
