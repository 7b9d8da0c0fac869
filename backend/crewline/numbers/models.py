from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, CreatedAt, OrgId, PrimaryKey

IS_LINKED = text("business_numbers.status <> 'unlinked'")


class AiMode(StrEnum):
    NEVER = "never"
    OUTSIDE_HOURS = "outsideHours"
    ALWAYS = "always"


class NumberStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    ERROR = auto()
    UNLINKED = auto()


CONNECTED_STATUSES = (NumberStatus.ACTIVE, NumberStatus.ERROR)


class NumberErrorCode(StrEnum):
    ACCESS_TOKEN_INVALID = auto()
    PERMISSION_MISSING = auto()
    ACCOUNT_RESTRICTED = auto()
    PAYMENT_REQUIRED = auto()
    NOT_REGISTERED = auto()
    NOT_VERIFIED = auto()
    PIN_INCORRECT = auto()
    REGISTRATION_LOCKED = auto()
    ACTIVATION_REFUSED = auto()


class BusinessNumber(Base):
    __tablename__ = "business_numbers"
    __table_args__ = (Index(None, "wa_phone_number_id", unique=True, postgresql_where=IS_LINKED),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId] = mapped_column(index=True)
    name: Mapped[str | None]
    e164: Mapped[str]
    country: Mapped[str]
    language: Mapped[str]
    timezone: Mapped[str]
    ai_mode: Mapped[AiMode] = mapped_column(default=AiMode.NEVER)
    company_details_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("company_details.id", ondelete="SET NULL")
    )
    out_of_hours_template_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("templates.id", ondelete="SET NULL")
    )
    status: Mapped[NumberStatus]
    error_code: Mapped[NumberErrorCode | None]
    wa_business_account_id: Mapped[str]
    wa_phone_number_id: Mapped[str]
    encrypted_access_token: Mapped[str]
    created_at: Mapped[CreatedAt]

    @property
    def is_connected(self) -> bool:
        """Whether it sends and receives. One in error does, since a success clears the error."""
        return self.status in CONNECTED_STATUSES


IS_CONNECTED = BusinessNumber.status.in_(CONNECTED_STATUSES)
