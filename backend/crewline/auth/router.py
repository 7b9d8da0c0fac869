from http import HTTPStatus

from fastapi import APIRouter

from crewline.auth import service, sessions
from crewline.auth.client_device import RequestDevice
from crewline.auth.dependencies import RequestAccount
from crewline.auth.models import AuthSession
from crewline.auth.schemas import LoginRequest, RefreshRequest, SessionResponse, SignInResponse
from crewline.runtime.dependencies import DatabaseSession, RequestContext
from crewline.users.models import User
from crewline.users.schemas import UserResponse

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def sign_in_with_password(
    body: LoginRequest, context: RequestContext, session: DatabaseSession, device: RequestDevice
) -> SignInResponse:
    return await service.sign_in_with_password(
        context, session, email=body.email, password=body.password, device=device
    )


@router.post("/auth/refresh")
async def refresh_session(
    body: RefreshRequest, session: DatabaseSession, context: RequestContext
) -> SessionResponse:
    return await sessions.refresh_auth_session(
        session, context.settings, refresh_token=body.refresh_token
    )


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
async def end_session(session: DatabaseSession, account: RequestAccount) -> None:
    await sessions.revoke_auth_sessions(session, AuthSession.id == account.auth_session_id)


@router.get("/me")
async def get_current_user(session: DatabaseSession, account: RequestAccount) -> UserResponse:
    return UserResponse.model_validate(await session.get_one(User, account.id))
