"""WhatsApp accepts free text only within 24 hours of the customer's last message."""

from datetime import timedelta

from crewline.conversations.models import Conversation
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, ErrorCode

SERVICE_WINDOW = timedelta(hours=24)


def is_service_window_open(conversation: Conversation) -> bool:
    opened_at = conversation.last_customer_message_at
    return opened_at is not None and get_current_time() < opened_at + SERVICE_WINDOW


def require_open_service_window(conversation: Conversation) -> None:
    if not is_service_window_open(conversation):
        raise ConflictError(
            ErrorCode.SERVICE_WINDOW_CLOSED,
            f"conversation_id={conversation.id} has no customer message in the last 24 hours",
        )
