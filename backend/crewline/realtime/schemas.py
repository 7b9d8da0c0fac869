"""The frames of the /events socket."""

from enum import IntEnum
from typing import Literal

from pydantic import Field

from crewline.broadcasts.schemas import BroadcastUpdatedEvent
from crewline.callbacks.schemas import CallbackUpdatedEvent
from crewline.calls.schemas import (
    CallEndedEvent,
    CallRingingEvent,
    CallsSeenEvent,
    CallUpdatedEvent,
    RingTestEvent,
)
from crewline.calls.telephony_schemas import TelephonyUpdatedEvent
from crewline.conversations.schemas import ConversationUpdatedEvent
from crewline.core.schemas import RequestModel, ResponseModel
from crewline.features.schemas import FeatureUpdatedEvent
from crewline.hours.schemas import HoursUpdatedEvent, ShiftsUpdatedEvent
from crewline.knowledge.schemas import KnowledgeUpdatedEvent
from crewline.labels.schemas import LabelDeletedEvent, LabelUpdatedEvent
from crewline.locations.schemas import SharingUpdatedEvent
from crewline.messages.schemas import (
    MentionNewEvent,
    MessageNewEvent,
    MessageStatusEvent,
    MessageUpdatedEvent,
)
from crewline.numbers.schemas import NumberUpdatedEvent
from crewline.privacy.schemas import ContactErasedEvent
from crewline.quotes.schemas import QuoteUpdatedEvent
from crewline.templates.schemas import (
    ScheduleUpdatedEvent,
    TemplateDeletedEvent,
    TemplateUpdatedEvent,
)
from crewline.users.schemas import UserUpdatedEvent

EVENT_TYPES = (
    BroadcastUpdatedEvent,
    CallbackUpdatedEvent,
    CallEndedEvent,
    CallRingingEvent,
    CallsSeenEvent,
    CallUpdatedEvent,
    RingTestEvent,
    TelephonyUpdatedEvent,
    ConversationUpdatedEvent,
    KnowledgeUpdatedEvent,
    LabelDeletedEvent,
    LabelUpdatedEvent,
    MentionNewEvent,
    MessageNewEvent,
    MessageStatusEvent,
    MessageUpdatedEvent,
    NumberUpdatedEvent,
    UserUpdatedEvent,
    ContactErasedEvent,
    ShiftsUpdatedEvent,
    HoursUpdatedEvent,
    FeatureUpdatedEvent,
    SharingUpdatedEvent,
    QuoteUpdatedEvent,
    ScheduleUpdatedEvent,
    TemplateDeletedEvent,
    TemplateUpdatedEvent,
)


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_FIRST_FRAME = 4400
    UNAUTHORIZED = 4401
    FORBIDDEN = 4403


class SubscribeFrame(RequestModel):
    """The client's first frame."""

    access_token: str
    last_event_id: int | None = Field(None, ge=0)


class SyncReadyFrame(ResponseModel):
    """Every event up to lastEventId has been sent."""

    type: Literal["sync.ready"] = "sync.ready"
    last_event_id: int


class SyncResetFrame(ResponseModel):
    """The missed events are unavailable, so the client must fetch its data again."""

    type: Literal["sync.reset"] = "sync.reset"


class HeartbeatFrame(ResponseModel):
    """Sent every 25 seconds, so that the client can detect a dead connection."""

    type: Literal["sync.heartbeat"] = "sync.heartbeat"
