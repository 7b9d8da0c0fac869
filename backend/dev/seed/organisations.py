"""The organisations and users that dev/accounts.json names."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.passwords import hash_password
from crewline.core.secrets import encrypt_secret
from crewline.mfa.codes import generate_recovery_codes, hash_recovery_code
from crewline.mfa.models import TotpCredential
from crewline.organisations.models import Organisation
from crewline.users.models import User
from dev.seed.accounts import AccountData, load_accounts
from dev.seed.context import TIMEZONE, SeedContext
from dev.settings import create_dev_settings

FIRM_NAME = "Maasveld Verwarming"


async def create_organisation(session: AsyncSession, *, name: str, language: str) -> Organisation:
    organisation = Organisation(name=name, default_language=language, timezone=TIMEZONE)
    session.add(organisation)
    await session.flush()
    return organisation


async def create_user(
    session: AsyncSession, account: AccountData, *, org_id: UUID | None, password_hash: str
) -> User:
    user = User(
        org_id=org_id,
        name=account.name,
        email=account.email,
        role=account.role,
        language=account.language,
        password_hash=password_hash,
        mfa_enabled=account.mfa_enabled,
    )
    session.add(user)
    await session.flush()
    if account.mfa_enabled:
        session.add(build_totp_credential(user))
    return user


def build_totp_credential(user: User) -> TotpCredential:
    settings = create_dev_settings()
    code_hashes = [hash_recovery_code(settings, code) for code in generate_recovery_codes()]
    return TotpCredential(
        user_id=user.id,
        encrypted_secret=encrypt_secret(settings, load_accounts().totp_secret),
        recovery_code_hashes=code_hashes,
    )


async def seed_organisations(context: SeedContext) -> None:
    accounts_file = load_accounts()
    password_hash = await hash_password(accounts_file.password)
    organisations = {
        name: await create_organisation(context.session, name=name, language="nl")
        for name in {account.organisation for account in accounts_file.accounts.values()}
        if name is not None
    }
    context.organisation = organisations[FIRM_NAME]
    for key, account in accounts_file.accounts.items():
        org_id = organisations[account.organisation].id if account.organisation else None
        user = await create_user(
            context.session, account, org_id=org_id, password_hash=password_hash
        )
        if account.organisation == FIRM_NAME:
            context.users[key] = user
