"""The currency and VAT rate that a new quote starts with."""

from babel.numbers import get_territory_currencies
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.conversations.models import Conversation
from crewline.numbers.models import BusinessNumber
from crewline.quotes.schemas import QuoteDefaultsResponse

FALLBACK_CURRENCY = "EUR"
STANDARD_VAT_RATES = {
    "AT": "20",
    "BE": "21",
    "CH": "8.1",
    "DE": "19",
    "DK": "25",
    "ES": "21",
    "FR": "20",
    "GB": "20",
    "IE": "23",
    "IT": "22",
    "LU": "17",
    "NL": "21",
    "PL": "23",
}


async def get_quote_defaults(
    session: AsyncSession, conversation: Conversation
) -> QuoteDefaultsResponse:
    number = await session.get_one(BusinessNumber, conversation.number_id)
    currencies = get_territory_currencies(number.country)
    return QuoteDefaultsResponse(
        currency=currencies[0] if currencies else FALLBACK_CURRENCY,
        vat_pct=STANDARD_VAT_RATES.get(number.country, "0"),
    )
