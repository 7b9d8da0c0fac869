from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewline.auth.schemas import CurrentPassword, NewPassword, OpaqueToken
from crewline.core.schemas import DisplayName, LanguageCode, RequestModel, ResponseModel
from crewline.users.schemas import EmailAddress


class ProfileRequest(RequestModel):
    name: DisplayName | None = None
    language: LanguageCode | None = None
    avatar_id: UUID | None = Field(None, description="An uploaded image. null removes the photo.")


class PasswordChangeRequest(RequestModel):
    current_password: CurrentPassword
    new_password: NewPassword


class PasswordResetMailRequest(RequestModel):
    email: EmailAddress


class PasswordResetRequest(RequestModel):
    token: OpaqueToken
    password: NewPassword


class DeviceSessionResponse(ResponseModel):
    id: UUID
    device_name: str | None
    created_at: datetime
    refreshed_at: datetime
    is_current: bool
