from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, PrimaryKey
from crewline.providers.push.items import DevicePlatform


class DeviceTokenKind(StrEnum):
    # An APNs or FCM token. On Android it also receives calls.
    ALERT = auto()
    # A PushKit token, which only iOS has.
    VOIP = auto()


class InterfaceLanguage(StrEnum):
    EN = auto()
    NL = auto()


class DeviceToken(Base):
    """Belongs to a session, so that signing out or revoking the session stops its pushes."""

    __tablename__ = "device_tokens"
    __table_args__ = (
        UniqueConstraint("auth_session_id", "kind"),
        UniqueConstraint("token", "kind"),
    )

    id: Mapped[PrimaryKey]
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE")
    )
    kind: Mapped[DeviceTokenKind]
    platform: Mapped[DevicePlatform]
    token: Mapped[str]
    # Whether the token belongs to the development environment of APNs.
    is_sandbox: Mapped[bool]
    language: Mapped[InterfaceLanguage]
