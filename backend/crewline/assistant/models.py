from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewline.conversations.models import ConversationId
from crewline.core.models import Base, CreatedAt


class AssistantTurn(Base):
    """Records that the assistant has handled a burst of messages, which ends at message_id."""

    __tablename__ = "assistant_turns"
    __table_args__ = (Index(None, "conversation_id", "created_at"),)

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    conversation_id: Mapped[ConversationId]
    created_at: Mapped[CreatedAt]
