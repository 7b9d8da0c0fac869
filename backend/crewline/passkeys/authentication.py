import webauthn
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import parse_authentication_credential_json
from webauthn.helpers.structs import UserVerificationRequirement

from crewline.core.clock import get_current_time
from crewline.core.errors import ErrorCode, UnauthorizedError
from crewline.core.settings import Settings
from crewline.passkeys.challenges import CREDENTIAL_ERRORS, consume_challenge, issue_challenge
from crewline.passkeys.models import Passkey
from crewline.passkeys.schemas import PasskeyCredential, PasskeyRequestOptions
from crewline.users.models import User


def create_sign_in_options(session: AsyncSession, settings: Settings) -> PasskeyRequestOptions:
    """List no credentials, so that the options reveal nothing about any account."""
    options = webauthn.generate_authentication_options(
        rp_id=settings.public_host,
        challenge=issue_challenge(session, user_id=None),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeyRequestOptions.model_validate_json(webauthn.options_to_json(options))


async def authenticate_passkey(
    session: AsyncSession, settings: Settings, request: PasskeyCredential
) -> User:
    rows = await session.execute(
        select(Passkey, User)
        .join(User)
        .where(Passkey.credential_id == request.id, User.is_active)
        .with_for_update(key_share=True)
    )
    row = rows.first()
    if row is None:
        raise UnauthorizedError(ErrorCode.INVALID_PASSKEY, "credential id is not registered")
    passkey, user = row
    try:
        credential = parse_authentication_credential_json(request.model_dump(by_alias=True))
        client_data_json = credential.response.client_data_json
        result = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=await consume_challenge(session, client_data_json, user_id=None),
            expected_rp_id=settings.public_host,
            expected_origin=settings.passkey_origins,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except CREDENTIAL_ERRORS as error:
        raise UnauthorizedError(ErrorCode.INVALID_PASSKEY, str(error)) from None
    passkey.sign_count = result.new_sign_count
    passkey.last_used_at = get_current_time()
    return user
