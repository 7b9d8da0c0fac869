"""Drafts. The caller of a function that writes holds the lock on the conversation."""

from collections.abc import Sequence
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, ErrorCode
from crewline.core.events import record_event
from crewline.organisations.models import Organisation
from crewline.quotes.defaults import get_quote_defaults
from crewline.quotes.models import Quote, QuoteCounter, QuoteStatus
from crewline.quotes.schemas import QuoteRequest, QuoteUpdatedEvent, QuoteUpdateRequest


async def list_quotes(session: AsyncSession, conversation: Conversation) -> Sequence[Quote]:
    query = select(Quote).filter_by(conversation_id=conversation.id)
    return (await session.scalars(query.order_by(Quote.created_at.desc()))).all()


async def create_draft(
    session: AsyncSession,
    conversation: Conversation,
    request: QuoteRequest,
    *,
    is_ai_draft: bool = False,
) -> Quote:
    """Store a draft under the next number, or update it if request.id is already stored."""
    if request.id and (stored_quote := await session.get(Quote, request.id)):
        if stored_quote.conversation_id != conversation.id:
            raise ConflictError(ErrorCode.CONFLICT, f"id={request.id} is already in use")
        update_draft(session, stored_quote, request)
        return stored_quote

    quote = Quote(
        id=request.id or uuid4(),
        org_id=conversation.org_id,
        conversation_id=conversation.id,
        number=await _issue_number(session, conversation.org_id),
        lines=request.lines,
        currency=request.currency or (await get_quote_defaults(session, conversation)).currency,
        is_ai_draft=is_ai_draft,
    )
    session.add(quote)
    await session.flush()
    record_quote_update(session, quote)
    return quote


def update_draft(session: AsyncSession, quote: Quote, request: QuoteUpdateRequest) -> None:
    _require_draft(quote)
    quote.lines = request.lines
    quote.currency = request.currency or quote.currency
    record_quote_update(session, quote)


async def delete_draft(session: AsyncSession, quote: Quote) -> None:
    _require_draft(quote)
    await session.delete(quote)
    record_quote_update(session, quote)


def record_quote_update(session: AsyncSession, quote: Quote) -> None:
    record_event(session, QuoteUpdatedEvent(data=quote), org_id=quote.org_id)


def _require_draft(quote: Quote) -> None:
    if quote.status != QuoteStatus.DRAFT:
        detail = f"quote_id={quote.id} has status={quote.status}, expected draft"
        raise ConflictError(ErrorCode.QUOTE_ALREADY_SENT, detail)


async def _issue_number(session: AsyncSession, org_id: UUID) -> str:
    organisation = await session.get_one(Organisation, org_id)
    year = get_current_time().astimezone(ZoneInfo(organisation.timezone)).year
    result = await session.scalars(
        insert(QuoteCounter)
        .values(org_id=org_id, year=year, last_sequence_number=1)
        .on_conflict_do_update(
            index_elements=[QuoteCounter.org_id, QuoteCounter.year],
            set_={"last_sequence_number": QuoteCounter.last_sequence_number + 1},
        )
        .returning(QuoteCounter.last_sequence_number)
    )
    return f"{year}-{result.one():03}"
