"""The data of the message kinds that have more than text."""

from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from crewline.core.schemas import ResponseModel


class ActivityType(StrEnum):
    ASSIGNED = auto()
    UNASSIGNED = auto()
    CLOSED = auto()
    REOPENED = auto()


class Activity(ResponseModel):
    type: ActivityType
    # None if the server made the change.
    actor_id: UUID | None
    assignee_id: UUID | None


class SharedLocation(ResponseModel):
    latitude: float
    longitude: float
    name: str | None
    address: str | None


class ContactCard(ResponseModel):
    name: str | None
    phone_numbers: list[str]


class TemplateUsage(ResponseModel):
    template_id: UUID
    name: str
    variables: dict[str, str]
    button_labels: list[str]


class QuoteSummary(ResponseModel):
    id: UUID
    number: str
    total: Decimal
    currency: str


class SourceReference(ResponseModel):
    # The knowledge source, or None for the opening hours and company details.
    id: UUID | None
    title: str
