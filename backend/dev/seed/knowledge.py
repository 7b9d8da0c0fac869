"""The firm's knowledge sources. The worker indexes them when it starts."""

from crewline.attachments.file_store import write_file
from crewline.attachments.models import Attachment, AttachmentKind
from crewline.knowledge.document_formats import KNOWLEDGE_DOCUMENT_POLICY
from crewline.knowledge.models import KnowledgeKind
from crewline.knowledge.schemas import NoteSourceRequest, WebsiteSourceRequest
from crewline.knowledge.service import create_document_source, create_source
from dev.seed.context import DATA_DIRECTORY, SeedContext

WEBSITE = WebsiteSourceRequest(kind=KnowledgeKind.WEBSITE, url="maasveld.example")
CALL_OUT_RATES = NoteSourceRequest(
    kind=KnowledgeKind.NOTE,
    title="Call-out rates",
    content=(
        "On weekdays a call-out costs €65 including VAT. That covers the first 30 minutes.\n"
        "On Sundays and holidays a call-out costs €145 including VAT. Parts are extra."
    ),
)
DOCUMENT_PATHS = sorted((DATA_DIRECTORY / "knowledge").iterdir())


async def seed_knowledge(context: SeedContext) -> None:
    for request in (WEBSITE, CALL_OUT_RATES):
        await create_source(context.session, request, org_id=context.organisation.id)
    for path in DOCUMENT_PATHS:
        document = Attachment(
            org_id=context.organisation.id,
            kind=AttachmentKind.DOCUMENT,
            filename=path.name.replace("_", " "),
            content_type=KNOWLEDGE_DOCUMENT_POLICY.content_types_by_extension[path.suffix],
            byte_count=path.stat().st_size,
            expires_at=context.now,
        )
        context.session.add(document)
        await context.session.flush()
        with path.open("rb") as file:
            write_file(context.settings, document.id, file)
        await create_document_source(context.session, document)
