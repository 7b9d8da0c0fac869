from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.calls.models import RegistrationStatus, SipAccount
from crewline.calls.telephony_schemas import (
    NumberReference,
    SipAccountRequest,
    TelephonyUpdatedEvent,
)
from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.core.events import record_event
from crewline.core.secrets import encrypt_secret
from crewline.core.settings import Settings
from crewline.numbers.models import IS_LINKED, BusinessNumber
from crewline.providers.telephony.gateway import RegistrationErrorCode


def record_telephony_update(session: AsyncSession, *, org_id: UUID, number_id: UUID) -> None:
    record_event(
        session, TelephonyUpdatedEvent(data=NumberReference(number_id=number_id)), org_id=org_id
    )


async def list_registered_number_ids(session: AsyncSession, *, org_id: UUID) -> Sequence[UUID]:
    query = (
        select(SipAccount.number_id)
        .filter_by(org_id=org_id, status=RegistrationStatus.REGISTERED)
        .join(BusinessNumber)
        .where(IS_LINKED)
        .order_by(BusinessNumber.created_at)
    )
    return (await session.scalars(query)).all()


async def store_sip_account(
    session: AsyncSession, settings: Settings, number: BusinessNumber, request: SipAccountRequest
) -> None:
    """Store the account of the locked number. The controller registers it at its next poll."""
    account = await session.get(SipAccount, number.id) or SipAccount(
        number_id=number.id, org_id=number.org_id
    )
    if request.password is not None:
        account.encrypted_password = encrypt_secret(settings, request.password)
    elif (account.domain, account.proxy) != (request.domain, request.proxy):
        # A server that receives a digest of the stored password could recover it.
        detail = "password is required for a new domain or proxy"
        raise InvalidInputError(ErrorCode.SIP_PASSWORD_REQUIRED, detail)
    account.domain = request.domain
    account.username = request.username
    account.auth_username = request.auth_username
    account.proxy = request.proxy
    account.transport = request.transport
    account.status = RegistrationStatus.PENDING
    account.error_code = None
    session.add(account)
    record_telephony_update(session, org_id=number.org_id, number_id=number.id)


async def set_registration_result(
    session: AsyncSession,
    error_code: RegistrationErrorCode | None,
    *,
    number_id: UUID | None = None,
) -> None:
    """Store error_code, or success if it is None, for number_id or else for every account."""
    status = RegistrationStatus.FAILED if error_code else RegistrationStatus.REGISTERED
    query = (
        update(SipAccount)
        .where(or_(SipAccount.status != status, SipAccount.error_code.is_distinct_from(error_code)))
        .values(status=status, error_code=error_code)
    )
    if number_id is not None:
        query = query.filter_by(number_id=number_id)
    for account in await session.scalars(query.returning(SipAccount)):
        record_telephony_update(session, org_id=account.org_id, number_id=account.number_id)
