from enum import StrEnum

from crewline.attachments.models import AttachmentKind
from crewline.attachments.policies import OFFICE_PREFIX, UploadPolicy


class DocumentFormat(StrEnum):
    """Each name is a file extension, and each value its content type."""

    PDF = "application/pdf"
    DOCX = f"{OFFICE_PREFIX}.wordprocessingml.document"
    XLSX = f"{OFFICE_PREFIX}.spreadsheetml.sheet"
    CSV = "text/csv"
    TSV = "text/tab-separated-values"
    TXT = "text/plain"
    MD = "text/markdown"


KNOWLEDGE_DOCUMENT_POLICY = UploadPolicy(
    kind=AttachmentKind.DOCUMENT,
    max_megabytes=25,
    content_types_by_extension={f".{item.name.lower()}": item.value for item in DocumentFormat},
)

# The text of one document or website, in characters.
MAX_TEXT_LENGTH = 10_000_000
