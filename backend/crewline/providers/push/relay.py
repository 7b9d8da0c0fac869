from collections.abc import Sequence
from uuid import UUID

import httpx
import structlog
from pydantic import BaseModel

from crewline.providers.push.items import PushItem

MAX_BATCH_SIZE = 100
REQUEST_TIMEOUT = httpx.Timeout(10, connect=2)
# BadDeviceToken is not listed, because a wrong APNs environment or topic causes it too.
UNREGISTERED_TOKEN_ERRORS = ("Unregistered", "NotRegistered", "Requested entity was not found")

logger = structlog.get_logger()


class PushFailure(BaseModel):
    notif_id: UUID | None = None
    error: str = ""


class PushResult(BaseModel):
    logs: list[PushFailure] | None = None


class PushRelay:
    def __init__(self, http_client: httpx.AsyncClient, *, url: str) -> None:
        self._http_client = http_client
        self._url = url

    async def send_items(self, items: Sequence[PushItem]) -> list[UUID]:
        """Send items, and return the ids of the targets whose token no longer exists."""
        failures: list[PushFailure] = []
        for start_index in range(0, len(items), MAX_BATCH_SIZE):
            failures += await self._post_batch(items[start_index : start_index + MAX_BATCH_SIZE])
        for failure in failures:
            logger.warning("push_failed", device_token_id=str(failure.notif_id))
        return [
            failure.notif_id
            for failure in failures
            if failure.notif_id
            and any(error in failure.error for error in UNREGISTERED_TOKEN_ERRORS)
        ]

    async def _post_batch(self, items: Sequence[PushItem]) -> list[PushFailure]:
        response = await self._http_client.post(
            f"{self._url}/api/push", json={"notifications": items}, timeout=REQUEST_TIMEOUT
        )
        return PushResult.model_validate_json(response.raise_for_status().content).logs or []
