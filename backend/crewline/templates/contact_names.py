"""Recognises the variable that stands for the customer's name, and supplies its value."""

import re
from collections.abc import Iterable

from crewline.contacts.models import Contact
from crewline.templates.variables import TemplatePart, collapse_whitespace

MAX_NAME_LENGTH = 40
NAME_VARIABLE_PATTERN = re.compile(
    r"(customer_|client_|contact_|first_|full_|vor|kunden_?)?name|(voor|klant_?)?naam"
)
GREETING_PATTERN = re.compile(
    r"(?:hi|hello|hey|dear|good \w+|hoi|hallo|dag|beste|geachte|goede\w+|guten \w+|liebe\w?)"
    r",? \{\{(\d+)\}\}",
    re.IGNORECASE,
)
FALLBACK_NAMES_BY_LANGUAGE = {"en": "customer", "nl": "klant", "de": "Kundin/Kunde"}


def find_contact_name_variable(parts: Iterable[TemplatePart]) -> str | None:
    """Return the key of a variable with a conventional name, or of one that follows a greeting."""
    for part in parts:
        greeting = GREETING_PATTERN.match(part.text)
        for name, key in part.keys_by_name.items():
            if NAME_VARIABLE_PATTERN.fullmatch(key) or (greeting and greeting[1] == name):
                return key
    return None


def format_contact_name(contact: Contact, *, fallback: str) -> str:
    return collapse_whitespace((contact.name or "")[:MAX_NAME_LENGTH]) or fallback


def get_fallback_name(contact: Contact, *, template_language: str) -> str:
    language, _, _ = template_language.partition("_")
    return FALLBACK_NAMES_BY_LANGUAGE.get(language) or contact.phone_e164 or "-"
