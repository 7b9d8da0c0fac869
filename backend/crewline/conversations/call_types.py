"""Call attributes that a thread's card and the conversation's preview repeat."""

from enum import StrEnum, auto
from uuid import UUID

from crewline.core.schemas import ResponseModel


class CallState(StrEnum):
    RINGING = auto()
    ANSWERED = auto()
    MISSED = auto()
    VOICEMAIL = auto()
    FAILED = auto()


class CallEndReason(StrEnum):
    COMPLETED = auto()
    # The side that called hung up before an answer.
    CANCELLED = auto()
    NO_ANSWER = auto()
    BUSY = auto()
    INVALID_NUMBER = auto()
    CARRIER_ERROR = auto()
    CONNECTION_LOST = auto()


class OutOfHoursResult(StrEnum):
    SENT = auto()
    NOT_DELIVERED = auto()
    SENT_RECENTLY = auto()
    OPTED_OUT = auto()
    WITHHELD = auto()
    NO_TEMPLATE = auto()


class TranscriptStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class CallCard(ResponseModel):
    id: UUID
    state: CallState
    end_reason: CallEndReason
    duration_sec: int
    user_id: UUID | None
    # None unless the call was unanswered outside opening hours.
    out_of_hours_result: OutOfHoursResult | None = None
    # None without a recording or a transcription server.
    transcript_status: TranscriptStatus | None = None
    summary: str | None = None
    summary_translations: dict[str, str] | None = None
