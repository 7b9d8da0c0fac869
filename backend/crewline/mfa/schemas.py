import re
from typing import Annotated

from pydantic import AfterValidator, Field

from crewline.auth.schemas import OpaqueToken
from crewline.core.schemas import RequestModel, ResponseModel


def normalize_code(code: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", code.upper())


Code = Annotated[str, Field(max_length=64), AfterValidator(normalize_code)]


class TotpSignInRequest(RequestModel):
    mfa_token: OpaqueToken
    code: Code = Field(description="A TOTP code or a recovery code.")


class TotpConfirmationRequest(RequestModel):
    code: Code


class TotpSetupResponse(ResponseModel):
    secret: str
    otpauth_url: str


class TotpStatusResponse(ResponseModel):
    recovery_code_count: int


class RecoveryCodesResponse(ResponseModel):
    recovery_codes: list[str]
