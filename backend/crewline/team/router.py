from fastapi import APIRouter

from crewline.auth.dependencies import RequestUser
from crewline.core.schemas import Page
from crewline.organisations.models import Organisation
from crewline.organisations.schemas import OrganisationResponse
from crewline.runtime.dependencies import DatabaseSession
from crewline.users import service as user_service
from crewline.users.schemas import UserResponse

router = APIRouter(tags=["team"])


@router.get("/organisation")
async def get_organisation(session: DatabaseSession, user: RequestUser) -> OrganisationResponse:
    return OrganisationResponse.model_validate(await session.get_one(Organisation, user.org_id))


@router.get("/users")
async def list_users(session: DatabaseSession, user: RequestUser) -> Page[UserResponse]:
    return Page[UserResponse](items=await user_service.list_users(session, org_id=user.org_id))
