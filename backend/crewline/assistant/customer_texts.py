"""The sentences that the server itself writes to a customer."""

from crewline.providers.translator import TranslationInput
from crewline.runtime.context import ServerContext

AI_DISCLOSURE = {
    "en": "I’m an AI assistant. You can ask for a colleague at any time.",
    "nl": "Ik ben een AI-assistent. U kunt altijd om een medewerker vragen.",
    "de": "Ich bin ein KI-Assistent. Sie können jederzeit nach einem Mitarbeiter fragen.",
}
SLOT_UNAVAILABLE = {
    "en": "That time isn’t available. Does one of these suit you?",
    "nl": "Dat tijdstip is niet beschikbaar. Past een van deze?",
    "de": "Diese Zeit ist nicht verfügbar. Passt Ihnen eine von diesen?",
}


async def localize_text(context: ServerContext, texts: dict[str, str], language: str) -> str:
    translator = context.providers.translator
    if language in texts or translator is None:
        return texts.get(language, texts["en"])
    data = TranslationInput(text=texts["en"], source_language="en", target_language=language)
    return (await translator.translate_text(data)).text
