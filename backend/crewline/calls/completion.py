"""Ends a locked call and writes it to its thread."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.models import Attachment
from crewline.calls.cards import build_card_message, update_card
from crewline.calls.history import set_calls_seen
from crewline.calls.models import Call
from crewline.calls.out_of_hours import send_out_of_hours_message
from crewline.calls.schemas import CallEndedEvent, SeenCallsRequest
from crewline.calls.state_machine import is_missed, set_ended
from crewline.conversations.call_types import CallEndReason, CallState, TranscriptStatus
from crewline.conversations.service import add_unread_activity
from crewline.core.clock import get_current_time
from crewline.core.events import record_event
from crewline.messages.models import Message
from crewline.messages.notification_texts import describe_message
from crewline.messages.service import insert_message, set_last_message
from crewline.notifications.recipients import list_responsible_user_ids
from crewline.notifications.service import notify_users


async def end_call(
    session: AsyncSession,
    call: Call,
    reason: CallEndReason,
    *,
    recording: Attachment | None = None,
    transcript_status: TranscriptStatus | None = None,
) -> None:
    recording_seconds = recording.duration_seconds if recording else None
    set_ended(call, reason, get_current_time(), recording_seconds=recording_seconds)
    conversation = call.conversation
    message = build_card_message(call, recording, transcript_status)
    await insert_message(session, conversation, message)
    call.message = message
    if is_missed(call):
        await _report_missed_call(session, call, message)
    elif call.state != CallState.FAILED:
        selection = SeenCallsRequest(conversation_id=conversation.id)
        await set_calls_seen(session, selection, org_id=call.org_id)
    set_last_message(session, conversation, message)
    call.version += 1
    record_event(session, CallEndedEvent(data=call), org_id=call.org_id)


async def _report_missed_call(session: AsyncSession, call: Call, message: Message) -> None:
    conversation = call.conversation
    add_unread_activity(conversation)
    user_ids = await list_responsible_user_ids(session, conversation)
    notify_users(session, conversation, describe_message(message), user_ids=user_ids)
    if call.is_out_of_hours:
        update_card(
            session, call, out_of_hours_result=await send_out_of_hours_message(session, call)
        )
