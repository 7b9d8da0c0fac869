"""Creating, changing and deleting knowledge sources."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.models import Attachment
from crewline.attachments.service import delete_attachments, retain_attachment
from crewline.core.clock import get_current_time
from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.core.events import record_event
from crewline.core.jobs import enqueue_job
from crewline.knowledge.jobs import IndexSourceJob
from crewline.knowledge.models import KnowledgeKind, KnowledgeSource, KnowledgeStatus
from crewline.knowledge.schemas import (
    KnowledgeSourceChanges,
    KnowledgeSourceRequest,
    KnowledgeUpdatedEvent,
)


async def list_sources(session: AsyncSession, *, org_id: UUID) -> Sequence[KnowledgeSource]:
    query = select(KnowledgeSource).filter_by(org_id=org_id).order_by(KnowledgeSource.created_at)
    return (await session.scalars(query)).all()


async def create_source(
    session: AsyncSession, request: KnowledgeSourceRequest, *, org_id: UUID
) -> KnowledgeSource:
    source = KnowledgeSource(org_id=org_id, kind=request.kind)
    if request.kind == KnowledgeKind.NOTE:
        source.title = request.title
        source.content = request.content
    else:
        source.title = request.title or str(request.url.unicode_host())
        source.url = str(request.url)
    return await _add_source(session, source)


async def create_document_source(session: AsyncSession, document: Attachment) -> KnowledgeSource:
    await retain_attachment(session, org_id=document.org_id, attachment_id=document.id)
    source = KnowledgeSource(
        org_id=document.org_id,
        kind=KnowledgeKind.DOCUMENT,
        title=document.filename,
        attachment_id=document.id,
    )
    return await _add_source(session, source)


def update_source(
    session: AsyncSession, source: KnowledgeSource, changes: KnowledgeSourceChanges
) -> None:
    for field_name, value in changes.model_dump(mode="json", exclude_none=True).items():
        if getattr(source, field_name) is None:
            detail = f"a source of kind={source.kind} has no {field_name}"
            raise InvalidInputError(ErrorCode.INVALID_REQUEST, detail)
        setattr(source, field_name, value)
    request_indexing(session, source)


async def delete_source(session: AsyncSession, source: KnowledgeSource) -> None:
    await session.delete(source)
    await delete_attachments(session, Attachment.id == source.attachment_id)
    record_source_update(session, source)


def request_indexing(session: AsyncSession, source: KnowledgeSource) -> None:
    """Queue source for indexing. Its current passages stay searchable until that succeeds."""
    source.status = KnowledgeStatus.PENDING
    source.error_code = None
    source.revision += 1
    source.indexing_requested_at = get_current_time()
    job = IndexSourceJob(org_id=source.org_id, source_id=source.id, revision=source.revision)
    enqueue_job(session, job)
    record_source_update(session, source)


def record_source_update(session: AsyncSession, source: KnowledgeSource) -> None:
    record_event(session, KnowledgeUpdatedEvent(data=source), org_id=source.org_id)


async def _add_source(session: AsyncSession, source: KnowledgeSource) -> KnowledgeSource:
    session.add(source)
    await session.flush()
    request_indexing(session, source)
    return source
