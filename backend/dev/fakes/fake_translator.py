"""Prefixes the target language, as in "[de] Hello", and detects a language by common words."""

import re

from crewline.providers.language_model import ModelUnavailableError
from crewline.providers.translator import Translation, TranslationInput

# A text with this word fails, so that "Send untranslated?" can be tried.
FAILURE_WORD = "untranslatable"
COMMON_WORDS_BY_LANGUAGE = {
    "en": "the and my you what how does can is are it have please thank with our to for of",
    "nl": "de het een mijn ik niet wat hoe kunt u is zijn graag dank met onze voor van kost lekt",
    "de": "der die das ein eine meine ich nicht was wie können ist sind bitte danke mit und kostet",
    "pl": "nie jest czy ile się mój nasz proszę dziękuję z na kosztuje dzień dobry",
}


class FakeTranslator:
    async def translate_text(self, data: TranslationInput) -> Translation:
        if FAILURE_WORD in data.text.lower():
            raise ModelUnavailableError(f"text contains {FAILURE_WORD!r}")
        language = data.source_language or detect_language(data.text)
        is_translated = language not in (None, data.target_language)
        return Translation(
            detected_language=language or data.target_language,
            is_confident=language is not None,
            text=f"[{data.target_language}] {data.text}" if is_translated else data.text,
        )


def detect_language(text: str) -> str | None:
    words = set(re.findall(r"\w+", text.lower()))
    match_counts = {
        language: len(words & set(common_words.split()))
        for language, common_words in COMMON_WORDS_BY_LANGUAGE.items()
    }
    language = max(match_counts, key=lambda language: match_counts[language])
    return language if match_counts[language] else None
