"""Creating and listing invitations."""

import hmac
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, ErrorCode
from crewline.core.jobs import JobPayload, JobQueue, enqueue_job
from crewline.core.secrets import derive_key, hash_token
from crewline.core.settings import Settings
from crewline.invitations.models import Invitation
from crewline.invitations.schemas import InvitationRequest
from crewline.links.urls import LinkKind, build_link_url
from crewline.users.models import User

INVITATION_LIFETIME = timedelta(days=7)


class SendInvitationJob(JobPayload):
    job_name = "send_invitation"
    queue = JobQueue.MEDIA

    org_id: UUID
    invitation_id: UUID


def derive_invitation_token(settings: Settings, invitation_id: UUID) -> str:
    """Derive the token, so that the link can be mailed and shared without being stored."""
    return hmac.digest(derive_key(settings, "invitation"), invitation_id.bytes, "sha256").hex()


def build_invitation_url(settings: Settings, invitation: Invitation) -> str:
    token = derive_invitation_token(settings, invitation.id)
    return build_link_url(settings, LinkKind.INVITATION, token)


async def create_invitation(
    session: AsyncSession,
    settings: Settings,
    request: InvitationRequest,
    *,
    org_id: UUID,
    inviter_id: UUID | None,
) -> Invitation:
    """Store and mail an invitation. It replaces an earlier one for the same address."""
    if await session.scalar(select(User.id).filter_by(org_id=org_id, email=request.email)):
        detail = f"email belongs to a member of org_id={org_id}"
        raise ConflictError(ErrorCode.ALREADY_A_MEMBER, detail)
    await session.execute(delete(Invitation).filter_by(org_id=org_id, email=request.email))
    invitation_id = uuid4()
    invitation = Invitation(
        id=invitation_id,
        org_id=org_id,
        email=request.email,
        role=request.role,
        token_hash=hash_token(derive_invitation_token(settings, invitation_id)),
        inviter_id=inviter_id,
        expires_at=get_current_time() + INVITATION_LIFETIME,
    )
    session.add(invitation)
    enqueue_job(session, SendInvitationJob(org_id=org_id, invitation_id=invitation_id))
    return invitation


async def list_invitations(session: AsyncSession, *, org_id: UUID) -> Sequence[Invitation]:
    """Include expired invitations, so that an admin sees them and can send them again."""
    query = select(Invitation).filter_by(org_id=org_id).order_by(Invitation.expires_at.desc())
    return (await session.scalars(query)).all()
