"""Identifies a delivery attempt in the callback data that Meta returns with each status."""

from typing import NamedTuple
from uuid import UUID


class AttemptId(NamedTuple):
    message_id: UUID
    retry_count: int


def format_attempt_id(attempt_id: AttemptId) -> str:
    message_id, retry_count = attempt_id
    return f"{message_id}:{retry_count}" if retry_count else str(message_id)


def parse_attempt_id(callback_data: str | None) -> AttemptId | None:
    """Return None for callback_data that another application set."""
    message_id, _, retry_count = (callback_data or "").partition(":")
    try:
        return AttemptId(UUID(message_id), int(retry_count or 0))
    except ValueError:
        return None
