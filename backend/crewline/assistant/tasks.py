from crewline.assistant import eligibility
from crewline.assistant.actions import apply_decision
from crewline.assistant.customer_texts import AI_DISCLOSURE, localize_text
from crewline.assistant.decisions import (
    build_failure_decision,
    build_unsure_decision,
    decide_action,
)
from crewline.assistant.jobs import AnswerCustomerJob
from crewline.assistant.models import AssistantTurn
from crewline.assistant.prompt_builder import Inquiry
from crewline.assistant.quote_drafts import propose_quote
from crewline.assistant.schemas import AssistantAction, AssistantDecision, UnsureReason
from crewline.assistant.service import load_inquiry
from crewline.conversations.service import get_conversation, lock_conversation
from crewline.providers.language_model import LanguageModelError
from crewline.quotes.service import create_draft
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

tasks = TaskRouter()


@tasks.handle_job(AnswerCustomerJob)
async def answer_customer(context: ServerContext, job: AnswerCustomerJob) -> None:
    async with context.begin_transaction() as session:
        conversation = await get_conversation(
            session, org_id=job.org_id, conversation_id=job.conversation_id
        )
        if not await eligibility.can_answer_message(session, conversation, job.message_id):
            return
        inquiry = await load_inquiry(session, conversation)
        turn_count = await eligibility.count_recent_turns(session, conversation)
        is_first_reply = not await eligibility.has_assistant_replied(session, conversation)

    quote_request = None
    try:
        decision = await _decide_within_limit(context, inquiry, turn_count)
        if decision.language and is_first_reply:
            disclosure = await localize_text(context, AI_DISCLOSURE, decision.language)
            decision.reply = f"{disclosure}\n\n{decision.reply}"
        if decision.action == AssistantAction.DRAFT_QUOTE:
            quote_request = await propose_quote(context, conversation, inquiry)
    except LanguageModelError as error:
        decision = build_failure_decision(error)

    async with context.begin_transaction() as session:
        conversation = await lock_conversation(
            session, org_id=job.org_id, conversation_id=job.conversation_id
        )
        if not await eligibility.can_answer_message(session, conversation, job.message_id):
            return
        session.add(AssistantTurn(message_id=job.message_id, conversation_id=conversation.id))
        if quote_request is not None:
            await create_draft(session, conversation, quote_request, is_ai_draft=True)
        await apply_decision(session, conversation, inquiry, decision)


async def _decide_within_limit(
    context: ServerContext, inquiry: Inquiry, turn_count: int
) -> AssistantDecision:
    """The limit stops a loop with another bot. It leaves one note, and hides no emergency."""
    if turn_count < eligibility.MAX_TURNS_PER_HOUR or inquiry.has_emergency_keyword:
        return await decide_action(context, inquiry)
    if turn_count == eligibility.MAX_TURNS_PER_HOUR:
        return build_unsure_decision(UnsureReason.REPLY_LIMIT_REACHED)
    return AssistantDecision(action=AssistantAction.IGNORE)
