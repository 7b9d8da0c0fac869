from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from crewline.core.schemas import (
    DisplayName,
    LanguageCode,
    RequestModel,
    ResponseModel,
    TimezoneName,
)
from crewline.numbers.models import AiMode

# The patterns keep these values valid in a URL path and in a header.
GraphId = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9_-]{1,64}$")]
AccessToken = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2048, pattern=r"^[!-~]+$")
]
Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]


class WhatsAppAccountRequest(RequestModel):
    wa_business_account_id: GraphId
    access_token: AccessToken


class AccountNumberResponse(ResponseModel):
    wa_phone_number_id: str
    e164: str
    verified_name: str | None
    is_registered: bool
    is_linked: bool


class NumberLinkRequest(WhatsAppAccountRequest):
    wa_phone_number_id: GraphId
    pin: Pin | None = Field(None, description="Without it, an unregistered number stays pending.")


class NumberConnectionRequest(RequestModel):
    access_token: AccessToken | None = Field(None, description="Replaces the stored token.")
    pin: Pin | None = None


class NumberSettingsRequest(RequestModel):
    """An omitted field keeps its value. null clears a field that is optional on the number."""

    name: DisplayName | None = None
    country: CountryCode | None = None
    language: LanguageCode | None = None
    timezone: TimezoneName | None = None
    ai_mode: AiMode | None = None
    company_details_id: UUID | None = None
    out_of_hours_template_id: UUID | None = None
