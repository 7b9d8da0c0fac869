from uuid import UUID

import structlog
from anyio import to_thread

from crewline.attachments.models import Attachment
from crewline.attachments.service import retain_attachment
from crewline.calls.completion import end_call
from crewline.calls.jobs import TranscribeVoicemailJob
from crewline.calls.models import Call
from crewline.calls.service import lock_live_call
from crewline.calls.voicemail.greeting_audio import load_greeting_audio
from crewline.calls.voicemail.storage import store_pcm_as_aac
from crewline.conversations.call_types import CallEndReason, TranscriptStatus
from crewline.core.jobs import enqueue_job
from crewline.providers.telephony.gateway import CallGateway, GatewayError
from crewline.providers.telephony.pcm import has_sound
from crewline.runtime.context import ServerContext

logger = structlog.get_logger()


async def take_voicemail(context: ServerContext, gateway: CallGateway, call: Call) -> None:
    """Answer call, record the caller, and end it as a voicemail or as a missed call."""
    greeting = await load_greeting_audio(context, call.number_id)
    try:
        pcm = await gateway.record_voicemail(call.id, sdp=call.remote_sdp or "", greeting=greeting)
    except GatewayError as error:
        logger.warning("voicemail_refused", call_id=str(call.id), reason=str(error))
        pcm = b""
    recording = None
    if await to_thread.run_sync(has_sound, pcm):
        recording = await store_pcm_as_aac(
            context, pcm, org_id=call.org_id, filename_stem="Voicemail"
        )
    await _end_recorded_call(context, call.id, recording)


async def _end_recorded_call(
    context: ServerContext, call_id: UUID, recording: Attachment | None
) -> None:
    async with context.begin_transaction() as session:
        call = await lock_live_call(session, call_id)
        if call is None:
            return
        if recording is None:
            await end_call(session, call, CallEndReason.NO_ANSWER)
            return
        await retain_attachment(
            session,
            org_id=call.org_id,
            attachment_id=recording.id,
            conversation_id=call.conversation_id,
        )
        status = TranscriptStatus.PENDING if context.providers.transcriber else None
        await end_call(
            session, call, CallEndReason.COMPLETED, recording=recording, transcript_status=status
        )
        if status is not None:
            enqueue_job(session, TranscribeVoicemailJob(org_id=call.org_id, call_id=call.id))
