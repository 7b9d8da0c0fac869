from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewline.attachments.schemas import AttachmentResponse
from crewline.conversations.models import ConversationId
from crewline.core.models import Base, CreatedAt, OrgId, PrimaryKey, PydanticJson
from crewline.core.schemas import RequestModel
from crewline.messages.models import DeliveryErrorCode


class BroadcastStatus(StrEnum):
    SCHEDULED = auto()
    SENDING = auto()
    DONE = auto()
    FAILED = auto()
    CANCELLED = auto()


class RecipientStatus(StrEnum):
    PENDING = auto()
    # The message exists, and is in flight or in backoff.
    SENDING = auto()
    SENT = auto()
    FAILED = auto()
    SKIPPED = auto()
    # The broadcast was cancelled or failed while the recipient was pending.
    CANCELLED = auto()


class SkipReason(StrEnum):
    OPTED_OUT = auto()
    NO_WHATSAPP_ADDRESS = auto()
    OTHER_ACCOUNT = auto()
    NUMBER_UNAVAILABLE = auto()


class ContactNameValue(RequestModel):
    source: Literal["contactName"]
    fallback: str


BroadcastVariables = dict[str, str | ContactNameValue]


class Broadcast(Base):
    __tablename__ = "broadcasts"
    __table_args__ = (Index(None, "org_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # template_id and label_id have no foreign key, because the broadcast outlives both.
    template_id: Mapped[UUID]
    label_id: Mapped[UUID | None]
    conversation_ids: Mapped[list[UUID]] = mapped_column(deferred=True)
    template_name: Mapped[str]
    # The filled text, with {{name}} for the contact's name.
    body: Mapped[str]
    variables: Mapped[BroadcastVariables] = mapped_column(PydanticJson(BroadcastVariables))
    attachment: Mapped[AttachmentResponse | None] = mapped_column(PydanticJson(AttachmentResponse))
    # Meta's id of the attachment's file, by the id of the number that uploaded it.
    provider_media_ids: Mapped[dict[UUID, str]] = mapped_column(
        PydanticJson(dict[UUID, str]), default=dict
    )
    status: Mapped[BroadcastStatus]
    error_code: Mapped[DeliveryErrorCode | None]
    scheduled_at: Mapped[datetime | None]
    # Set when the audience is stored as recipients.
    started_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    version: Mapped[int] = mapped_column(default=0)

    recipient_count: Mapped[int] = mapped_column(default=0)
    sent_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    failed_count: Mapped[int] = mapped_column(default=0)
    cancelled_count: Mapped[int] = mapped_column(default=0)

    @property
    def is_active(self) -> bool:
        return self.status in (BroadcastStatus.SCHEDULED, BroadcastStatus.SENDING)


class BroadcastRecipient(Base):
    __tablename__ = "broadcast_recipients"
    __table_args__ = (Index(None, "broadcast_id", "status", "number_id"),)

    broadcast_id: Mapped[UUID] = mapped_column(
        ForeignKey("broadcasts.id", ondelete="CASCADE"), primary_key=True
    )
    conversation_id: Mapped[ConversationId] = mapped_column(primary_key=True, index=True)
    number_id: Mapped[UUID]
    status: Mapped[RecipientStatus]
    skip_reason: Mapped[SkipReason | None]
    error_code: Mapped[DeliveryErrorCode | None]
    message_id: Mapped[UUID | None]


class SendReservation(Base):
    """The time until which broadcasts have reserved a number's throughput."""

    __tablename__ = "send_reservations"

    number_id: Mapped[UUID] = mapped_column(
        ForeignKey("business_numbers.id", ondelete="CASCADE"), primary_key=True
    )
    reserved_until: Mapped[datetime]
