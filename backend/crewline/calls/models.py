from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewline.attachments.models import Attachment
from crewline.contacts.models import Contact
from crewline.conversations.call_types import CallEndReason, CallState
from crewline.conversations.message_types import MessageDirection
from crewline.conversations.models import Conversation, ConversationId
from crewline.core.models import Base, CreatedAt, OrgId, PrimaryKey
from crewline.messages.models import Message
from crewline.providers.telephony.gateway import RegistrationErrorCode, SipTransport

IS_LIVE = text("calls.ended_at IS NULL")
IS_UNSEEN = text("calls.is_unseen")
IS_MISSED = text("calls.direction = 'in' AND calls.state IN ('missed', 'voicemail')")
IS_VOICEMAIL = text("calls.state = 'voicemail'")
LIST_COLUMNS = ("org_id", "started_at", "id")

NumberKey = Annotated[
    UUID, mapped_column(ForeignKey("business_numbers.id", ondelete="CASCADE"), primary_key=True)
]


class Call(Base):
    __tablename__ = "calls"
    __table_args__ = (
        Index("ix_calls_recent", *LIST_COLUMNS),
        Index("ix_calls_missed", *LIST_COLUMNS, postgresql_where=IS_MISSED),
        Index("ix_calls_voicemail", *LIST_COLUMNS, postgresql_where=IS_VOICEMAIL),
        Index("ix_calls_live", "org_id", postgresql_where=IS_LIVE),
        Index("ix_calls_unseen", "org_id", postgresql_where=IS_UNSEEN),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    conversation_id: Mapped[ConversationId] = mapped_column(index=True)
    direction: Mapped[MessageDirection]
    state: Mapped[CallState] = mapped_column(default=CallState.RINGING)
    end_reason: Mapped[CallEndReason | None]
    started_at: Mapped[CreatedAt]
    # When a user, the customer or voicemail answered.
    answered_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    duration_sec: Mapped[int] = mapped_column(default=0)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_unseen: Mapped[bool] = mapped_column(default=False)
    is_out_of_hours: Mapped[bool] = mapped_column(default=False)
    out_of_hours_message_id: Mapped[UUID | None]
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), index=True
    )
    version: Mapped[int] = mapped_column(default=0)

    # Signalling between the API and the controller. The end of the call clears it.
    ringing_user_ids: Mapped[list[UUID]] = mapped_column(default=list)
    auth_session_id: Mapped[UUID | None]
    remote_sdp: Mapped[str | None]
    # The device's SDP and keypad tones, until the controller passes them to the gateway.
    pending_sdp: Mapped[str | None]
    pending_tones: Mapped[str] = mapped_column(default="")
    # Set while the gateway expects audio from the device and receives none.
    media_missing_since: Mapped[datetime | None]

    conversation: Mapped[Conversation] = relationship(lazy="raise")
    message: Mapped[Message | None] = relationship(lazy="raise_on_sql")

    @property
    def number_id(self) -> UUID:
        return self.conversation.number_id

    @property
    def contact(self) -> Contact:
        return self.conversation.contact

    @property
    def has_remote_sdp(self) -> bool:
        return self.remote_sdp is not None


class RegistrationStatus(StrEnum):
    PENDING = auto()
    REGISTERED = auto()
    FAILED = auto()


class SipAccount(Base):
    __tablename__ = "sip_accounts"

    number_id: Mapped[NumberKey]
    org_id: Mapped[OrgId]
    domain: Mapped[str]
    username: Mapped[str]
    auth_username: Mapped[str | None]
    encrypted_password: Mapped[str]
    proxy: Mapped[str | None]
    transport: Mapped[SipTransport]
    status: Mapped[RegistrationStatus]
    error_code: Mapped[RegistrationErrorCode | None]


class GreetingStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    UNREADABLE = auto()
    TOO_LONG = auto()


class VoicemailGreeting(Base):
    __tablename__ = "voicemail_greetings"

    number_id: Mapped[NumberKey]
    org_id: Mapped[OrgId]
    # The AAC file that callers hear.
    attachment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL")
    )
    # The latest upload and its status. It replaces attachment_id only if it is usable.
    upload_id: Mapped[UUID]
    status: Mapped[GreetingStatus]

    attachment: Mapped[Attachment | None] = relationship(lazy="selectin", viewonly=True)


class GatewaySnapshot(Base):
    """What a gateway needs to resume its calls after a restart of the controller."""

    __tablename__ = "gateway_snapshots"

    key: Mapped[str] = mapped_column(primary_key=True)
    value: Mapped[str]
