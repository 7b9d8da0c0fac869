"""Access to the WhatsApp Business accounts that own an organisation's templates."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.errors import (
    ConflictError,
    DomainError,
    ErrorCode,
    InvalidInputError,
    NotFoundError,
    UnavailableError,
)
from crewline.core.jobs import enqueue_job
from crewline.numbers.health import NUMBER_ERRORS_BY_PROVIDER_CODE, set_number_error
from crewline.numbers.models import IS_CONNECTED, BusinessNumber, NumberStatus
from crewline.numbers.service import decrypt_credentials
from crewline.providers.whatsapp.errors import WhatsAppError, WhatsAppRefusalError
from crewline.providers.whatsapp.templates import AccountCredentials
from crewline.runtime.context import ServerContext
from crewline.templates.jobs import SyncTemplatesJob

INVALID_PARAMETER_CODE = 100
# The name exists in that language, or was deleted less than 30 days ago.
NAME_TAKEN_SUBCODES = {2388023, 2388024}


async def list_accounts(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[tuple[UUID, str]]:
    """Return (org_id, account id) of the linked numbers that match conditions."""
    query = select(BusinessNumber.org_id, BusinessNumber.wa_business_account_id).distinct()
    rows = await session.execute(query.where(IS_CONNECTED, *conditions))
    return [(org_id, account_id) for org_id, account_id in rows]


async def enqueue_template_syncs(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    for org_id, account_id in await list_accounts(session, *conditions):
        enqueue_job(session, SyncTemplatesJob(org_id=org_id, wa_business_account_id=account_id))


@asynccontextmanager
async def access_account(
    context: ServerContext, session: AsyncSession, *, org_id: UUID, account_id: str
) -> AsyncIterator[AccountCredentials]:
    """Commit session, yield the credentials, and convert a WhatsAppError into a DomainError."""
    number = await session.scalar(
        select(BusinessNumber)
        .filter_by(org_id=org_id, wa_business_account_id=account_id)
        .where(IS_CONNECTED)
        .order_by(BusinessNumber.status != NumberStatus.ACTIVE, BusinessNumber.created_at.desc())
    )
    if number is None:
        raise NotFoundError(f"account_id={account_id} has no linked number in org_id={org_id}")
    await context.commit_transaction(session)
    access_token = decrypt_credentials(context.settings, number).access_token
    try:
        yield AccountCredentials(account_id, access_token)
    except WhatsAppRefusalError as refusal:
        if refusal.code in NUMBER_ERRORS_BY_PROVIDER_CODE:
            await set_number_error(session, number.id, NUMBER_ERRORS_BY_PROVIDER_CODE[refusal.code])
            await context.commit_transaction(session)
        raise _convert_refusal(refusal) from refusal
    except WhatsAppError as error:
        raise UnavailableError(ErrorCode.WHATSAPP_UNAVAILABLE, str(error)) from error


def _convert_refusal(refusal: WhatsAppRefusalError) -> DomainError:
    detail = f"{refusal}: {refusal.reason}"
    if refusal.code in NUMBER_ERRORS_BY_PROVIDER_CODE:
        return ConflictError(ErrorCode.TEMPLATE_ACCESS_DENIED, str(refusal))
    if refusal.subcode in NAME_TAKEN_SUBCODES:
        return ConflictError(ErrorCode.TEMPLATE_NAME_TAKEN, detail)
    if refusal.code == INVALID_PARAMETER_CODE:
        return InvalidInputError(ErrorCode.TEMPLATE_REFUSED, detail)
    return UnavailableError(ErrorCode.WHATSAPP_UNAVAILABLE, detail)
