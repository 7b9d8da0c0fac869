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
    password_hash: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]
