from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, CreatedAt, PrimaryKey


class UserRole(StrEnum):
    AGENT = auto()
    ADMIN = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[UserRole] = mapped_column(default=UserRole.AGENT)
    # The language in which the user reads and writes messages.
    language: Mapped[str]
    # The user's id in the parent platform.
    external_id: Mapped[str | None] = mapped_column(unique=True)
    avatar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL")
    )
    password_hash: Mapped[str | None]
    mfa_enabled: Mapped[bool] = mapped_column(default=False, server_default="false")
    is_active: Mapped[bool] = mapped_column(default=True)
    is_receiving_calls: Mapped[bool] = mapped_column(default=True, server_default="true")
    created_at: Mapped[CreatedAt]
