"""Derives from the schema which rows belong to a contact.

A row belongs to a contact if a chain of ON DELETE CASCADE foreign keys leads from it to the
contact. A new table with such a key is therefore exported and erased with no change here.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Table, or_, select

from crewline.attachments.models import Attachment
from crewline.contacts.models import Contact
from crewline.conversations.models import Conversation
from crewline.core.models import Base


def build_attachment_condition(contact_id: UUID) -> ColumnElement[bool]:
    return Attachment.conversation_id.in_(select(Conversation.id).filter_by(contact_id=contact_id))


def build_row_conditions(contact_id: UUID) -> dict[Table, ColumnElement[bool]]:
    """Return, for each table that holds data of a contact, the condition for contact_id."""
    tables = Base.metadata.tables
    conditions = {tables[Contact.__tablename__]: Contact.id == contact_id}
    for table in Base.metadata.sorted_tables:
        references = [
            key.parent.in_(select(key.column).where(conditions[key.column.table]))
            for key in table.foreign_keys
            if key.ondelete == "CASCADE" and key.column.table in conditions
        ]
        if references:
            conditions[table] = or_(*references)
    return conditions | {tables[Attachment.__tablename__]: build_attachment_condition(contact_id)}
