from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from crewline.attachments.schemas import AttachmentResponse
from crewline.conversations.call_types import CallCard
from crewline.conversations.message_types import (
    AuthorType,
    MessageDirection,
    MessageKind,
    MessagePreview,
    MessageStatus,
)
from crewline.core.events import Event
from crewline.core.schemas import LanguageCode, RequestModel, ResponseModel
from crewline.messages.content import (
    Activity,
    ContactCard,
    QuoteSummary,
    SharedLocation,
    SourceReference,
    TemplateUsage,
)
from crewline.messages.models import DeliveryErrorCode

MAX_TEXT_LENGTH = 4096
MAX_CAPTION_LENGTH = 1024
MAX_NOTE_LENGTH = 10_000

MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
]
CaptionText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_CAPTION_LENGTH)
]
NoteText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH)]
ClientMessageId = Annotated[
    UUID, Field(description="Chosen by the client. Repeating it returns the stored message.")
]


class TextMessageRequest(RequestModel):
    id: ClientMessageId
    kind: Literal[MessageKind.TEXT]
    body: MessageText
    body_original: MessageText | None = None
    lang_original: LanguageCode | None = None


class MediaMessageRequest(RequestModel):
    id: ClientMessageId
    kind: Literal[MessageKind.MEDIA]
    attachment_id: UUID
    body: CaptionText = ""
    body_original: CaptionText | None = None
    lang_original: LanguageCode | None = None


class NoteRequest(RequestModel):
    id: ClientMessageId
    kind: Literal[MessageKind.NOTE]
    body: NoteText
    attachment_id: UUID | None = None
    mentioned_user_ids: list[UUID] = Field(default_factory=list)

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.body and self.attachment_id is None:
            raise ValueError("a note requires body or attachmentId")
        return self


class TemplateSelection(RequestModel):
    template_id: UUID
    variables: dict[str, str] = Field({}, description="A value per key in Template.variables.")


class TemplateMessageRequest(TemplateSelection):
    id: ClientMessageId
    kind: Literal[MessageKind.TEMPLATE]
    attachment_id: UUID | None = Field(None, description="The file of a media header.")


MessageRequest = Annotated[
    TextMessageRequest | MediaMessageRequest | TemplateMessageRequest | NoteRequest,
    Field(discriminator="kind"),
]


class MessageResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    direction: MessageDirection
    kind: MessageKind
    body: str
    body_original: str | None
    lang_original: str | None
    translations: dict[str, str] | None
    author_type: AuthorType
    author_id: UUID | None
    provider_message_id: str | None
    status: MessageStatus
    error_code: DeliveryErrorCode | None
    created_at: datetime = Field(description="Arrival time. (createdAt, id) orders the thread.")
    provider_sent_at: datetime | None = Field(description="When the customer sent the message.")
    version: int
    attachment: AttachmentResponse | None
    location: SharedLocation | None
    contact_cards: list[ContactCard] | None
    activity: Activity | None
    template: TemplateUsage | None
    quote: QuoteSummary | None
    call: CallCard | None
    broadcast_id: UUID | None
    quoted_message: MessagePreview | None
    mentioned_user_ids: list[UUID] | None
    reaction: str | None
    sources: list[SourceReference] | None


class MentionResponse(ResponseModel):
    conversation_id: UUID
    message_id: UUID
    user_id: UUID


class MessageNewEvent(Event):
    type: Literal["message.new"] = "message.new"
    data: MessageResponse


class MessageStatusEvent(Event):
    type: Literal["message.status"] = "message.status"
    data: MessageResponse


class MessageUpdatedEvent(Event):
    """A field other than status changed."""

    type: Literal["message.updated"] = "message.updated"
    data: MessageResponse


class MentionNewEvent(Event):
    type: Literal["mention.new"] = "mention.new"
    data: MentionResponse
