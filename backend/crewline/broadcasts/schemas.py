from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from crewline.attachments.schemas import AttachmentResponse
from crewline.broadcasts.models import (
    BroadcastStatus,
    BroadcastVariables,
    RecipientStatus,
    SkipReason,
)
from crewline.contacts.schemas import ContactResponse
from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.messages.models import DeliveryErrorCode

MAX_CONVERSATION_COUNT = 10_000


class AudienceRequest(RequestModel):
    template_id: UUID
    label_id: UUID | None = None
    conversation_ids: list[UUID] = Field([], max_length=MAX_CONVERSATION_COUNT)

    @model_validator(mode="after")
    def require_one_audience(self) -> Self:
        if (self.label_id is not None) == bool(self.conversation_ids):
            raise ValueError("exactly one of labelId and conversationIds is required")
        return self


class AudienceResponse(ResponseModel):
    receiving_count: int
    skipped_count: int
    opted_out_count: int = Field(description="The part of skippedCount that opted out.")


class BroadcastRequest(AudienceRequest):
    id: UUID | None = Field(None, description="Repeating it returns the stored broadcast.")
    variables: BroadcastVariables = Field({}, description="A value per key in Template.variables.")
    attachment_id: UUID | None = None
    scheduled_at: AwareDatetime | None = None


class BroadcastResponse(ResponseModel):
    id: UUID
    author_id: UUID
    template_id: UUID
    template_name: str
    body: str
    attachment: AttachmentResponse | None
    label_id: UUID | None
    status: BroadcastStatus
    error_code: DeliveryErrorCode | None
    scheduled_at: datetime | None
    started_at: datetime | None
    created_at: datetime
    recipient_count: int = Field(description="All contacts in the audience, once it has started.")
    sent_count: int
    skipped_count: int
    failed_count: int
    cancelled_count: int
    version: int


class RecipientResponse(ResponseModel):
    conversation_id: UUID
    contact: ContactResponse
    status: RecipientStatus
    skip_reason: SkipReason | None
    error_code: DeliveryErrorCode | None


class BroadcastUpdatedEvent(Event):
    type: Literal["broadcast.updated"] = "broadcast.updated"
    data: BroadcastResponse
