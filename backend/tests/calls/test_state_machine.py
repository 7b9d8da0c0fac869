from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from hypothesis import given, strategies

from crewline.calls.models import Call
from crewline.calls.state_machine import (
    MAX_CALL_DURATION,
    MEDIA_TIMEOUT,
    get_disconnect_reason,
    get_timeout_reason,
    set_answered,
    set_ended,
    set_recording,
)
from crewline.conversations.call_types import CallEndReason, CallState
from crewline.conversations.message_types import MessageDirection

START = datetime(2027, 1, 12, 9, tzinfo=UTC)


@strategies.composite
def build_live_call(draw):
    call = Call(
        direction=draw(strategies.sampled_from(MessageDirection)),
        state=CallState.RINGING,
        started_at=START,
        ringing_user_ids=[uuid4()],
        remote_sdp="v=0",
        pending_sdp="v=0",
    )
    if transition := draw(strategies.sampled_from([None, set_answered, set_recording])):
        transition(call, START)
    return call


@given(build_live_call())
def test_every_live_call_times_out(call):
    assert get_timeout_reason(call, START + MAX_CALL_DURATION) is not None


@given(build_live_call(), strategies.integers(200, 699))
def test_disconnected_call_neither_rings_nor_keeps_sdp(call, sip_status):
    set_ended(call, get_disconnect_reason(call, sip_status), START)

    assert call.state != CallState.RINGING
    assert (call.ringing_user_ids, call.remote_sdp, call.pending_sdp) == ([], None, None)


def test_answer_whose_audio_never_connected_is_a_missed_call():
    call = Call(direction=MessageDirection.IN, started_at=START, media_missing_since=START)
    set_answered(call, START)

    set_ended(call, CallEndReason.CONNECTION_LOST, START + MEDIA_TIMEOUT)

    assert call.state == CallState.MISSED


@pytest.mark.parametrize(
    ("minute_count", "expected_reason"), [(239, None), (240, CallEndReason.COMPLETED)]
)
def test_answered_call_lasts_at_most_4_hours(minute_count, expected_reason):
    call = Call(direction=MessageDirection.IN, started_at=START)
    set_answered(call, START)

    assert get_timeout_reason(call, START + timedelta(minutes=minute_count)) == expected_reason
