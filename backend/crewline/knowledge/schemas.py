from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field, HttpUrl, StringConstraints

from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.knowledge.models import KnowledgeErrorCode, KnowledgeKind, KnowledgeStatus
from crewline.messages.content import SourceReference


def _add_missing_scheme(url: Any) -> Any:
    return f"https://{url.strip()}" if isinstance(url, str) and "://" not in url else url


Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
Content = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=50_000)]
WebsiteUrl = Annotated[HttpUrl, BeforeValidator(_add_missing_scheme)]


class NoteSourceRequest(RequestModel):
    kind: Literal[KnowledgeKind.NOTE]
    title: Title
    content: Content


class WebsiteSourceRequest(RequestModel):
    kind: Literal[KnowledgeKind.WEBSITE]
    title: Title | None = Field(None, description="Defaults to the host name.")
    url: WebsiteUrl


KnowledgeSourceRequest = Annotated[
    NoteSourceRequest | WebsiteSourceRequest, Field(discriminator="kind")
]


class KnowledgeSourceChanges(RequestModel):
    title: Title | None = None
    content: Content | None = Field(None, description="Only for a note.")
    url: WebsiteUrl | None = Field(None, description="Only for a website.")


class KnowledgeSourceResponse(ResponseModel):
    id: UUID
    kind: KnowledgeKind
    title: str
    url: str | None
    attachment_id: UUID | None
    content: str | None
    status: KnowledgeStatus
    error_code: KnowledgeErrorCode | None
    indexed_at: datetime | None
    created_at: datetime


class KnowledgeUpdatedEvent(Event):
    """A source was created, changed, indexed or deleted."""

    type: Literal["knowledge.updated"] = "knowledge.updated"
    data: SourceReference
