"""Builders of webhook bodies: item, then entry, then body."""

import base64
import hashlib
import time
from collections.abc import Sequence

from dev.simulator.errors import build_webhook_error
from dev.simulator.models import (
    Customer,
    JsonObject,
    Media,
    PhoneNumber,
    Template,
    generate_message_id,
)


def omit_none(fields: JsonObject) -> JsonObject:
    return {key: value for key, value in fields.items() if value is not None}


def build_body(*entries: JsonObject) -> JsonObject:
    return {"object": "whatsapp_business_account", "entry": list(entries)}


def build_entry(account_id: str, field: str, value: JsonObject) -> JsonObject:
    changes = [{"field": field, "value": value}]
    return {"id": account_id, "time": int(time.time()), "changes": changes}


def build_number_entry(
    number: PhoneNumber,
    *,
    field: str = "messages",
    customers: Sequence[Customer] = (),
    **items: Sequence[object],
) -> JsonObject:
    """Build an entry for `number` from `items`, such as `messages=[...]` or `statuses=[...]`."""
    value = {
        "messaging_product": "whatsapp",
        "metadata": {"display_phone_number": number.e164[1:], "phone_number_id": number.id},
        "contacts": [build_contact(customer) for customer in customers] or None,
        **items,
    }
    return build_entry(number.account_id, field, omit_none(value))


def build_contact(customer: Customer) -> JsonObject:
    profile = omit_none({"name": customer.name, "username": customer.username})
    return omit_none({"profile": profile, "wa_id": customer.wa_id, "user_id": customer.id})


def build_message_item(
    customer: Customer,
    message_type: str,
    content: object,
    *,
    message_id: str | None = None,
    timestamp: float | None = None,
) -> JsonObject:
    item = {
        "id": message_id or generate_message_id(),
        "from": customer.wa_id,
        "from_user_id": customer.id,
        "timestamp": str(int(timestamp or time.time())),
        "type": message_type,
        message_type: content,
        "errors": [build_webhook_error(131051)] if message_type == "unsupported" else None,
    }
    return omit_none(item)


def build_status_item(
    customer: Customer,
    message_id: str,
    status: str,
    *,
    callback_data: str | None = None,
    error_code: int | None = None,
) -> JsonObject:
    item = {
        "id": message_id,
        "status": status,
        "timestamp": str(int(time.time())),
        "recipient_id": customer.wa_id,
        "recipient_user_id": customer.id,
        "biz_opaque_callback_data": callback_data,
        "errors": None if error_code is None else [build_webhook_error(error_code)],
    }
    return omit_none(item)


def build_media_content(media: Media) -> JsonObject:
    digest = base64.b64encode(hashlib.sha256(media.data).digest()).decode()
    return {"id": media.id, "mime_type": media.mime_type, "sha256": digest}


def build_preference_item(customer: Customer) -> JsonObject:
    value = "stop" if customer.has_stopped_marketing else "resume"
    item = {
        "wa_id": customer.wa_id,
        "user_id": customer.id,
        "category": "marketing_messages",
        "value": value,
        "detail": f"User requested to {value} marketing messages",
        "timestamp": int(time.time()),
    }
    return omit_none(item)


def build_template_entry(template: Template) -> JsonObject:
    value = {
        "event": template.status,
        "message_template_id": int(template.id),
        "message_template_name": template.name,
        "message_template_language": template.language,
        "message_template_category": template.category,
        "reason": template.rejected_reason,
    }
    return build_entry(template.account_id, "message_template_status_update", value)
