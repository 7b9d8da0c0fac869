"""Resolves an access token to the account or organisation member that holds it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.models import AuthSession
from crewline.auth.tokens import read_auth_session_id
from crewline.core.errors import ErrorCode, ForbiddenError, UnauthorizedError
from crewline.core.settings import Settings
from crewline.users.models import User, UserRole


@dataclass(frozen=True)
class Account:
    """A signed-in user, who may lack an organisation or the 2FA that their role requires."""

    id: UUID
    auth_session_id: UUID
    org_id: UUID | None
    role: UserRole
    language: str
    mfa_enabled: bool


@dataclass(frozen=True)
class Member(Account):
    """A signed-in user with access to an organisation."""

    org_id: UUID


ACCOUNT_QUERY = (
    select(
        User.id,
        AuthSession.id.label("auth_session_id"),
        User.org_id,
        User.role,
        User.language,
        User.mfa_enabled,
    )
    .join_from(AuthSession, User)
    .where(AuthSession.id == bindparam("auth_session_id"), User.is_active)
)


async def authenticate_account(
    session: AsyncSession, settings: Settings, *, access_token: str
) -> Account:
    auth_session_id = read_auth_session_id(settings, access_token)
    connection = await session.connection()
    row = (await connection.execute(ACCOUNT_QUERY, {"auth_session_id": auth_session_id})).first()
    if row is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, f"session {auth_session_id} is revoked")
    return Account(**row._asdict())


def require_mfa_setup(account: Account) -> None:
    if account.org_id and account.role == UserRole.ADMIN and not account.mfa_enabled:
        detail = f"user_id={account.id} has role=admin and must complete POST /me/totp first"
        raise ForbiddenError(ErrorCode.MFA_SETUP_REQUIRED, detail)


def require_membership(account: Account) -> Member:
    require_mfa_setup(account)
    if account.org_id is None:
        detail = f"user_id={account.id} belongs to no organisation"
        raise ForbiddenError(ErrorCode.ORGANISATION_REQUIRED, detail)
    return Member(**vars(account))
