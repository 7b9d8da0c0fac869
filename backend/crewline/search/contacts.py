"""Finds conversations by the contact's name or phone number."""

from uuid import UUID

from sqlalchemy import ColumnElement, Executable, Text, bindparam, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.contacts.models import Contact
from crewline.contacts.schemas import ContactResponse
from crewline.conversations.models import Conversation
from crewline.core.rows import build_json_object, fetch_rows
from crewline.search.models import CONTACT_VECTOR
from crewline.search.schemas import SearchResult
from crewline.search.terms import TSQUERY_PARAMETER, SearchTerms

MAX_RESULT_COUNT = 20
# If more contacts match, an arbitrary selection of this size is ranked.
MAX_CANDIDATE_COUNT = 200

RESULT_COLUMNS = (
    Conversation.id.label("conversation_id"),
    Conversation.number_id,
    select(build_json_object(Contact, ContactResponse))
    .where(Contact.id == Conversation.contact_id)
    .label("contact"),
)


def _build_query(condition: ColumnElement[bool]) -> Executable:
    # Planned without the limit, the matches are read from an index and not by a table scan.
    matches = (
        select(Contact.id)
        .where(Contact.org_id == bindparam("org_id"), condition)
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    candidates = select(matches).limit(literal_column(str(MAX_CANDIDATE_COUNT))).subquery()
    return (
        select(*RESULT_COLUMNS, Conversation.last_activity_at.label("timestamp"))
        .join_from(candidates, Conversation, Conversation.contact_id == candidates.c.id)
        .order_by(Conversation.last_activity_at.desc())
        .limit(literal_column(str(MAX_RESULT_COUNT)))
    )


NAME_QUERY = _build_query(CONTACT_VECTOR.bool_op("@@")(TSQUERY_PARAMETER))
PHONE_QUERY = _build_query(
    Contact.phone_e164.like(select(bindparam("pattern", type_=Text)).scalar_subquery())
)


async def search_contacts(
    session: AsyncSession, *, org_id: UUID, terms: SearchTerms
) -> list[SearchResult]:
    if terms.phone_digits:
        query, parameters = PHONE_QUERY, {"pattern": f"%{terms.phone_digits}%"}
    else:
        query, parameters = NAME_QUERY, {"tsquery": terms.build_name_tsquery()}
    rows = await fetch_rows(session, query, {"org_id": org_id, **parameters})
    return [SearchResult.model_validate(row) for row in rows]
