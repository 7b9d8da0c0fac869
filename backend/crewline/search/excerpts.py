import re
import unicodedata
from collections.abc import Sequence

from crewline.search.schemas import Excerpt

MAX_LENGTH_BEFORE = 30
MAX_LENGTH_AFTER = 120
WORD_PATTERN = re.compile(r"[^\W_]+")


def build_excerpt(texts: Sequence[str], words: Sequence[str]) -> Excerpt:
    """Cut the first text in which a word starts with the longest of words."""
    prefix = max(words, key=len)
    for text in texts:
        line = " ".join(unicodedata.normalize("NFC", text).split())
        for match in WORD_PATTERN.finditer(line):
            if _normalize_word(match[0]).startswith(prefix):
                return Excerpt(
                    before=_truncate_start(line[: match.start()]),
                    match=match[0],
                    after=line[match.end() :][:MAX_LENGTH_AFTER],
                )
    # PostgreSQL also folds letters that Unicode does not decompose, such as ł.
    return Excerpt(before="", match="", after=texts[0][:MAX_LENGTH_AFTER])


def _normalize_word(word: str) -> str:
    characters = unicodedata.normalize("NFKD", word.casefold())
    return "".join(item for item in characters if not unicodedata.combining(item))


def _truncate_start(text: str) -> str:
    if len(text) <= MAX_LENGTH_BEFORE:
        return text
    return "…" + text[-MAX_LENGTH_BEFORE:].partition(" ")[2]
