from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from crewline.address_book.service import lock_contact
from crewline.auth.dependencies import RequestAdmin
from crewline.contacts.models import Contact
from crewline.core.database import get_org_entity
from crewline.privacy import erasure, export
from crewline.runtime.dependencies import DatabaseSession, RequestContext

router = APIRouter(prefix="/contacts/{contact_id}", tags=["privacy"])


@router.get("/export", response_class=StreamingResponse)
async def export_contact(
    contact_id: UUID, context: RequestContext, session: DatabaseSession, admin: RequestAdmin
) -> StreamingResponse:
    await get_org_entity(session, Contact, org_id=admin.org_id, entity_id=contact_id)
    return StreamingResponse(
        await export.export_contact(session, context.settings, contact_id),
        media_type="application/zip",
        headers={
            "Cache-Control": "no-store",
            "Content-Disposition": f'attachment; filename="contact-{contact_id}.zip"',
        },
    )


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def erase_contact(contact_id: UUID, session: DatabaseSession, admin: RequestAdmin) -> None:
    contact = await lock_contact(session, admin.org_id, contact_id)
    await erasure.erase_contact(session, contact)
