"""A contact's opt-out from broadcasts."""

import re

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.models import Contact
from crewline.conversations.service import record_contact_update

STOP_KEYWORDS = {
    *("stop", "unsubscribe", "stop promotions"),
    *("stoppen", "afmelden", "uitschrijven"),
    *("stopp", "abmelden", "abbestellen"),
}
START_KEYWORD = "start"


def parse_opt_out_keyword(body: str) -> bool | None:
    """Return True if body is only a stop keyword, False if it is only START, and else None."""
    keyword = " ".join(re.findall(r"\w+", body.casefold()))
    if keyword in STOP_KEYWORDS:
        return True
    return False if keyword == START_KEYWORD else None


async def set_opt_out(session: AsyncSession, contact: Contact, *, is_opted_out: bool) -> None:
    """Store is_opted_out and record the change. The caller holds the lock on contact."""
    if contact.is_opted_out != is_opted_out:
        contact.is_opted_out = is_opted_out
        await record_contact_update(session, contact)
