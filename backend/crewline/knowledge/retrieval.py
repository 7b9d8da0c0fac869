"""Finds the passages that best match a question."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, desc, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.knowledge.models import KnowledgeSource, Passage
from crewline.knowledge.text_search import build_any_term_query
from crewline.providers.translator import TranslationInput
from crewline.runtime.context import ServerContext

PASSAGE_COUNT = 5
# Each language costs one translation of the question.
MAX_LANGUAGE_COUNT = 4
# ts_rank's flag that divides the rank by the logarithm of the passage length.
LENGTH_NORMALIZATION = 1


@dataclass(frozen=True)
class RetrievedPassage:
    source_id: UUID
    source_title: str
    text: str


async def retrieve_passages(
    context: ServerContext, *, org_id: UUID, question: str
) -> list[RetrievedPassage]:
    """Search with question and with its translation into each language of the sources."""
    async with context.begin_transaction() as session:
        languages = await _list_source_languages(session, org_id)
    questions = dict.fromkeys(languages, question)
    if translator := context.providers.translator:
        for language in languages:
            data = TranslationInput(text=question, target_language=language)
            questions[language] += "\n" + (await translator.translate_text(data)).text
    async with context.begin_transaction() as session:
        return await search_passages(session, org_id=org_id, questions_by_language=questions)


async def search_passages(
    session: AsyncSession, *, org_id: UUID, questions_by_language: Mapping[str, str]
) -> list[RetrievedPassage]:
    if not questions_by_language:
        return []
    matches = union_all(
        *(
            _build_match_query(org_id, language, question)
            for language, question in questions_by_language.items()
        )
    ).subquery()
    rows = await session.execute(
        select(KnowledgeSource.id, KnowledgeSource.title, Passage.text)
        .join_from(matches, Passage, Passage.id == matches.c.id)
        .join(KnowledgeSource)
        .order_by(matches.c.rank.desc())
        .limit(PASSAGE_COUNT)
    )
    return [RetrievedPassage(*row) for row in rows]


def _build_match_query(org_id: UUID, language: str, question: str) -> Select[UUID, float]:
    # As a subquery, the question is parsed once instead of once per matching row.
    query = select(build_any_term_query(question, language)).scalar_subquery()
    rank = func.ts_rank(Passage.search_vector, query, LENGTH_NORMALIZATION)
    return (
        select(Passage.id, rank.label("rank"))
        .filter_by(org_id=org_id, language=language)
        .where(Passage.search_vector.bool_op("@@")(query))
        .order_by(desc("rank"))
        .limit(PASSAGE_COUNT)
    )


async def _list_source_languages(session: AsyncSession, org_id: UUID) -> Sequence[str]:
    """Return the languages that most sources are written in."""
    language = func.unnest(KnowledgeSource.languages).column_valued(
        "language", joins_implicitly=True
    )
    result = await session.scalars(
        select(language)
        .select_from(KnowledgeSource)
        .where(KnowledgeSource.org_id == org_id)
        .group_by(language)
        .order_by(func.count().desc(), language)
        .limit(MAX_LANGUAGE_COUNT)
    )
    return result.all()
