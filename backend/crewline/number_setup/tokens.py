from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.secrets import encrypt_secret
from crewline.core.settings import Settings
from crewline.numbers.health import clear_number_error
from crewline.numbers.models import IS_LINKED, BusinessNumber, NumberErrorCode


async def store_account_token(
    session: AsyncSession, settings: Settings, number: BusinessNumber, access_token: str
) -> None:
    """Store a validated token on number and on the organisation's numbers in the same account."""
    number.encrypted_access_token = encrypt_secret(settings, access_token)
    account_numbers = await session.scalars(
        select(BusinessNumber)
        .filter_by(org_id=number.org_id, wa_business_account_id=number.wa_business_account_id)
        .where(IS_LINKED)
    )
    for account_number in account_numbers:
        account_number.encrypted_access_token = number.encrypted_access_token
        if account_number.error_code == NumberErrorCode.ACCESS_TOKEN_INVALID:
            await clear_number_error(session, account_number.id)
