from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from crewline.attachments.models import AttachmentKind
from crewline.attachments.schemas import AttachmentResponse
from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.messages.content import TemplateUsage
from crewline.messages.schemas import ClientMessageId, TemplateSelection
from crewline.templates.models import TemplateButton, TemplateCategory, TemplateStatus

MAX_HEADER_LENGTH = 60
MAX_BODY_LENGTH = 1024

ShortLine = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_HEADER_LENGTH, pattern=r"^[^\r\n]*$"),
]
BodyText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_BODY_LENGTH)
]
ExampleText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]


class TemplateDraft(RequestModel):
    name: str = Field(pattern=r"^[a-z0-9_]+$", max_length=512)
    language: str = Field(pattern=r"^[a-z]{2,3}(_[A-Z]{2})?$")
    category: Literal[TemplateCategory.UTILITY, TemplateCategory.MARKETING]
    header: ShortLine = ""
    body: BodyText
    footer: ShortLine = ""
    examples: dict[str, ExampleText] = Field({}, description="An example per variable key.")


class TemplateRequest(TemplateDraft):
    number_id: UUID = Field(description="The template belongs to this number's WhatsApp account.")


class StarterTemplatesRequest(RequestModel):
    number_id: UUID


class TemplateResponse(ResponseModel):
    id: UUID
    wa_business_account_id: str
    name: str
    language: str
    category: TemplateCategory
    provider_status: TemplateStatus
    rejection_reason: str | None
    header_media_kind: AttachmentKind | None
    header: str
    body: str
    footer: str
    buttons: list[TemplateButton]
    variables: list[str] = Field(description="Keys such as 1, customer_name, header.1, button.0.")
    examples: dict[str, str]
    contact_name_variable: str | None
    is_sendable: bool
    requires_input: bool


class ScheduledMessageRequest(TemplateSelection):
    id: ClientMessageId
    attachment_id: UUID | None = None
    scheduled_at: AwareDatetime


class ScheduledMessageResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    author_id: UUID
    body: str
    template: TemplateUsage
    attachment: AttachmentResponse | None
    scheduled_at: datetime


class ScheduledMessageReference(ResponseModel):
    id: UUID
    conversation_id: UUID


class TemplateUpdatedEvent(Event):
    type: Literal["template.updated"] = "template.updated"
    data: TemplateResponse


class TemplateDeletedEvent(Event):
    type: Literal["template.deleted"] = "template.deleted"
    data: TemplateResponse


class ScheduleUpdatedEvent(Event):
    """A scheduled message was created, cancelled or queued."""

    type: Literal["schedule.updated"] = "schedule.updated"
    data: ScheduledMessageReference
