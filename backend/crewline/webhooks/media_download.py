"""Downloads the file of a customer's message. No lock is held during the download."""

from datetime import timedelta
from pathlib import PurePosixPath
from tempfile import TemporaryFile
from typing import IO

import structlog
from anyio import to_thread

from crewline.attachments.audio import AAC_CONTENT_TYPE, convert_to_aac
from crewline.attachments.models import Attachment, AttachmentKind
from crewline.attachments.schemas import AttachmentResponse, AttachmentStatus
from crewline.attachments.service import store_attachment
from crewline.composer.attachments import retain_message_attachment
from crewline.core.clock import get_current_time
from crewline.delivery.refusals import TEMPORARY_ERRORS_BY_PROVIDER_CODE
from crewline.messages.jobs import DownloadMediaJob
from crewline.messages.service import lock_message, record_message_update
from crewline.numbers.models import BusinessNumber
from crewline.numbers.service import decrypt_credentials
from crewline.providers.whatsapp.errors import WhatsAppError, WhatsAppRefusalError
from crewline.providers.whatsapp.media import MediaRejectedError, download_media
from crewline.runtime.context import ServerContext

# Shorter than the job runner's retries, so that no attachment stays pending.
RETRY_PERIOD = timedelta(hours=12)

logger = structlog.get_logger()


async def download_message_media(context: ServerContext, job: DownloadMediaJob) -> None:
    async with context.begin_transaction() as session:
        conversation, message = await lock_message(
            session, org_id=job.org_id, message_id=job.message_id
        )
        number = await session.get_one(BusinessNumber, conversation.number_id)
    pending, media_id = message.attachment, message.provider_media_id
    if pending is None or media_id is None or pending.status != AttachmentStatus.PENDING:
        return

    stored = None
    credentials = decrypt_credentials(context.settings, number)
    try:
        with TemporaryFile() as file:
            await download_media(
                context.providers.whatsapp, credentials, media_id=media_id, output=file
            )
            stored = await _store_download(context, job, pending, file)
    except WhatsAppError as error:
        if _is_temporary(error) and get_current_time() < message.created_at + RETRY_PERIOD:
            raise
        logger.warning("media_download_failed", message_id=str(message.id), reason=str(error))

    async with context.begin_transaction() as session:
        conversation, message = await lock_message(
            session, org_id=job.org_id, message_id=job.message_id
        )
        if stored is None:
            message.attachment = pending.model_copy(update={"status": AttachmentStatus.FAILED})
        else:
            message.attachment = await retain_message_attachment(session, conversation, stored.id)
        record_message_update(session, conversation, message)


def _is_temporary(error: WhatsAppError) -> bool:
    if isinstance(error, WhatsAppRefusalError):
        return error.code in TEMPORARY_ERRORS_BY_PROVIDER_CODE
    return not isinstance(error, MediaRejectedError)


async def _store_download(
    context: ServerContext, job: DownloadMediaJob, pending: AttachmentResponse, file: IO[bytes]
) -> Attachment:
    """Store file, or an AAC copy if it is a voice note: iOS before 18.4 cannot play Ogg Opus."""
    is_voice_note = pending.kind == AttachmentKind.AUDIO and pending.content_type == "audio/ogg"
    audio = await to_thread.run_sync(convert_to_aac, file, "ogg") if is_voice_note else None
    return await store_attachment(
        context,
        audio.content if audio else file,
        org_id=job.org_id,
        attachment_id=pending.id,
        kind=pending.kind,
        filename=f"{PurePosixPath(pending.filename).stem}.m4a" if audio else pending.filename,
        content_type=AAC_CONTENT_TYPE if audio else pending.content_type,
        duration_seconds=audio.duration_seconds if audio else None,
    )
