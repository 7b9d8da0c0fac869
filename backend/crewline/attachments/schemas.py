from enum import StrEnum, auto
from uuid import UUID

from crewline.attachments.models import AttachmentKind
from crewline.core.schemas import ResponseModel


class AttachmentStatus(StrEnum):
    """A customer's file is pending until it has been downloaded from WhatsApp."""

    PENDING = auto()
    READY = auto()
    FAILED = auto()


class AttachmentResponse(ResponseModel):
    id: UUID
    kind: AttachmentKind
    filename: str
    content_type: str
    byte_count: int | None = None
    duration_seconds: float | None = None
    status: AttachmentStatus = AttachmentStatus.READY
