"""Request ids, the access log and body size limits."""

import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from fastapi import HTTPException, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
DEFAULT_BODY_LIMIT = MEGABYTE

logger = structlog.get_logger()


def set_body_limit(request: Request, byte_count: int) -> None:
    """Replace DEFAULT_BODY_LIMIT in a route that reads the request body itself."""
    request.scope["body_limit"] = byte_count


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            limit = scope.get("body_limit", DEFAULT_BODY_LIMIT)
            if received_byte_count > limit:
                detail = f"request body exceeds the limit of {limit // MEGABYTE} MB"
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)
            return message

        await self._app(scope, receive_within_limit, send)


class AccessLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
                logger.info(
                    "request",
                    method=scope["method"],
                    # The route template is logged because a URL can contain a token or a query.
                    route=getattr(scope.get("route"), "path", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        await self._app(scope, receive, send_and_log)
