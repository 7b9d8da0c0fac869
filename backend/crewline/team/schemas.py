from crewline.core.schemas import RequestModel
from crewline.users.models import UserRole


class MemberRequest(RequestModel):
    role: UserRole | None = None
    is_active: bool | None = None
