from datetime import datetime
from uuid import UUID

from crewline.core.schemas import (
    DisplayName,
    LanguageCode,
    RequestModel,
    ResponseModel,
    TimezoneName,
)


class OrganisationRequest(RequestModel):
    name: DisplayName
    default_language: LanguageCode
    timezone: TimezoneName


class OrganisationResponse(ResponseModel):
    id: UUID
    name: str
    default_language: str
    timezone: str
    created_at: datetime
