"""Carries out a decision in a locked conversation. No action assigns it or sends a quote."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.assistant.decisions import build_unsure_decision
from crewline.assistant.note_texts import NOTES_BY_OUTCOME
from crewline.assistant.prompt_builder import Inquiry
from crewline.assistant.schemas import AssistantAction, AssistantDecision, UnsureReason
from crewline.callbacks import service as callback_service
from crewline.callbacks.models import CallbackCreator
from crewline.callbacks.schemas import MAX_NOTE_LENGTH, CallbackChanges, CallbackRequest
from crewline.callbacks.slots import list_free_slots
from crewline.conversations.message_types import AuthorType, MessageKind
from crewline.conversations.models import Conversation
from crewline.core.database import acquire_advisory_lock
from crewline.core.jobs import enqueue_job
from crewline.messages.models import Message
from crewline.messages.notes import add_note
from crewline.messages.replies import queue_outbound_message
from crewline.messages.service import set_last_message
from crewline.notifications.recipients import list_escalation_user_ids
from crewline.notifications.service import notify_users
from crewline.translation.jobs import TranslateMessageJob

ESCALATING_ACTIONS = {AssistantAction.EMERGENCY, AssistantAction.REQUEST_PERSON}


async def apply_decision(
    session: AsyncSession, conversation: Conversation, inquiry: Inquiry, decision: AssistantDecision
) -> None:
    if decision.callback_at and not await _book_slot(
        session, conversation, inquiry, decision.callback_at
    ):
        decision = build_unsure_decision(UnsureReason.NO_FREE_SLOT)
    if decision.reply:
        await _queue_reply(session, conversation, decision)
    if note := NOTES_BY_OUTCOME.get(decision.unsure_reason or decision.action):
        body = note.nl if inquiry.profile.organisation.default_language == "nl" else note.en
        await add_note(session, conversation, body=body, author_type=AuthorType.AI)
        if decision.action in ESCALATING_ACTIONS:
            user_ids = await list_escalation_user_ids(session, conversation)
            notify_users(session, conversation, note, user_ids=user_ids)


async def _queue_reply(
    session: AsyncSession, conversation: Conversation, decision: AssistantDecision
) -> None:
    reply = Message(
        kind=MessageKind.TEXT,
        body=decision.reply,
        author_type=AuthorType.AI,
        sources=decision.sources,
    )
    await queue_outbound_message(session, conversation, reply)
    set_last_message(session, conversation, reply)
    enqueue_job(session, TranslateMessageJob(org_id=reply.org_id, message_id=reply.id))


async def _book_slot(
    session: AsyncSession, conversation: Conversation, inquiry: Inquiry, slot: datetime
) -> bool:
    """Book slot, or move the conversation's callback to it. Return False if it is taken."""
    await acquire_advisory_lock(session, f"callback-slots:{conversation.org_id}")
    if slot not in await list_free_slots(
        session,
        inquiry.profile.schedule,
        org_id=conversation.org_id,
        conversation_id=conversation.id,
    ):
        return False
    if callback := await callback_service.find_booked_callback(session, conversation):
        changes = CallbackChanges(due_at=slot)
        await callback_service.update_callback(session, callback, changes, user_id=None)
    else:
        # The turn before the choice of a time says why the customer wants the call.
        note = inquiry.join_customer_texts(turn_count=2)[:MAX_NOTE_LENGTH]
        await callback_service.create_callback(
            session,
            conversation,
            CallbackRequest(due_at=slot, note=note),
            created_by=CallbackCreator.AI,
        )
    return True
