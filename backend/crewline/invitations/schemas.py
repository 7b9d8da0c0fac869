from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewline.auth.schemas import NewPassword, OpaqueToken
from crewline.core.schemas import DisplayName, LanguageCode, RequestModel, ResponseModel
from crewline.users.models import UserRole
from crewline.users.schemas import EmailAddress


class InvitationRequest(RequestModel):
    email: EmailAddress
    role: UserRole = UserRole.AGENT


class InvitationResponse(ResponseModel):
    id: UUID
    email: str
    role: UserRole
    expires_at: datetime
    url: str | None = Field(description="Only the admin who sent the invitation receives it.")
    is_mailed: bool = Field(description="False if the server has no SMTP_URL.")


class InvitationTokenRequest(RequestModel):
    token: OpaqueToken


class InvitationPreviewResponse(ResponseModel):
    organisation_name: str
    email: str
    role: UserRole
    has_account: bool


class RegistrationRequest(InvitationTokenRequest):
    name: DisplayName
    password: NewPassword
    language: LanguageCode
