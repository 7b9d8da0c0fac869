"""Meta's rules for the wording of a new template."""

import re
from enum import StrEnum

from crewline.templates.variables import VARIABLE_PATTERN

NAMED_VARIABLE_PATTERN = re.compile(r"[a-z][a-z0-9_]*")
ADJACENT_VARIABLES_PATTERN = re.compile(r"\}\}\s*\{\{")
# Punctuation alone does not count as text before or after a variable.
EDGE_VARIABLE_PATTERN = re.compile(r"^[\s.,!?:;]*\{\{|\}\}[\s.,!?:;]*$")
# Meta does not publish its ratio of words to variables, so this is an estimate.
MIN_WORDS_PER_VARIABLE = 2


class WordingViolation(StrEnum):
    MALFORMED_VARIABLE = "malformedVariable"
    MIXED_VARIABLES = "mixedVariables"
    NON_SEQUENTIAL_VARIABLES = "nonSequentialVariables"
    ADJACENT_VARIABLES = "adjacentVariables"
    VARIABLE_AT_EDGE = "variableAtEdge"
    TOO_MANY_VARIABLES = "tooManyVariables"
    HEADER_VARIABLE_LIMIT = "headerVariableLimit"
    FOOTER_VARIABLE = "footerVariable"


def find_wording_violations(*, header: str, body: str, footer: str) -> dict[str, WordingViolation]:
    """Return the first violated rule of each field."""
    names = VARIABLE_PATTERN.findall(f"{header} {body}")
    is_mixed = len({name.isdigit() for name in names}) > 1
    violations = {
        "header": _check_syntax(header) or _check_header(header),
        "body": WordingViolation.MIXED_VARIABLES
        if is_mixed
        else _check_syntax(body) or _check_body(body),
        "footer": WordingViolation.FOOTER_VARIABLE if "{{" in footer else None,
    }
    return {field: violation for field, violation in violations.items() if violation}


def _check_syntax(text: str) -> WordingViolation | None:
    names = set(VARIABLE_PATTERN.findall(text))
    positions = {name for name in names if name.isdigit()}
    has_unmatched_braces = re.search(r"\{\{|\}\}", VARIABLE_PATTERN.sub(" ", text))
    if has_unmatched_braces or not all(map(NAMED_VARIABLE_PATTERN.fullmatch, names - positions)):
        return WordingViolation.MALFORMED_VARIABLE
    if positions != {str(index + 1) for index in range(len(positions))}:
        return WordingViolation.NON_SEQUENTIAL_VARIABLES
    return None


def _check_header(header: str) -> WordingViolation | None:
    variable_count = len(VARIABLE_PATTERN.findall(header))
    return WordingViolation.HEADER_VARIABLE_LIMIT if variable_count > 1 else None


def _check_body(body: str) -> WordingViolation | None:
    if EDGE_VARIABLE_PATTERN.search(body):
        return WordingViolation.VARIABLE_AT_EDGE
    if ADJACENT_VARIABLES_PATTERN.search(body):
        return WordingViolation.ADJACENT_VARIABLES
    word_count = len(VARIABLE_PATTERN.sub(" ", body).split())
    if word_count < len(set(VARIABLE_PATTERN.findall(body))) * MIN_WORDS_PER_VARIABLE:
        return WordingViolation.TOO_MANY_VARIABLES
    return None
