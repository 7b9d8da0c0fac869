from decimal import Decimal
from typing import Annotated

from pydantic import Field, StringConstraints

from crewline.core.schemas import RequestModel

MAX_LINE_COUNT = 50

# These bounds keep every total within the 28 significant digits of Decimal's default context.
Quantity = Annotated[Decimal, Field(gt=0, lt=1_000_000, decimal_places=3)]
UnitPrice = Annotated[Decimal, Field(ge=0, lt=10_000_000, decimal_places=4)]
VatPercentage = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2)]
Description = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class QuoteLine(RequestModel):
    description: Description
    qty: Quantity
    unit_price: UnitPrice | None = Field(description="Null while the price is not known.")
    vat_pct: VatPercentage


QuoteLines = Annotated[list[QuoteLine], Field(min_length=1, max_length=MAX_LINE_COUNT)]
