from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from crewline.auth.dependencies import RequestUser
from crewline.conversations.dependencies import LockedConversation
from crewline.conversations.entities import lock_conversation_entity
from crewline.conversations.models import Conversation
from crewline.conversations.service import get_conversation
from crewline.core.database import get_org_entity
from crewline.core.schemas import Page
from crewline.quotes import defaults, sending, service
from crewline.quotes.document import render_document
from crewline.quotes.models import Quote
from crewline.quotes.schemas import (
    QuoteDefaultsResponse,
    QuoteDocumentResponse,
    QuoteRequest,
    QuoteResponse,
    QuoteSendRequest,
    QuoteUpdateRequest,
)
from crewline.runtime.dependencies import DatabaseSession, RequestContext

router = APIRouter(tags=["quotes"])


async def lock_path_quote(
    quote_id: UUID, session: DatabaseSession, user: RequestUser
) -> tuple[Conversation, Quote]:
    return await lock_conversation_entity(session, Quote, org_id=user.org_id, entity_id=quote_id)


LockedQuote = Annotated[tuple[Conversation, Quote], Depends(lock_path_quote)]


@router.get("/conversations/{conversation_id}/quotes")
async def list_quotes(
    conversation_id: UUID, session: DatabaseSession, user: RequestUser
) -> Page[QuoteResponse]:
    """List the conversation's drafts and sent quotes, newest first."""
    conversation = await get_conversation(
        session, org_id=user.org_id, conversation_id=conversation_id
    )
    return Page[QuoteResponse](items=await service.list_quotes(session, conversation))


@router.get("/conversations/{conversation_id}/quote-defaults")
async def get_quote_defaults(
    conversation_id: UUID, session: DatabaseSession, user: RequestUser
) -> QuoteDefaultsResponse:
    conversation = await get_conversation(
        session, org_id=user.org_id, conversation_id=conversation_id
    )
    return await defaults.get_quote_defaults(session, conversation)


@router.post("/conversations/{conversation_id}/quotes")
async def create_quote(
    body: QuoteRequest, conversation: LockedConversation, session: DatabaseSession
) -> QuoteResponse:
    return QuoteResponse.model_validate(await service.create_draft(session, conversation, body))


@router.get("/quotes/{quote_id}")
async def get_quote(quote_id: UUID, session: DatabaseSession, user: RequestUser) -> QuoteResponse:
    quote = await get_org_entity(session, Quote, org_id=user.org_id, entity_id=quote_id)
    return QuoteResponse.model_validate(quote)


@router.put("/quotes/{quote_id}")
async def update_quote(
    body: QuoteUpdateRequest, locked: LockedQuote, session: DatabaseSession
) -> QuoteResponse:
    _, quote = locked
    service.update_draft(session, quote, body)
    return QuoteResponse.model_validate(quote)


@router.delete("/quotes/{quote_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_quote(locked: LockedQuote, session: DatabaseSession) -> None:
    _, quote = locked
    await service.delete_draft(session, quote)


@router.post("/quotes/{quote_id}/duplicate")
async def duplicate_quote(locked: LockedQuote, session: DatabaseSession) -> QuoteResponse:
    """Create a draft with the same lines and a new number."""
    conversation, quote = locked
    request = QuoteRequest(lines=quote.lines, currency=quote.currency)
    return QuoteResponse.model_validate(await service.create_draft(session, conversation, request))


@router.get("/quotes/{quote_id}/document")
async def get_quote_document(
    locked: LockedQuote, context: RequestContext, session: DatabaseSession
) -> QuoteDocumentResponse:
    conversation, quote = locked
    document = await render_document(session, context.settings, conversation, quote)
    return QuoteDocumentResponse.model_validate(document)


@router.post("/quotes/{quote_id}/send")
async def send_quote(
    body: QuoteSendRequest,
    locked: LockedQuote,
    context: RequestContext,
    session: DatabaseSession,
    user: RequestUser,
) -> QuoteResponse:
    conversation, quote = locked
    await sending.send_quote(
        session, context.settings, conversation, quote, body, author_id=user.id
    )
    return QuoteResponse.model_validate(quote)
