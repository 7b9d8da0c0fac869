from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.models import Attachment, AttachmentKind
from crewline.attachments.service import delete_attachments, retain_attachment
from crewline.core.errors import ErrorCode, InvalidInputError


async def replace_image(
    session: AsyncSession, *, org_id: UUID, old_id: UUID | None, new_id: UUID | None
) -> None:
    """Retain the uploaded image new_id and delete the image old_id, unless they are the same."""
    if new_id == old_id:
        return
    if new_id is not None:
        image = await retain_attachment(session, org_id=org_id, attachment_id=new_id)
        if image.kind != AttachmentKind.IMAGE:
            detail = f"attachment_id={new_id} has kind={image.kind}; expected image"
            raise InvalidInputError(ErrorCode.UNSUPPORTED_FILE_TYPE, detail)
    if old_id is not None:
        await delete_attachments(session, Attachment.id == old_id)
