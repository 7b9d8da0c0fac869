"""Applies what the gateway reports to a locked, live call."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.calls.completion import end_call
from crewline.calls.models import Call
from crewline.calls.service import record_call_update
from crewline.calls.state_machine import get_disconnect_reason, set_answered
from crewline.conversations.call_types import CallEndReason, CallState
from crewline.conversations.message_types import MessageDirection
from crewline.core.clock import get_current_time
from crewline.providers.telephony.gateway import CallDisconnected, CallProgressed, MediaChanged


async def apply_gateway_event(
    session: AsyncSession, call: Call, event: CallProgressed | MediaChanged | CallDisconnected
) -> None:
    match event:
        case CallProgressed():
            _apply_progress(session, call, event)
        case MediaChanged():
            call.media_missing_since = None if event.is_receiving else get_current_time()
        # A voicemail ends when its recording is stored.
        case CallDisconnected() if call.state != CallState.VOICEMAIL:
            await end_call(session, call, get_disconnect_reason(call, event.sip_status))


async def resume_answered_call(session: AsyncSession, call: Call) -> None:
    """Replace the events that were lost while no controller was connected."""
    if call.remote_sdp is None:
        await end_call(session, call, CallEndReason.CONNECTION_LOST)
    else:
        _apply_progress(session, call, CallProgressed(call.id, sdp=None, is_answered=True))
        call.media_missing_since = None


def _apply_progress(session: AsyncSession, call: Call, event: CallProgressed) -> None:
    if call.direction == MessageDirection.IN or call.state != CallState.RINGING:
        return
    now = get_current_time()
    if event.sdp is not None and call.remote_sdp is None:
        call.remote_sdp = event.sdp
        call.media_missing_since = now
    if event.is_answered:
        set_answered(call, now)
    record_call_update(session, call)
