"""The second step of a sign-in."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.client_device import ClientDevice
from crewline.auth.models import SingleUseToken, TokenPurpose
from crewline.auth.schemas import SessionResponse
from crewline.auth.sessions import create_auth_session
from crewline.auth.single_use_tokens import consume_token
from crewline.core.errors import ErrorCode, UnauthorizedError
from crewline.core.secrets import hash_token
from crewline.mfa.codes import consume_code
from crewline.mfa.models import TotpCredential
from crewline.mfa.throttle import count_code_attempt
from crewline.runtime.context import ServerContext
from crewline.users.service import lock_user

INVALID_TOKEN_DETAIL = "mfaToken is unknown, expired or used"


async def sign_in_with_code(
    context: ServerContext,
    session: AsyncSession,
    *,
    mfa_token: str,
    code: str,
    device: ClientDevice,
) -> SessionResponse:
    user_id = await session.scalar(
        select(SingleUseToken.user_id).filter_by(token_hash=hash_token(mfa_token))
    )
    if user_id is None:
        raise UnauthorizedError(ErrorCode.SIGN_IN_EXPIRED, INVALID_TOKEN_DETAIL)

    async with count_code_attempt(context, session, user_id=user_id, device=device):
        user = await lock_user(session, user_id)
        credential = await session.get(TotpCredential, user_id)
        if (
            not await consume_token(session, TokenPurpose.MFA_CHALLENGE, mfa_token)
            or not credential
        ):
            raise UnauthorizedError(ErrorCode.SIGN_IN_EXPIRED, INVALID_TOKEN_DETAIL)
        if not consume_code(context.settings, credential, code):
            raise UnauthorizedError(ErrorCode.INVALID_CODE, "code is incorrect or already used")
    return await create_auth_session(session, context.settings, user=user, device_name=device.name)
