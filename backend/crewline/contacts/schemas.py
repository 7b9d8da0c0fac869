from uuid import UUID

from crewline.core.schemas import ResponseModel


class ContactResponse(ResponseModel):
    id: UUID
    phone_e164: str | None
    name: str | None
    address: str | None
    language: str
    is_opted_out: bool
