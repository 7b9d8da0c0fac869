from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from crewline.core.events import record_event
from crewline.core.secrets import decrypt_secret
from crewline.core.settings import Settings
from crewline.numbers.models import IS_LINKED, BusinessNumber
from crewline.numbers.schemas import NumberUpdatedEvent
from crewline.providers.whatsapp.messages import NumberCredentials

ValueT = TypeVar("ValueT")

NUMBER_BY_PROVIDER_ID_QUERY = select(BusinessNumber).where(
    BusinessNumber.wa_phone_number_id == bindparam("wa_phone_number_id"), IS_LINKED
)


async def list_numbers(session: AsyncSession, *, org_id: UUID) -> Sequence[BusinessNumber]:
    query = select(BusinessNumber).filter_by(org_id=org_id).order_by(BusinessNumber.created_at)
    return (await session.scalars(query)).all()


async def lock_number(session: AsyncSession, number_id: UUID) -> BusinessNumber:
    """Lock and reload the number, which an admin can have unlinked during a request to Meta."""
    return await session.get_one(
        BusinessNumber, number_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def find_number_by_provider_id(
    session: AsyncSession, wa_phone_number_id: str
) -> BusinessNumber | None:
    """Return None also for a number that is pending or unlinked."""
    parameters = {"wa_phone_number_id": wa_phone_number_id}
    number = (await session.scalars(NUMBER_BY_PROVIDER_ID_QUERY, parameters)).first()
    return number if number and number.is_connected else None


def decrypt_credentials(settings: Settings, number: BusinessNumber) -> NumberCredentials:
    access_token = decrypt_secret(settings, number.encrypted_access_token)
    return NumberCredentials(number.wa_phone_number_id, access_token)


def record_number_update(session: AsyncSession, number: BusinessNumber) -> None:
    record_event(session, NumberUpdatedEvent(data=number), org_id=number.org_id)


async def replace_number_setting(
    session: AsyncSession,
    column: QueryableAttribute[ValueT],
    *,
    org_id: UUID,
    old_value: ValueT,
    new_value: ValueT,
) -> None:
    """Set column to new_value on every number of org_id that has old_value."""
    numbers = await session.scalars(
        update(BusinessNumber)
        .where(BusinessNumber.org_id == org_id, column == old_value)
        .values({column: new_value})
        .returning(BusinessNumber)
    )
    for number in numbers:
        record_number_update(session, number)
