"""Route parameters that require a signed-in account, a member or an admin."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from crewline.auth.identity import Account, Member, authenticate_account, require_membership
from crewline.core.errors import ErrorCode, ForbiddenError
from crewline.runtime.dependencies import DatabaseSession, RequestContext
from crewline.users.models import UserRole

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_account(
    credentials: BearerCredentials, session: DatabaseSession, context: RequestContext
) -> Account:
    access_token = credentials.credentials if credentials else ""
    return await authenticate_account(session, context.settings, access_token=access_token)


RequestAccount = Annotated[Account, Depends(get_account)]


async def get_member(account: RequestAccount) -> Member:
    return require_membership(account)


RequestUser = Annotated[Member, Depends(get_member)]


async def get_admin(user: RequestUser) -> Member:
    if user.role != UserRole.ADMIN:
        raise ForbiddenError(ErrorCode.ADMIN_REQUIRED, f"user_id={user.id} has role={user.role}")
    return user


RequestAdmin = Annotated[Member, Depends(get_admin)]
