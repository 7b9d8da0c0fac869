from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, OrgId

# Sign-out and deactivation delete the session, and with it the row.
AuthSessionId = Annotated[
    UUID, mapped_column(ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True)
]


class SharingMode(StrEnum):
    OFF = "off"
    OPENING_HOURS = "openingHours"
    ON_CALL = "onCall"
    ALWAYS = "always"


class LocationShare(Base):
    """The mode that a user chose on the device of auth_session_id. With no row, the mode is off."""

    __tablename__ = "location_shares"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    auth_session_id: Mapped[AuthSessionId]
    mode: Mapped[SharingMode]


class Position(Base):
    """The latest position of a user, uploaded by the device of auth_session_id."""

    __tablename__ = "positions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("location_shares.user_id", ondelete="CASCADE"), primary_key=True
    )
    org_id: Mapped[OrgId] = mapped_column(index=True)
    auth_session_id: Mapped[AuthSessionId]
    lat: Mapped[float]
    lng: Mapped[float]
    updated_at: Mapped[datetime]
