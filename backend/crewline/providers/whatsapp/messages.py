"""Sending messages from a business number."""

from dataclasses import dataclass, field
from typing import Any

from pydantic import AliasPath, BaseModel, Field

from crewline.providers.whatsapp.client import SuccessResult, WhatsAppClient

# The "type" key of a send request, together with the object that it names.
MessageContent = dict[str, Any]


@dataclass(frozen=True)
class NumberCredentials:
    phone_number_id: str
    access_token: str = field(repr=False)


@dataclass(frozen=True)
class Recipient:
    phone_e164: str | None
    user_id: str | None


class SendResult(BaseModel):
    message_id: str = Field(validation_alias=AliasPath("messages", 0, "id"))
    wa_id: str | None = Field(None, validation_alias=AliasPath("contacts", 0, "wa_id"))


def build_text_content(body: str) -> MessageContent:
    return {"type": "text", "text": {"body": body}}


async def send_message(
    client: WhatsAppClient,
    credentials: NumberCredentials,
    *,
    recipient: Recipient,
    content: MessageContent,
    callback_data: str,
) -> SendResult:
    """Send content. Meta returns callback_data in each status of the message."""
    # Meta accepts a user id in "to" and then delivers nothing.
    address = (
        {"to": recipient.phone_e164} if recipient.phone_e164 else {"recipient": recipient.user_id}
    )
    return await client.send_request(
        "POST",
        f"{credentials.phone_number_id}/messages",
        access_token=credentials.access_token,
        result_type=SendResult,
        json={
            "messaging_product": "whatsapp",
            "recipient_type": "individual",
            "biz_opaque_callback_data": callback_data,
            **address,
            **content,
        },
    )


async def mark_message_read(
    client: WhatsAppClient, credentials: NumberCredentials, message_id: str
) -> None:
    """Show the customer that message_id and all earlier messages have been read."""
    await client.send_request(
        "POST",
        f"{credentials.phone_number_id}/messages",
        access_token=credentials.access_token,
        result_type=SuccessResult,
        json={"messaging_product": "whatsapp", "status": "read", "message_id": message_id},
    )
