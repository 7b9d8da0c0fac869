from typing import Annotated, Literal

from pydantic import Field

from crewline.core.schemas import RequestModel, ResponseModel
from crewline.users.schemas import NormalizedEmail, UserResponse

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

CurrentPassword = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
OpaqueToken = Annotated[str, Field(max_length=256)]


class LoginRequest(RequestModel):
    email: NormalizedEmail
    password: CurrentPassword


class PasswordRequest(RequestModel):
    password: CurrentPassword


class RefreshRequest(RequestModel):
    refresh_token: OpaqueToken


class SessionResponse(ResponseModel):
    access_token: str
    refresh_token: str
    user: UserResponse


class MfaChallengeResponse(ResponseModel):
    mfa_required: Literal[True] = True
    mfa_token: str


SignInResponse = SessionResponse | MfaChallengeResponse
