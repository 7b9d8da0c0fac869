from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, CreatedAt, PrimaryKey


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its tokens and closes its sockets."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    # Accepted until its successor is used, so that a lost response does not end the session.
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(unique=True)
    device_name: Mapped[str | None]
    # The secret of a TOTP set-up that this session started and has not confirmed.
    encrypted_pending_totp_secret: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    refreshed_at: Mapped[datetime]


class TokenPurpose(StrEnum):
    MFA_CHALLENGE = auto()
    PASSKEY_CHALLENGE = auto()
    PASSWORD_RESET = auto()


class SingleUseToken(Base):
    __tablename__ = "single_use_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[TokenPurpose]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class AuthAttempt(Base):
    """A check of a password or a code that has not succeeded."""

    __tablename__ = "auth_attempts"

    id: Mapped[PrimaryKey]
    account_hash: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str]
    created_at: Mapped[CreatedAt]
