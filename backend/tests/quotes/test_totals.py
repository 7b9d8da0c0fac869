import json
import math
from fractions import Fraction
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from crewline.quotes.lines import QuoteLine
from crewline.quotes.totals import calculate_totals

# The app's tests read the same cases.
TOTAL_CASES = json.loads(Path(__file__).with_name("total_cases.json").read_bytes())

LINES = st.builds(
    QuoteLine,
    description=st.just("Labour"),
    qty=st.decimals("0.001", "999999.999", places=3),
    unitPrice=st.decimals("0", "9999999.9999", places=4),
    vatPct=st.decimals("0", "100", places=2),
)


@pytest.mark.parametrize("case", TOTAL_CASES, ids=lambda case: case["name"])
def test_totals_match_the_shared_cases(case):
    lines = [
        QuoteLine(description="Labour", qty=qty, unit_price=unit_price, vat_pct=vat_pct)
        for qty, unit_price, vat_pct in case["lines"]
    ]

    totals = calculate_totals(lines)

    assert case["expected"] == {
        "subtotal": str(totals.subtotal),
        "vat": [str(vat.amount) for vat in totals.vat_amounts],
        "rounding": str(totals.rounding),
        "total": str(totals.total),
    }


@settings(max_examples=50)
@given(st.lists(LINES, min_size=1, max_size=50))
def test_total_is_the_exact_sum_rounded_half_up(lines):
    exact_total = sum(
        Fraction(line.qty) * Fraction(line.unit_price) * (1 + Fraction(line.vat_pct) / 100)
        for line in lines
    )

    assert calculate_totals(lines).total * 100 == math.floor(exact_total * 100 + Fraction(1, 2))
