from collections.abc import Sequence
from uuid import UUID

import webauthn
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn import helpers
from webauthn.helpers import structs

from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.core.settings import Settings
from crewline.passkeys.challenges import CREDENTIAL_ERRORS, consume_challenge, issue_challenge
from crewline.passkeys.models import Passkey
from crewline.passkeys.schemas import PasskeyCreationOptions, PasskeyCredential
from crewline.users.models import User


async def list_passkeys(session: AsyncSession, *, user_id: UUID) -> Sequence[Passkey]:
    query = select(Passkey).filter_by(user_id=user_id).order_by(Passkey.created_at)
    return (await session.scalars(query)).all()


async def create_registration_options(
    session: AsyncSession, settings: Settings, user: User
) -> PasskeyCreationOptions:
    options = webauthn.generate_registration_options(
        rp_id=settings.public_host,
        rp_name="Crewline",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.name,
        challenge=issue_challenge(session, user_id=user.id),
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(id=helpers.base64url_to_bytes(item.credential_id))
            for item in await list_passkeys(session, user_id=user.id)
        ],
    )
    return PasskeyCreationOptions.model_validate_json(webauthn.options_to_json(options))


async def register_passkey(
    session: AsyncSession,
    settings: Settings,
    request: PasskeyCredential,
    *,
    user_id: UUID,
    device_name: str | None,
) -> Passkey:
    try:
        credential = helpers.parse_registration_credential_json(request.model_dump(by_alias=True))
        client_data_json = credential.response.client_data_json
        result = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=await consume_challenge(session, client_data_json, user_id=user_id),
            expected_rp_id=settings.public_host,
            expected_origin=settings.passkey_origins,
            require_user_verification=True,
        )
    except CREDENTIAL_ERRORS as error:
        raise InvalidInputError(ErrorCode.INVALID_PASSKEY, str(error)) from None
    passkey = Passkey(
        user_id=user_id,
        credential_id=helpers.bytes_to_base64url(result.credential_id),
        public_key=result.credential_public_key,
        sign_count=result.sign_count,
        device_name=device_name,
    )
    session.add(passkey)
    await session.flush()
    return passkey
