from datetime import timedelta

from sqlalchemy import select

from crewline.attachments.file_store import get_file_path
from crewline.attachments.models import Attachment
from crewline.core.clock import get_current_time
from crewline.core.database import get_org_entity
from crewline.knowledge.document_formats import DocumentFormat
from crewline.knowledge.extraction.crawler import WebsiteCrawler
from crewline.knowledge.extraction.errors import ExtractionError
from crewline.knowledge.extraction.isolation import extract_text_in_subprocess
from crewline.knowledge.jobs import IndexSourceJob
from crewline.knowledge.models import KnowledgeKind, KnowledgeSource, KnowledgeStatus
from crewline.knowledge.passages import replace_passages, split_into_passages
from crewline.knowledge.service import record_source_update, request_indexing
from crewline.organisations.models import Organisation
from crewline.runtime.context import ServerContext
from crewline.runtime.task_router import TaskRouter

WEBSITE_REFRESH_INTERVAL = timedelta(days=7)

tasks = TaskRouter()


@tasks.handle_job(IndexSourceJob)
async def index_source(context: ServerContext, job: IndexSourceJob) -> None:
    async with context.begin_transaction() as session:
        source = await get_org_entity(
            session, KnowledgeSource, org_id=job.org_id, entity_id=job.source_id
        )
        organisation = await session.get_one(Organisation, job.org_id)
    if source.revision != job.revision:
        return

    try:
        texts = await _extract_texts(context, source)
        drafts = split_into_passages(texts, default_language=organisation.default_language)
        error_code = None
    except ExtractionError as error:
        drafts, error_code = [], error.code

    async with context.begin_transaction() as session:
        source = await get_org_entity(
            session, KnowledgeSource, org_id=job.org_id, entity_id=job.source_id, for_update=True
        )
        if source.revision != job.revision:
            return
        if error_code is None:
            await replace_passages(session, source, drafts)
            source.indexed_at = get_current_time()
        source.status = KnowledgeStatus.ERROR if error_code else KnowledgeStatus.READY
        source.error_code = error_code
        record_source_update(session, source)


@tasks.run_every(timedelta(hours=1))
async def refresh_websites(context: ServerContext) -> None:
    refresh_cutoff = get_current_time() - WEBSITE_REFRESH_INTERVAL
    query = (
        select(KnowledgeSource)
        .filter_by(kind=KnowledgeKind.WEBSITE)
        .where(KnowledgeSource.indexing_requested_at < refresh_cutoff)
        .with_for_update(skip_locked=True)
    )
    async with context.begin_transaction() as session:
        for source in await session.scalars(query):
            request_indexing(session, source)


async def _extract_texts(context: ServerContext, source: KnowledgeSource) -> list[str]:
    if source.url is not None:
        return await WebsiteCrawler(context.providers.public_web, source.url).read_page_texts()
    if source.attachment_id is not None:
        async with context.begin_transaction() as session:
            document = await session.get_one(Attachment, source.attachment_id)
        path = get_file_path(context.settings, document.id)
        return [await extract_text_in_subprocess(path, DocumentFormat(document.content_type))]
    return [source.content or ""]
