from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewline.attachments.models import AttachmentKind
from crewline.attachments.schemas import AttachmentResponse
from crewline.conversations.models import ConversationId
from crewline.core.models import Base, OrgId, PrimaryKey, PydanticJson
from crewline.core.schemas import ResponseModel
from crewline.messages.content import TemplateUsage
from crewline.templates.contact_names import find_contact_name_variable
from crewline.templates.variables import TemplatePart


class TemplateStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    PAUSED = auto()
    DISABLED = auto()


class TemplateCategory(StrEnum):
    UTILITY = auto()
    MARKETING = auto()
    AUTHENTICATION = auto()


class TemplateButton(ResponseModel):
    text: str
    url: str | None


class Template(Base):
    __tablename__ = "templates"
    __table_args__ = (UniqueConstraint("org_id", "wa_business_account_id", "provider_template_id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    wa_business_account_id: Mapped[str]
    provider_template_id: Mapped[str]
    name: Mapped[str]
    # Meta's code, which can include a region: nl, en_GB.
    language: Mapped[str]
    category: Mapped[TemplateCategory]
    provider_status: Mapped[TemplateStatus]
    rejection_reason: Mapped[str | None]
    # False if a send needs a parameter that Crewline cannot supply, such as a location.
    is_supported: Mapped[bool]
    header_media_kind: Mapped[AttachmentKind | None]
    header: Mapped[str]
    body: Mapped[str]
    footer: Mapped[str]
    buttons: Mapped[list[TemplateButton]] = mapped_column(PydanticJson(list[TemplateButton]))
    examples: Mapped[dict[str, str]] = mapped_column(PydanticJson(dict[str, str]))
    # When Meta reported these values. An older report never replaces them.
    fetched_at: Mapped[datetime]

    @property
    def parts(self) -> list[TemplatePart]:
        urls = [
            TemplatePart("button", button.url, index)
            for index, button in enumerate(self.buttons)
            if button.url
        ]
        return [TemplatePart("header", self.header), TemplatePart("body", self.body), *urls]

    @property
    def variables(self) -> list[str]:
        return list(dict.fromkeys(key for part in self.parts for key in part.keys_by_name.values()))

    @property
    def contact_name_variable(self) -> str | None:
        return find_contact_name_variable(self.parts)

    @property
    def is_sendable(self) -> bool:
        return self.is_supported and self.provider_status == TemplateStatus.APPROVED

    @property
    def requires_input(self) -> bool:
        """Whether a send needs a file, or a value other than the contact's name."""
        has_other_variable = any(key != self.contact_name_variable for key in self.variables)
        return has_other_variable or self.header_media_kind is not None


class ScheduledMessage(Base):
    """A template that becomes a message with the same id at scheduled_at."""

    __tablename__ = "scheduled_messages"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    conversation_id: Mapped[ConversationId] = mapped_column(index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    template: Mapped[TemplateUsage] = mapped_column(PydanticJson(TemplateUsage))
    attachment: Mapped[AttachmentResponse | None] = mapped_column(PydanticJson(AttachmentResponse))
    scheduled_at: Mapped[datetime]
