"""Renders a quote as a self-contained A4 page, which the phone prints to PDF."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from zoneinfo import ZoneInfo

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.companies.service import find_number_company_details
from crewline.conversations.models import Conversation
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, ErrorCode
from crewline.core.settings import Settings
from crewline.numbers.models import BusinessNumber
from crewline.quotes.formats import DocumentFormatter, format_phone_number
from crewline.quotes.logo import load_logo_data_url
from crewline.quotes.models import Quote
from crewline.quotes.texts import LOCALES_BY_LANGUAGE, TEXTS_BY_LANGUAGE, select_document_language
from crewline.quotes.totals import calculate_line_amount, calculate_totals, round_amount

VALIDITY_PERIOD = timedelta(days=30)

environment = Environment(
    loader=PackageLoader("crewline.quotes", "layout"), autoescape=True, undefined=StrictUndefined
)


@dataclass(frozen=True)
class QuoteDocument:
    quote: Quote
    html: str
    language: str
    has_company_details: bool

    @property
    def revision(self) -> str:
        return sha256(self.html.encode()).hexdigest()

    @property
    def filename(self) -> str:
        return f"{TEXTS_BY_LANGUAGE[self.language]['title']}-{self.quote.number}.pdf"

    @property
    def caption(self) -> str:
        return TEXTS_BY_LANGUAGE[self.language]["caption"].format(number=self.quote.number)


async def render_document(
    session: AsyncSession, settings: Settings, conversation: Conversation, quote: Quote
) -> QuoteDocument:
    number = await session.get_one(BusinessNumber, conversation.number_id)
    language = select_document_language(conversation.contact.language, number.language)
    await session.refresh(quote, ["sent_html"])
    if quote.sent_html is not None:
        return QuoteDocument(quote, quote.sent_html, language, has_company_details=True)

    _require_prices(quote)
    company = await find_number_company_details(session, number_id=number.id)
    issue_date = get_current_time().astimezone(ZoneInfo(number.timezone)).date()
    html = environment.get_template("quote.html").render(
        language=language,
        texts=TEXTS_BY_LANGUAGE[language],
        formatter=DocumentFormatter(LOCALES_BY_LANGUAGE[language], quote.currency),
        format_phone_number=format_phone_number,
        company=company,
        company_phone=number.e164,
        logo_url=await load_logo_data_url(session, settings, company) if company else None,
        contact=conversation.contact,
        quote_number=quote.number,
        issue_date=issue_date,
        expiry_date=issue_date + VALIDITY_PERIOD,
        rows=[(line, round_amount(calculate_line_amount(line))) for line in quote.lines],
        totals=calculate_totals(quote.lines),
    )
    return QuoteDocument(quote, html, language, has_company_details=company is not None)


def _require_prices(quote: Quote) -> None:
    for index, line in enumerate(quote.lines):
        if line.unit_price is None:
            detail = f"lines.{index}.unitPrice of quote_id={quote.id} is null"
            raise ConflictError(ErrorCode.QUOTE_PRICE_MISSING, detail)
