from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.providers.translator import TranslationInput, Translator
from crewline.translation.detection import is_detection_reliable
from crewline.users.models import User


@dataclass(frozen=True)
class TeamTranslation:
    source_language: str
    is_source_language_reliable: bool
    # Has no entry for the source language.
    texts_by_language: dict[str, str]


async def list_team_languages(session: AsyncSession, *, org_id: UUID) -> Sequence[str]:
    query = select(User.language).filter_by(org_id=org_id, is_active=True)
    return (await session.scalars(query.distinct().order_by(User.language))).all()


async def translate_for_team(
    translator: Translator, text: str, team_languages: Sequence[str]
) -> TeamTranslation:
    """Translate text into team_languages. The first request also detects its language."""
    first_language, *other_languages = team_languages
    first = await translator.translate_text(
        TranslationInput(text=text, target_language=first_language)
    )
    source_language = first.detected_language
    texts = {} if first_language == source_language else {first_language: first.text}
    for language in other_languages:
        if language != source_language:
            data = TranslationInput(
                text=text, source_language=source_language, target_language=language
            )
            texts[language] = (await translator.translate_text(data)).text
    return TeamTranslation(
        source_language=source_language,
        is_source_language_reliable=is_detection_reliable(text, first),
        texts_by_language={key: value for key, value in texts.items() if value != text},
    )
