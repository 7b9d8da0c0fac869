"""Splits extracted text into searchable passages."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from py3langid.langid import MODEL_FILE, LanguageIdentifier  # type: ignore[import-untyped]
from semantic_text_splitter import TextSplitter
from sqlalchemy import bindparam, cast, delete, func, insert
from sqlalchemy.dialects.postgresql import REGCONFIG
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.core.text import remove_unstorable_characters
from crewline.knowledge.document_formats import MAX_TEXT_LENGTH
from crewline.knowledge.extraction.errors import ExtractionError
from crewline.knowledge.models import KnowledgeErrorCode, KnowledgeSource, Passage
from crewline.knowledge.text_search import get_search_config, normalize_search_text

MAX_PASSAGE_LENGTH = 1200
LANGUAGE_SAMPLE_LENGTH = 5000
MIN_LANGUAGE_PROBABILITY = 0.6


@dataclass(frozen=True)
class PassageDraft:
    text: str
    language: str


def split_into_passages(texts: Sequence[str], *, default_language: str) -> list[PassageDraft]:
    """Split texts at paragraph, line or sentence boundaries. Each text has one language."""
    if sum(map(len, texts)) > MAX_TEXT_LENGTH:
        raise ExtractionError(KnowledgeErrorCode.TOO_MUCH_CONTENT)
    splitter = TextSplitter(MAX_PASSAGE_LENGTH)
    drafts: list[PassageDraft] = []
    for text in map(remove_unstorable_characters, texts):
        language = _detect_language(text) or default_language
        drafts += (PassageDraft(chunk, language) for chunk in splitter.chunks(text))
    if not drafts:
        raise ExtractionError(KnowledgeErrorCode.NO_TEXT)
    return drafts


async def replace_passages(
    session: AsyncSession, source: KnowledgeSource, drafts: Sequence[PassageDraft]
) -> None:
    await session.execute(delete(Passage).filter_by(source_id=source.id))
    search_vector = func.to_tsvector(cast(bindparam("config"), REGCONFIG), bindparam("search_text"))
    await session.execute(
        insert(Passage).values(
            org_id=source.org_id, source_id=source.id, search_vector=search_vector
        ),
        [
            {
                "text": draft.text,
                "language": draft.language,
                "config": get_search_config(draft.language),
                "search_text": normalize_search_text(f"{source.title}\n{draft.text}"),
            }
            for draft in drafts
        ],
    )
    source.languages = sorted({draft.language for draft in drafts})


def _detect_language(text: str) -> str | None:
    language, probability = _load_language_identifier().classify(text[:LANGUAGE_SAMPLE_LENGTH])
    return str(language) if probability >= MIN_LANGUAGE_PROBABILITY else None


@cache
def _load_language_identifier() -> LanguageIdentifier:
    return LanguageIdentifier.from_model_file(MODEL_FILE, norm_probs=True)
