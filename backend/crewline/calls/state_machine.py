"""The states of a call and their timeouts. Nothing here performs I/O."""

from datetime import datetime, timedelta

from crewline.calls.models import Call
from crewline.conversations.call_types import CallEndReason, CallState
from crewline.conversations.message_types import MessageDirection

INBOUND_RING_TIMEOUT = timedelta(seconds=25)
OUTBOUND_RING_TIMEOUT = timedelta(seconds=60)
MEDIA_TIMEOUT = timedelta(seconds=20)
MAX_CALL_DURATION = timedelta(hours=4)
MAX_GREETING_DURATION = timedelta(minutes=1)
# The gateway ends a recording at its own limit. This one applies if that fails.
VOICEMAIL_TIMEOUT = timedelta(minutes=5)

END_REASONS_BY_SIP_STATUS = {
    **dict.fromkeys((486, 600, 603), CallEndReason.BUSY),
    **dict.fromkeys((408, 480, 487), CallEndReason.NO_ANSWER),
    **dict.fromkeys((404, 410, 484, 485, 604), CallEndReason.INVALID_NUMBER),
}
FAILURE_REASONS = (
    CallEndReason.INVALID_NUMBER,
    CallEndReason.CARRIER_ERROR,
    CallEndReason.CONNECTION_LOST,
)


def is_voicemail_due(call: Call, now: datetime) -> bool:
    if call.direction == MessageDirection.OUT or call.state != CallState.RINGING:
        return False
    return not call.ringing_user_ids or now >= call.started_at + INBOUND_RING_TIMEOUT


def get_timeout_reason(call: Call, now: datetime) -> CallEndReason | None:
    """Return why the live call must end at now, or None if it may continue."""
    elapsed = now - (call.answered_at or call.started_at)
    if call.media_missing_since and now >= call.media_missing_since + MEDIA_TIMEOUT:
        return CallEndReason.CONNECTION_LOST
    if call.state == CallState.RINGING and elapsed >= OUTBOUND_RING_TIMEOUT:
        return CallEndReason.NO_ANSWER
    if call.state == CallState.VOICEMAIL and elapsed >= VOICEMAIL_TIMEOUT:
        return CallEndReason.NO_ANSWER
    return CallEndReason.COMPLETED if elapsed >= MAX_CALL_DURATION else None


def get_disconnect_reason(call: Call, sip_status: int) -> CallEndReason:
    if call.state == CallState.ANSWERED:
        return CallEndReason.COMPLETED
    if call.direction == MessageDirection.IN:
        return CallEndReason.CANCELLED
    return END_REASONS_BY_SIP_STATUS.get(sip_status, CallEndReason.CARRIER_ERROR)


def is_missed(call: Call) -> bool:
    return call.direction == MessageDirection.IN and call.state in (
        CallState.MISSED,
        CallState.VOICEMAIL,
    )


def set_answered(call: Call, now: datetime) -> None:
    call.state = CallState.ANSWERED
    call.answered_at = now
    call.ringing_user_ids = []


def set_recording(call: Call, now: datetime) -> None:
    set_answered(call, now)
    call.state = CallState.VOICEMAIL


def set_ended(
    call: Call, reason: CallEndReason, now: datetime, *, recording_seconds: float | None = None
) -> None:
    # media_missing_since still has its initial value if the device's audio never arrived.
    has_failed_to_connect = (
        reason == CallEndReason.CONNECTION_LOST and call.media_missing_since == call.answered_at
    )
    if recording_seconds is not None:
        call.duration_sec = round(recording_seconds)
    elif call.state == CallState.ANSWERED and call.answered_at and not has_failed_to_connect:
        call.duration_sec = round((now - call.answered_at).total_seconds())
    elif call.direction == MessageDirection.OUT and reason in FAILURE_REASONS:
        call.state = CallState.FAILED
    else:
        call.state = CallState.MISSED
    call.ended_at = now
    call.end_reason = reason
    call.is_unseen = is_missed(call)
    call.ringing_user_ids = []
    call.pending_tones = ""
    call.remote_sdp = call.pending_sdp = call.media_missing_since = None
