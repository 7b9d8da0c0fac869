from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from crewline.core.schemas import LanguageCode, RequestModel

ContactText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]


class ContactUpdateRequest(RequestModel):
    """An omitted field keeps its value, and an empty name or address removes it."""

    name: ContactText | None = None
    address: ContactText | None = None
    language: LanguageCode | None = None
    is_opted_out: bool | None = None


class StartConversationRequest(RequestModel):
    number_id: UUID
    contact_id: UUID | None = None
    phone_number: str | None = Field(
        None,
        max_length=100,
        description="In any format. Without a country code, the business number's applies.",
    )

    @model_validator(mode="after")
    def require_one_recipient(self) -> Self:
        if (self.contact_id is None) == (self.phone_number is None):
            raise ValueError("exactly one of contactId and phoneNumber is required")
        return self
