from sqlalchemy.ext.asyncio import AsyncSession

from crewline.organisations.models import Organisation
from crewline.organisations.schemas import OrganisationRequest


async def create_organisation(session: AsyncSession, request: OrganisationRequest) -> Organisation:
    organisation = Organisation(**request.model_dump())
    session.add(organisation)
    await session.flush()
    return organisation
