from datetime import datetime
from uuid import UUID

from crewline.core.schemas import ResponseModel


class OrganisationResponse(ResponseModel):
    id: UUID
    name: str
    default_language: str
    timezone: str
    created_at: datetime
