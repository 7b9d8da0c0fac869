from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewline.contacts.models import Contact
from crewline.conversations.message_types import MessagePreview
from crewline.core.clock import get_current_time
from crewline.core.models import Base, OrgId, PrimaryKey, PydanticJson

ConversationId = Annotated[UUID, mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))]

# The folder queries use the same SQL literals: a bound value can defeat a partial index.
IS_NEW = text("status <> 'closed' AND assignee_id IS NULL")
IS_ASSIGNED = text("status <> 'closed' AND assignee_id IS NOT NULL")
IS_CLOSED = text("status = 'closed'")

# The trailing number_id lets the number filter skip rows without reading the table.
FOLDER_COLUMNS = ("last_activity_at", "id", "number_id")


class ConversationStatus(StrEnum):
    NEW = auto()
    OPEN = auto()
    CLOSED = auto()


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("contact_id", "number_id"),
        Index("ix_conversations_new", "org_id", *FOLDER_COLUMNS, postgresql_where=IS_NEW),
        Index("ix_conversations_assigned", "org_id", *FOLDER_COLUMNS, postgresql_where=IS_ASSIGNED),
        Index(
            "ix_conversations_assignee",
            "assignee_id",
            *FOLDER_COLUMNS,
            postgresql_where=IS_ASSIGNED,
        ),
        Index("ix_conversations_closed", "org_id", *FOLDER_COLUMNS, postgresql_where=IS_CLOSED),
        Index(
            "ix_conversations_labels",
            "label_ids",
            postgresql_using="gin",
            # Every query would otherwise scan the index's list of pending entries.
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    number_id: Mapped[UUID] = mapped_column(ForeignKey("business_numbers.id"))
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id", ondelete="CASCADE"))
    status: Mapped[ConversationStatus] = mapped_column(default=ConversationStatus.NEW)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    label_ids: Mapped[list[UUID]] = mapped_column(default=list)
    unread_count: Mapped[int] = mapped_column(default=0)
    last_customer_message_at: Mapped[datetime | None]
    last_activity_at: Mapped[datetime] = mapped_column(default=get_current_time)
    version: Mapped[int] = mapped_column(default=0)

    # Copied from messages, follows and mentions, so that an inbox row needs no other table.
    last_message: Mapped[MessagePreview | None] = mapped_column(PydanticJson(MessagePreview))
    follower_ids: Mapped[list[UUID]] = mapped_column(default=list)
    unread_mention_user_ids: Mapped[list[UUID]] = mapped_column(default=list)

    contact: Mapped[Contact] = relationship(lazy="raise")


class Follow(Base):
    __tablename__ = "follows"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    conversation_id: Mapped[ConversationId] = mapped_column(primary_key=True, index=True)


class Mention(Base):
    __tablename__ = "mentions"
    __table_args__ = (
        Index(
            "ix_mentions_unread",
            "user_id",
            "conversation_id",
            postgresql_where=text("read_at IS NULL"),
        ),
    )

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    conversation_id: Mapped[ConversationId] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
