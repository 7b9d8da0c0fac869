"""The assistant's entry points: a customer's message, "Try a question" and "Draft with AI"."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.assistant.decisions import build_failure_decision, decide_action
from crewline.assistant.history import MAX_TURN_LENGTH, build_prompt_messages, load_chat_messages
from crewline.assistant.jobs import AnswerCustomerJob
from crewline.assistant.organisation_profile import load_organisation_profile
from crewline.assistant.prompt_builder import Inquiry
from crewline.assistant.prompts import PromptMessage
from crewline.assistant.quote_drafts import propose_quote
from crewline.assistant.schemas import AssistantDecision
from crewline.conversations.models import Conversation
from crewline.conversations.opt_out import parse_opt_out_keyword
from crewline.conversations.service import get_conversation, lock_conversation
from crewline.core.clock import get_current_time
from crewline.core.errors import ErrorCode, UnavailableError
from crewline.core.jobs import enqueue_job
from crewline.features.models import FeatureKey
from crewline.features.service import require_feature
from crewline.messages.models import Message
from crewline.numbers.models import AiMode, BusinessNumber
from crewline.numbers.service import list_numbers
from crewline.providers.language_model import LanguageModelError
from crewline.quotes.models import Quote
from crewline.quotes.service import create_draft
from crewline.runtime.context import ServerContext

# Only the job of a burst's last message finds that message to be the latest, and answers.
DEBOUNCE_DELAY = timedelta(seconds=3)


async def schedule_answer(
    session: AsyncSession, conversation: Conversation, message: Message
) -> None:
    number = await session.get_one(BusinessNumber, conversation.number_id)
    is_opt_out_keyword = parse_opt_out_keyword(message.body) is not None
    if number.ai_mode != AiMode.NEVER and not is_opt_out_keyword:
        job = AnswerCustomerJob(
            org_id=message.org_id, conversation_id=conversation.id, message_id=message.id
        )
        enqueue_job(session, job, run_at=get_current_time() + DEBOUNCE_DELAY)


async def load_inquiry(session: AsyncSession, conversation: Conversation) -> Inquiry:
    number = await session.get_one(BusinessNumber, conversation.number_id)
    return Inquiry(
        profile=await load_organisation_profile(session, org_id=conversation.org_id, number=number),
        customer_language=conversation.contact.language,
        messages=build_prompt_messages(await load_chat_messages(session, conversation)),
        conversation_id=conversation.id,
    )


async def preview_decision(
    context: ServerContext, *, org_id: UUID, language: str, question: str
) -> AssistantDecision:
    async with context.begin_transaction() as session:
        first_number = next(iter(await list_numbers(session, org_id=org_id)), None)
        profile = await load_organisation_profile(session, org_id=org_id, number=first_number)
    message = PromptMessage(author="customer", text=question[-MAX_TURN_LENGTH:])
    try:
        return await decide_action(context, Inquiry(profile, language, [message]))
    except LanguageModelError as error:
        return build_failure_decision(error)


async def draft_quote(context: ServerContext, *, org_id: UUID, conversation_id: UUID) -> Quote:
    async with context.begin_transaction() as session:
        conversation = await get_conversation(
            session, org_id=org_id, conversation_id=conversation_id
        )
        await require_feature(session, FeatureKey.AI_QUOTES, org_id=org_id)
        inquiry = await load_inquiry(session, conversation)
    try:
        request = await propose_quote(context, conversation, inquiry)
    except LanguageModelError as error:
        raise UnavailableError(ErrorCode.QUOTE_DRAFT_FAILED, str(error)) from error
    async with context.begin_transaction() as session:
        conversation = await lock_conversation(
            session, org_id=org_id, conversation_id=conversation_id
        )
        return await create_draft(session, conversation, request, is_ai_draft=True)
