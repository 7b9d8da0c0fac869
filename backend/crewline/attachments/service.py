"""An attachment is stored, then retained by the transaction that refers to it, or it expires."""

import os
from datetime import timedelta
from io import BytesIO
from typing import IO
from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.file_store import write_file
from crewline.attachments.filenames import normalize_filename
from crewline.attachments.jobs import DeleteFilesJob
from crewline.attachments.models import Attachment, AttachmentKind
from crewline.core.clock import get_current_time
from crewline.core.database import get_org_entity
from crewline.core.errors import ConflictError, ErrorCode
from crewline.core.jobs import enqueue_job
from crewline.runtime.context import ServerContext

UNUSED_ATTACHMENT_LIFETIME = timedelta(days=1)


async def store_attachment(
    context: ServerContext,
    content: bytes | IO[bytes],
    *,
    org_id: UUID,
    kind: AttachmentKind,
    filename: str | None,
    content_type: str,
    duration_seconds: float | None = None,
    attachment_id: UUID | None = None,
) -> Attachment:
    """Store content, outside any transaction. It expires unless retain_attachment follows."""
    source = BytesIO(content) if isinstance(content, bytes) else content
    attachment = Attachment(
        id=attachment_id or uuid4(),
        org_id=org_id,
        kind=kind,
        filename=normalize_filename(filename, content_type=content_type, default_stem=kind),
        content_type=content_type,
        byte_count=source.seek(0, os.SEEK_END),
        duration_seconds=duration_seconds,
        expires_at=get_current_time() + UNUSED_ATTACHMENT_LIFETIME,
    )
    # The row is committed first, so that a crash leaves no file without a row.
    async with context.begin_transaction() as session:
        attachment = await session.merge(attachment)
    await to_thread.run_sync(write_file, context.settings, attachment.id, source)
    return attachment


async def retain_attachment(
    session: AsyncSession, *, org_id: UUID, attachment_id: UUID, conversation_id: UUID | None = None
) -> Attachment:
    """Cancel the expiry of a stored attachment. It has one owner, so a second call is refused."""
    attachment = await get_org_entity(
        session, Attachment, org_id=org_id, entity_id=attachment_id, for_update=True
    )
    if attachment.expires_at is None:
        raise ConflictError(ErrorCode.CONFLICT, f"attachment_id={attachment_id} is already in use")
    attachment.expires_at = None
    attachment.conversation_id = conversation_id
    return attachment


async def delete_attachments(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the rows that match condition now, and their files after the commit."""
    result = await session.scalars(delete(Attachment).where(condition).returning(Attachment.id))
    if attachment_ids := list(result):
        enqueue_job(session, DeleteFilesJob(attachment_ids=attachment_ids))
