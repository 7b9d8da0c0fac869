from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.images import replace_image
from crewline.companies.models import CompanyDetails
from crewline.companies.schemas import CompanyDetailsRequest
from crewline.numbers.models import BusinessNumber
from crewline.numbers.service import replace_number_setting


async def list_company_details(session: AsyncSession, *, org_id: UUID) -> Sequence[CompanyDetails]:
    query = select(CompanyDetails).filter_by(org_id=org_id).order_by(CompanyDetails.created_at)
    return (await session.scalars(query)).all()


async def find_number_company_details(
    session: AsyncSession, *, number_id: UUID
) -> CompanyDetails | None:
    query = select(CompanyDetails).join(BusinessNumber).where(BusinessNumber.id == number_id)
    return (await session.scalars(query)).first()


async def create_company_details(
    session: AsyncSession, request: CompanyDetailsRequest, *, org_id: UUID
) -> CompanyDetails:
    """Store a set of details. The organisation's first set is chosen for all its numbers."""
    is_first = not await list_company_details(session, org_id=org_id)
    details = CompanyDetails(org_id=org_id)
    await save_company_details(session, details, request)
    if is_first:
        await replace_number_setting(
            session,
            BusinessNumber.company_details_id,
            org_id=org_id,
            old_value=None,
            new_value=details.id,
        )
    return details


async def save_company_details(
    session: AsyncSession, details: CompanyDetails, request: CompanyDetailsRequest
) -> None:
    await replace_image(
        session, org_id=details.org_id, old_id=details.logo_id, new_id=request.logo_id
    )
    for name, value in request:
        setattr(details, name, value)
    session.add(details)
    await session.flush()


async def delete_company_details(session: AsyncSession, details: CompanyDetails) -> None:
    await replace_number_setting(
        session,
        BusinessNumber.company_details_id,
        org_id=details.org_id,
        old_value=details.id,
        new_value=None,
    )
    await replace_image(session, org_id=details.org_id, old_id=details.logo_id, new_id=None)
    await session.delete(details)
