"""What a user does to a locked call. The controller passes the result to the gateway."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.identity import Member
from crewline.calls.completion import end_call
from crewline.calls.models import IS_LIVE, Call
from crewline.calls.service import notify_controller, record_call_update
from crewline.calls.state_machine import set_answered
from crewline.collaboration.service import assign_conversation
from crewline.conversations.call_types import CallEndReason, CallState
from crewline.core.clock import get_current_time
from crewline.core.database import acquire_advisory_lock
from crewline.core.errors import ConflictError, ErrorCode

MAX_PENDING_TONE_COUNT = 64


async def require_idle_user(session: AsyncSession, user: Member) -> None:
    """Raise if user is in a call, and block their other requests to join one until the commit."""
    await acquire_advisory_lock(session, f"call-user:{user.id}")
    query = select(Call.id).filter_by(org_id=user.org_id, user_id=user.id).where(IS_LIVE)
    if call_id := await session.scalar(query):
        raise ConflictError(ErrorCode.ALREADY_IN_CALL, f"user_id={user.id} is in call_id={call_id}")


async def answer_call(session: AsyncSession, call: Call, user: Member, *, sdp: str) -> None:
    _require_live_call(call)
    if call.auth_session_id == user.auth_session_id:
        return
    if call.state == CallState.ANSWERED:
        detail = f"call_id={call.id} was answered by user_id={call.user_id}"
        raise ConflictError(ErrorCode.CALL_ALREADY_ANSWERED, detail)
    if user.id not in call.ringing_user_ids:
        raise ConflictError(
            ErrorCode.CALL_ENDED, f"call_id={call.id} does not ring user_id={user.id}"
        )
    await require_idle_user(session, user)
    set_answered(call, get_current_time())
    call.user_id = user.id
    call.auth_session_id = user.auth_session_id
    call.pending_sdp = sdp
    call.media_missing_since = call.answered_at
    if call.conversation.assignee_id is None:
        await assign_conversation(session, call.conversation, assignee_id=user.id, actor_id=user.id)
    record_call_update(session, call)
    await notify_controller(session, call)


async def decline_call(session: AsyncSession, call: Call, user: Member) -> None:
    if user.id in call.ringing_user_ids:
        call.ringing_user_ids = [item for item in call.ringing_user_ids if item != user.id]
        record_call_update(session, call)
        await notify_controller(session, call)


async def hang_up_call(session: AsyncSession, call: Call, user: Member) -> None:
    if call.ended_at is None:
        _require_call_device(call, user)
        is_answered = call.state == CallState.ANSWERED
        await end_call(
            session, call, CallEndReason.COMPLETED if is_answered else CallEndReason.CANCELLED
        )
        await notify_controller(session, call)


async def queue_tones(session: AsyncSession, call: Call, user: Member, *, tones: str) -> None:
    _require_live_call(call)
    _require_call_device(call, user)
    if len(call.pending_tones + tones) > MAX_PENDING_TONE_COUNT:
        detail = f"call_id={call.id} exceeds the limit of {MAX_PENDING_TONE_COUNT} unsent tones"
        raise ConflictError(ErrorCode.CONFLICT, detail)
    call.pending_tones += tones
    await notify_controller(session, call)


def _require_live_call(call: Call) -> None:
    if call.ended_at is not None:
        raise ConflictError(
            ErrorCode.CALL_ENDED, f"call_id={call.id} ended with state={call.state}"
        )


def _require_call_device(call: Call, user: Member) -> None:
    if call.auth_session_id != user.auth_session_id:
        raise ConflictError(
            ErrorCode.CONFLICT, f"call_id={call.id} does not belong to this session"
        )
