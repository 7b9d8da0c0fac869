from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from crewline.core.schemas import DisplayName, RequestModel, ResponseModel

Address = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=300)]
Identifier = Annotated[str, StringConstraints(strip_whitespace=True, max_length=60)]


class CompanyDetailsRequest(RequestModel):
    legal_name: DisplayName
    address: Address
    vat_number: Identifier
    bank_account: Identifier
    logo_id: UUID | None = Field(None, description="The id of an uploaded image.")


class CompanyDetailsResponse(ResponseModel):
    id: UUID
    legal_name: str
    address: str
    vat_number: str
    bank_account: str
    logo_id: UUID | None
