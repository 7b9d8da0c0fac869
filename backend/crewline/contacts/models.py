from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.geography import GeoPoint
from crewline.core.models import Base, CreatedAt, OrgId, PrimaryKey, PydanticJson


class Contact(Base):
    __tablename__ = "contacts"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId] = mapped_column(index=True)
    # NULL for a customer who writes under a WhatsApp username.
    phone_e164: Mapped[str | None]
    # The current business-scoped user id.
    wa_user_id: Mapped[str | None]
    name: Mapped[str | None]
    is_name_set_by_staff: Mapped[bool] = mapped_column(default=False)
    address: Mapped[str | None]
    # The coordinates of address, saved by staff on the team map.
    point: Mapped[GeoPoint | None] = mapped_column(PydanticJson(GeoPoint))
    language: Mapped[str]
    is_language_set_by_staff: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Broadcasts skip the contact while this is set.
    is_opted_out: Mapped[bool] = mapped_column(default=False, server_default="false")
    created_at: Mapped[CreatedAt]


class ContactAlias(Base):
    """A current or former phone number (E.164) or business-scoped user id of a contact."""

    __tablename__ = "contact_aliases"

    org_id: Mapped[OrgId] = mapped_column(primary_key=True)
    alias: Mapped[str] = mapped_column(primary_key=True)
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
