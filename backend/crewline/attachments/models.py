from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, CreatedAt, OrgId, PrimaryKey


class AttachmentKind(StrEnum):
    """The values are WhatsApp's media types."""

    IMAGE = auto()
    VIDEO = auto()
    AUDIO = auto()
    DOCUMENT = auto()
    STICKER = auto()


class Attachment(Base):
    __tablename__ = "attachments"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    # Selects the files to erase with a conversation. A cascade would leave them on the disk.
    conversation_id: Mapped[UUID | None] = mapped_column(index=True)
    kind: Mapped[AttachmentKind]
    filename: Mapped[str]
    content_type: Mapped[str]
    byte_count: Mapped[int] = mapped_column(BigInteger)
    duration_seconds: Mapped[float | None]
    created_at: Mapped[CreatedAt]
    # Set until retain_attachment is called. An attachment is deleted when it expires.
    expires_at: Mapped[datetime | None]
