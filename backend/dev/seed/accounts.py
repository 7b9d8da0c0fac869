"""The logins in dev/accounts.json."""

from pydantic import BaseModel, Field

from crewline.users.models import UserRole
from dev.settings import BACKEND_DIRECTORY

ACCOUNTS_PATH = BACKEND_DIRECTORY.parent / "dev" / "accounts.json"


class AccountData(BaseModel):
    name: str
    email: str
    role: UserRole
    language: str
    organisation: str | None = None
    mfa_enabled: bool = Field(False, alias="mfaEnabled")


class AccountsFile(BaseModel):
    password: str
    totp_secret: str = Field(alias="totpSecret")
    accounts: dict[str, AccountData]


def load_accounts() -> AccountsFile:
    return AccountsFile.model_validate_json(ACCOUNTS_PATH.read_bytes())
