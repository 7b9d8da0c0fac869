from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.clock import get_current_time
from crewline.core.models import Base, CreatedAt, OrgId, PrimaryKey


class KnowledgeKind(StrEnum):
    WEBSITE = auto()
    DOCUMENT = auto()
    NOTE = auto()


class KnowledgeStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    ERROR = auto()


class KnowledgeErrorCode(StrEnum):
    NO_TEXT = auto()
    PASSWORD_PROTECTED = auto()
    UNREADABLE_FILE = auto()
    NOT_UTF8 = auto()
    TOO_MUCH_CONTENT = auto()
    WEBSITE_UNREACHABLE = auto()
    WEBSITE_NOT_PUBLIC = auto()
    WEBSITE_REDIRECTS_ELSEWHERE = auto()
    BLOCKED_BY_ROBOTS = auto()


class KnowledgeSource(Base):
    __tablename__ = "knowledge_sources"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId] = mapped_column(index=True)
    kind: Mapped[KnowledgeKind]
    title: Mapped[str]
    # One of these three is set, according to kind.
    url: Mapped[str | None]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey("attachments.id"))
    content: Mapped[str | None]

    status: Mapped[KnowledgeStatus] = mapped_column(default=KnowledgeStatus.PENDING)
    error_code: Mapped[KnowledgeErrorCode | None]
    # Incremented per indexing request, so that a slow job cannot overwrite a newer result.
    revision: Mapped[int] = mapped_column(default=0)
    indexing_requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    indexed_at: Mapped[datetime | None]
    # The languages of its passages.
    languages: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[CreatedAt]


class Passage(Base):
    __tablename__ = "knowledge_passages"
    __table_args__ = (Index(None, "search_vector", postgresql_using="gin"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID]
    source_id: Mapped[UUID] = mapped_column(
        ForeignKey("knowledge_sources.id", ondelete="CASCADE"), index=True
    )
    language: Mapped[str]
    text: Mapped[str]
    search_vector: Mapped[str] = mapped_column(TSVECTOR)
