"""What a test, the control API and the page can do as a customer or as Meta."""

import time
from datetime import datetime

from dev.simulator import payloads
from dev.simulator.errors import FAILED_STATUS_CODES
from dev.simulator.models import (
    Account,
    ChatMessage,
    Customer,
    JsonObject,
    MediaType,
    PhoneNumber,
    SendFault,
    SimulatorState,
    Template,
    TemplateStatus,
)
from dev.simulator.registry import Registry
from dev.simulator.webhooks import Webhook, WebhookQueue


class Simulator(Registry):
    """Customer and review actions post their webhook at once; message statuses are queued."""

    def __init__(self, webhooks: WebhookQueue, state: SimulatorState | None = None) -> None:
        super().__init__(state)
        self.webhooks = webhooks

    async def send_message(
        self,
        customer: Customer,
        number: PhoneNumber,
        message_type: str,
        content: object,
        *,
        reply_to_id: str | None = None,
        sent_at: datetime | None = None,
        extra_fields: JsonObject | None = None,
    ) -> ChatMessage:
        """Send any inbound type as `customer`. `extra_fields` (a referral, say) join the item."""
        fields = content if isinstance(content, dict) else {}
        message = ChatMessage(
            number_id=number.id,
            customer_id=customer.id,
            sender="customer",
            type=message_type,
            content=content,
            text=fields.get("body") or fields.get("caption") or fields.get("text") or "",
            media_id=fields.get("id"),
            reply_to_id=reply_to_id,
            timestamp=sent_at.timestamp() if sent_at else time.time(),
        )
        self.state.messages[message.id] = message
        self.open_window(customer, number, sent_at)
        item = payloads.build_message_item(
            customer, message_type, content, message_id=message.id, timestamp=message.timestamp
        )
        if reply_to_id:
            item["context"] = {"from": number.e164[1:], "id": reply_to_id}
        item.update(extra_fields or {})
        await self.post_entry(
            payloads.build_number_entry(number, customers=[customer], messages=[item])
        )
        return message

    async def send_text(
        self,
        customer: Customer,
        number: PhoneNumber,
        body: str,
        *,
        reply_to_id: str | None = None,
        sent_at: datetime | None = None,
    ) -> ChatMessage:
        return await self.send_message(
            customer, number, "text", {"body": body}, reply_to_id=reply_to_id, sent_at=sent_at
        )

    async def send_media(
        self,
        customer: Customer,
        number: PhoneNumber,
        media_type: MediaType,
        *,
        data: bytes,
        mime_type: str,
        reply_to_id: str | None = None,
        **content_fields: object,
    ) -> ChatMessage:
        """Send a file. `content_fields` are `caption`, `filename`, `voice` or `animated`."""
        media = self.add_media(number, data, mime_type)
        content = payloads.build_media_content(media) | payloads.omit_none(content_fields)
        return await self.send_message(
            customer, number, media_type, content, reply_to_id=reply_to_id
        )

    async def set_marketing_preference(
        self, customer: Customer, number: PhoneNumber, *, is_stopped: bool
    ) -> None:
        customer.has_stopped_marketing = is_stopped
        items = [payloads.build_preference_item(customer)]
        await self.post_entry(
            payloads.build_number_entry(
                number, field="user_preferences", customers=[customer], user_preferences=items
            )
        )

    async def set_template_status(
        self, template: Template, status: TemplateStatus, *, reason: str = "NONE"
    ) -> None:
        template.status = status
        template.rejected_reason = reason
        template.auto_approval_time = None
        await self.post_entry(payloads.build_template_entry(template))

    def revoke_token(self, account: Account) -> None:
        account.is_token_revoked = True

    def fail_next_sends(self, number: PhoneNumber, code: int, *, count: int = 1) -> None:
        """Fail `count` sends with `code`, in the response or in a status as Meta does."""
        fault = SendFault(
            kind="failed_status" if code in FAILED_STATUS_CODES else "error_response", code=code
        )
        number.send_faults += [fault] * count

    def lose_next_response(self, number: PhoneNumber, *, is_delivered: bool = True) -> None:
        """Close the connection of the next send, whose message may or may not be delivered."""
        fault = SendFault(kind="lost_response" if is_delivered else "lost_request")
        number.send_faults.append(fault)

    async def post_entry(self, entry: JsonObject) -> None:
        """Deliver `entry` if its account is subscribed; a refused webhook stays pending."""
        if self.state.accounts[entry["id"]].is_subscribed:
            await self.webhooks.deliver(Webhook(payloads.build_body(entry)))

    async def flush_webhooks(
        self, *, number: PhoneNumber | None = None, status: str | None = None
    ) -> None:
        """Deliver pending webhooks now: all of them, or those of one `number` or `status`."""
        await self.webhooks.flush(
            lambda webhook: (
                (number is None or webhook.number_id == number.id)
                and (status is None or webhook.status == status)
            )
        )

    async def run_due_work(self) -> None:
        """Approve the templates and deliver the webhooks that are due and not held."""
        now = time.time()
        for template in list(self.state.templates.values()):
            if template.auto_approval_time is not None and template.auto_approval_time <= now:
                await self.set_template_status(template, "APPROVED")
        held_ids = {item.id for item in self.state.numbers.values() if item.are_webhooks_held}
        await self.webhooks.flush(
            lambda webhook: webhook.due_time <= now and webhook.number_id not in held_ids
        )
