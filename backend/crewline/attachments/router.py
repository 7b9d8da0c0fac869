from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from crewline.attachments.file_store import get_file_path
from crewline.attachments.models import Attachment, AttachmentKind
from crewline.attachments.policies import EXTENSIONS_BY_CONTENT_TYPE, MESSAGE_POLICIES
from crewline.attachments.schemas import AttachmentResponse
from crewline.attachments.uploads import UPLOAD_OPENAPI, receive_upload
from crewline.auth.dependencies import RequestUser
from crewline.core.database import get_org_entity
from crewline.runtime.dependencies import DatabaseSession, RequestContext

# A customer chooses the bytes and the type of a file, so no browser may render or run it.
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/attachments", tags=["attachments"])


@router.post("", openapi_extra=UPLOAD_OPENAPI)
async def upload_attachment(
    kind: Literal["image", "video", "audio", "document"],
    request: Request,
    context: RequestContext,
    session: DatabaseSession,
    user: RequestUser,
) -> AttachmentResponse:
    """Store a file within WhatsApp's limits. It is deleted unless its id is used within a day."""
    policy = MESSAGE_POLICIES[AttachmentKind(kind)]
    attachment = await receive_upload(request, context, session, org_id=user.org_id, policy=policy)
    return AttachmentResponse.model_validate(attachment)


@router.get("/{attachment_id}", response_class=FileResponse)
async def download_attachment(
    attachment_id: UUID, context: RequestContext, session: DatabaseSession, user: RequestUser
) -> FileResponse:
    attachment = await get_org_entity(
        session, Attachment, org_id=user.org_id, entity_id=attachment_id
    )
    is_known_type = attachment.content_type in EXTENSIONS_BY_CONTENT_TYPE
    return FileResponse(
        get_file_path(context.settings, attachment.id),
        headers=DOWNLOAD_HEADERS,
        media_type=attachment.content_type if is_known_type else "application/octet-stream",
        filename=attachment.filename,
    )
