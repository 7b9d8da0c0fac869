import hmac
from typing import Annotated, Literal

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import PlainTextResponse

from crewline.core.errors import ErrorCode, ForbiddenError
from crewline.core.middleware import MEGABYTE, set_body_limit
from crewline.providers.whatsapp.webhook import is_signature_valid, parse_entries
from crewline.runtime.dependencies import RequestContext
from crewline.webhooks import service

WEBHOOK_BODY_LIMIT = 4 * MEGABYTE

router = APIRouter(prefix="/webhooks/whatsapp", tags=["webhooks"])


@router.post("", response_class=Response)
async def receive_webhook(request: Request, context: RequestContext) -> Response:
    """Store every item of a signed webhook. Any status but 200 makes Meta send it again."""
    set_body_limit(request, WEBHOOK_BODY_LIMIT)
    body = await request.body()
    if not is_signature_valid(
        body,
        signature=request.headers.get("X-Hub-Signature-256", ""),
        app_secret=context.settings.whatsapp_app_secret.get_secret_value(),
    ):
        raise ForbiddenError(ErrorCode.INVALID_TOKEN, "X-Hub-Signature-256 does not match the body")
    await service.store_entries(context, parse_entries(body))
    return Response()


@router.get("", response_class=PlainTextResponse)
async def verify_webhook(
    mode: Annotated[Literal["subscribe"], Query(alias="hub.mode")],
    verify_token: Annotated[str, Query(alias="hub.verify_token")],
    challenge: Annotated[str, Query(alias="hub.challenge")],
    context: RequestContext,
) -> str:
    expected_token = context.settings.whatsapp_verify_token.get_secret_value()
    if not hmac.compare_digest(verify_token.encode(), expected_token.encode()):
        detail = "hub.verify_token does not match WHATSAPP_VERIFY_TOKEN"
        raise ForbiddenError(ErrorCode.INVALID_TOKEN, detail)
    return challenge
