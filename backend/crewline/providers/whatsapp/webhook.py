"""The signature and the envelope of a webhook."""

import hmac
import json
from typing import Any, Literal

from pydantic import AliasPath, BaseModel, Field

from crewline.providers.whatsapp.inbound import InboundMessage, SenderProfile
from crewline.providers.whatsapp.lenient import Identifier, Lenient, LenientList


class StatusUpdate(BaseModel):
    message_id: Identifier = Field(validation_alias="id")
    status: Identifier
    callback_data: Lenient[Identifier] = Field(None, validation_alias="biz_opaque_callback_data")
    error_code: Lenient[int] = Field(None, validation_alias=AliasPath("errors", 0, "code"))


class MessagesValue(BaseModel):
    """The value of a change whose field is "messages"."""

    phone_number_id: Identifier = Field(validation_alias=AliasPath("metadata", "phone_number_id"))
    contacts: LenientList[SenderProfile] = []
    messages: LenientList[InboundMessage] = []
    statuses: LenientList[StatusUpdate] = []


class MarketingPreference(BaseModel):
    wa_id: Lenient[Identifier] = None
    user_id: Lenient[Identifier] = None
    category: Literal["marketing_messages"]
    value: Literal["stop", "resume", "signup"]


class PreferencesValue(BaseModel):
    """The value of a change whose field is "user_preferences"."""

    phone_number_id: Identifier = Field(validation_alias=AliasPath("metadata", "phone_number_id"))
    user_preferences: LenientList[MarketingPreference] = []


class Change(BaseModel):
    field: str
    value: dict[str, Any]


class Entry(BaseModel):
    account_id: Lenient[Identifier] = Field(None, validation_alias="id")
    changes: LenientList[Change] = []


class Envelope(BaseModel):
    entry: LenientList[Entry] = []


def is_signature_valid(body: bytes, *, signature: str, app_secret: str) -> bool:
    expected_signature = "sha256=" + hmac.new(app_secret.encode(), body, "sha256").hexdigest()
    return hmac.compare_digest(signature.encode(), expected_signature.encode())


def parse_entries(body: bytes) -> list[Entry]:
    """Return the valid entries of body, or none if it is not a JSON object."""
    try:
        # Pydantic's JSON parser rejects the whole body for one unpaired surrogate.
        return Envelope.model_validate(json.loads(body)).entry
    except (ValueError, RecursionError):
        return []
