from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewline.attachments.models import AttachmentKind
from crewline.attachments.schemas import AttachmentResponse
from crewline.conversations.call_types import CallCard
from crewline.conversations.message_types import (
    AuthorType,
    MessageDirection,
    MessageKind,
    MessagePreview,
    MessageStatus,
)
from crewline.conversations.models import ConversationId
from crewline.core.models import Base, PrimaryKey, PydanticJson
from crewline.messages.content import (
    Activity,
    ContactCard,
    QuoteSummary,
    SharedLocation,
    SourceReference,
    TemplateUsage,
)

IS_QUEUED = text("status = 'queued'")


class DeliveryErrorCode(StrEnum):
    SERVICE_WINDOW_CLOSED = auto()
    # The only failure that a later status can still advance.
    DELIVERY_UNCONFIRMED = auto()
    RECIPIENT_UNREACHABLE = auto()
    RECIPIENT_OPTED_OUT = auto()
    NUMBER_UNAVAILABLE = auto()
    RATE_LIMITED = auto()
    PROVIDER_UNAVAILABLE = auto()
    PROVIDER_REJECTED = auto()
    TEMPLATE_UNAVAILABLE = auto()
    SENDING_LIMIT_REACHED = auto()


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        Index("ix_messages_thread", "conversation_id", "created_at", "id"),
        Index("ix_messages_queued", "conversation_id", "created_at", postgresql_where=IS_QUEUED),
        Index(
            "uq_messages_provider_message_id",
            "provider_message_id",
            "org_id",
            unique=True,
            postgresql_where=text("provider_message_id IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID]
    conversation_id: Mapped[ConversationId]
    direction: Mapped[MessageDirection]
    kind: Mapped[MessageKind]
    body: Mapped[str]
    body_original: Mapped[str | None]
    lang_original: Mapped[str | None]
    # The body in the team's other languages, for a message that no colleague wrote.
    translations: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    author_type: Mapped[AuthorType]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    provider_message_id: Mapped[str | None]
    status: Mapped[MessageStatus]
    error_code: Mapped[DeliveryErrorCode | None]
    version: Mapped[int] = mapped_column(default=1)
    # Arrival time, taken while the conversation is locked. It orders the thread.
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())
    # Meta's timestamp of an inbound message.
    provider_sent_at: Mapped[datetime | None]

    # Data of particular kinds, copied into the row so that a thread needs no other table.
    attachment: Mapped[AttachmentResponse | None] = mapped_column(PydanticJson(AttachmentResponse))
    location: Mapped[SharedLocation | None] = mapped_column(PydanticJson(SharedLocation))
    contact_cards: Mapped[list[ContactCard] | None] = mapped_column(PydanticJson(list[ContactCard]))
    activity: Mapped[Activity | None] = mapped_column(PydanticJson(Activity))
    template: Mapped[TemplateUsage | None] = mapped_column(PydanticJson(TemplateUsage))
    quote: Mapped[QuoteSummary | None] = mapped_column(PydanticJson(QuoteSummary))
    call: Mapped[CallCard | None] = mapped_column(PydanticJson(CallCard))
    broadcast_id: Mapped[UUID | None]
    quoted_message: Mapped[MessagePreview | None] = mapped_column(PydanticJson(MessagePreview))
    mentioned_user_ids: Mapped[list[UUID] | None]
    sources: Mapped[list[SourceReference] | None] = mapped_column(
        PydanticJson(list[SourceReference])
    )
    # The customer's emoji on this message.
    reaction: Mapped[str | None]
    reacted_at: Mapped[datetime | None]
    # Meta's id of the attachment's file.
    provider_media_id: Mapped[str | None]

    # How often a user chose Retry. Each retry is a new delivery attempt.
    retry_count: Mapped[int] = mapped_column(default=0)
    # Committed before the request to Meta. While it is set, the attempt is never sent again.
    send_started_at: Mapped[datetime | None]
    # Temporary refusals within this attempt, and the end of the resulting backoff.
    refusal_count: Mapped[int] = mapped_column(default=0)
    backoff_until: Mapped[datetime | None]

    @property
    def attachment_kind(self) -> AttachmentKind | None:
        return self.attachment.kind if self.attachment else None
