"""Message attributes that the conversation's preview repeats."""

from enum import StrEnum, auto
from uuid import UUID

from crewline.attachments.models import AttachmentKind
from crewline.conversations.call_types import CallCard
from crewline.core.schemas import ResponseModel


class MessageDirection(StrEnum):
    IN = auto()
    OUT = auto()


class MessageKind(StrEnum):
    TEXT = auto()
    MEDIA = auto()
    TEMPLATE = auto()
    QUOTE = auto()
    LOCATION = auto()
    CONTACTS = auto()
    NOTE = auto()
    CALL = auto()
    VOICEMAIL = auto()
    # A system line about an assignment or a change of status.
    ACTIVITY = auto()
    # A placeholder for content that WhatsApp does not pass on or that Crewline cannot show.
    UNSUPPORTED = auto()


class AuthorType(StrEnum):
    CUSTOMER = auto()
    USER = auto()
    AI = auto()
    SYSTEM = auto()


class MessageStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    DELIVERED = auto()
    READ = auto()
    FAILED = auto()


class MessagePreview(ResponseModel):
    id: UUID
    direction: MessageDirection
    kind: MessageKind
    body: str
    translations: dict[str, str] | None = None
    author_type: AuthorType
    author_id: UUID | None
    status: MessageStatus
    attachment_kind: AttachmentKind | None = None
    call: CallCard | None = None
