from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from crewline.auth.dependencies import RequestUser
from crewline.calls import actions
from crewline.calls.models import Call
from crewline.calls.outbound import start_outbound_call
from crewline.calls.schemas import (
    AnswerCallRequest,
    CallDetailResponse,
    CallResponse,
    StartCallRequest,
    TonesRequest,
)
from crewline.calls.service import build_call_detail, load_call, lock_call
from crewline.core.errors import ErrorCode, UnavailableError
from crewline.runtime.dependencies import DatabaseSession, RequestContext

router = APIRouter(prefix="/calls")


async def lock_path_call(call_id: UUID, session: DatabaseSession, user: RequestUser) -> Call:
    return await lock_call(session, org_id=user.org_id, call_id=call_id)


LockedCall = Annotated[Call, Depends(lock_path_call)]


@router.post("")
async def start_call(
    body: StartCallRequest, context: RequestContext, session: DatabaseSession, user: RequestUser
) -> CallDetailResponse:
    if context.providers.connect_call_gateway is None:
        raise UnavailableError(ErrorCode.CALLS_NOT_CONFIGURED, "JANUS_URL is not set")
    return build_call_detail(await start_outbound_call(session, body, user), user)


@router.get("/{call_id}")
async def get_call(
    call_id: UUID, session: DatabaseSession, user: RequestUser
) -> CallDetailResponse:
    return build_call_detail(await load_call(session, org_id=user.org_id, call_id=call_id), user)


@router.post("/{call_id}/answer")
async def answer_call(
    body: AnswerCallRequest, call: LockedCall, session: DatabaseSession, user: RequestUser
) -> CallDetailResponse:
    await actions.answer_call(session, call, user, sdp=body.sdp)
    return build_call_detail(call, user)


@router.post("/{call_id}/decline")
async def decline_call(
    call: LockedCall, session: DatabaseSession, user: RequestUser
) -> CallResponse:
    await actions.decline_call(session, call, user)
    return CallResponse.model_validate(call)


@router.post("/{call_id}/hang-up")
async def hang_up_call(
    call: LockedCall, session: DatabaseSession, user: RequestUser
) -> CallResponse:
    await actions.hang_up_call(session, call, user)
    return CallResponse.model_validate(call)


@router.post("/{call_id}/tones", status_code=HTTPStatus.NO_CONTENT)
async def send_call_tones(
    body: TonesRequest, call: LockedCall, session: DatabaseSession, user: RequestUser
) -> None:
    await actions.queue_tones(session, call, user, tones=body.tones)
