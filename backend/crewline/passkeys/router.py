from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from crewline.auth.client_device import RequestDevice
from crewline.auth.dependencies import RequestUser
from crewline.auth.schemas import PasswordRequest, SignInResponse
from crewline.auth.service import confirm_password, continue_sign_in
from crewline.core.errors import NotFoundError
from crewline.core.schemas import Page
from crewline.passkeys import authentication, registration
from crewline.passkeys.models import Passkey
from crewline.passkeys.schemas import (
    PasskeyCreationOptions,
    PasskeyCredential,
    PasskeyRequestOptions,
    PasskeyResponse,
)
from crewline.runtime.dependencies import DatabaseSession, RequestContext

router = APIRouter(tags=["passkeys"])


@router.post("/auth/passkey/options")
async def start_passkey_sign_in(
    context: RequestContext, session: DatabaseSession
) -> PasskeyRequestOptions:
    return authentication.create_sign_in_options(session, context.settings)


@router.post("/auth/passkey/verify")
async def sign_in_with_passkey(
    body: PasskeyCredential,
    context: RequestContext,
    session: DatabaseSession,
    device: RequestDevice,
) -> SignInResponse:
    user = await authentication.authenticate_passkey(session, context.settings, body)
    return await continue_sign_in(session, context.settings, user=user, device=device)


@router.get("/me/passkeys")
async def list_passkeys(session: DatabaseSession, user: RequestUser) -> Page[PasskeyResponse]:
    return Page[PasskeyResponse](items=await registration.list_passkeys(session, user_id=user.id))


@router.post("/me/passkeys/options")
async def start_passkey_registration(
    body: PasswordRequest,
    context: RequestContext,
    session: DatabaseSession,
    member: RequestUser,
    device: RequestDevice,
) -> PasskeyCreationOptions:
    user = await confirm_password(
        context, session, user_id=member.id, password=body.password, device=device
    )
    return await registration.create_registration_options(session, context.settings, user)


@router.post("/me/passkeys")
async def register_passkey(
    body: PasskeyCredential,
    context: RequestContext,
    session: DatabaseSession,
    user: RequestUser,
    device: RequestDevice,
) -> PasskeyResponse:
    passkey = await registration.register_passkey(
        session, context.settings, body, user_id=user.id, device_name=device.name
    )
    return PasskeyResponse.model_validate(passkey)


@router.delete("/me/passkeys/{passkey_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_passkey(passkey_id: UUID, session: DatabaseSession, user: RequestUser) -> None:
    passkey = await session.get(Passkey, passkey_id)
    if passkey is None or passkey.user_id != user.id:
        raise NotFoundError(f"passkey_id={passkey_id} not found for user_id={user.id}")
    await session.delete(passkey)
