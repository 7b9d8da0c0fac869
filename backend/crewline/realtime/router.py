import asyncio
from contextlib import suppress

import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from crewline.auth.identity import authenticate_account, require_membership
from crewline.core.database_errors import DATABASE_ERRORS
from crewline.core.errors import ForbiddenError, UnauthorizedError
from crewline.realtime.schemas import CloseCode, SubscribeFrame
from crewline.realtime.stream import stream_events
from crewline.realtime.subscription import Subscription
from crewline.runtime.context import ServerContext
from crewline.runtime.dependencies import RequestContext

FIRST_FRAME_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()
router = APIRouter()


@router.websocket("/events")
async def serve_events(websocket: WebSocket, context: RequestContext) -> None:
    await websocket.accept()
    try:
        close_code = await _serve_subscription(websocket, context)
    except (TimeoutError, ValidationError):
        close_code = CloseCode.INVALID_FIRST_FRAME
    except UnauthorizedError:
        close_code = CloseCode.UNAUTHORIZED
    except ForbiddenError:
        close_code = CloseCode.FORBIDDEN
    except DATABASE_ERRORS:
        close_code = CloseCode.TRY_AGAIN_LATER
    # Closing raises if the client has already disconnected.
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(close_code)


async def _serve_subscription(websocket: WebSocket, context: ServerContext) -> CloseCode:
    """Stream until the client disconnects, the hub ends the subscription or the stream fails."""
    async with asyncio.timeout(FIRST_FRAME_TIMEOUT_SECONDS):
        first_message = await websocket.receive()
    frame = SubscribeFrame.model_validate_json(first_message.get("text") or "")
    async with context.begin_transaction() as session:
        account = await authenticate_account(
            session, context.settings, access_token=frame.access_token
        )
    subscription = Subscription(require_membership(account))

    stream_task = asyncio.create_task(
        stream_events(websocket, context, subscription, last_event_id=frame.last_event_id)
    )
    disconnect_task = asyncio.create_task(_wait_for_disconnect(websocket))
    for task in (stream_task, disconnect_task):
        task.add_done_callback(lambda _: subscription.request_close(CloseCode.TRY_AGAIN_LATER))
    try:
        return await subscription.close_code
    finally:
        stream_task.cancel()
        disconnect_task.cancel()
        for result in await asyncio.gather(stream_task, disconnect_task, return_exceptions=True):
            if isinstance(result, Exception):
                logger.info("event_stream_interrupted", error=type(result).__name__)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
