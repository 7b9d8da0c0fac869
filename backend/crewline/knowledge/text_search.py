"""Full-text search expressions, with the stemming of each language."""

import re
from typing import Any

from sqlalchemy import ColumnElement, Text, cast, func
from sqlalchemy.dialects.postgresql import TSQUERY

SEARCH_CONFIGS_BY_LANGUAGE = {
    "ar": "arabic",
    "da": "danish",
    "de": "german",
    "el": "greek",
    "en": "english",
    "es": "spanish",
    "fi": "finnish",
    "fr": "french",
    "hu": "hungarian",
    "it": "italian",
    "nl": "dutch",
    "no": "norwegian",
    "pt": "portuguese",
    "ro": "romanian",
    "ru": "russian",
    "sv": "swedish",
    "tr": "turkish",
}
# Manuals print a fault code as F.22 or E-10, and customers type F22.
FAULT_CODE_PATTERN = re.compile(r"\b([A-Za-z]{1,2})[.-](\d+)")


def get_search_config(language: str) -> str:
    return SEARCH_CONFIGS_BY_LANGUAGE.get(language, "simple")


def normalize_search_text(text: str) -> str:
    return FAULT_CODE_PATTERN.sub(r"\1\2", text).replace("/", " ")


def build_any_term_query(text: str, language: str) -> ColumnElement[Any]:
    """Match any term of text. A passage rarely contains every word of a question."""
    all_terms_query = func.plainto_tsquery(get_search_config(language), normalize_search_text(text))
    return cast(func.replace(cast(all_terms_query, Text), " & ", " | "), TSQUERY)
