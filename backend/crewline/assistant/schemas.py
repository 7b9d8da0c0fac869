from datetime import datetime
from enum import StrEnum, auto

from pydantic import Field

from crewline.core.schemas import RequestModel, ResponseModel
from crewline.messages.content import SourceReference
from crewline.messages.schemas import MessageText


class AssistantAction(StrEnum):
    ANSWER = auto()
    OFFER_CALLBACK = auto()
    BOOK_CALLBACK = auto()
    DRAFT_QUOTE = auto()
    REQUEST_PERSON = auto()
    EMERGENCY = auto()
    IGNORE = auto()
    UNSURE = auto()


class UnsureReason(StrEnum):
    NO_ANSWER = auto()
    NO_SOURCE = auto()
    UNSUPPORTED_AMOUNT = auto()
    INVALID_OUTPUT = auto()
    MODEL_UNAVAILABLE = auto()
    QUOTES_DISABLED = auto()
    NO_FREE_SLOT = auto()
    REPLY_LIMIT_REACHED = auto()


class AssistantDecision(ResponseModel):
    action: AssistantAction
    reply: str = Field("", description="Empty if the customer is sent nothing.")
    language: str | None = Field(None, description="The language of reply.")
    unsure_reason: UnsureReason | None = None
    sources: list[SourceReference] = Field(default_factory=list)
    callback_at: datetime | None = None


class AssistantPreviewRequest(RequestModel):
    question: MessageText
