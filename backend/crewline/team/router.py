from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from crewline.auth.dependencies import RequestAdmin, RequestUser
from crewline.core.database import get_org_entity
from crewline.core.errors import ConflictError, ErrorCode
from crewline.core.schemas import Page
from crewline.mfa.setup import reset_totp
from crewline.organisations.models import Organisation
from crewline.organisations.schemas import OrganisationResponse
from crewline.runtime.dependencies import DatabaseSession
from crewline.team.membership import update_membership
from crewline.team.schemas import MemberRequest
from crewline.users import service as user_service
from crewline.users.models import User
from crewline.users.schemas import UserResponse

router = APIRouter(tags=["team"])


async def lock_member(user_id: UUID, session: DatabaseSession, admin: RequestAdmin) -> User:
    return await get_org_entity(
        session, User, org_id=admin.org_id, entity_id=user_id, for_update=True
    )


ManagedUser = Annotated[User, Depends(lock_member)]


@router.get("/organisation")
async def get_organisation(session: DatabaseSession, user: RequestUser) -> OrganisationResponse:
    return OrganisationResponse.model_validate(await session.get_one(Organisation, user.org_id))


@router.get("/users")
async def list_users(session: DatabaseSession, user: RequestUser) -> Page[UserResponse]:
    return Page[UserResponse](items=await user_service.list_users(session, org_id=user.org_id))


@router.patch("/users/{user_id}")
async def update_member(
    body: MemberRequest, session: DatabaseSession, user: ManagedUser
) -> UserResponse:
    await update_membership(session, user, role=body.role, is_active=body.is_active)
    return UserResponse.model_validate(user)


@router.delete("/users/{user_id}/totp")
async def reset_member_totp(
    session: DatabaseSession, user: ManagedUser, admin: RequestAdmin
) -> UserResponse:
    if user.id == admin.id:
        detail = f"user_id={user.id} is the caller; use POST /me/totp, which requires the password"
        raise ConflictError(ErrorCode.MFA_MANDATORY, detail)
    await reset_totp(session, user)
    return UserResponse.model_validate(user)
