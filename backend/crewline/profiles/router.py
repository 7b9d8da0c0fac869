from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from crewline.auth.client_device import RequestDevice
from crewline.auth.dependencies import RequestUser
from crewline.core.schemas import Page
from crewline.profiles import passwords, service
from crewline.profiles.schemas import (
    DeviceSessionResponse,
    PasswordChangeRequest,
    PasswordResetMailRequest,
    PasswordResetRequest,
    ProfileRequest,
)
from crewline.runtime.dependencies import DatabaseSession, RequestContext
from crewline.users.schemas import UserResponse

router = APIRouter(tags=["profiles"])


@router.patch("/me")
async def update_profile(
    body: ProfileRequest, session: DatabaseSession, user: RequestUser
) -> UserResponse:
    return UserResponse.model_validate(await service.update_profile(session, user, body))


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: PasswordChangeRequest,
    context: RequestContext,
    session: DatabaseSession,
    user: RequestUser,
    device: RequestDevice,
) -> None:
    await passwords.change_password(context, session, body, member=user, device=device)


@router.get("/me/sessions")
async def list_device_sessions(
    session: DatabaseSession, user: RequestUser
) -> Page[DeviceSessionResponse]:
    return await service.list_device_sessions(session, user)


@router.delete("/me/sessions/{session_id}", status_code=HTTPStatus.NO_CONTENT)
async def revoke_device_session(
    session_id: UUID, session: DatabaseSession, user: RequestUser
) -> None:
    await service.revoke_device_session(session, user, session_id)


@router.post("/auth/password-reset", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(
    body: PasswordResetMailRequest,
    context: RequestContext,
    session: DatabaseSession,
    device: RequestDevice,
) -> None:
    await passwords.request_password_reset(context, session, email=body.email, device=device)


@router.post("/auth/password-reset/confirm", status_code=HTTPStatus.NO_CONTENT)
async def reset_password(
    body: PasswordResetRequest, session: DatabaseSession, device: RequestDevice
) -> None:
    await passwords.reset_password(session, body, device=device)
