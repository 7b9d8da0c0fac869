"""The rules that decide whether a send is refused, fails later or is delivered."""

import re
import time
from typing import get_args

from dev.simulator import payloads
from dev.simulator.errors import GraphError
from dev.simulator.graph.media import get_uploaded_media, is_valid_media
from dev.simulator.graph.message_schemas import SendRequest, TemplateContent, TextContent
from dev.simulator.graph.template_rendering import get_sendable_template, render_template
from dev.simulator.models import ChatMessage, Customer, DeliveryStatus, PhoneNumber
from dev.simulator.simulator import Simulator
from dev.simulator.webhooks import Webhook

WINDOW_SECONDS = 24 * 60 * 60
STATUS_DELAY_SECONDS = {"sent": 0.2, "failed": 0.5, "delivered": 0.8, "read": 2.0}
PHONE_PATTERN = re.compile(r"\+?\d{7,15}")


def check_throughput(number: PhoneNumber) -> None:
    now = time.time()
    number.recent_send_times = [item for item in number.recent_send_times if now - 1 < item <= now]
    if len(number.recent_send_times) >= number.max_sends_per_second:
        raise GraphError(130429, f"More than {number.max_sends_per_second} messages per second")
    number.recent_send_times.append(now)


def resolve_recipient(simulator: Simulator, body: SendRequest) -> Customer:
    """Return the addressed customer. An unknown phone number becomes a new customer."""
    if body.to is None:
        if body.recipient not in simulator.state.customers:
            raise GraphError(100, f"`to` is missing and recipient={body.recipient} is unknown")
        return simulator.state.customers[body.recipient]
    if not PHONE_PATTERN.fullmatch(body.to):
        raise GraphError(131009, f"to={body.to} is not a phone number")
    phone = f"+{body.to.removeprefix('+')}"
    customer = simulator.find_customer_by_phone(phone)
    return customer or simulator.add_customer(name=phone, phone=phone)


def build_message(
    simulator: Simulator, number: PhoneNumber, customer: Customer, body: SendRequest
) -> ChatMessage:
    """Validate the content. A failure that Meta reports later is set as `error_code`."""
    content = getattr(body, body.type)
    if content is None:
        raise GraphError(100, f"type={body.type} requires the parameter `{body.type}`")
    if customer.phone == number.e164:
        raise GraphError(131021, "The sender and the recipient are the same number")
    message = ChatMessage(
        number_id=number.id,
        customer_id=customer.id,
        sender="business",
        type=body.type,
        content=content.model_dump(exclude_unset=True),
        reply_to_id=body.context.message_id if body.context else None,
        callback_data=body.biz_opaque_callback_data,
    )
    if isinstance(content, TemplateContent):
        template = get_sendable_template(simulator, number, content)
        if template.category == "MARKETING" and customer.has_stopped_marketing:
            raise GraphError(131050, f"user_id={customer.id} stopped marketing messages")
        message.text, message.media_id, message.buttons = render_template(template, content)
        if message.media_id:
            get_uploaded_media(simulator, number, message.media_id)
        return message
    if isinstance(content, TextContent):
        message.text = content.body
    else:
        message.text = message.content.get("caption", "")
        message.media_id = content.id
        if not is_valid_media(get_uploaded_media(simulator, number, content.id), body.type):
            message.error_code = 131053
    if time.time() - customer.window_start_times.get(number.id, 0) > WINDOW_SECONDS:
        message.error_code = 131047
    return message


def accept_message(
    simulator: Simulator, number: PhoneNumber, customer: Customer, message: ChatMessage
) -> None:
    """Store `message` and queue its status webhooks."""
    simulator.state.messages[message.id] = message
    if not simulator.state.accounts[number.account_id].is_subscribed:
        return
    statuses = get_args(DeliveryStatus)
    reached_statuses = statuses[: statuses.index(customer.final_delivery_status) + 1]
    for status in reached_statuses if message.error_code is None else ("failed",):
        item = payloads.build_status_item(
            customer,
            message.id,
            status,
            callback_data=message.callback_data,
            error_code=message.error_code,
        )
        body = payloads.build_body(payloads.build_number_entry(number, statuses=[item]))
        due_time = time.time() + STATUS_DELAY_SECONDS[status]
        simulator.webhooks.pending.append(Webhook(body, number.id, status, due_time))
