"""Reads the numbers of a WhatsApp Business Account, which also validates its token."""

import re

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.errors import DomainError, ErrorCode, InvalidInputError, UnavailableError
from crewline.number_setup.schemas import AccountNumberResponse, WhatsAppAccountRequest
from crewline.numbers.health import NUMBER_ERRORS_BY_PROVIDER_CODE
from crewline.numbers.models import IS_LINKED, BusinessNumber
from crewline.providers.whatsapp.errors import WhatsAppError, WhatsAppRefusalError
from crewline.providers.whatsapp.numbers import PhoneNumber, list_phone_numbers
from crewline.runtime.context import ServerContext

UNKNOWN_OBJECT_CODES = (100, 803)


def get_e164(phone_number: PhoneNumber) -> str:
    return "+" + re.sub(r"\D", "", phone_number.display_phone_number)


async def fetch_phone_numbers(
    context: ServerContext, session: AsyncSession, account: WhatsAppAccountRequest
) -> list[PhoneNumber]:
    """Commit session, then call Meta."""
    await context.commit_transaction(session)
    try:
        return await list_phone_numbers(
            context.providers.whatsapp,
            account_id=account.wa_business_account_id,
            access_token=account.access_token,
        )
    except WhatsAppError as error:
        raise _convert_provider_error(error) from error


async def list_account_numbers(
    context: ServerContext, session: AsyncSession, account: WhatsAppAccountRequest
) -> list[AccountNumberResponse]:
    phone_numbers = await fetch_phone_numbers(context, session, account)
    query = select(BusinessNumber.wa_phone_number_id).where(
        IS_LINKED, BusinessNumber.wa_phone_number_id.in_([item.id for item in phone_numbers])
    )
    linked_ids = set(await session.scalars(query))
    return [
        AccountNumberResponse(
            wa_phone_number_id=item.id,
            e164=get_e164(item),
            verified_name=item.verified_name,
            is_registered=item.is_registered,
            is_linked=item.id in linked_ids,
        )
        for item in phone_numbers
    ]


def _convert_provider_error(error: WhatsAppError) -> DomainError:
    provider_code = error.code if isinstance(error, WhatsAppRefusalError) else None
    if provider_code in NUMBER_ERRORS_BY_PROVIDER_CODE:
        return InvalidInputError(ErrorCode.WHATSAPP_TOKEN_REJECTED, str(error))
    if provider_code in UNKNOWN_OBJECT_CODES:
        return InvalidInputError(ErrorCode.WHATSAPP_ACCOUNT_NOT_FOUND, str(error))
    return UnavailableError(ErrorCode.WHATSAPP_UNAVAILABLE, str(error))
