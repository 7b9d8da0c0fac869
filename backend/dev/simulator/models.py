"""The records that the simulator keeps in place of Meta's."""

import secrets
import time
from typing import Any, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

JsonObject = dict[str, Any]
DeliveryStatus = Literal["sent", "delivered", "read"]
MediaType = Literal["image", "video", "audio", "document", "sticker"]
TemplateStatus = Literal["PENDING", "APPROVED", "REJECTED", "PAUSED", "DISABLED"]


def generate_id() -> str:
    """Return 15 digits, the format of a Graph API object id."""
    return str(10**14 + secrets.randbelow(8 * 10**14))


def generate_message_id() -> str:
    return f"wamid.{secrets.token_hex(20)}"


class SimulatorModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        ser_json_bytes="base64",
        val_json_bytes="base64",
    )


class Account(SimulatorModel):
    """A WhatsApp Business account and its system-user token."""

    id: str = Field(default_factory=generate_id)
    name: str = "Test business"
    access_token: str = Field(default_factory=lambda: f"simulator-{secrets.token_hex(16)}")
    is_token_revoked: bool = False
    # Without a subscription the account's webhooks are discarded.
    is_subscribed: bool = True


class SendFault(SimulatorModel):
    """The forced outcome of one send. The two `lost` kinds close the connection unanswered."""

    kind: Literal["error_response", "failed_status", "lost_response", "lost_request"]
    code: int = 131000


class PhoneNumber(SimulatorModel):
    id: str = Field(default_factory=generate_id)
    account_id: str
    e164: str
    name: str = "Test business"
    is_registered: bool = True
    pin: str | None = None
    registration_attempt_count: int = 0
    max_sends_per_second: int = 80
    are_webhooks_held: bool = False
    send_faults: list[SendFault] = Field(default_factory=list, exclude=True)
    recent_send_times: list[float] = Field(default_factory=list, exclude=True)


class Customer(SimulatorModel):
    """A WhatsApp user. `id` is the business-scoped user id; `wa_id` is None without a phone."""

    id: str = Field(default_factory=lambda: f"NL.{generate_id()}")
    name: str
    phone: str | None = None
    wa_id: str | None = None
    username: str | None = None
    final_delivery_status: DeliveryStatus = "read"
    has_stopped_marketing: bool = False
    # Unix time of the customer's latest message, by phone number id.
    window_start_times: dict[str, float] = Field(default_factory=dict)


class ChatMessage(SimulatorModel):
    """A message in a chat. `content` is the object that the Cloud API keys by `type`."""

    id: str = Field(default_factory=generate_message_id)
    number_id: str
    customer_id: str
    sender: Literal["customer", "business"]
    type: str
    content: Any
    # What the customer sees: the body, the caption or the filled template.
    text: str = ""
    media_id: str | None = None
    buttons: list[JsonObject] = Field(default_factory=list)
    reply_to_id: str | None = None
    callback_data: str | None = None
    error_code: int | None = None
    is_read: bool = False
    timestamp: float = Field(default_factory=lambda: time.time())


class Media(SimulatorModel):
    id: str = Field(default_factory=generate_id)
    account_id: str
    mime_type: str
    data: bytes


class Template(SimulatorModel):
    id: str = Field(default_factory=generate_id)
    account_id: str
    name: str
    language: str = "en"
    category: str = "UTILITY"
    parameter_format: str = "POSITIONAL"
    components: list[JsonObject]
    status: TemplateStatus = "APPROVED"
    rejected_reason: str = "NONE"
    # Unix time at which a running simulator approves the pending template.
    auto_approval_time: float | None = None


class Mail(SimulatorModel):
    sender: str
    recipients: list[str]
    subject: str
    text: str
    timestamp: float = Field(default_factory=lambda: time.time())


class SimulatorState(SimulatorModel):
    """Every record, keyed by id in insertion order."""

    accounts: dict[str, Account] = Field(default_factory=dict)
    numbers: dict[str, PhoneNumber] = Field(default_factory=dict)
    customers: dict[str, Customer] = Field(default_factory=dict)
    messages: dict[str, ChatMessage] = Field(default_factory=dict)
    media: dict[str, Media] = Field(default_factory=dict)
    templates: dict[str, Template] = Field(default_factory=dict)
    upload_lengths: dict[str, int] = Field(default_factory=dict)
    upload_handles: set[str] = Field(default_factory=set)
    mail: list[Mail] = Field(default_factory=list)
