"""Recognises the commonest emergencies without the model, which can be down or mistaken."""

import re

EMERGENCY_PATTERNS = [
    r"\b(smell\w*|ruik\w*|riech\w*|stinkt)\b.{0,25}\bgas\b",
    r"\bgas[ -]?(smell|leak|lucht|geur|lek|geruch|leck|austritt)",
    r"\b(carbon monoxide|koolmonoxide|kohlenmonoxid)\b",
    r"\b(flood(ed|ing)?|overstro(ming|omd)|überschwemm\w+|überflut\w+|rohrbruch|burst pipe)\b",
    r"\b(under|onder|unter) (water|wasser)\b",
]
EMERGENCY_PATTERN = re.compile("|".join(EMERGENCY_PATTERNS), re.IGNORECASE)


def is_emergency(text: str) -> bool:
    return EMERGENCY_PATTERN.search(text) is not None
