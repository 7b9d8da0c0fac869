"""A number's uploaded voicemail greeting. The caller holds the lock on the number."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.models import Attachment, AttachmentKind
from crewline.attachments.policies import AUDIO_POLICY, UploadPolicy
from crewline.attachments.service import delete_attachments
from crewline.calls.jobs import ConvertGreetingJob
from crewline.calls.models import GreetingStatus, VoicemailGreeting
from crewline.calls.sip_accounts import record_telephony_update
from crewline.core.jobs import enqueue_job
from crewline.numbers.models import BusinessNumber

GREETING_POLICY = UploadPolicy(
    kind=AttachmentKind.AUDIO,
    max_megabytes=16,
    content_types_by_extension={
        **AUDIO_POLICY.content_types_by_extension,
        ".opus": "audio/ogg",
        ".wav": "audio/wav",
    },
)


async def queue_greeting_upload(
    session: AsyncSession, number: BusinessNumber, upload_id: UUID
) -> None:
    ids = {"org_id": number.org_id, "number_id": number.id}
    await session.merge(
        VoicemailGreeting(**ids, upload_id=upload_id, status=GreetingStatus.PENDING)
    )
    enqueue_job(session, ConvertGreetingJob(**ids, upload_id=upload_id))
    record_telephony_update(session, **ids)


async def remove_greeting(session: AsyncSession, number: BusinessNumber) -> None:
    if greeting := await session.get(VoicemailGreeting, number.id):
        await session.delete(greeting)
        await delete_attachments(session, Attachment.id == greeting.attachment_id)
        record_telephony_update(session, org_id=number.org_id, number_id=number.id)
