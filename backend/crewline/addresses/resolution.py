from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.addresses.models import (
    CONTACT_ADDRESS_VECTOR,
    HAS_LOCATION,
    HAS_POINT,
    MESSAGE_ADDRESS_VECTOR,
)
from crewline.addresses.postal_codes import find_postal_codes
from crewline.addresses.schemas import AddressMatch, AddressSource
from crewline.addresses.words import build_address_tsquery, split_address
from crewline.contacts.models import Contact
from crewline.conversations.models import Conversation
from crewline.messages.models import Message
from crewline.search.models import CONTACT_VECTOR
from crewline.search.terms import TSQUERY_PARAMETER, parse_search_terms

MAX_MATCHES_PER_SOURCE = 5


async def resolve_address(session: AsyncSession, query: str, *, org_id: UUID) -> list[AddressMatch]:
    """Return the exact matches of query and then the approximate ones, each point once."""
    terms = await parse_search_terms(session, query)
    words = split_address(" ".join(terms.words)) if terms else []
    if not words:
        return []
    tsquery = build_address_tsquery(words)
    matches_by_point: dict[tuple[float, float], AddressMatch] = {}
    for match in (
        *await _find_contact_points(session, org_id, tsquery),
        *await _find_shared_locations(session, org_id, tsquery),
        *await find_postal_codes(session, words),
    ):
        matches_by_point.setdefault((match.lat, match.lng), match)
    return list(matches_by_point.values())


async def _find_contact_points(
    session: AsyncSession, org_id: UUID, tsquery: str
) -> list[AddressMatch]:
    is_match = or_(
        CONTACT_ADDRESS_VECTOR.bool_op("@@")(TSQUERY_PARAMETER),
        CONTACT_VECTOR.bool_op("@@")(TSQUERY_PARAMETER),
    )
    query = (
        select(Contact.name, Contact.address, Contact.point)
        .where(Contact.org_id == org_id, HAS_POINT, is_match)
        .order_by(Contact.address, Contact.name)
        .limit(MAX_MATCHES_PER_SOURCE)
    )
    return [
        AddressMatch(
            source=AddressSource.CONTACT,
            label=row.address or row.name,
            contact_name=row.name,
            lat=row.point.lat,
            lng=row.point.lng,
        )
        for row in await session.execute(query, {"tsquery": tsquery})
    ]


async def _find_shared_locations(
    session: AsyncSession, org_id: UUID, tsquery: str
) -> list[AddressMatch]:
    # MATERIALIZED keeps the planner from reading all messages in time order instead.
    matches = (
        select(Message.body, Message.location, Message.conversation_id, Message.created_at)
        .where(Message.org_id == org_id, HAS_LOCATION)
        .where(MESSAGE_ADDRESS_VECTOR.bool_op("@@")(TSQUERY_PARAMETER))
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    query = (
        select(matches.c.body, matches.c.location, Contact.name)
        .join_from(matches, Conversation, Conversation.id == matches.c.conversation_id)
        .join(Conversation.contact)
        .order_by(matches.c.created_at.desc())
        .limit(MAX_MATCHES_PER_SOURCE)
    )
    return [
        AddressMatch(
            source=AddressSource.SHARED_LOCATION,
            label=", ".join(row.body.splitlines()),
            contact_name=row.name,
            lat=row.location.latitude,
            lng=row.location.longitude,
        )
        for row in await session.execute(query, {"tsquery": tsquery})
    ]
