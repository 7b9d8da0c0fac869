from typing import Annotated
from uuid import UUID

from fastapi import Depends

from crewline.auth.dependencies import RequestAdmin
from crewline.core.database import get_org_entity
from crewline.numbers.models import BusinessNumber
from crewline.runtime.dependencies import DatabaseSession


async def lock_path_number(
    number_id: UUID, session: DatabaseSession, admin: RequestAdmin
) -> BusinessNumber:
    return await get_org_entity(
        session, BusinessNumber, org_id=admin.org_id, entity_id=number_id, for_update=True
    )


# The number that the path names, locked for the transaction of an admin's request.
AdminNumber = Annotated[BusinessNumber, Depends(lock_path_number)]
