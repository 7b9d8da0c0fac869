from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from crewline.callbacks.models import CallbackCreator, CallbackStatus
from crewline.contacts.schemas import ContactResponse
from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel

MAX_NOTE_LENGTH = 500

CallbackNote = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH)]


class CallbackRequest(RequestModel):
    due_at: AwareDatetime
    assignee_id: UUID | None = None
    note: CallbackNote = ""


class CallbackChanges(RequestModel):
    due_at: AwareDatetime | None = None
    assignee_id: UUID | None = Field(None, description="null removes the assignee.")
    note: CallbackNote | None = None
    status: CallbackStatus | None = None


class CallbackConversation(ResponseModel):
    number_id: UUID
    contact: ContactResponse


class CallbackResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    conversation: CallbackConversation
    due_at: datetime
    assignee_id: UUID | None
    note: str
    status: CallbackStatus
    created_by: CallbackCreator
    completed_by_id: UUID | None


class CallbackUpdatedEvent(Event):
    type: Literal["callback.updated"] = "callback.updated"
    data: CallbackResponse
