from io import BytesIO
from uuid import UUID

from anyio import to_thread

from crewline.attachments.audio import AAC_CONTENT_TYPE, convert_to_aac
from crewline.attachments.models import Attachment, AttachmentKind
from crewline.attachments.service import store_attachment
from crewline.providers.telephony.pcm import encode_wav
from crewline.runtime.context import ServerContext


async def store_pcm_as_aac(
    context: ServerContext, pcm: bytes, *, org_id: UUID, filename_stem: str
) -> Attachment:
    audio = await to_thread.run_sync(convert_to_aac, BytesIO(encode_wav(pcm)), "wav")
    if audio is None:
        raise ValueError(f"pcm of {len(pcm)} bytes cannot be encoded as AAC")
    return await store_attachment(
        context,
        audio.content,
        org_id=org_id,
        kind=AttachmentKind.AUDIO,
        filename=f"{filename_stem}.m4a",
        content_type=AAC_CONTENT_TYPE,
        duration_seconds=audio.duration_seconds,
    )
