from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewline.conversations.models import ConversationId
from crewline.core.models import Base, CreatedAt, OrgId, PrimaryKey, PydanticJson
from crewline.quotes.lines import QuoteLine
from crewline.quotes.totals import calculate_totals


class QuoteStatus(StrEnum):
    DRAFT = auto()
    SENT = auto()


class Quote(Base):
    __tablename__ = "quotes"
    __table_args__ = (UniqueConstraint("org_id", "number"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    conversation_id: Mapped[ConversationId] = mapped_column(index=True)
    number: Mapped[str]
    status: Mapped[QuoteStatus] = mapped_column(default=QuoteStatus.DRAFT)
    lines: Mapped[list[QuoteLine]] = mapped_column(PydanticJson(list[QuoteLine]))
    currency: Mapped[str]
    is_ai_draft: Mapped[bool]
    created_at: Mapped[CreatedAt]

    sent_at: Mapped[datetime | None]
    # The document as it was sent, unaffected by later changes to the company or the contact.
    sent_html: Mapped[str | None] = mapped_column(deferred=True)
    attachment_id: Mapped[UUID | None]

    @property
    def total(self) -> Decimal:
        return calculate_totals(self.lines).total

    @property
    def pdf_url(self) -> str | None:
        return f"/attachments/{self.attachment_id}" if self.attachment_id else None


class QuoteCounter(Base):
    __tablename__ = "quote_counters"

    org_id: Mapped[OrgId] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    last_sequence_number: Mapped[int]
