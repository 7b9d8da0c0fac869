import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from crewline.calls.models import RegistrationStatus, SipAccount
from crewline.calls.sip_accounts import set_registration_result
from crewline.core.clock import get_current_time
from crewline.core.secrets import decrypt_secret, hash_token
from crewline.core.settings import Settings
from crewline.numbers.models import IS_LINKED, BusinessNumber
from crewline.providers.telephony.gateway import (
    CallGateway,
    RegistrationChanged,
    RegistrationErrorCode,
    SipCredentials,
)
from crewline.runtime.context import ServerContext

REGISTRATION_RETRY_DELAY = timedelta(seconds=15)
# Carriers lock an account after repeated wrong passwords.
REJECTED_CREDENTIALS_RETRY_DELAY = timedelta(minutes=10)
# A SIP transaction times out after 32 seconds.
REGISTRATION_TIMEOUT = timedelta(seconds=40)

ACCOUNTS_QUERY = select(SipAccount, BusinessNumber.e164).join(BusinessNumber).where(IS_LINKED)


@dataclass
class RegistrationAttempt:
    credentials: SipCredentials
    retry_at: datetime
    has_result: bool = False


class Registrar:
    """Keeps the stored SIP accounts registered with the gateway."""

    def __init__(self, context: ServerContext, gateway: CallGateway) -> None:
        self._context = context
        self._gateway = gateway
        self._attempts: dict[UUID, RegistrationAttempt] = {}
        self._lock = asyncio.Lock()

    async def sync_accounts(self) -> None:
        async with self._lock:
            async with self._context.begin_transaction() as session:
                rows = (await session.execute(ACCOUNTS_QUERY)).all()
            number_ids = {account.number_id for account, _ in rows}
            await self._gateway.retain_accounts(number_ids)
            for number_id in self._attempts.keys() - number_ids:
                del self._attempts[number_id]
            for account, e164 in rows:
                credentials = _build_credentials(self._context.settings, account, e164)
                if self._is_attempt_due(account.status, credentials):
                    retry_at = get_current_time() + REGISTRATION_TIMEOUT
                    self._attempts[account.number_id] = RegistrationAttempt(credentials, retry_at)
                    await self._gateway.register_account(credentials)

    async def store_result(self, event: RegistrationChanged) -> None:
        async with self._lock, self._context.begin_transaction() as session:
            await set_registration_result(session, event.error_code, number_id=event.number_id)
            if attempt := self._attempts.get(event.number_id):
                is_rejected = event.error_code == RegistrationErrorCode.CREDENTIALS_REJECTED
                delay = (
                    REJECTED_CREDENTIALS_RETRY_DELAY if is_rejected else REGISTRATION_RETRY_DELAY
                )
                attempt.retry_at = get_current_time() + delay
                attempt.has_result = True

    def _is_attempt_due(self, status: RegistrationStatus, credentials: SipCredentials) -> bool:
        attempt = self._attempts.get(credentials.number_id)
        if attempt is None or attempt.credentials != credentials:
            return True
        if status == RegistrationStatus.PENDING and attempt.has_result:
            # An admin saved the account again.
            return True
        return status != RegistrationStatus.REGISTERED and get_current_time() >= attempt.retry_at


def _build_credentials(settings: Settings, account: SipAccount, e164: str) -> SipCredentials:
    return SipCredentials(
        number_id=account.number_id,
        caller_id=e164,
        domain=account.domain,
        username=account.username,
        auth_username=account.auth_username or account.username,
        password=decrypt_secret(settings, account.encrypted_password),
        password_revision=hash_token(account.encrypted_password),
        proxy=account.proxy,
        transport=account.transport,
    )
