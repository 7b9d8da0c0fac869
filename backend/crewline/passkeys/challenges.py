"""A registration challenge belongs to its user. A sign-in challenge has user_id None."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import base64url_to_bytes, bytes_to_base64url, parse_client_data_json
from webauthn.helpers.exceptions import WebAuthnException

from crewline.auth.models import TokenPurpose
from crewline.auth.single_use_tokens import consume_token, issue_token

# py_webauthn raises built-in errors for malformed base64url, JSON and CBOR.
CREDENTIAL_ERRORS = (WebAuthnException, ValueError, TypeError, KeyError)


def issue_challenge(session: AsyncSession, *, user_id: UUID | None) -> bytes:
    return base64url_to_bytes(issue_token(session, TokenPurpose.PASSKEY_CHALLENGE, user_id=user_id))


async def consume_challenge(
    session: AsyncSession, client_data_json: bytes, *, user_id: UUID | None
) -> bytes:
    challenge = parse_client_data_json(client_data_json).challenge
    token = bytes_to_base64url(challenge)
    record = await consume_token(session, TokenPurpose.PASSKEY_CHALLENGE, token)
    if record is None or record.user_id != user_id:
        raise WebAuthnException("challenge is unknown, expired or used")
    return challenge
