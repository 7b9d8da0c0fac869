from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from crewline.auth.client_device import RequestDevice
from crewline.auth.dependencies import RequestAccount, RequestAdmin
from crewline.auth.identity import Member, require_mfa_setup
from crewline.auth.schemas import SessionResponse
from crewline.auth.sessions import create_auth_session
from crewline.core.database import get_org_entity
from crewline.core.schemas import Page
from crewline.invitations import acceptance, service
from crewline.invitations.models import Invitation
from crewline.invitations.schemas import (
    InvitationPreviewResponse,
    InvitationRequest,
    InvitationResponse,
    InvitationTokenRequest,
    RegistrationRequest,
)
from crewline.runtime.context import ServerContext
from crewline.runtime.dependencies import DatabaseSession, RequestContext
from crewline.users.schemas import UserResponse

router = APIRouter(tags=["invitations"])


@router.get("/invitations")
async def list_invitations(
    context: RequestContext, session: DatabaseSession, admin: RequestAdmin
) -> Page[InvitationResponse]:
    invitations = await service.list_invitations(session, org_id=admin.org_id)
    return Page(items=[_build_response(context, item, admin) for item in invitations])


@router.post("/invitations")
async def create_invitation(
    body: InvitationRequest, context: RequestContext, session: DatabaseSession, admin: RequestAdmin
) -> InvitationResponse:
    invitation = await service.create_invitation(
        session, context.settings, body, org_id=admin.org_id, inviter_id=admin.id
    )
    return _build_response(context, invitation, admin)


@router.delete("/invitations/{invitation_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_invitation(
    invitation_id: UUID, session: DatabaseSession, admin: RequestAdmin
) -> None:
    await session.delete(
        await get_org_entity(session, Invitation, org_id=admin.org_id, entity_id=invitation_id)
    )


@router.post("/auth/invitation/preview")
async def preview_invitation(
    body: InvitationTokenRequest, session: DatabaseSession
) -> InvitationPreviewResponse:
    return await acceptance.preview_invitation(session, body.token)


@router.post("/auth/invitation/register")
async def register_invited_user(
    body: RegistrationRequest,
    context: RequestContext,
    session: DatabaseSession,
    device: RequestDevice,
) -> SessionResponse:
    user = await acceptance.register_invited_user(session, body)
    return await create_auth_session(session, context.settings, user=user, device_name=device.name)


@router.post("/auth/invitation/accept")
async def accept_invitation(
    body: InvitationTokenRequest, session: DatabaseSession, account: RequestAccount
) -> UserResponse:
    require_mfa_setup(account)
    user = await acceptance.accept_invitation(session, body.token, user_id=account.id)
    return UserResponse.model_validate(user)


def _build_response(
    context: ServerContext, invitation: Invitation, admin: Member
) -> InvitationResponse:
    is_inviter = invitation.inviter_id == admin.id
    return InvitationResponse(
        id=invitation.id,
        email=invitation.email,
        role=invitation.role,
        expires_at=invitation.expires_at,
        url=service.build_invitation_url(context.settings, invitation) if is_inviter else None,
        is_mailed=context.providers.mailer is not None,
    )
