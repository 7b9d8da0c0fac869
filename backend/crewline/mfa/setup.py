"""Turns TOTP on and off. Turning it on ends the other sessions, so every session has passed it."""

import pyotp
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.identity import Account
from crewline.auth.models import AuthSession
from crewline.auth.sessions import revoke_user_sessions
from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.core.secrets import decrypt_secret, encrypt_secret
from crewline.core.settings import Settings
from crewline.mfa.codes import find_time_step, generate_recovery_codes, hash_recovery_code
from crewline.mfa.models import TotpCredential
from crewline.mfa.schemas import TotpSetupResponse
from crewline.users.models import User
from crewline.users.service import lock_user, record_user_update

ISSUER_NAME = "Crewline"


async def start_totp_setup(
    session: AsyncSession, settings: Settings, account: Account
) -> TotpSetupResponse:
    """Return the session's pending secret. It is reused, so a scanned code survives a restart."""
    user = await lock_user(session, account.id)
    auth_session = await session.get_one(AuthSession, account.auth_session_id)
    if auth_session.encrypted_pending_totp_secret is None:
        auth_session.encrypted_pending_totp_secret = encrypt_secret(settings, pyotp.random_base32())
    secret = decrypt_secret(settings, auth_session.encrypted_pending_totp_secret)
    otpauth_url = pyotp.TOTP(secret).provisioning_uri(user.email, issuer_name=ISSUER_NAME)
    return TotpSetupResponse(secret=secret, otpauth_url=otpauth_url)


async def confirm_totp_setup(
    session: AsyncSession, settings: Settings, account: Account, *, code: str
) -> list[str]:
    """Replace any previous credential with the pending secret. Returns the recovery codes."""
    user = await lock_user(session, account.id)
    auth_session = await session.get_one(AuthSession, account.auth_session_id)
    encrypted_secret = auth_session.encrypted_pending_totp_secret
    step = encrypted_secret and find_time_step(decrypt_secret(settings, encrypted_secret), code)
    if not step:
        raise InvalidInputError(ErrorCode.INVALID_CODE, "code does not match a pending secret")

    recovery_codes = generate_recovery_codes()
    await session.merge(
        TotpCredential(
            user_id=user.id,
            encrypted_secret=encrypted_secret,
            last_used_step=step,
            recovery_code_hashes=[hash_recovery_code(settings, item) for item in recovery_codes],
        )
    )
    auth_session.encrypted_pending_totp_secret = None
    user.mfa_enabled = True
    await revoke_user_sessions(session, user.id, kept_session_id=auth_session.id)
    record_user_update(session, user)
    return recovery_codes


async def disable_totp(session: AsyncSession, user: User) -> None:
    await session.execute(delete(TotpCredential).filter_by(user_id=user.id))
    user.mfa_enabled = False
    record_user_update(session, user)


async def reset_totp(session: AsyncSession, user: User) -> None:
    """Disable TOTP after the loss of a phone, and end the sessions that it may hold."""
    await disable_totp(session, user)
    await revoke_user_sessions(session, user.id)
