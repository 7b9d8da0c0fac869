from typing import Literal
from uuid import UUID

from crewline.core.events import Event
from crewline.core.schemas import ResponseModel
from crewline.numbers.models import AiMode, NumberErrorCode, NumberStatus


class NumberResponse(ResponseModel):
    id: UUID
    org_id: UUID
    name: str | None
    e164: str
    country: str
    language: str
    timezone: str
    ai_mode: AiMode
    company_details_id: UUID | None
    out_of_hours_template_id: UUID | None
    status: NumberStatus
    error_code: NumberErrorCode | None
    wa_business_account_id: str
    wa_phone_number_id: str


class NumberUpdatedEvent(Event):
    type: Literal["number.updated"] = "number.updated"
    data: NumberResponse
