"""Access tokens (JWT) and refresh token rotation."""

import hmac
from datetime import timedelta
from uuid import UUID

import jwt

from crewline.core.clock import get_current_time
from crewline.core.errors import ErrorCode, UnauthorizedError
from crewline.core.secrets import derive_key
from crewline.core.settings import Settings
from crewline.users.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


def create_access_token(settings: Settings, *, user: User, auth_session_id: UUID) -> str:
    """Sign a token. Its name and email claims are for display; the server reads only sid."""
    claims = {
        "sub": str(user.id),
        "sid": str(auth_session_id),
        "name": user.name,
        "email": user.email,
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_signing_key(settings), JWT_ALGORITHM)


def read_auth_session_id(settings: Settings, access_token: str) -> UUID:
    try:
        claims = jwt.decode(access_token, _load_signing_key(settings), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        detail = "access token is missing, invalid or expired"
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, detail) from None
    return UUID(claims["sid"])


def derive_next_refresh_token(settings: Settings, refresh_token: str) -> str:
    """Return the successor. It is deterministic, so repeated refreshes agree in any order."""
    key = derive_key(settings, "refresh-token")
    return hmac.digest(key, refresh_token.encode(), "sha256").hex()


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(derive_key(settings, "access-token"), JWT_ALGORITHM)
