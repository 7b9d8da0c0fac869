from typing import Literal
from uuid import UUID

from crewline.conversations.models import ConversationStatus
from crewline.core.schemas import RequestModel


class AssignmentRequest(RequestModel):
    assignee_id: UUID | None


class ConversationStatusRequest(RequestModel):
    status: Literal[ConversationStatus.OPEN, ConversationStatus.CLOSED]
