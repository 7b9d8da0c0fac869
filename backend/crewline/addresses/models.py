"""The postal-code table, and the address indexes of the contacts and messages tables.

A migration defines build_address_vector, which also splits words between letters and digits.
"""

from sqlalchemy import Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from crewline.contacts.models import Contact
from crewline.core.models import Base
from crewline.messages.models import Message

HAS_POINT = text("point IS NOT NULL")
HAS_LOCATION = text("location IS NOT NULL")
CONTACT_ADDRESS_VECTOR = func.build_address_vector(Contact.address)
MESSAGE_ADDRESS_VECTOR = func.build_address_vector(Message.body)

Index(
    "ix_contacts_address",
    CONTACT_ADDRESS_VECTOR,
    postgresql_using="gin",
    postgresql_where=HAS_POINT,
)
Index(
    "ix_messages_address",
    MESSAGE_ADDRESS_VECTOR,
    postgresql_using="gin",
    postgresql_where=HAS_LOCATION,
)


class PostalCode(Base):
    """The centre of a postal code's area. All organisations share the table."""

    __tablename__ = "postal_codes"

    # The letters and digits of code, in lower case.
    key: Mapped[str] = mapped_column(primary_key=True)
    country: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[str]
    place_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
