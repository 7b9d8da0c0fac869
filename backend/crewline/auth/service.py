"""The first step of a sign-in, and password checks for a signed-in user."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.client_device import ClientDevice
from crewline.auth.models import TokenPurpose
from crewline.auth.passwords import verify_password
from crewline.auth.schemas import MfaChallengeResponse, SignInResponse
from crewline.auth.sessions import create_auth_session
from crewline.auth.single_use_tokens import issue_token
from crewline.auth.throttle import clear_attempts, record_attempt
from crewline.core.errors import ErrorCode, ForbiddenError, UnauthorizedError
from crewline.core.settings import Settings
from crewline.runtime.context import ServerContext
from crewline.users.models import User
from crewline.users.service import lock_user


async def sign_in_with_password(
    context: ServerContext,
    session: AsyncSession,
    *,
    email: str,
    password: str,
    device: ClientDevice,
) -> SignInResponse:
    user = await _lock_user_by_password(context, session, email, password, device)
    if user is None:
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return await continue_sign_in(session, context.settings, user=user, device=device)


async def continue_sign_in(
    session: AsyncSession, settings: Settings, *, user: User, device: ClientDevice
) -> SignInResponse:
    """After a valid password or passkey, return a session or the token of the TOTP step."""
    if user.mfa_enabled:
        mfa_token = issue_token(session, TokenPurpose.MFA_CHALLENGE, user_id=user.id)
        return MfaChallengeResponse(mfa_token=mfa_token)
    return await create_auth_session(session, settings, user=user, device_name=device.name)


async def confirm_password(
    context: ServerContext,
    session: AsyncSession,
    *,
    user_id: UUID,
    password: str,
    device: ClientDevice,
) -> User:
    """Return the locked user. A mismatch gives 403, since a client treats 401 as an expiry."""
    email = (await session.get_one(User, user_id)).email
    user = await _lock_user_by_password(context, session, email, password, device)
    if user is None:
        raise ForbiddenError(ErrorCode.INCORRECT_PASSWORD, "password is incorrect")
    return user


async def _lock_user_by_password(
    context: ServerContext, session: AsyncSession, email: str, password: str, device: ClientDevice
) -> User | None:
    """Commit session, so that the attempt counts and hashing holds no connection."""
    await record_attempt(session, account=email, client_address=device.address)
    user = await session.scalar(select(User).filter_by(email=email, is_active=True))
    await context.commit_transaction(session)

    verified_hash = user.password_hash if user else None
    if not await verify_password(password, verified_hash) or user is None:
        return None
    # A password reset or a deactivation can commit during the verification.
    user = await lock_user(session, user.id)
    if user.password_hash != verified_hash or not user.is_active:
        return None
    await clear_attempts(session, account=email, client_address=device.address)
    return user
