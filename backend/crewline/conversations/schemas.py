from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from crewline.contacts.schemas import ContactResponse
from crewline.conversations.message_types import MessagePreview
from crewline.conversations.models import ConversationStatus
from crewline.core.events import Event
from crewline.core.schemas import ResponseModel


class InboxFolder(StrEnum):
    NEW = "new"
    ASSIGNED_TO_ME = "assignedToMe"
    ASSIGNED = "assigned"
    FOLLOWING = "following"
    MENTIONS = "mentions"
    CLOSED = "closed"


class ConversationResponse(ResponseModel):
    id: UUID
    number_id: UUID
    contact_id: UUID
    contact: ContactResponse
    status: ConversationStatus
    assignee_id: UUID | None
    label_ids: list[UUID]
    follower_ids: list[UUID]
    unread_mention_user_ids: list[UUID]
    unread_count: int
    last_message: MessagePreview | None
    last_customer_message_at: datetime | None
    last_activity_at: datetime
    version: int


class FolderCountsResponse(ResponseModel):
    """Conversations per folder. Each count stops at 100."""

    new: int
    assigned_to_me: int
    assigned: int
    following: int
    mentions: int


class ConversationUpdatedEvent(Event):
    type: Literal["conversation.updated"] = "conversation.updated"
    data: ConversationResponse
