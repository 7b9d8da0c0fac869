"""Reads the numbers in a text, so that a reply or a price can be checked against its source."""

import re
from decimal import Decimal

LIST_MARKER_PATTERN = re.compile(r"^\s*\d[.)]\s", re.MULTILINE)
THOUSANDS_SPACE_PATTERN = re.compile(r"(?<=\d) (?=\d{3},\d\d\b)")
# Groups of exactly three digits are thousands. Any other final group is the fraction.
NUMBER_PATTERN = re.compile(
    r"(?P<integer>[1-9]\d{0,2}(?:[.,'\u00a0\u202f]\d{3}(?!\d))+|\d+)(?:[.,](?P<fraction>\d+))?"
)


def extract_numbers(text: str) -> set[Decimal]:
    """Return the values in text. 1,640.00 and 1.640,00 and 1640 are the same value."""
    text = THOUSANDS_SPACE_PATTERN.sub("", LIST_MARKER_PATTERN.sub("", text))
    return {
        Decimal(re.sub(r"\D", "", match["integer"]) + "." + (match["fraction"] or "0"))
        for match in NUMBER_PATTERN.finditer(text)
    }
