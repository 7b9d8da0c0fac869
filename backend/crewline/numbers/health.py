"""Keeps a number's status in step with Meta's answers."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.numbers.models import NumberErrorCode, NumberStatus
from crewline.numbers.service import lock_number, record_number_update

# Meta's error codes that concern the whole number and not one message.
NUMBER_ERRORS_BY_PROVIDER_CODE = {
    **dict.fromkeys([0, 190], NumberErrorCode.ACCESS_TOKEN_INVALID),
    **dict.fromkeys([3, 10, 131005, *range(200, 300)], NumberErrorCode.PERMISSION_MISSING),
    **dict.fromkeys([368, 131031], NumberErrorCode.ACCOUNT_RESTRICTED),
    131042: NumberErrorCode.PAYMENT_REQUIRED,
    **dict.fromkeys([131045, 133010], NumberErrorCode.NOT_REGISTERED),
}


async def set_number_error(
    session: AsyncSession, number_id: UUID, error_code: NumberErrorCode
) -> None:
    number = await lock_number(session, number_id)
    if number.is_connected and number.error_code != error_code:
        number.status = NumberStatus.ERROR
        number.error_code = error_code
        record_number_update(session, number)


async def clear_number_error(session: AsyncSession, number_id: UUID) -> None:
    number = await lock_number(session, number_id)
    if number.status == NumberStatus.ERROR:
        number.status = NumberStatus.ACTIVE
        number.error_code = None
        record_number_update(session, number)
