from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field, model_validator

from crewline.contacts.schemas import ContactResponse
from crewline.conversations.call_types import CallEndReason, CallState
from crewline.conversations.message_types import MessageDirection
from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.messages.schemas import MessageResponse

Sdp = Annotated[str, StringConstraints(pattern=r"^v=0", max_length=20_000)]


class CallFilter(StrEnum):
    RECENT = auto()
    # Includes voicemails.
    MISSED = auto()
    VOICEMAIL = auto()


class StartCallRequest(RequestModel):
    id: UUID = Field(description="Chosen by the client. Repeating it returns the stored call.")
    number_id: UUID
    conversation_id: UUID | None = Field(None, description="Calls this conversation's contact.")
    phone_number: str | None = Field(None, max_length=40, description="As typed.")
    sdp: Sdp

    @model_validator(mode="after")
    def require_one_destination(self) -> Self:
        if (self.conversation_id is None) == (self.phone_number is None):
            raise ValueError("exactly one of conversationId and phoneNumber is required")
        return self


class AnswerCallRequest(RequestModel):
    sdp: Sdp


class TonesRequest(RequestModel):
    tones: str = Field(pattern=r"^[0-9*#]{1,32}$")


class SeenCallsRequest(RequestModel):
    """Each field narrows the selection, so an empty body selects every call."""

    call_ids: list[UUID] | None = Field(None, max_length=200)
    conversation_id: UUID | None = None


class CallResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    number_id: UUID
    contact: ContactResponse
    direction: MessageDirection
    state: CallState
    end_reason: CallEndReason | None
    started_at: datetime
    answered_at: datetime | None
    ended_at: datetime | None
    duration_sec: int
    user_id: UUID | None
    ringing_user_ids: list[UUID]
    has_remote_sdp: bool
    is_unseen: bool
    message: MessageResponse | None = Field(description="The thread's card, after the call ends.")
    version: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def recording_url(self) -> str | None:
        attachment = self.message.attachment if self.message else None
        return f"/attachments/{attachment.id}" if attachment else None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def transcript(self) -> str | None:
        return self.message.body or None if self.message else None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def summary(self) -> str | None:
        return self.message.call.summary if self.message and self.message.call else None


class CallDetailResponse(CallResponse):
    remote_sdp: str | None = Field(
        description="Only for a user who is being rung, or the device that has the call."
    )


class CallCountsResponse(ResponseModel):
    """The unseen calls per filter. Each count stops at 100."""

    missed: int
    voicemail: int


class CallSettingsRequest(RequestModel):
    is_receiving_calls: bool


class CallSettingsResponse(ResponseModel):
    is_receiving_calls: bool
    registered_number_ids: list[UUID] = Field(description="The numbers that can make a call.")


class RingTestResponse(ResponseModel):
    call_id: UUID
    delay_sec: int
    has_push: bool = Field(description="Whether a push can wake this device's closed app.")


class CallReference(ResponseModel):
    call_id: UUID


class SeenCalls(ResponseModel):
    call_ids: list[UUID]


class CallRingingEvent(Event):
    type: Literal["call.ringing"] = "call.ringing"
    data: CallResponse


class CallUpdatedEvent(Event):
    type: Literal["call.updated"] = "call.updated"
    data: CallResponse


class CallEndedEvent(Event):
    type: Literal["call.ended"] = "call.ended"
    data: CallResponse


class CallsSeenEvent(Event):
    type: Literal["call.seen"] = "call.seen"
    data: SeenCalls


class RingTestEvent(Event):
    type: Literal["call.test"] = "call.test"
    data: CallReference
