from uuid import UUID

from sqlalchemy import Text, Uuid, any_, delete, exists, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.attachments.service import delete_attachments
from crewline.contacts.models import Contact
from crewline.conversations.service import lock_contact_conversations
from crewline.core.events import EventRecord, record_event
from crewline.core.jobs import Job
from crewline.privacy.ownership import build_attachment_condition, build_row_conditions
from crewline.privacy.schemas import ContactErasedEvent, ErasedContact


async def erase_contact(session: AsyncSession, contact: Contact) -> None:
    """Delete the locked contact with its rows, files, events and pending jobs."""
    conversation_ids = [item.id for item in await lock_contact_conversations(session, contact)]
    await _delete_jobs(session, await _list_row_ids(session, contact.id))
    await _delete_events(session, contact.org_id, [contact.id, *conversation_ids])
    await delete_attachments(session, build_attachment_condition(contact.id))
    await session.execute(delete(Contact).filter_by(id=contact.id))
    erased_contact = ErasedContact(contact_id=contact.id, conversation_ids=conversation_ids)
    record_event(session, ContactErasedEvent(data=erased_contact), org_id=contact.org_id)


async def _list_row_ids(session: AsyncSession, contact_id: UUID) -> list[UUID]:
    row_ids: list[UUID] = []
    for table, condition in build_row_conditions(contact_id).items():
        if "id" in table.c and isinstance(table.c.id.type, Uuid):
            row_ids += await session.scalars(select(table.c.id).where(condition))
    return row_ids


async def _delete_jobs(session: AsyncSession, row_ids: list[UUID]) -> None:
    """Delete the jobs that have one of row_ids as the value of a payload field."""
    fields = func.jsonb_each_text(Job.payload).table_valued("value")
    values = literal([str(row_id) for row_id in row_ids], ARRAY(Text))
    await session.execute(delete(Job).where(exists().where(fields.c.value == any_(values))))


async def _delete_events(session: AsyncSession, org_id: UUID, subject_ids: list[UUID]) -> None:
    names_subject = or_(*(EventRecord.data_json.contains(str(item)) for item in subject_ids))
    await session.execute(delete(EventRecord).filter_by(org_id=org_id).where(names_subject))
