"""Limits the failed checks of passwords and codes."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.models import AuthAttempt
from crewline.core.clock import get_current_time
from crewline.core.database import acquire_advisory_lock
from crewline.core.errors import ErrorCode, ThrottledError
from crewline.core.secrets import hash_token

THROTTLE_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_ADDRESS = 10
MAX_ATTEMPTS_PER_ACCOUNT = 100


async def record_attempt(session: AsyncSession, *, account: str, client_address: str) -> None:
    """Count an attempt, or raise ThrottledError. Commit it before checking the credential."""
    account_hash = hash_token(account)
    await acquire_advisory_lock(session, f"auth-attempts:{account_hash}")
    result = await session.scalars(
        select(AuthAttempt.client_address).where(
            AuthAttempt.account_hash == account_hash,
            AuthAttempt.created_at > get_current_time() - THROTTLE_WINDOW,
        )
    )
    addresses = result.all()
    if (
        addresses.count(client_address) >= MAX_ATTEMPTS_PER_ADDRESS
        or len(addresses) >= MAX_ATTEMPTS_PER_ACCOUNT
    ):
        raise ThrottledError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"the limit is {MAX_ATTEMPTS_PER_ADDRESS} failed attempts per account and address, "
            f"and {MAX_ATTEMPTS_PER_ACCOUNT} per account, within {THROTTLE_WINDOW}",
        )
    session.add(AuthAttempt(account_hash=account_hash, client_address=client_address))


async def clear_attempts(session: AsyncSession, *, account: str, client_address: str) -> None:
    await session.execute(
        delete(AuthAttempt).filter_by(
            account_hash=hash_token(account), client_address=client_address
        )
    )
