from uuid import UUID

from fastapi import APIRouter

from crewline.assistant import service
from crewline.assistant.schemas import AssistantDecision, AssistantPreviewRequest
from crewline.auth.dependencies import RequestAdmin, RequestUser
from crewline.quotes.schemas import QuoteResponse
from crewline.runtime.dependencies import DatabaseSession, RequestContext

router = APIRouter(tags=["assistant"])


@router.post("/assistant/preview")
async def preview_assistant_decision(
    body: AssistantPreviewRequest,
    context: RequestContext,
    session: DatabaseSession,
    admin: RequestAdmin,
) -> AssistantDecision:
    """Return what the assistant would do with a customer's question. Nothing is sent or stored."""
    await context.commit_transaction(session)
    return await service.preview_decision(
        context, org_id=admin.org_id, language=admin.language, question=body.question
    )


@router.post("/conversations/{conversation_id}/quotes/ai-draft")
async def draft_quote_with_ai(
    conversation_id: UUID, context: RequestContext, session: DatabaseSession, user: RequestUser
) -> QuoteResponse:
    await context.commit_transaction(session)
    quote = await service.draft_quote(context, org_id=user.org_id, conversation_id=conversation_id)
    return QuoteResponse.model_validate(quote)
