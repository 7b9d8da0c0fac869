"""Sign-in with an email address and a password."""

from sqlalchemy import select

from crewline.auth.passwords import verify_password
from crewline.auth.schemas import SessionResponse
from crewline.auth.sessions import create_auth_session
from crewline.auth.throttle import clear_attempts, record_attempt
from crewline.core.errors import ErrorCode, UnauthorizedError
from crewline.runtime.context import ServerContext
from crewline.users.models import User


async def sign_in_with_password(
    context: ServerContext, *, email: str, password: str, client_address: str
) -> SessionResponse:
    async with context.begin_transaction() as session:
        await record_attempt(session, account=email, client_address=client_address)
        user = await session.scalar(select(User).filter_by(email=email, is_active=True))

    is_password_valid = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")

    async with context.begin_transaction() as session:
        await clear_attempts(session, account=email, client_address=client_address)
        return await create_auth_session(session, context.settings, user=user)
