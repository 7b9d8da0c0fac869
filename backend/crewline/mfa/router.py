from http import HTTPStatus

from fastapi import APIRouter

from crewline.auth.client_device import RequestDevice
from crewline.auth.dependencies import RequestAccount, RequestUser
from crewline.auth.schemas import PasswordRequest, SessionResponse
from crewline.auth.service import confirm_password
from crewline.core.errors import ConflictError, ErrorCode
from crewline.mfa import setup, sign_in
from crewline.mfa.models import TotpCredential
from crewline.mfa.schemas import (
    RecoveryCodesResponse,
    TotpConfirmationRequest,
    TotpSetupResponse,
    TotpSignInRequest,
    TotpStatusResponse,
)
from crewline.mfa.throttle import count_code_attempt
from crewline.runtime.dependencies import DatabaseSession, RequestContext
from crewline.users.models import UserRole

router = APIRouter(tags=["mfa"])


@router.post("/auth/totp")
async def sign_in_with_code(
    body: TotpSignInRequest,
    context: RequestContext,
    session: DatabaseSession,
    device: RequestDevice,
) -> SessionResponse:
    return await sign_in.sign_in_with_code(
        context, session, mfa_token=body.mfa_token, code=body.code, device=device
    )


@router.get("/me/totp")
async def get_totp_status(session: DatabaseSession, user: RequestUser) -> TotpStatusResponse:
    credential = await session.get(TotpCredential, user.id)
    code_count = len(credential.recovery_code_hashes) if credential else 0
    return TotpStatusResponse(recovery_code_count=code_count)


@router.post("/me/totp")
async def start_totp_setup(
    context: RequestContext,
    session: DatabaseSession,
    account: RequestAccount,
    device: RequestDevice,
    body: PasswordRequest | None = None,
) -> TotpSetupResponse:
    """A first set-up takes no body. Replacing an authenticator requires the password."""
    if account.mfa_enabled:
        password = body.password if body else ""
        await confirm_password(
            context, session, user_id=account.id, password=password, device=device
        )
    return await setup.start_totp_setup(session, context.settings, account)


@router.post("/me/totp/confirm")
async def confirm_totp_setup(
    body: TotpConfirmationRequest,
    context: RequestContext,
    session: DatabaseSession,
    account: RequestAccount,
    device: RequestDevice,
) -> RecoveryCodesResponse:
    async with count_code_attempt(context, session, user_id=account.id, device=device):
        codes = await setup.confirm_totp_setup(session, context.settings, account, code=body.code)
    return RecoveryCodesResponse(recovery_codes=codes)


@router.post("/me/totp/disable", status_code=HTTPStatus.NO_CONTENT)
async def disable_totp(
    body: PasswordRequest,
    context: RequestContext,
    session: DatabaseSession,
    member: RequestUser,
    device: RequestDevice,
) -> None:
    user = await confirm_password(
        context, session, user_id=member.id, password=body.password, device=device
    )
    if user.role == UserRole.ADMIN:
        raise ConflictError(ErrorCode.MFA_MANDATORY, f"user_id={user.id} has role={user.role}")
    await setup.disable_totp(session, user)
