from uuid import UUID

import phonenumbers
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.companies.service import list_company_details
from crewline.core.database import acquire_advisory_lock
from crewline.core.errors import ConflictError, ErrorCode, InvalidInputError
from crewline.core.secrets import encrypt_secret
from crewline.core.settings import Settings
from crewline.number_setup.accounts import fetch_phone_numbers, get_e164
from crewline.number_setup.activation import activate_number
from crewline.number_setup.schemas import NumberLinkRequest
from crewline.number_setup.tokens import store_account_token
from crewline.numbers.models import IS_LINKED, BusinessNumber, NumberStatus
from crewline.numbers.service import lock_number, record_number_update
from crewline.organisations.models import Organisation
from crewline.providers.whatsapp.numbers import PhoneNumber
from crewline.runtime.context import ServerContext
from crewline.templates.accounts import enqueue_template_syncs


async def link_number(
    context: ServerContext, session: AsyncSession, request: NumberLinkRequest, *, org_id: UUID
) -> BusinessNumber:
    """Store the number and activate it. A number that org_id has or had keeps its row."""
    phone_numbers = {item.id: item for item in await fetch_phone_numbers(context, session, request)}
    phone_number = phone_numbers.get(request.wa_phone_number_id)
    if phone_number is None:
        detail = f"the account has no number with waPhoneNumberId={request.wa_phone_number_id}"
        raise InvalidInputError(ErrorCode.WHATSAPP_ACCOUNT_NOT_FOUND, detail)

    number = await _reserve_number(session, phone_number, org_id)
    number.wa_business_account_id = request.wa_business_account_id
    await store_account_token(session, context.settings, number, request.access_token)
    session.add(number)
    await context.commit_transaction(session)

    status, error_code = await activate_number(
        context, number, is_registered=phone_number.is_registered, pin=request.pin
    )
    number = await lock_number(session, number.id)
    # Another admin can unlink the number during the activation.
    if number.status != NumberStatus.UNLINKED:
        number.status, number.error_code = status, error_code
    record_number_update(session, number)
    await enqueue_template_syncs(session, BusinessNumber.id == number.id)
    return number


def unlink_number(session: AsyncSession, settings: Settings, number: BusinessNumber) -> None:
    """Discard the token. The account's webhook subscription stays, since its numbers share it."""
    number.status, number.error_code = NumberStatus.UNLINKED, None
    number.encrypted_access_token = encrypt_secret(settings, "")
    record_number_update(session, number)


async def _reserve_number(
    session: AsyncSession, phone_number: PhoneNumber, org_id: UUID
) -> BusinessNumber:
    await acquire_advisory_lock(session, f"number:{phone_number.id}")
    query = select(BusinessNumber).filter_by(wa_phone_number_id=phone_number.id)
    if await session.scalar(query.where(IS_LINKED, BusinessNumber.org_id != org_id)):
        detail = f"waPhoneNumberId={phone_number.id} is linked to another organisation"
        raise ConflictError(ErrorCode.NUMBER_ALREADY_LINKED, detail)
    number = await session.scalar(query.filter_by(org_id=org_id))
    if number is None:
        return await _build_pending_number(session, phone_number, org_id)
    if number.status == NumberStatus.UNLINKED:
        number.status = NumberStatus.PENDING
    return number


async def _build_pending_number(
    session: AsyncSession, phone_number: PhoneNumber, org_id: UUID
) -> BusinessNumber:
    organisation = await session.get_one(Organisation, org_id)
    companies = await list_company_details(session, org_id=org_id)
    e164 = get_e164(phone_number)
    return BusinessNumber(
        org_id=org_id,
        wa_phone_number_id=phone_number.id,
        e164=e164,
        country=_get_country(e164),
        language=organisation.default_language,
        timezone=organisation.timezone,
        company_details_id=companies[0].id if len(companies) == 1 else None,
        status=NumberStatus.PENDING,
    )


def _get_country(e164: str) -> str:
    number = phonenumbers.parse(e164)
    # Meta's test numbers are in no assigned range, so only their calling code is known.
    main_country = phonenumbers.region_code_for_country_code(number.country_code or 0)
    return phonenumbers.region_code_for_number(number) or main_country
