"""Finds the newest messages that contain the search terms.

A GIN index returns its matches unordered, so sorting those of a common word is slow. Such a word
fills a page from the most recent messages alone, and the index is read only if they do not.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Select, bindparam, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewline.conversations.models import Conversation
from crewline.core.pagination import Cursor, build_page_query, get_cursor_parameters, split_page
from crewline.core.rows import fetch_rows
from crewline.core.schemas import Page
from crewline.messages.models import Message
from crewline.search.contacts import RESULT_COLUMNS
from crewline.search.excerpts import build_excerpt
from crewline.search.models import MESSAGE_VECTOR
from crewline.search.schemas import MessageMatch, SearchResult
from crewline.search.terms import TSQUERY_PARAMETER, SearchTerms

PAGE_SIZE = 20
RECENT_MESSAGE_COUNT = 10_000


def _select_recent_matches() -> Select[UUID]:
    messages = select(Message.id, Message.created_at, MESSAGE_VECTOR).where(
        Message.org_id == bindparam("org_id")
    )
    recent = build_page_query(
        messages, Message.created_at, Message.id, RECENT_MESSAGE_COUNT
    ).subquery()
    return (
        select(recent.c.id)
        .where(recent.c.search_vector.bool_op("@@")(TSQUERY_PARAMETER))
        .order_by(recent.c.created_at.desc(), recent.c.id.desc())
        .limit(literal_column(str(PAGE_SIZE + 1)))
    )


def _select_indexed_matches() -> Select[UUID]:
    # MATERIALIZED keeps the planner from reading all messages in time order instead.
    matches = (
        select(Message.id, Message.org_id, Message.created_at)
        .where(MESSAGE_VECTOR.bool_op("@@")(TSQUERY_PARAMETER))
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    match = aliased(Message, matches)
    query = select(match.id).where(match.org_id == bindparam("org_id"))
    return build_page_query(query, match.created_at, match.id, PAGE_SIZE)


def _build_query(message_ids: Select[UUID]) -> Executable:
    page = message_ids.subquery()
    return (
        select(
            *RESULT_COLUMNS,
            Message.id,
            Message.kind,
            Message.body,
            Message.body_original,
            Message.translations,
            Message.created_at.label("timestamp"),
        )
        .join_from(page, Message, Message.id == page.c.id)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .order_by(Message.created_at.desc(), Message.id.desc())
    )


RECENT_QUERY = _build_query(_select_recent_matches())
INDEXED_QUERY = _build_query(_select_indexed_matches())


async def search_messages(
    session: AsyncSession, *, org_id: UUID, terms: SearchTerms, cursor: Cursor | None
) -> Page[SearchResult]:
    parameters = get_cursor_parameters(cursor)
    parameters |= {"org_id": org_id, "tsquery": terms.build_message_tsquery()}
    rows = await fetch_rows(session, RECENT_QUERY, parameters)
    if len(rows) <= PAGE_SIZE:
        rows = await fetch_rows(session, INDEXED_QUERY, parameters)
    rows, next_cursor = split_page(rows, PAGE_SIZE, lambda row: Cursor(row["timestamp"], row["id"]))
    results = [_build_result(row, terms) for row in rows]
    return Page[SearchResult](items=results, next_cursor=next_cursor)


def _build_result(row: dict[str, Any], terms: SearchTerms) -> SearchResult:
    texts = [row["body"], row["body_original"] or "", *(row["translations"] or {}).values()]
    match = MessageMatch(id=row["id"], kind=row["kind"], excerpt=build_excerpt(texts, terms.words))
    return SearchResult.model_validate(row | {"message": match})
