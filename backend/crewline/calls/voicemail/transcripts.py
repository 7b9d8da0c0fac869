"""Adds the transcript to a voicemail's card. A failure shows on the card and is retried."""

from anyio import to_thread

from crewline.attachments.file_store import get_file_path
from crewline.calls.cards import get_card_message, update_card
from crewline.calls.jobs import SummariseVoicemailJob, TranscribeVoicemailJob
from crewline.calls.service import load_call, lock_call, record_call_update
from crewline.conversations.call_types import TranscriptStatus
from crewline.core.errors import NotFoundError
from crewline.core.jobs import enqueue_job
from crewline.core.text import remove_unstorable_characters
from crewline.messages.schemas import MAX_TEXT_LENGTH
from crewline.providers.telephony.pcm import decode_audio, encode_wav
from crewline.providers.transcriber import TranscriptionError
from crewline.runtime.context import ServerContext
from crewline.translation.jobs import TranslateMessageJob


async def transcribe_voicemail(context: ServerContext, job: TranscribeVoicemailJob) -> None:
    try:
        transcript = await _request_transcript(context, job)
    except TranscriptionError:
        await _store_transcript(context, job, TranscriptStatus.FAILED, "")
        raise
    await _store_transcript(context, job, TranscriptStatus.READY, transcript)


async def _request_transcript(context: ServerContext, job: TranscribeVoicemailJob) -> str:
    if context.providers.transcriber is None:
        raise TranscriptionError("TRANSCRIPTION_URL is not set")
    async with context.begin_transaction() as session:
        call = await load_call(session, org_id=job.org_id, call_id=job.call_id)
    recording = get_card_message(call).attachment
    if recording is None:
        raise NotFoundError(f"call_id={call.id} has no recording")
    pcm = await to_thread.run_sync(
        decode_audio, get_file_path(context.settings, recording.id), "mp4"
    )
    transcript = await context.providers.transcriber.transcribe_audio(encode_wav(pcm))
    return " ".join(remove_unstorable_characters(transcript).split())[:MAX_TEXT_LENGTH]


async def _store_transcript(
    context: ServerContext, job: TranscribeVoicemailJob, status: TranscriptStatus, transcript: str
) -> None:
    async with context.begin_transaction() as session:
        call = await lock_call(session, org_id=job.org_id, call_id=job.call_id)
        message = get_card_message(call)
        if message.call and message.call.transcript_status in (status, TranscriptStatus.READY):
            return
        message.body = transcript
        update_card(session, call, transcript_status=status)
        record_call_update(session, call)
        if transcript:
            enqueue_job(session, SummariseVoicemailJob(org_id=job.org_id, call_id=call.id))
            enqueue_job(session, TranslateMessageJob(org_id=job.org_id, message_id=message.id))
