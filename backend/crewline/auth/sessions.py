"""Creating, refreshing and revoking sessions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.models import AuthSession, SingleUseToken
from crewline.auth.schemas import SessionResponse
from crewline.auth.tokens import create_access_token, derive_next_refresh_token
from crewline.core.clock import get_current_time
from crewline.core.errors import ErrorCode, UnauthorizedError
from crewline.core.secrets import generate_token, hash_token
from crewline.core.settings import Settings
from crewline.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=60)
REVOCATIONS_CHANNEL = "session_revocations"


async def create_auth_session(
    session: AsyncSession, settings: Settings, *, user: User, device_name: str | None = None
) -> SessionResponse:
    refresh_token = generate_token()
    auth_session = AuthSession(
        user_id=user.id,
        device_name=device_name,
        refresh_token_hash=hash_token(refresh_token),
        refreshed_at=get_current_time(),
    )
    session.add(auth_session)
    await session.flush()
    access_token = create_access_token(settings, user=user, auth_session_id=auth_session.id)
    return SessionResponse(access_token=access_token, refresh_token=refresh_token, user=user)


async def refresh_auth_session(
    session: AsyncSession, settings: Settings, *, refresh_token: str
) -> SessionResponse:
    now = get_current_time()
    token_hash = hash_token(refresh_token)
    result = await session.execute(
        select(AuthSession, User)
        .join(User)
        .where(
            or_(
                AuthSession.refresh_token_hash == token_hash,
                AuthSession.previous_refresh_token_hash == token_hash,
            ),
            AuthSession.refreshed_at > now - SESSION_IDLE_TIMEOUT,
            User.is_active,
        )
        .with_for_update(of=AuthSession)
    )
    row = result.first()
    if row is None:
        detail = "refreshToken is unknown, expired or revoked"
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, detail)
    auth_session, user = row
    next_refresh_token = derive_next_refresh_token(settings, refresh_token)
    auth_session.previous_refresh_token_hash = token_hash
    auth_session.refresh_token_hash = hash_token(next_refresh_token)
    auth_session.refreshed_at = now
    access_token = create_access_token(settings, user=user, auth_session_id=auth_session.id)
    return SessionResponse(access_token=access_token, refresh_token=next_refresh_token, user=user)


async def revoke_auth_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the sessions that match conditions. Every API process then closes their sockets."""
    await session.execute(delete(AuthSession).where(*conditions))
    await request_socket_check(session)


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    """Also cancel the user's unfinished sign-ins and password reset links."""
    await session.execute(delete(SingleUseToken).filter_by(user_id=user_id))
    await revoke_auth_sessions(
        session, AuthSession.user_id == user_id, AuthSession.id != kept_session_id
    )


async def request_socket_check(session: AsyncSession) -> None:
    """After the commit, close each socket whose session ended or whose user's role changed."""
    await session.execute(select(func.pg_notify(REVOCATIONS_CHANNEL, "")))
