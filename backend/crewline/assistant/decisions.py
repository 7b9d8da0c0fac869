"""Turns the model's proposal into a decision. Nothing here stores or sends anything."""

from crewline.assistant.amounts import extract_numbers
from crewline.assistant.callback_times import find_slot, format_slots, select_offered_slots
from crewline.assistant.customer_texts import SLOT_UNAVAILABLE, localize_text
from crewline.assistant.prompt_builder import Inquiry, Prompt, build_prompt, get_language_model
from crewline.assistant.prompts import REPLY_INSTRUCTIONS, ReplyProposal
from crewline.assistant.schemas import AssistantAction, AssistantDecision, UnsureReason
from crewline.callbacks.slots import list_free_slots
from crewline.features.models import FeatureKey
from crewline.features.service import is_feature_enabled
from crewline.providers.language_model import LanguageModelError, ModelUnavailableError
from crewline.runtime.context import ServerContext

SILENT_ACTIONS = {AssistantAction.EMERGENCY, AssistantAction.REQUEST_PERSON, AssistantAction.IGNORE}
# The previous turn gives the subject of a follow-up such as "And on Sundays?".
QUESTION_TURN_COUNT = 2


def build_unsure_decision(reason: UnsureReason) -> AssistantDecision:
    return AssistantDecision(action=AssistantAction.UNSURE, unsure_reason=reason)


def build_failure_decision(error: LanguageModelError) -> AssistantDecision:
    is_unavailable = isinstance(error, ModelUnavailableError)
    return build_unsure_decision(
        UnsureReason.MODEL_UNAVAILABLE if is_unavailable else UnsureReason.INVALID_OUTPUT
    )


async def decide_action(context: ServerContext, inquiry: Inquiry) -> AssistantDecision:
    """Return what the assistant should do, or raise LanguageModelError."""
    language_model = get_language_model(context)
    if inquiry.has_emergency_keyword:
        return AssistantDecision(action=AssistantAction.EMERGENCY)
    question = inquiry.join_customer_texts(QUESTION_TURN_COUNT)
    prompt = await build_prompt(context, inquiry, question=question)
    proposal = await language_model.generate_result(
        instructions=REPLY_INSTRUCTIONS, data=prompt.data, result_type=ReplyProposal
    )

    if proposal.action in SILENT_ACTIONS:
        return AssistantDecision(action=proposal.action)
    if proposal.action == AssistantAction.UNSURE:
        return build_unsure_decision(UnsureReason.NO_ANSWER)
    if not proposal.reply.strip():
        return build_unsure_decision(UnsureReason.INVALID_OUTPUT)
    if proposal.action == AssistantAction.ANSWER:
        return _check_answer(proposal, prompt)
    if proposal.action == AssistantAction.DRAFT_QUOTE:
        return await _check_quote_request(context, inquiry, proposal)
    return await _check_callback(context, inquiry, proposal)


def _accept_if_supported(proposal: ReplyProposal, supporting_text: str) -> AssistantDecision:
    """Accept proposal only if supporting_text contains every number of its reply."""
    if not extract_numbers(proposal.reply) <= extract_numbers(supporting_text):
        return build_unsure_decision(UnsureReason.UNSUPPORTED_AMOUNT)
    return AssistantDecision(
        action=proposal.action, reply=proposal.reply.strip(), language=proposal.language
    )


def _check_answer(proposal: ReplyProposal, prompt: Prompt) -> AssistantDecision:
    cited = [source for key, source in prompt.sources_by_id.items() if key in proposal.source_ids]
    if not cited:
        return build_unsure_decision(UnsureReason.NO_SOURCE)
    decision = _accept_if_supported(proposal, "\n".join(source.text for source in cited))
    decision.sources = list({source.reference.id: source.reference for source in cited}.values())
    return decision


async def _check_quote_request(
    context: ServerContext, inquiry: Inquiry, proposal: ReplyProposal
) -> AssistantDecision:
    async with context.begin_transaction() as session:
        org_id = inquiry.profile.organisation.id
        if not await is_feature_enabled(session, FeatureKey.AI_QUOTES, org_id=org_id):
            return build_unsure_decision(UnsureReason.QUOTES_DISABLED)
    return _accept_if_supported(proposal, supporting_text="")


async def _check_callback(
    context: ServerContext, inquiry: Inquiry, proposal: ReplyProposal
) -> AssistantDecision:
    schedule = inquiry.profile.schedule
    async with context.begin_transaction() as session:
        free_slots = await list_free_slots(
            session,
            schedule,
            org_id=inquiry.profile.organisation.id,
            conversation_id=inquiry.conversation_id,
        )

    chosen_slot = None
    if proposal.action == AssistantAction.BOOK_CALLBACK:
        chosen_slot = find_slot(free_slots, proposal.callback_time, schedule.timezone)
        if chosen_slot is None:
            proposal.action = AssistantAction.OFFER_CALLBACK
            proposal.reply = await localize_text(context, SLOT_UNAVAILABLE, proposal.language)
    slots = [chosen_slot] if chosen_slot else select_offered_slots(free_slots)
    if not slots:
        return build_unsure_decision(UnsureReason.NO_FREE_SLOT)

    slot_list = format_slots(slots, schedule.timezone, proposal.language)
    proposal.reply += f"\n{slot_list}"
    decision = _accept_if_supported(proposal, slot_list)
    if decision.action == AssistantAction.BOOK_CALLBACK:
        decision.callback_at = chosen_slot
    return decision
