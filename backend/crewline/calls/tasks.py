from datetime import timedelta

from sqlalchemy import func, select

from crewline.calls.completion import end_call
from crewline.calls.jobs import (
    ConvertGreetingJob,
    SendRingTestJob,
    SummariseVoicemailJob,
    TranscribeVoicemailJob,
)
from crewline.calls.out_of_hours import update_out_of_hours_result
from crewline.calls.pushes import send_ring_test
from crewline.calls.service import CONTROLLER_LOCK_ID, list_live_call_ids, lock_live_call
from crewline.calls.sip_accounts import set_registration_result
from crewline.calls.state_machine import get_timeout_reason
from crewline.calls.voicemail.greeting_audio import convert_greeting
from crewline.calls.voicemail.summaries import summarise_voicemail
from crewline.calls.voicemail.transcripts import transcribe_voicemail
from crewline.core.clock import get_current_time
from crewline.messages.jobs import UpdateOutOfHoursResultJob
from crewline.providers.telephony.gateway import RegistrationErrorCode
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

tasks = TaskRouter()
tasks.handle_job(SendRingTestJob)(send_ring_test)
tasks.handle_job(UpdateOutOfHoursResultJob)(update_out_of_hours_result)
tasks.handle_job(ConvertGreetingJob)(convert_greeting)
tasks.handle_job(TranscribeVoicemailJob)(transcribe_voicemail)
tasks.handle_job(SummariseVoicemailJob)(summarise_voicemail)


@tasks.run_every(timedelta(seconds=15))
async def detect_stopped_controller(context: ServerContext) -> None:
    """While no controller runs, report that on the SIP accounts and end the calls that time out."""
    async with context.begin_transaction() as session:
        if not await session.scalar(select(func.pg_try_advisory_xact_lock(CONTROLLER_LOCK_ID))):
            return
        await set_registration_result(session, RegistrationErrorCode.GATEWAY_UNAVAILABLE)
        call_ids = await list_live_call_ids(session)
    for call_id in call_ids:
        async with context.begin_transaction() as session:
            call = await lock_live_call(session, call_id)
            if call and (reason := get_timeout_reason(call, get_current_time())):
                await end_call(session, call, reason)
