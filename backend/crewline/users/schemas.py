from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from crewline.core.schemas import ResponseModel
from crewline.users.models import UserRole

NormalizedEmail = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, min_length=1, max_length=254)
]


class UserResponse(ResponseModel):
    id: UUID
    org_id: UUID | None
    name: str
    email: str
    role: UserRole
    language: str
    is_active: bool
