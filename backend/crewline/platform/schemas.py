from uuid import UUID

from pydantic import Field

from crewline.auth.schemas import NewPassword
from crewline.core.schemas import DisplayName, LanguageCode, RequestModel
from crewline.users.models import UserRole
from crewline.users.schemas import EmailAddress


class PlatformUserRequest(RequestModel):
    """An omitted optional field keeps its value."""

    email: EmailAddress
    name: DisplayName
    role: UserRole
    language: LanguageCode
    org_id: UUID | None = Field(None, description="null removes the user from the organisation.")
    password: NewPassword | None = None
    is_active: bool | None = None
