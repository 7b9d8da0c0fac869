from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewline.conversations.models import Conversation, ConversationId
from crewline.core.models import Base, CreatedAt, OrgId, PrimaryKey

IS_BOOKED = text("callbacks.status = 'booked'")


class CallbackStatus(StrEnum):
    BOOKED = auto()
    DONE = auto()
    CANCELLED = auto()


class CallbackCreator(StrEnum):
    AI = auto()
    USER = auto()


class Callback(Base):
    __tablename__ = "callbacks"
    __table_args__ = (
        Index("ix_callbacks_agenda", "org_id", "due_at"),
        Index("ix_callbacks_booked", "org_id", "due_at", postgresql_where=IS_BOOKED),
        Index("uq_callbacks_booked", "conversation_id", unique=True, postgresql_where=IS_BOOKED),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    conversation_id: Mapped[ConversationId] = mapped_column(index=True)
    due_at: Mapped[datetime]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[CallbackStatus] = mapped_column(default=CallbackStatus.BOOKED)
    created_by: Mapped[CallbackCreator]
    completed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_reminder_sent: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    conversation: Mapped[Conversation] = relationship(lazy="raise")
