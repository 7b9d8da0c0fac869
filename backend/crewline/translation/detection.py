import re

from crewline.providers.translator import Translation

MIN_LETTER_COUNT = 12
MIN_LETTERS_PER_NUMBER = 28
LINK_OR_EMAIL_PATTERN = re.compile(r"(?:https?://|www\.|@)\S+")


def is_detection_reliable(text: str, translation: Translation) -> bool:
    """Return whether text is prose. An acknowledgement is too short, and an address too numeric."""
    prose = LINK_OR_EMAIL_PATTERN.sub("", text)
    letter_count = sum(character.isalpha() for character in prose)
    number_count = sum(any(map(str.isdigit, word)) for word in prose.split())
    required_letter_count = max(MIN_LETTER_COUNT, MIN_LETTERS_PER_NUMBER * number_count)
    return translation.is_confident and letter_count >= required_letter_count
