"""Changing a password, and resetting it with a mailed link."""

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.client_device import ClientDevice
from crewline.auth.identity import Member
from crewline.auth.models import TokenPurpose
from crewline.auth.passwords import hash_password
from crewline.auth.service import confirm_password
from crewline.auth.sessions import revoke_user_sessions
from crewline.auth.single_use_tokens import consume_token
from crewline.auth.throttle import clear_attempts, record_attempt
from crewline.core.errors import ConflictError, ErrorCode, InvalidInputError
from crewline.core.jobs import JobPayload, JobQueue, enqueue_job
from crewline.profiles.schemas import PasswordChangeRequest, PasswordResetRequest
from crewline.runtime.context import ServerContext
from crewline.users.service import lock_user


class SendPasswordResetJob(JobPayload):
    job_name = "send_password_reset"
    queue = JobQueue.MEDIA

    email: str


async def change_password(
    context: ServerContext,
    session: AsyncSession,
    request: PasswordChangeRequest,
    *,
    member: Member,
    device: ClientDevice,
) -> None:
    user = await confirm_password(
        context, session, user_id=member.id, password=request.current_password, device=device
    )
    user.password_hash = await hash_password(request.new_password)
    await revoke_user_sessions(session, user.id, kept_session_id=member.auth_session_id)


async def request_password_reset(
    context: ServerContext, session: AsyncSession, *, email: str, device: ClientDevice
) -> None:
    """Leave the lookup of email to the job, so that no response or timing reveals an account."""
    if context.providers.mailer is None:
        raise ConflictError(ErrorCode.MAIL_NOT_CONFIGURED, "SMTP_URL is not set")
    await record_attempt(session, account=f"RESET:{email}", client_address=device.address)
    enqueue_job(session, SendPasswordResetJob(email=email))


async def reset_password(
    session: AsyncSession, request: PasswordResetRequest, *, device: ClientDevice
) -> None:
    record = await consume_token(session, TokenPurpose.PASSWORD_RESET, request.token)
    if record is None or record.user_id is None:
        raise InvalidInputError(ErrorCode.INVALID_LINK, "token is unknown, expired or used")
    user = await lock_user(session, record.user_id)
    user.password_hash = await hash_password(request.password)
    await revoke_user_sessions(session, user.id)
    await clear_attempts(session, account=user.email, client_address=device.address)
