from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from crewline.core.events import Event
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.messages.schemas import TemplateSelection
from crewline.quotes.lines import QuoteLine, QuoteLines
from crewline.quotes.models import QuoteStatus


def _validate_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError("currency is not an ISO 4217 code")
    return code


CurrencyCode = Annotated[str, Field(pattern=r"^[A-Z]{3}$"), AfterValidator(_validate_currency)]


class QuoteUpdateRequest(RequestModel):
    lines: QuoteLines
    currency: CurrencyCode | None = None


class QuoteRequest(QuoteUpdateRequest):
    id: UUID | None = Field(None, description="Repeating it updates the stored draft.")


class QuoteSendRequest(RequestModel):
    revision: str = Field(description="The revision of the document that the PDF was printed from.")
    attachment_id: UUID
    template: TemplateSelection | None = Field(
        None, description="A template with a document header. Required outside the service window."
    )


class QuoteResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    number: str
    status: QuoteStatus
    lines: list[QuoteLine]
    currency: str
    total: Decimal
    is_ai_draft: bool
    attachment_id: UUID | None
    pdf_url: str | None
    created_at: datetime
    sent_at: datetime | None


class QuoteDefaultsResponse(ResponseModel):
    currency: str
    vat_pct: Decimal


class QuoteDocumentResponse(ResponseModel):
    quote: QuoteResponse
    html: str
    revision: str = Field(description="Changes whenever html does.")
    filename: str
    has_company_details: bool


class QuoteReference(ResponseModel):
    id: UUID
    conversation_id: UUID


class QuoteUpdatedEvent(Event):
    """A quote was created, edited, sent or deleted."""

    type: Literal["quote.updated"] = "quote.updated"
    data: QuoteReference
