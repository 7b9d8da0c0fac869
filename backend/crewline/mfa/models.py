from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base


class TotpCredential(Base):
    """Exists exactly while User.mfa_enabled is true."""

    __tablename__ = "totp_credentials"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    encrypted_secret: Mapped[str]
    # Codes of this time step and of earlier ones are refused.
    last_used_step: Mapped[int] = mapped_column(default=0)
    recovery_code_hashes: Mapped[list[str]] = mapped_column(default=list)
