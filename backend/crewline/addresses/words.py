"""Splits an address so that "5911ab" and "5911 AB" give the same words."""

import re

WORD_PATTERN = re.compile(r"[0-9]+|[^\W0-9_]+")
# Four or five digits, and the two letters that follow them in the Netherlands.
POSTAL_CODE_PATTERN = re.compile(r"\b[0-9]{4,5}( [a-z]{2})?\b")
# A Canadian code such as "K1A 0B1" has the most words.
MAX_POSTAL_CODE_WORD_COUNT = 6


def split_address(address: str) -> list[str]:
    return WORD_PATTERN.findall(address.lower())


def build_postal_key(code: str) -> str:
    return "".join(split_address(code))


def list_candidate_keys(words: list[str]) -> set[str]:
    """Return each sequence of adjacent words as a PostalCode.key."""
    return {
        "".join(words[start_index : start_index + word_count])
        for start_index in range(len(words))
        for word_count in range(1, MAX_POSTAL_CODE_WORD_COUNT + 1)
    }


def build_address_tsquery(words: list[str]) -> str:
    """Require every word. Beside a house number, the postal code is optional."""
    other_words = POSTAL_CODE_PATTERN.sub("", " ".join(words)).split()
    has_house_number = any(word.isdigit() for word in other_words)
    required_words = other_words if has_house_number else words
    tsquery = " & ".join(f"'{word}'" for word in required_words)
    # The last word may be incomplete, but house number 18 must not match 180.
    return tsquery if required_words[-1].isdigit() else f"{tsquery}:*"
