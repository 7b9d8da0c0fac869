"""The members of WebAuthn's JSON types that Crewline uses."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict

from crewline.core.schemas import RequestModel, ResponseModel


class OptionsModel(ResponseModel):
    """Validated from the camelCase JSON that py_webauthn generates."""

    model_config = ConfigDict(validate_by_alias=True)


class PasskeyRelyingParty(OptionsModel):
    id: str
    name: str


class PasskeyUser(OptionsModel):
    id: str
    name: str
    display_name: str


class PasskeyAlgorithm(OptionsModel):
    type: Literal["public-key"]
    alg: int


class PasskeyDescriptor(OptionsModel):
    type: Literal["public-key"]
    id: str


class AuthenticatorSelection(OptionsModel):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(OptionsModel):
    rp: PasskeyRelyingParty
    user: PasskeyUser
    challenge: str
    timeout: int
    pub_key_cred_params: list[PasskeyAlgorithm]
    exclude_credentials: list[PasskeyDescriptor]
    authenticator_selection: AuthenticatorSelection


class PasskeyRequestOptions(OptionsModel):
    rp_id: str
    challenge: str
    timeout: int
    user_verification: Literal["required"]


class CredentialModel(RequestModel):
    """Authenticators add members over time, so unknown ones are ignored."""

    model_config = ConfigDict(extra="ignore")


class PasskeyCredential(CredentialModel):
    id: str
    raw_id: str
    type: Literal["public-key"]
    response: dict[str, object]


class PasskeyResponse(ResponseModel):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_used_at: datetime | None
