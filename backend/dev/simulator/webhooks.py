"""Signed webhook delivery with retries."""

import hashlib
import hmac
import json
import time
from collections.abc import Callable
from dataclasses import dataclass

import httpx

from dev.simulator.models import JsonObject

WEBHOOK_PATH = "/webhooks/whatsapp"
MAX_RETRY_DELAY_SECONDS = 30


@dataclass(eq=False)
class Webhook:
    body: JsonObject
    number_id: str | None = None
    # The message status that the body reports, if any.
    status: str | None = None
    due_time: float = 0
    attempt_count: int = 0


class WebhookQueue:
    """Pending webhooks. Nothing is delivered until a caller runs `deliver` or `flush`."""

    def __init__(self, *, app_secret: str, client: httpx.AsyncClient) -> None:
        self.app_secret = app_secret
        self.client = client
        self.pending: list[Webhook] = []

    async def post_body(self, body: JsonObject | bytes) -> httpx.Response:
        """Sign `body` and post it once."""
        content = body if isinstance(body, bytes) else json.dumps(body).encode()
        signature = hmac.new(self.app_secret.encode(), content, hashlib.sha256).hexdigest()
        headers = {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={signature}"}
        return await self.client.post(WEBHOOK_PATH, content=content, headers=headers)

    async def deliver(self, webhook: Webhook) -> None:
        """Post `webhook`, and queue it with exponential backoff unless the response is 200."""
        try:
            is_accepted = (await self.post_body(webhook.body)).status_code == 200
        except httpx.TransportError:
            is_accepted = False
        if not is_accepted:
            webhook.due_time = time.time() + min(2**webhook.attempt_count, MAX_RETRY_DELAY_SECONDS)
            webhook.attempt_count += 1
            self.pending.append(webhook)

    async def flush(self, predicate: Callable[[Webhook], bool]) -> None:
        """Attempt each pending webhook that matches `predicate` once, in queue order."""
        selected = [webhook for webhook in self.pending if predicate(webhook)]
        for webhook in selected:
            self.pending.remove(webhook)
        for webhook in selected:
            await self.deliver(webhook)
