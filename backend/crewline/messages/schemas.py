from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from crewline.conversations.message_types import (
    AuthorType,
    MessageDirection,
    MessageKind,
    MessageStatus,
)
from crewline.core.events import Event
from crewline.core.schemas import LanguageCode, RequestModel, ResponseModel
from crewline.messages.models import DeliveryErrorCode

MAX_TEXT_LENGTH = 4096

MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
]


class TextMessageRequest(RequestModel):
    id: UUID = Field(description="Chosen by the client. Repeating it returns the stored message.")
    kind: Literal[MessageKind.TEXT]
    body: MessageText
    body_original: MessageText | None = None
    lang_original: LanguageCode | None = None


class MessageResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    direction: MessageDirection
    kind: MessageKind
    body: str
    body_original: str | None
    lang_original: str | None
    author_type: AuthorType
    author_id: UUID | None
    provider_message_id: str | None
    status: MessageStatus
    error_code: DeliveryErrorCode | None
    created_at: datetime = Field(description="Arrival time. (createdAt, id) orders the thread.")
    provider_sent_at: datetime | None = Field(description="When the customer sent the message.")
    version: int


class MessageNewEvent(Event):
    type: Literal["message.new"] = "message.new"
    data: MessageResponse


class MessageStatusEvent(Event):
    type: Literal["message.status"] = "message.status"
    data: MessageResponse
