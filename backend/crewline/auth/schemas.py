from pydantic import Field

from crewline.core.schemas import RequestModel, ResponseModel
from crewline.users.schemas import NormalizedEmail, UserResponse

MAX_PASSWORD_LENGTH = 256


class LoginRequest(RequestModel):
    email: NormalizedEmail
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class RefreshRequest(RequestModel):
    refresh_token: str = Field(max_length=256)


class SessionResponse(ResponseModel):
    access_token: str
    refresh_token: str
    user: UserResponse
