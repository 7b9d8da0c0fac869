from functools import partial
from pathlib import Path, PurePosixPath
from uuid import UUID

from anyio import to_thread

from crewline.attachments.file_store import get_file_path
from crewline.attachments.models import Attachment
from crewline.attachments.service import delete_attachments, retain_attachment
from crewline.calls.jobs import ConvertGreetingJob
from crewline.calls.models import GreetingStatus, VoicemailGreeting
from crewline.calls.sip_accounts import record_telephony_update
from crewline.calls.state_machine import MAX_GREETING_DURATION
from crewline.calls.voicemail.storage import store_pcm_as_aac
from crewline.core.database import get_org_entity
from crewline.numbers.models import BusinessNumber
from crewline.providers.telephony.pcm import (
    decode_audio,
    generate_silence,
    generate_tone,
    get_pcm_seconds,
)
from crewline.runtime.context import ServerContext

BUILT_IN_DIRECTORY = Path(__file__).parent / "greetings"
BUILT_IN_LANGUAGES = ("en", "nl", "de")
FORMATS_BY_CONTENT_TYPE = {
    "audio/aac": "aac",
    "audio/amr": "amr",
    "audio/mp4": "mp4",
    "audio/mpeg": "mp3",
    "audio/ogg": "ogg",
    "audio/wav": "wav",
}
# The audio path opens shortly after the answer, which would cut off the first word.
GREETING_PAUSE = generate_silence(0.5)
RECORDING_TONE = generate_tone(1000, 0.6)


async def load_greeting_audio(context: ServerContext, number_id: UUID) -> bytes:
    """Return the PCM that precedes a recording: the greeting of number_id and a tone."""
    async with context.begin_transaction() as session:
        number = await session.get_one(BusinessNumber, number_id)
        greeting = await session.get(VoicemailGreeting, number_id)
    if greeting and greeting.attachment_id:
        path = get_file_path(context.settings, greeting.attachment_id)
    else:
        language = number.language if number.language in BUILT_IN_LANGUAGES else "en"
        path = BUILT_IN_DIRECTORY / f"{language}.m4a"
    return GREETING_PAUSE + await to_thread.run_sync(decode_audio, path, "mp4") + RECORDING_TONE


async def convert_greeting(context: ServerContext, job: ConvertGreetingJob) -> None:
    status, converted = await _convert_upload(context, job)
    async with context.begin_transaction() as session:
        await get_org_entity(
            session, BusinessNumber, org_id=job.org_id, entity_id=job.number_id, for_update=True
        )
        greeting = await session.get(VoicemailGreeting, job.number_id)
        if greeting is None or greeting.upload_id != job.upload_id:
            return
        greeting.status = status
        if converted is not None:
            await retain_attachment(session, org_id=job.org_id, attachment_id=converted.id)
            await delete_attachments(session, Attachment.id == greeting.attachment_id)
            greeting.attachment_id = converted.id
        record_telephony_update(session, org_id=job.org_id, number_id=job.number_id)


async def _convert_upload(
    context: ServerContext, job: ConvertGreetingJob
) -> tuple[GreetingStatus, Attachment | None]:
    async with context.begin_transaction() as session:
        upload = await get_org_entity(
            session, Attachment, org_id=job.org_id, entity_id=job.upload_id
        )
    max_seconds = MAX_GREETING_DURATION.total_seconds()
    pcm = await to_thread.run_sync(
        partial(decode_audio, max_seconds=max_seconds),
        get_file_path(context.settings, upload.id),
        FORMATS_BY_CONTENT_TYPE[upload.content_type],
    )
    if not pcm:
        return GreetingStatus.UNREADABLE, None
    if get_pcm_seconds(pcm) > max_seconds:
        return GreetingStatus.TOO_LONG, None
    stem = PurePosixPath(upload.filename).stem
    return GreetingStatus.READY, await store_pcm_as_aac(
        context, pcm, org_id=job.org_id, filename_stem=stem
    )
