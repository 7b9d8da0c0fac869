from datetime import timedelta
from uuid import uuid4

from fastapi import APIRouter
from sqlalchemy import update

from crewline.auth.dependencies import RequestUser
from crewline.calls.jobs import SendRingTestJob
from crewline.calls.pushes import list_call_devices
from crewline.calls.schemas import CallSettingsRequest, CallSettingsResponse, RingTestResponse
from crewline.calls.sip_accounts import list_registered_number_ids
from crewline.core.clock import get_current_time
from crewline.core.jobs import enqueue_job
from crewline.runtime.dependencies import DatabaseSession, RequestContext
from crewline.users.models import User

# Long enough for the user to lock the phone or close the app.
RING_TEST_DELAY = timedelta(seconds=5)

router = APIRouter(prefix="/me")


@router.get("/call-settings")
async def get_call_settings(session: DatabaseSession, user: RequestUser) -> CallSettingsResponse:
    return CallSettingsResponse(
        is_receiving_calls=(await session.get_one(User, user.id)).is_receiving_calls,
        registered_number_ids=await list_registered_number_ids(session, org_id=user.org_id),
    )


@router.put("/call-settings")
async def update_call_settings(
    body: CallSettingsRequest, session: DatabaseSession, user: RequestUser
) -> CallSettingsResponse:
    await session.execute(
        update(User).filter_by(id=user.id).values(is_receiving_calls=body.is_receiving_calls)
    )
    return await get_call_settings(session, user)


@router.post("/test-ring")
async def request_test_ring(
    context: RequestContext, session: DatabaseSession, user: RequestUser
) -> RingTestResponse:
    """Ring the user's devices after delaySec, by push and by a call.test event."""
    job = SendRingTestJob(org_id=user.org_id, user_id=user.id, call_id=uuid4())
    enqueue_job(session, job, run_at=get_current_time() + RING_TEST_DELAY)
    devices = await list_call_devices(session, org_id=user.org_id, user_ids=[user.id])
    has_token = any(device.auth_session_id == user.auth_session_id for device in devices)
    return RingTestResponse(
        call_id=job.call_id,
        delay_sec=RING_TEST_DELAY.seconds,
        has_push=has_token and context.providers.push_relay is not None,
    )
