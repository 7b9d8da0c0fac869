"""What the holder of an invitation link can do."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.passwords import hash_password
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError
from crewline.core.secrets import hash_token
from crewline.invitations.models import Invitation
from crewline.invitations.schemas import InvitationPreviewResponse, RegistrationRequest
from crewline.organisations.models import Organisation
from crewline.users.models import User
from crewline.users.service import (
    is_email_in_use,
    lock_user,
    record_user_update,
    require_unused_email,
)


async def preview_invitation(session: AsyncSession, token: str) -> InvitationPreviewResponse:
    invitation = await _lock_invitation(session, token)
    return InvitationPreviewResponse(
        organisation_name=(await session.get_one(Organisation, invitation.org_id)).name,
        email=invitation.email,
        role=invitation.role,
        has_account=await is_email_in_use(session, invitation.email),
    )


async def register_invited_user(session: AsyncSession, request: RegistrationRequest) -> User:
    invitation = await _lock_invitation(session, request.token)
    await require_unused_email(session, invitation.email)
    user = User(
        name=request.name,
        email=invitation.email,
        language=request.language,
        password_hash=await hash_password(request.password),
    )
    session.add(user)
    await _join_organisation(session, user, invitation)
    return user


async def accept_invitation(session: AsyncSession, token: str, *, user_id: UUID) -> User:
    invitation = await _lock_invitation(session, token)
    user = await lock_user(session, user_id)
    if user.email != invitation.email:
        detail = f"the invitation is not for the email of user_id={user_id}"
        raise ForbiddenError(ErrorCode.INVITATION_FOR_OTHER_ACCOUNT, detail)
    if user.org_id is not None:
        raise ConflictError(ErrorCode.ALREADY_A_MEMBER, f"user_id={user_id} has an organisation")
    await _join_organisation(session, user, invitation)
    return user


async def _lock_invitation(session: AsyncSession, token: str) -> Invitation:
    invitation = await session.scalar(
        select(Invitation)
        .filter_by(token_hash=hash_token(token))
        .where(Invitation.expires_at > get_current_time())
        .with_for_update()
    )
    if invitation is None:
        raise InvalidInputError(
            ErrorCode.INVALID_LINK, "token is unknown, expired, revoked or used"
        )
    return invitation


async def _join_organisation(session: AsyncSession, user: User, invitation: Invitation) -> None:
    user.org_id = invitation.org_id
    user.role = invitation.role
    await session.delete(invitation)
    await session.flush()
    record_user_update(session, user)
