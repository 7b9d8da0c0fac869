import hmac
from typing import Annotated

from fastapi import APIRouter, Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from crewline.core.errors import ErrorCode, NotFoundError, UnauthorizedError
from crewline.organisations.schemas import OrganisationRequest, OrganisationResponse
from crewline.organisations.service import create_organisation
from crewline.platform import service
from crewline.platform.schemas import PlatformUserRequest
from crewline.runtime.dependencies import DatabaseSession, RequestContext
from crewline.users.schemas import UserResponse

PlatformCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="PlatformKey", auto_error=False)),
]


async def require_platform_key(credentials: PlatformCredentials, context: RequestContext) -> None:
    expected_key = context.settings.platform_api_key
    if expected_key is None:
        raise NotFoundError("Not Found")
    key = credentials.credentials if credentials else ""
    if not hmac.compare_digest(key.encode(), expected_key.get_secret_value().encode()):
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "platform key is missing or incorrect")


router = APIRouter(
    prefix="/platform", tags=["platform"], dependencies=[Depends(require_platform_key)]
)


@router.post("/organisations")
async def provision_organisation(
    body: OrganisationRequest, session: DatabaseSession
) -> OrganisationResponse:
    return OrganisationResponse.model_validate(await create_organisation(session, body))


@router.put("/users/{external_id}")
async def provision_user(
    external_id: Annotated[str, Path(max_length=200)],
    body: PlatformUserRequest,
    session: DatabaseSession,
) -> UserResponse:
    return UserResponse.model_validate(await service.upsert_user(session, external_id, body))
