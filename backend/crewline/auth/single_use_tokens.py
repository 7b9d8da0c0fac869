"""Short-lived tokens that carry a sign-in or a password reset from one request to the next."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.models import SingleUseToken, TokenPurpose
from crewline.core.clock import get_current_time
from crewline.core.secrets import generate_token, hash_token

LIFETIMES_BY_PURPOSE = {
    TokenPurpose.MFA_CHALLENGE: timedelta(minutes=5),
    TokenPurpose.PASSKEY_CHALLENGE: timedelta(minutes=5),
    TokenPurpose.PASSWORD_RESET: timedelta(minutes=30),
}


def issue_token(session: AsyncSession, purpose: TokenPurpose, *, user_id: UUID | None) -> str:
    token = generate_token()
    session.add(
        SingleUseToken(
            token_hash=hash_token(token),
            purpose=purpose,
            user_id=user_id,
            expires_at=get_current_time() + LIFETIMES_BY_PURPOSE[purpose],
        )
    )
    return token


async def consume_token(
    session: AsyncSession, purpose: TokenPurpose, token: str
) -> SingleUseToken | None:
    """Delete and return the record of token, if it is valid. A rollback keeps it usable."""
    return await session.scalar(
        delete(SingleUseToken)
        .filter_by(token_hash=hash_token(token), purpose=purpose)
        .where(SingleUseToken.expires_at > get_current_time())
        .returning(SingleUseToken)
    )
