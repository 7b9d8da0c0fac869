from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, OrgId, PrimaryKey
from crewline.users.models import UserRole


class Invitation(Base):
    """Deleted when it is accepted or revoked."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("org_id", "email"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    email: Mapped[str]
    role: Mapped[UserRole]
    token_hash: Mapped[str] = mapped_column(unique=True)
    # NULL for the invitation of an organisation's first admin.
    inviter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]
