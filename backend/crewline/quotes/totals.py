"""The total is the sum of the exact line amounts and their exact VAT, rounded once."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal

from pydantic import Field

from crewline.core.schemas import ResponseModel
from crewline.quotes.lines import QuoteLine

ZERO = Decimal("0.00")


class VatAmount(ResponseModel):
    vat_pct: Decimal
    amount: Decimal


class QuoteTotals(ResponseModel):
    subtotal: Decimal = Field(description="The sum of the rounded line amounts.")
    vat_amounts: list[VatAmount]
    rounding: Decimal = Field(description="total minus subtotal and vatAmounts.")
    total: Decimal


def round_amount(amount: Decimal) -> Decimal:
    return amount.quantize(ZERO, rounding=ROUND_HALF_UP)


def calculate_line_amount(line: QuoteLine) -> Decimal:
    """Return the exact amount without VAT. A line with no price counts as zero."""
    return line.qty * (line.unit_price or ZERO)


def calculate_totals(lines: Sequence[QuoteLine]) -> QuoteTotals:
    amounts = [calculate_line_amount(line) for line in lines]
    vat_by_rate: defaultdict[Decimal, Decimal] = defaultdict(Decimal)
    for line, amount in zip(lines, amounts, strict=True):
        vat_by_rate[line.vat_pct] += amount * line.vat_pct / 100

    total = round_amount(sum([*amounts, *vat_by_rate.values()], ZERO))
    subtotal = sum(map(round_amount, amounts), ZERO)
    vat_amounts = [
        VatAmount(vat_pct=rate, amount=round_amount(vat))
        for rate, vat in sorted(vat_by_rate.items())
    ]
    rounding = total - subtotal - sum(vat.amount for vat in vat_amounts)
    return QuoteTotals(subtotal=subtotal, vat_amounts=vat_amounts, rounding=rounding, total=total)
