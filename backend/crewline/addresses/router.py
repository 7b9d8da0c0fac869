from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewline.addresses import contact_points, resolution
from crewline.addresses.schemas import AddressMatch, ContactPointRequest, ContactPointResponse
from crewline.contacts.models import Contact
from crewline.core.database import get_org_entity
from crewline.core.schemas import Page
from crewline.locations.dependencies import TeamMapUser
from crewline.runtime.dependencies import DatabaseSession

router = APIRouter(tags=["addresses"])


@router.get("/addresses")
async def resolve_address(
    query: Annotated[str, Query(max_length=200)], session: DatabaseSession, user: TeamMapUser
) -> Page[AddressMatch]:
    items = await resolution.resolve_address(session, query, org_id=user.org_id)
    return Page[AddressMatch](items=items)


@router.get("/contacts/{contact_id}/point")
async def get_contact_point(
    contact_id: UUID, session: DatabaseSession, user: TeamMapUser
) -> ContactPointResponse:
    contact = await get_org_entity(session, Contact, org_id=user.org_id, entity_id=contact_id)
    return ContactPointResponse(point=contact.point)


@router.put("/contacts/{contact_id}/point", status_code=HTTPStatus.NO_CONTENT)
async def save_contact_point(
    contact_id: UUID, body: ContactPointRequest, session: DatabaseSession, user: TeamMapUser
) -> None:
    await contact_points.save_contact_point(
        session, body, org_id=user.org_id, contact_id=contact_id
    )


@router.delete("/contacts/{contact_id}/point", status_code=HTTPStatus.NO_CONTENT)
async def delete_contact_point(
    contact_id: UUID, session: DatabaseSession, user: TeamMapUser
) -> None:
    await contact_points.delete_contact_point(session, org_id=user.org_id, contact_id=contact_id)
