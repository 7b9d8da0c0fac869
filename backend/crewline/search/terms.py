"""Converts what a user typed to the parameters of the search queries."""

import re
from dataclasses import dataclass

from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

# A shorter prefix matches most of the index.
MIN_PREFIX_LENGTH = 2
# The length of a trigram.
MIN_PHONE_DIGIT_COUNT = 3

# The subquery hides the value from the planner, which would scan the table for a common word.
TSQUERY_PARAMETER = select(cast(bindparam("tsquery", type_=Text), TSQUERY)).scalar_subquery()


@dataclass(frozen=True)
class SearchTerms:
    # In lower case, without accents or punctuation.
    words: list[str]
    phone_digits: str | None

    def build_name_tsquery(self) -> str:
        return " & ".join(f"'{word}':*" for word in self.words)

    def build_message_tsquery(self) -> str:
        """Require every word. The last one may be incomplete, since the user is typing it."""
        tsquery = " & ".join(f"'{word}'" for word in self.words)
        return f"{tsquery}:*" if len(self.words[-1]) >= MIN_PREFIX_LENGTH else tsquery


async def parse_search_terms(session: AsyncSession, query: str) -> SearchTerms | None:
    """Normalise query with the function that normalises stored text. None if it has no word."""
    normalized_query = await session.scalar(select(func.normalize_search_text(query, type_=Text)))
    words = (normalized_query or "").split()
    return SearchTerms(words, extract_phone_digits(query)) if words else None


def extract_phone_digits(query: str) -> str | None:
    """Return the digits that the E.164 form of a partial phone number contains."""
    if any(character.isalpha() for character in query):
        return None
    digits = re.sub(r"\(0\)|[^0-9]", "", query).lstrip("0")
    return digits if len(digits) >= MIN_PHONE_DIGIT_COUNT else None
