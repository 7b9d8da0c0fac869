def remove_unstorable_characters(text: str) -> str:
    """Remove NUL and replace unpaired surrogates, since PostgreSQL stores neither."""
    return text.replace("\0", "").encode(errors="replace").decode()
