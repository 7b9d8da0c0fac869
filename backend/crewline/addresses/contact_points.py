from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.address_book.service import lock_contact
from crewline.addresses.schemas import ContactPointRequest
from crewline.conversations.service import record_contact_update
from crewline.core.geography import GeoPoint


async def save_contact_point(
    session: AsyncSession, request: ContactPointRequest, *, org_id: UUID, contact_id: UUID
) -> None:
    contact = await lock_contact(session, org_id, contact_id)
    contact.point = GeoPoint(lat=request.lat, lng=request.lng)
    if request.address and contact.address is None:
        contact.address = request.address
        await record_contact_update(session, contact)


async def delete_contact_point(session: AsyncSession, *, org_id: UUID, contact_id: UUID) -> None:
    contact = await lock_contact(session, org_id, contact_id)
    contact.point = None
