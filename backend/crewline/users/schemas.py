from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from crewline.core.events import Event
from crewline.core.schemas import ResponseModel
from crewline.users.models import UserRole

NormalizedEmail = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, min_length=1, max_length=254)
]
# Excludes the characters that separate or quote addresses in a mail header.
EmailAddress = Annotated[
    NormalizedEmail, StringConstraints(pattern=r'^[^\s@,;:<>()\[\]\\"]+@[\w.-]+$')
]


class UserResponse(ResponseModel):
    id: UUID
    org_id: UUID | None
    name: str
    email: str
    role: UserRole
    language: str
    avatar_id: UUID | None
    mfa_enabled: bool
    is_active: bool


class UserUpdatedEvent(Event):
    type: Literal["user.updated"] = "user.updated"
    data: UserResponse
