"""The search columns and indexes of the contacts and messages tables.

PostgreSQL generates the columns with functions that a migration defines. They are added to
the tables and not to the ORM classes, so that loading an entity never transfers them.
"""

from sqlalchemy import Column, Computed, Index
from sqlalchemy.dialects.postgresql import TSVECTOR

from crewline.contacts.models import Contact
from crewline.core.models import Base
from crewline.messages.models import Message

# Inserts append to a pending list, which every search scans. The default limit is 4096 kB.
GIN_OPTIONS = {"gin_pending_list_limit": 256}


def _add_search_vector(model: type[Base], expression: str) -> Column[str]:
    column = Column("search_vector", TSVECTOR, Computed(expression, persisted=True))
    Base.metadata.tables[model.__tablename__].append_column(column)
    Index(None, column, postgresql_using="gin", postgresql_with=GIN_OPTIONS)
    return column


CONTACT_VECTOR = _add_search_vector(Contact, "build_search_vector(name)")
MESSAGE_VECTOR = _add_search_vector(
    Message, "build_search_vector(join_message_texts(body, body_original, translations))"
)

Index("ix_messages_recent", Message.org_id, Message.created_at, Message.id)
Index(
    "ix_contacts_phone_trigrams",
    Contact.phone_e164,
    postgresql_using="gin",
    postgresql_ops={"phone_e164": "gin_trgm_ops"},
    postgresql_with=GIN_OPTIONS,
)
